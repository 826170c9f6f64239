import * as z from 'zod';
import { applicationStatus } from './applications';
import { badCursor, byId, done, pageOf, pageQuery, route } from './contract';
import { hire } from './cover';
import { choices, day, id, state } from './fields';
import { licenceStanding } from './packets';
import { rateUnit } from './pay';
import { jobSummary, jobType, posting, type JobSummary } from './postings';

/** How a job stands for the radiologist who is looking at it. */
const standing = {
  ...licenceStanding.shape,
  /** Null also once the application is withdrawn, since they can then apply again. */
  applicationId: id.nullable(),
  applicationStatus: applicationStatus.nullable().default(null),
  isSaved: z.boolean(),
};

export const feedCard = jobSummary.extend(standing);
export type FeedCard = z.infer<typeof feedCard>;

export const job = posting.extend({
  ...standing,
  /** The radiologist's own agreements for this job. */
  ownHires: z.array(hire),
});
export type Job = z.infer<typeof job>;

/** What every radiologist's app hears of a change. A job that is not open says nothing more. */
export type JobNews =
  | (JobSummary & { isNew: boolean })
  | (Pick<JobSummary, 'id' | 'status'> & { isNew?: undefined });

/** A value in a query string. One left blank counts as absent. */
function filter<T extends z.ZodType>(
  schema: T,
  read: (text: string) => unknown = (text) => text,
): z.ZodOptional<z.ZodType<z.output<T> | undefined>> {
  return z
    .preprocess((given) => {
      const text = String(given ?? '').trim();
      return text === '' ? undefined : read(text);
    }, schema.optional())
    .optional();
}

const splitList = (text: string): string[] => text.split(/\s*,\s*/).filter(Boolean);
const flag = filter(z.stringbool('Use true or false.'));
const badMinimum = 'Give the minimum in whole cents, from 0 to 500,000,000.';

export const feedFilters = z.object({
  type: filter(choices(jobType, 'Choose a type.'), splitList),
  state: filter(choices(state, 'Choose a state.'), (text) => splitList(text.toUpperCase())),
  /** Also, or only, the jobs in all of whose states the radiologist has a current licence. */
  licensed: flag,
  remote: flag,
  minRateCents: filter(z.int(badMinimum).min(0, badMinimum).max(500_000_000, badMinimum), Number),
  rateUnit: filter(rateUnit),
  /** Jobs with at least one open day from `from` to `until`. */
  from: filter(day),
  until: filter(day),
});
export type FeedFilters = z.output<typeof feedFilters>;

export const feedQuery = pageQuery
  .extend({
    ...feedFilters.shape,
    cursor: z
      .string()
      .regex(/^\d{1,2}-\d{1,15}$/, badCursor)
      .optional(),
  })
  .refine(({ minRateCents, rateUnit }) => minRateCents === undefined || rateUnit !== undefined, {
    path: ['rateUnit'],
    error: 'Say what the minimum is per: hour, read, wrvu, shift or salary.',
  })
  .refine(({ from, until }) => !from || !until || from <= until, {
    path: ['until'],
    error: 'The last day is before the first.',
  });
export type FeedQuery = z.output<typeof feedQuery>;

const newJobsQuery = pageQuery.extend({
  /** From an alert's link: the place of the last job published before its own. */
  after: z
    .string()
    .regex(/^\d{1,15}$/, 'Use the link in your alert, unchanged.')
    .optional(),
});
export type NewJobsQuery = z.output<typeof newJobsQuery>;

export const feedRoutes = {
  list: route({
    method: 'GET',
    path: '/feed',
    summary: 'Open jobs: most subspecialties in common first, then newest',
    access: ['radiologist'],
    query: feedQuery,
    response: pageOf(feedCard),
  }),
  readJob: route({
    method: 'GET',
    path: '/jobs/:id',
    summary: "One posting with the radiologist's licence fit and application",
    access: ['radiologist'],
    params: byId,
    response: job,
  }),
  listNew: route({
    method: 'GET',
    path: '/new-jobs',
    summary: "Open jobs in the radiologist's subspecialties and licensed states, newest first",
    access: ['radiologist'],
    query: newJobsQuery,
    response: pageOf(feedCard),
  }),
  listSaved: route({
    method: 'GET',
    path: '/saved-jobs',
    summary: 'The jobs that the radiologist has saved, open or not, last saved first',
    access: ['radiologist'],
    query: pageQuery,
    response: pageOf(feedCard),
  }),
  save: route({
    method: 'PUT',
    path: '/saved-jobs/:id',
    summary: 'Saves a job for later',
    access: ['radiologist'],
    params: byId,
    response: done,
  }),
  unsave: route({
    method: 'DELETE',
    path: '/saved-jobs/:id',
    summary: 'Takes a job off the saved list',
    access: ['radiologist'],
    params: byId,
    response: done,
  }),
};
