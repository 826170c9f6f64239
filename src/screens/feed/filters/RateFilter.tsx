import { useState, type ReactNode } from 'react';
import { RadioChips } from '@/components/primitives/Choices';
import { TextField } from '@/components/primitives/TextField';
import { formatAmount, unitNames } from '@/helpers/format/money';
import { parseRate } from '@/helpers/rules/parseRate';
import { readTypedRate } from '@/helpers/rules/typedRate';
import type { RateUnit } from '@/types/vocabulary';
import { FilterSheet, type FilterSheetProps } from './FilterSheet';

const units: Record<RateUnit, string> = {
  hour: 'Hour',
  shift: 'Shift',
  read: 'Read',
  wrvu: 'wRVU',
  salary: 'Year',
};

const reach: Record<RateUnit, string> = {
  hour: 'Shows hourly jobs, and shifts of a stated length that pay as much by the hour.',
  shift: 'Shows only jobs paid by the shift.',
  read: 'Shows only jobs paid by the read. A price list counts at its lowest price.',
  wrvu: 'Shows only jobs paid by the wRVU.',
  salary: 'Shows only permanent roles.',
};

export function RateFilter(props: FilterSheetProps): ReactNode {
  const { minRateCents, rateUnit = 'hour' } = props.filters;
  const [text, setText] = useState(minRateCents ? formatAmount(minRateCents) : '');
  const [unit, setUnit] = useState(rateUnit);
  const [error, setError] = useState<string>();

  function type(typed: string): void {
    const parsed = parseRate(typed);
    if ('unit' in parsed && parsed.unit) setUnit(parsed.unit);
    setText(typed);
    setError(undefined);
  }

  function show(): void {
    const rate = text.trim() === '' ? undefined : readTypedRate(text, unit);
    if (rate?.problem) return setError(rate.problem);
    props.update({ minRateCents: rate?.cents, rateUnit: rate && unit });
    props.onClose();
  }

  return (
    <FilterSheet {...props} holds={['minRateCents', 'rateUnit']} onShow={show}>
      <RadioChips label="Paid per" options={units} value={unit} onChange={setUnit} />
      <TextField
        isProminent
        label={`At least, per ${unitNames[unit]}`}
        hint={reach[unit]}
        error={error}
        value={text}
        onChange={type}
        onSubmitEditing={show}
        inputMode="decimal"
        placeholder="$0"
      />
    </FilterSheet>
  );
}
