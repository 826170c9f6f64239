import { useEffect, useState, type ReactNode } from 'react';
import { joinFacts } from '@/helpers/format/job';
import { formatCount } from '@/helpers/format/money';
import { formatPattern, formatSpan, weekdayNames } from '@/helpers/format/schedule';
import { dateModeOf, dateModesOf, pickDay, type DateMode } from '@/helpers/rules/pickDates';
import { isWorkDay, workDays } from '@/helpers/rules/schedule';
import type { Day } from '@/types/fields';
import type { Schedule } from '@/types/schedule';
import type { JobType } from '@/types/vocabulary';
import { Button } from '../primitives/Button';
import type { DayMark } from '../primitives/Calendar';
import { Chip } from '../primitives/Chip';
import { RadioChips, toggled } from '../primitives/Choices';
import { LazyCalendar } from '../primitives/DateField';
import { Field, type ControlProps } from '../primitives/Field';
import { PickerField } from '../primitives/PickerField';
import { Sheet } from '../primitives/Sheet';
import { Row } from '../primitives/Stack';
import { Text } from '../primitives/Text';

interface Props extends ControlProps<Schedule | null> {
  type: JobType;
  today: Day;
}

const modeLabels: Record<DateMode, string> = {
  range: 'Range',
  days: 'Single days',
  ongoing: 'Ongoing',
};
const prompts: Record<DateMode, string> = {
  range: 'Tap the first day, then the last.',
  days: 'Tap each day.',
  ongoing: 'Tap the first day.',
};

function describe(schedule: Schedule, today: Day): string {
  return joinFacts(formatSpan(schedule, today), formatPattern(schedule));
}

function ScheduleSheet({
  label,
  value,
  onChange,
  type,
  today,
  onClose,
}: Props & { onClose: () => void }): ReactNode {
  const modes = dateModesOf[type];
  const [mode, setMode] = useState(
    value && modes.includes(dateModeOf(value)) ? dateModeOf(value) : modes[0],
  );
  const [weekdays, setWeekdays] = useState(value?.weekdays ?? null);
  const dayCount = value && !value.days ? workDays(value)?.length : undefined;

  function toggleWeekday(weekday: number): void {
    const chosen = toggled(weekdays ?? [], weekday).sort();
    const next = chosen.length > 0 ? chosen : null;
    setWeekdays(next);
    if (value) onChange({ ...value, weekdays: next });
  }

  function changeMode(next: DateMode): void {
    setMode(next);
    if (value && next !== mode) onChange(pickDay(null, value.startOn, next, weekdays));
  }

  function markOf(day: Day): DayMark {
    if (!value || !isWorkDay(value, day)) return null;
    return value.days || day === value.startOn || day === value.endOn ? 'end' : 'within';
  }

  return (
    <Sheet
      title={label}
      onClose={onClose}
      footer={
        <>
          <Text role="status" isCentered weight={500} color={value ? 'text' : 'muted'}>
            {value
              ? joinFacts(
                  describe(value, today),
                  dayCount !== undefined && formatCount(dayCount, 'day'),
                )
              : prompts[mode]}
          </Text>
          <Button label="Done" onPress={onClose} />
        </>
      }
    >
      {modes.length > 1 && (
        <RadioChips
          label="Kind of dates"
          options={Object.fromEntries(modes.map((one) => [one, modeLabels[one]]))}
          value={mode}
          onChange={(next) => changeMode(next as DateMode)}
        />
      )}
      <LazyCalendar
        openAt={value?.startOn ?? today}
        minDay={today}
        markOf={markOf}
        onPick={(day) => onChange(pickDay(value, day, mode, weekdays))}
      />
      {mode !== 'days' && type !== 'permanent' && (
        <Field label="Only on">
          <Row wraps gap="xs" role="group" aria-label="Only on">
            {weekdayNames.map((name, weekday) => (
              <Chip
                key={name}
                role="checkbox"
                label={name.slice(0, 2)}
                spokenLabel={name}
                isChosen={weekdays?.includes(weekday)}
                onPress={() => toggleWeekday(weekday)}
              />
            ))}
          </Row>
        </Field>
      )}
    </Sheet>
  );
}

export function ScheduleField(props: Props): ReactNode {
  const { label, hint, error, ref, style, value, today } = props;
  const [isOpen, setIsOpen] = useState(false);
  useEffect(() => void LazyCalendar.preload(), []);
  return (
    <>
      <PickerField
        {...{ label, hint, error, ref, style }}
        icon="calendar"
        text={value && describe(value, today)}
        placeholder="Choose"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ScheduleSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}
