import type { FieldError } from '@/types/contract';
import type { Pay } from '@/types/pay';
import type { Schedule } from '@/types/schedule';
import type { Modality, RateKind } from '@/types/vocabulary';
import { formatAmount, unitNames } from '../format/money';
import { isModality, rateKindLabels } from '../format/rateKinds';
import { kindsBeside, otherRateOf, rateOf, rateOn, rateOnWeekday, unitOf } from './pay';
import { rateProblem } from './rates';
import { isWorkDay, workDays } from './schedule';

/** `kind` lets a form put the error beside that rate's own field. */
export interface RateError extends FieldError {
  kind: RateKind;
}

export function errorsOfRates<Other extends { kind: RateKind }>(
  rates: Other[],
  problemOf: (rate: Other) => string | null | false,
): RateError[] {
  return rates.flatMap((rate, at) => {
    const isRepeat = rates.findIndex(({ kind }) => kind === rate.kind) < at;
    const message = isRepeat ? `“${rateKindLabels[rate.kind]}” is given twice.` : problemOf(rate);
    return message ? { field: 'otherRates', kind: rate.kind, message } : [];
  });
}

export function otherRateErrors(job: Pay & { modalities: Modality[] }): RateError[] {
  return errorsOfRates(job.otherRates, ({ kind, rateCents, days, included }) => {
    const label = rateKindLabels[kind];
    if (!kindsBeside[job.rateUnit].includes(kind))
      return `“${label}” does not go with a rate per ${unitNames[job.rateUnit]}.`;
    if (isModality(kind) && !job.modalities.includes(kind))
      return `${label} has a price, but is not among the job's modalities.`;
    if ((kind === 'holiday') !== (days !== undefined))
      return days ? 'Only a holiday rate lists days.' : 'Choose the days that count as holidays.';
    if ((kind === 'extraWrvu') !== (included !== undefined))
      return kind === 'extraWrvu'
        ? 'Say how many wRVUs a day are included.'
        : 'Only a rate for extra wRVUs has a number included.';
    return rateProblem(rateCents, unitOf(kind, job.rateUnit));
  });
}

/** Of the main, weekend and holiday rates, those that some day of the job is paid at. */
function kindsInUse(job: Pay & Schedule): Set<RateKind | null> {
  const holidays = otherRateOf(job, 'holiday')?.days?.filter((day) => isWorkDay(job, day)) ?? [];
  const weekdays = job.endOn === null ? (job.weekdays ?? [0, 1]) : [];
  return new Set(
    [
      ...(workDays(job) ?? holidays).map((day) => rateOn(job, day)),
      ...weekdays.map((weekday) => rateOnWeekday(job, weekday)),
    ].map(({ rateKind }) => rateKind),
  );
}

/** The main rate is the lowest price, so that no filter overstates the pay. */
export function priceListErrors({ rateCents, otherRates }: Pay): RateError[] {
  return errorsOfRates(
    otherRates,
    (other) =>
      isModality(other.kind) &&
      other.rateCents < rateCents &&
      `${rateKindLabels[other.kind]} pays less than the main rate of ${formatAmount(rateCents)}. Make the lowest price the main rate.`,
  );
}

/** Refused at publishing only, since a locked rate must outlive a change of dates. */
export function unusedRateErrors(job: Pay & Schedule): FieldError[] {
  const inUse = kindsInUse(job);
  const unused = {
    weekend: 'None of the days is on a weekend, so this rate would never be paid.',
    holiday: "None of these holidays is among the job's days, so this rate would never be paid.",
  };
  const ofMain = {
    field: 'rateCents',
    message:
      'Every day pays the weekend or holiday rate, so this one would never be paid. Make that the main rate.',
  };
  return [
    ...(inUse.has(null) ? [] : [ofMain]),
    ...errorsOfRates(
      job.otherRates,
      ({ kind }) => (kind === 'weekend' || kind === 'holiday') && !inUse.has(kind) && unused[kind],
    ),
  ];
}

/** A job's pay on other dates, less the rates that no longer apply. Each day still pays what it would have. */
export function payOn(dates: Schedule, pay: Pay): Pay {
  const inUse = kindsInUse({ ...pay, ...dates });
  const mainKind = ([null, 'weekend', 'holiday'] as const).find((kind) => inUse.has(kind)) ?? null;
  const otherRates = pay.otherRates
    .filter(
      ({ kind }) =>
        kind !== mainKind && ((kind !== 'weekend' && kind !== 'holiday') || inUse.has(kind)),
    )
    .map((other) =>
      other.days ? { ...other, days: other.days.filter((day) => isWorkDay(dates, day)) } : other,
    );
  return { rateCents: rateOf(pay, mainKind).rateCents, rateUnit: pay.rateUnit, otherRates };
}
