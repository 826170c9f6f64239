import { addMonths } from 'date-fns/addMonths';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import type { Day } from '@/types/fields';
import { plusDays, weekdayOf } from './days';

export function plusMonths(day: Day, count: number): Day {
  return formatISO(addMonths(parseISO(day), count), { representation: 'date' });
}

/** Always six weeks from Sunday, so that paging never moves the buttons under a finger. */
export function weeksOf(month: string): Day[][] {
  const first = `${month}-01`;
  const sunday = plusDays(first, -weekdayOf(first));
  return Array.from({ length: 6 }, (_, week) =>
    Array.from({ length: 7 }, (_, weekday) => plusDays(sunday, week * 7 + weekday)),
  );
}

/** Where a key moves to in a calendar, or null for a key that does not move. */
export function dayAfterKey(day: Day, key: string, withShift: boolean): Day | null {
  const months = withShift ? 12 : 1;
  const targets: Record<string, Day> = {
    ArrowLeft: plusDays(day, -1),
    ArrowRight: plusDays(day, 1),
    ArrowUp: plusDays(day, -7),
    ArrowDown: plusDays(day, 7),
    Home: plusDays(day, -weekdayOf(day)),
    End: plusDays(day, 6 - weekdayOf(day)),
    PageUp: plusMonths(day, -months),
    PageDown: plusMonths(day, months),
  };
  return targets[key] ?? null;
}
