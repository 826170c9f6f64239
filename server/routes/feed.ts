import { feedRoutes } from '@/types/feed';
import { handle, type Capability } from '../platform/capability';
import { listFeed, readJob } from '../views/feed';

export const feed: Capability = {
  routes: [
    handle(feedRoutes.list, (ctx, { actor, query }) => listFeed(ctx, actor, query)),
    handle(feedRoutes.readJob, (ctx, { actor, params }) => readJob(ctx, actor, params.id)),
  ],
};
