import { useState, type ReactNode } from 'react';
import { rotationOf, type Rotation } from '@/helpers/calendar/rotation';
import { formatCount } from '@/helpers/format/money';
import { formatDates, weekdayNames } from '@/helpers/format/schedule';
import {
  dateModeOf,
  dateModesOf,
  inMode,
  inRotation,
  pickDay,
  type DateMode,
} from '@/helpers/rules/pickDates';
import { isWorkDay, workDays } from '@/helpers/rules/schedule';
import { joinFacts } from '@/helpers/wording/job';
import type { Day } from '@/types/fields';
import type { Schedule } from '@/types/schedule';
import type { JobType } from '@/types/vocabulary';
import type { DayMark } from '../primitives/Calendar';
import { RadioChips, toggled } from '../primitives/Choices';
import { LazyCalendar } from '../primitives/DateField';
import { Field } from '../primitives/Field';
import { Row, Stack } from '../primitives/Stack';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import { minTarget, radius } from '../theme/tokens';
import { makeStyles } from '../theme/useTheme';
import { RotationFields } from './RotationFields';

interface Props {
  value: Schedule | null;
  onChange: (value: Schedule | null) => void;
  type: JobType;
  today: Day;
  /** Earlier dates to carry on from: their kind, their weekdays and the month in which they end. */
  follows?: Schedule;
}

const modeLabels: Record<DateMode, string> = {
  range: 'Range',
  days: 'Single days',
  rotation: 'Rotation',
  ongoing: 'Ongoing',
};
const prompts: Record<DateMode, string> = {
  range: 'Tap the first day, then the last.',
  days: 'Tap each day.',
  rotation: 'Tap the first day on, then the last day of the job.',
  ongoing: 'Tap the first day.',
};

function Weekdays({
  chosen,
  onChange,
}: {
  chosen: number[];
  onChange: (chosen: number[]) => void;
}): ReactNode {
  const styles = useStyles();
  return (
    <Field label="Only on these days">
      <Row gap="xs" role="group" aria-label="Only on these days">
        {weekdayNames.map((name, weekday) => {
          const isChosen = chosen.includes(weekday);
          return (
            <Touchable
              key={name}
              role="checkbox"
              aria-label={name}
              aria-checked={isChosen}
              onPress={() => onChange(toggled(chosen, weekday).sort())}
              style={[styles.weekday, isChosen && styles.chosen]}
            >
              <Text
                variant="label"
                maxFontSizeMultiplier={1.5}
                color={isChosen ? 'onAccent' : 'text'}
              >
                {name.slice(0, 2)}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </Field>
  );
}

/** Says back the chosen dates, with how many days they come to. */
export function ScheduleSummary({ value, today }: Pick<Props, 'value' | 'today'>): ReactNode {
  const dayCount =
    value && (!value.days || rotationOf(value.days)) ? workDays(value)?.length : undefined;
  return (
    <Text role="status" aria-live="polite" isCentered weight={500} color={value ? 'text' : 'muted'}>
      {value
        ? joinFacts(
            formatDates(value, today),
            dayCount !== undefined && formatCount(dayCount, 'day'),
          )
        : 'No dates yet'}
    </Text>
  );
}

/** A calendar for a range with its weekdays, single days, or the start of ongoing work. */
export function SchedulePicker({ value, onChange, type, today, follows }: Props): ReactNode {
  const modes = dateModesOf[type];
  const model = value ?? follows;
  const [mode, setMode] = useState(
    model && modes.includes(dateModeOf(model)) ? dateModeOf(model) : modes[0],
  );
  const [weekdays, setWeekdays] = useState(model?.weekdays ?? null);
  const [rotation, setRotation] = useState<Rotation>({ on: 7, off: 7 });
  // A rotation is kept as its single days, which no longer say where its range ends.
  const [range, setRange] = useState<Schedule | null>(null);

  function rotate(nextRange: Schedule | null, next: Rotation): void {
    setRange(nextRange);
    setRotation(next);
    onChange(nextRange && inRotation(nextRange, next));
  }

  function pick(day: Day): void {
    if (mode === 'rotation') rotate(pickDay(range, day, mode, null), rotation);
    else onChange(pickDay(value, day, mode, weekdays));
  }

  function changeWeekdays(chosen: number[]): void {
    const next = chosen.length > 0 ? chosen : null;
    setWeekdays(next);
    if (value) onChange({ ...value, weekdays: next });
  }

  function changeMode(next: DateMode): void {
    setMode(next);
    if (next === mode) return;
    if (next === 'rotation')
      rotate(value && { ...value, endOn: value.endOn ?? value.startOn }, rotation);
    else if (value) onChange(inMode(value, next, weekdays));
  }

  function markOf(day: Day): DayMark {
    if (!value) return null;
    if (day === value.startOn && (value.endOn ?? day) === day) return 'end';
    if (type === 'permanent' || !isWorkDay(value, day)) return null;
    return value.days || day === value.startOn || day === value.endOn ? 'end' : 'within';
  }

  return (
    <Stack gap="sm">
      {modes.length > 1 && (
        <RadioChips
          label="Kind of dates"
          arrowsChoose={false}
          options={Object.fromEntries(modes.map((one) => [one, modeLabels[one]]))}
          value={mode}
          onChange={(next) => changeMode(next as DateMode)}
        />
      )}
      {mode === 'rotation' && (
        <RotationFields value={rotation} onChange={(next) => rotate(range, next)} />
      )}
      <Text variant="small" color="muted">
        {prompts[mode]}
      </Text>
      <LazyCalendar
        openAt={value?.startOn ?? follows?.endOn ?? today}
        minDay={today}
        markOf={markOf}
        onPick={pick}
      />
      {(mode === 'range' || mode === 'ongoing') && type !== 'permanent' && (
        <Weekdays chosen={weekdays ?? []} onChange={changeWeekdays} />
      )}
    </Stack>
  );
}

const useStyles = makeStyles((colors) => ({
  weekday: {
    flex: 1,
    minHeight: minTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radius.round,
    borderColor: colors.line,
  },
  chosen: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
