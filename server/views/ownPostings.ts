import { and, desc, eq } from 'drizzle-orm';
import type { Page, PageQuery } from '@/types/contract';
import type { OwnPosting, PostingStatus } from '@/types/postings';
import { facilities } from '../accounts/tables';
import { applications } from '../applications/tables';
import type { Context } from '../platform/context';
import { olderThan, toPage } from '../platform/paging';
import { withItsFacility } from '../postings/readPosting';
import { postings } from '../postings/tables';
import { jobSummaryColumns } from './jobSummaryColumns';

export async function listOwnPostings(
  ctx: Context,
  facilityId: string,
  query: PageQuery & { status?: PostingStatus },
): Promise<Page<OwnPosting>> {
  const rows = await ctx.db
    .select({
      ...jobSummaryColumns,
      position: postings.position,
      applicantCount: ctx.db.$count(applications, eq(applications.postingId, postings.id)),
    })
    .from(postings)
    .innerJoin(facilities, withItsFacility)
    .where(
      and(
        eq(postings.facilityId, facilityId),
        query.status && eq(postings.status, query.status),
        olderThan(postings.position, query),
      ),
    )
    .orderBy(desc(postings.position))
    .limit(query.limit + 1);
  return toPage(rows, query);
}
