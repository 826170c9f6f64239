import { randomUUID } from 'node:crypto';
import { eq, sql } from 'drizzle-orm';
import type { Side } from '@/types/chat';
import type { HiringStep } from '@/types/hiringSteps';
import { applications } from '../applications/tables';
import type { Context } from '../platform/context';
import { withItsApplication } from './access';
import { signalling } from './signals';
import { conversations, threadEntries } from './tables';

/** What to select, under the conversation's row lock, before appending to it. */
export const appendColumns = {
  id: conversations.id,
  lastSequence: conversations.lastSequence,
  facilityId: applications.facilityId,
  radiologistId: applications.radiologistId,
};

interface Locked {
  id: string;
  lastSequence: number;
  facilityId: string;
  radiologistId: string;
}

type Content = Omit<typeof threadEntries.$inferInsert, 'conversationId' | 'sequence' | 'sentAt'>;

/**
 * The lock makes sequence order and commit order the same, and so the order of delivery.
 * Gives false, having changed nothing, when the sender has used this `clientId` before.
 */
export async function appendEntry(
  ctx: Context,
  conversation: Locked,
  content: Content,
  untoldSide?: Side,
): Promise<boolean> {
  const entryId = randomUUID();
  const sequence = conversation.lastSequence + 1;
  const sentAt = ctx.clock.now();
  const stored = await ctx.db
    .insert(threadEntries)
    .values({ ...content, id: entryId, conversationId: conversation.id, sequence, sentAt })
    .onConflictDoNothing({ target: [threadEntries.senderId, threadEntries.clientId] })
    .returning({ id: threadEntries.id });
  if (stored.length === 0) return false;
  const to = [conversation.facilityId, conversation.radiologistId];
  await ctx.db
    .update(conversations)
    .set({ position: sql`default`, lastSequence: sequence, lastMessageAt: sentAt, untoldSide })
    .where(eq(conversations.id, conversation.id))
    .returning({ signalled: signalling({ kind: 'entry', to, entryId }) });
  return true;
}

export async function recordStep(
  ctx: Context,
  { applicationId, step }: { applicationId: string; step: HiringStep },
): Promise<void> {
  const [conversation] = await ctx.db
    .select(appendColumns)
    .from(conversations)
    .innerJoin(applications, withItsApplication)
    .where(eq(conversations.applicationId, applicationId))
    .for('no key update', { of: conversations });
  if (!conversation) throw new Error('Open the conversation before announcing a step in it.');
  await appendEntry(ctx, conversation, { step });
}
