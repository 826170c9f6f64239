import type { TimesheetEntry } from '@/types/timesheets';
import { formatCount } from './money';

/** "8 hours", or "40 reads in 6 hours". */
export function formatWork({
  hours,
  reads,
  shifts,
}: Pick<TimesheetEntry, 'hours' | 'reads' | 'shifts'>): string {
  const time = formatCount(hours, 'hour');
  if (reads !== null) return `${formatCount(reads, 'read')} in ${time}`;
  return shifts === null ? time : `${formatCount(shifts, 'shift')}, ${time}`;
}

export function formatEntryCount(count: number): string {
  return formatCount(count, 'entry', 'entries');
}
