import { useState, type ReactNode } from 'react';
import { Chip } from './Chip';
import { Field, type ControlProps } from './Field';
import { radioGroup, radioTabIndex } from './radioKeys';
import { Row } from './Stack';

/** Each value's label, in the order in which they are shown. */
export type Options<Value extends string> = Partial<Record<Value, string>>;

export function entriesOf<Value extends string>(options: Options<Value>): [Value, string][] {
  return Object.entries(options) as [Value, string][];
}

export function toggled<Value>(values: readonly Value[], value: Value): Value[] {
  return values.includes(value) ? values.filter((other) => other !== value) : [...values, value];
}

interface RadioProps<Value extends string> {
  label: string;
  options: Options<Value>;
  value: Value | null;
  onChange: (value: Value) => void;
  isDisabled?: boolean;
  /** False where passing through a choice would discard something. */
  arrowsChoose?: boolean;
}

/** One choice among a few, with no visible label. */
export function RadioChips<Value extends string>({
  label,
  options,
  value,
  onChange,
  isDisabled,
  arrowsChoose,
}: RadioProps<Value>): ReactNode {
  const values = Object.keys(options);
  return (
    <Row wraps {...radioGroup(label, { arrowsChoose })}>
      {entriesOf(options).map(([option, text]) => (
        <Chip
          key={option}
          role="radio"
          tabIndex={radioTabIndex(option, values, value)}
          label={text}
          isChosen={option === value}
          isDisabled={isDisabled}
          onPress={() => onChange(option)}
        />
      ))}
    </Row>
  );
}

export function ChoiceField<Value extends string>({
  options,
  value,
  onChange,
  isDisabled,
  ...field
}: RadioProps<Value> & Omit<ControlProps<Value>, 'value'>): ReactNode {
  return (
    <Field {...field}>
      <RadioChips
        label={field.label}
        options={options}
        value={value}
        onChange={onChange}
        isDisabled={isDisabled}
      />
    </Field>
  );
}

interface MultiProps<Value extends string> extends ControlProps<Value[]> {
  options: Options<Value>;
  /** Which, or how many, show before "More…". Chosen ones always do. */
  shownAtFirst?: number | Value[];
  isDisabled?: boolean;
}

export function MultiChoiceField<Value extends string>({
  options,
  value,
  onChange,
  shownAtFirst = Infinity,
  isDisabled,
  ...field
}: MultiProps<Value>): ReactNode {
  const [showsAll, setShowsAll] = useState(false);
  const all = entriesOf(options);
  const isEarly = (option: Value, index: number): boolean =>
    Array.isArray(shownAtFirst) ? shownAtFirst.includes(option) : index < shownAtFirst;
  const shown = all.filter(
    ([option], index) => showsAll || isEarly(option, index) || value.includes(option),
  );
  return (
    <Field {...field}>
      <Row wraps role="group" aria-label={field.label}>
        {shown.map(([option, text]) => (
          <Chip
            key={option}
            role="checkbox"
            label={text}
            isChosen={value.includes(option)}
            isDisabled={isDisabled}
            onPress={() => onChange(toggled(value, option))}
          />
        ))}
        {shown.length < all.length && !isDisabled && (
          <Chip
            label="More…"
            spokenLabel={`More ${field.label.toLowerCase()}`}
            onPress={() => setShowsAll(true)}
          />
        )}
      </Row>
    </Field>
  );
}
