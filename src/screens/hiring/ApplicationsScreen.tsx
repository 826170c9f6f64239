import { useState, type ReactNode } from 'react';
import { StandingBadge } from '@/components/hiring/StandingBadge';
import { NothingWaits, TurnFilter, type Turn } from '@/components/hiring/TurnFilter';
import { JobCard } from '@/components/jobs/JobCard';
import { Badge } from '@/components/primitives/Badge';
import { Button } from '@/components/primitives/Button';
import { ListScreen } from '@/components/primitives/ListScreen';
import { EmptyState } from '@/components/primitives/States';
import { formatRate } from '@/helpers/format/money';
import { appliedWork, standingOffer } from '@/helpers/rules/applications';
import { scheduleOf } from '@/helpers/rules/schedule';
import { useToday } from '@/hooks/account';
import { useOwnApplications } from '@/hooks/hiring';
import { useGo } from '@/hooks/navigation';
import type { Application } from '@/types/applications';
import { Invitations } from './Invitation';

/** The card is of the days applied for, and once there is an offer, of its rate and days. */
function ApplicationCard({ application }: { application: Application }): ReactNode {
  const go = useGo();
  const { id, job } = application;
  const work = standingOffer(application) ?? appliedWork(application);
  const { rateCents, expectedQuantity } = work;
  return (
    <JobCard
      job={{ ...job, ...scheduleOf(work), rateCents, expectedQuantity }}
      isOwn
      today={useToday()}
      badges={
        <>
          <StandingBadge application={application} reader="radiologist" />
          {rateCents !== job.rateCents && (
            <Badge label={`Posted at ${formatRate(job.rateCents, job.rateUnit)}`} />
          )}
        </>
      }
      onPress={() => go.to('Application', { id })}
    />
  );
}

export default function ApplicationsScreen(): ReactNode {
  const go = useGo();
  const [turn, setTurn] = useState<Turn>();
  const list = useOwnApplications({ query: { turn } });
  const hasNone = turn === undefined && list.data?.length === 0;
  return (
    <ListScreen
      title="My applications"
      toolbar={!hasNone && <TurnFilter turn={turn} onChange={setTurn} />}
      lead={<Invitations />}
      list={list}
      empty={
        turn ? (
          <NothingWaits />
        ) : (
          <EmptyState
            icon="file-text"
            title="No applications yet"
            message="Each job that you apply to shows here, with where it stands."
            action={<Button label="Browse jobs" onPress={() => go.to('Feed')} />}
          />
        )
      }
      renderItem={(application) => <ApplicationCard application={application} />}
    />
  );
}
