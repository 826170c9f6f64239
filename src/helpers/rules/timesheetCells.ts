import type { Day } from '@/types/fields';
import type { Pay } from '@/types/pay';
import type { TimesheetCell } from '@/types/timesheetMonths';
import type { NewEntry, TimesheetEntry } from '@/types/timesheets';
import { formatShortDay } from '../format/dates';
import { formatQuantityOf, nounsOf } from '../format/rateKinds';
import {
  chosenKind,
  entryErrors,
  entryQuantityProblem,
  quantityFieldOf,
  rateOfEntry,
  type EntryTerms,
} from './entryErrors';
import { addQuantities } from './fees';
import { hasRejection } from './timesheets';

export type CellPlace = Pick<TimesheetCell, 'workDate' | 'rateKind'>;

export function cellKey({ workDate, rateKind }: CellPlace): string {
  return `${workDate} ${chosenKind(rateKind) ?? 'main'}`;
}

/** "Apr 5, CT reads" */
export function nameOfCell(place: CellPlace, pay: Pay): string {
  const [, several] = nounsOf(rateOfEntry(place, pay));
  return `${formatShortDay(place.workDate, place.workDate)}, ${several}`;
}

export function emptyCell({ workDate, rateKind }: CellPlace): TimesheetCell {
  return {
    workDate,
    rateKind: chosenKind(rateKind),
    quantity: 0,
    confirmedQuantity: 0,
    isDisputed: false,
    hasRejection: false,
  };
}

export function cellsOf(
  entries: readonly (CellPlace & Pick<TimesheetEntry, 'quantity' | 'claimedQuantity' | 'status'>)[],
): TimesheetCell[] {
  const cells = new Map<string, TimesheetCell>();
  for (const entry of entries) {
    const cell = cells.get(cellKey(entry)) ?? emptyCell(entry);
    if (entry.status !== 'rejected') cell.quantity = addQuantities([cell.quantity, entry.quantity]);
    if (entry.status === 'confirmed')
      cell.confirmedQuantity = addQuantities([cell.confirmedQuantity, entry.quantity]);
    cell.isDisputed ||= entry.status === 'disputed';
    cell.hasRejection ||= hasRejection(entry);
    cells.set(cellKey(entry), cell);
  }
  return [...cells.values()];
}

export function entryIn({ workDate, rateKind }: CellPlace, quantity: number, pay: Pay): NewEntry {
  const { rateUnit } = rateOfEntry({ workDate, rateKind }, pay);
  return { workDate, rateKind, [quantityFieldOf(rateUnit)]: quantity };
}

/** Why a cell cannot be set to this quantity. */
export function cellProblem(
  cell: TimesheetCell,
  quantity: number,
  terms: EntryTerms,
  today: Day,
): string | null {
  const rate = rateOfEntry(cell, terms);
  if (quantity < cell.confirmedQuantity) {
    const confirmed = formatQuantityOf({ ...rate, quantity: cell.confirmedQuantity });
    return `Enter no less than the ${confirmed} already confirmed.`;
  }
  if (quantity === 0) return null;
  return (
    entryQuantityProblem(quantity, rate.rateUnit) ??
    entryErrors(entryIn(cell, quantity, terms), terms, today)[0]?.message ??
    null
  );
}
