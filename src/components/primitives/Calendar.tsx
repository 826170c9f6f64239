import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { monthOf } from '@/helpers/calendar/days';
import { dayAfterKey, plusMonths, weeksOf } from '@/helpers/calendar/monthGrid';
import { formatMonth } from '@/helpers/format/dates';
import { weekdayNames } from '@/helpers/format/schedule';
import type { Day } from '@/types/fields';
import { minTarget, radius } from '../theme/tokens';
import { makeStyles, useIsTight } from '../theme/useTheme';
import { Icon, type IconName } from './Icon';
import { Row, Stack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** `end` is a chosen day or either end of a range; `within` is a working day between the ends. */
export type DayMark = 'end' | 'within' | null;

export interface CalendarProps {
  /** A day in the month to open at. */
  openAt: Day;
  minDay?: Day;
  maxDay?: Day;
  /** For when not every day between those two can be chosen. */
  canPick?: (day: Day) => boolean;
  markOf: (day: Day) => DayMark;
  onPick: (day: Day) => void;
}

/**
 * A month of days. Each one tells a screen reader its full date and whether it is chosen. For the
 * keyboard the month is one tab stop, within which the arrows, Home, End and the page keys move.
 */
export default function Calendar({
  openAt,
  minDay = '2000-01-01',
  maxDay = '2099-12-31',
  canPick = () => true,
  markOf,
  onPick,
}: CalendarProps): ReactNode {
  const styles = useStyles();
  const isTight = useIsTight();
  const allowed = (day: Day): Day => (day < minDay ? minDay : day > maxDay ? maxDay : day);
  const [cursor, setCursor] = useState({ day: allowed(openAt), takesFocus: false });
  const cursorCell = useRef<View>(null);
  const month = monthOf(cursor.day);
  useEffect(() => {
    if (cursor.takesFocus) cursorCell.current?.focus();
  }, [cursor]);

  function onKeyDown(event: Pick<KeyboardEvent, 'key' | 'shiftKey' | 'preventDefault'>): void {
    const day = dayAfterKey(cursor.day, event.key, event.shiftKey);
    if (!day) return;
    event.preventDefault();
    setCursor({ day: allowed(day), takesFocus: true });
  }

  function pager(label: string, icon: IconName, months: number, testID?: string): ReactNode {
    const day = allowed(plusMonths(cursor.day, months));
    return (
      <Touchable
        aria-label={label}
        testID={testID}
        disabled={monthOf(day) === month}
        onPress={() => setCursor({ day, takesFocus: false })}
        style={styles.pager}
      >
        <Icon name={icon} size={20} color="text" />
      </Touchable>
    );
  }

  function cell(day: Day): ReactNode {
    const mark = markOf(day);
    const isCursor = day === cursor.day;
    const isDisabled = allowed(day) !== day;
    // It stays in the arrow keys' path.
    const isUnavailable = !isDisabled && !canPick(day);
    return (
      <Pressable
        key={day}
        ref={isCursor ? cursorCell : undefined}
        role="button"
        testID={day}
        aria-label={
          format(parseISO(day), 'EEEE, MMMM d, yyyy') + (isUnavailable ? ', not open' : '')
        }
        // Phones and browsers each read one of these two.
        accessibilityState={{ selected: mark !== null }}
        aria-pressed={mark !== null}
        disabled={isDisabled}
        tabIndex={isCursor ? 0 : -1}
        onPress={() => {
          setCursor({ day, takesFocus: false });
          if (!isUnavailable) onPick(day);
        }}
        style={({ pressed }) => [
          styles.day,
          mark && styles[mark],
          (isDisabled || isUnavailable || pressed) && styles.dimmed,
        ]}
      >
        <Text
          maxFontSizeMultiplier={1.5}
          weight={mark ? 600 : 400}
          color={mark === 'end' ? 'onAccent' : mark ? 'accent' : 'text'}
        >
          {Number(day.slice(8))}
        </Text>
      </Pressable>
    );
  }

  return (
    <Stack gap="xs">
      <Row gap="none">
        {pager('Previous year', 'chevrons-left', -12)}
        {pager('Previous month', 'chevron-left', -1, 'btn-prev')}
        <Text variant="heading" isCentered aria-live="polite" style={styles.fills}>
          {isTight ? format(parseISO(month), 'MMM yyyy') : formatMonth(month)}
        </Text>
        {pager('Next month', 'chevron-right', 1, 'btn-next')}
        {pager('Next year', 'chevrons-right', 12)}
      </Row>
      <Row gap="none" aria-hidden>
        {weekdayNames.map((name) => (
          <Text key={name} variant="tiny" color="muted" isCentered style={styles.fills}>
            {name.slice(0, 2)}
          </Text>
        ))}
      </Row>
      <View role="group" aria-label={formatMonth(month)} style={styles.weeks} {...{ onKeyDown }}>
        {weeksOf(month).map((week, row) => (
          <View key={row} style={styles.week}>
            {week.map((day) =>
              monthOf(day) === month ? cell(day) : <View key={day} style={styles.day} />,
            )}
          </View>
        ))}
      </View>
    </Stack>
  );
}

const gap = 2;

const useStyles = makeStyles((colors) => ({
  weeks: { gap },
  week: { flexDirection: 'row', gap },
  day: {
    flex: 1,
    height: minTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
  end: { backgroundColor: colors.accent },
  within: { backgroundColor: colors.accentTint },
  dimmed: { opacity: 0.4 },
  fills: { flex: 1 },
  pager: { width: minTarget, height: minTarget, alignItems: 'center', justifyContent: 'center' },
}));
