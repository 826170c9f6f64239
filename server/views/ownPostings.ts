import { and, desc, eq, or, sql, type SQL } from 'drizzle-orm';
import { searchTerms, type SearchTerm } from '@/helpers/rules/postingSearch';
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

const codesHeld = sql`(${postings.subspecialties} || ${postings.modalities} || ${postings.state}::text)`;
const searched = sql`replace(lower(concat_ws(' ', ${postings.title}, ${postings.type},
  ${postings.workMode}, ${postings.city}, array_to_string(${codesHeld}, ' '))), '-', '')`;

function matches({ text, codes, rateCents }: SearchTerm): SQL | undefined {
  return or(
    sql`strpos(${searched}, ${text}) > 0`,
    sql`${codesHeld} && ${sql.param(codes)}::text[]`,
    // Whatever was typed may be far above what the column can hold.
    sql`${postings.rateCents} = ${rateCents}::bigint`,
    sql`${postings.otherRates} @> ${JSON.stringify([{ rateCents }])}::jsonb`,
  );
}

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
        ...searchTerms(query.search).map(matches),
        olderThan(postings.position, query),
      ),
    )
    .orderBy(desc(postings.position))
    .limit(query.limit + 1);
  return toPage(rows, query);
}
