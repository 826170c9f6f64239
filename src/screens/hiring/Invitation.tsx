import type { ReactNode } from 'react';
import { JobCard } from '@/components/jobs/JobCard';
import { Button } from '@/components/primitives/Button';
import { Section } from '@/components/primitives/Section';
import { useToday } from '@/hooks/account';
import { useGo } from '@/hooks/navigation';
import type { JobSummary } from '@/types/postings';

/** The posting that took the place of the one applied to. */
export function InvitedJob({ job }: { job: JobSummary }): ReactNode {
  const go = useGo();
  return (
    <Section title="The new posting">
      <JobCard job={job} today={useToday()} onPress={() => go.to('Job', { id: job.id })} />
    </Section>
  );
}

export function InvitationButton({ job }: { job: JobSummary }): ReactNode {
  const go = useGo();
  return <Button label="See the new posting" onPress={() => go.to('Job', { id: job.id })} />;
}
