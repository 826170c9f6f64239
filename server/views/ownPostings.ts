import { and, desc, eq, sql } from 'drizzle-orm';
import { searchWords } from '@/helpers/rules/postingSearch';
import type { Page } from '@/types/contract';
import type { OwnPosting, OwnPostingsQuery } from '@/types/postings';
import { facilities } from '../accounts/tables';
import { applications } from '../applications/tables';
import { isShownToFacilities } from '../applications/visibility';
import type { Context } from '../platform/context';
import { olderThan, moreThan, toPage } from '../platform/paging';
import { statement, type Given } from '../platform/statement';
import { withItsFacility } from '../postings/readPosting';
import { postings } from '../postings/tables';
import { isUnseen } from '../workflows/seenApplicants';
import { jobSummaryColumns } from './jobSummaryColumns';

const searched = sql`replace(lower(concat_ws(' ', ${postings.title}, ${postings.type}, ${postings.city},
  ${postings.state}, array_to_string(${postings.subspecialties} || ${postings.modalities}, ' '))), '-', '')`;

const selectPage = statement(
  (db, given: Given<OwnPostingsQuery & { facilityId: string; words?: string[] }>) =>
    db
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
          eq(postings.facilityId, given.facilityId),
          given.status && eq(postings.status, given.status),
          given.words &&
            sql`not exists (select from unnest(${given.words}::text[]) as word where strpos(${searched}, word) = 0)`,
          olderThan(postings.position, given),
        ),
      )
      .orderBy(desc(postings.position))
      .limit(moreThan(given)),
);

export async function listOwnPostings(
  ctx: Context,
  facilityId: string,
  { search, ...query }: OwnPostingsQuery,
): Promise<Page<OwnPosting>> {
  const words = search ? searchWords(search) : undefined;
  return toPage(await selectPage(ctx, { ...query, facilityId, words }), query);
}
