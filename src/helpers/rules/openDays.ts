import type { Day } from '@/types/fields';
import type { PostingStatus } from '@/types/postings';
import type { ChosenDays, Schedule } from '@/types/schedule';
import {
  countedBy,
  slotsHeldBy,
  slotsOf,
  wholeJob,
  type Dated,
  type Holding,
  type Slot,
  type Taken,
} from './cover';
import { quantityOn, type PricedWork } from './estimate';
import { scheduleOf, scheduleOn, workDays } from './schedule';

/** A job as a card has it. A form's preview has no cover yet, so all of it is open. */
export type Covered = Dated & Partial<Taken> & { status?: PostingStatus };

/** `openSlots` for a job that has stored what is taken. `today` is the facility's. */
export function openSlotsOf(job: Covered, today: Day): Slot[] {
  if (job.status === 'closed' || job.status === 'filled') return [];
  if (countedBy(job) === 'whole') return [wholeJob];
  const taken = new Set(job.takenDays);
  return (
    workDays(job)?.filter((day) => day >= today && !taken.has(day)) ??
    (job.openWeekdays ?? job.weekdays ?? []).map(String)
  );
}

/** The open slots that a radiologist does not hold already, since nobody takes two places on a day. */
export function slotsFreeFor(job: Covered, ownHires: readonly Holding[], today: Day): Slot[] {
  const held = new Set(ownHires.flatMap((hire) => slotsHeldBy(job, hire)));
  return openSlotsOf(job, today).filter((slot) => !held.has(slot));
}

/** Slots as an application holds them. */
export function asChosenDays(job: Dated, slots: Slot[]): ChosenDays {
  const counting = countedBy(job);
  return {
    days: counting === 'day' ? slots : null,
    weekdays: counting === 'weekday' ? slots.map(Number) : null,
  };
}

export function slotsChosen({ days, weekdays }: ChosenDays): Slot[] {
  return days ?? weekdays?.map(String) ?? [wholeJob];
}

/** The slots of an application that can still be offered to its radiologist. */
export function slotsWanted(
  job: Covered,
  applied: ChosenDays,
  ownHires: readonly Holding[],
  today: Day,
): Slot[] {
  const free = slotsFreeFor(job, ownHires, today);
  const chosen = new Set(slotsChosen(applied));
  // Once a job has moved off every slot applied for, the application is for all of it.
  const isStillPosted = slotsOf(job).some((slot) => chosen.has(slot));
  return isStillPosted ? free.filter((slot) => chosen.has(slot)) : free;
}

/** Some of a job's slots as dates of their own, or null for none. */
export function scheduleOfSlots(job: Dated, slots: Slot[]): Schedule | null {
  if (slots.length === 0) return null;
  if (job.endOn !== null) return scheduleOn(slots, job);
  return { ...scheduleOf(job), weekdays: asChosenDays(job, slots).weekdays ?? job.weekdays };
}

/** The job cut down to some slots, with the quantity that goes with them. */
export function workOn<Job extends Dated & PricedWork>(job: Job, slots: Slot[]): Job | null {
  const dates = scheduleOfSlots(job, slots);
  return dates && { ...job, ...dates, expectedQuantity: quantityOn(dates, job) };
}

/** What a card or page may add up: never a past or taken day. Null when nothing is open. */
export function advertisedWork<Job extends Covered & PricedWork>(job: Job, today: Day): Job | null {
  return workOn(job, openSlotsOf(job, today));
}

/** For a view of the pay. With nothing open there are no days to add up, so only the rate is left. */
export function advertisedPay(job: Covered & PricedWork, today: Day): PricedWork {
  return advertisedWork(job, today) ?? { ...job, endOn: null, days: null, expectedQuantity: null };
}
