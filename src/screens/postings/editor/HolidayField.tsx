import { useState, type ReactNode } from 'react';
import { Button } from '@/components/primitives/Button';
import { MultiChoiceField, toggled } from '@/components/primitives/Choices';
import { LazyCalendar } from '@/components/primitives/DateField';
import { Sheet } from '@/components/primitives/Sheet';
import { Stack } from '@/components/primitives/Stack';
import { formatDay } from '@/helpers/format/dates';
import { formatList } from '@/helpers/format/labels';
import { holidaysAmong, holidaysOf } from '@/helpers/rules/payForm';
import { isWorkDay } from '@/helpers/rules/schedule';
import { useToday } from '@/hooks/account';
import type { Day } from '@/types/fields';
import { maxHolidays } from '@/types/pay';
import { changeForm, useFormValues, usePostingForm } from './formAccess';

/** The days of the holiday rate. The federal holidays among the dates come ticked. */
export function HolidayField({ isLocked }: { isLocked: boolean }): ReactNode {
  const form = usePostingForm();
  const values = useFormValues();
  const today = useToday();
  const [isPicking, setIsPicking] = useState(false);
  const { schedule } = values;
  const federal = holidaysAmong(schedule);
  const chosen = holidaysOf(values);
  const listed = [...new Set([...federal.map(({ day }) => day), ...chosen])].sort();
  const names = formatList([...new Set(federal.map(({ name }) => name))]);
  const change = (days: Day[]): void =>
    changeForm(form, (current) => ({ ...current, holidays: days.slice(0, maxHolidays).sort() }));
  return (
    <Stack gap="none">
      <MultiChoiceField
        label="Holidays"
        options={Object.fromEntries(listed.map((day) => [day, formatDay(day, today)]))}
        value={chosen}
        onChange={change}
        isDisabled={isLocked}
        hint={
          schedule
            ? `The dates include ${names.replace(/\.$/, '') || 'no federal holiday'}.`
            : 'Choose the dates first.'
        }
      />
      {schedule && !isLocked && (
        <Button
          kind="link"
          icon="plus"
          label="Another holiday"
          onPress={() => setIsPicking(true)}
        />
      )}
      {schedule && isPicking && (
        <Sheet title="Another holiday" onClose={() => setIsPicking(false)}>
          <LazyCalendar
            openAt={schedule.startOn}
            minDay={schedule.startOn}
            canPick={(day) => isWorkDay(schedule, day)}
            markOf={(day) => (chosen.includes(day) ? 'end' : null)}
            onPick={(day) => {
              change(toggled(chosen, day));
              setIsPicking(false);
            }}
          />
        </Sheet>
      )}
    </Stack>
  );
}
