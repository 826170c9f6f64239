import type { ReactNode } from 'react';
import { PacketBadge } from '@/components/hiring/PacketBadge';
import { Card } from '@/components/primitives/Card';
import { ListRow } from '@/components/primitives/ListRow';
import { PendingScreen, Screen } from '@/components/primitives/Screen';
import { Row } from '@/components/primitives/Stack';
import { Text } from '@/components/primitives/Text';
import { ChecklistCards } from '@/components/verification/ChecklistCards';
import { checklistRows, countVerifiedRows } from '@/helpers/rules/packets';
import { useGo } from '@/hooks/navigation';
import { useOwnPacket } from '@/hooks/verification';
import type { PacketStatus } from '@/types/packets';
import { AddState } from './AddState';
import { IdentitySharing } from './IdentitySharing';
import { OwnItemLine } from './OwnItemLine';

const summaries: Record<PacketStatus, string> = {
  incomplete: 'You can browse jobs now, and apply once every item is verified.',
  pending: 'Everything is in. We will tell you as soon as you can apply.',
  verified: 'Your packet goes with every application.',
  lapsed: 'You cannot apply until a current licence is verified.',
};

export default function VerificationScreen(): ReactNode {
  const go = useGo();
  const remote = useOwnPacket({});
  if (!remote.data) return <PendingScreen title="Verification" onBack={go.back} remote={remote} />;
  const { status, items } = remote.data;
  const states = items.flatMap((item) => item.licenceState ?? []);
  return (
    <Screen
      title="Verification"
      onBack={go.back}
      onRefresh={remote.refresh}
      aside={
        <>
          <IdentitySharing />
          <Card>
            <ListRow
              icon="dollar-sign"
              title="Bank details"
              detail="Where you are paid. Facilities never see them."
              onPress={() => go.to('PayoutDetails')}
            />
          </Card>
        </>
      }
    >
      <Card gap="sm" testID="packet summary">
        <Row spreads>
          <Text variant="heading">
            {countVerifiedRows(items)} of {checklistRows.length} verified
          </Text>
          <PacketBadge status={status} />
        </Row>
        <Text color="muted">{summaries[status]}</Text>
      </Card>
      <ChecklistCards
        items={items}
        renderItem={(item) => (
          <OwnItemLine item={item} canRemove={item.kind === 'licence' && states.length > 1} />
        )}
        afterLicences={<AddState listed={states} />}
      />
    </Screen>
  );
}
