import type { ReactNode } from 'react';
import { ChangeNotice } from '@/components/primitives/IfUnchanged';
import { Notice } from '@/components/primitives/Notice';
import { formatList } from '@/helpers/format/labels';
import { stateNames } from '@/helpers/format/stateNames';
import { changedTerms } from '@/helpers/rules/postings';
import { jobChanges } from '@/helpers/wording/jobChanges';
import { useToday } from '@/hooks/account';
import type { Job } from '@/types/feed';

export function closedMessage({ status }: Job): string | false {
  return status !== 'open' && `This job has ${status === 'filled' ? 'been filled' : 'closed'}.`;
}

/** What the facility has changed since `firstSeen` was on screen. */
export function JobChanges({ firstSeen, job }: { firstSeen: Job; job: Job }): ReactNode {
  const changes = jobChanges(firstSeen, job, useToday());
  if (job.status !== 'open' || changedTerms(firstSeen, job).length === 0) return null;
  const what = changes.length > 0 ? 'terms' : 'details';
  return (
    <ChangeNotice
      message={`This job's ${what} changed while you were reading.`}
      changes={changes}
    />
  );
}

export function LicenceWarning({ job }: { job: Job }): ReactNode {
  if (job.licenceFit === 'licensed' || job.status !== 'open') return null;
  const state = formatList(
    job.unlicensedStates.map((one) => stateNames[one]),
    'or',
  );
  const lack =
    job.licenceFit === 'expired'
      ? `Your ${state} licence has expired.`
      : `Your packet has no verified ${state} licence.`;
  return (
    <Notice
      tone="warning"
      message={`${lack} The patients are there, so you will need one to start.`}
    />
  );
}
