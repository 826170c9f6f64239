import { eq } from 'drizzle-orm';
import { formatMoney } from '@/helpers/format/money';
import { canWriteOff, coveredOn } from '@/helpers/rules/ledger';
import { describeDifference } from '@/helpers/wording/ledger';
import type { Payment } from '@/types/ledger';
import type { Context } from '../platform/context';
import { changedMeanwhile, invalid, refused } from '../platform/problems';
import { bookingDay } from './bookingDay';
import { schedulePayouts } from './invoicePayouts';
import { payments, writeOffs } from './ledgerTables';
import { lockInvoice, moveInvoice, standingOf } from './moveInvoice';
import type { InvoiceAccount } from './readInvoices';
import { alignRefunds } from './refunds';
import { invoices } from './tables';
import { tellTeam } from './tellFacility';

async function settle(ctx: Context, id: string): Promise<void> {
  const invoice = await lockInvoice(ctx, eq(invoices.id, id));
  await moveInvoice(ctx, invoice, 'pay', { paidOn: coveredOn(invoice) });
  await schedulePayouts(ctx, invoice);
}

/** Money for a void invoice belongs on its reissue, if it has one. */
async function lockLatestIssue(ctx: Context, id: string): Promise<InvoiceAccount> {
  const invoice = await lockInvoice(ctx, eq(invoices.id, id));
  if (invoice.status !== 'void') return invoice;
  const [reissue] = await ctx.db.select().from(invoices).where(eq(invoices.replacesId, id));
  return reissue ? lockLatestIssue(ctx, reissue.id) : invoice;
}

/** Gives the id of the invoice on which the sum was recorded. */
export async function recordPayment(ctx: Context, id: string, payment: Payment): Promise<string> {
  const { amountCents, reference } = payment;
  const invoice = await lockLatestIssue(ctx, id);
  const { number, balanceCents } = invoice;
  if (amountCents !== balanceCents && !payment.confirmDifferentAmount) {
    const message = `${describeDifference(balanceCents, amountCents)} Confirm the amount to record it.`;
    throw invoice.status === 'open'
      ? invalid([{ field: 'amountCents', message }])
      : changedMeanwhile(`${standingOf(invoice)} ${message}`);
  }
  const receivedOn = await bookingDay(ctx, invoice.facilityId, {
    field: 'receivedOn',
    day: payment.receivedOn,
  });
  await ctx.db
    .insert(payments)
    .values({ invoiceId: invoice.id, amountCents, receivedOn, reference });
  const settles = invoice.status === 'open' && amountCents >= balanceCents;
  if (settles) await settle(ctx, invoice.id);
  const refundCents = await alignRefunds(ctx, invoice.id);

  const sentences = [`We received your payment of ${formatMoney(amountCents)}. Thank you.`];
  if (amountCents < balanceCents)
    sentences.push(`${formatMoney(balanceCents - amountCents)} is still due.`);
  if (refundCents > 0)
    sentences.push(`${formatMoney(refundCents)} was not owed, and will be refunded.`);
  const title = settles ? `Invoice ${number} is paid` : `Payment received for invoice ${number}`;
  await tellTeam(ctx, invoice, title, sentences.join(' '));
  return invoice.id;
}

export async function writeOffBalance(ctx: Context, id: string, reason: string): Promise<void> {
  const invoice = await lockInvoice(ctx, eq(invoices.id, id));
  const balance = formatMoney(invoice.balanceCents);
  if (invoice.status !== 'open') throw changedMeanwhile(standingOf(invoice));
  if (!canWriteOff(invoice)) {
    throw refused(
      `The balance of ${balance} is more than the fee of ${formatMoney(invoice.feeCents)}. A radiologist's pay cannot be written off.`,
    );
  }
  const writtenOffOn = await bookingDay(ctx, invoice.facilityId);
  await ctx.db
    .insert(writeOffs)
    .values({ invoiceId: id, amountCents: invoice.balanceCents, writtenOffOn, reason });
  await settle(ctx, id);
  await tellTeam(
    ctx,
    invoice,
    `Invoice ${invoice.number} is settled`,
    `We wrote off the balance of ${balance}. Nothing more is due.`,
  );
}
