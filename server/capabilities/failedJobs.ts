import { failedJobRoutes } from '@/types/failedJobs';
import { handle, type Capability } from '../platform/capability';
import {
  countFailedJobs,
  removeFailedJob,
  retryFailedJob,
  retryFailedJobs,
} from '../platform/failedJobs';
import { listFailedJobs } from '../views/failedJobs';

export const failedJobs: Capability = {
  changes: ['queue'],
  routes: [
    handle(failedJobRoutes.list, (ctx, { query }) => listFailedJobs(ctx, query)),
    handle(failedJobRoutes.retry, async (ctx, { params }) => {
      await retryFailedJob(ctx, params.id);
      return {};
    }),
    handle(failedJobRoutes.retryAll, async (ctx) => ({ count: await retryFailedJobs(ctx) })),
    handle(failedJobRoutes.dismiss, async (ctx, { params }) => {
      await removeFailedJob(ctx, params.id);
      return {};
    }),
  ],
  readings: [
    { name: 'marketplace_failed_jobs', help: 'Jobs that ran out of tries', read: countFailedJobs },
  ],
  countWaiting: async (ctx, { role }) =>
    role === 'operator' ? { FailedJobs: await countFailedJobs(ctx) } : {},
};
