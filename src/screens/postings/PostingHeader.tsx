import type { ReactNode } from 'react';
import { JobCard } from '@/components/jobs/JobCard';
import { Badge } from '@/components/primitives/Badge';
import { Button } from '@/components/primitives/Button';
import { useFeedback } from '@/components/primitives/Feedback';
import { postingStatusLabels } from '@/helpers/format/labels';
import { postingTransitions } from '@/helpers/rules/postingStates';
import { allows } from '@/helpers/rules/transitions';
import { useToday } from '@/hooks/account';
import { useClosePosting, usePosting } from '@/hooks/postings';

/** A facility's own posting and what it can do with it, above its applicants. */
export function PostingHeader({ postingId }: { postingId: string }): ReactNode {
  const today = useToday();
  const { confirm, report } = useFeedback();
  const params = { id: postingId };
  const posting = usePosting({ params }).data;
  const closePosting = useClosePosting();
  if (!posting) return null;

  async function close(): Promise<void> {
    const question = {
      title: 'Close this posting?',
      message: 'It leaves the feed, and its open offers are withdrawn.',
      confirmLabel: 'Close posting',
      isDestructive: true,
    };
    if (await confirm(question)) report(await closePosting({ params }), 'Posting closed');
  }

  return (
    <>
      <JobCard
        job={posting}
        today={today}
        badges={<Badge label={postingStatusLabels[posting.status]} />}
      />
      {allows(postingTransitions.close, posting.status) && (
        <Button kind="link" icon="x-circle" label="Close" onPress={close} needsConnection />
      )}
    </>
  );
}
