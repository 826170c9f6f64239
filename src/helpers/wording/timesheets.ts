import { groupDigits } from '@/types/digits';
import type { Pay, Rate } from '@/types/pay';
import type { TimesheetCell, WaitingMonth } from '@/types/timesheetMonths';
import type { EntryWarning } from '@/types/timesheets';
import type { RateKind } from '@/types/vocabulary';
import { formatMonth } from '../format/dates';
import { formatWork } from '../format/invoices';
import type { QuantityField } from '../rules/entryErrors';
import { otherRateOf, type RateTotal } from '../rules/pay';
import { cellKey, nameOfCell } from '../rules/timesheetCells';
import { mainPriceLabel, type NamedPay } from './pay';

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

/** A price list's main rate goes by its modality, where it has only one. */
export function shownKind({ rateKind }: Rate, pay: Required<NamedPay>): RateKind | null {
  if (rateKind || !mainPriceLabel(pay)) return rateKind;
  const [first = null, second] = pay.modalities.filter((one) => !otherRateOf(pay, one));
  return second ? null : first;
}

/** "566 X-ray reads at $12" */
export function formatRateTotal(total: RateTotal, pay: Required<NamedPay>): string {
  return formatWork({ ...total, rateKind: shownKind(total, pay) });
}
