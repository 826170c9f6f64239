import type { Agreement } from '@/types/agreements';
import type { FieldError } from '@/types/contract';
import type { Day } from '@/types/fields';
import type { Pay, Rate } from '@/types/pay';
import { hoursInADay, newEntry, type NewEntry } from '@/types/timesheets';
import type { RateKind, RateUnit } from '@/types/vocabulary';
import { formatDay } from '../format/dates';
import { formatCount } from '../format/money';
import { formatQuantityOf, isModality, nounsOf, rateKindLabels } from '../format/rateKinds';
import { otherRateOf, rateOf, rateOn } from './pay';
import { lastLoggableDay, type WorkPeriod } from './timesheets';
import { errorIn } from './workErrors';

export type EntryTerms = WorkPeriod & Pay & Pick<Agreement, 'shiftHours' | 'modalities'>;

export type QuantityField = 'hours' | 'reads' | 'shifts' | 'wrvus';

export function quantityFieldOf(unit: RateUnit): QuantityField {
  return unit === 'salary' ? 'hours' : `${unit}s`;
}

/** These take no time of their own, so they stand outside the limits on hours and shifts. */
export function isTimeless(kind: RateKind | null): boolean {
  return kind === 'call' || kind === 'stat' || kind === 'extraWrvu';
}

/** The kind as a radiologist names it. The date picks a weekend or holiday rate. */
export function chosenKind(kind: RateKind | null): RateKind | null {
  return kind === 'weekend' || kind === 'holiday' ? null : kind;
}

export function rateOfEntry(
  { rateKind, workDate }: Pick<NewEntry, 'rateKind' | 'workDate'>,
  pay: Pay,
): Rate {
  return rateKind ? rateOf(pay, rateKind) : rateOn(pay, workDate);
}

export function billedQuantity(entry: NewEntry, pay: Pay): number {
  return entry[quantityFieldOf(rateOfEntry(entry, pay).rateUnit)] ?? 0;
}

/** Why one entry cannot hold this much, such as half a read. */
export function entryQuantityProblem(quantity: number, unit: RateUnit): string | null {
  return (
    newEntry.shape[quantityFieldOf(unit)].safeParse(quantity).error?.issues[0]?.message ?? null
  );
}

/** Why the operator cannot confirm this much of an entry. */
export function partProblem(entry: Rate & { quantity: number }, quantity: number): string | null {
  return quantity > entry.quantity
    ? `Confirm no more than the ${formatQuantityOf(entry)} logged.`
    : entryQuantityProblem(quantity, entry.rateUnit);
}

/** A shift of no stated length counts as an hour. */
export function hoursOfShifts(
  shifts: number,
  { shiftHours }: Pick<EntryTerms, 'shiftHours'>,
): number {
  return shifts * (shiftHours ?? 1);
}

function workDateProblem(workDate: Day, period: WorkPeriod, today: Day): string | null {
  const lastDay = lastLoggableDay(period, today);
  if (workDate < period.startOn) {
    return `This is before the agreement starts, on ${formatDay(period.startOn, today)}.`;
  }
  if (workDate <= lastDay) return null;
  return lastDay < today
    ? `This is after the agreement ended, on ${formatDay(lastDay, today)}.`
    : `This is in the future. For the facility, today is ${formatDay(today, today)}.`;
}

export function kindProblem(kind: RateKind, terms: EntryTerms): string | null {
  const label = rateKindLabels[kind];
  if (!chosenKind(kind)) return 'The date picks a weekend or holiday rate. Leave the kind out.';
  if (isModality(kind) && (terms.rateUnit === 'read' || terms.rateUnit === 'wrvu'))
    return terms.modalities.includes(kind)
      ? null
      : `${label} is not among this agreement's modalities.`;
  return otherRateOf(terms, kind) ? null : `This agreement has no rate for “${label}”.`;
}

function shiftErrors({ shifts, hours, rateKind }: NewEntry, terms: EntryTerms): FieldError[] {
  if (!shifts) return [];
  if (rateKind === 'call') return errorIn('shifts', shifts > 1 && 'Call is at most one a day.');
  const count = formatCount(shifts, 'shift');
  const beforeLast = hoursOfShifts(shifts - 1, terms);
  if (hoursOfShifts(shifts, terms) > hoursInADay)
    return errorIn(
      'shifts',
      `${count} last more than ${hoursInADay} hours. Log each on the day that it starts.`,
    );
  return errorIn(
    'hours',
    !!hours && hours <= beforeLast && `${count} take more than ${formatCount(beforeLast, 'hour')}.`,
  );
}

export function entryErrors(entry: NewEntry, terms: EntryTerms, today: Day): FieldError[] {
  const inKind = entry.rateKind && kindProblem(entry.rateKind, terms);
  if (inKind) return errorIn('rateKind', inKind);
  const rate = rateOfEntry(entry, terms);
  const billed = quantityFieldOf(rate.rateUnit);
  const [, several] = nounsOf(rate);
  const countErrors = (['reads', 'shifts', 'wrvus', 'hours'] as const).flatMap((field) => {
    const isGiven = typeof entry[field] === 'number';
    if (field === billed) return errorIn(field, !isGiven && `Enter the number of ${several}.`);
    const isWanted = field === 'hours' && !isTimeless(rate.rateKind);
    const subject = rate.rateKind ? `An entry of ${several}` : 'This agreement';
    return errorIn(
      field,
      isGiven && !isWanted && `${subject} does not bill ${field}. Leave them out.`,
    );
  });
  return [
    ...errorIn('workDate', workDateProblem(entry.workDate, terms, today)),
    ...(countErrors.length > 0 ? countErrors : shiftErrors(entry, terms)),
  ];
}
