import { and, eq, gt, isNull, or } from 'drizzle-orm';
import { applications } from '../applications/tables';
import { isShownToFacilities } from '../applications/visibility';
import type { Context } from '../platform/context';
import { markSeenThrough } from '../postings/postingLife';
import type { PostingRow } from '../postings/readPosting';
import { postings } from '../postings/tables';

/** An application that waits for the facility, and was made or renewed after it last looked. */
export const isUnseen = and(
  eq(applications.postingId, postings.id),
  eq(applications.status, 'applied'),
  or(
    isNull(postings.applicantsSeenThrough),
    gt(applications.createdAt, postings.applicantsSeenThrough),
  ),
  isShownToFacilities(applications.radiologistId),
);

/** Takes a posting that the caller has locked. */
export async function markApplicantsSeen(
  ctx: Context,
  posting: PostingRow,
): Promise<{ applicationIds: string[] }> {
  const unseen = await ctx.db
    .select({ id: applications.id, createdAt: applications.createdAt })
    .from(postings)
    .innerJoin(applications, isUnseen)
    .where(eq(postings.id, posting.id))
    .orderBy(applications.createdAt);
  const latest = unseen.at(-1);
  if (latest) await markSeenThrough(ctx, posting, latest.createdAt);
  return { applicationIds: unseen.map(({ id }) => id) };
}
