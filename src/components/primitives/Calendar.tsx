import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import DateTimePicker, { type CalendarDay, type DateType } from 'react-native-ui-datepicker';
import type { Day } from '@/types/fields';
import { fontOf } from '../theme/fonts';
import { minTarget, radius } from '../theme/tokens';
import { makeStyles } from '../theme/useTheme';
import { Icon } from './Icon';
import { Text } from './Text';

/** `end` is a chosen day or either end of a range; `within` is a working day between the ends. */
export type DayMark = 'end' | 'within' | null;

export interface CalendarProps {
  /** A day in the month to open at. */
  openAt: Day;
  minDay?: Day;
  maxDay?: Day;
  markOf: (day: Day) => DayMark;
  onPick: (day: Day) => void;
}

function toDay(date: DateType): Day {
  return format(new Date(date as string), 'yyyy-MM-dd');
}

/** The library lays out and pages the months. What is chosen stays with the caller. */
export default function Calendar({
  openAt,
  minDay,
  maxDay,
  markOf,
  onPick,
}: CalendarProps): ReactNode {
  const styles = useStyles();
  const [firstShown] = useState(() => parseISO(openAt));
  // The library keeps the first `onChange` that it is given.
  const latestOnPick = useRef(onPick);
  useEffect(() => {
    latestOnPick.current = onPick;
  });
  const components = useMemo(
    () => ({
      IconPrev: <Icon name="chevron-left" size={22} color="text" />,
      IconNext: <Icon name="chevron-right" size={22} color="text" />,
      Day({ date, text, isDisabled }: CalendarDay) {
        const mark = markOf(toDay(date));
        return (
          <View
            testID={toDay(date)}
            style={[styles.day, mark && styles[mark], isDisabled && styles.disabled]}
          >
            <Text
              weight={mark ? 600 : 400}
              color={mark === 'end' ? 'onAccent' : mark ? 'accent' : 'text'}
            >
              {text}
            </Text>
          </View>
        );
      },
    }),
    [markOf, styles],
  );

  return (
    <DateTimePicker
      mode="single"
      date={firstShown}
      minDate={minDay}
      maxDate={maxDay}
      containerHeight={6 * (minTarget + 2) + 28}
      weekdaysFormat="short"
      components={components}
      onChange={({ date }) => latestOnPick.current(toDay(date))}
      styles={{
        month_selector_label: styles.heading,
        year_selector_label: styles.heading,
        month_label: styles.text,
        year_label: styles.text,
        weekday_label: styles.weekday,
        button_next: styles.pager,
        button_prev: styles.pager,
      }}
    />
  );
}

const useStyles = makeStyles((colors) => ({
  day: {
    width: minTarget - 2,
    height: minTarget - 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
  end: { backgroundColor: colors.accent },
  within: { backgroundColor: colors.accentTint },
  disabled: { opacity: 0.35 },
  heading: { fontSize: 17, color: colors.text, ...fontOf(600) },
  text: { fontSize: 15, color: colors.text, ...fontOf(400) },
  weekday: { fontSize: 12, color: colors.muted, ...fontOf(500) },
  pager: { width: minTarget, height: minTarget, alignItems: 'center', justifyContent: 'center' },
}));
