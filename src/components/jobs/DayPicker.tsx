import { useState, type ReactNode } from 'react';
import { plusDays, weekdayOf } from '@/helpers/calendar/days';
import type { Dated, Slot } from '@/helpers/rules/cover';
import type { DailyHours } from '@/helpers/rules/dailyHours';
import type { PricedWork } from '@/helpers/rules/estimate';
import { workOn } from '@/helpers/rules/openDays';
import { formatDayRuns, formatSlot } from '@/helpers/wording/days';
import { dayNounOf, formatPayOf } from '@/helpers/wording/openDays';
import type { Day } from '@/types/fields';
import { Button } from '../primitives/Button';
import { CheckRow } from '../primitives/CheckRow';
import { RadioChips } from '../primitives/Choices';
import { LazyCalendar } from '../primitives/DateField';
import { Row, Stack } from '../primitives/Stack';
import { Text } from '../primitives/Text';

interface Props {
  label: string;
  job: Dated & PricedWork & DailyHours;
  /** The days or weekdays that can be ticked. */
  slots: Slot[];
  chosen: Slot[];
  onChange: (chosen: Slot[]) => void;
  /** Those on which the reader already works. */
  clashing: Slot[];
  today: Day;
}

const maxDayRows = 14;
const weeksAtATime = 13;

function byWeek(days: Day[]): Day[][] {
  const weeks = new Map<Day, Day[]>();
  for (const day of days) {
    const monday = plusDays(day, -((weekdayOf(day) + 6) % 7));
    weeks.set(monday, [...(weeks.get(monday) ?? []), day]);
  }
  return [...weeks.values()];
}

/** A row for each day or weekday, with its pay. A long job is picked by week or on a calendar. */
export function DayPicker({
  label,
  job,
  slots,
  chosen,
  onChange,
  clashing,
  today,
}: Props): ReactNode {
  const [view, setView] = useState<'weeks' | 'calendar'>('weeks');
  const [rowCount, setRowCount] = useState(weeksAtATime + 1);
  const isLong = slots.length > maxDayRows;
  const groups = isLong ? byWeek(slots) : slots.map((slot) => [slot]);
  const ticked = new Set(chosen);
  const isAll = chosen.length === slots.length;

  function toggle(group: Slot[]): void {
    const ticks = !group.every((slot) => ticked.has(slot));
    onChange(slots.filter((slot) => (group.includes(slot) ? ticks : ticked.has(slot))));
  }

  function row(group: Slot[]): ReactNode {
    const [first = ''] = group;
    const own = group.filter((slot) => ticked.has(slot));
    const clashCount = group.filter((slot) => clashing.includes(slot)).length;
    return (
      <CheckRow
        key={first}
        label={group.length > 1 ? formatDayRuns(group, today) : formatSlot(job, first, today)}
        isChecked={own.length === group.length || (own.length > 0 && 'mixed')}
        onPress={() => toggle(group)}
        warning={
          clashCount > 0 &&
          `You work ${group.length > 1 ? `${clashCount} of them` : `that ${dayNounOf(job)}`}`
        }
        amount={formatPayOf(workOn(job, own.length > 0 ? own : group))}
      />
    );
  }

  return (
    <Stack gap="sm">
      <Row spreads wraps>
        <Text variant="label">{label}</Text>
        <Button
          kind="link"
          label={isAll ? 'Clear' : `All ${slots.length}`}
          onPress={() => onChange(isAll ? [] : slots)}
        />
      </Row>
      {isLong && (
        <RadioChips
          label="Way of picking"
          options={{ weeks: 'By week', calendar: 'Calendar' }}
          value={view}
          onChange={setView}
        />
      )}
      {isLong && view === 'calendar' ? (
        <LazyCalendar
          openAt={slots[0] ?? today}
          minDay={slots[0]}
          maxDay={slots.at(-1)}
          canPick={(day) => slots.includes(day)}
          markOf={(day) => (ticked.has(day) ? 'end' : null)}
          onPick={(day) => toggle([day])}
        />
      ) : (
        <Stack gap="sm" role="group" aria-label={label}>
          {groups.slice(0, rowCount).map(row)}
          {groups.length > rowCount && (
            <Button
              kind="link"
              label="Show later weeks"
              onPress={() => setRowCount(rowCount + weeksAtATime)}
            />
          )}
        </Stack>
      )}
    </Stack>
  );
}
