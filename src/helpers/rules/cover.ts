import type { Hire } from '@/types/cover';
import type { Day } from '@/types/fields';
import type { Schedule } from '@/types/schedule';
import type { JobType } from '@/types/vocabulary';
import { weekdayOf } from '../calendar/days';
import { isWorkDay, scheduleOf, workDays } from './schedule';

/** What openings are counted on: a day, a weekday as "0" to "6", or the job as a whole. */
export type Slot = string;
export const wholeJob: Slot = 'whole';

export type Dated = Schedule & { type: JobType };

export interface Need extends Dated {
  /** How many radiologists each slot needs. */
  openings: number;
  /** Slots that are posted and never open. */
  unneeded: Slot[];
}

/** All that cover needs to know of an agreement. */
export type Holding = Pick<Hire, keyof Schedule | 'status' | 'closedOn' | 'isReleased'>;

export function countedBy({ type, endOn, weekdays }: Dated): 'day' | 'weekday' | 'whole' {
  if (endOn !== null) return 'day';
  return weekdays && type !== 'permanent' ? 'weekday' : 'whole';
}

export function slotsOf(job: Dated): Slot[] {
  return (
    workDays(job) ?? ((countedBy(job) === 'weekday' && job.weekdays?.map(String)) || [wholeJob])
  );
}

export function slotOn(job: Dated, day: Day): Slot {
  return { day, weekday: String(weekdayOf(day)), whole: wholeJob }[countedBy(job)];
}

/** The job's slots that some work would fill. Work with an end fills nothing of an ongoing job. */
export function slotsFilledBy(job: Dated, work: Schedule): Slot[] {
  if (job.endOn !== null) return slotsOf(job).filter((day) => isWorkDay(work, day));
  if (work.endOn !== null) return [];
  return slotsOf(job).filter(
    (slot) => slot === wholeJob || (work.weekdays?.includes(Number(slot)) ?? true),
  );
}

export function holdsPlace({ status, isReleased }: Holding): boolean {
  return status !== 'cancelled' && !isReleased;
}

/** The days that a hire worked or is still to work, or null when there are none. */
export function daysWorked(hire: Omit<Holding, 'isReleased'>): Schedule | null {
  const { status, closedOn, startOn, endOn, days } = hire;
  if (status === 'cancelled') return null;
  if (closedOn === null || (endOn !== null && endOn <= closedOn)) return scheduleOf(hire);
  if (closedOn < startOn) return null;
  const kept = days?.filter((day) => day <= closedOn) ?? null;
  return { ...scheduleOf(hire), endOn: kept?.at(-1) ?? closedOn, days: kept };
}

/** An ending gives a dated job's later days back. An ongoing place stays held until it is released. */
export function slotsHeldBy(job: Dated, hire: Holding): Slot[] {
  const work = job.endOn === null ? hire : daysWorked(hire);
  return work && holdsPlace(hire) ? slotsFilledBy(job, work) : [];
}

/** Who holds each slot, in the job's order. */
export function hiresBySlot<One extends Holding>(
  job: Dated,
  hires: readonly One[],
): Map<Slot, One[]> {
  const holders = new Map(slotsOf(job).map((slot): [Slot, One[]] => [slot, []]));
  for (const hire of hires)
    for (const slot of slotsHeldBy(job, hire)) holders.get(slot)?.push(hire);
  return holders;
}

/** The places left in each slot, whether or not its day has passed. */
export function placesLeft(need: Need, hires: readonly Holding[]): Map<Slot, number> {
  const unneeded = new Set(need.unneeded);
  return new Map(
    [...hiresBySlot(need, hires)].map(([slot, holders]) => [
      slot,
      unneeded.has(slot) ? 0 : Math.max(0, need.openings - holders.length),
    ]),
  );
}

/** The one cover function: the slots from today on that have fewer hires than openings. */
export function openSlots(need: Need, hires: readonly Holding[], today: Day): Slot[] {
  return [...placesLeft(need, hires)].flatMap(([slot, left]) =>
    left > 0 && (need.endOn === null || slot >= today) ? slot : [],
  );
}

/** What a posting stores of its cover, so that cards need not read its hires. Time changes none of it. */
export interface Taken {
  /** A dated job's days that are full or not needed. */
  takenDays: Day[];
  /** For a job that is counted by weekday. */
  openWeekdays: number[] | null;
}

export function takenOf(need: Need, hires: readonly Holding[]): Taken {
  const places = [...placesLeft(need, hires)];
  const counting = countedBy(need);
  return {
    takenDays: counting === 'day' ? places.flatMap(([day, left]) => (left > 0 ? [] : day)) : [],
    openWeekdays:
      counting === 'weekday'
        ? places.flatMap(([slot, left]) => (left > 0 ? Number(slot) : []))
        : null,
  };
}
