import { and, desc, eq, sql, type SQL } from 'drizzle-orm';
import { searchWords } from '@/helpers/rules/postingSearch';
import type { Page } from '@/types/contract';
import type { OwnPosting, OwnPostingsQuery } from '@/types/postings';
import { facilities } from '../accounts/tables';
import { applications } from '../applications/tables';
import { isShownToFacilities } from '../applications/visibility';
import type { Context } from '../platform/context';
import { olderThan, toPage } from '../platform/paging';
import { withItsFacility } from '../postings/readPosting';
import { postings } from '../postings/tables';
import { isUnseen } from '../workflows/seenApplicants';
import { jobSummaryColumns } from './jobSummaryColumns';

const searched = sql`replace(lower(concat_ws(' ', ${postings.title}, ${postings.type}, ${postings.city},
  ${postings.state}, array_to_string(${postings.subspecialties} || ${postings.modalities}, ' '))), '-', '')`;

function matches(search?: string): SQL[] {
  return searchWords(search).map((word) => sql`strpos(${searched}, ${word}) > 0`);
}

export async function listOwnPostings(
  ctx: Context,
  facilityId: string,
  query: OwnPostingsQuery,
): Promise<Page<OwnPosting>> {
  const appliedHere = eq(applications.postingId, postings.id);
  const rows = await ctx.db
    .select({
      ...jobSummaryColumns,
      position: postings.position,
      applicantCount: ctx.db.$count(
        applications,
        and(appliedHere, isShownToFacilities(applications.radiologistId)),
      ),
      newApplicantCount: ctx.db.$count(applications, isUnseen),
    })
    .from(postings)
    .innerJoin(facilities, withItsFacility)
    .where(
      and(
        eq(postings.facilityId, facilityId),
        query.status && eq(postings.status, query.status),
        ...matches(query.search),
        olderThan(postings.position, query),
      ),
    )
    .orderBy(desc(postings.position))
    .limit(query.limit + 1);
  return toPage(rows, query);
}
