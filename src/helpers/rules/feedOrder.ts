import type { FeedFilters } from '@/types/feed';
import type { Day } from '@/types/fields';
import type { JobSummary } from '@/types/postings';
import type { State } from '@/types/states';
import type { Subspecialty } from '@/types/vocabulary';
import { plusDays } from '../calendar/days';
import { slotOn } from './cover';
import { openSlotsOf } from './openDays';
import { statesOf } from './postings';

function paysEnough(job: JobSummary, { rateUnit, minRateCents = 0 }: FeedFilters): boolean {
  if (rateUnit === 'hour' && job.shiftHours) return job.rateCents >= minRateCents * job.shiftHours;
  return job.rateUnit === rateUnit && job.rateCents >= minRateCents;
}

/** Whether the job has an open day between the filter's dates. */
export function worksWithin(job: JobSummary, { from, until }: FeedFilters, today: Day): boolean {
  const first = [from ?? today, today, job.startOn].sort().at(-1) ?? today;
  const open = openSlotsOf(job, today);
  const week = Array.from({ length: 7 }, (_, index) => plusDays(first, index));
  const days = job.endOn === null ? week.filter((day) => open.includes(slotOn(job, day))) : open;
  return days.some((day) => day >= first && (!until || day <= until));
}

/** The server's search for one job, so that an app can tell without asking. A test holds them equal. */
export function passesFilters(
  job: JobSummary,
  filters: FeedFilters,
  licensedIn: State[],
  today: Day,
): boolean {
  const { type, state, licensed, remote, rateUnit, from, until } = filters;
  const states = statesOf(job);
  const isInPlace =
    states.some((one) => state?.includes(one)) ||
    (!!licensed && states.every((one) => licensedIn.includes(one)));
  return (
    (!type || type.includes(job.type)) &&
    (!(state || licensed) || isInPlace) &&
    (!remote || job.workMode === 'remote') &&
    (!rateUnit || paysEnough(job, filters)) &&
    (!(from ?? until) || worksWithin(job, filters, today))
  );
}

/** The feed ranks by this first. */
export function countInCommon(job: JobSummary, own: Subspecialty[]): number {
  return job.subspecialties.filter((one) => own.includes(one)).length;
}

/**
 * Updates the rows that show, each in its place, and adds only those that come after them all. One
 * that has left the list is marked, unless it may only have slipped to a page that was not fetched.
 */
export function holdOrder<Row extends { id: string; isGone?: boolean }>(
  shown: Row[],
  fetched: Row[],
  hasMore: boolean,
): Row[] {
  const fresh = new Map(fetched.map((row) => [row.id, row]));
  const shownIds = new Set(shown.map(({ id }) => id));
  const end = fetched.map(({ id }) => shownIds.has(id)).lastIndexOf(true) + 1;
  const covered = hasMore ? shown.map(({ id }) => fresh.has(id)).lastIndexOf(true) : shown.length;
  return [
    ...shown.map((row, at) => fresh.get(row.id) ?? (at < covered ? { ...row, isGone: true } : row)),
    ...fetched.slice(end),
  ];
}
