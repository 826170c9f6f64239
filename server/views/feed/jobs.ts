import { and, desc, eq, gt, inArray, sql } from 'drizzle-orm';
import { subspecialtyMask } from '@/helpers/rules/subspecialties';
import type { Page, PageQuery } from '@/types/contract';
import type { FeedCard, Job, NewJobsQuery } from '@/types/feed';
import type { JobSummary } from '@/types/postings';
import { facilities } from '../../accounts/tables';
import type { Radiologist } from '../../platform/actor';
import type { Context } from '../../platform/context';
import { only } from '../../platform/database';
import { olderThan, toPage } from '../../platform/paging';
import { hasEnded } from '../../postings/postingLife';
import {
  isVisibleTo,
  readPosting,
  withItsFacility,
  type PostingRow,
} from '../../postings/readPosting';
import { savedJobs } from '../../postings/savedJobTables';
import { postings } from '../../postings/tables';
import { jobSummaryColumns } from '../jobSummaryColumns';
import { standingColumns, viewerOf } from './viewer';

/** A job whose dates have passed reads as closed even before the sweep has closed it. */
function statusNow(
  ctx: Context,
  posting: Pick<PostingRow, 'status' | 'endOn' | 'timeZone'>,
): Job['status'] {
  return posting.status === 'open' && hasEnded(ctx, posting) ? 'closed' : posting.status;
}

export async function readJob(ctx: Context, radiologist: Radiologist, id: string): Promise<Job> {
  const posting = await readPosting(ctx, radiologist, id);
  const { fitIn } = viewerOf(ctx, radiologist);
  const standing = only(
    await ctx.db
      .select(standingColumns(radiologist.userId))
      .from(postings)
      .where(eq(postings.id, id)),
  );
  return {
    ...posting,
    ...standing,
    status: statusNow(ctx, posting),
    licenceFit: fitIn(posting.state),
  };
}

function asCards<Row extends Pick<PostingRow, 'status' | 'endOn' | 'timeZone' | 'state'>>(
  ctx: Context,
  radiologist: Radiologist,
  rows: Row[],
): (Row & Pick<FeedCard, 'licenceFit'>)[] {
  const { fitIn } = viewerOf(ctx, radiologist);
  return rows.map((row) => ({ ...row, status: statusNow(ctx, row), licenceFit: fitIn(row.state) }));
}

export async function listSavedJobs(
  ctx: Context,
  radiologist: Radiologist,
  query: PageQuery,
): Promise<Page<FeedCard>> {
  const rows = await ctx.db
    .select({
      ...jobSummaryColumns,
      ...standingColumns(radiologist.userId),
      timeZone: facilities.timeZone,
      position: savedJobs.position,
    })
    .from(savedJobs)
    .innerJoin(postings, eq(postings.id, savedJobs.postingId))
    .innerJoin(facilities, withItsFacility)
    .where(
      and(
        eq(savedJobs.radiologistId, radiologist.userId),
        isVisibleTo(radiologist),
        olderThan(savedJobs.position, query),
      ),
    )
    .orderBy(desc(savedJobs.position))
    .limit(query.limit + 1);
  return toPage(asCards(ctx, radiologist, rows), query);
}

/** What an alert told of, and whatever suits the radiologist that was published since. */
export async function listNewJobs(
  ctx: Context,
  radiologist: Radiologist,
  query: NewJobsQuery,
): Promise<Page<FeedCard>> {
  const { subspecialties, licences, fitIn } = viewerOf(ctx, radiologist);
  const licensedIn = licences.map(({ state }) => state).filter((one) => fitIn(one) === 'licensed');
  const rows = await ctx.db
    .select({
      ...jobSummaryColumns,
      ...standingColumns(radiologist.userId),
      timeZone: facilities.timeZone,
      position: sql`${postings.publishOrder}`.mapWith(Number),
    })
    .from(postings)
    .innerJoin(facilities, withItsFacility)
    .where(
      and(
        eq(postings.status, 'open'),
        gt(postings.publishOrder, Number(query.after ?? 0)),
        sql`${postings.subspecialtyMask} & ${subspecialtyMask(subspecialties)}::integer <> 0`,
        inArray(postings.state, licensedIn),
        olderThan(postings.publishOrder, query),
      ),
    )
    .orderBy(desc(postings.publishOrder))
    .limit(query.limit + 1);
  return toPage(asCards(ctx, radiologist, rows), query);
}

export function readJobSummaries(ctx: Context, ids: string[]): Promise<JobSummary[]> {
  return ctx.db
    .select(jobSummaryColumns)
    .from(postings)
    .innerJoin(facilities, withItsFacility)
    .where(inArray(postings.id, ids));
}
