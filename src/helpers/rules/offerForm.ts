import * as z from 'zod';
import type { ApplicationDetail } from '@/types/applications';
import type { Day } from '@/types/fields';
import { newOffer, type NewOffer, type Offer } from '@/types/offers';
import { byRateField, type OfferedPay, type RateField } from '@/types/pay';
import { schedule, type Schedule } from '@/types/schedule';
import { formatAmount } from '../format/money';
import { formatSchedule } from '../format/schedule';
import { currentOffer } from './applications';
import { slotsFilledBy, type Dated, type Slot } from './cover';
import { estimateOf, type PricedWork } from './estimate';
import { feeLineCents } from './fees';
import { fieldErrorsOf, type Reading } from './formReading';
import { offeredQuantity, offerErrors, offerFeeCents, scheduleFrom } from './offers';
import { slotsWanted } from './openDays';
import { otherRateOf } from './pay';
import { isWorkDay, scheduleOf, scheduleOn, workDays } from './schedule';
import { offerProblem } from './slotProblems';
import { readTypedNumber } from './typedNumber';
import { readOtherRate, readTypedRate } from './typedRate';
import { errorIn } from './workErrors';

/** The form as typed, and as it is kept on the device. */
export const offerForm = z.object({
  rate: z.string(),
  ...byRateField(() => z.string()),
  schedule: schedule.nullable(),
  expectedQuantity: z.string(),
  terms: z.string(),
  /** The posting that the form follows. A form kept by an earlier release lacks it. */
  posted: z.object({ dates: schedule, terms: z.string(), hasMoved: z.boolean() }).optional(),
});
export type OfferForm = z.infer<typeof offerForm>;

/** The days applied for that are still open, from today on, or null when there are none. */
export function wantedSchedule(
  { job, hires, ...applied }: ApplicationDetail,
  today: Day,
): Schedule | null {
  const wanted = slotsWanted(job, applied, hires, today);
  return wanted.length > 0
    ? scheduleFrom(job, wanted, job.startOn > today ? job.startOn : today)
    : null;
}

/** An offer's dates with other slots of the job ticked. Days that the job lacks stay. */
export function withSlots(
  job: Dated,
  dates: Schedule | null,
  slots: Slot[],
  today: Day,
): Schedule | null {
  if (job.endOn !== null) {
    const unposted = (dates && workDays(dates))?.filter((day) => !isWorkDay(job, day)) ?? [];
    return scheduleOn([...slots, ...unposted].sort(), job);
  }
  const startOn = dates?.startOn ?? (job.startOn > today ? job.startOn : today);
  return slots.length > 0 ? scheduleFrom(job, [...slots].sort(), startOn) : null;
}

/** The quantity to suggest on some dates, at the pace of the work that the form started from. */
export function suggestedQuantity(dates: Schedule | null, work: PricedWork): string {
  if (!dates) return '';
  const expectedQuantity = offeredQuantity(work, dates);
  return String(estimateOf({ ...work, ...dates, expectedQuantity })?.quantity ?? '');
}

/** Since an offer ended, its days may have passed, been taken or left the posting. */
function lendsDates(offer: Offer, { job, hires }: ApplicationDetail, today: Day): boolean {
  if (offer.status === 'sent') return true;
  const isStillPosted = slotsFilledBy(job, offer).length > 0;
  return offer.startOn >= today && isStillPosted && !offerProblem(job, offer, hires, today);
}

/** A further offer starts from the one before it, and a first from the posting. */
export function offerFormFor(application: ApplicationDetail, today: Day): OfferForm {
  const { job, postedTerms } = application;
  const earlier = currentOffer(application);
  const lender = earlier && lendsDates(earlier, application, today) ? earlier : null;
  const work = lender ?? job;
  const dates = lender ? scheduleOf(lender) : wantedSchedule(application, today);
  return {
    rate: formatAmount((earlier ?? job).rateCents),
    ...byRateField((kind) => {
      const other = otherRateOf(earlier ?? job, kind);
      return other ? formatAmount(other.rateCents) : '';
    }),
    schedule: dates,
    expectedQuantity: suggestedQuantity(dates, work),
    terms: earlier?.terms ?? postedTerms,
    posted: { dates: scheduleOf(job), terms: postedTerms, hasMoved: false },
  };
}

/** A half-typed offer once its posting has been edited, or null if there is nothing to follow. */
export function followPosting(
  form: OfferForm,
  application: ApplicationDetail,
  today: Day,
): OfferForm | null {
  const { job, postedTerms } = application;
  const { posted } = form;
  if (!posted) return null;
  const hasMoved = formatSchedule(posted.dates) !== formatSchedule(job);
  if (!hasMoved && posted.terms === postedTerms) return null;
  const dates = wantedSchedule(application, today);
  return {
    ...form,
    ...(hasMoved && { schedule: dates, expectedQuantity: suggestedQuantity(dates, job) }),
    terms: form.terms === posted.terms ? postedTerms : form.terms,
    posted: { dates: scheduleOf(job), terms: postedTerms, hasMoved: hasMoved || posted.hasMoved },
  };
}

/** Every rate as typed, each with the fee line that the screen shows for it. */
export function readOfferedPay(
  form: Pick<OfferForm, 'rate' | RateField>,
  { job, hasFreeReplacement }: ApplicationDetail,
): Reading<OfferedPay> {
  const { rateUnit } = job;
  const main = readTypedRate(form.rate, rateUnit);
  const others = job.otherRates.map((posted) => ({
    posted,
    ...readOtherRate(form[`${posted.kind}Rate`], posted.kind, rateUnit),
  }));
  const errors = [
    ...errorIn('rateCents', main.problem ?? null),
    ...others.flatMap(({ posted, problem }) => errorIn(`${posted.kind}Rate`, problem ?? null)),
  ];
  if (!main.cents || errors.length > 0) return { errors };
  const otherRates = others.map(({ posted, cents = 0 }) => ({
    ...posted,
    rateCents: cents,
    feeCents: feeLineCents(cents),
  }));
  const feeCents = offerFeeCents(main.cents, hasFreeReplacement);
  return { value: { rateCents: main.cents, rateUnit, feeCents, otherRates } };
}

export function readOfferForm(
  form: OfferForm,
  application: ApplicationDetail,
  today: Day,
): Reading<NewOffer> {
  const { job, hires } = application;
  const pay = readOfferedPay(form, application);
  if (pay.errors || !form.schedule) {
    return {
      errors: [...(pay.errors ?? []), ...errorIn('startOn', !form.schedule && 'Choose the dates.')],
    };
  }
  const work = {
    ...form.schedule,
    ...pay.value,
    shiftHours: job.shiftHours,
    expectedQuantity: readTypedNumber(form.expectedQuantity),
  };
  const parsed = newOffer.safeParse({ ...work, terms: form.terms });
  const errors = parsed.success ? offerErrors(work, job.type, today) : fieldErrorsOf(parsed.error);
  const inDays = errors.length === 0 && offerProblem(job, work, hires, today);
  if (inDays) errors.push(inDays);
  return parsed.success && errors.length === 0 ? { value: parsed.data } : { errors };
}
