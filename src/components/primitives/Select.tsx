import { useState, type ReactNode } from 'react';
import { Button } from './Button';
import { toggled, type Options } from './Choices';
import type { ControlProps } from './Field';
import { OptionList } from './OptionList';
import { PickerField } from './PickerField';
import { Sheet } from './Sheet';

interface Props<Value extends string> extends Omit<ControlProps<Value>, 'value'> {
  options: Options<Value>;
  value: Value | null | undefined;
  isDisabled?: boolean;
}

export function SelectField<Value extends string>({
  options,
  value,
  onChange,
  ...field
}: Props<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  function pick(picked: Value): void {
    onChange(picked);
    setIsOpen(false);
  }
  return (
    <>
      <PickerField
        {...field}
        text={(value && options[value]) ?? null}
        placeholder="Choose"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={field.label} onClose={() => setIsOpen(false)}>
          <OptionList
            label={field.label}
            options={options}
            chosen={value ? [value] : []}
            onPick={pick}
          />
        </Sheet>
      )}
    </>
  );
}

export function MultiSelectField<Value extends string>({
  options,
  value,
  onChange,
  ...field
}: ControlProps<Value[]> & { options: Options<Value> }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const close = (): void => setIsOpen(false);
  return (
    <>
      <PickerField
        {...field}
        text={value.map((one) => options[one]).join(', ') || null}
        placeholder="Choose"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={field.label} onClose={close} footer={<Button label="Done" onPress={close} />}>
          <OptionList
            allowsSeveral
            label={field.label}
            options={options}
            chosen={value}
            onPick={(picked) => onChange(toggled(value, picked))}
          />
        </Sheet>
      )}
    </>
  );
}
