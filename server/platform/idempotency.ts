import { and, eq, lt } from 'drizzle-orm';
import { before } from './clock';
import type { Context } from './context';
import { only } from './database';
import { keyedHash } from './hash';
import { changedMeanwhile } from './problems';
import { idempotencyRecords } from './tables';

interface Attempt {
  userId: string;
  key: string;
  request: unknown;
}

/** Runs a write once for its key, inside its transaction, and gives repeats the first reply. */
export async function once(
  ctx: Context,
  attempt: Attempt,
  write: () => Promise<unknown>,
): Promise<unknown> {
  const { userId, key } = attempt;
  const requestHash = keyedHash(ctx.settings.secretKey, JSON.stringify(attempt.request));
  const thisRecord = and(eq(idempotencyRecords.userId, userId), eq(idempotencyRecords.key, key));
  // A concurrent repeat waits at this insert until the first attempt commits or rolls back.
  const claimed = await ctx.db
    .insert(idempotencyRecords)
    .values({ userId, key, requestHash, createdAt: ctx.clock.realNow() })
    .onConflictDoNothing()
    .returning({ key: idempotencyRecords.key });

  if (claimed.length === 0) {
    const earlier = only(await ctx.db.select().from(idempotencyRecords).where(thisRecord));
    if (earlier.requestHash === requestHash) return earlier.reply;
    throw changedMeanwhile('That Idempotency-Key was used for another request. Send a new key.');
  }
  const reply = await write();
  await ctx.db.update(idempotencyRecords).set({ reply }).where(thisRecord);
  return reply;
}

export async function forgetOldReplies(ctx: Context): Promise<void> {
  const cutoff = before(ctx.clock.realNow(), { days: 1 });
  await ctx.db.delete(idempotencyRecords).where(lt(idempotencyRecords.createdAt, cutoff));
}
