import type { FieldError } from '@/types/contract';
import type { Day } from '@/types/fields';
import type { NewOffer } from '@/types/offers';
import type { OfferedRate, Pay, Rate } from '@/types/pay';
import type { Schedule } from '@/types/schedule';
import type { JobType } from '@/types/vocabulary';
import { rateKindLabels } from '../format/rateKinds';
import { countedBy, wholeJob, type Dated, type Slot } from './cover';
import { estimateOf, quantityOn, type PricedWork } from './estimate';
import { feeLineCents } from './fees';
import { scheduleOfSlots } from './openDays';
import { otherRateOf, rateOf, ratesOf, unitOf } from './pay';
import { errorsOfRates, type RateError } from './payErrors';
import { rateProblem } from './rates';
import { errorIn, workErrors } from './workErrors';

export const daysToAnswer = 7;

export function startErrors(startOn: Day, today: Day): FieldError[] {
  return errorIn('startOn', startOn < today && 'The start date is in the past.');
}

export function offerErrors(work: PricedWork, type: JobType, today: Day): FieldError[] {
  return [...startErrors(work.startOn, today), ...workErrors(work, type)];
}

/** An offer keeps the posting's kinds of rate, whatever it makes of their amounts. */
export function offeredRateErrors(job: Pay, offered: Pay): RateError[] {
  return [
    ...errorsOfRates(offered.otherRates, ({ kind, rateCents }) =>
      otherRateOf(job, kind)
        ? rateProblem(rateCents, unitOf(kind, job.rateUnit))
        : `The posting has no rate for “${rateKindLabels[kind]}”.`,
    ),
    ...errorsOfRates(
      job.otherRates,
      ({ kind }) =>
        !otherRateOf(offered, kind) &&
        `Give the rate for “${rateKindLabels[kind]}” too, with its fee.`,
    ),
  ];
}

export function ratesBelowPosted(job: Pay, offered: Pay): Rate[] {
  return ratesOf(offered).filter((rate) => rate.rateCents < rateOf(job, rate.rateKind).rateCents);
}

export function offerFeeCents(rateCents: number, isFreeReplacement: boolean): number {
  return isFreeReplacement ? 0 : feeLineCents(rateCents);
}

/** Some of a job's slots from a given day on. With none of them left, that day alone. */
export function scheduleFrom(job: Dated, slots: Slot[], startOn: Day): Schedule {
  const dates = scheduleOfSlots(
    job,
    job.endOn === null ? slots : slots.filter((day) => day >= startOn),
  );
  if (!dates) return { startOn, endOn: startOn, weekdays: null, days: null };
  return dates.endOn === null ? { ...dates, startOn } : dates;
}

function offeredSchedule(job: Dated, wanted: Slot[], input: NewOffer): Schedule {
  const { startOn, endOn, weekdays = null, days = null } = input;
  if (endOn !== undefined) return { startOn, endOn, weekdays, days };
  if (days?.[0])
    return {
      startOn: days[0] > startOn ? days[0] : startOn,
      endOn: days.at(-1) ?? null,
      weekdays,
      days,
    };
  if (weekdays) return { startOn, endOn: job.endOn, weekdays, days };
  return scheduleFrom(job, countedBy(job) === 'whole' ? [wholeJob] : wanted, startOn);
}

/** The quantity that goes with an offer's dates. An offer has no times, so hours that follow from them are stated. */
export function offeredQuantity(job: PricedWork, dates: Schedule): number | null {
  const expectedQuantity = quantityOn(dates, job);
  if (job.rateUnit !== 'hour') return expectedQuantity;
  return estimateOf({ ...job, ...dates, expectedQuantity })?.quantity ?? null;
}

/** Fills in what an offer leaves out. `wanted` are the slots applied for that are still free. */
export function offeredWork(
  job: Dated & PricedWork,
  wanted: Slot[],
  input: NewOffer,
): Omit<PricedWork, 'otherRates'> & { otherRates: OfferedRate[] } {
  const schedule = offeredSchedule(job, wanted, input);
  const { rateCents, expectedQuantity = offeredQuantity(job, schedule) } = input;
  const otherRates = (input.otherRates ?? []).map((rate) => ({
    ...otherRateOf(job, rate.kind),
    ...rate,
  }));
  return { ...schedule, rateCents, rateUnit: job.rateUnit, otherRates, expectedQuantity };
}
