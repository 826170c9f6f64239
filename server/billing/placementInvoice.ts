import { randomUUID } from 'node:crypto';
import { and, eq, inArray, isNull } from 'drizzle-orm';
import { formatMoney } from '@/helpers/format/money';
import type { AgreementRow } from '../agreements/agreements';
import { todayIn } from '../platform/clock';
import type { Context } from '../platform/context';
import { issueInvoice } from './issueInvoice';
import { writeOffs } from './ledgerTables';
import { lockInvoice, moveInvoice } from './moveInvoice';
import { numberOf, totalOf, type InvoiceAccount, type InvoiceRow } from './readInvoices';
import { alignRefunds } from './refunds';
import { invoiceLines, invoices } from './tables';
import { tellTeamAndContact } from './tellFacility';

/** Bills the very fee that the offer showed. The salary never passes through the platform. */
export async function issuePlacementInvoice(
  ctx: Context,
  agreement: AgreementRow,
  timeZone: string,
): Promise<void> {
  const charge = { workCents: 0, feeCents: agreement.feeCents };
  await issueInvoice(ctx, {
    facilityId: agreement.facilityId,
    periodMonth: null,
    issuedOn: todayIn(ctx.clock, timeZone),
    lines: [
      {
        id: randomUUID(),
        agreement,
        rateKind: null,
        workMonth: null,
        workDays: [],
        quantity: 1,
        charge,
      },
    ],
  });
}

export function lockPlacementInvoice(ctx: Context, agreementId: string): Promise<InvoiceAccount> {
  const holder = ctx.db
    .select({ id: invoiceLines.invoiceId })
    .from(invoiceLines)
    .where(and(eq(invoiceLines.agreementId, agreementId), isNull(invoiceLines.workMonth)));
  return lockInvoice(ctx, inArray(invoices.id, holder));
}

/** Drops a locked invoice's claim: nothing more is due, and what it has received becomes a refund. */
export async function forgiveInvoice(
  ctx: Context,
  invoice: InvoiceRow,
  step: 'void' | 'credit',
): Promise<{ refundCents: number }> {
  await moveInvoice(ctx, invoice, step, { underReviewSince: null });
  // The whole fee is given up now, and the part that was written off must not count twice.
  await ctx.db.delete(writeOffs).where(eq(writeOffs.invoiceId, invoice.id));
  const refundCents = await alignRefunds(ctx, invoice.id);
  await tellTeamAndContact(
    ctx,
    invoice,
    `Invoice ${numberOf(invoice)} was ${step === 'void' ? 'voided' : 'credited'}`,
    refundCents > 0
      ? `The ${formatMoney(refundCents)} that you paid will be refunded. Nothing is due on it.`
      : `Nothing is due on it. Do not pay its ${formatMoney(totalOf(invoice))}.`,
  );
  return { refundCents };
}

/** Credits a placement's whole fee. Refuses with 409 if it is already void or credited. */
export async function creditPlacement(
  ctx: Context,
  agreementId: string,
): Promise<{ refundCents: number }> {
  return forgiveInvoice(ctx, await lockPlacementInvoice(ctx, agreementId), 'credit');
}
