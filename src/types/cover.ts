import * as z from 'zod';
import { agreement } from './agreements';
import { byId, route } from './contract';
import { id } from './fields';
import { schedule } from './schedule';

/** An agreement as it counts toward a job's cover. */
export const hire = schedule.extend(
  agreement.pick({
    id: true,
    offerId: true,
    applicationId: true,
    radiologistId: true,
    radiologistName: true,
    status: true,
    closedOn: true,
    isReleased: true,
  }).shape,
);
export type Hire = z.infer<typeof hire>;

export const postingCover = z.object({
  /** Those on the postings that it replaced too. None is cancelled. */
  hires: z.array(hire),
  liveOffers: z.array(schedule.extend({ id, applicationId: id, radiologistName: z.string() })),
  openings: z.int(),
  /** Days, weekdays as "0" to "6", or "whole", that are posted and never open. */
  unneeded: z.array(z.string()),
});
export type PostingCover = z.infer<typeof postingCover>;

export const coverRoutes = {
  read: route({
    method: 'GET',
    path: '/postings/:id/cover',
    summary: "Who covers a posting's days, and which days its live offers want",
    access: ['facility'],
    params: byId,
    response: postingCover,
  }),
  reopenPlace: route({
    method: 'POST',
    path: '/agreements/:id/reopen',
    summary: 'Opens the place of an ended ongoing hire on its posting again',
    access: ['facility'],
    params: byId,
    response: agreement,
  }),
};
