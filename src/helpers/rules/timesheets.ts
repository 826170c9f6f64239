import type { Agreement } from '@/types/agreements';
import type { FieldError } from '@/types/contract';
import type { Day } from '@/types/fields';
import type { EntryStatus, NewEntry, TimesheetEntry } from '@/types/timesheets';
import type { RateUnit } from '@/types/vocabulary';
import { monthOf, plusDays } from '../calendar/days';
import { formatDay } from '../format/dates';
import { wasSigned } from './agreements';
import { addCharges, chargeFor, type Charge } from './fees';
import type { Transitions } from './transitions';
import { errorIn } from './workErrors';

/** Neither confirmed nor rejected, so it can still change. */
export const openStatuses = ['submitted', 'disputed'] as const;

export const entryTransitions = {
  correct: { from: openStatuses, to: 'submitted' },
  confirm: { from: openStatuses, to: 'confirmed' },
  dispute: { from: ['submitted'], to: 'disputed' },
  reject: { from: openStatuses, to: 'rejected' },
} as const satisfies Transitions<EntryStatus>;
export type EntryAction = keyof typeof entryTransitions;

export type WorkPeriod = Pick<Agreement, 'startOn' | 'endOn' | 'closedOn'>;

export function noTimesheetBecause(agreement: Pick<Agreement, 'type' | 'status'>): string | null {
  if (agreement.type === 'permanent') {
    return 'A permanent role has no timesheet: the facility pays the salary directly.';
  }
  return wasSigned(agreement)
    ? null
    : 'Work can only be logged on an agreement that both sides have signed.';
}

export function billedQuantity(
  entry: Pick<NewEntry, 'hours' | 'reads' | 'shifts'>,
  unit: RateUnit,
): number {
  if (unit === 'hour') return entry.hours;
  return (unit === 'read' ? entry.reads : entry.shifts) ?? 0;
}

/** What some entries add to an invoice, which rounds once for each agreement and work month. */
export function chargeForEntries(entries: readonly TimesheetEntry[]): Charge {
  const lines = new Map<string, { rateCents: number; quantity: number }>();
  for (const entry of entries) {
    const key = `${entry.agreementId} ${monthOf(entry.workDate)}`;
    const quantity = (lines.get(key)?.quantity ?? 0) + billedQuantity(entry, entry.rateUnit);
    lines.set(key, { rateCents: entry.rateCents, quantity });
  }
  return addCharges([...lines.values()].map((line) => chargeFor(line.rateCents, line.quantity)));
}

/** The latest day on which work can be logged. It is before the start until the work begins. */
export function lastLoggableDay({ endOn, closedOn }: WorkPeriod, today: Day): Day {
  return [endOn, closedOn].reduce<Day>((last, day) => (day && day < last ? day : last), today);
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

export function entryErrors(
  entry: NewEntry,
  agreement: WorkPeriod & Pick<Agreement, 'rateUnit'>,
  today: Day,
): FieldError[] {
  const countErrors = (['read', 'shift'] as const).flatMap((unit) => {
    const field = `${unit}s` as const;
    const isGiven = typeof entry[field] === 'number';
    return agreement.rateUnit === unit
      ? errorIn(field, !isGiven && `Enter the number of ${field}.`)
      : errorIn(field, isGiven && `This agreement does not bill ${field}. Leave them out.`);
  });
  return [
    ...errorIn('workDate', workDateProblem(entry.workDate, agreement, today)),
    ...countErrors,
  ];
}

export function lastDayOfMonth(day: Day): Day {
  const inNextMonth = plusDays(`${monthOf(day)}-01`, 31);
  return plusDays(`${monthOf(inNextMonth)}-01`, -1);
}

/** The last days that an entry may stay open before it is flagged, and before the operator decides. */
export function entryDeadlines(workDate: Day): { flagAfter: Day; escalateAfter: Day } {
  const monthEnd = lastDayOfMonth(workDate);
  return { flagAfter: plusDays(monthEnd, 7), escalateAfter: plusDays(monthEnd, 30) };
}
