import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { Day, Instant } from '@/types/fields';
import { daysBetween, weekdayOf } from '../calendar/days';

// Every job's card names days, and a general formatter costs more than the rest of its text.
const shortWeekdays = 'Sun Mon Tue Wed Thu Fri Sat'.split(' ');
const shortMonths = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');

/** "Mon Mar 8" */
export function formatDay(day: Day, today?: Day): string {
  return `${shortWeekdays[weekdayOf(day)]} ${formatShortDay(day, today)}`;
}

/** "Mon 8", where the month is known. */
export function formatWeekdayAndDate(day: Day): string {
  return `${shortWeekdays[weekdayOf(day)]} ${Number(day.slice(8))}`;
}

/** "Mar 8". The year is left out only when the reader's `today` is known and makes it plain. */
export function formatShortDay(day: Day, today?: Day): string {
  const [year, month, date] = day.split('-');
  const inYear = `${shortMonths[Number(month) - 1]} ${Number(date)}`;
  return year === today?.slice(0, 4) ? inYear : `${inYear}, ${year}`;
}

/** "March 2027", from 2027-03. */
export function formatMonth(month: string): string {
  return format(parseISO(month), 'MMMM yyyy');
}

/** "Mon Mar 8, 4:30 PM", in the device's time zone. */
export function formatMoment(moment: Instant): string {
  return format(parseISO(moment), 'EEE MMM d, h:mm a');
}

/** "today", "yesterday", "3 days ago", then "on Mar 8". */
export function formatDaysAgo(day: Day, today: Day): string {
  const count = daysBetween(day, today);
  if (count <= 0) return 'today';
  if (count === 1) return 'yesterday';
  return count < 7 ? `${count} days ago` : `on ${formatShortDay(day, today)}`;
}
