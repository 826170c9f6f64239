import { and, eq, inArray, lt, ne } from 'drizzle-orm';
import { before } from '../platform/clock';
import type { Context } from '../platform/context';
import { pushTickets, pushTokens } from './tables';

/** A phone's token moves to whoever signed in on it last. */
export async function registerPushToken(
  ctx: Context,
  sessionId: string,
  token: string,
): Promise<void> {
  await ctx.db
    .delete(pushTokens)
    .where(and(eq(pushTokens.sessionId, sessionId), ne(pushTokens.token, token)));
  await ctx.db.update(pushTokens).set({ sessionId }).where(eq(pushTokens.token, token));
  await ctx.db.insert(pushTokens).values({ token, sessionId }).onConflictDoNothing();
}

/** Receipts are ready a quarter of an hour after their push. */
export async function dropDeadTokens(ctx: Context): Promise<void> {
  const due = await ctx.db
    .select()
    .from(pushTickets)
    .where(lt(pushTickets.sentAt, before(ctx.clock.now(), { minutes: 15 })))
    .limit(3000);
  if (due.length === 0) return;
  const ticketIds = due.map(({ id }) => id);
  const dead = new Set(await ctx.push.findDead(ticketIds));
  await ctx.db.delete(pushTokens).where(
    inArray(
      pushTokens.token,
      due.filter(({ id }) => dead.has(id)).map(({ token }) => token),
    ),
  );
  await ctx.db.delete(pushTickets).where(inArray(pushTickets.id, ticketIds));
}
