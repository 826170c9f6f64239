import type { FieldError } from '@/types/contract';
import type { Day } from '@/types/fields';
import type { ChosenDays, Schedule } from '@/types/schedule';
import { formatDay } from '../format/dates';
import { weekdayNames } from '../format/schedule';
import {
  countedBy,
  daysWorked,
  hiresBySlot,
  slotsFilledBy,
  slotsHeldBy,
  slotsOf,
  wholeJob,
  type Dated,
  type Holding,
  type Need,
  type Slot,
} from './cover';
import { overlapOf } from './offerDays';
import { openSlotsOf, slotsChosen, slotsFreeFor, type Covered } from './openDays';

/** `isTaken` tells what someone else did from what was asked wrongly. */
export interface SlotProblem extends FieldError {
  isTaken: boolean;
}

function nameOf(slot: Slot, today: Day): string {
  if (slot === wholeJob) return 'This job';
  return weekdayNames[Number(slot)] ?? formatDay(slot, today);
}

const fieldOf = (job: Dated): string => (countedBy(job) === 'weekday' ? 'weekdays' : 'days');

function notFree(
  job: Covered,
  slots: Slot[],
  ownHires: readonly Holding[],
  today: Day,
): SlotProblem | null {
  const free = new Set(slotsFreeFor(job, ownHires, today));
  const slot = slots.find((one) => !free.has(one));
  if (slot === undefined) return null;
  const problem = (why: string, isTaken: boolean): SlotProblem => ({
    field: fieldOf(job),
    message: `${nameOf(slot, today)} ${why}.`,
    isTaken,
  });
  if (!slotsOf(job).includes(slot)) return problem("is not one of this job's days", false);
  if (job.endOn !== null && slot < today) return problem('has passed', false);
  return ownHires.some((hire) => slotsHeldBy(job, hire).includes(slot))
    ? problem('is in an agreement that you already have together', true)
    : problem('has been filled', true);
}

/** What stands against applying for these days. Left out, they are all that are free. */
export function applicationProblem(
  job: Covered & { allDaysRequired: boolean },
  { days = null, weekdays = null }: Partial<ChosenDays>,
  ownHires: readonly Holding[],
  today: Day,
): SlotProblem | null {
  const counting = countedBy(job);
  const asked = (field: string, message: string): SlotProblem => ({
    field,
    message,
    isTaken: false,
  });
  if (days && counting !== 'day')
    return asked('days', 'This job has no end, so it has no single days to choose.');
  if (weekdays && counting !== 'weekday')
    return asked('weekdays', 'This job is not covered by weekday.');
  const free = slotsFreeFor(job, ownHires, today);
  if (!days && !weekdays)
    return free.length > 0 ? null : notFree(job, openSlotsOf(job, today), ownHires, today);
  const chosen = slotsChosen({ days, weekdays });
  const leftOut = job.allDaysRequired ? free.find((slot) => !chosen.includes(slot)) : undefined;
  return (
    notFree(job, chosen, ownHires, today) ??
    (leftOut
      ? asked(
          fieldOf(job),
          `This job needs one radiologist for all its days, and ${nameOf(leftOut, today)} is left out.`,
        )
      : null)
  );
}

/** What stands against offering or accepting this work. Days that the job lacks fill nothing, and pass. */
export function offerProblem(
  job: Covered,
  work: Schedule,
  ownHires: readonly Holding[],
  today: Day,
): SlotProblem | null {
  const [twice] = ownHires.flatMap((hire) => {
    const worked = daysWorked(hire);
    return (worked && overlapOf(work, worked)) ?? [];
  });
  return (
    notFree(job, slotsFilledBy(job, work), ownHires, today) ??
    (twice
      ? {
          field: 'days',
          message: `${formatDay(twice.firstDay, today)} is in an agreement that you already have together.`,
          isTaken: true,
        }
      : null)
  );
}

/** What an edit or a repost would do to those who are already hired. */
export function hiredDayErrors(
  before: Need,
  after: Need,
  hires: readonly Holding[],
  today: Day,
): FieldError[] {
  const holders = [...hiresBySlot(after, hires)];
  const lost = hires.flatMap((hire) => {
    const stillHeld = new Set(slotsHeldBy(after, hire));
    const isSameCounting = countedBy(before) === countedBy(after);
    return slotsHeldBy(before, hire).filter((slot) =>
      isSameCounting ? !stillHeld.has(slot) : stillHeld.size === 0,
    );
  });
  const crowded = holders.find(([, held]) => held.length > after.openings);
  return [
    ...lost.slice(0, 1).map((slot) => ({
      field: 'startOn',
      message:
        slot === wholeJob
          ? 'Someone is hired for this job, so it must stay ongoing.'
          : `Someone is hired for ${nameOf(slot, today)}, so it cannot be removed.`,
    })),
    ...(crowded
      ? [
          {
            field: 'openings',
            message: `${nameOf(crowded[0], today)} already has ${crowded[1].length} hires.`,
          },
        ]
      : []),
  ];
}
