import { eq } from 'drizzle-orm';
import { postingStatusLabels } from '@/helpers/format/labels';
import { postingTransitions } from '@/helpers/rules/postingStates';
import { allows } from '@/helpers/rules/transitions';
import type { Instant } from '@/types/fields';
import { todayIn } from '../platform/clock';
import type { Context } from '../platform/context';
import { changedMeanwhile, refused } from '../platform/problems';
import { announceJob } from './events';
import type { PostingRow } from './readPosting';
import { postings } from './tables';

// Each of these takes a posting that the caller has locked.

type LifeChanges = Partial<
  Pick<
    PostingRow,
    'status' | 'openingsTaken' | 'isLocked' | 'takenDownReason' | 'applicantsSeenThrough'
  >
>;

async function update(
  ctx: Context,
  posting: PostingRow,
  changes: LifeChanges,
): Promise<PostingRow> {
  await ctx.db.update(postings).set(changes).where(eq(postings.id, posting.id));
  if (changes.status && changes.status !== posting.status) await announceJob(ctx, posting);
  return { ...posting, ...changes };
}

export function hasEnded(
  ctx: Context,
  { endOn, timeZone }: Pick<PostingRow, 'endOn' | 'timeZone'>,
): boolean {
  return endOn !== null && endOn < todayIn(ctx.clock, timeZone);
}

export function requireOpen(ctx: Context, posting: PostingRow): void {
  if (posting.status === 'filled') throw changedMeanwhile('This job has been filled.');
  if (posting.status !== 'open' || hasEnded(ctx, posting))
    throw changedMeanwhile('This job has closed.');
}

export async function lockTerms(ctx: Context, posting: PostingRow): Promise<void> {
  if (!posting.isLocked) await update(ctx, posting, { isLocked: true });
}

export function takeOpening(ctx: Context, posting: PostingRow): Promise<PostingRow> {
  const openingsTaken = posting.openingsTaken + 1;
  const status = openingsTaken === posting.openings ? postingTransitions.fill.to : posting.status;
  return update(ctx, posting, { openingsTaken, status });
}

/** A filled posting opens again. A closed one stays closed. */
export function returnOpening(ctx: Context, posting: PostingRow): Promise<PostingRow> {
  const { reopen } = postingTransitions;
  const status = allows(reopen, posting.status) ? reopen.to : posting.status;
  return update(ctx, posting, { openingsTaken: posting.openingsTaken - 1, status });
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
