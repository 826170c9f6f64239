import type { ReactNode } from 'react';
import { formatStanding, isTurnOf, standingOf } from '@/helpers/wording/standing';
import type { Application } from '@/types/applications';
import type { Side } from '@/types/vocabulary';
import { Badge } from '../primitives/Badge';

export function StandingBadge({
  application,
  reader,
}: {
  application: Application;
  reader: Side;
}): ReactNode {
  const label = formatStanding(application, reader);
  const standing = standingOf(application);
  if (isTurnOf(reader, standing)) return <Badge tone="warning" icon="arrow-right" label={label} />;
  if (standing.turn) return <Badge icon="clock" label={label} />;
  if (application.invitedTo) return <Badge tone="accent" icon="mail" label={label} />;
  return application.agreement?.status === 'signed' ? (
    <Badge tone="accent" icon="check" label={label} />
  ) : (
    <Badge label={label} />
  );
}
