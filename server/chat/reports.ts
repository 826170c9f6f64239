import { and, eq } from 'drizzle-orm';
import { otherSide } from '@/helpers/rules/agreements';
import type { ReportDecision } from '@/types/reports';
import type { Side } from '@/types/vocabulary';
import { listOperators } from '../accounts/users';
import { applications } from '../applications/tables';
import type { Party } from '../platform/actor';
import type { Context } from '../platform/context';
import { only } from '../platform/database';
import { lockName } from '../platform/lockName';
import { notify, refreshScreens, type Notice } from '../platform/notify';
import { changedMeanwhile } from '../platform/problems';
import { spend, type RateLimit } from '../platform/rateLimit';
import { requireConversation } from './access';
import { setBlock } from './blocks';
import { readReport, selectReports, type ReportRow } from './readReports';
import { reports } from './reportTables';

const reportLimit: RateLimit = { what: 'reports', max: 20, minutes: 1440 };

export async function fileReport(
  ctx: Context,
  party: Party,
  conversationId: string,
  reason: string,
): Promise<void> {
  const { lastSequence } = await requireConversation(ctx, party, conversationId);
  await spend(ctx, reportLimit, party.userId);
  const filed = { reporterSide: party.role, reason, createdAt: ctx.clock.now() };
  const { id } = only(
    await ctx.db
      .insert(reports)
      .values({ ...filed, conversationId, lastSequence })
      .returning(),
  );
  await refreshScreens(ctx, ['queue']);
  await notify(
    ctx,
    ...(await listOperators(ctx)).map((to): Notice => ({
      to,
      topic: 'account',
      title: 'A conversation was reported',
      body: 'Read it under Cases, and uphold or dismiss the report.',
      opens: ['Report', { id }],
    })),
  );
}

function noticeTo(side: Side, report: ReportRow, title: string, body: string): Notice {
  return {
    to: side === 'facility' ? { facilityId: report.facilityId } : { userId: report.radiologistId },
    topic: 'account',
    title,
    body,
    opens: ['Conversation', { id: report.conversationId }],
  };
}

/** The reported side hears of a report only once it has been upheld, and never what it said. */
function noticesOf(before: ReportRow, { outcome, reason }: ReportDecision): Notice[] {
  const { reporterSide, jobTitle } = before;
  const reported = otherSide(reporterSide);
  const why = `The operator's reason: ${reason}`;
  const title = `Your report of ${before[`${reported}Name`]} was ${outcome}`;
  const toReporter = noticeTo(reporterSide, before, title, why);
  if (outcome === 'dismissed' && before.status === 'open') return [toReporter];
  const verb = outcome === 'upheld' ? 'stopped' : 'reconsidered';
  const news = `The operator ${verb} your conversation about ${jobTitle}`;
  return [toReporter, noticeTo(reported, before, news, why)];
}

/** Decisions take turns, since each rests on the other reports between the same two. */
export async function lockReport(ctx: Context, id: string): Promise<ReportRow> {
  await lockName(ctx, 'report decisions');
  return readReport(ctx, id);
}

/** Messages between the two stay stopped for as long as any report between them is upheld. */
export async function decideReport(
  ctx: Context,
  id: string,
  decision: ReportDecision,
): Promise<void> {
  const report = await lockReport(ctx, id);
  if (report.status === decision.outcome)
    throw changedMeanwhile(`This report is already ${report.status}.`);
  await ctx.db
    .update(reports)
    .set({ status: decision.outcome, decisionReason: decision.reason })
    .where(eq(reports.id, id));
  const isUpheldBetweenThem = and(
    eq(reports.status, 'upheld'),
    eq(applications.facilityId, report.facilityId),
    eq(applications.radiologistId, report.radiologistId),
  );
  const upheld = await selectReports(ctx, isUpheldBetweenThem, 1);
  await setBlock(ctx, { ...report, blocker: 'operator' }, upheld.length > 0);
  await refreshScreens(ctx, ['queue']);
  await notify(ctx, ...noticesOf(report, decision));
}
