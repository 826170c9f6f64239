import type { Day } from '@/types/fields';
import type { Schedule } from '@/types/schedule';
import type { JobType } from '@/types/vocabulary';
import { daysOfRotation, type Rotation } from '../calendar/rotation';
import { workDays } from './schedule';

export type DateMode = 'range' | 'days' | 'rotation' | 'ongoing';

export const dateModesOf: Record<JobType, readonly [DateMode, ...DateMode[]]> = {
  locum: ['range', 'days', 'rotation'],
  partTime: ['range', 'days', 'rotation', 'ongoing'],
  perRead: ['range', 'days', 'rotation', 'ongoing'],
  permanent: ['ongoing'],
};

export function dateModeOf({ days, endOn }: Schedule): DateMode {
  if (days) return 'days';
  return endOn === null ? 'ongoing' : 'range';
}

/** What a tap on the calendar makes of the dates. A range takes two taps, in either order. */
export function pickDay(
  current: Schedule | null,
  day: Day,
  mode: DateMode,
  weekdays: number[] | null,
): Schedule | null {
  if (mode === 'ongoing') return { startOn: day, endOn: null, weekdays, days: null };
  if (mode !== 'days') {
    const other = current?.endOn === current?.startOn ? (current?.startOn ?? day) : day;
    return {
      startOn: day < other ? day : other,
      endOn: day < other ? other : day,
      weekdays,
      days: null,
    };
  }
  const chosen = current?.days ?? [];
  return onDays(
    chosen.includes(day) ? chosen.filter((other) => other !== day) : [...chosen, day].sort(),
  );
}

function onDays(days: Day[]): Schedule | null {
  const [startOn] = days;
  return startOn ? { startOn, endOn: days.at(-1) ?? startOn, weekdays: null, days } : null;
}

/** The days of a range that a rotation works, beginning with its first. */
export function inRotation({ startOn, endOn }: Schedule, rotation: Rotation): Schedule | null {
  return onDays(daysOfRotation(rotation, startOn, endOn ?? startOn));
}

const maxDaysCarried = 100;

/** Keeps what it can of the dates. A range becomes its single days, so that a holiday can be dropped. */
export function inMode(
  dates: Schedule,
  mode: DateMode,
  weekdays: number[] | null,
): Schedule | null {
  const days = mode === 'days' ? workDays(dates) : null;
  return days && days.length <= maxDaysCarried
    ? onDays(days)
    : pickDay(null, dates.startOn, mode, weekdays);
}
