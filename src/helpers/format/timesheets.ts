import type { TimesheetEntry } from '@/types/timesheets';
import { formatDay } from './dates';
import { formatCount } from './money';
import { formatQuantityOf } from './rateKinds';

type Work = Pick<TimesheetEntry, 'workDate' | 'hours' | 'quantity' | 'rateKind' | 'rateUnit'>;

/** "8 hours", or "40 reads (6 hours)". */
export function formatWork(work: Work): string {
  const { hours, rateUnit } = work;
  const time = hours === null || rateUnit === 'hour' ? '' : ` (${formatCount(hours, 'hour')})`;
  return formatQuantityOf(work) + time;
}

/** "8 hours on Mon Mar 8" */
export function describeEntry(entry: Work): string {
  return `${formatWork(entry)} on ${formatDay(entry.workDate, entry.workDate)}`;
}

export function formatEntryCount(count: number): string {
  return formatCount(count, 'entry', 'entries');
}
