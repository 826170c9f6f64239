import { eq } from 'drizzle-orm';
import { formatMoney } from '@/helpers/format/money';
import { balanceOf, cannotGoBackBecause, coveredOn, withoutPayment } from '@/helpers/rules/ledger';
import type { Operator } from '../platform/actor';
import { audit } from '../platform/audit';
import type { Context } from '../platform/context';
import { changedMeanwhile, refused } from '../platform/problems';
import { lockPayouts } from './bank/lockPayouts';
import { dropPayouts, hasEnteredBankFile } from './invoicePayouts';
import { payments, writeOffs } from './ledgerTables';
import { lockInvoice, moveInvoice } from './moveInvoice';
import type { InvoiceAccount } from './readInvoices';
import { alignRefunds } from './refunds';
import { invoices } from './tables';
import { tellTeam } from './tellFacility';

/** Cancels all that rested on a record. `rest` is the locked invoice without that record. */
async function goBackTo(ctx: Context, rest: InvoiceAccount, what: string): Promise<void> {
  const { id, number } = rest;
  const obstacle = cannotGoBackBecause(rest, await hasEnteredBankFile(ctx, id));
  if (obstacle) throw refused(obstacle);
  if (!rest.writeOff) await ctx.db.delete(writeOffs).where(eq(writeOffs.invoiceId, id));
  const balanceCents = balanceOf(rest);
  const reopens = rest.status === 'paid' && balanceCents > 0;
  if (reopens) {
    await moveInvoice(ctx, rest, 'takeBack', { paidOn: null });
    await dropPayouts(ctx, rest);
  } else if (rest.status === 'paid') {
    await ctx.db
      .update(invoices)
      .set({ paidOn: coveredOn(rest) })
      .where(eq(invoices.id, id));
  }
  const lostRefundCents = -(await alignRefunds(ctx, id));

  const sentences = [
    `${what} was taken back.`,
    `${balanceCents > 0 ? formatMoney(balanceCents) : 'Nothing'} is due.`,
  ];
  if (lostRefundCents > 0)
    sentences.push(`${formatMoney(lostRefundCents)} will no longer be refunded.`);
  await tellTeam(
    ctx,
    rest,
    `Invoice ${number} ${reopens ? 'is open again' : 'was corrected'}`,
    sentences.join(' '),
  );
}

export async function takeBackPayment(
  ctx: Context,
  operator: Operator,
  id: string,
  paymentId?: string,
): Promise<void> {
  await lockPayouts(ctx);
  const invoice = await lockInvoice(ctx, eq(invoices.id, id));
  const payment = invoice.payments.findLast((one) => !paymentId || one.id === paymentId);
  if (!payment) {
    throw invoice.totalCents === 0
      ? refused('There was nothing to pay on this invoice.')
      : changedMeanwhile(
          `Invoice ${invoice.number} has no ${paymentId ? 'such ' : ''}payment recorded.`,
        );
  }
  const { amountCents, reference, receivedOn } = payment;
  await ctx.db.delete(payments).where(eq(payments.id, payment.id));
  await goBackTo(
    ctx,
    withoutPayment(invoice, payment.id),
    `The payment of ${formatMoney(amountCents)} recorded on it`,
  );
  await audit(ctx, {
    actorId: operator.userId,
    action: 'payment taken back',
    subjectId: id,
    details: { amountCents, reference, receivedOn },
  });
}

export async function takeBackWriteOff(
  ctx: Context,
  operator: Operator,
  id: string,
): Promise<void> {
  await lockPayouts(ctx);
  const invoice = await lockInvoice(ctx, eq(invoices.id, id));
  if (!invoice.writeOff) throw changedMeanwhile(`Invoice ${invoice.number} has no write-off.`);
  const { amountCents } = invoice.writeOff;
  await goBackTo(
    ctx,
    { ...invoice, writeOff: null },
    `The write-off of ${formatMoney(amountCents)}`,
  );
  await audit(ctx, {
    actorId: operator.userId,
    action: 'write-off taken back',
    subjectId: id,
    details: { amountCents },
  });
}
