import type { Day } from '@/types/fields';

/** Months are written YYYY-MM, and sort and compare as text. */
export function plusMonths(month: string, count: number): string {
  const [year = 0, number = 1] = month.split('-').map(Number);
  return new Date(Date.UTC(year, number - 1 + count)).toISOString().slice(0, 7);
}

/** The day on which a month is closed and invoiced. */
export function closingDay(month: string): Day {
  return `${plusMonths(month, 1)}-01`;
}
