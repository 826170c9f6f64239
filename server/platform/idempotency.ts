import { and, eq, lt, type SQL } from 'drizzle-orm';
import { before } from './clock';
import type { Context } from './context';
import { only } from './database';
import { keyedHash } from './hash';
import { changedMeanwhile } from './problems';
import { statement, type Given, type OrGiven } from './statement';
import { idempotencyRecords } from './tables';

interface Attempt {
  userId: string;
  key: string;
  request: unknown;
}

type RecordKey = Pick<Attempt, 'userId' | 'key'>;

function hasKey({ userId, key }: OrGiven<RecordKey>): SQL | undefined {
  return and(eq(idempotencyRecords.userId, userId), eq(idempotencyRecords.key, key));
}

const claim = statement((db, record: Given<typeof idempotencyRecords.$inferInsert>) =>
  db
    .insert(idempotencyRecords)
    .values(record)
    .onConflictDoNothing()
    .returning({ key: idempotencyRecords.key }),
);

const storeReply = statement((db, given: Given<RecordKey & { reply: unknown }>) =>
  db.update(idempotencyRecords).set({ reply: given.reply }).where(hasKey(given)),
);

/** Runs a write once for its key, inside its transaction, and gives repeats the first reply. */
export async function once(
  ctx: Context,
  attempt: Attempt,
  write: () => Promise<unknown>,
): Promise<unknown> {
  const { userId, key } = attempt;
  const requestHash = keyedHash(ctx.settings.secretKey, JSON.stringify(attempt.request));
  // A concurrent repeat waits at this insert until the first attempt commits or rolls back.
  const claimed = await claim(ctx, { userId, key, requestHash, createdAt: ctx.clock.realNow() });
  if (claimed.length === 0) {
    const earlier = only(await ctx.db.select().from(idempotencyRecords).where(hasKey(attempt)));
    if (earlier.requestHash === requestHash) return earlier.reply;
    throw changedMeanwhile('That Idempotency-Key was used for another request. Send a new key.');
  }
  const reply = await write();
  await ctx.database.sendAhead(storeReply(ctx, { userId, key, reply }));
  return reply;
}

export async function forgetOldReplies(ctx: Context): Promise<void> {
  const cutoff = before(ctx.clock.realNow(), { days: 1 });
  await ctx.db.delete(idempotencyRecords).where(lt(idempotencyRecords.createdAt, cutoff));
}
