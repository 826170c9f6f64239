import { useState, type ReactNode } from 'react';
import { JobCard } from '@/components/jobs/JobCard';
import { Button } from '@/components/primitives/Button';
import { Card } from '@/components/primitives/Card';
import { ListRow } from '@/components/primitives/ListRow';
import { Section } from '@/components/primitives/Section';
import { formatShortSpan } from '@/helpers/format/schedule';
import { joinFacts } from '@/helpers/wording/job';
import { formatPay } from '@/helpers/wording/pay';
import { useToday } from '@/hooks/account';
import { useInvitedJobs } from '@/hooks/cover';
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

const invitationsAtFirst = 3;

/** Above a radiologist's applications. Each goes once they apply, or when its job does. */
export function Invitations(): ReactNode {
  const go = useGo();
  const today = useToday();
  const [showsAll, setShowsAll] = useState(false);
  const jobs = useInvitedJobs({}).data?.items ?? [];
  if (jobs.length === 0) return null;
  const listed = showsAll ? jobs : jobs.slice(0, invitationsAtFirst);
  return (
    <Section title="You are invited to apply">
      <Card gap="sm" isTinted testID="invitations">
        {listed.map((job) => (
          <ListRow
            key={job.id}
            icon="mail"
            title={job.title}
            detail={joinFacts(formatPay(job), job.facilityName, formatShortSpan(job, today))}
            onPress={() => go.to('Job', { id: job.id })}
          />
        ))}
        {listed.length < jobs.length && (
          <Button kind="link" label={`Show all ${jobs.length}`} onPress={() => setShowsAll(true)} />
        )}
      </Card>
    </Section>
  );
}
