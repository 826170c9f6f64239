import {
  and,
  count,
  eq,
  inArray,
  isNotNull,
  isNull,
  ne,
  sql,
  type SQL,
  type SQLWrapper,
} from 'drizzle-orm';
import { invoiceDayOf } from '@/helpers/rules/closes';
import { addCharges } from '@/helpers/rules/fees';
import { rateOf } from '@/helpers/rules/pay';
import {
  maxUninvoicedLines,
  type BillingTotals,
  type BookMonth,
  type Books,
  type UninvoicedWork,
} from '@/types/books';
import { facilities } from '../accounts/tables';
import { agreements } from '../agreements/tables';
import type { Context } from '../platform/context';
import { only } from '../platform/database';
import { bookingDay } from './bookingDay';
import { unbilledLines } from './closeMonths';
import { earnsPay } from './earnedLines';
import {
  daysOverdue,
  invoiceTotal,
  isOpenInvoice,
  isOverdue,
  withItsFacility,
} from './invoiceFilters';
import { payments, refunds, writeOffs } from './ledgerTables';
import { payouts } from './payoutTables';
import { invoiceLines, invoices } from './tables';

const received = sql`(select coalesce(sum(${payments.amountCents}), 0) from ${payments} where ${payments.invoiceId} = ${invoices.id})`;
/** Of an open invoice, which has neither a write-off nor a refund. */
const balance = sql`${invoiceTotal} - ${received}`;

function total(amount: SQLWrapper, which: SQL = sql`true`): SQL<number> {
  return sql`coalesce(sum(${amount}) filter (where ${which}), 0)`.mapWith(Number);
}

/** For a query that joins the facility. */
export function invoiceSums(ctx: Context): Record<keyof BillingTotals, SQL<number>> {
  return {
    count: count(invoices.id),
    invoicedCents: total(invoiceTotal, inArray(invoices.status, ['open', 'paid'])),
    balanceCents: total(balance, isOpenInvoice),
    overdueCents: total(balance, isOverdue(ctx)),
  };
}

export async function sumInvoices(ctx: Context, which: SQL | undefined): Promise<BillingTotals> {
  return only(
    await ctx.db
      .select(invoiceSums(ctx))
      .from(invoices)
      .innerJoin(facilities, withItsFacility)
      .where(which),
  );
}

export type PaySums = { comingCents: number; sentCents: number; failedCents: number };

/** Reads the invoiced pay of these radiologists, and gives a way to look each one's up. */
export async function readBilledPay(ctx: Context, ids: string[]): Promise<(id: string) => PaySums> {
  const { radiologistId, lineTotalCents } = invoiceLines;
  const billed = await ctx.db
    .select({
      radiologistId,
      billedCents: total(lineTotalCents),
      sentCents: total(lineTotalCents, eq(payouts.status, 'sent')),
      failedCents: total(lineTotalCents, eq(payouts.status, 'failed')),
    })
    .from(invoiceLines)
    .leftJoin(payouts, eq(payouts.lineId, invoiceLines.id))
    .where(and(inArray(radiologistId, ids), earnsPay))
    .groupBy(radiologistId);
  return (id) => {
    const {
      billedCents = 0,
      sentCents = 0,
      failedCents = 0,
    } = billed.find((one) => one.radiologistId === id) ?? {};
    return { comingCents: billedCents - sentCents, sentCents, failedCents };
  };
}

/** The same, with confirmed work that is on no invoice yet. */
export async function readPaySums(ctx: Context, ids: string[]): Promise<(id: string) => PaySums> {
  const unbilled = await unbilledLines(ctx, inArray(agreements.radiologistId, ids));
  const billedOf = await readBilledPay(ctx, ids);
  return (id) => {
    const billed = billedOf(id);
    const own = unbilled.filter(({ agreement }) => agreement.radiologistId === id);
    const { workCents } = addCharges(own.map(({ charge }) => charge));
    return { ...billed, comingCents: billed.comingCents + workCents };
  };
}

export async function readUninvoicedWork(
  ctx: Context,
  facilityId: string,
): Promise<UninvoicedWork> {
  const today = await bookingDay(ctx, facilityId);
  const lines = await unbilledLines(ctx, eq(agreements.facilityId, facilityId));
  return {
    count: lines.length,
    ...addCharges(lines.map(({ charge }) => charge)),
    lines: lines
      .slice(0, maxUninvoicedLines)
      .map(({ agreement, workMonth, rateKind, quantity, charge }) => ({
        id: [agreement.id, workMonth, rateKind].join(' '),
        agreementId: agreement.id,
        radiologistName: agreement.radiologistName,
        title: agreement.title,
        workMonth,
        quantity,
        ...rateOf(agreement, rateKind),
        ...charge,
        invoicedOn: invoiceDayOf(workMonth, today),
      })),
  };
}

async function readMonths(ctx: Context): Promise<BookMonth[]> {
  const monthOf = (day: SQLWrapper): SQL<string> => sql`to_char(${day}, 'YYYY-MM')`;
  const byMonth = ({ month }: { month: SQL }): SQL => month;
  const sums: (Partial<BookMonth> & { month: string })[][] = [
    await ctx.db
      .select({
        month: monthOf(invoices.paidOn),
        feesCents: total(sql`${invoices.feeCents} - coalesce(${writeOffs.amountCents}, 0)`),
        writtenOffCents: total(writeOffs.amountCents),
      })
      .from(invoices)
      .leftJoin(writeOffs, eq(writeOffs.invoiceId, invoices.id))
      .where(and(eq(invoices.status, 'paid'), isNotNull(invoices.paidOn)))
      .groupBy(byMonth),
    await ctx.db
      .select({ month: monthOf(payments.receivedOn), receivedCents: total(payments.amountCents) })
      .from(payments)
      .groupBy(byMonth),
    await ctx.db
      .select({ month: monthOf(refunds.sentOn), refundedCents: total(refunds.amountCents) })
      .from(refunds)
      .where(isNotNull(refunds.sentOn))
      .groupBy(byMonth),
    await ctx.db
      .select({
        // A payout that was marked as sent after a restore may have no day of its own.
        month: monthOf(sql`coalesce(${payouts.effectiveOn}, ${invoices.paidOn})`),
        paidOutCents: total(payouts.amountCents),
      })
      .from(payouts)
      .innerJoin(invoices, eq(invoices.id, payouts.invoiceId))
      .where(eq(payouts.status, 'sent'))
      .groupBy(byMonth),
  ];
  const none = {
    feesCents: 0,
    writtenOffCents: 0,
    receivedCents: 0,
    refundedCents: 0,
    paidOutCents: 0,
  };
  const months = new Map<string, BookMonth>();
  for (const sum of sums.flat())
    months.set(sum.month, { ...none, ...months.get(sum.month), ...sum });
  return [...months.values()].sort((a, b) => b.month.localeCompare(a.month));
}

export async function readBooks(ctx: Context): Promise<Books> {
  const aged = (days: SQL): SQL<number> => total(balance, sql`${daysOverdue(ctx)} ${days}`);
  const { awaitingPaymentCents, partPaymentsCents, ...receivables } = only(
    await ctx.db
      .select({
        notDueCents: aged(sql`<= 0`),
        upTo30Cents: aged(sql`between 1 and 30`),
        upTo60Cents: aged(sql`between 31 and 60`),
        upTo90Cents: aged(sql`between 61 and 90`),
        over90Cents: aged(sql`> 90`),
        awaitingPaymentCents: total(invoices.lineTotalCents),
        partPaymentsCents: total(received),
      })
      .from(invoices)
      .innerJoin(facilities, withItsFacility)
      .where(isOpenInvoice),
  );
  const unsent = only(
    await ctx.db
      .select({
        scheduledCents: total(payouts.amountCents, ne(payouts.status, 'failed')),
        failedCents: total(payouts.amountCents, eq(payouts.status, 'failed')),
      })
      .from(payouts)
      .where(ne(payouts.status, 'sent')),
  );
  const { refundsOwedCents } = only(
    await ctx.db
      .select({ refundsOwedCents: total(refunds.amountCents) })
      .from(refunds)
      .where(isNull(refunds.sentOn)),
  );
  const uninvoiced = addCharges((await unbilledLines(ctx)).map(({ charge }) => charge));
  return {
    months: await readMonths(ctx),
    receivables,
    payOwed: { uninvoicedCents: uninvoiced.workCents, awaitingPaymentCents, ...unsent },
    partPaymentsCents,
    refundsOwedCents,
  };
}
