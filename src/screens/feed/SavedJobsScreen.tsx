import type { ReactNode } from 'react';
import { Button } from '@/components/primitives/Button';
import { ListScreen } from '@/components/primitives/ListScreen';
import { EmptyState } from '@/components/primitives/States';
import { useSavedJobs } from '@/hooks/feed';
import { useGo } from '@/hooks/navigation';
import { WithBookings } from './ClashBadge';
import { FeedItem } from './FeedItem';

export default function SavedJobsScreen(): ReactNode {
  const go = useGo();
  return (
    <WithBookings>
      <ListScreen
        title="Saved jobs"
        hasColumns
        onBack={go.back}
        list={useSavedJobs()}
        renderItem={(job) => <FeedItem job={job} />}
        empty={
          <EmptyState
            icon="bookmark"
            title="No saved jobs"
            message="Tap the bookmark on a job to keep it here for later."
            action={<Button kind="secondary" label="Browse jobs" onPress={() => go.to('Feed')} />}
          />
        }
      />
    </WithBookings>
  );
}
