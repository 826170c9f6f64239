import { type ReactNode } from 'react';
import { StandingBadge } from '@/components/hiring/StandingBadge';
import { JobCard } from '@/components/jobs/JobCard';
import { Badge } from '@/components/primitives/Badge';
import { appliedWork, standingOffer } from '@/helpers/rules/applications';
import { scheduleOf } from '@/helpers/rules/schedule';
import { formatPay, formatRateDifference } from '@/helpers/wording/pay';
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
  const { rateCents, otherRates, expectedQuantity } = work;
  return (
    <JobCard
      job={{ ...job, ...scheduleOf(work), rateCents, otherRates, expectedQuantity }}
      isOwn
      today={useToday()}
      badges={
        <>
          <StandingBadge application={application} reader="radiologist" />
          {formatRateDifference(work, job) && (
            <Badge
              label={otherRates.length > 0 ? 'Not the posted rates' : `Posted at ${formatPay(job)}`}
            />
          )}
        </>
      }
      onPress={onPress}
    />
  );
}
