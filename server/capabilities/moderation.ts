import { moderationRoutes } from '@/types/moderation';
import { handle, type Capability } from '../platform/capability';
import { listFacilities, listOpenPostings } from '../views/moderation';
import {
  closeUnattendedPostings,
  reinstateFacility,
  suspendFacility,
  takeDownPosting,
} from '../workflows/moderate';

export const moderation: Capability = {
  changes: ['postings'],
  routes: [
    handle(moderationRoutes.listPostings, (ctx, { query }) => listOpenPostings(ctx, query)),
    handle(moderationRoutes.listFacilities, (ctx, { query }) => listFacilities(ctx, query)),
    handle(moderationRoutes.takeDown, async (ctx, { params, body }) => {
      await takeDownPosting(ctx, params.id, body.reason);
      return {};
    }),
    handle(
      moderationRoutes.suspend,
      async (ctx, { actor, params, body }) => {
        await suspendFacility(ctx, actor, params.id, body.reason);
        return {};
      },
      { unmanaged: true },
    ),
    handle(moderationRoutes.reinstate, async (ctx, { params }) => {
      await reinstateFacility(ctx, params.id);
      return {};
    }),
  ],
  sweeps: [closeUnattendedPostings],
};
