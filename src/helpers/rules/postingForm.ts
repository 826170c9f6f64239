import type { Facility } from '@/types/accounts';
import type { FieldError } from '@/types/contract';
import type { Day } from '@/types/fields';
import { optionalTermDefaults, postingTerms, type PostingTerms } from '@/types/postings';
import type { Schedule } from '@/types/schedule';
import { fieldErrorsOf, type Reading } from './formReading';
import { postingErrors } from './postings';
import { readTypedNumber } from './typedNumber';
import { readTypedRate } from './typedRate';
import { errorIn } from './workErrors';

/** The form as typed. */
export interface PostingForm extends Pick<
  PostingTerms,
  | 'type'
  | 'title'
  | 'rateUnit'
  | 'subspecialties'
  | 'modalities'
  | 'workMode'
  | 'state'
  | 'descriptionText'
> {
  rate: string;
  shiftHours: string;
  schedule: Schedule | null;
  city: string;
}

export function blankPostingForm({ city, state }: Facility): PostingForm {
  return {
    type: 'locum',
    rate: '',
    rateUnit: 'hour',
    shiftHours: '8',
    schedule: null,
    subspecialties: [],
    modalities: [],
    workMode: 'onSite',
    city,
    state,
    title: '',
    descriptionText: '',
  };
}

export function readPostingForm(form: PostingForm, today: Day): Reading<PostingTerms> {
  const rate = readTypedRate(form.rate, form.rateUnit);
  const parsed = postingTerms.safeParse({
    ...optionalTermDefaults,
    ...form,
    ...form.schedule,
    rateCents: rate.cents,
    shiftHours: form.rateUnit === 'shift' ? (readTypedNumber(form.shiftHours) ?? NaN) : null,
    city: form.workMode === 'remote' ? null : form.city,
  });
  const errors: FieldError[] = [
    ...errorIn('rateCents', rate.problem ?? null),
    ...errorIn('startOn', !form.schedule && 'Choose the dates.'),
    ...(parsed.success ? postingErrors(parsed.data, today) : fieldErrorsOf(parsed.error)),
  ];
  return parsed.success && errors.length === 0 ? { value: parsed.data } : { errors };
}
