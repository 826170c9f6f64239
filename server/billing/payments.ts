import { and, eq, gt, isNotNull, or } from 'drizzle-orm';
import { formatMonth } from '@/helpers/format/dates';
import { formatMoney } from '@/helpers/format/money';
import type { Payment } from '@/types/invoices';
import type { Payout } from '@/types/payouts';
import { readFacility } from '../accounts/facilities';
import { payoutAccounts } from '../accounts/tables';
import type { Operator } from '../platform/actor';
import { audit } from '../platform/audit';
import { todayIn } from '../platform/clock';
import type { Context } from '../platform/context';
import { notify } from '../platform/notify';
import { invalid, refused } from '../platform/problems';
import { lockPayouts } from './bank/lockPayouts';
import { lockInvoice, moveInvoice } from './moveInvoice';
import { deposits, markedDeposits, payouts } from './payoutTables';
import { numberOf, totalOf, type InvoiceRow } from './readInvoices';
import { invoiceLines, invoices } from './tables';
import { tellPayees } from './tellPayees';

/** A month at several rates is several payouts, of which its radiologist hears once. */
function summed<Due extends Pick<Payout, 'agreementId' | 'periodMonth' | 'amountCents'>>(
  all: Due[],
): Due[] {
  const sums = new Map<string, Due>();
  for (const due of all) {
    const key = due.agreementId + due.periodMonth;
    sums.set(key, { ...due, amountCents: due.amountCents + (sums.get(key)?.amountCents ?? 0) });
  }
  return [...sums.values()];
}

async function schedulePayouts(ctx: Context, invoice: InvoiceRow): Promise<void> {
  const rows = await ctx.db
    .select({ line: invoiceLines, accountLast4: payoutAccounts.accountLast4 })
    .from(invoiceLines)
    .leftJoin(payoutAccounts, eq(payoutAccounts.userId, invoiceLines.radiologistId))
    .where(and(eq(invoiceLines.invoiceId, invoice.id), gt(invoiceLines.lineTotalCents, 0)))
    .orderBy(invoiceLines.position);
  if (rows.length === 0) return;
  const due = rows.map(({ line, accountLast4 }) => ({
    hasAccount: accountLast4 !== null,
    lineId: line.id,
    invoiceId: invoice.id,
    radiologistId: line.radiologistId,
    agreementId: line.agreementId,
    periodMonth: line.workMonth ?? '',
    amountCents: line.lineTotalCents,
    status: 'scheduled' as const,
  }));
  await ctx.db.insert(payouts).values(due);
  await tellPayees(
    ctx,
    summed(due).map(({ radiologistId, amountCents, periodMonth, hasAccount }) => ({
      userId: radiologistId,
      title: hasAccount
        ? `Payout of ${formatMoney(amountCents)} scheduled`
        : `Your bank details are needed for ${formatMoney(amountCents)}`,
      body: `${invoice.facilityName} has paid for your work in ${formatMonth(periodMonth)}.`,
      opens: hasAccount ? ['Payouts'] : ['PayoutDetails'],
    })),
  );
}

export async function recordPayment(ctx: Context, id: string, payment: Payment): Promise<void> {
  const invoice = await lockInvoice(ctx, eq(invoices.id, id));
  const total = formatMoney(totalOf(invoice));
  if (payment.amountCents !== totalOf(invoice)) {
    const message = `The invoice's total is ${total}. Only a payment in full can be recorded.`;
    throw invalid([{ field: 'amountCents', message }]);
  }
  const { timeZone } = await readFacility(ctx, invoice.facilityId);
  await moveInvoice(ctx, invoice, 'pay', {
    paidOn: todayIn(ctx.clock, timeZone),
    paymentReference: payment.reference,
  });
  await schedulePayouts(ctx, invoice);
  await notify(ctx, {
    to: { facilityId: invoice.facilityId },
    topic: 'account',
    title: `Invoice ${numberOf(invoice)} is paid`,
    body: `We received your payment of ${total}. Thank you.`,
    opens: ['Invoice', { id }],
  });
}

/** A void file counts too: nothing here can prove that the bank never took it. */
export async function hasEnteredBankFile(ctx: Context, invoiceId: string): Promise<boolean> {
  const filed = await ctx.db
    .select({ id: payouts.id })
    .from(payouts)
    .leftJoin(deposits, eq(deposits.payoutId, payouts.id))
    .leftJoin(markedDeposits, eq(markedDeposits.payoutId, payouts.id))
    .where(
      and(
        eq(payouts.invoiceId, invoiceId),
        or(isNotNull(deposits.serial), isNotNull(markedDeposits.id)),
      ),
    )
    .limit(1);
  return filed.length > 0;
}

export async function takeBackPayment(ctx: Context, operator: Operator, id: string): Promise<void> {
  await lockPayouts(ctx);
  const invoice = await lockInvoice(ctx, eq(invoices.id, id));
  if (totalOf(invoice) === 0) throw refused('There was nothing to pay on this invoice.');
  await moveInvoice(ctx, invoice, 'takeBack', { paidOn: null, paymentReference: null });
  if (await hasEnteredBankFile(ctx, id)) {
    throw refused('A payout from this invoice has entered a bank file, so its payment must stand.');
  }
  const dropped = await ctx.db.delete(payouts).where(eq(payouts.invoiceId, id)).returning();
  await audit(ctx, {
    actorId: operator.userId,
    action: 'payment taken back',
    subjectId: id,
    details: { amountCents: totalOf(invoice), reference: invoice.paymentReference },
  });
  await notify(ctx, {
    to: { facilityId: invoice.facilityId },
    topic: 'account',
    title: `Invoice ${numberOf(invoice)} is open again`,
    body: `The payment recorded on it was taken back. ${formatMoney(totalOf(invoice))} is due.`,
    opens: ['Invoice', { id }],
  });
  await tellPayees(
    ctx,
    summed(dropped).map(({ radiologistId, amountCents }) => ({
      userId: radiologistId,
      title: `Payout of ${formatMoney(amountCents)} is waiting again`,
      body: `The payment from ${invoice.facilityName} has not arrived after all. You are paid once it does.`,
      opens: ['Payouts'],
    })),
  );
}
