import type { ReactNode } from 'react';
import { monthOf } from '@/helpers/calendar/days';
import { weeksOf } from '@/helpers/calendar/monthGrid';
import { formatDay } from '@/helpers/format/dates';
import { weekdayNames } from '@/helpers/format/schedule';
import { shiftStatuses, type Shift } from '@/helpers/rules/coverageShifts';
import type { Day } from '@/types/fields';
import { Icon } from '../primitives/Icon';
import { Row, Stack } from '../primitives/Stack';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import { radius, space, tones } from '../theme/tokens';
import { makeStyles } from '../theme/useTheme';
import { shiftLooks } from './ShiftBadge';

interface Props {
  month: string;
  byDay: Map<Day, Shift[]>;
  chosen: Day;
  today: Day;
  onChoose: (day: Day) => void;
}

const maxNamed = 3;

function countsOf(shifts: Shift[]): { status: Shift['status']; label: string }[] {
  return shiftStatuses.flatMap((status) => {
    const { length } = shifts.filter((shift) => shift.status === status);
    return length > 0 ? { status, label: `${length} ${status}` } : [];
  });
}

function DayCell({ day, byDay, chosen, today, onChoose }: Props & { day: Day }): ReactNode {
  const styles = useStyles();
  const shifts = byDay.get(day) ?? [];
  const counts = countsOf(shifts);
  const marks =
    shifts.length > maxNamed
      ? counts
      : shifts.map(({ status, posting }) => ({ status, label: posting.title }));
  return (
    <Touchable
      aria-label={[formatDay(day, today), ...counts.map(({ label }) => label)].join(', ')}
      onPress={() => onChoose(day)}
      style={[styles.cell, day === chosen && styles.chosen]}
    >
      <Text
        variant="small"
        weight={day === today ? 700 : 400}
        color={day === today ? 'accent' : 'muted'}
      >
        {Number(day.slice(8))}
      </Text>
      {marks.map(({ status, label }, at) => {
        const { tone, icon } = shiftLooks[status];
        return (
          <Row key={at} gap="xs" style={[styles.mark, styles[tone]]}>
            <Icon name={icon} size={12} color={tones[tone].ink} />
            <Text
              variant="tiny"
              color={tones[tone].ink}
              numberOfLines={1}
              ellipsizeMode="tail"
              grows
            >
              {label}
            </Text>
          </Row>
        );
      })}
    </Touchable>
  );
}

/** A month's shifts, for a desk. A busy day gives its counts instead of its names. */
export function MonthCalendar(props: Props): ReactNode {
  const styles = useStyles();
  const isInMonth = (day: Day): boolean => monthOf(day) === props.month;
  return (
    <Stack gap="none" style={styles.grid}>
      <Row gap="none">
        {weekdayNames.map((name) => (
          <Stack key={name} style={styles.weekday}>
            <Text variant="small" color="muted">
              {name.slice(0, 3)}
            </Text>
          </Stack>
        ))}
      </Row>
      {weeksOf(props.month)
        .filter((week) => week.some(isInMonth))
        .map((week) => (
          <Row key={week[0]} gap="none" align="stretch" style={styles.week}>
            {week.map((day) =>
              isInMonth(day) ? (
                <DayCell key={day} {...props} day={day} />
              ) : (
                <Stack key={day} style={styles.cell} />
              ),
            )}
          </Row>
        ))}
    </Stack>
  );
}

const useStyles = makeStyles((colors) => ({
  grid: {
    padding: space.xs,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  weekday: { flex: 1, padding: space.sm },
  week: { borderTopWidth: 1, borderTopColor: colors.line },
  cell: {
    flex: 1,
    minWidth: 0,
    minHeight: 92,
    gap: 2,
    padding: space.xs,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radius.badge,
  },
  chosen: { borderColor: colors.accent },
  mark: { paddingHorizontal: space.xs, paddingVertical: 2, borderRadius: radius.badge },
  warning: { backgroundColor: colors[tones.warning.fill] },
  neutral: { backgroundColor: colors[tones.neutral.fill] },
  accent: { backgroundColor: colors[tones.accent.fill] },
}));
