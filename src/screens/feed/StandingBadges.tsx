import type { ReactNode } from 'react';
import { LicenceBadge, SubspecialtyBadges } from '@/components/jobs/JobBadges';
import { Badge } from '@/components/primitives/Badge';
import { postingStatusLabels } from '@/helpers/format/labels';
import { applicationLabels } from '@/helpers/wording/standing';
import { useAccount } from '@/hooks/account';
import type { FeedCard } from '@/types/feed';
import { ClashBadge } from './ClashBadge';

export function closedBadge({ status }: Pick<FeedCard, 'status'>): ReactNode {
  return status !== 'open' && <Badge tone="warning" label={postingStatusLabels[status]} />;
}

/** How a job stands for the radiologist: what matches, their licence, and their application. */
export function StandingBadges({
  job,
  othersShown,
}: {
  job: FeedCard;
  othersShown?: number;
}): ReactNode {
  const matching = useAccount().radiologist?.subspecialties;
  return (
    <>
      {job.applicationId && (
        <Badge icon="send" label={applicationLabels[job.applicationStatus ?? 'applied']} />
      )}
      <SubspecialtyBadges all={job.subspecialties} matching={matching} othersShown={othersShown} />
      <LicenceBadge standing={job} job={job} />
      <ClashBadge job={job} />
    </>
  );
}
