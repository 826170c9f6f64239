import { and, desc, eq, getTableColumns, lte, type SQL } from 'drizzle-orm';
import type { Message } from '@/types/chat';
import type { Page, PageQuery } from '@/types/contract';
import type { Report, ReportsQuery } from '@/types/reports';
import type { TabCounts } from '@/types/tabCounts';
import { facilities, radiologists } from '../accounts/tables';
import { applications } from '../applications/tables';
import type { Actor } from '../platform/actor';
import type { Context } from '../platform/context';
import { olderThan, toPage } from '../platform/paging';
import { found } from '../platform/problems';
import { postings } from '../postings/tables';
import { withItsApplication } from './access';
import { isMessage, pageOfEntries } from './entries';
import { reports } from './reportTables';
import { conversations, threadEntries } from './tables';

export type ReportRow = Report &
  typeof reports.$inferSelect & { facilityId: string; radiologistId: string };

const isWaiting = eq(reports.status, 'open');

export function selectReports(
  ctx: Context,
  which: SQL | undefined,
  limit: number,
): Promise<ReportRow[]> {
  return ctx.db
    .select({
      ...getTableColumns(reports),
      facilityId: applications.facilityId,
      radiologistId: applications.radiologistId,
      facilityName: facilities.name,
      radiologistName: radiologists.fullName,
      jobTitle: postings.title,
    })
    .from(reports)
    .innerJoin(conversations, eq(conversations.id, reports.conversationId))
    .innerJoin(applications, withItsApplication)
    .innerJoin(postings, eq(postings.id, applications.postingId))
    .innerJoin(facilities, eq(facilities.id, applications.facilityId))
    .innerJoin(radiologists, eq(radiologists.userId, applications.radiologistId))
    .where(which)
    .orderBy(desc(reports.position))
    .limit(limit);
}

export async function listReports(ctx: Context, query: ReportsQuery): Promise<Page<Report>> {
  const which = and(
    query.show === 'waiting' ? isWaiting : undefined,
    olderThan(reports.position, query),
  );
  return toPage(await selectReports(ctx, which, query.limit + 1), query);
}

export async function readReport(ctx: Context, id: string): Promise<ReportRow> {
  return found(await selectReports(ctx, eq(reports.id, id), 1), 'report');
}

export async function listReportedMessages(
  ctx: Context,
  id: string,
  query: PageQuery,
): Promise<Page<Message>> {
  const { conversationId, lastSequence } = await readReport(ctx, id);
  const wasReported = and(isMessage, lte(threadEntries.sequence, lastSequence));
  return pageOfEntries(ctx, 'operator', conversationId, query, wasReported) as Promise<
    Page<Message>
  >;
}

export async function isReported(ctx: Context, conversationId: string): Promise<boolean> {
  return (await ctx.db.$count(reports, eq(reports.conversationId, conversationId))) > 0;
}

export async function countReports(ctx: Context, actor: Actor): Promise<TabCounts> {
  return actor.role === 'operator' ? { Reports: await ctx.db.$count(reports, isWaiting) } : {};
}
