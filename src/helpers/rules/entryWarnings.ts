import type { RunningTotal } from '@/types/timesheetMonths';
import type { EntryWarning, MonthTotal, TimesheetEntry } from '@/types/timesheets';
import type { RateKind } from '@/types/vocabulary';
import { monthOf } from '../calendar/days';
import { isModality } from '../format/rateKinds';
import { chosenKind } from './entryErrors';
import { estimateOf, type PricedWork } from './estimate';
import { addCharges, addQuantities } from './fees';
import { totalsByRate, type Portion } from './pay';
import { isWorkDay } from './schedule';
import { hasRejection } from './timesheets';

export type Marks = Pick<TimesheetEntry, 'warnings' | 'earlierRejection'>;

type Logged = Pick<
  TimesheetEntry,
  'workDate' | 'rateKind' | 'quantity' | 'claimedQuantity' | 'status' | 'decisionReason'
>;

/** STAT, call and the other extras come on top of the quantity that an offer expects. */
function isExpected(kind: RateKind | null): boolean {
  return chosenKind(kind) === null || isModality(kind);
}

export function isUnscheduled(
  { workDate, rateKind }: Pick<Logged, 'workDate' | 'rateKind'>,
  agreement: PricedWork,
): boolean {
  return rateKind !== 'call' && !isWorkDay(agreement, workDate);
}

/** Takes an agreement's entries in the order submitted, and judges each by those before it. */
export function withMarks<Entry extends Logged>(
  agreement: PricedWork,
  entries: readonly Entry[],
): (Entry & Marks)[] {
  const estimate = estimateOf(agreement);
  const rejections = new Map<string, string | null>();
  const totals = new Map<string, number>();
  return entries.map((entry) => {
    const { workDate, rateKind, status } = entry;
    const slot = `${workDate} ${rateKind}`;
    const marks: Marks = { warnings: [], earlierRejection: rejections.get(slot) ?? null };
    if (rejections.has(slot)) marks.warnings.push('repeat');
    rejections.set(slot, hasRejection(entry) ? entry.decisionReason : marks.earlierRejection);

    if (isUnscheduled(entry, agreement)) marks.warnings.push('unscheduled');
    if (estimate && status !== 'rejected' && isExpected(rateKind)) {
      const period = estimate.isMonthly ? monthOf(workDate) : '';
      const total = addQuantities([totals.get(period) ?? 0, entry.quantity]);
      totals.set(period, total);
      if (total > estimate.quantity) marks.warnings.push('overExpected');
    }
    return { ...entry, ...marks };
  });
}

/** Whether an entry can be confirmed along with others. A busy month's excess can, when asked for. */
export function goesWithAll(warnings: EntryWarning[], acceptOverExpected = false): boolean {
  return warnings.every((warning) => acceptOverExpected && warning === 'overExpected');
}

export function loggedPortions(totals: readonly MonthTotal[]): Portion[] {
  return totals.map((total) => ({
    ...total,
    quantity: addQuantities([total.confirmedQuantity, total.openQuantity]),
  }));
}

/** Over the whole agreement, or over `month` where the offer estimated a month. */
export function runningTotalOf(
  agreement: PricedWork,
  logged: readonly Portion[],
  month: string,
): RunningTotal | null {
  const estimate = estimateOf(agreement);
  if (!estimate) return null;
  const { quantity, workCents, feeCents, isMonthly } = estimate;
  const totals = totalsByRate(
    agreement,
    logged.filter((portion) => !isMonthly || portion.month === month),
  );
  const expected = totals.filter(({ rateKind }) => isExpected(rateKind));
  return {
    logged: { ...addCharges(totals), quantity: addQuantities(expected.map((one) => one.quantity)) },
    estimated: { quantity, workCents, feeCents },
    isMonthly,
  };
}
