import { eq, or } from 'drizzle-orm';
import { postingStatusLabels } from '@/helpers/format/labels';
import { openSlots, type Holding } from '@/helpers/rules/cover';
import { postingTransitions } from '@/helpers/rules/postingStates';
import { allows } from '@/helpers/rules/transitions';
import type { Instant } from '@/types/fields';
import { todayIn } from '../platform/clock';
import type { Context } from '../platform/context';
import { changedMeanwhile, refused } from '../platform/problems';
import { announceJob } from './events';
import { withOpenDays, type PostingRow } from './readPosting';
import { storedCover } from './storedCover';
import { postings } from './tables';

// Each of these takes a posting that the caller has locked.

type LifeChanges = Partial<Omit<typeof postings.$inferInsert, 'id'>>;

async function update(
  ctx: Context,
  posting: PostingRow,
  changes: LifeChanges,
): Promise<PostingRow> {
  await ctx.db.update(postings).set(changes).where(eq(postings.id, posting.id));
  const updated = withOpenDays(ctx, { ...posting, ...changes });
  const shown = (one: PostingRow): string =>
    JSON.stringify([one.status, one.takenDays, one.openWeekdays, one.openingsTaken]);
  if (posting.publishedAt && shown(updated) !== shown(posting)) await announceJob(ctx, posting);
  return updated;
}

/** Whether its last open day has passed. */
export function hasEnded(
  ctx: Context,
  { lastOpenDay, timeZone }: Pick<PostingRow, 'lastOpenDay' | 'timeZone'>,
): boolean {
  return lastOpenDay < todayIn(ctx.clock, timeZone);
}

export function requireOpen(ctx: Context, posting: PostingRow): void {
  if (posting.status === 'filled') throw changedMeanwhile('This job has been filled.');
  if (posting.status !== 'open' || hasEnded(ctx, posting))
    throw changedMeanwhile('This job has closed.');
}

export async function lockTerms(ctx: Context, posting: PostingRow): Promise<void> {
  if (!posting.isLocked) await update(ctx, posting, { isLocked: true });
}

/** Hires fill a posting by taking its last open day, and time alone never does. A closed one stays closed. */
export function storeCover(
  ctx: Context,
  posting: PostingRow,
  hires: readonly Holding[],
): Promise<PostingRow> {
  const cover = storedCover(posting, hires);
  const hasOpen = openSlots(posting, hires, todayIn(ctx.clock, posting.timeZone)).length > 0;
  const isFilledNow = !hasOpen && cover.openingsTaken > 0 && !hasEnded(ctx, posting);
  const move = hasOpen ? postingTransitions.reopen : isFilledNow && postingTransitions.fill;
  const status = move && allows(move, posting.status) ? move.to : posting.status;
  return update(ctx, posting, { ...cover, status });
}

/** For a free replacement, which opens one more place than is hired even on a closed posting. */
export function reopenWith(
  ctx: Context,
  posting: PostingRow,
  openings: number,
): Promise<PostingRow> {
  return update(ctx, posting, {
    status: postingTransitions.reopenForReplacement.to,
    openings,
    revision: posting.revision + 1,
  });
}

/** The posting, and those that it replaced, now count toward the repost. */
export async function markReplaced(
  ctx: Context,
  { id }: PostingRow,
  replacedBy: string,
): Promise<void> {
  await ctx.db
    .update(postings)
    .set({ replacedBy })
    .where(or(eq(postings.id, id), eq(postings.replacedBy, id)));
}

export function markClosed(ctx: Context, posting: PostingRow): Promise<PostingRow> {
  if (!allows(postingTransitions.close, posting.status)) {
    throw changedMeanwhile(
      `This posting is already ${postingStatusLabels[posting.status].toLowerCase()}.`,
    );
  }
  return update(ctx, posting, { status: postingTransitions.close.to });
}

export async function markTakenDown(
  ctx: Context,
  posting: PostingRow,
  reason: string,
): Promise<void> {
  await update(ctx, posting, { takenDownReason: reason });
}

export async function markSeenThrough(
  ctx: Context,
  posting: PostingRow,
  applicantsSeenThrough: Instant,
): Promise<void> {
  await update(ctx, posting, { applicantsSeenThrough });
}

export function requireNotTakenDown(posting: PostingRow): void {
  if (posting.takenDownReason !== null)
    throw refused('An operator took this posting down, so it cannot be published again.');
}
