import { and, eq, gt, isNull, or } from 'drizzle-orm';
import { applications } from '../applications/tables';
import { isShownToFacilities } from '../applications/visibility';
import type { Context } from '../platform/context';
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
  const isThisPosting = eq(postings.id, posting.id);
  const unseen = await ctx.db
    .select({ id: applications.id, createdAt: applications.createdAt })
    .from(postings)
    .innerJoin(applications, isUnseen)
    .where(isThisPosting)
    .orderBy(applications.createdAt);
  const applicantsSeenThrough = unseen.at(-1)?.createdAt;
  if (applicantsSeenThrough)
    await ctx.db.update(postings).set({ applicantsSeenThrough }).where(isThisPosting);
  return { applicationIds: unseen.map(({ id }) => id) };
}
