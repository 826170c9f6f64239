import type { Agreement } from '@/types/agreements';
import type { Day } from '@/types/fields';
import type { EntryStatus, TimesheetEntry } from '@/types/timesheets';
import { monthOf, plusDays } from '../calendar/days';
import { lastDayOf, plusMonths } from '../calendar/months';
import { formatDay } from '../format/dates';
import { wasSigned } from './agreements';
import type { Transitions } from './transitions';

/** Neither confirmed nor rejected, so it can still change. */
export const openStatuses = ['submitted', 'disputed'] as const;

export const entryTransitions = {
  correct: { from: openStatuses, to: 'submitted' },
  confirm: { from: openStatuses, to: 'confirmed' },
  unconfirm: { from: ['confirmed'], to: 'submitted' },
  dispute: { from: ['submitted'], to: 'disputed' },
  unbill: { from: ['confirmed'], to: 'disputed' },
  reject: { from: openStatuses, to: 'rejected' },
} as const satisfies Transitions<EntryStatus>;
export type EntryAction = keyof typeof entryTransitions;

/** Whether the operator rejected the entry, or part of it. */
export function hasRejection(entry: Pick<TimesheetEntry, 'status' | 'claimedQuantity'>): boolean {
  return entry.status === 'rejected' || entry.claimedQuantity !== null;
}

export type WorkPeriod = Pick<Agreement, 'startOn' | 'endOn' | 'closedOn'>;

export function noTimesheetBecause(agreement: Pick<Agreement, 'type' | 'status'>): string | null {
  if (agreement.type === 'permanent') {
    return 'A permanent role has no timesheet: the facility pays the salary directly.';
  }
  return wasSigned(agreement)
    ? null
    : 'Work can only be logged on an agreement that both sides have signed.';
}

/** The latest day on which work can be logged. It is before the start until the work begins. */
export function lastLoggableDay({ endOn, closedOn }: WorkPeriod, today: Day): Day {
  return [endOn, closedOn].reduce<Day>((last, day) => (day && day < last ? day : last), today);
}

export function whyNothingCanBeLogged(agreement: Agreement, today: Day): string | null {
  const { startOn } = agreement;
  const notStarted = agreement.closedOn
    ? 'This agreement ended before its first day.'
    : `Work can be logged from ${formatDay(startOn, today)}.`;
  return (
    noTimesheetBecause(agreement) ??
    (lastLoggableDay(agreement, today) < startOn ? notStarted : null)
  );
}

/** Latest first. */
export function loggableMonths(period: WorkPeriod, today: Day): string[] {
  const months: string[] = [];
  const first = monthOf(period.startOn);
  for (
    let month = monthOf(lastLoggableDay(period, today));
    month >= first;
    month = plusMonths(month, -1)
  )
    months.push(month);
  return months;
}

/** The last days that an entry may stay open before it is flagged, and before the operator decides. */
export function entryDeadlines(workDate: Day): { flagAfter: Day; escalateAfter: Day } {
  const monthEnd = lastDayOf(monthOf(workDate));
  return { flagAfter: plusDays(monthEnd, 7), escalateAfter: plusDays(monthEnd, 30) };
}

/** However late an entry is submitted, the facility has this long before the operator. */
export const daysToAnswer = 7;
