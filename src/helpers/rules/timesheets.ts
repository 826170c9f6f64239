import type { Agreement } from '@/types/agreements';
import type { Day } from '@/types/fields';
import type { EntryStatus, TimesheetEntry } from '@/types/timesheets';
import { monthOf, plusDays } from '../calendar/days';
import { wasSigned } from './agreements';
import { addCharges, addQuantities, chargeFor, type Charge } from './fees';
import type { Transitions } from './transitions';

/** Neither confirmed nor rejected, so it can still change. */
export const openStatuses = ['submitted', 'disputed'] as const;

export const entryTransitions = {
  correct: { from: openStatuses, to: 'submitted' },
  confirm: { from: openStatuses, to: 'confirmed' },
  unconfirm: { from: ['confirmed'], to: 'submitted' },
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

/** What some entries add to an invoice, which rounds once for each agreement, work month and rate. */
export function chargeForEntries(entries: readonly TimesheetEntry[]): Charge {
  const lines = new Map<string, { rateCents: number; quantity: number }>();
  for (const entry of entries) {
    const key = `${entry.agreementId} ${monthOf(entry.workDate)} ${entry.rateKind}`;
    const quantity = addQuantities([lines.get(key)?.quantity ?? 0, entry.quantity]);
    lines.set(key, { rateCents: entry.rateCents, quantity });
  }
  return addCharges([...lines.values()].map((line) => chargeFor(line.rateCents, line.quantity)));
}

/** The latest day on which work can be logged. It is before the start until the work begins. */
export function lastLoggableDay({ endOn, closedOn }: WorkPeriod, today: Day): Day {
  return [endOn, closedOn].reduce<Day>((last, day) => (day && day < last ? day : last), today);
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

/** However late an entry is submitted, the facility has this long before the operator. */
export const daysToAnswer = 7;
