import type { TimesheetEntry } from '@/types/timesheets';
import { formatDay } from './dates';
import { formatCount } from './money';

type Work = Pick<TimesheetEntry, 'workDate' | 'hours' | 'reads' | 'shifts'>;

/** "8 hours", or "40 reads (6 hours)". */
export function formatWork({ hours, reads, shifts }: Work): string {
  const time = formatCount(hours, 'hour');
  if (reads !== null) return `${formatCount(reads, 'read')} (${time})`;
  return shifts === null ? time : `${formatCount(shifts, 'shift')} (${time})`;
}

/** "8 hours on Mon Mar 8" */
export function describeEntry(entry: Work): string {
  return `${formatWork(entry)} on ${formatDay(entry.workDate, entry.workDate)}`;
}

export function formatEntryCount(count: number): string {
  return formatCount(count, 'entry', 'entries');
}
