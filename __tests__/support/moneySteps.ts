import { eq } from 'drizzle-orm';
import { expect } from 'vitest';
import { totalWithout } from '@/helpers/rules/ledger';
import { agreements } from '../../server/agreements/tables';
import { payments, refunds, writeOffs } from '../../server/billing/ledgerTables';
import { recordPayment, writeOffBalance } from '../../server/billing/payments';
import { payouts } from '../../server/billing/payoutTables';
import {
  forgiveInvoice,
  issuePlacementInvoice,
  lockPlacementInvoice,
} from '../../server/billing/placementInvoice';
import { listInvoices, readInvoice } from '../../server/billing/readInvoices';
import { markRefundSent, unmarkRefundSent } from '../../server/billing/refunds';
import { listInvoiceEntries, voidAndReissue } from '../../server/billing/reissueInvoice';
import { invoices } from '../../server/billing/tables';
import { takeBackPayment, takeBackWriteOff } from '../../server/billing/takeBack';
import type { Context } from '../../server/platform/context';

/** What the operator does in a random history, and how often. Rare steps also come in runs. */
export const moneyWeights = {
  pay: 3,
  payPart: 2,
  payShort: 2,
  payOver: 2,
  writeOff: 1,
  takeBack: 3,
  sendRefund: 1,
  reissue: 5,
  place: 1,
  credit: 1,
  voidPlacement: 1,
  'payShort writeOff': 2,
  'payShort writeOff takeBackWriteOff': 1,
  'payPart payShort writeOff payOver takeBack': 1,
  'payOver sendRefund takeBack unsendRefund': 1,
  'place payShort writeOff credit': 1,
  'place payPart voidPlacement': 1,
};

/** `bank` is the test's own statement of what arrived from the facility and went back to it. */
interface Payer {
  facilityId: string;
  timeZone: string;
  agreements: { id: string }[];
  bank: { in: number; out: number };
}

/** Gives false if the history has nothing to take the step on. */
export async function takeMoneyStep(ctx: Context, operator, payer: Payer, { action, pick }) {
  const { bank, facilityId } = payer;
  const { items: own } = await listInvoices(ctx, eq(invoices.facilityId, facilityId), {
    limit: 100,
  });
  const oneOf = <Item>(items: Item[]) => items[pick % items.length];
  const open = own.filter(({ status }) => status === 'open');
  const agreementId = payer.agreements[0]!.id;
  const isPlaced = own.some(({ kind }) => kind === 'placement');

  if (action.startsWith('pay')) {
    // Too much can arrive on any invoice, a void or credited one included.
    const invoice = oneOf(action === 'payOver' ? own : open);
    if (!invoice) return false;
    const { balanceCents } = invoice;
    const amountCents = {
      pay: balanceCents,
      payPart: Math.ceil((balanceCents * (pick + 1)) / 101),
      payShort: Math.max(1, balanceCents - pick - 1),
      payOver: balanceCents + pick * 37 + 1,
    }[action];
    await recordPayment(ctx, invoice.id, {
      amountCents,
      reference: 'WIRE',
      confirmDifferentAmount: action !== 'pay',
    });
    return () => (bank.in += amountCents);
  }
  if (action === 'takeBack') {
    const payment = oneOf(
      own.flatMap((one) => one.payments.map((each) => ({ ...each, on: one.id }))),
    );
    if (!payment) return false;
    await takeBackPayment(ctx, operator, payment.on, payment.id);
    return () => (bank.in -= payment.amountCents);
  }
  if (action.endsWith('Refund')) {
    const sends = action === 'sendRefund';
    const refund = oneOf(
      own.flatMap((one) => one.refunds).filter(({ sentOn }) => !sentOn === sends),
    );
    if (!refund) return false;
    await (sends
      ? markRefundSent(ctx, refund.id, { reference: 'ACH' })
      : unmarkRefundSent(ctx, operator, refund.id));
    return () => (bank.out += sends ? refund.amountCents : -refund.amountCents);
  }
  if (action === 'writeOff') {
    const invoice = oneOf(open.filter(({ receivedCents }) => receivedCents > 0));
    return !!invoice && writeOffBalance(ctx, invoice.id, 'Wire fee.');
  }
  if (action === 'takeBackWriteOff') {
    const invoice = oneOf(own.filter(({ writeOff }) => writeOff));
    return !!invoice && takeBackWriteOff(ctx, operator, invoice.id);
  }
  if (action === 'reissue') {
    const invoice = oneOf(own.filter(({ kind }) => kind === 'monthly'));
    if (!invoice) return false;
    const { items } = await listInvoiceEntries(ctx, invoice.id, { limit: 100 });
    const wrong = items.filter((_, at) => (at + pick) % 3 === 0);
    const { replacedBy } = await voidAndReissue(ctx, invoice.id, {
      reason: 'Wrong.',
      entryIds: wrong.map(({ id }) => id),
    });
    const reissue = replacedBy && (await readInvoice(ctx, replacedBy.id));
    expect(reissue?.dueOn ?? invoice.dueOn).toBe(invoice.dueOn);
    return expect(reissue?.totalCents ?? 0).toBe(totalWithout(invoice, wrong));
  }
  if (action === 'place') {
    const [agreement] = await ctx.db
      .select()
      .from(agreements)
      .where(eq(agreements.id, agreementId));
    return !isPlaced && issuePlacementInvoice(ctx, agreement!, payer.timeZone);
  }
  return (
    isPlaced &&
    forgiveInvoice(
      ctx,
      await lockPlacementInvoice(ctx, agreementId),
      action === 'credit' ? 'credit' : 'void',
    )
  );
}

/** Worked out from the rows, with none of the product's own sums. */
export async function expectBooksToMatchBank(ctx: Context, payers: Payer[]) {
  const all = await ctx.db.select().from(invoices);
  const received = await ctx.db.select().from(payments);
  const writtenOff = await ctx.db.select().from(writeOffs);
  const refunded = await ctx.db.select().from(refunds);
  const paidOut = await ctx.db.select().from(payouts);
  const sumOn = (rows: { invoiceId: string; amountCents: number }[], some: typeof all) =>
    rows.reduce(
      (sum, row) => sum + (some.some(({ id }) => id === row.invoiceId) ? row.amountCents : 0),
      0,
    );
  const sent = refunded.filter(({ sentOn }) => sentOn);

  for (const { facilityId, bank } of payers) {
    const own = all.filter((invoice) => invoice.facilityId === facilityId);
    expect({ in: sumOn(received, own), out: sumOn(sent, own) }).toEqual(bank);
    for (const invoice of own) {
      const { status, lineTotalCents, feeCents } = invoice;
      const of = (rows) => sumOn(rows, [invoice]);
      const settled = status === 'paid' ? lineTotalCents + feeCents : 0;
      const held = status === 'open' ? of(received) : 0;
      expect(of(received)).toBe(settled + held + of(refunded) - of(writtenOff));
      expect(held).toBeLessThan(lineTotalCents + feeCents);
      expect(of(writtenOff)).toBeLessThanOrEqual(status === 'paid' ? feeCents : 0);
      expect(of(paidOut)).toBe(status === 'paid' ? lineTotalCents : 0);
    }
  }
}
