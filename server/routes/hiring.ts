import { applicationRoutes } from '@/types/applications';
import { offerRoutes } from '@/types/offers';
import { expireOffers } from '../offers/expireOffers';
import { handle, type Capability } from '../platform/capability';
import { listApplicants, listApplications, readApplication } from '../views/applications';
import { countApplicationTurns } from '../views/applicationTurns';
import { acceptOffer, declineOffer } from '../workflows/answerOffer';
import { apply } from '../workflows/apply';
import { sendOffer } from '../workflows/sendOffer';

export const hiring: Capability = {
  routes: [
    handle(applicationRoutes.create, async (ctx, { actor, params, body }) => {
      const { id } = await apply(ctx, actor, params.id, body);
      return readApplication(ctx, actor, id);
    }),
    handle(applicationRoutes.listForPosting, (ctx, { actor, params, query }) =>
      listApplicants(ctx, actor, params.id, query),
    ),
    handle(applicationRoutes.listOwn, (ctx, { actor, query }) =>
      listApplications(ctx, actor, query),
    ),
    handle(applicationRoutes.read, (ctx, { actor, params }) =>
      readApplication(ctx, actor, params.id),
    ),
    handle(offerRoutes.send, (ctx, { actor, params, body }) =>
      sendOffer(ctx, actor, params.id, body),
    ),
    handle(offerRoutes.accept, (ctx, { actor, params }) => acceptOffer(ctx, actor, params.id)),
    handle(offerRoutes.decline, (ctx, { actor, params, body }) =>
      declineOffer(ctx, actor, params.id, body.reason),
    ),
  ],
  sweeps: [expireOffers],
  countWaiting: countApplicationTurns,
};
