import type { ReactNode } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { formatCount } from '@/helpers/format/money';
import { rateKindLabels } from '@/helpers/format/rateKinds';
import { quantityFieldOf, type EntryTerms, type QuantityField } from '@/helpers/rules/entryErrors';
import { fieldsOf, loggableRates, type EntryForm } from '@/helpers/rules/entryForm';
import { otherRateOf } from '@/helpers/rules/pay';
import { readTypedNumber } from '@/helpers/rules/typedNumber';
import { mainPriceLabel } from '@/helpers/wording/pay';
import { quantityLabels } from '@/helpers/wording/timesheets';
import type { NewEntry } from '@/types/timesheets';
import type { RateKind } from '@/types/vocabulary';
import { Bound } from '../primitives/Bound';
import { ChoiceField } from '../primitives/Choices';
import { TextField } from '../primitives/TextField';

interface Props {
  form: UseFormReturn<EntryForm, unknown, NewEntry>;
  terms: EntryTerms;
}

/** What kind of work an entry is, where the agreement has several, and how much of it. */
export function QuantityFields({ form, terms }: Props): ReactNode {
  const { control, setValue } = form;
  const typed = useWatch({ control }) as EntryForm;
  const fields = fieldsOf(typed, terms);
  const kinds = loggableRates(terms).flatMap(({ rateKind }) => rateKind ?? []);
  const included = otherRateOf(terms, typed.rateKind)?.included;

  function followShifts(shifts: string): void {
    setValue('hours', String((readTypedNumber(shifts) ?? 0) * (terms.shiftHours ?? 0) || ''));
  }

  function changeKind(kind: RateKind | 'main'): void {
    setValue('rateKind', kind === 'main' ? null : kind, { shouldDirty: true });
    // A shift's eight hours must not turn into eight extra ones.
    followShifts(kind === 'main' ? typed.shifts : '');
    form.clearErrors();
  }

  const hints: Partial<Record<QuantityField, string | false>> = {
    hours: `${fields.length > 1 ? 'Optional. ' : ''}In quarter hours, such as 8 or 7.25.`,
    reads: typed.rateKind === 'stat' && 'Log each of these under its modality too.',
    wrvus:
      included !== undefined &&
      `The day's total. The first ${formatCount(included, 'wRVU')} are included.`,
  };
  return (
    <>
      {kinds.length > 0 && (
        <ChoiceField<RateKind | 'main'>
          label="Kind of work"
          options={{
            main: mainPriceLabel(terms) || quantityLabels[quantityFieldOf(terms.rateUnit)],
            ...Object.fromEntries(kinds.map((kind) => [kind, rateKindLabels[kind]])),
          }}
          value={typed.rateKind ?? 'main'}
          onChange={changeKind}
          error={fields.length === 0 ? form.formState.errors.shifts?.message : undefined}
        />
      )}
      {fields.map((name) => (
        <Bound key={name} control={control} name={name}>
          {(field) => (
            <TextField
              {...field}
              label={quantityLabels[name]}
              hint={hints[name] || null}
              inputMode={name === 'hours' || name === 'wrvus' ? 'decimal' : 'numeric'}
              onChange={(text) => {
                field.onChange(text);
                if (name === 'shifts' && terms.shiftHours) followShifts(text);
              }}
            />
          )}
        </Bound>
      ))}
    </>
  );
}
