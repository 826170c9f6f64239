import { eq, type Column, type SQL } from 'drizzle-orm';
import type { Party } from './actor';
import type { OrGiven } from './statement';

/** Limits a query to the rows in which the caller is one of the two sides. */
export function involves(
  table: { facilityId: Column; radiologistId: Column },
  party: OrGiven<Party>,
): SQL {
  return party.role === 'facility'
    ? eq(table.facilityId, party.facilityId)
    : eq(table.radiologistId, party.userId);
}
