import type { ZodError } from 'zod';
import type { FieldError } from '@/types/contract';
import type { RateError } from './payErrors';

/** What a typed form comes to: the request's value, or errors under the server's field names. */
export type Reading<Value> =
  | { value: Value; errors?: undefined }
  | { value?: undefined; errors: FieldError[] };

export function fieldErrorsOf({ issues }: ZodError): FieldError[] {
  return issues.map(({ path, message }) => ({
    field: path.filter((step) => typeof step === 'string').join('.'),
    message,
  }));
}

/** Forms have one rate field and one dates field for these. */
export const workFieldNames = {
  rateCents: 'rate',
  rateUnit: 'rate',
  startOn: 'schedule',
  endOn: 'schedule',
  weekdays: 'schedule',
  days: 'schedule',
} as const;

/** A form has a field for each kind of rate, where a request has one list. */
export function besideItsRate(error: FieldError | RateError): FieldError {
  return 'kind' in error ? { field: `${error.kind}Rate`, message: error.message } : error;
}
