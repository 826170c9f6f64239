import { and, desc, eq } from 'drizzle-orm';
import type { Page, PageQuery } from '@/types/contract';
import type { FeedCard, Job } from '@/types/feed';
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

export async function listSavedJobs(
  ctx: Context,
  radiologist: Radiologist,
  query: PageQuery,
): Promise<Page<FeedCard>> {
  const { fitIn } = viewerOf(ctx, radiologist);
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
  return toPage(
    rows.map((row) => ({ ...row, status: statusNow(ctx, row), licenceFit: fitIn(row.state) })),
    query,
  );
}
