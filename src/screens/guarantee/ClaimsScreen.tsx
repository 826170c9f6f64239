import { useState, type ReactNode } from 'react';
import { ClaimCard } from '@/components/hiring/ClaimCard';
import { Button } from '@/components/primitives/Button';
import { RadioChips } from '@/components/primitives/Choices';
import { useFeedback } from '@/components/primitives/Feedback';
import { ListScreen } from '@/components/primitives/ListScreen';
import { Row } from '@/components/primitives/Stack';
import { EmptyState } from '@/components/primitives/States';
import { formatMoney } from '@/helpers/format/money';
import { useToday } from '@/hooks/account';
import { useClaims, useSettleClaim } from '@/hooks/guarantee';
import { useGo } from '@/hooks/navigation';
import type { Claim, ClaimsQuery, Settlement } from '@/types/guarantee';

const filters = { waiting: 'Waiting', all: 'All' };

function ClaimToSettle({ claim }: { claim: Claim }): ReactNode {
  const { confirm, report } = useFeedback();
  const settleClaim = useSettleClaim();
  const { id, status, placement, replacement } = claim;
  const questions = {
    replaced: {
      title: 'Grant a free replacement?',
      message: `${placement.title} opens again, and its next placement carries a fee of ${formatMoney(0)} at any salary.`,
      confirmLabel: 'Grant replacement',
    },
    refunded: {
      title: `Credit ${formatMoney(placement.feeCents)}?`,
      message: `Nothing is due if the invoice is unpaid. If it is paid, a refund is recorded for you to send.${replacement ? ' The free replacement ends.' : ''}`,
      confirmLabel: 'Credit the fee',
    },
  };

  async function settle(as: Settlement): Promise<void> {
    if (await confirm(questions[as]))
      report(
        await settleClaim({ params: { id }, body: { status: as }, shown: claim }),
        'Claim settled',
      );
  }

  return (
    <ClaimCard claim={claim} today={useToday()}>
      {(status === 'open' || (replacement?.status === 'unused' && placement.feeCents > 0)) && (
        <Row wraps>
          {status === 'open' && (
            <Button
              grows
              kind="secondary"
              label="Replace"
              onPress={() => settle('replaced')}
              needsConnection
            />
          )}
          <Button
            grows
            kind="secondary"
            label="Credit"
            onPress={() => settle('refunded')}
            needsConnection
          />
        </Row>
      )}
    </ClaimCard>
  );
}

export default function ClaimsScreen(): ReactNode {
  const go = useGo();
  const [show, setShow] = useState<ClaimsQuery['show']>('waiting');
  return (
    <ListScreen
      title="Guarantee claims"
      onBack={go.back}
      toolbar={<RadioChips label="Show" options={filters} value={show} onChange={setShow} />}
      list={useClaims({ query: { show } })}
      empty={
        <EmptyState
          icon="shield"
          title={show === 'waiting' ? 'No claims are waiting' : 'No claims yet'}
          message="A facility can open one when a permanent hire leaves within 90 days."
        />
      }
      renderItem={(claim) => <ClaimToSettle claim={claim} />}
    />
  );
}
