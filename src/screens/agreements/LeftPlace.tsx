import type { ReactNode } from 'react';
import { Button } from '@/components/primitives/Button';
import { useFeedback } from '@/components/primitives/Feedback';
import { Notice } from '@/components/primitives/Notice';
import { slotsFilledBy } from '@/helpers/rules/cover';
import { openSlotsOf } from '@/helpers/rules/openDays';
import { formatSlots } from '@/helpers/wording/days';
import { useToday } from '@/hooks/account';
import { useReopenPlace } from '@/hooks/cover';
import { usePosting } from '@/hooks/postings';
import type { Agreement } from '@/types/agreements';
import type { PostingDetail } from '@/types/postings';
import { useAskToClose } from '../postings/useAskToClose';

function Question({
  agreement,
  posting,
}: {
  agreement: Agreement;
  posting: PostingDetail;
}): ReactNode {
  const today = useToday();
  const { report } = useFeedback();
  const close = useAskToClose(posting);
  const reopenPlace = useReopenPlace();
  const held = new Set(slotsFilledBy(posting, agreement));
  if (held.size === 0 || posting.status === 'closed') return null;
  if (posting.endOn === null && !agreement.isReleased) {
    return (
      <Notice message="Their place on your posting still counts as filled. Do you need someone else?">
        <Button
          kind="link"
          label="Reopen the place"
          onPress={async () =>
            report(await reopenPlace({ params: { id: agreement.id } }), 'The place is open again')
          }
          needsConnection
        />
      </Notice>
    );
  }
  const returned = openSlotsOf(posting, today).filter((slot) => held.has(slot));
  return (
    <Notice
      message={
        returned.length > 0 &&
        `Your posting is open again for ${formatSlots(posting, returned, today)}. Close it if you need nobody else.`
      }
    >
      <Button kind="link" label="Close the posting" onPress={close} needsConnection />
    </Notice>
  );
}

/** Asks a facility what is to become of the place that an ended hire left. */
export function LeftPlace({
  agreement,
  postingId = agreement.postingId,
}: {
  agreement: Agreement;
  postingId?: string;
}): ReactNode {
  const posting = usePosting({ params: { id: postingId } }).data;
  if (posting?.replacedBy)
    return <LeftPlace agreement={agreement} postingId={posting.replacedBy} />;
  return posting && <Question agreement={agreement} posting={posting} />;
}
