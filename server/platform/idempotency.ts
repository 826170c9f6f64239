import { and, arrayOverlaps, eq, lt, or } from 'drizzle-orm';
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

const idOrAddress = /^(?:[\da-f-]{36}|[^\s@]{1,254}@\S{1,254})$/;

function mentionsIn(value: unknown, field = ''): string[] {
  if (typeof value === 'string')
    return field.endsWith('Name') || idOrAddress.test(value) ? [value] : [];
  return Object.entries(value ?? {}).flatMap(([name, part]) => mentionsIn(part, name));
}

/** Runs a write once for its key, inside its transaction, and gives repeats the first reply. */
export async function once(
  ctx: Context,
  attempt: Attempt,
  write: () => Promise<unknown>,
): Promise<unknown> {
  const { userId, key } = attempt;
  const requestHash = keyedHash(ctx.settings.secretKey, JSON.stringify(attempt.request));
  const hasKey = and(eq(idempotencyRecords.userId, userId), eq(idempotencyRecords.key, key));
  // A concurrent repeat waits at this insert until the first attempt commits or rolls back.
  const claimed = await ctx.db
    .insert(idempotencyRecords)
    .values({ userId, key, requestHash, createdAt: ctx.clock.realNow() })
    .onConflictDoNothing()
    .returning();
  if (claimed.length === 0) {
    const earlier = only(await ctx.db.select().from(idempotencyRecords).where(hasKey));
    if (earlier.requestHash === requestHash) return earlier.reply;
    throw changedMeanwhile('That Idempotency-Key was used for another request. Send a new key.');
  }
  const reply = await write();
  await ctx.db
    .update(idempotencyRecords)
    .set({ reply, mentions: [...new Set(mentionsIn(reply))] })
    .where(hasKey);
  return reply;
}

export async function forgetOldReplies(ctx: Context): Promise<void> {
  const cutoff = before(ctx.clock.realNow(), { days: 1 });
  await ctx.db.delete(idempotencyRecords).where(lt(idempotencyRecords.createdAt, cutoff));
}

/**
 * Erases a user's stored replies, and others' that mention one of the traces. Others' keys stay
 * taken, so that repeating one of those requests is refused and not run again.
 */
export async function eraseReplies(ctx: Context, userId: string, traces: string[]): Promise<void> {
  const isOwn = eq(idempotencyRecords.userId, userId);
  const mentionsThem = arrayOverlaps(idempotencyRecords.mentions, traces);
  // In one order, since colleagues and namesakes are in each other's replies and may leave at once.
  await ctx.db
    .select({ key: idempotencyRecords.key })
    .from(idempotencyRecords)
    .where(or(isOwn, mentionsThem))
    .orderBy(idempotencyRecords.userId, idempotencyRecords.key)
    .for('update');
  await ctx.db.delete(idempotencyRecords).where(isOwn);
  await ctx.db
    .update(idempotencyRecords)
    .set({ reply: null, mentions: null, requestHash: '' })
    .where(mentionsThem);
}
