import { and, eq, inArray, lt, ne } from 'drizzle-orm';
import { before } from '../platform/clock';
import type { Context } from '../platform/context';
import { recordFault, recordingFault, type DeliveryError } from '../platform/deliveryFaults';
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
export async function readPushReceipts(ctx: Context): Promise<void> {
  const due = await ctx.db
    .select()
    .from(pushTickets)
    .where(lt(pushTickets.sentAt, before(ctx.clock.now(), { minutes: 15 })))
    .limit(3000);
  if (due.length === 0) return;
  const ticketIds = due.map(({ id }) => id);
  const failed = await recordingFault(ctx, ctx.push.findFailed(ticketIds));
  const byCause = new Map<string, [fault: DeliveryError, times: number]>();
  for (const fault of failed.values()) {
    if (fault === 'dead token') continue;
    byCause.set(fault.message, [fault, (byCause.get(fault.message)?.[1] ?? 0) + 1]);
  }
  for (const [fault, times] of byCause.values()) {
    ctx.log.error({ err: fault, times }, 'Pushes were not delivered');
    await recordFault(ctx, fault, times);
  }
  await ctx.db.delete(pushTokens).where(
    inArray(
      pushTokens.token,
      due.filter(({ id }) => failed.get(id) === 'dead token').map(({ token }) => token),
    ),
  );
  await ctx.db.delete(pushTickets).where(inArray(pushTickets.id, ticketIds));
}
