import { groupDigits } from '@/types/digits';
import type { Pay } from '@/types/pay';
import type { TimesheetCell, WaitingMonth } from '@/types/timesheetMonths';
import type { EntryWarning } from '@/types/timesheets';
import { formatMonth } from '../format/dates';
import type { QuantityField } from '../rules/entryErrors';
import { cellKey, nameOfCell } from '../rules/timesheetCells';

export const warningLabels: Record<EntryWarning, string> = {
  repeat: 'Repeats a day',
  unscheduled: 'Not a scheduled day',
  overExpected: 'Over the estimate',
};

export const quantityLabels: Record<QuantityField, string> = {
  hours: 'Hours',
  reads: 'Reads',
  shifts: 'Shifts',
  wrvus: 'wRVUs',
};

const changesNamed = 3;

/** "Apr 5, CT reads: now 20, was 18" */
export function cellChanges(was: TimesheetCell[], now: TimesheetCell[], pay: Pay): string[] {
  const byKey = (cells: TimesheetCell[]): Map<string, TimesheetCell> =>
    new Map(cells.map((cell) => [cellKey(cell), cell]));
  const [before, after] = [byKey(was), byKey(now)];
  const changes = [...byKey([...was, ...now])].flatMap(([key, place]) => {
    const [from, to] = [before.get(key)?.quantity ?? 0, after.get(key)?.quantity ?? 0];
    return from === to
      ? []
      : `${nameOfCell(place, pay)}: now ${groupDigits(to)}, was ${groupDigits(from)}`;
  });
  const more = changes.length - changesNamed;
  return more > 0 ? [...changes.slice(0, changesNamed), `And ${more} more`] : changes;
}

export function nameOfMonth({ radiologistName, month, title }: WaitingMonth): string {
  return `${radiologistName}, ${formatMonth(month)}, ${title}`;
}
