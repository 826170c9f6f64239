import { draftRoutes } from '@/types/postingDrafts';
import { postingRoutes } from '@/types/postings';
import { accountDeleted } from '../accounts/events';
import { handle, type Capability } from '../platform/capability';
import { onEvent } from '../platform/events';
import type { RateLimit } from '../platform/rateLimit';
import { handleShown } from '../platform/shown';
import { mayReadPosting } from '../postings/attachments';
import {
  deleteDrafts,
  forgetDraftAuthor,
  listDrafts,
  readDraft,
  saveDraft,
} from '../postings/drafts';
import { lastFacts, listSites } from '../postings/facilityFacts';
import { mountPublicPage } from '../postings/publicPage';
import { lockOwnPosting, readPosting } from '../postings/readPosting';
import { createPosting, deletePosting, duplicatePosting } from '../postings/savePosting';
import { listOwnPostings } from '../views/ownPostings';
import { detailOf } from '../views/postingDetail';
import * as shown from '../views/shownRecords';
import { closeEndedPostings, closePosting } from '../workflows/closePosting';
import { repostPosting, revisePosting } from '../workflows/revisePosting';
import { markApplicantsSeen } from '../workflows/seenApplicants';

const newPostings: RateLimit = { what: 'new postings', max: 200, minutes: 60 };
const edits: RateLimit = { what: 'edits to postings', max: 200, minutes: 60 };

export const postings: Capability = {
  changes: ['postings'],
  routes: [
    handle(
      postingRoutes.create,
      (ctx, { actor, body }) => createPosting(ctx, actor.facilityId, body),
      { limit: newPostings },
    ),
    handle(postingRoutes.listOwn, (ctx, { actor, query }) =>
      listOwnPostings(ctx, actor.facilityId, query),
    ),
    handle(postingRoutes.read, async (ctx, { actor, params }) =>
      detailOf(ctx, actor, await readPosting(ctx, actor, params.id)),
    ),
    handle(
      postingRoutes.edit,
      async (ctx, { actor, params, body }) => {
        const posting = await lockOwnPosting(ctx, actor, params.id);
        return revisePosting(ctx, posting, body);
      },
      { limit: edits },
    ),
    handleShown(postingRoutes.close, shown.closing, async (ctx, { actor, params }) =>
      closePosting(ctx, await lockOwnPosting(ctx, actor, params.id), actor.userId),
    ),
    handleShown(
      postingRoutes.duplicate,
      shown.ownPosting,
      async (ctx, { actor, params, body }) => {
        const posting = await lockOwnPosting(ctx, actor, params.id);
        return duplicatePosting(ctx, posting, body);
      },
      { limit: newPostings },
    ),
    handleShown(
      postingRoutes.repost,
      shown.closing,
      async (ctx, { actor, params, body }) => {
        const posting = await lockOwnPosting(ctx, actor, params.id);
        return repostPosting(ctx, posting, body, actor.userId);
      },
      { limit: newPostings },
    ),
    handleShown(postingRoutes.remove, shown.ownPosting, async (ctx, { actor, params }) => {
      await deletePosting(ctx, await lockOwnPosting(ctx, actor, params.id));
      return {};
    }),
    handle(postingRoutes.markApplicantsSeen, async (ctx, { actor, params }) =>
      markApplicantsSeen(ctx, await lockOwnPosting(ctx, actor, params.id)),
    ),

    handle(draftRoutes.list, async (ctx, { actor }) => ({
      items: await listDrafts(ctx, actor.facilityId),
      nextCursor: null,
    })),
    handle(draftRoutes.read, (ctx, { actor, params }) =>
      readDraft(ctx, actor.facilityId, params.id),
    ),
    // Sent at every pause in the typing, and safe to repeat: no audit entry and no stored reply.
    handle(
      draftRoutes.save,
      async (ctx, { actor, params, body }) => {
        await saveDraft(ctx, actor, params.id, body);
        return {};
      },
      { unmanaged: true },
    ),
    handle(draftRoutes.remove, async (ctx, { actor, params }) => {
      await deleteDrafts(ctx, actor.facilityId, params.id);
      return {};
    }),
    handle(draftRoutes.facilityFacts, async (ctx, { actor }) => ({
      facts: await lastFacts(ctx, actor.facilityId),
      sites: await listSites(ctx, actor.facilityId),
    })),
  ],
  fileAccess: { posting: mayReadPosting },
  reactions: [onEvent(accountDeleted, forgetDraftAuthor)],
  mount: mountPublicPage,
  sweeps: [closeEndedPostings],
};
