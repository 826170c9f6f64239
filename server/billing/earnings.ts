import { and, desc, eq, sql } from 'drizzle-orm';
import { invoiceDayOf } from '@/helpers/rules/closes';
import { chargeFor } from '@/helpers/rules/fees';
import { rateOf } from '@/helpers/rules/pay';
import type { Page, PageQuery } from '@/types/contract';
import type { Earning, EarningsSummary, Payout } from '@/types/payouts';
import { facilities, payoutAccounts } from '../accounts/tables';
import { agreements } from '../agreements/tables';
import type { Operator, Radiologist } from '../platform/actor';
import { todayIn } from '../platform/clock';
import type { Context } from '../platform/context';
import { olderThan, toPage } from '../platform/paging';
import { workMonth } from '../timesheets/ledgers';
import { timesheetEntries } from '../timesheets/tables';
import { readBilledPay } from './books';
import { isUnbilled, rateOrder, totalQuantity } from './closeMonths';
import { earnsPay } from './earnedLines';
import { expectedOn } from './expectedOn';
import { payouts } from './payoutTables';
import { invoiceLines, invoices } from './tables';

export async function listPayouts(
  ctx: Context,
  actor: Radiologist | Operator,
  query: PageQuery,
): Promise<Page<Payout>> {
  const isOwn = actor.role === 'operator' ? undefined : eq(payouts.radiologistId, actor.userId);
  return toPage(
    await ctx.db
      .select()
      .from(payouts)
      .where(and(isOwn, olderThan(payouts.position, query)))
      .orderBy(desc(payouts.position))
      .limit(query.limit + 1),
    query,
  );
}

function dated(ctx: Context, sum: Omit<Earning, 'expectedOn'> & { timeZone: string }): Earning {
  return { ...sum, expectedOn: expectedOn(sum, todayIn(ctx.clock, sum.timeZone)) };
}

export async function listEarnings(
  ctx: Context,
  { userId }: Radiologist,
  query: PageQuery,
): Promise<Page<Earning>> {
  const { id, position, agreementId, title, quantity, rateKind, rateCents, rateUnit } =
    invoiceLines;
  const { effectiveOn, accountLast4, returnCode } = payouts;
  const { items, nextCursor } = toPage(
    await ctx.db
      .select({
        ...{ id, position, agreementId, title, quantity, rateKind, rateCents, rateUnit },
        ...{ effectiveOn, accountLast4, returnCode },
        periodMonth: sql<string>`${invoiceLines.workMonth}`,
        amountCents: invoiceLines.lineTotalCents,
        facilityName: invoices.facilityName,
        timeZone: facilities.timeZone,
        nextStepOn: invoices.dueOn,
        stage: sql<Earning['stage']>`coalesce(${payouts.status}, 'awaitingPayment')`,
      })
      .from(invoiceLines)
      .innerJoin(invoices, eq(invoices.id, invoiceLines.invoiceId))
      .innerJoin(facilities, eq(facilities.id, invoices.facilityId))
      .leftJoin(payouts, eq(payouts.lineId, id))
      .where(and(eq(invoiceLines.radiologistId, userId), earnsPay, olderThan(position, query)))
      .orderBy(desc(position))
      .limit(query.limit + 1),
    query,
  );
  return { items: items.map((item) => dated(ctx, item)), nextCursor };
}

async function unbilledEarnings(ctx: Context, userId: string): Promise<Earning[]> {
  const { title, facilityName, rateCents, rateUnit, otherRates } = agreements;
  const sums = await ctx.db
    .select({
      ...{ title, facilityName, rateCents, rateUnit, otherRates },
      agreementId: agreements.id,
      timeZone: facilities.timeZone,
      periodMonth: workMonth,
      rateKind: timesheetEntries.rateKind,
      quantity: totalQuantity,
    })
    .from(timesheetEntries)
    .innerJoin(agreements, eq(agreements.id, timesheetEntries.agreementId))
    .innerJoin(facilities, eq(facilities.id, agreements.facilityId))
    .where(and(eq(timesheetEntries.radiologistId, userId), isUnbilled(ctx)))
    .groupBy(agreements.id, facilities.id, workMonth, timesheetEntries.rateKind)
    .orderBy(desc(workMonth), desc(agreements.position), rateOrder);
  return sums.map((sum) =>
    dated(ctx, {
      ...sum,
      ...rateOf(sum, sum.rateKind),
      id: [sum.agreementId, sum.periodMonth, sum.rateKind].filter(Boolean).join(' '),
      amountCents: chargeFor(rateOf(sum, sum.rateKind).rateCents, sum.quantity).workCents,
      stage: 'awaitingClose',
      nextStepOn: invoiceDayOf(sum.periodMonth, todayIn(ctx.clock, sum.timeZone)),
      effectiveOn: null,
      accountLast4: null,
      returnCode: null,
    }),
  );
}

export async function summariseEarnings(
  ctx: Context,
  { userId }: Radiologist,
): Promise<EarningsSummary> {
  const unbilled = await unbilledEarnings(ctx, userId);
  const { comingCents, sentCents, failedCents } = (await readBilledPay(ctx, [userId]))(userId);
  const hasAccount = (await ctx.db.$count(payoutAccounts, eq(payoutAccounts.userId, userId))) > 0;
  return {
    unbilled,
    sentCents,
    comingCents: unbilled.reduce((sum, one) => sum + one.amountCents, comingCents),
    needs: failedCents > 0 ? 'correctedBankDetails' : hasAccount ? null : 'bankDetails',
  };
}
