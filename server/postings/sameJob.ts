import { and, eq, isNotNull, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Context } from '../platform/context';
import { lockPosting, type PostingRow } from './readPosting';
import { postings } from './tables';

/** A job is a posting with all its reposts and duplicates. */
export function isOfSameJob(candidateId: SQLWrapper, postingId: SQLWrapper | string): SQL {
  const origin = sql`(select coalesce(own.origin_id, own.id) from ${postings} own where own.id = ${postingId})`;
  return sql`${candidateId} = any(array(select kin.id from ${postings} kin where kin.origin_id = ${origin}) || ${origin})`;
}

/** The `originId` for a copy. Only a posting that the facility published passes its job on. */
export async function originFor(
  ctx: Context,
  facilityId: string,
  copiedId: string,
): Promise<string | null> {
  const [copied] = await ctx.db
    .select({ originId: postings.originId })
    .from(postings)
    .where(
      and(
        eq(postings.id, copiedId),
        eq(postings.facilityId, facilityId),
        isNotNull(postings.publishedAt),
      ),
    )
    // So that a job gains no posting while `lockJob` holds it.
    .for('share');
  return copied ? (copied.originId ?? copiedId) : null;
}

/** Locks each of a job's postings, and gives them oldest first. */
export async function lockJob(ctx: Context, postingId: string): Promise<PostingRow[]> {
  let locked: PostingRow[] = [];
  // Again, until none was added while this waited.
  for (;;) {
    const all = await ctx.db
      .select({ id: postings.id })
      .from(postings)
      .where(isOfSameJob(postings.id, postingId))
      .orderBy(postings.position);
    if (all.length === locked.length) return locked;
    locked = [];
    for (const { id } of all) locked.push(await lockPosting(ctx, id));
  }
}
