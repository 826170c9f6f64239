import { memo, type ReactNode } from 'react';
import { JobCard } from '@/components/jobs/JobCard';
import { useToday } from '@/hooks/account';
import { useGo } from '@/hooks/navigation';
import type { FeedCard } from '@/types/feed';
import { SaveButton } from './SaveButton';
import { StandingBadges } from './StandingBadges';

/** Memoised, so that the cards in view are not drawn again when a page arrives below them. */
export const FeedItem = memo(function FeedItem({ job }: { job: FeedCard }): ReactNode {
  const go = useGo();
  return (
    <JobCard
      job={job}
      today={useToday()}
      onPress={() => go.to('Job', { id: job.id })}
      badges={<StandingBadges job={job} othersShown={2} />}
      corner={<SaveButton job={job} />}
    />
  );
});
