import type { ReactNode } from 'react';
import { LicenceBadge, SubspecialtyBadges } from '@/components/jobs/JobBadges';
import { JobCard } from '@/components/jobs/JobCard';
import { Badge } from '@/components/primitives/Badge';
import { ListScreen } from '@/components/primitives/ListScreen';
import { EmptyState } from '@/components/primitives/States';
import { useAccount, useToday } from '@/hooks/account';
import { useFeed } from '@/hooks/feed';
import { useGo } from '@/hooks/navigation';

export default function FeedScreen(): ReactNode {
  const go = useGo();
  const today = useToday();
  const { radiologist } = useAccount();
  return (
    <ListScreen
      title="Jobs"
      list={useFeed({ query: {} })}
      empty={<EmptyState icon="search" title="No open roles match your subspecialties yet." />}
      renderItem={(job) => (
        <JobCard
          job={job}
          today={today}
          onPress={() => go.to('Job', { id: job.id })}
          badges={
            <>
              <SubspecialtyBadges all={job.subspecialties} matching={radiologist?.subspecialties} />
              <LicenceBadge fit={job.licenceFit} state={job.state} />
              {job.applicationId && <Badge icon="send" label="Applied" />}
            </>
          }
        />
      )}
    />
  );
}
