import contentDisposition from 'content-disposition';
import { packetRoutes, queueRoutes } from '@/types/verification';
import { accountDeleted } from '../accounts/events';
import { handle, type Capability } from '../platform/capability';
import { onEvent } from '../platform/events';
import { refreshScreens } from '../platform/notify';
import { refused } from '../platform/problems';
import { handleShown } from '../platform/shown';
import { approveItem, rejectItem } from '../verification/decisions';
import { downloadListLater, downloadListWhenDue } from '../verification/exclusions/download';
import { listAge, readListState } from '../verification/exclusions/listAge';
import { announceExclusion } from '../verification/exclusions/outcomes';
import { screenDuePackets, screenPacketsLater } from '../verification/exclusions/screening';
import { setIdentityShare } from '../verification/identityShares';
import { sweepLicences } from '../verification/licenceSweep';
import { countQueue, listQueue, nextAfter, readReview } from '../verification/queue';
import { erasePacket } from '../verification/reactions';
import { readPacket } from '../verification/readPacket';
import { checkNpiLater, recheckNpi, retryRegistry } from '../verification/registry/checkNpi';
import { addLicence, removeLicence, submitDocument } from '../verification/submissions';
import {
  listIdentityShares,
  mayReadApprovedDocument,
  readApplicantPacket,
} from '../views/packetAccess';
import { packetZipLimit, zipApplicantPacket } from '../views/packetZip';
import * as shown from '../views/shownRecords';

export const verification: Capability = {
  routes: [
    handle(packetRoutes.read, (ctx, { actor }) => readPacket(ctx, actor.userId)),
    handle(packetRoutes.submit, async (ctx, { actor, params, body }) => {
      await submitDocument(ctx, actor.userId, params.id, body);
      return readPacket(ctx, actor.userId);
    }),
    handle(packetRoutes.addLicence, async (ctx, { actor, body }) => {
      await addLicence(ctx, actor.userId, body.state);
      return readPacket(ctx, actor.userId);
    }),
    handleShown(packetRoutes.removeLicence, shown.licence, async (ctx, { actor, params }) => {
      await removeLicence(ctx, actor.userId, params.id);
      return readPacket(ctx, actor.userId);
    }),
    handle(packetRoutes.recheckNpi, async (ctx, { actor }) => {
      await recheckNpi(ctx, actor.userId);
      return readPacket(ctx, actor.userId);
    }),
    handle(packetRoutes.listShares, async (ctx, { actor }) => ({
      facilities: await listIdentityShares(ctx, actor.userId),
    })),
    handle(packetRoutes.setShare, async (ctx, { actor, params, body }) => {
      const signedWith = await listIdentityShares(ctx, actor.userId);
      if (!signedWith.some(({ id }) => id === params.id))
        throw refused('You can share your ID with a facility once you have both signed.');
      await setIdentityShare(ctx, actor.userId, params.id, body.isShared);
      await refreshScreens(ctx, ['applications'], [{ facilityId: params.id }]);
      return { facilities: await listIdentityShares(ctx, actor.userId) };
    }),
    handle(packetRoutes.readApplicant, (ctx, { actor, params }) =>
      readApplicantPacket(ctx, actor, params.id),
    ),
    handle(
      packetRoutes.downloadApplicant,
      async (ctx, { actor, params, reply }) => {
        const { name, content } = await zipApplicantPacket(ctx, actor, params.id);
        reply.type('application/zip').header('content-disposition', contentDisposition(name));
        return content;
      },
      { limit: packetZipLimit },
    ),
    handle(queueRoutes.readExclusionList, readListState),
    handle(queueRoutes.list, (ctx, { query }) => listQueue(ctx, query)),
    handle(queueRoutes.read, (ctx, { params }) => readReview(ctx, params.id)),
    handle(queueRoutes.approve, async (ctx, { params, body }) =>
      nextAfter(ctx, await approveItem(ctx, params.id, body.revision)),
    ),
    handle(queueRoutes.reject, async (ctx, { params, body }) =>
      nextAfter(ctx, await rejectItem(ctx, params.id, body.revision, body.reason)),
    ),
  ],
  jobs: [checkNpiLater, downloadListLater, screenPacketsLater, announceExclusion],
  sweeps: [sweepLicences, retryRegistry, downloadListWhenDue, screenDuePackets],
  readings: [listAge],
  reactions: [onEvent(accountDeleted, erasePacket)],
  fileAccess: {
    submittedDocument: async (_ctx, actor) => actor.role === 'operator',
    approvedDocument: mayReadApprovedDocument,
  },
  countWaiting: async (ctx, actor) =>
    actor.role === 'operator' ? { Queue: await countQueue(ctx) } : {},
};
