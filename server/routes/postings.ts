import { postingRoutes } from '@/types/postings';
import { handle, type Capability } from '../platform/capability';
import { lockOwnPosting, readPosting } from '../postings/readPosting';
import { createPosting, editPosting } from '../postings/savePosting';
import { listOwnPostings } from '../views/ownPostings';
import { closeEndedPostings, closePosting } from '../workflows/closePosting';

export const postings: Capability = {
  routes: [
    handle(postingRoutes.create, (ctx, { actor, body }) =>
      createPosting(ctx, actor.facilityId, body),
    ),
    handle(postingRoutes.listOwn, (ctx, { actor, query }) =>
      listOwnPostings(ctx, actor.facilityId, query),
    ),
    handle(postingRoutes.read, (ctx, { actor, params }) => readPosting(ctx, actor, params.id)),
    handle(postingRoutes.edit, async (ctx, { actor, params, body }) =>
      editPosting(ctx, await lockOwnPosting(ctx, actor, params.id), body),
    ),
    handle(postingRoutes.close, async (ctx, { actor, params }) =>
      closePosting(ctx, await lockOwnPosting(ctx, actor, params.id)),
    ),
  ],
  sweeps: [closeEndedPostings],
};
