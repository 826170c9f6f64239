import { and, desc, eq, sql } from 'drizzle-orm';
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

export async function listOwnPostings(
  ctx: Context,
  facilityId: string,
  query: OwnPostingsQuery,
): Promise<Page<OwnPosting>> {
  const { db } = ctx;
  const rows = await db
    .select({
      ...jobSummaryColumns,
      position: postings.position,
      applicantCount: db.$count(
        applications,
        and(
          eq(applications.postingId, postings.id),
          isShownToFacilities(applications.radiologistId),
        ),
      ),
      newApplicantCount: db.$count(applications, isUnseen),
    })
    .from(postings)
    .innerJoin(facilities, withItsFacility)
    .where(
      and(
        eq(postings.facilityId, facilityId),
        query.status ? eq(postings.status, query.status) : undefined,
        ...searchWords(query.search).map((word) => sql`strpos(${searched}, ${word}) > 0`),
        olderThan(postings.position, query),
      ),
    )
    .orderBy(desc(postings.position))
    .limit(query.limit + 1);
  return toPage(rows, query);
}
