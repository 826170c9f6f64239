import type { ReactNode } from 'react';
import { LicenceBadge, SubspecialtyBadges } from '@/components/jobs/JobBadges';
import { Badge } from '@/components/primitives/Badge';
import { postingStatusLabels } from '@/helpers/format/labels';
import { useAccount } from '@/hooks/account';
import type { FeedCard } from '@/types/feed';

/** How a job stands for the radiologist: what matches, their licence, and whether they applied. */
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
      {job.status !== 'open' && <Badge tone="warning" label={postingStatusLabels[job.status]} />}
      {job.applicationId && <Badge icon="send" label="Applied" />}
      <SubspecialtyBadges all={job.subspecialties} matching={matching} othersShown={othersShown} />
      <LicenceBadge fit={job.licenceFit} state={job.state} />
    </>
  );
}
