import {
  get,
  set,
  type FieldErrors,
  type FieldValues,
  type Path,
  type Resolver,
  type UseFormReturn,
} from 'react-hook-form';
import type { Reading } from '@/helpers/rules/formReading';
import type { FieldError } from '@/types/contract';
import type { Failure } from '@/types/remote';

/** Maps the server's field names to the form's, where they differ. */
export type FieldNames<Values extends FieldValues> = Partial<Record<string, Path<Values>>>;

/**
 * Puts each of a refusal's errors beside its field and moves to the first.
 * What belongs to no field goes to `root`, which `FormFailure` shows.
 */
export function showFailure<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  failure: Failure,
  names: FieldNames<Values> = {},
): void {
  const placed = failure.errors
    .map(({ field, message }): FieldError => ({ field: names[field] ?? field, message }))
    .filter(({ field }) => get(form.getValues(), field) !== undefined);
  placed.forEach(({ field, message }, index) =>
    form.setError(field as Path<Values>, { message }, { shouldFocus: index === 0 }),
  );
  if (placed.length === 0) form.setError('root', { message: failure.message });
}

/** Validates a form with a rule that reads it as typed. Each field shows its first error. */
export function readingResolver<Values extends FieldValues, Output>(
  read: (values: Values) => Reading<Output>,
  names: FieldNames<Values> = {},
): Resolver<Values, unknown, Output> {
  return (values) => {
    const { value, errors } = read(values);
    if (!errors) return { values: value, errors: {} };
    const byField: FieldErrors<Values> = {};
    for (const { field, message } of [...errors].reverse())
      set(byField, names[field] ?? field, { type: 'validate', message });
    return { values: {}, errors: byField };
  };
}
