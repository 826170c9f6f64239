import { and, eq, sql } from 'drizzle-orm';
import type { NewMessage, Side, ThreadEntry } from '@/types/chat';
import type { Party } from '../platform/actor';
import type { Context } from '../platform/context';
import type { Queryable } from '../platform/database';
import { found, refused } from '../platform/problems';
import { spend } from '../platform/rateLimit';
import { closedBecause, readableBy } from './access';
import { entryValues, prepareAppend, type AppendStatement } from './appendEntry';
import { attachToConversation } from './attachments';
import { entryFor, selectEntries } from './entries';
import { conversations, threadEntries } from './tables';

const messageLimit = { what: 'messages', max: 120, minutes: 1 };

/** Building and planning the statement would cost more than running it, so each handle keeps it. */
const statements = new WeakMap<Queryable, Partial<Record<Side, AppendStatement>>>();

function statementFor(db: Queryable, role: Side): AppendStatement {
  const kept = statements.get(db) ?? {};
  statements.set(db, kept);
  if (kept[role]) return kept[role];
  const anySender = {
    role,
    userId: sql.placeholder('senderId'),
    facilityId: sql.placeholder('facilityId'),
  } as unknown as Party;
  const which = and(eq(conversations.id, sql.placeholder('conversationId')), readableBy(anySender));
  return (kept[role] = prepareAppend(
    db,
    `append_${role}_message`,
    which,
    closedBecause(anySender),
  ));
}

async function store(
  ctx: Context,
  sender: Party,
  message: NewMessage,
): Promise<ThreadEntry | undefined> {
  const { userId: senderId, role, facilityId } = sender;
  const { conversationId, clientId, attachmentRef } = message;
  const untoldSide = role === 'facility' ? 'radiologist' : 'facility';
  const values = entryValues(ctx, { ...message, senderId, senderSide: role, untoldSide });
  const result = found(
    await statementFor(ctx.db, role).execute({ ...values, facilityId }),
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
