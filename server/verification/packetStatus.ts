import { lte, sql, type Placeholder, type SQL } from 'drizzle-orm';
import type { Instant } from '@/types/fields';
import type { PacketStatus } from '@/types/packets';
import { packets } from './tables';

/** A column for any select that joins `packets`. It is right even before the licence sweep has run. */
export function currentPacketStatus(now: Instant | Placeholder): SQL<PacketStatus> {
  return sql<PacketStatus>`case when ${lte(packets.lapsesAt, now)} then 'lapsed' else ${packets.status} end`;
}
