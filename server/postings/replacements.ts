import { and, eq, type SQL } from 'drizzle-orm';
import { maxOpenings } from '@/types/postings';
import type { Context } from '../platform/context';
import { only } from '../platform/database';
import { reopenWith, requireNotTakenDown } from './postingLife';
import { lockLatestOf, lockPosting, type PostingRow } from './readPosting';
import { freeReplacements } from './replacementTables';

// Each write here needs the replacement's posting locked.

function unusedOn(postingId: string): SQL | undefined {
  return and(eq(freeReplacements.postingId, postingId), eq(freeReplacements.status, 'unused'));
}

export async function hasFreeReplacement(
  ctx: Context,
  posting: Pick<PostingRow, 'id' | 'type'>,
): Promise<boolean> {
  if (posting.type !== 'permanent') return false;
  return (await ctx.db.$count(freeReplacements, unusedOn(posting.id))) > 0;
}

/** For a posting whose leaver's place is released. Other openings that the facility closed stay closed. */
export async function grantReplacement(ctx: Context, posting: PostingRow): Promise<string> {
  requireNotTakenDown(posting);
  if (posting.status === 'closed') await reopenWith(ctx, posting, posting.openingsTaken + 1);
  const granted = { postingId: posting.id, status: 'unused' } as const;
  return only(await ctx.db.insert(freeReplacements).values(granted).returning()).id;
}

/** Uses the posting's oldest one. A free offer is only ever live while there is one. */
export async function spendReplacement(
  ctx: Context,
  postingId: string,
  offerId: string,
): Promise<void> {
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
    .set({ status: 'used', usedByOfferId: offerId })
    .where(eq(freeReplacements.id, id));
}

/** Locks the posting that holds a replacement, which a repost may change while this waits. */
async function lockHolder(ctx: Context, which: SQL): Promise<PostingRow | null> {
  let locked: PostingRow | null = null;
  for (;;) {
    const [replacement] = await ctx.db.select().from(freeReplacements).where(which);
    if (!replacement || replacement.postingId === locked?.id) return locked;
    locked = await lockPosting(ctx, replacement.postingId);
  }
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
  const holder = await lockHolder(ctx, wasUsed);
  if (!holder) return null;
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

/** Used ones move too, since cancelling their agreement makes them unused again. */
export async function moveReplacements(ctx: Context, fromId: string, toId: string): Promise<void> {
  await ctx.db
    .update(freeReplacements)
    .set({ postingId: toId })
    .where(eq(freeReplacements.postingId, fromId));
}

/** Gives one up for a credit. False if it was used, or has moved to another posting. */
export async function giveUpReplacement(
  ctx: Context,
  postingId: string,
  id: string,
): Promise<boolean> {
  const givenUp = await ctx.db
    .update(freeReplacements)
    .set({ status: 'credited' })
    .where(and(eq(freeReplacements.id, id), unusedOn(postingId)))
    .returning();
  return givenUp.length > 0;
}
