import { daysBetween, plusDays } from '@/helpers/calendar/days';
import { holdsPlace, takenOf, type Holding, type Need, type Taken } from '@/helpers/rules/cover';
import { workDays } from '@/helpers/rules/schedule';
import type { Day } from '@/types/fields';

export interface StoredCover extends Taken {
  openingsTaken: number;
  /** A dated job's last day that is not taken. */
  lastOpenDay: Day;
  /** A bit for each day of a dated job from its start, set unless the day is off or taken. */
  openMask: string | null;
}

const [earliestDay, latestDay] = ['2000-01-01', '2099-12-31'];

/** All that a posting's row holds of its cover, so that the feed need not read hires. */
export function storedCover(need: Need, hires: readonly Holding[]): StoredCover {
  const counted = { ...takenOf(need, hires), openingsTaken: hires.filter(holdsPlace).length };
  if (need.endOn === null) return { ...counted, lastOpenDay: latestDay, openMask: null };
  const untaken = new Set(workDays(need));
  for (const day of counted.takenDays) untaken.delete(day);
  const bits = Array.from({ length: daysBetween(need.startOn, need.endOn) + 1 }, (_, at) =>
    Number(untaken.has(plusDays(need.startOn, at))),
  );
  return { ...counted, lastOpenDay: [...untaken].at(-1) ?? earliestDay, openMask: bits.join('') };
}
