import { and, asc, desc, eq, gt, lt, lte, sql, type SQL } from 'drizzle-orm';
import { daysBetween } from '@/helpers/calendar/days';
import type { Page, PageQuery } from '@/types/contract';
import type { Instant } from '@/types/fields';
import type { TabCounts } from '@/types/tabCounts';
import type { EntryStatus, MonthTotal, TimesheetEntry } from '@/types/timesheets';
import { readAgreement } from '../agreements/agreements';
import type { Actor, Operator, Party } from '../platform/actor';
import type { Context } from '../platform/context';
import type { Queryable } from '../platform/database';
import { involves } from '../platform/ownership';
import { moreThan, toPage } from '../platform/paging';
import { counting, statement, type Given } from '../platform/statement';
import { isOpen, selectEntries, toViews } from './entries';
import { timesheetEntries } from './tables';

const { agreementId, workDate, quantity, status } = timesheetEntries;
const workMonth = sql<string>`to_char(${workDate}, 'YYYY-MM')`;

// One number to page by: the day of the work, then the order of entry.
const firstDay = '2000-01-01';
const perDay = 10_000_000_000;
const place = sql`(${workDate} - ${firstDay}::date) * ${perDay}::bigint + ${timesheetEntries.position}`;

type Selection = ReturnType<typeof selectEntries>;

function byWorkDate(
  db: Queryable,
  where: SQL | undefined,
  first: 'oldest' | 'latest',
  query: Given<PageQuery>,
): Pick<Selection, 'prepare'> {
  const [order, follows] = first === 'oldest' ? [asc, gt] : [desc, lt];
  return selectEntries(db, and(where, query.cursor && follows(place, query.cursor)))
    .orderBy(order(workDate), order(timesheetEntries.position))
    .limit(moreThan(query));
}

function pageOf(ctx: Context, rows: Awaited<Selection>, query: PageQuery): Page<TimesheetEntry> {
  return toPage(
    toViews(ctx, rows).map((entry) =>
      Object.assign(entry, {
        position: daysBetween(firstDay, entry.workDate) * perDay + entry.position,
      }),
    ),
    query,
  );
}

type MonthQuery = PageQuery & { month?: string };

const selectOfAgreement = statement((db, given: Given<MonthQuery & { id: string }>) => {
  const where = and(eq(agreementId, given.id), given.month && eq(workMonth, given.month));
  return byWorkDate(db, where, 'latest', given);
});

export async function listEntries(
  ctx: Context,
  party: Party,
  id: string,
  query: MonthQuery,
): Promise<Page<TimesheetEntry>> {
  await readAgreement(ctx, party, id);
  return pageOf(ctx, await selectOfAgreement(ctx, { ...query, id }), query);
}

export async function sumByMonth(ctx: Context, party: Party, id: string): Promise<MonthTotal[]> {
  await readAgreement(ctx, party, id);
  const quantityWhere = (condition: SQL): SQL<number> =>
    sql`coalesce(sum(${quantity}) filter (where ${condition}), 0)`.mapWith(Number);
  return ctx.db
    .select({
      month: workMonth,
      confirmedQuantity: quantityWhere(eq(status, 'confirmed')),
      openQuantity: quantityWhere(isOpen),
    })
    .from(timesheetEntries)
    .where(eq(agreementId, id))
    .groupBy(workMonth)
    .orderBy(desc(workMonth));
}

type OpenQuery = (Party | Operator) & { now: Instant; status?: EntryStatus };

function openFor(given: Given<OpenQuery>): SQL | undefined {
  return and(
    isOpen,
    given.status && eq(status, given.status),
    given.role === 'operator'
      ? lte(timesheetEntries.escalatesAt, given.now)
      : involves(timesheetEntries, given),
  );
}

const selectOpen = statement((db, given: Given<OpenQuery & PageQuery>) =>
  byWorkDate(db, openFor(given), 'oldest', given),
);
const countOpen = counting<OpenQuery>(timesheetEntries, openFor);

export async function listOpenEntries(
  ctx: Context,
  actor: Party | Operator,
  query: PageQuery & { status?: EntryStatus },
): Promise<Page<TimesheetEntry>> {
  return pageOf(ctx, await selectOpen(ctx, { ...actor, ...query, now: ctx.clock.now() }), query);
}

const turns = {
  facility: { screen: 'Timesheets', only: 'submitted' },
  radiologist: { screen: 'Work', only: 'disputed' },
  operator: { screen: 'OverdueTimesheets', only: undefined },
} as const;

export async function countOpenEntries(ctx: Context, actor: Actor): Promise<TabCounts> {
  if (actor.role === null) return {};
  const { screen, only } = turns[actor.role];
  return { [screen]: await countOpen(ctx, { ...actor, status: only, now: ctx.clock.now() }) };
}
