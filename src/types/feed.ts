import * as z from 'zod';
import { badCursor, byId, pageOf, pageQuery, route } from './contract';
import { id } from './fields';
import { licenceFit } from './packets';
import { jobSummary, posting } from './postings';

/** How a job stands for the radiologist who is looking at it. */
const standing = { licenceFit, applicationId: id.nullable() };

export const feedCard = jobSummary.extend(standing);
export type FeedCard = z.infer<typeof feedCard>;

export const job = posting.extend(standing);
export type Job = z.infer<typeof job>;

export const feedQuery = pageQuery.extend({
  cursor: z
    .string()
    .regex(/^\d{1,2}-\d{1,15}$/, badCursor)
    .optional(),
});
export type FeedQuery = z.infer<typeof feedQuery>;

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
};
