import type { FieldError } from '@/types/contract';
import type { Day } from '@/types/fields';
import { byRateField, wrvus, type OtherRate, type Pay, type RateField } from '@/types/pay';
import type { PostingForm } from '@/types/postingDrafts';
import type { Schedule } from '@/types/schedule';
import { rateKinds, type Modality, type RateKind } from '@/types/vocabulary';
import { plusDays } from '../calendar/days';
import { federalHolidays } from '../calendar/holidays';
import { formatAmount } from '../format/money';
import { isModality } from '../format/rateKinds';
import { kindsBeside, otherRateOf, rateOf } from './pay';
import { isWorkDay } from './schedule';
import { readTypedNumber } from './typedNumber';
import { readOtherRate, readTypedRate } from './typedRate';
import { errorIn } from './workErrors';

export const payFields = [
  ...(['rate', 'rateUnit', 'isByModality', 'holidays', 'includedWrvus'] as const),
  ...rateKinds.map((kind): RateField => `${kind}Rate`),
];
type TypedPay = Pick<PostingForm, (typeof payFields)[number]>;
export type PayForm = TypedPay & Pick<PostingForm, 'modalities' | 'schedule'>;

/** A job's pay as someone would have typed it. */
export function payFormOf(job: Pay & { modalities: Modality[] }): TypedPay {
  const isByModality = job.otherRates.some(({ kind }) => isModality(kind));
  const isPriced = (kind: RateKind): boolean =>
    isModality(kind) ? isByModality && job.modalities.includes(kind) : !!otherRateOf(job, kind);
  return {
    rate: formatAmount(job.rateCents),
    rateUnit: job.rateUnit,
    isByModality,
    ...byRateField((kind) => (isPriced(kind) ? formatAmount(rateOf(job, kind).rateCents) : '')),
    holidays: otherRateOf(job, 'holiday')?.days ?? null,
    includedWrvus: String(otherRateOf(job, 'extraWrvu')?.included ?? ''),
  };
}

/** The federal holidays that some dates work. Ongoing work is looked at for a year. */
export function holidaysAmong(dates: Schedule | null): { day: Day; name: string }[] {
  if (!dates) return [];
  const endOn = dates.endOn ?? plusDays(dates.startOn, 365);
  const firstYear = Number(dates.startOn.slice(0, 4));
  // A New Year's Day can be observed in the year before.
  return Array.from(
    { length: Number(endOn.slice(0, 4)) - firstYear + 2 },
    (_, at) => firstYear + at,
  )
    .flatMap(federalHolidays)
    .filter(({ day }) => isWorkDay({ ...dates, endOn }, day));
}

export function holidaysOf(form: Pick<PayForm, 'holidays' | 'schedule'>): Day[] {
  return form.holidays ?? holidaysAmong(form.schedule).map(({ day }) => day);
}

export function hasPriceList(form: Pick<PayForm, 'isByModality' | 'rateUnit'>): boolean {
  return form.isByModality && form.rateUnit === 'read';
}

/** The other rates that have a field in the form as it stands. What another unit hides is kept, and ignored. */
export function kindsOffered(form: PayForm): RateKind[] {
  return kindsBeside[form.rateUnit].filter((kind) => !isModality(kind) || hasPriceList(form));
}

export interface PayReading {
  /** As far as it can be read, or null without a main rate. */
  pay: Pay | null;
  modalities: Modality[];
  errors: FieldError[];
}

/** In a price list the lowest price is the main rate, and the priced modalities are the job's. */
export function readPayForm(form: PayForm): PayReading {
  const { rateUnit } = form;
  const typed = kindsOffered(form)
    .filter((kind) => form[`${kind}Rate`].trim() !== '')
    .map((kind) => ({ kind, ...readOtherRate(form[`${kind}Rate`], kind, rateUnit) }));
  const priced = typed.flatMap(({ kind }) => (isModality(kind) ? kind : []));
  const prices = typed.flatMap(({ kind, cents }) => (isModality(kind) && cents ? cents : []));
  const main = hasPriceList(form)
    ? { cents: prices.length > 0 ? Math.min(...prices) : undefined, problem: undefined }
    : readTypedRate(form.rate, rateUnit);
  const included = wrvus.safeParse(readTypedNumber(form.includedWrvus));
  const otherRates = typed.flatMap(({ kind, cents }): OtherRate[] => {
    if (!cents || (isModality(kind) && cents === main.cents)) return [];
    const days = kind === 'holiday' ? holidaysOf(form) : [];
    return [
      {
        ...{ kind, rateCents: cents },
        ...(days.length > 0 && { days }),
        ...(kind === 'extraWrvu' && { included: included.data ?? 0 }),
      },
    ];
  });
  return {
    pay: main.cents ? { rateCents: main.cents, rateUnit, otherRates } : null,
    modalities: hasPriceList(form) ? priced : form.modalities,
    errors: [
      ...errorIn('rateCents', main.problem ?? null),
      ...errorIn(
        'xrayRate',
        hasPriceList(form) && priced.length === 0 && 'Give at least one price.',
      ),
      ...typed.flatMap(({ kind, problem }) => errorIn(`${kind}Rate`, problem ?? null)),
      ...errorIn(
        'includedWrvus',
        typed.some(({ kind }) => kind === 'extraWrvu') &&
          !included.success &&
          'Enter how many wRVUs a day the main rate includes, with at most two decimals.',
      ),
    ],
  };
}
