import { randomUUID } from 'node:crypto';
import { and, eq, inArray, isNull } from 'drizzle-orm';
import { formatMoney } from '@/helpers/format/money';
import { readFacility } from '../accounts/facilities';
import type { AgreementRow } from '../agreements/agreements';
import { todayIn } from '../platform/clock';
import type { Context } from '../platform/context';
import { notify } from '../platform/notify';
import { issueInvoice } from './issueInvoice';
import { lockInvoice, moveInvoice } from './moveInvoice';
import { numberOf, totalOf, type InvoiceRow } from './readInvoices';
import { invoiceLines, invoices } from './tables';

/** Bills the very fee that the offer showed. The salary never passes through the platform. */
export async function issuePlacementInvoice(
  ctx: Context,
  agreement: AgreementRow,
  timeZone: string,
): Promise<void> {
  const charge = { workCents: 0, feeCents: agreement.feeCents };
  await issueInvoice(ctx, {
    facility: await readFacility(ctx, agreement.facilityId),
    periodMonth: null,
    issuedOn: todayIn(ctx.clock, timeZone),
    lines: [{ id: randomUUID(), agreement, rateKind: null, workMonth: null, quantity: 1, charge }],
  });
}

export function lockPlacementInvoice(ctx: Context, agreementId: string): Promise<InvoiceRow> {
  const holder = ctx.db
    .select({ id: invoiceLines.invoiceId })
    .from(invoiceLines)
    .where(and(eq(invoiceLines.agreementId, agreementId), isNull(invoiceLines.workMonth)));
  return lockInvoice(ctx, inArray(invoices.id, holder));
}

/** Drops a locked invoice's claim: nothing is due if it is unpaid, and a refund if it is paid. */
export async function forgiveInvoice(
  ctx: Context,
  invoice: InvoiceRow,
  step: 'void' | 'credit',
): Promise<{ refundCents: number }> {
  const refundCents = invoice.status === 'paid' ? totalOf(invoice) : 0;
  await moveInvoice(ctx, invoice, step, { refundCents, underReviewSince: null });
  await notify(ctx, {
    to: { facilityId: invoice.facilityId },
    topic: 'account',
    title: `Invoice ${numberOf(invoice)} was ${step === 'void' ? 'voided' : 'credited'}`,
    body:
      refundCents > 0
        ? `The ${formatMoney(refundCents)} that you paid will be refunded.`
        : 'Nothing is due on it.',
    opens: ['Invoice', { id: invoice.id }],
  });
  return { refundCents };
}

/** Credits a placement's whole fee. Refuses with 409 if it is already void or credited. */
export async function creditPlacement(
  ctx: Context,
  agreementId: string,
): Promise<{ refundCents: number }> {
  return forgiveInvoice(ctx, await lockPlacementInvoice(ctx, agreementId), 'credit');
}
