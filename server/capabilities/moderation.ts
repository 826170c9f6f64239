import { moderationRoutes } from '@/types/moderation';
import { handle, type Capability } from '../platform/capability';
import { handleShown } from '../platform/shown';
import { listFacilities, listOpenPostings } from '../views/moderation';
import * as shown from '../views/shownRecords';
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
    handleShown(moderationRoutes.takeDown, shown.advert, async (ctx, { params, body }) => {
      await takeDownPosting(ctx, params.id, body.reason);
      return {};
    }),
    handleShown(
      moderationRoutes.suspend,
      shown.suspension,
      async (ctx, { actor, params, body }) => {
        await suspendFacility(ctx, actor, params.id, body.reason);
        return {};
      },
      { unmanaged: true },
    ),
    handleShown(moderationRoutes.reinstate, shown.suspension, async (ctx, { params }) => {
      await reinstateFacility(ctx, params.id);
      return {};
    }),
  ],
  sweeps: [closeUnattendedPostings],
};
