import { useState, type ReactNode } from 'react';
import { formatDay } from '@/helpers/format/dates';
import type { Day } from '@/types/fields';
import { deferred } from './deferred';
import type { ControlProps } from './Field';
import { PickerField } from './PickerField';
import { Sheet } from './Sheet';

/** Few screens need it, so the web app fetches it apart. */
export const LazyCalendar = deferred(() => import('./Calendar'));

interface Props extends Omit<ControlProps<Day>, 'value'> {
  value: Day | null;
  today: Day;
  minDay?: Day;
  maxDay?: Day;
}

export function DateField({ value, onChange, today, minDay, maxDay, ...field }: Props): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  function pick(day: Day): void {
    onChange(day);
    setIsOpen(false);
  }
  return (
    <>
      <PickerField
        {...field}
        icon="calendar"
        text={value && formatDay(value, today)}
        placeholder="Choose a date"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={field.label} onClose={() => setIsOpen(false)}>
          <LazyCalendar
            openAt={value ?? today}
            minDay={minDay}
            maxDay={maxDay}
            markOf={(day) => (day === value ? 'end' : null)}
            onPick={pick}
          />
        </Sheet>
      )}
    </>
  );
}
