import type { ReactNode } from 'react';
import { Avatar } from '@/components/primitives/Avatar';
import { Card } from '@/components/primitives/Card';
import { useFeedback } from '@/components/primitives/Feedback';
import type { IconName } from '@/components/primitives/Icon';
import { ListRow } from '@/components/primitives/ListRow';
import { Notice } from '@/components/primitives/Notice';
import { Screen } from '@/components/primitives/Screen';
import { Section } from '@/components/primitives/Section';
import { Row, Stack } from '@/components/primitives/Stack';
import { Text } from '@/components/primitives/Text';
import { openPrivacyPage } from '@/helpers/device/privacyPage';
import { formatPayoutAccount } from '@/helpers/format/bankAccount';
import { packetStatusLabels } from '@/helpers/format/labels';
import { useAccount } from '@/hooks/account';
import { useGo } from '@/hooks/navigation';
import { useIsDemo } from '@/hooks/session';
import { useSignOutElsewhere } from '@/hooks/settings';
import type { Destination } from '@/types/addresses';
import { DemoClock } from '../billing/DemoClock';
import { SignOutButton } from './SignOutButton';
import { SupportRow } from './SupportRow';

function LinkRow({
  to,
  ...row
}: {
  to: Destination;
  icon: IconName;
  title: string;
  detail?: string;
}): ReactNode {
  const go = useGo();
  return <ListRow {...row} onPress={() => go.to(...to)} />;
}

function OtherDevicesRow(): ReactNode {
  const { confirm, report } = useFeedback();
  const signOutElsewhere = useSignOutElsewhere();
  async function ask(): Promise<void> {
    const isSure = await confirm({
      title: 'Sign out your other devices?',
      message:
        'Use this if a phone is lost, or someone else may have signed in. You stay signed in here.',
      confirmLabel: 'Sign them out',
    });
    if (isSure) report(await signOutElsewhere({}), 'Your other devices are signed out');
  }
  return <ListRow icon="smartphone" title="Other devices" onPress={() => void ask()} />;
}

export default function AccountScreen(): ReactNode {
  const { user, facility, radiologist, payoutAccount } = useAccount();
  const isDemo = useIsDemo();
  const name = facility?.name ?? radiologist?.fullName ?? 'Operator';
  return (
    <Screen title="Account">
      <Row gap="md">
        <Avatar name={name} />
        <Stack gap="none" grows>
          <Text variant="heading">{name}</Text>
          <Text variant="small" color="muted">
            {user.email}
          </Text>
        </Stack>
      </Row>
      <Notice
        tone="danger"
        message={
          facility?.suspensionReason &&
          `This facility is suspended and cannot hire for now. The reason: ${facility.suspensionReason}`
        }
      />
      {radiologist && (
        <Card>
          <LinkRow
            to={['Profile']}
            icon="user"
            title="Profile"
            detail="Name, NPI and subspecialties"
          />
          <LinkRow
            to={['Verification']}
            icon="shield"
            title="Verification"
            detail={packetStatusLabels[radiologist.packetStatus]}
          />
          <LinkRow
            to={['PayoutDetails']}
            icon="credit-card"
            title="Bank details"
            detail={payoutAccount ? formatPayoutAccount(payoutAccount) : 'Add them to be paid'}
          />
          <LinkRow
            to={['PaidAs']}
            icon="briefcase"
            title="Paid as"
            detail="Company, W-9 and yearly statements"
          />
          <LinkRow
            to={['Payouts']}
            icon="dollar-sign"
            title="Payouts"
            detail="Your pay, month by month"
          />
        </Card>
      )}
      {facility && (
        <Card>
          <LinkRow
            to={['Profile']}
            icon="briefcase"
            title="Profile"
            detail="Name, place and billing contact"
          />
          <LinkRow to={['Team']} icon="users" title="Team" detail="Invite and remove colleagues" />
        </Card>
      )}
      <Section title="Settings">
        <Card gap="xs">
          {user.role !== 'operator' && (
            <LinkRow to={['Notifications']} icon="bell" title="Notifications" />
          )}
          <LinkRow to={['Passkeys']} icon="key" title="Passkeys" />
          <OtherDevicesRow />
          <SupportRow />
          <ListRow icon="lock" title="Privacy" onPress={openPrivacyPage} />
          <LinkRow to={['DeleteAccount']} icon="trash-2" title="Delete account" />
        </Card>
      </Section>
      <SignOutButton />
      {isDemo && (
        <Section title="In this demo">
          <Card>
            <LinkRow
              to={['DemoOutbox']}
              icon="mail"
              title="Outbox"
              detail="The e-mail that you would have received"
            />
          </Card>
          <DemoClock />
        </Section>
      )}
    </Screen>
  );
}
