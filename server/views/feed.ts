import { and, desc, eq, sql } from 'drizzle-orm';
import { licenceFits } from '@/helpers/rules/licences';
import { subspecialtyMask } from '@/helpers/rules/subspecialties';
import type { Page } from '@/types/contract';
import type { FeedCard, FeedQuery, Job } from '@/types/feed';
import type { LicenceFit } from '@/types/packets';
import type { State } from '@/types/states';
import { facilities, radiologists } from '../accounts/tables';
import { applications } from '../applications/tables';
import type { Radiologist } from '../platform/actor';
import type { Context } from '../platform/context';
import { only } from '../platform/database';
import { toPage } from '../platform/paging';
import { readPosting, withItsFacility } from '../postings/readPosting';
import { postings } from '../postings/tables';
import { approvedLicencesOf } from '../verification/approvedLicences';
import { jobSummaryColumns } from './jobSummaryColumns';

async function readViewer(
  ctx: Context,
  userId: string,
): Promise<{ mask: number; fitIn: (state: State) => LicenceFit }> {
  const { subspecialties, licences } = only(
    await ctx.db
      .select({ subspecialties: radiologists.subspecialties, licences: approvedLicencesOf(userId) })
      .from(radiologists)
      .where(eq(radiologists.userId, userId)),
  );
  return { mask: subspecialtyMask(subspecialties), fitIn: licenceFits(licences, ctx.clock.now()) };
}

export async function listFeed(
  ctx: Context,
  { userId }: Radiologist,
  query: FeedQuery,
): Promise<Page<FeedCard>> {
  const { mask, fitIn } = await readViewer(ctx, userId);
  const matches = sql`bit_count((${postings.subspecialtyMask} & ${mask})::bit(16))`;
  const [lastMatches, lastOrder] = query.cursor?.split('-') ?? [];
  const rows = await ctx.db
    .select({
      ...jobSummaryColumns,
      applicationId: applications.id,
      position: sql<string>`${matches} || '-' || ${postings.publishOrder}`,
    })
    .from(postings)
    .innerJoin(facilities, withItsFacility)
    .leftJoin(
      applications,
      and(eq(applications.postingId, postings.id), eq(applications.radiologistId, userId)),
    )
    .where(
      and(
        eq(postings.status, 'open'),
        query.cursor
          ? sql`(${matches}, ${postings.publishOrder}) < (${lastMatches}, ${lastOrder})`
          : undefined,
      ),
    )
    .orderBy(desc(matches), desc(postings.publishOrder))
    .limit(query.limit + 1);
  return toPage(
    rows.map((row) => ({ ...row, licenceFit: fitIn(row.state) })),
    query,
  );
}

export async function readJob(ctx: Context, radiologist: Radiologist, id: string): Promise<Job> {
  const posting = await readPosting(ctx, radiologist, id);
  const { fitIn } = await readViewer(ctx, radiologist.userId);
  const [application] = await ctx.db
    .select({ id: applications.id })
    .from(applications)
    .where(and(eq(applications.postingId, id), eq(applications.radiologistId, radiologist.userId)));
  return { ...posting, licenceFit: fitIn(posting.state), applicationId: application?.id ?? null };
}
