import { feedRoutes } from '@/types/feed';
import { accountDeleted } from '../accounts/events';
import { handle, type Capability } from '../platform/capability';
import { onEvent } from '../platform/events';
import { sendJsonText } from '../platform/http/jsonText';
import { eraseSavedJobs, saveJob, unsaveJob } from '../postings/savedJobs';
import { listSavedJobs, readJob } from '../views/feed/jobs';
import { listFeed } from '../views/feed/listFeed';

export const feed: Capability = {
  routes: [
    handle(feedRoutes.list, async (ctx, { actor, query, reply }) =>
      sendJsonText(reply, await listFeed(ctx, actor, query)),
    ),
    handle(feedRoutes.readJob, (ctx, { actor, params }) => readJob(ctx, actor, params.id)),
    handle(feedRoutes.listSaved, (ctx, { actor, query }) => listSavedJobs(ctx, actor, query)),
    handle(feedRoutes.save, async (ctx, { actor, params }) => {
      await saveJob(ctx, actor, params.id);
      return {};
    }),
    handle(feedRoutes.unsave, async (ctx, { actor, params }) => {
      await unsaveJob(ctx, actor.userId, params.id);
      return {};
    }),
  ],
  reactions: [onEvent(accountDeleted, eraseSavedJobs)],
};
