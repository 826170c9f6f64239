import { and, asc, desc, eq, gt, lt, lte, sql, type SQL } from 'drizzle-orm';
import { daysBetween } from '@/helpers/calendar/days';
import type { Page, PageQuery } from '@/types/contract';
import type { TabCounts } from '@/types/tabCounts';
import type { EntryStatus, MonthTotal, TimesheetEntry } from '@/types/timesheets';
import { readAgreement } from '../agreements/agreements';
import type { Actor, Operator, Party } from '../platform/actor';
import type { Context } from '../platform/context';
import { involves } from '../platform/ownership';
import { toPage } from '../platform/paging';
import { isOpen, selectEntries, toViews } from './entries';
import { workMonth } from './ledgers';
import { timesheetEntries } from './tables';

const { agreementId, workDate, rateKind, quantity, status } = timesheetEntries;

// One number to page by: the day of the work, then the order of entry.
const firstDay = '2000-01-01';
const perDay = 10_000_000_000;
const place = sql`(${workDate} - ${firstDay}::date) * ${perDay}::bigint + ${timesheetEntries.position}`;

async function listByWorkDate(
  ctx: Context,
  where: SQL | undefined,
  first: 'oldest' | 'latest',
  query: PageQuery,
): Promise<Page<TimesheetEntry>> {
  const [order, follows] = first === 'oldest' ? [asc, gt] : [desc, lt];
  const isPastCursor = query.cursor ? follows(place, query.cursor) : undefined;
  const rows = await selectEntries(ctx.db, and(where, isPastCursor))
    .orderBy(order(workDate), order(timesheetEntries.position))
    .limit(query.limit + 1);
  return toPage(
    (await toViews(ctx, rows)).map((entry) =>
      Object.assign(entry, {
        position: daysBetween(firstDay, entry.workDate) * perDay + entry.position,
      }),
    ),
    query,
  );
}

export async function listEntries(
  ctx: Context,
  party: Party,
  id: string,
  query: PageQuery & { month?: string },
  isWanted?: SQL,
): Promise<Page<TimesheetEntry>> {
  await readAgreement(ctx, party, id);
  const isInMonth = query.month ? eq(workMonth, query.month) : undefined;
  return listByWorkDate(ctx, and(eq(agreementId, id), isInMonth, isWanted), 'latest', query);
}

export async function sumByMonth(ctx: Context, party: Party, id: string): Promise<MonthTotal[]> {
  await readAgreement(ctx, party, id);
  const quantityWhere = (condition: SQL): SQL<number> =>
    sql`coalesce(sum(${quantity}) filter (where ${condition}), 0)`.mapWith(Number);
  return ctx.db
    .select({
      month: workMonth,
      rateKind,
      confirmedQuantity: quantityWhere(eq(status, 'confirmed')),
      openQuantity: quantityWhere(isOpen),
    })
    .from(timesheetEntries)
    .where(eq(agreementId, id))
    .groupBy(workMonth, rateKind)
    .orderBy(desc(workMonth));
}

function openFor(ctx: Context, actor: Party | Operator, only?: EntryStatus): SQL | undefined {
  return and(
    isOpen,
    only && eq(status, only),
    actor.role === 'operator'
      ? lte(timesheetEntries.escalatesAt, ctx.clock.now())
      : involves(timesheetEntries, actor),
  );
}

export function listOpenEntries(
  ctx: Context,
  actor: Party | Operator,
  query: PageQuery & { status?: EntryStatus },
): Promise<Page<TimesheetEntry>> {
  return listByWorkDate(ctx, openFor(ctx, actor, query.status), 'oldest', query);
}

const turns = {
  facility: { screen: 'Timesheets', only: 'submitted' },
  radiologist: { screen: 'Work', only: 'disputed' },
  operator: { screen: 'OverdueTimesheets', only: undefined },
} as const;

export async function countOpenEntries(ctx: Context, actor: Actor): Promise<TabCounts> {
  if (actor.role === null) return {};
  const { screen, only } = turns[actor.role];
  return { [screen]: await ctx.db.$count(timesheetEntries, openFor(ctx, actor, only)) };
}
