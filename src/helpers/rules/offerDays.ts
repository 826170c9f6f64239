import type { Day } from '@/types/fields';
import type { Schedule } from '@/types/schedule';
import { plusDays } from '../calendar/days';
import { isWorkDay, workDays } from './schedule';

/** The days that two pieces of work share. `dayCount` is null when that never ends. */
export function overlapOf(
  one: Schedule,
  other: Schedule,
): { firstDay: Day; dayCount: number | null } | null {
  const bounded = workDays(one) ?? workDays(other);
  const laterStart = one.startOn > other.startOn ? one.startOn : other.startOn;
  // Ongoing work repeats weekly, so one week shows whether two such ever meet.
  const candidates = bounded ?? Array.from({ length: 7 }, (_, days) => plusDays(laterStart, days));
  const shared = candidates.filter((day) => isWorkDay(one, day) && isWorkDay(other, day));
  const [firstDay] = shared;
  return firstDay ? { firstDay, dayCount: bounded ? shared.length : null } : null;
}
