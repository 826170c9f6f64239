import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '@/components/primitives/Button';
import { RadioChips } from '@/components/primitives/Choices';
import { DateField } from '@/components/primitives/DateField';
import { Row } from '@/components/primitives/Stack';
import { Text } from '@/components/primitives/Text';
import { monthOf, plusDays } from '@/helpers/calendar/days';
import { periodAround, type Period } from '@/helpers/calendar/periods';
import { formatMonth } from '@/helpers/format/dates';
import { useToday } from '@/hooks/account';
import { maxCoverageDays, type DayRange } from '@/types/coverage';
import type { Day } from '@/types/fields';

const kinds = { month: 'Month', quarter: 'Quarter', dates: 'Any dates' };
const latestFrom = (from: Day): Day => plusDays(from, maxCoverageDays - 1);

export function RangePicker({
  range,
  onChange,
}: {
  range: DayRange;
  onChange: (range: DayRange) => void;
}): ReactNode {
  const today = useToday();
  const [kind, setKind] = useState<Period | 'dates'>('month');
  const { from, until } = range;

  function changeKind(next: Period | 'dates'): void {
    setKind(next);
    if (next !== 'dates') onChange(periodAround(from, next));
  }

  function changeFrom(day: Day): void {
    const fits = until >= day && until <= latestFrom(day);
    onChange({ from: day, until: fits ? until : periodAround(day, 'month').until });
  }

  return (
    <>
      <RadioChips label="Period" options={kinds} value={kind} onChange={changeKind} />
      {kind === 'dates' ? (
        <>
          <DateField
            label="From"
            value={from}
            onChange={changeFrom}
            today={today}
            style={styles.date}
          />
          <DateField
            label="Until"
            value={until}
            onChange={(day) => onChange({ from, until: day })}
            today={today}
            minDay={from}
            maxDay={latestFrom(from)}
            style={styles.date}
          />
        </>
      ) : (
        <Row gap="none" style={styles.stepper}>
          <IconButton
            icon="chevron-left"
            label={`Previous ${kind}`}
            onPress={() => onChange(periodAround(from, kind, -1))}
          />
          <Text variant="heading" role="status" isCentered>
            {kind === 'month'
              ? formatMonth(monthOf(from))
              : `Q${Math.ceil(Number(from.slice(5, 7)) / 3)} ${from.slice(0, 4)}`}
          </Text>
          <IconButton
            icon="chevron-right"
            label={`Next ${kind}`}
            onPress={() => onChange(periodAround(from, kind, 1))}
          />
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  date: { flexGrow: 1, flexBasis: 150 },
  stepper: { maxWidth: '100%' },
});
