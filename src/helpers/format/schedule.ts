import type { Day } from '@/types/fields';
import type { Schedule } from '@/types/schedule';
import { monthOf, runsOf } from '../calendar/days';
import { rotationOf } from '../calendar/rotation';
import { formatDay, formatShortDay } from './dates';
import { formatCount } from './money';

export const weekdayNames = [
  'Sunday',
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
];

/** "Mon Mar 8 – Fri Mar 12" */
export function formatSpan(
  { startOn, endOn }: Pick<Schedule, 'startOn' | 'endOn'>,
  today?: Day,
): string {
  if (endOn === null) return `Starts ${formatDay(startOn, today)}`;
  if (endOn === startOn) return formatDay(startOn, today);
  return `${formatDay(startOn, endOn)} – ${formatDay(endOn, today)}`;
}

/** "Mar 8 – 12" */
export function formatShortSpan({ startOn, endOn }: Schedule, today?: Day): string {
  if (endOn === null) return `Starts ${formatShortDay(startOn, today)}`;
  const end = formatShortDay(endOn, today);
  if (endOn === startOn) return end;
  const isOneMonth = monthOf(startOn) === monthOf(endOn);
  return `${formatShortDay(startOn, endOn)} – ${isOneMonth ? end.replace(/^\w+ /, '') : end}`;
}

/** Which days within the span are worked, or null when all are. */
export function formatPattern({ weekdays, days }: Schedule): string | null {
  const rotation = days && rotationOf(days);
  if (rotation) return `${rotation.on} on, ${rotation.off} off`;
  if (days) return days.length > 1 ? formatCount(days.length, 'single day') : null;
  if (!weekdays || weekdays.length === 7) return null;
  if (weekdays.join('') === '12345') return 'Weekdays';
  const mondayFirst = [...weekdays].sort((a, b) => (a || 7) - (b || 7));
  const names = mondayFirst.map((weekday) => weekdayNames[weekday] ?? '');
  return names.length <= 2
    ? names.map((name) => `${name}s`).join(' and ')
    : names.map((name) => name.slice(0, 3)).join(', ');
}

/** "Sat Mar 6 – Sun Mar 28 · Saturdays and Sundays" */
export function formatDates(schedule: Schedule, today?: Day): string {
  return [formatSpan(schedule, today), formatPattern(schedule)].filter(Boolean).join(' · ');
}

/** "8:00 AM", from 08:00. */
export function formatClockTime(time: string): string {
  const hour = Number(time.slice(0, 2));
  return `${hour % 12 || 12}${time.slice(2)} ${hour < 12 ? 'AM' : 'PM'}`;
}

/** The dates in full, naming each single day or unbroken stretch. */
export function formatSchedule(schedule: Schedule, today?: Day): string {
  if (schedule.days && !rotationOf(schedule.days))
    return runsOf(schedule.days)
      .map((run) => formatSpan(run, today))
      .join('; ');
  return formatDates(schedule, today);
}
