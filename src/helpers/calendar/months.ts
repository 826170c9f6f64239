import type { Day } from '@/types/fields';
import { monthOf, plusDays } from './days';

/** Months are written YYYY-MM, and sort and compare as text. */
export function plusMonths(month: string, count: number): string {
  const [year = 0, number = 1] = month.split('-').map(Number);
  return new Date(Date.UTC(year, number - 1 + count)).toISOString().slice(0, 7);
}

/** The day on which a month is closed and invoiced. */
export function closingDay(month: string): Day {
  return `${plusMonths(month, 1)}-01`;
}

export function lastDayOf(month: string): Day {
  return plusDays(closingDay(month), -1);
}

export function monthsBetween(from: Day, until: Day): string[] {
  const months = [];
  for (let month = monthOf(from); month <= monthOf(until); month = plusMonths(month, 1))
    months.push(month);
  return months;
}
