import type { WaitingMonth } from '@/types/timesheetMonths';
import { goesWithAll } from './entryWarnings';
import { addCharges, type Charge } from './fees';
import { totalsByRate, type RateTotal } from './pay';

export function waitingTotals(waiting: WaitingMonth): RateTotal[] {
  return totalsByRate(
    waiting,
    waiting.entries.map((entry) => ({ ...entry, month: waiting.month })),
  );
}

/** What they add to an invoice, which rounds once for each agreement, work month and rate. */
export function chargeForMonths(months: readonly WaitingMonth[]): Charge {
  return addCharges(months.flatMap(waitingTotals));
}

/** Entries that one step confirms. */
export interface Batch {
  months: WaitingMonth[];
  entries: WaitingMonth['entries'];
  markedLeftOut: number;
  acceptOverExpected: boolean;
}

/** The unmarked entries. Once there are none, those that are only over the estimate. */
export function batchOf(waiting: readonly WaitingMonth[]): Batch {
  const all = waiting.flatMap(({ entries }) => entries);
  const acceptOverExpected = !all.some(({ warnings }) => goesWithAll(warnings));
  const months = waiting
    .map((month) => ({
      ...month,
      entries: month.entries.filter(({ warnings }) => goesWithAll(warnings, acceptOverExpected)),
    }))
    .filter(({ entries }) => entries.length > 0);
  const entries = months.flatMap((month) => month.entries);
  return { months, entries, acceptOverExpected, markedLeftOut: all.length - entries.length };
}
