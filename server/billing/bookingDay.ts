import type { Day } from '@/types/fields';
import { readFacility } from '../accounts/facilities';
import { todayIn } from '../platform/clock';
import type { Context } from '../platform/context';
import { invalid } from '../platform/problems';

/** The day on which money moved: the one that the operator gave, or else the facility's today. */
export async function bookingDay(
  ctx: Context,
  facilityId: string,
  given?: { field: string; day: Day | undefined },
): Promise<Day> {
  const today = todayIn(ctx.clock, (await readFacility(ctx, facilityId)).timeZone);
  if (!given?.day) return today;
  // The operator may be east of the facility, and so a day ahead of it.
  if (given.day > today && given.day > ctx.clock.now().slice(0, 10))
    throw invalid([{ field: given.field, message: 'That day has not come yet.' }]);
  return given.day;
}
