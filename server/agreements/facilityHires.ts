import { and, eq, gte, isNull, ne, or, sql } from 'drizzle-orm';
import type { CoverageHire } from '@/types/coverage';
import type { Day } from '@/types/fields';
import type { Context } from '../platform/context';
import { postings } from '../postings/tables';
import { agreements } from './tables';

/** A facility's hires whose dates reach a day, each under the posting that it now counts toward. */
export function readFacilityHires(
  ctx: Context,
  facilityId: string,
  from: Day,
): Promise<CoverageHire[]> {
  const { id, applicationId, radiologistName, status, closedOn, isReleased } = agreements;
  const { startOn, endOn, weekdays, days, rateCents, rateUnit, otherRates, expectedQuantity } =
    agreements;
  const { shiftHours, dailyStartTime, dailyEndTime, dailyStartZone } = agreements;
  return ctx.db
    .select({
      ...{ id, applicationId, radiologistName, status, closedOn, isReleased },
      ...{ startOn, endOn, weekdays, days, rateCents, rateUnit, otherRates, expectedQuantity },
      ...{ shiftHours, dailyStartTime, dailyEndTime, dailyStartZone },
      postingId: sql<string>`coalesce(${postings.replacedBy}, ${postings.id})`,
    })
    .from(agreements)
    .innerJoin(postings, eq(postings.id, agreements.postingId))
    .where(
      and(
        eq(agreements.facilityId, facilityId),
        ne(status, 'cancelled'),
        ne(agreements.type, 'permanent'),
        or(isNull(endOn), gte(endOn, from)),
      ),
    )
    .orderBy(agreements.position);
}
