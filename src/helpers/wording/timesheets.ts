import { groupDigits } from '@/types/digits';
import type { Pay } from '@/types/pay';
import type { TimesheetCell } from '@/types/timesheetMonths';
import type { EntryWarning } from '@/types/timesheets';
import { cellKey, nameOfCell } from '../rules/timesheetCells';

export const warningLabels: Record<EntryWarning, string> = {
  repeat: 'Repeats a day',
  unscheduled: 'Not a scheduled day',
  overExpected: 'Over the estimate',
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
