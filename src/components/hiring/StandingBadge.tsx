import type { ReactNode } from 'react';
import { formatStanding, standingOf, type Side } from '@/helpers/format/standing';
import type { Application } from '@/types/applications';
import { Badge } from '../primitives/Badge';

export function StandingBadge({
  application,
  reader,
}: {
  application: Application;
  reader: Side;
}): ReactNode {
  const standing = standingOf(application);
  const tone =
    standing.turn === reader ? 'warning' : application.status === 'accepted' ? 'accent' : 'neutral';
  return <Badge tone={tone} label={formatStanding(standing, reader)} />;
}
