import type { FieldError } from '@/types/contract';
import type { JobType } from '@/types/vocabulary';
import { excessProblem, quantityProblem, type PricedWork } from './estimate';
import { rateProblem } from './rates';
import { scheduleError } from './schedule';

/** A field's error as a list, which is empty when there is no message. */
export function errorIn(field: string, message: string | null | false): FieldError[] {
  return message ? [{ field, message }] : [];
}

/** The checks on rate, dates and quantity that postings and offers share. */
export function workErrors(work: PricedWork, type: JobType): FieldError[] {
  const { rateCents, rateUnit, expectedQuantity } = work;
  const inDates = scheduleError(work, type);
  return [
    ...errorIn('rateCents', rateProblem(rateCents, rateUnit)),
    ...(inDates ? [inDates] : []),
    ...errorIn(
      'expectedQuantity',
      expectedQuantity !== null &&
        (quantityProblem(expectedQuantity, rateUnit) ?? (inDates ? null : excessProblem(work))),
    ),
  ];
}
