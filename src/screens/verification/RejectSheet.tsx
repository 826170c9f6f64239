import type { ReactNode } from 'react';
import { formatItemName } from '@/helpers/wording/packets';
import type { SheetControl } from '@/hooks/sheet';
import { useReject } from '@/hooks/verification';
import { rejection, type Review } from '@/types/verification';
import { ReasonSheet } from '../reasons/ReasonSheet';

const exclusionWording = {
  message:
    'This withdraws their applications and tells facilities with a live agreement. It stands while the row is on the list, unless it is reopened under Decided.',
  suggestion: 'Your name and birth date are on the OIG exclusion list.',
};

interface Props {
  review: Review;
  /** The revision that the operator looked at. */
  revision: number;
  onRejected: (nextId: string | null) => void;
  sheet: SheetControl;
}

export function RejectSheet({ review, revision, onRejected, sheet }: Props): ReactNode {
  const reject = useReject();
  const name = formatItemName(review);
  return (
    <ReasonSheet
      {...(review.kind === 'exclusion' && exclusionWording)}
      sheet={sheet}
      title={`Reject: ${name}`}
      rule={rejection.shape.reason}
      hint={`${review.fullName} will read this.`}
      confirmLabel="Reject with this reason"
      success={`${name} rejected`}
      isDestructive
      send={(reason) => reject({ params: { id: review.id }, body: { revision, reason } })}
      onSent={({ nextId }) => onRejected(nextId)}
    />
  );
}
