import type { Day } from '@/types/fields';
import { daysBetween, plusDays } from './days';

/** So many days of work, then so many off, over and over. */
export interface Rotation {
  on: number;
  off: number;
}

export function daysOfRotation({ on, off }: Rotation, startOn: Day, endOn: Day): Day[] {
  return Array.from({ length: daysBetween(startOn, endOn) + 1 }, (_, at) => at)
    .filter((at) => at % (on + off) < on)
    .map((at) => plusDays(startOn, at));
}

/** The rotation that some days in order follow, if they go through it at least twice. Pairs of days are better named. */
export function rotationOf(days: Day[]): Rotation | null {
  const [first = ''] = days;
  const on = days.findIndex((day, at) => daysBetween(first, day) !== at);
  if (on < 3 || days.length < 2 * on) return null;
  const off = daysBetween(first, days[on] ?? first) - on;
  const follows = days.every(
    (day, at) => daysBetween(first, day) === at + Math.floor(at / on) * off,
  );
  return follows ? { on, off } : null;
}
