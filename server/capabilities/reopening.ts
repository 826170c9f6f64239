import { reopeningRoutes } from '@/types/reopening';
import { profileChanged } from '../accounts/events';
import { handle, type Capability } from '../platform/capability';
import { onEvent } from '../platform/events';
import { previewProfile, reopenChecks } from '../verification/profileChanges';
import { listDecided, reopenDecision } from '../verification/reopenDecision';

export const reopening: Capability = {
  routes: [
    handle(reopeningRoutes.listDecided, (ctx, { query }) => listDecided(ctx, query)),
    handle(reopeningRoutes.reopen, async (ctx, { params, body }) => {
      await reopenDecision(ctx, params.id, body.revision, body.reason);
      return {};
    }),
    handle(
      reopeningRoutes.previewProfile,
      async (ctx, { actor, body }) => ({ reopens: await previewProfile(ctx, actor.userId, body) }),
      { unmanaged: true },
    ),
  ],
  reactions: [onEvent(profileChanged, reopenChecks)],
};
