import { and, count, eq, lte, sql, type SQL } from 'drizzle-orm';
import type { TabCounts } from '@/types/tabCounts';
import { applications } from '../applications/tables';
import type { Actor, Party } from '../platform/actor';
import type { Context } from '../platform/context';
import { only } from '../platform/database';
import { isParty, readableBy, requireConversation, withItsApplication } from './access';
import { sendSignal } from './signals';
import { conversations, readMarks, threadEntries } from './tables';

/** The other side's messages after this person's own mark: each colleague has their own. */
function isUnreadBy({ role }: Party): SQL {
  return sql`${threadEntries.conversationId} = ${conversations.id}
    and ${threadEntries.senderSide} <> ${role}
    and ${readMarks.latestForThem} > ${readMarks.sequence} and ${threadEntries.sequence} > ${readMarks.sequence}`;
}

export function withMarkOf({ userId }: Party): SQL | undefined {
  return and(eq(readMarks.userId, userId), eq(readMarks.conversationId, conversations.id));
}

/** For conversations left-joined `withMarkOf` the party. */
export function unreadCountFor(party: Party): SQL<number> {
  return sql`(select count(*)::int from ${threadEntries} where ${isUnreadBy(party)})`;
}

export async function countUnread(ctx: Context, actor: Actor): Promise<TabCounts> {
  if (!isParty(actor)) return {};
  return only(
    await ctx.db
      .select({ Conversations: count() })
      .from(conversations)
      .innerJoin(applications, withItsApplication)
      .innerJoin(readMarks, withMarkOf(actor))
      .innerJoin(threadEntries, isUnreadBy(actor))
      .where(readableBy(actor)),
  );
}

export async function markRead(
  ctx: Context,
  party: Party,
  conversationId: string,
  upTo = Infinity,
): Promise<void> {
  const { lastSequence } = await requireConversation(ctx, party, conversationId);
  const sequence = Math.min(upTo, lastSequence);
  await ctx.transaction(async () => {
    // Whoever has caught up is owed no notice, and hears of the next message without a quiet period.
    await ctx.db
      .update(conversations)
      .set({
        untoldSide: sql`nullif(${conversations.untoldSide}, ${party.role})`,
        [`${party.role}ToldAt`]: null,
      })
      .where(and(eq(conversations.id, conversationId), lte(conversations.lastSequence, sequence)));
    await ctx.db
      .insert(readMarks)
      .values({ userId: party.userId, conversationId, sequence })
      .onConflictDoUpdate({
        target: [readMarks.userId, readMarks.conversationId],
        set: { sequence: sql`greatest(${readMarks.sequence}, excluded.sequence)` },
      });
    await sendSignal(ctx, { kind: 'conversation.read', to: [party.userId] });
  });
}

export async function forgetReadMarks(ctx: Context, { userId }: { userId: string }): Promise<void> {
  await ctx.db.delete(readMarks).where(eq(readMarks.userId, userId));
}
