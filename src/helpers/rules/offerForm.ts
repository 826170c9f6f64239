import type { Day } from '@/types/fields';
import { newOffer, type NewOffer } from '@/types/offers';
import type { JobSummary } from '@/types/postings';
import type { Schedule } from '@/types/schedule';
import { formatAmount } from '../format/money';
import { feeLineCents } from './fees';
import { fieldErrorsOf, type Reading } from './formReading';
import { offerErrors } from './offers';
import { scheduleOf } from './schedule';
import { readTypedNumber } from './typedNumber';
import { readTypedRate } from './typedRate';
import { errorIn } from './workErrors';

/** The form as typed. */
export interface OfferForm {
  rate: string;
  schedule: Schedule | null;
  expectedQuantity: string;
  terms: string;
}

export function offerFormFor(job: JobSummary): OfferForm {
  return {
    rate: formatAmount(job.rateCents),
    schedule: scheduleOf(job),
    expectedQuantity: String(job.expectedQuantity ?? ''),
    terms: '',
  };
}

export function readOfferForm(form: OfferForm, job: JobSummary, today: Day): Reading<NewOffer> {
  const { cents, problem } = readTypedRate(form.rate, job.rateUnit);
  if (!cents || !form.schedule) {
    return {
      errors: [
        ...errorIn('rateCents', problem ?? null),
        ...errorIn('startOn', !form.schedule && 'Choose the dates.'),
      ],
    };
  }
  const work = {
    ...form.schedule,
    rateCents: cents,
    rateUnit: job.rateUnit,
    expectedQuantity: readTypedNumber(form.expectedQuantity),
  };
  const parsed = newOffer.safeParse({ ...work, feeCents: feeLineCents(cents), terms: form.terms });
  const errors = parsed.success ? offerErrors(work, job.type, today) : fieldErrorsOf(parsed.error);
  return parsed.success && errors.length === 0 ? { value: parsed.data } : { errors };
}
