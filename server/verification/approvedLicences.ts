import { and, eq, inArray, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Licence } from '@/helpers/rules/licences';
import { verificationItems as items } from './tables';

/** A column that lists a radiologist's approved licences, for use in any select. */
export function approvedLicencesOf(userId: SQLWrapper | string): SQL<Licence[]> {
  const isApproved = and(
    eq(items.userId, userId),
    eq(items.kind, 'licence'),
    inArray(items.status, ['verified', 'expired']),
  );
  const list = sql`select json_agg(json_build_object('state', ${items.licenceState}, 'expiresOn', ${items.expiresOn})) from ${items} where ${isApproved}`;
  return sql<Licence[]>`coalesce((${list}), '[]')`;
}
