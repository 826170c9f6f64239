import { eq } from 'drizzle-orm';
import { invoiceTransitions } from '@/helpers/rules/invoiceStates';
import { allows } from '@/helpers/rules/transitions';
import type { InvoiceStatus, PlacementDecision } from '@/types/invoices';
import type { AgreementRow } from '../agreements/agreements';
import type { Context } from '../platform/context';
import { notify } from '../platform/notify';
import { changedMeanwhile } from '../platform/problems';
import { lockInvoice } from './moveInvoice';
import { forgiveInvoice, lockPlacementInvoice } from './placementInvoice';
import { numberOf, totalOf } from './readInvoices';
import { invoices } from './tables';

/** Cancelling removes no invoice, or the two sides could cancel and carry on with the hire. */
export async function reviewCancelledPlacement(
  ctx: Context,
  agreement: AgreementRow,
): Promise<void> {
  if (agreement.type !== 'permanent') return;
  const invoice = await lockPlacementInvoice(ctx, agreement.id);
  if (totalOf(invoice) === 0) return;
  if (!allows<InvoiceStatus>(invoiceTransitions.credit, invoice.status)) return;
  await ctx.db
    .update(invoices)
    .set({ underReviewSince: ctx.clock.now() })
    .where(eq(invoices.id, invoice.id));
}

export async function decideCancelledPlacement(
  ctx: Context,
  id: string,
  decision: PlacementDecision,
): Promise<void> {
  const invoice = await lockInvoice(ctx, eq(invoices.id, id));
  if (invoice.underReviewSince === null) {
    throw changedMeanwhile(`Invoice ${numberOf(invoice)} is not waiting for a decision.`);
  }
  if (decision !== 'keep') return void (await forgiveInvoice(ctx, invoice, decision));
  await ctx.db.update(invoices).set({ underReviewSince: null }).where(eq(invoices.id, id));
  await notify(ctx, {
    to: { facilityId: invoice.facilityId },
    topic: 'account',
    title: `Invoice ${numberOf(invoice)} stands`,
    body: 'The agreement was cancelled, but the hire took place, so its placement fee applies.',
    opens: ['Invoice', { id }],
  });
}
