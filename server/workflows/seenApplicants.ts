import { and, eq, gt, sql, type Column, type SQL } from 'drizzle-orm';
import { applications } from '../applications/tables';
import { isShownToFacilities } from '../applications/visibility';
import type { Context } from '../platform/context';
import type { PostingRow } from '../postings/readPosting';
import { postings } from '../postings/tables';

/** An application that waits for the facility, and came after it last looked. */
export function isUnseen(seenThrough: Column | number): SQL | undefined {
  return and(
    eq(applications.status, 'applied'),
    gt(applications.position, seenThrough),
    isShownToFacilities(applications.radiologistId),
  );
}

/** Takes a posting that the caller has locked. */
export async function markApplicantsSeen(
  ctx: Context,
  posting: PostingRow,
): Promise<{ newlySeen: number }> {
  const appliedHere = eq(applications.postingId, posting.id);
  const newlySeen = await ctx.db.$count(
    applications,
    and(appliedHere, isUnseen(posting.applicantsSeenThrough)),
  );
  if (newlySeen > 0) {
    const latest = sql`(select max(${applications.position}) from ${applications} where ${appliedHere})`;
    await ctx.db
      .update(postings)
      .set({ applicantsSeenThrough: latest })
      .where(eq(postings.id, posting.id));
  }
  return { newlySeen };
}
