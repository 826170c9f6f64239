import type { ReactNode } from 'react';
import { formatLicenceFit, subspecialtyLabels } from '@/helpers/format/labels';
import type { LicenceFit } from '@/types/packets';
import type { State } from '@/types/states';
import type { Subspecialty } from '@/types/vocabulary';
import { Badge } from '../primitives/Badge';

/** Those in `matching` come first, with a tick. */
export function SubspecialtyBadges({
  all,
  matching = [],
}: {
  all: readonly Subspecialty[];
  matching?: readonly Subspecialty[];
}): ReactNode {
  return (
    <>
      {all
        .filter((one) => matching.includes(one))
        .map((one) => (
          <Badge key={one} tone="accent" icon="check" label={subspecialtyLabels[one]} />
        ))}
      {all
        .filter((one) => !matching.includes(one))
        .map((one) => (
          <Badge key={one} label={subspecialtyLabels[one]} />
        ))}
    </>
  );
}

export function LicenceBadge({ fit, state }: { fit: LicenceFit; state: State }): ReactNode {
  const label = formatLicenceFit(fit, state);
  return fit === 'licensed' ? (
    <Badge tone="accent" icon="check" label={label} />
  ) : (
    <Badge tone={fit === 'expired' ? 'danger' : 'warning'} label={label} />
  );
}
