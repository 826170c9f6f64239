import { useEffect, useState, type ReactNode } from 'react';
import { formatDates } from '@/helpers/format/schedule';
import type { Day } from '@/types/fields';
import type { Schedule } from '@/types/schedule';
import type { JobType } from '@/types/vocabulary';
import { Button } from '../primitives/Button';
import { LazyCalendar } from '../primitives/DateField';
import type { ControlProps } from '../primitives/Field';
import { PickerField } from '../primitives/PickerField';
import { Sheet } from '../primitives/Sheet';
import { SchedulePicker, ScheduleSummary } from './SchedulePicker';

interface Props extends ControlProps<Schedule | null> {
  type: JobType;
  today: Day;
}

export function ScheduleField({ value, onChange, type, today, ...field }: Props): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const close = (): void => setIsOpen(false);
  useEffect(() => void LazyCalendar.preload(), []);
  return (
    <>
      <PickerField
        {...field}
        icon="calendar"
        text={value && formatDates(value, today)}
        placeholder="Choose"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet
          title={field.label}
          onClose={close}
          footer={
            <>
              <ScheduleSummary value={value} today={today} />
              <Button label="Done" onPress={close} />
            </>
          }
        >
          <SchedulePicker value={value} onChange={onChange} type={type} today={today} />
        </Sheet>
      )}
    </>
  );
}
