import { applicationRoutes } from '@/types/applications';
import { offerRoutes } from '@/types/offers';
import { accountDeleted, facilityChanged, profileChanged } from '../accounts/events';
import {
  refreshApplicantsOf,
  refreshFacilitiesOf,
  refreshFollowersOf,
} from '../applications/otherSide';
import { expireOffers } from '../offers/expireOffers';
import { handle, type Capability } from '../platform/capability';
import { onEvent } from '../platform/events';
import type { RateLimit } from '../platform/rateLimit';
import { handleShown } from '../platform/shown';
import { jobChanged } from '../postings/events';
import { packetSettled, radiologistExcluded } from '../verification/events';
import { readApplicationDetail } from '../views/applicationDetail';
import { listApplicants, listApplications, readApplication } from '../views/applications';
import { countApplicationTurns } from '../views/applicationTurns';
import * as shown from '../views/shownRecords';
import { acceptOffer, declineOffer } from '../workflows/answerOffer';
import { apply } from '../workflows/apply';
import { rejectApplicant, withdrawApplication } from '../workflows/endApplication';
import { endRadiologistsHiring, forgetApplicant } from '../workflows/leaveHiring';
import { reviseOffer, sendOffer, withdrawOffer } from '../workflows/sendOffer';

const newApplications: RateLimit = { what: 'applications', max: 100, minutes: 60 };
const newOffers: RateLimit = { what: 'offers', max: 200, minutes: 60 };

export const hiring: Capability = {
  routes: [
    handleShown(
      applicationRoutes.create,
      shown.job,
      async (ctx, { actor, params, body }) => {
        const { id } = await apply(ctx, actor, params.id, body);
        return readApplication(ctx, actor, id);
      },
      { limit: newApplications },
    ),
    handle(applicationRoutes.listForPosting, (ctx, { actor, params, query }) =>
      listApplicants(ctx, actor, params.id, query),
    ),
    handle(applicationRoutes.listOwn, (ctx, { actor, query }) =>
      listApplications(ctx, actor, query),
    ),
    handle(applicationRoutes.read, (ctx, { actor, params }) =>
      readApplicationDetail(ctx, actor, params.id),
    ),
    handleShown(applicationRoutes.withdraw, shown.application, async (ctx, { actor, params }) => {
      await withdrawApplication(ctx, actor, params.id);
      return readApplication(ctx, actor, params.id);
    }),
    handleShown(applicationRoutes.reject, shown.application, async (ctx, { actor, params }) => {
      await rejectApplicant(ctx, actor, params.id);
      return readApplication(ctx, actor, params.id);
    }),
    handleShown(
      offerRoutes.send,
      shown.application,
      (ctx, { actor, params, body }) => sendOffer(ctx, actor, params.id, body),
      { limit: newOffers },
    ),
    handleShown(
      offerRoutes.revise,
      shown.applicationOfOffer,
      (ctx, { actor, params, body }) => reviseOffer(ctx, actor, params.id, body),
      { limit: newOffers },
    ),
    handleShown(offerRoutes.withdraw, shown.applicationOfOffer, (ctx, { actor, params }) =>
      withdrawOffer(ctx, actor, params.id),
    ),
    handleShown(offerRoutes.accept, shown.applicationOfOffer, (ctx, { actor, params }) =>
      acceptOffer(ctx, actor, params.id),
    ),
    handleShown(offerRoutes.decline, shown.applicationOfOffer, (ctx, { actor, params, body }) =>
      declineOffer(ctx, actor, params.id, body.reason),
    ),
  ],
  reactions: [
    onEvent(radiologistExcluded, (ctx, { userId }) => endRadiologistsHiring(ctx, userId)),
    onEvent(accountDeleted, async (ctx, { userId, role, facilityId, wasLastMember }) => {
      if (facilityId && wasLastMember) await refreshApplicantsOf(ctx, facilityId);
      if (role !== 'radiologist') return;
      await forgetApplicant(ctx, userId);
      await refreshFacilitiesOf(ctx, userId);
    }),
    onEvent(packetSettled, (ctx, { userId }) => refreshFacilitiesOf(ctx, userId)),
    onEvent(profileChanged, (ctx, { userId }) => refreshFacilitiesOf(ctx, userId)),
    onEvent(facilityChanged, (ctx, { facilityId }) => refreshApplicantsOf(ctx, facilityId)),
    onEvent(jobChanged, async (ctx, { id, isNew }) => {
      if (!isNew) await refreshFollowersOf(ctx, id);
    }),
  ],
  sweeps: [expireOffers],
  countWaiting: countApplicationTurns,
};
