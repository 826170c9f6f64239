import { memo, type ReactNode } from 'react';
import { JobCard } from '@/components/jobs/JobCard';
import { Badge } from '@/components/primitives/Badge';
import { useTodayOf } from '@/hooks/account';
import { useGo } from '@/hooks/navigation';
import type { FeedRow } from '@/hooks/steadyFeed';
import { SaveButton } from './SaveButton';
import { closedBadge, StandingBadges } from './StandingBadges';

/** Memoised, so that the cards in view are not drawn again when a page arrives below them. */
export const FeedItem = memo(function FeedItem({ job }: { job: FeedRow }): ReactNode {
  const go = useGo();
  return (
    <JobCard
      job={job}
      today={useTodayOf(job)}
      onPress={() => go.to('Job', { id: job.id })}
      flag={closedBadge(job) || (job.isGone && <Badge tone="warning" label="Not listed" />)}
      badges={
        <>
          {job.isFresh && <Badge tone="accent" icon="star" label="New" />}
          <StandingBadges job={job} othersShown={2} />
        </>
      }
      corner={<SaveButton job={job} />}
    />
  );
});
