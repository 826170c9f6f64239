import holidays from '@18f/us-federal-holidays';
import type { Day } from '@/types/fields';

/** A year's federal holidays in order. One on a weekend counts both there and where it is observed. */
export function federalHolidays(year: number): { day: Day; name: string }[] {
  const named = [true, false]
    .flatMap((shifts) =>
      holidays.allForYear(year, { shiftSaturdayHolidays: shifts, shiftSundayHolidays: shifts }),
    )
    .map(({ dateString, name }): [Day, string] => [dateString, name]);
  return [...new Map(named)]
    .map(([day, name]) => ({ day, name }))
    .sort((one, other) => one.day.localeCompare(other.day));
}
