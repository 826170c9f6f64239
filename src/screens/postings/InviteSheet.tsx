import { useState, type ReactNode } from 'react';
import { Button } from '@/components/primitives/Button';
import { CheckRow } from '@/components/primitives/CheckRow';
import { toggled } from '@/components/primitives/Choices';
import { Fact } from '@/components/primitives/Fact';
import { useFeedback } from '@/components/primitives/Feedback';
import { Notice } from '@/components/primitives/Notice';
import { Sheet } from '@/components/primitives/Sheet';
import { Stack } from '@/components/primitives/Stack';
import { Text } from '@/components/primitives/Text';
import { formatCount } from '@/helpers/format/money';
import { useInvite, usePastRadiologists } from '@/hooks/cover';

interface Props {
  postingId: string;
  onClose: () => void;
}

export function InviteSheet({ postingId, onClose }: Props): ReactNode {
  const params = { id: postingId };
  const { toast } = useFeedback();
  const invite = useInvite();
  const { data, failure } = usePastRadiologists({ params });
  const [leftOut, setLeftOut] = useState<string[]>([]);
  const [problem, setProblem] = useState<string>();
  const past = data?.items ?? [];
  const uninvited = past.filter(({ standing }) => standing === 'uninvited');
  const radiologistIds = uninvited.flatMap(({ id }) => (leftOut.includes(id) ? [] : id));

  async function send(): Promise<void> {
    const outcome = await invite({ params, body: { radiologistIds } });
    if (outcome.error) return setProblem(outcome.error.message);
    toast(`${formatCount(outcome.data.invitedCount, 'radiologist')} invited`);
    onClose();
  }

  return (
    <Sheet
      title="Invite radiologists"
      onClose={onClose}
      footer={
        <>
          <Notice tone="danger" message={problem ?? failure?.message} />
          {uninvited.length > 0 ? (
            <Button
              label={`Invite ${formatCount(radiologistIds.length, 'radiologist')}`}
              onPress={send}
              isDisabled={radiologistIds.length === 0}
              needsConnection
            />
          ) : (
            <Button kind="secondary" label="Done" onPress={onClose} isBusy={!data && !failure} />
          )}
        </>
      }
    >
      <Text color="muted">
        {data && past.length === 0
          ? 'Nobody has worked for you here yet. Once someone has signed an agreement, you can invite them to your other postings.'
          : 'These radiologists have worked for you. Each is told of this posting once.'}
      </Text>
      {uninvited.length > 3 && (
        <Button
          kind="link"
          label={leftOut.length > 0 ? `All ${uninvited.length}` : 'Clear'}
          onPress={() => setLeftOut(leftOut.length > 0 ? [] : radiologistIds)}
        />
      )}
      <Stack gap="sm">
        {uninvited.map(({ id, fullName, lastTitle }) => (
          <CheckRow
            key={id}
            label={fullName}
            detail={lastTitle}
            isChecked={!leftOut.includes(id)}
            onPress={() => setLeftOut(toggled(leftOut, id))}
          />
        ))}
        {past.map(
          ({ id, fullName, standing }) =>
            standing !== 'uninvited' && (
              <Fact
                key={id}
                icon="check"
                text={fullName}
                detail={standing === 'applied' ? 'Has applied' : 'Invited'}
              />
            ),
        )}
      </Stack>
    </Sheet>
  );
}
