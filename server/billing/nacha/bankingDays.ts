import holidays from '@18f/us-federal-holidays';
import { plusDays, weekdayOf } from '@/helpers/calendar/days';
import type { Day } from '@/types/fields';

function isBankingDay(day: Day): boolean {
  // The Federal Reserve stays open on the Friday before a Saturday holiday.
  const isHoliday = holidays.isAHoliday(new Date(day), { utc: true, shiftSaturdayHolidays: false });
  return weekdayOf(day) !== 0 && weekdayOf(day) !== 6 && !isHoliday;
}

export function nextBankingDay(day: Day): Day {
  const next = plusDays(day, 1);
  return isBankingDay(next) ? next : nextBankingDay(next);
}
