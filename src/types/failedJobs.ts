import * as z from 'zod';
import { byId, done, pageOf, pageQuery, route } from './contract';
import { id, instant } from './fields';

export const maxRetriedAtOnce = 5000;

export const failedJob = z.object({
  id,
  name: z.string(),
  /** The invoice, agreement or person that it is about, if any. */
  subject: z.string().nullable(),
  invoiceId: id.nullable(),
  cause: z.string(),
  failedAt: instant,
});
export type FailedJob = z.infer<typeof failedJob>;

export const failedJobRoutes = {
  list: route({
    method: 'GET',
    path: '/failed-jobs',
    summary: 'The background jobs that ran out of tries, newest first',
    access: ['operator'],
    query: pageQuery,
    response: pageOf(failedJob),
  }),
  retry: route({
    method: 'POST',
    path: '/failed-jobs/:id/retry',
    summary: 'Queues a failed job again. It returns to the list if it still fails',
    access: ['operator'],
    params: byId,
    response: done,
  }),
  retryAll: route({
    method: 'POST',
    path: '/failed-jobs/retry',
    summary: `Queues the oldest ${maxRetriedAtOnce} failed jobs again`,
    access: ['operator'],
    response: z.object({ count: z.int() }),
  }),
  dismiss: route({
    method: 'DELETE',
    path: '/failed-jobs/:id',
    summary: 'Gives up on a failed job',
    access: ['operator'],
    params: byId,
    response: done,
  }),
};
