import { type ReactNode } from 'react';
import { StandingBadge } from '@/components/hiring/StandingBadge';
import { JobCard } from '@/components/jobs/JobCard';
import { Badge } from '@/components/primitives/Badge';
import { formatRate } from '@/helpers/format/money';
import { appliedWork, standingOffer } from '@/helpers/rules/applications';
import { scheduleOf } from '@/helpers/rules/schedule';
import { useToday } from '@/hooks/account';
import type { Application } from '@/types/applications';

interface Props {
  application: Application;
  onPress?: () => void;
}

/** The card is of the days applied for, and once there is an offer, of its rate and days. */
export function ApplicationCard({ application, onPress }: Props): ReactNode {
  const { job } = application;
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
      onPress={onPress}
    />
  );
}
