import type { FieldError } from '@/types/contract';
import type { Day } from '@/types/fields';
import type { NewOffer } from '@/types/offers';
import type { Schedule } from '@/types/schedule';
import type { JobType } from '@/types/vocabulary';
import { quantityOn, type PricedWork } from './estimate';
import { feeLineCents } from './fees';
import { hasNoWorkDay } from './schedule';
import { errorIn, workErrors } from './workErrors';

export const daysToAnswer = 7;

export function offerErrors(work: PricedWork, type: JobType, today: Day): FieldError[] {
  return [
    ...errorIn('startOn', work.startOn < today && 'The start date is in the past.'),
    ...workErrors(work, type),
  ];
}

export function offerFeeCents(rateCents: number, isFreeReplacement: boolean): number {
  return isFreeReplacement ? 0 : feeLineCents(rateCents);
}

/** The posting's dates from a given day on. With none of them left, that day alone. */
export function scheduleFrom(posted: Schedule, startOn: Day): Schedule {
  const days = posted.days && [startOn, ...posted.days.filter((day) => day > startOn)];
  const rest = { startOn, endOn: days?.at(-1) ?? posted.endOn, weekdays: posted.weekdays, days };
  return hasNoWorkDay(rest) ? { startOn, endOn: startOn, weekdays: null, days: null } : rest;
}

function offeredSchedule(posted: Schedule, input: NewOffer): Schedule {
  const { startOn, endOn, weekdays = null, days = null } = input;
  if (endOn !== undefined) return { startOn, endOn, weekdays, days };
  if (days) return { startOn, endOn: days.at(-1) ?? null, weekdays, days };
  if (weekdays) return { startOn, endOn: posted.endOn, weekdays, days };
  return scheduleFrom(posted, startOn);
}

/** Fills in what an offer leaves out from its posting, whose unit it always keeps. */
export function offeredWork(posted: PricedWork, input: NewOffer): PricedWork {
  const schedule = offeredSchedule(posted, input);
  const { rateCents, expectedQuantity = quantityOn(schedule, posted) } = input;
  return { ...schedule, rateCents, rateUnit: posted.rateUnit, expectedQuantity };
}
