import { eq, type Column, type Placeholder, type SQL } from 'drizzle-orm';

/** One side of a hire. A prepared statement leaves its id open. */
export type Involved =
  | { role: 'facility'; facilityId: string | Placeholder }
  | { role: 'radiologist'; userId: string | Placeholder };

/** Limits a query to the rows in which the caller is one of the two sides. */
export function involves(
  table: { facilityId: Column; radiologistId: Column },
  party: Involved,
): SQL {
  return party.role === 'facility'
    ? eq(table.facilityId, party.facilityId)
    : eq(table.radiologistId, party.userId);
}
