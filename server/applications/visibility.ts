import { sql, type Column, type SQL, type SQLWrapper } from 'drizzle-orm';
import { involves, type Involved } from '../platform/ownership';
import { packets } from '../verification/tables';

/** False for a radiologist whom the exclusion list names: no facility sees their applications. */
export function isShownToFacilities(radiologistId: SQLWrapper): SQL {
  return sql`not exists (select from ${packets} where ${packets.userId} = ${radiologistId} and ${packets.isExcluded})`;
}

/** Limits applications or offers to the caller's own, less those hidden from facilities. */
export function isSeenBy(
  table: { facilityId: Column; radiologistId: Column },
  party: Involved,
): SQL {
  const isOwn = involves(table, party);
  return party.role === 'facility'
    ? sql`(${isOwn} and ${isShownToFacilities(table.radiologistId)})`
    : isOwn;
}
