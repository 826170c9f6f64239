import { applicationRoutes } from '@/types/applications';
import { offerRoutes } from '@/types/offers';
import { accountDeleted } from '../accounts/events';
import { expireOffers } from '../offers/expireOffers';
import { handle, type Capability } from '../platform/capability';
import { onEvent } from '../platform/events';
import { radiologistExcluded } from '../verification/events';
import { listApplicants, listApplications, readApplication } from '../views/applications';
import { countApplicationTurns } from '../views/applicationTurns';
import { acceptOffer, declineOffer } from '../workflows/answerOffer';
import { apply } from '../workflows/apply';
import { rejectApplicant, withdrawApplication } from '../workflows/endApplication';
import {
  endRadiologistsHiring,
  forgetApplicant,
  withdrawFacilitysOffers,
} from '../workflows/leaveHiring';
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
    handle(applicationRoutes.withdraw, async (ctx, { actor, params }) => {
      await withdrawApplication(ctx, actor, params.id);
      return readApplication(ctx, actor, params.id);
    }),
    handle(applicationRoutes.reject, async (ctx, { actor, params }) => {
      await rejectApplicant(ctx, actor, params.id);
      return readApplication(ctx, actor, params.id);
    }),
    handle(offerRoutes.send, (ctx, { actor, params, body }) =>
      sendOffer(ctx, actor, params.id, body),
    ),
    handle(offerRoutes.accept, (ctx, { actor, params }) => acceptOffer(ctx, actor, params.id)),
    handle(offerRoutes.decline, (ctx, { actor, params, body }) =>
      declineOffer(ctx, actor, params.id, body.reason),
    ),
  ],
  reactions: [
    onEvent(radiologistExcluded, (ctx, { userId }) => endRadiologistsHiring(ctx, userId)),
    onEvent(accountDeleted, async (ctx, { userId, role, facilityId, wasLastMember }) => {
      if (role === 'radiologist') await forgetApplicant(ctx, userId);
      if (facilityId && wasLastMember) await withdrawFacilitysOffers(ctx, facilityId);
    }),
  ],
  sweeps: [expireOffers],
  countWaiting: countApplicationTurns,
};
