import { coverRoutes } from '@/types/cover';
import { lockOwnAgreement } from '../agreements/agreements';
import { reopenPlace } from '../agreements/releasePlace';
import { handle, type Capability } from '../platform/capability';
import { readPostingCover } from '../views/postingCover';

export const cover: Capability = {
  changes: ['agreements', 'postings'],
  routes: [
    handle(coverRoutes.read, (ctx, { actor, params }) => readPostingCover(ctx, actor, params.id)),
    handle(coverRoutes.reopenPlace, async (ctx, { actor, params }) =>
      reopenPlace(ctx, await lockOwnAgreement(ctx, actor, params.id)),
    ),
  ],
};
