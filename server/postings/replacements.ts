import { and, eq, type SQL } from 'drizzle-orm';
import { maxOpenings } from '@/types/postings';
import type { Context } from '../platform/context';
import { only } from '../platform/database';
import { reopenWith } from './postingLife';
import { lockLatestOf, lockPosting, type PostingRow } from './readPosting';
import { freeReplacements } from './replacementTables';
import { isOfSameJob, lockJob } from './sameJob';

// Each write here holds all of the job's postings, so the lock of any one serves a reader.

function unusedOn(postingId: string): SQL | undefined {
  return and(
    isOfSameJob(freeReplacements.postingId, postingId),
    eq(freeReplacements.status, 'unused'),
  );
}

export async function hasFreeReplacement(
  ctx: Context,
  posting: Pick<PostingRow, 'id' | 'type'>,
): Promise<boolean> {
  if (posting.type !== 'permanent') return false;
  return (await ctx.db.$count(freeReplacements, unusedOn(posting.id))) > 0;
}

export async function grantReplacement(ctx: Context, posting: PostingRow): Promise<string> {
  await lockJob(ctx, posting.id);
  const granted = { postingId: posting.id, status: 'unused' } as const;
  return only(await ctx.db.insert(freeReplacements).values(granted).returning()).id;
}

/** Uses the job's oldest one. A free offer is only ever live while there is one. */
export async function spendReplacement(
  ctx: Context,
  postingId: string,
  offerId: string,
): Promise<void> {
  await lockJob(ctx, postingId);
  const { id } = only(
    await ctx.db
      .select()
      .from(freeReplacements)
      .where(unusedOn(postingId))
      .orderBy(freeReplacements.position)
      .limit(1),
  );
  await ctx.db
    .update(freeReplacements)
    .set({ status: 'used', usedByOfferId: offerId, postingId })
    .where(eq(freeReplacements.id, id));
}

/**
 * Undoes a free placement whose agreement was cancelled, and gives the posting that has the
 * replacement again, locked. Null if the placement was not a free one.
 */
export async function restoreReplacement(
  ctx: Context,
  { offerId, postingId }: { offerId: string; postingId: string },
): Promise<PostingRow | null> {
  const wasUsed = eq(freeReplacements.usedByOfferId, offerId);
  const [used] = await ctx.db.select().from(freeReplacements).where(wasUsed);
  if (!used) return null;
  await lockJob(ctx, used.postingId);
  const holder = await lockLatestOf(ctx, await lockPosting(ctx, used.postingId));
  await ctx.db
    .update(freeReplacements)
    .set({ status: 'unused', usedByOfferId: null })
    .where(wasUsed);
  // A repost by release 1.0.0 does not count the earlier posting's hires, so the place stays behind there.
  const isStranded =
    (await lockLatestOf(ctx, await lockPosting(ctx, postingId))).status === 'closed';
  const canPlace = holder.type === 'permanent' && holder.status !== 'closed';
  if (isStranded && canPlace && holder.openings < maxOpenings)
    await reopenWith(ctx, holder, holder.openings + 1);
  return holder;
}

/** Gives one up for a credit. False if it was used. */
export async function giveUpReplacement(
  ctx: Context,
  postingId: string,
  id: string,
): Promise<boolean> {
  await lockJob(ctx, postingId);
  const givenUp = await ctx.db
    .update(freeReplacements)
    .set({ status: 'credited' })
    .where(and(eq(freeReplacements.id, id), unusedOn(postingId)))
    .returning();
  return givenUp.length > 0;
}
