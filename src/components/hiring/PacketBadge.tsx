import type { ReactNode } from 'react';
import { packetStatusLabels } from '@/helpers/format/labels';
import type { PacketStatus } from '@/types/packets';
import { Badge } from '../primitives/Badge';

export function PacketBadge({ status }: { status: PacketStatus }): ReactNode {
  const label = packetStatusLabels[status];
  return status === 'verified' ? (
    <Badge tone="accent" icon="check" label={label} />
  ) : (
    <Badge tone={status === 'lapsed' ? 'danger' : 'warning'} label={label} />
  );
}
