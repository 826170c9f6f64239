import type { ReactNode } from 'react';
import { StandingBadge } from '@/components/hiring/StandingBadge';
import { JobCard } from '@/components/jobs/JobCard';
import { Button } from '@/components/primitives/Button';
import { ListScreen } from '@/components/primitives/ListScreen';
import { EmptyState } from '@/components/primitives/States';
import { useToday } from '@/hooks/account';
import { useOwnApplications } from '@/hooks/hiring';
import { useGo } from '@/hooks/navigation';

export default function ApplicationsScreen(): ReactNode {
  const go = useGo();
  const today = useToday();
  return (
    <ListScreen
      title="My applications"
      list={useOwnApplications({ query: {} })}
      empty={
        <EmptyState
          icon="file-text"
          title="No applications yet"
          message="Each job that you apply to shows here, with where it stands."
          action={<Button label="Browse jobs" onPress={() => go.to('Feed')} />}
        />
      }
      renderItem={(application) => (
        <JobCard
          job={application.job}
          today={today}
          badges={<StandingBadge application={application} reader="radiologist" />}
          onPress={() => go.to('Application', { id: application.id })}
        />
      )}
    />
  );
}
