import { and, eq } from 'drizzle-orm';
import type { NewMessage, ThreadEntry } from '@/types/chat';
import { applications } from '../applications/tables';
import type { Party } from '../platform/actor';
import type { Context } from '../platform/context';
import { found, refused } from '../platform/problems';
import { spend } from '../platform/rateLimit';
import { closedBecause, readableBy, withItsApplication } from './access';
import { appendColumns, appendEntry } from './appendEntry';
import { attachToConversation } from './attachments';
import { entryFor, selectEntries } from './entries';
import { isInQuietPeriod, tellSide } from './notices';
import { conversations, threadEntries } from './tables';

const messageLimit = { what: 'messages', max: 120, minutes: 1 };

/** Stores a message once. For a `clientId` that is already stored, it gives that earlier message. */
export function sendMessage(
  ctx: Context,
  sender: Party,
  { conversationId, clientId, body, attachmentRef }: NewMessage,
): Promise<ThreadEntry | undefined> {
  const otherSide = sender.role === 'facility' ? 'radiologist' : 'facility';
  const isThisOne = eq(conversations.id, conversationId);
  const findEarlier = async (): Promise<ThreadEntry | undefined> => {
    const [row] = await selectEntries(
      ctx.db,
      and(
        eq(threadEntries.senderId, sender.userId),
        eq(threadEntries.clientId, clientId),
        eq(threadEntries.conversationId, conversationId),
      ),
    );
    return row && entryFor(sender.role, row);
  };

  return ctx.transaction(async () => {
    await spend(ctx, messageLimit, sender.userId);
    const conversation = found(
      await ctx.db
        .select({
          ...appendColumns,
          toldAt: conversations[`${otherSide}ToldAt`],
          closedBecause: closedBecause(sender),
        })
        .from(conversations)
        .innerJoin(applications, withItsApplication)
        .where(and(isThisOne, readableBy(sender)))
        .for('no key update', { of: conversations }),
      'conversation',
    );
    const content = {
      senderId: sender.userId,
      senderSide: sender.role,
      clientId,
      body,
      attachmentRef,
    };
    if (conversation.closedBecause || !(await appendEntry(ctx, conversation, content, otherSide))) {
      const earlier = await findEarlier();
      if (earlier) return earlier;
      throw refused(
        conversation.closedBecause ?? 'This clientId was used in another conversation.',
      );
    }
    if (attachmentRef) await attachToConversation(ctx, sender, attachmentRef, conversationId);
    if (!isInQuietPeriod(ctx, conversation.toldAt)) await tellSide(ctx, otherSide, isThisOne);
    return undefined;
  });
}
