import { useState, type ReactNode } from 'react';
import { Card } from '@/components/primitives/Card';
import { Notice } from '@/components/primitives/Notice';
import { PendingScreen, Screen } from '@/components/primitives/Screen';
import { Section } from '@/components/primitives/Section';
import { Stack } from '@/components/primitives/Stack';
import { Text } from '@/components/primitives/Text';
import { Toggle } from '@/components/primitives/Toggle';
import { useAccount } from '@/hooks/account';
import { useIsOnline } from '@/hooks/connection';
import { useGo } from '@/hooks/navigation';
import { usePreferences, useSetPreference } from '@/hooks/notifications';
import type { Channels, OptionalTopic } from '@/types/notifications';
import type { Role } from '@/types/vocabulary';

const topicsByRole: Record<Role, [OptionalTopic, string][]> = {
  radiologist: [
    ['jobAlerts', 'New jobs that suit you'],
    ['messages', 'Messages'],
    ['offers', 'Offers and applications'],
    ['agreements', 'Agreements to sign'],
    ['timesheets', 'Timesheets'],
    ['verification', 'Verification and licences'],
  ],
  facility: [
    ['applicants', 'New applicants'],
    ['messages', 'Messages'],
    ['offers', 'Answers to offers'],
    ['agreements', 'Agreements to sign'],
    ['timesheets', 'Timesheets'],
  ],
  operator: [],
};

const channelLabels: [keyof Channels, string][] = [
  ['byEmail', 'By e-mail'],
  ['byPush', 'On your phone'],
];

export default function NotificationsScreen(): ReactNode {
  const go = useGo();
  const { role } = useAccount().user;
  const isOnline = useIsOnline();
  const remote = usePreferences({});
  const setPreference = useSetPreference();
  // Shown at once, and taken back if the server refuses.
  const [changed, setChanged] = useState<Record<string, boolean | undefined>>({});
  const [problem, setProblem] = useState<string>();
  const saved = remote.data;
  if (!saved || !role)
    return <PendingScreen title="Notifications" onBack={go.back} remote={remote} />;

  async function change(
    topic: OptionalTopic,
    channel: keyof Channels,
    isOn: boolean,
  ): Promise<void> {
    setChanged((all) => ({ ...all, [topic + channel]: isOn }));
    const { error } = await setPreference({ body: { topic, [channel]: isOn } });
    setProblem(error?.message);
    if (error) setChanged((all) => ({ ...all, [topic + channel]: undefined }));
  }

  return (
    <Screen
      title="Notifications"
      onBack={go.back}
      footer={problem && <Notice tone="danger" message={problem} />}
    >
      <Text color="muted">
        Notices about money and the safety of your account always reach you. No notification carries
        the text of a message.
      </Text>
      {topicsByRole[role].length > 0 &&
        channelLabels.map(([channel, title]) => (
          <Section key={channel} title={title}>
            <Card>
              <Stack gap="xs" role="group" aria-label={title}>
                {topicsByRole[role].map(([topic, label]) => (
                  <Toggle
                    key={topic}
                    label={label}
                    value={changed[topic + channel] ?? saved[topic][channel]}
                    isDisabled={!isOnline}
                    onChange={(isOn) => void change(topic, channel, isOn)}
                  />
                ))}
              </Stack>
            </Card>
          </Section>
        ))}
    </Screen>
  );
}
