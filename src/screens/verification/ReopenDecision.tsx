import type { ReactNode } from 'react';
import { Button } from '@/components/primitives/Button';
import { Notice } from '@/components/primitives/Notice';
import { isApproved } from '@/helpers/rules/packets';
import { formatItemName } from '@/helpers/wording/packets';
import { reviewChanges } from '@/helpers/wording/recordChanges';
import { useSeen } from '@/hooks/seen';
import { useSheet } from '@/hooks/sheet';
import { useReopen } from '@/hooks/verification';
import { reopening } from '@/types/reopening';
import type { Review } from '@/types/verification';
import { ReasonSheet } from '../reasons/ReasonSheet';

function consequenceOf(review: Review): string {
  if (isApproved(review))
    return 'It stops counting as verified, and returns to the queue. If their packet rests on it, they cannot apply or accept an offer until it is approved again.';
  return review.kind === 'exclusion'
    ? 'It returns to the queue, and they stay excluded meanwhile. Approving it there lifts the exclusion. Applications that were withdrawn stay so, and they can apply again.'
    : 'It returns to the queue as it was sent.';
}

export function ReopenDecision({ review }: { review: Review }): ReactNode {
  const reopen = useReopen();
  const sheet = useSheet<true>();
  const seen = useSeen(review, reviewChanges, sheet.isOpen);
  const shown = seen.record;
  return (
    <>
      <Notice message="This item is no longer waiting for a decision." />
      <Button kind="secondary" label="Reopen" onPress={() => sheet.open(true)} />
      {sheet.subject && (
        <ReasonSheet
          sheet={sheet}
          seen={seen}
          title={`Reopen: ${formatItemName(shown)}`}
          message={consequenceOf(shown)}
          rule={reopening.shape.reason}
          hint={`${shown.fullName} will read this.`}
          confirmLabel="Reopen with this reason"
          success={`${formatItemName(shown)} reopened`}
          send={(reason) =>
            reopen({ params: { id: shown.id }, body: { revision: shown.revision, reason } })
          }
        />
      )}
    </>
  );
}
