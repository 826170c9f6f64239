import type { ReactNode } from 'react';
import { Button } from '@/components/primitives/Button';
import { ListScreen } from '@/components/primitives/ListScreen';
import { EmptyState } from '@/components/primitives/States';
import { useNewJobs } from '@/hooks/feed';
import { useGo, type ScreenProps } from '@/hooks/navigation';
import { WithBookings } from './ClashBadge';
import { FeedItem } from './FeedItem';

/** Where a job alert leads, since the feed's filters and order could hide its jobs. */
export default function NewJobsScreen({ route }: ScreenProps<'NewJobs'>): ReactNode {
  const go = useGo();
  return (
    <WithBookings>
      <ListScreen
        title="New jobs for you"
        hasColumns
        onBack={go.back}
        list={useNewJobs(route.params?.after)}
        renderItem={(job) => <FeedItem job={job} />}
        empty={
          <EmptyState
            icon="search"
            title="These jobs are no longer open"
            message="They were filled or closed after the alert went out."
            action={<Button kind="secondary" label="Browse jobs" onPress={() => go.to('Feed')} />}
          />
        }
      />
    </WithBookings>
  );
}
