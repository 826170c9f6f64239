import type { RotaRole } from '@/types/tables';
import { cellReader, type Layout } from '../cells/columns';
import { wholeNumberIn } from '../cells/numbers';
import { isNotData, overflowProblem, overflows } from '../cells/otherRows';
import { saysNo, saysNothing, saysYes } from '../cells/words';
import { dateIn } from '../cells/writtenDates';
import { cellAt, type Row, type Sheet } from '../file/rows';
import { isOpenMark, rateColumns, slotsOfPairs, standingOf, type Pair, type Slot } from './slots';

/** A list has a row for each shift. A grid has a row for each day, and a column for each shift. */
export function slotsDown(
  rows: Row[],
  { columns, header, firstRow }: Layout<RotaRole>,
  sheet: Sheet,
): { slots: Slot[]; otherRows: number[] } {
  const cell = cellReader(columns);
  const roles = new Set(columns.map(({ role }) => role));
  const shiftColumns = columns.filter(({ role }) => role === 'shift');
  const staffColumns = columns.filter(({ role }) => role === 'staff');

  function needOf(row: Row): Pick<Slot, 'standing' | 'count' | 'problem'> {
    const names = staffColumns.map(({ index }) => cellAt(row, index));
    const staff = standingOf(names.find(isOpenMark) ?? names.join(''));
    const [status, open, filled] = [
      cell(row, 'status'),
      cell(row, 'isOpen'),
      cell(row, 'isFilled'),
    ];
    const count = cell(row, 'count') || staff.count;
    if (/^(cancel|closed|deleted|not needed)/i.test(status)) return { standing: 'taken' };
    if (saysYes(open) || isOpenMark(open))
      return { standing: 'open', count: /^1/.test(open) ? open : count };
    if (saysNo(open)) return { standing: 'taken' };
    if (!saysNothing(open)) return { standing: 'open', count: open };
    if (saysYes(filled) || /^(filled|covered|assigned|booked|taken|staffed)/i.test(status))
      return { standing: 'taken' };
    if (staff.standing === 'open' || isOpenMark(status) || saysNo(filled) || isOpenMark(filled))
      return { standing: 'open', count };
    if (staff.standing === 'taken' && (wholeNumberIn(count ?? '') ?? 0) > 1) {
      return {
        standing: 'taken',
        problem:
          'This row needs several radiologists and names some. Put those still needed on a row of their own.',
      };
    }
    if (staff.standing === 'taken' || filled) return { standing: 'taken' };
    if (!roles.has('staff') && (roles.has('isOpen') || /^(confirmed|scheduled)/i.test(status)))
      return { standing: 'taken' };
    if (!roles.has('staff') && !roles.has('status') && !roles.has('isFilled'))
      return { standing: 'unstaffed', count };
    return { standing: count && !saysNo(count) ? 'open' : 'empty', count };
  }

  const slots: Slot[] = [];
  const pairs: Pair[] = [];
  const otherRows: number[] = [];
  for (const row of rows.filter(({ number }) => number >= firstRow)) {
    const shared = {
      row: row.number,
      day: cell(row, roles.has('day') ? 'day' : 'start'),
      name: cell(row, 'name'),
      site: cell(row, 'site'),
      start: cell(row, 'start'),
      end: cell(row, 'end'),
      endDay: cell(row, 'endDay'),
      hours: cell(row, 'hours'),
      rates: rateColumns.map(([role, unit]) => ({ text: cell(row, role), unit })),
    };
    // A shift's name alone is a shift with no date, where a note would be in the first column.
    const isUndated =
      shared.day === '' &&
      shared.name !== '' &&
      !/total/i.test(row.cells.join()) &&
      cellAt(row, 0) === '';
    if (!dateIn(shared.day) && !isUndated && isNotData(row, header)) otherRows.push(row.number);
    else if (overflows(row, header, sheet))
      slots.push({ ...shared, standing: 'taken', problem: overflowProblem });
    else if (shiftColumns.length === 0) slots.push({ ...shared, ...needOf(row) });
    else {
      for (const { index, heading, letter } of shiftColumns) {
        pairs.push({ ...shared, name: heading ?? `Column ${letter}`, staff: cellAt(row, index) });
      }
    }
  }
  return { slots: [...slots, ...slotsOfPairs(pairs)], otherRows };
}
