import { and, eq, sql } from 'drizzle-orm';
import type { NewMessage, ThreadEntry } from '@/types/chat';
import type { Side } from '@/types/vocabulary';
import type { Party } from '../platform/actor';
import type { Context } from '../platform/context';
import { prepared } from '../platform/prepared';
import { found, refused } from '../platform/problems';
import { spend } from '../platform/rateLimit';
import { closedBecause, readableBy } from './access';
import { appendEntry, entryValues } from './appendEntry';
import { attachToConversation } from './attachments';
import { entryFor, selectEntries } from './entries';
import { conversations, threadEntries } from './tables';

const messageLimit = { what: 'messages', max: 120, minutes: 1 };

const appendMessage = prepared((db, role: Side) => {
  const given = sql.placeholder;
  const sender = { role, userId: given('userId'), facilityId: given('facilityId') };
  const which = and(eq(conversations.id, given('conversationId')), readableBy(sender));
  return appendEntry(db, given, which, closedBecause(sender));
});

async function store(
  ctx: Context,
  sender: Party,
  message: NewMessage,
): Promise<ThreadEntry | undefined> {
  const { userId: senderId, role } = sender;
  const { conversationId, clientId, attachmentRef } = message;
  const untoldSide = role === 'facility' ? 'radiologist' : 'facility';
  const values = entryValues(ctx, { ...message, senderId, senderSide: role, untoldSide });
  const result = found(
    await appendMessage(ctx, role).execute({ ...sender, ...values, conversationId }),
    'conversation',
  );
  if (result.isStored) {
    if (attachmentRef) await attachToConversation(ctx, sender, attachmentRef, conversationId);
    return undefined;
  }
  const [earlier] = await selectEntries(
    ctx.db,
    and(
      eq(threadEntries.senderId, senderId),
      eq(threadEntries.clientId, clientId),
      eq(threadEntries.conversationId, conversationId),
    ),
  );
  if (earlier) return entryFor(role, earlier);
  throw refused(result.closedBecause ?? 'This clientId was used in another conversation.');
}

/** Stores a message once. For a `clientId` that is already stored, it gives that earlier message. */
export async function sendMessage(
  ctx: Context,
  sender: Party,
  message: NewMessage,
): Promise<ThreadEntry | undefined> {
  await spend(ctx, messageLimit, sender.userId);
  // Text alone is one statement, which needs no transaction around it.
  return message.attachmentRef
    ? ctx.transaction(() => store(ctx, sender, message))
    : store(ctx, sender, message);
}
