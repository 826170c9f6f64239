import type { FeedFilters } from '@/types/feed';
import type { JobSummary } from '@/types/postings';
import type { State } from '@/types/states';
import type { Subspecialty } from '@/types/vocabulary';
import { plusDays } from '../calendar/days';
import { isWorkDay } from './schedule';

function paysEnough(job: JobSummary, { rateUnit, minRateCents = 0 }: FeedFilters): boolean {
  if (rateUnit === 'hour' && job.shiftHours) return job.rateCents >= minRateCents * job.shiftHours;
  return job.rateUnit === rateUnit && job.rateCents >= minRateCents;
}

function worksWithin(job: JobSummary, { from, until }: FeedFilters): boolean {
  const first = from && from > job.startOn ? from : job.startOn;
  const week = Array.from({ length: 7 }, (_, index) => plusDays(first, index));
  return (job.days ?? week).some(
    (day) => day >= first && (!until || day <= until) && isWorkDay(job, day),
  );
}

/** The server's search for one job, so that an app can tell without asking. A test holds them equal. */
export function passesFilters(job: JobSummary, filters: FeedFilters, licensedIn: State[]): boolean {
  const { type, state, licensed, remote, rateUnit, from, until } = filters;
  const states = [...(state ?? []), ...(licensed ? licensedIn : [])];
  return (
    (!type || type.includes(job.type)) &&
    (!(state || licensed) || states.includes(job.state)) &&
    (!remote || job.workMode === 'remote') &&
    (!rateUnit || paysEnough(job, filters)) &&
    (!(from ?? until) || worksWithin(job, filters))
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
