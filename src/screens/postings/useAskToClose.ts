import { useFeedback } from '@/components/primitives/Feedback';
import { formatOffersWithdrawn } from '@/helpers/format/offer';
import { useClosePosting } from '@/hooks/postings';
import type { PostingDetail } from '@/types/postings';

export function useAskToClose(posting: PostingDetail): () => Promise<void> {
  const { confirm, report } = useFeedback();
  const closePosting = useClosePosting();
  const question = {
    title: 'Close this posting?',
    message: [
      posting.status === 'filled'
        ? 'Days that are given up later will not be advertised.'
        : 'It leaves the feed.',
      formatOffersWithdrawn(posting.liveOfferCount),
      ...(posting.openingsTaken > 0 ? ['Its agreements stand.'] : []),
    ].join(' '),
    confirmLabel: 'Close posting',
    isDestructive: true,
  };
  return async () => {
    if (await confirm(question))
      report(await closePosting({ params: { id: posting.id }, shown: posting }), 'Posting closed');
  };
}
