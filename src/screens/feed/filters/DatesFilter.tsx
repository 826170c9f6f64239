import type { ReactNode } from 'react';
import type { DayMark } from '@/components/primitives/Calendar';
import { LazyCalendar } from '@/components/primitives/DateField';
import { Text } from '@/components/primitives/Text';
import { formatDatesFilter } from '@/helpers/format/feedFilters';
import { useToday } from '@/hooks/account';
import type { Day } from '@/types/fields';
import { FilterSheet, type FilterSheetProps } from './FilterSheet';

export function DatesFilter(props: FilterSheetProps): ReactNode {
  const { from, until } = props.filters;
  const today = useToday();

  function pick(day: Day): void {
    const isLastDay = from !== undefined && until === undefined && day >= from;
    props.update(isLastDay ? { until: day } : { from: day, until: undefined });
  }

  function markOf(day: Day): DayMark {
    if (day === from || day === until) return 'end';
    return from && until && day > from && day < until ? 'within' : null;
  }

  return (
    <FilterSheet {...props} holds={['from', 'until']}>
      <Text variant="small" color="muted">
        Tap the first day that you are free, then the last. Shows jobs with work on any of those
        days.
      </Text>
      <LazyCalendar
        openAt={from && from > today ? from : today}
        minDay={today}
        markOf={markOf}
        onPick={pick}
      />
      <Text weight={600} isCentered>
        {formatDatesFilter(props.filters, today) ?? 'Any dates'}
      </Text>
    </FilterSheet>
  );
}
