import type { DayRange } from '@/types/coverage';
import type { Day } from '@/types/fields';
import { monthOf } from './days';
import { lastDayOf, plusMonths } from './months';

export const monthsIn = { month: 1, quarter: 3 };
export type Period = keyof typeof monthsIn;

/** The calendar month or quarter that holds a day, or one so many later. */
export function periodAround(day: Day, period: Period, later = 0): DayRange {
  const length = monthsIn[period];
  const first = plusMonths(monthOf(day), later * length - ((Number(day.slice(5, 7)) - 1) % length));
  return { from: `${first}-01`, until: lastDayOf(plusMonths(first, length - 1)) };
}
