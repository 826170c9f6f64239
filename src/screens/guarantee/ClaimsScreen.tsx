import { useState, type ReactNode } from 'react';
import { ClaimCard } from '@/components/hiring/ClaimCard';
import { Button } from '@/components/primitives/Button';
import { RadioChips } from '@/components/primitives/Choices';
import { useFeedback } from '@/components/primitives/Feedback';
import { ListScreen } from '@/components/primitives/ListScreen';
import { Notice } from '@/components/primitives/Notice';
import { Row } from '@/components/primitives/Stack';
import { EmptyState } from '@/components/primitives/States';
import { formatMoney } from '@/helpers/format/money';
import { creditCentsOf } from '@/helpers/rules/guarantee';
import { claimChanges } from '@/helpers/wording/recordChanges';
import { useToday } from '@/hooks/account';
import { useClaims, useSettleClaim } from '@/hooks/guarantee';
import { useGo } from '@/hooks/navigation';
import type { Claim, ClaimsQuery } from '@/types/guarantee';
import { ReasonedAction } from '../moderation/ReasonedAction';

const filters = { waiting: 'Waiting', all: 'All' };

function ClaimToSettle({ claim }: { claim: Claim }): ReactNode {
  const { confirm, report } = useFeedback();
  const settleClaim = useSettleClaim();
  const { id, status, placement, replacement } = claim;
  const questions = {
    replaced: {
      title: 'Grant a free replacement?',
      message: `The agreement ends on the last day. ${placement.title} opens again unless it has an open posting, and its next placement carries a fee of ${formatMoney(0)} at any salary.`,
      confirmLabel: 'Grant replacement',
    },
    refunded: {
      title: `Credit ${formatMoney(creditCentsOf(placement))}?`,
      message: `Nothing more is due. What was received becomes a refund, which waits under Cases for you to send.${replacement ? ' The free replacement ends.' : ' The agreement ends on the last day.'}`,
      confirmLabel: 'Credit the fee',
    },
  };

  async function settle(as: keyof typeof questions): Promise<void> {
    if (await confirm(questions[as]))
      report(
        await settleClaim({ params: { id }, body: { status: as }, shown: claim }),
        'Claim settled',
      );
  }

  return (
    <ClaimCard claim={claim} today={useToday()}>
      <Notice
        tone="warning"
        message={
          status === 'open' &&
          claim.isFacilityClosed &&
          'This facility has deleted its account, so it cannot hire a replacement.'
        }
      />
      {(status === 'open' || replacement?.status === 'unused') && (
        <Row wraps>
          {status === 'open' && !claim.isFacilityClosed && (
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
          {status === 'open' && (
            <ReasonedAction
              record={claim}
              describe={claimChanges}
              verb="Refuse"
              subject={`the claim on ${placement.radiologistName}`}
              consequence="The fee stands, and this placement cannot be claimed on again."
              success="Claim refused"
              act={({ body, shown }) =>
                settleClaim({ params: { id }, body: { ...body, status: 'refused' }, shown })
              }
            />
          )}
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
