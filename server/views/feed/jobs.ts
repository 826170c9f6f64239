import { and, desc, eq, gt, inArray, sql } from 'drizzle-orm';
import { standingIn } from '@/helpers/rules/licences';
import { statesOf } from '@/helpers/rules/postings';
import { subspecialtyMask } from '@/helpers/rules/subspecialties';
import type { Page, PageQuery } from '@/types/contract';
import type { FeedCard, Job, NewJobsQuery } from '@/types/feed';
import type { LicenceStanding } from '@/types/packets';
import type { JobSummary } from '@/types/postings';
import { facilities } from '../../accounts/tables';
import { readHires } from '../../agreements/hires';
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
import { isLicensedFor } from './search';
import { standingColumns, viewerOf } from './viewer';

/** A job whose last open day has passed reads as closed even before the sweep has closed it. */
function statusNow(
  ctx: Context,
  posting: Pick<PostingRow, 'status' | 'lastOpenDay' | 'timeZone'>,
): Job['status'] {
  return posting.status === 'open' && hasEnded(ctx, posting) ? 'closed' : posting.status;
}

export async function readJob(ctx: Context, radiologist: Radiologist, id: string): Promise<Job> {
  const posting = await readPosting(ctx, radiologist, id);
  const viewer = viewerOf(ctx, radiologist);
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
    ...standingIn(statesOf(posting), viewer),
    ownHires: await readHires(ctx, id, radiologist.userId),
  };
}

function asCards<
  Row extends Pick<PostingRow, 'status' | 'lastOpenDay' | 'timeZone' | 'state' | 'otherStates'>,
>(ctx: Context, radiologist: Radiologist, rows: Row[]): (Row & LicenceStanding)[] {
  const viewer = viewerOf(ctx, radiologist);
  return rows.map((row) => ({
    ...row,
    status: statusNow(ctx, row),
    ...standingIn(statesOf(row), viewer),
  }));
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
      lastOpenDay: postings.lastOpenDay,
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
  const viewer = viewerOf(ctx, radiologist);
  const rows = await ctx.db
    .select({
      ...jobSummaryColumns,
      ...standingColumns(radiologist.userId),
      lastOpenDay: postings.lastOpenDay,
      position: sql`${postings.publishOrder}`.mapWith(Number),
    })
    .from(postings)
    .innerJoin(facilities, withItsFacility)
    .where(
      and(
        eq(postings.status, 'open'),
        gt(postings.publishOrder, Number(query.after ?? 0)),
        sql`${postings.subspecialtyMask} & ${subspecialtyMask(viewer.subspecialties)}::integer <> 0`,
        isLicensedFor(sql`${sql.param(viewer.current)}::text[]`),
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
