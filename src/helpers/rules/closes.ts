import type { Day } from '@/types/fields';
import { monthOf } from '../calendar/days';
import { closingDay } from '../calendar/months';

// Work is invoiced as the 1st begins. A month's last shift cannot be confirmed by then, so work of
// ended months is invoiced again as the 8th begins.
const secondCloseIn = (day: Day): Day => `${monthOf(day)}-08`;

export function isSecondClose(close: Day): boolean {
  return close === secondCloseIn(close);
}

export function latestClose(today: Day): Day {
  return today < secondCloseIn(today) ? `${monthOf(today)}-01` : secondCloseIn(today);
}

export function closeAfter(day: Day): Day {
  return day < secondCloseIn(day) ? secondCloseIn(day) : closingDay(monthOf(day));
}

export function invoiceDayOf(workMonth: string, confirmedOn: Day): Day {
  return workMonth < monthOf(confirmedOn) ? closeAfter(confirmedOn) : closingDay(workMonth);
}
