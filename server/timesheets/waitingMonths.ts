import { and, eq, gt, sql } from 'drizzle-orm';
import { monthOf } from '@/helpers/calendar/days';
import { runningTotalOf } from '@/helpers/rules/entryWarnings';
import type { Page, PageQuery } from '@/types/contract';
import type { WaitingMonth } from '@/types/timesheetMonths';
import { isExcluded } from '../agreements/agreements';
import { agreements } from '../agreements/tables';
import type { FacilityMember } from '../platform/actor';
import type { Context } from '../platform/context';
import { only } from '../platform/database';
import { involves } from '../platform/ownership';
import { toPage } from '../platform/paging';
import { readLedgers, workMonth } from './ledgers';
import { timesheetEntries } from './tables';

// One number to page by: the months since 2000, then the order of agreements.
const position = sql<string>`((left(${workMonth}, 4)::int - 2000) * 12 + right(${workMonth}, 2)::int) * 10000000000 + ${agreements.position}`;

export async function listWaitingMonths(
  ctx: Context,
  member: FacilityMember,
  query: PageQuery & { agreementId?: string },
): Promise<Page<WaitingMonth>> {
  const { id, title, radiologistName, modalities } = agreements;
  const { items, nextCursor } = toPage(
    await ctx.db
      .select({
        agreementId: id,
        title,
        radiologistName,
        modalities,
        isExcluded,
        month: workMonth,
        position,
      })
      .from(timesheetEntries)
      .innerJoin(agreements, eq(id, timesheetEntries.agreementId))
      .where(
        and(
          involves(timesheetEntries, member),
          eq(timesheetEntries.status, 'submitted'),
          query.agreementId ? eq(id, query.agreementId) : undefined,
          query.cursor ? gt(position, query.cursor) : undefined,
        ),
      )
      .groupBy(id, workMonth)
      .orderBy(position)
      .limit(query.limit + 1),
    query,
  );
  const ledgers = await readLedgers(ctx, items);
  const now = ctx.clock.now();
  const months = items.map((item) => {
    const { agreement, entries } = only(
      ledgers.filter((one) => one.agreement.id === item.agreementId),
    );
    const logged = entries
      .filter(({ status }) => status !== 'rejected')
      .map((entry) => ({ ...entry, month: monthOf(entry.workDate) }));
    const waiting = logged.filter(
      ({ status, month }) => status === 'submitted' && month === item.month,
    );
    return {
      ...agreement,
      ...item,
      id: `${item.agreementId} ${item.month}`,
      entries: waiting,
      isFlagged: waiting.some(({ flagsAt }) => flagsAt <= now),
      runningTotal: runningTotalOf(agreement, logged, item.month),
    };
  });
  return { items: months, nextCursor };
}
