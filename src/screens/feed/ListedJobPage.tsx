import type { ReactNode } from 'react';
import { JobCard } from '@/components/jobs/JobCard';
import { Button } from '@/components/primitives/Button';
import { Notice } from '@/components/primitives/Notice';
import { Screen } from '@/components/primitives/Screen';
import { useToday } from '@/hooks/account';
import { useGo } from '@/hooks/navigation';
import type { FeedCard } from '@/types/feed';
import type { JobSummary } from '@/types/postings';
import { closedBadge, StandingBadges } from './StandingBadges';

/** Offline, a job that was never opened shows what its list said of it. */
export function ListedJobPage({ job }: { job: FeedCard | JobSummary }): ReactNode {
  const go = useGo();
  const card = 'isSaved' in job && job;
  const canApply = card && card.status === 'open' && !card.applicationId;
  return (
    <Screen
      title="Job"
      onBack={go.back}
      footer={canApply && <Button label="Apply" isDisabled onPress={() => {}} />}
    >
      <JobCard
        job={job}
        today={useToday()}
        flag={closedBadge(job)}
        badges={card && <StandingBadges job={card} />}
      />
      <Notice icon="wifi-off" message="The rest of this job shows when you reconnect." />
    </Screen>
  );
}
