import { chatRoutes } from '@/types/chat';
import { accessEnded, accountDeleted } from '../accounts/events';
import { hiringStepTaken } from '../applications/events';
import { recordStep } from '../chat/appendEntry';
import { mayReadAttachments } from '../chat/attachments';
import { listConversations, readConversation } from '../chat/conversations';
import { listMessages, listThread } from '../chat/entries';
import { tellOfUnreadMessages } from '../chat/notices';
import { sendSignal, signalRefresh } from '../chat/signals';
import { mountSocket } from '../chat/socket/mountSocket';
import { countUnread, forgetReadMarks, markRead } from '../chat/unread';
import { handle, type Capability } from '../platform/capability';
import { onEvent } from '../platform/events';
import { screensOutdated } from '../platform/notify';
import { jobChanged } from '../postings/events';
import { readJobSummaries } from '../views/feed/jobs';

export const chat: Capability = {
  routes: [
    handle(chatRoutes.list, (ctx, { actor, query }) => listConversations(ctx, actor, query)),
    handle(chatRoutes.read, (ctx, { actor, params }) => readConversation(ctx, actor, params.id)),
    handle(chatRoutes.listMessages, (ctx, { actor, params, query }) =>
      listMessages(ctx, actor, params.id, query),
    ),
    handle(chatRoutes.listThread, (ctx, { actor, params, query }) =>
      listThread(ctx, actor, params.id, query),
    ),
    // Safe to repeat, and too frequent for the audit trail.
    handle(
      chatRoutes.markRead,
      async (ctx, { actor, params, body }) => {
        await markRead(ctx, actor, params.id, body.sequence);
        return {};
      },
      { unmanaged: true },
    ),
  ],
  reactions: [
    onEvent(hiringStepTaken, recordStep),
    onEvent(screensOutdated, signalRefresh),
    onEvent(jobChanged, (ctx, { id, isNew }) => sendSignal(ctx, { kind: 'job', id, isNew })),
    onEvent(accessEnded, (ctx, { userId, sessionId }) =>
      sendSignal(ctx, { kind: 'accessEnded', to: [userId], sessionId }),
    ),
    onEvent(accountDeleted, forgetReadMarks),
  ],
  sweeps: [tellOfUnreadMessages],
  fileAccess: { conversation: mayReadAttachments },
  countWaiting: countUnread,
  mount: (app, ctx) => mountSocket(app, ctx, (ids) => readJobSummaries(ctx, ids)),
};
