import type { ReactNode } from 'react';
import { formatLicenceFit, subspecialtyLabels } from '@/helpers/format/labels';
import { statesOf } from '@/helpers/rules/postings';
import type { LicenceStanding } from '@/types/packets';
import type { JobSummary } from '@/types/postings';
import type { Subspecialty } from '@/types/vocabulary';
import { Badge } from '../primitives/Badge';

interface SubspecialtyProps {
  all: readonly Subspecialty[];
  matching?: readonly Subspecialty[];
  /** How many of those that do not match are named before "+3 more". */
  othersShown?: number;
}

/** Those in `matching` come first, with a tick. */
export function SubspecialtyBadges({
  all,
  matching = [],
  othersShown = Infinity,
}: SubspecialtyProps): ReactNode {
  const others = all.filter((one) => !matching.includes(one));
  const named = others.length > othersShown + 1 ? others.slice(0, othersShown) : others;
  return (
    <>
      {all
        .filter((one) => matching.includes(one))
        .map((one) => (
          <Badge key={one} tone="accent" icon="check" label={subspecialtyLabels[one]} />
        ))}
      {named.map((one) => (
        <Badge key={one} label={subspecialtyLabels[one]} />
      ))}
      {named.length < others.length && <Badge label={`+${others.length - named.length} more`} />}
    </>
  );
}

interface LicenceProps {
  standing: LicenceStanding;
  job: Pick<JobSummary, 'state' | 'otherStates'>;
}

export function LicenceBadge({ standing, job }: LicenceProps): ReactNode {
  const fit = standing.licenceFit;
  const label = formatLicenceFit(standing, statesOf(job));
  return fit === 'licensed' ? (
    <Badge tone="accent" icon="check" label={label} />
  ) : (
    <Badge tone={fit === 'expired' ? 'danger' : 'warning'} label={label} />
  );
}
