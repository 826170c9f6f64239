import { feedRoutes } from '@/types/feed';
import { accountDeleted } from '../accounts/events';
import { handle, type Capability } from '../platform/capability';
import { onEvent } from '../platform/events';
import { sendJsonText } from '../platform/http/jsonText';
import { eraseSavedJobs, saveJob, unsaveJob } from '../postings/savedJobs';
import { listNewJobs, listSavedJobs, readJob } from '../views/feed/jobs';
import { listFeed } from '../views/feed/listFeed';
import { withViewer } from '../views/feed/viewer';

export const feed: Capability = {
  routes: [
    handle(
      feedRoutes.list,
      async (ctx, { actor, query, reply }) =>
        sendJsonText(reply, await listFeed(ctx, actor, query)),
      withViewer,
    ),
    handle(
      feedRoutes.readJob,
      (ctx, { actor, params }) => readJob(ctx, actor, params.id),
      withViewer,
    ),
    handle(
      feedRoutes.listNew,
      (ctx, { actor, query }) => listNewJobs(ctx, actor, query),
      withViewer,
    ),
    handle(
      feedRoutes.listSaved,
      (ctx, { actor, query }) => listSavedJobs(ctx, actor, query),
      withViewer,
    ),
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
