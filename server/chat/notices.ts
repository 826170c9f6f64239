import { and, eq, inArray, lte, type SQL } from 'drizzle-orm';
import { sides, type Side } from '@/types/chat';
import type { Instant } from '@/types/fields';
import { facilities, radiologists } from '../accounts/tables';
import { applications } from '../applications/tables';
import { before } from '../platform/clock';
import type { Context } from '../platform/context';
import { notify, type Notice } from '../platform/notify';
import { postings } from '../postings/tables';
import { isShownToFacility, withItsApplication } from './access';
import { conversations } from './tables';

/** After a notice, further messages wait this long and then share one, if still unread. */
const quietPeriod = { minutes: 15 };

export function isInQuietPeriod(ctx: Context, toldAt: Instant | null): boolean {
  return toldAt !== null && toldAt > before(ctx.clock.now(), quietPeriod);
}

/** Tells one side of these conversations that there is something new, never what it says. */
export async function tellSide(ctx: Context, side: Side, which: SQL | undefined): Promise<void> {
  const told = await ctx.db
    .update(conversations)
    .set({ untoldSide: null, [`${side}ToldAt`]: ctx.clock.now() })
    .where(which)
    .returning({ id: conversations.id });
  if (told.length === 0) return;
  const ids = told.map(({ id }) => id);
  const rows = await ctx.db
    .select({
      id: conversations.id,
      facilityId: applications.facilityId,
      userId: applications.radiologistId,
      from: side === 'facility' ? radiologists.fullName : facilities.name,
      jobTitle: postings.title,
    })
    .from(conversations)
    .innerJoin(applications, withItsApplication)
    .innerJoin(postings, eq(postings.id, applications.postingId))
    .innerJoin(facilities, eq(facilities.id, applications.facilityId))
    .innerJoin(radiologists, eq(radiologists.userId, applications.radiologistId))
    .where(and(inArray(conversations.id, ids), isShownToFacility));
  await notify(
    ctx,
    ...rows.map(({ id, facilityId, userId, from, jobTitle }): Notice => ({
      to: side === 'facility' ? { facilityId } : { userId },
      topic: 'messages',
      title: `New message from ${from}`,
      body: `Open your conversation about ${jobTitle} to read it.`,
      opens: ['Conversation', { id }],
    })),
  );
}

export async function tellOfUnreadMessages(ctx: Context): Promise<void> {
  for (const side of sides) {
    const isDue = and(
      eq(conversations.untoldSide, side),
      lte(conversations[`${side}ToldAt`], before(ctx.clock.now(), quietPeriod)),
    );
    await ctx.transaction(() => tellSide(ctx, side, isDue));
  }
}
