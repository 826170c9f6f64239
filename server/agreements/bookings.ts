import { and, eq, gte, isNull, ne, or } from 'drizzle-orm';
import { plusDays } from '@/helpers/calendar/days';
import type { Booking } from '@/types/bookings';
import type { Radiologist } from '../platform/actor';
import { todayIn } from '../platform/clock';
import type { Context } from '../platform/context';
import { agreements } from './tables';

const maxBookings = 1000;

/** Work whose dates are not over. The calendar also needs what was given up, to strike its days out. */
export function listBookings(
  ctx: Context,
  { userId }: Radiologist,
  { withGivenUp = false } = {},
): Promise<Booking[]> {
  // No facility's day is more than one behind UTC's.
  const earliestToday = plusDays(todayIn(ctx.clock, 'UTC'), -1);
  const { status, closedOn, endOn } = agreements;
  const isStanding = and(
    ne(status, 'cancelled'),
    or(isNull(closedOn), gte(closedOn, earliestToday)),
  );
  return ctx.db
    .select()
    .from(agreements)
    .where(
      and(
        eq(agreements.radiologistId, userId),
        or(isNull(endOn), gte(endOn, earliestToday)),
        withGivenUp ? undefined : isStanding,
      ),
    )
    .orderBy(agreements.startOn, agreements.position)
    .limit(maxBookings);
}
