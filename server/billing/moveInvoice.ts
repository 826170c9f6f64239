import { eq, type SQL } from 'drizzle-orm';
import { invoiceTransitions } from '@/helpers/rules/invoiceStates';
import { allows } from '@/helpers/rules/transitions';
import type { InvoiceStatus } from '@/types/invoices';
import type { Context } from '../platform/context';
import { changedMeanwhile, found } from '../platform/problems';
import { numberOf, type InvoiceRow } from './readInvoices';
import { invoices } from './tables';

const standings: Record<InvoiceStatus, string> = {
  open: 'has no payment recorded',
  paid: 'is already paid',
  void: 'is void',
  credited: 'has been credited',
};

export async function lockInvoice(ctx: Context, which: SQL): Promise<InvoiceRow> {
  return found(await ctx.db.select().from(invoices).where(which).for('no key update'), 'invoice');
}

/** Changes where a locked invoice stands. Its amounts and lines cannot be changed. */
export async function moveInvoice(
  ctx: Context,
  invoice: InvoiceRow,
  step: keyof typeof invoiceTransitions,
  changes: Partial<
    Pick<InvoiceRow, 'paidOn' | 'paymentReference' | 'refundCents' | 'underReviewSince'>
  >,
): Promise<void> {
  const transition = invoiceTransitions[step];
  if (!allows<InvoiceStatus>(transition, invoice.status)) {
    throw changedMeanwhile(`Invoice ${numberOf(invoice)} ${standings[invoice.status]}.`);
  }
  await ctx.db
    .update(invoices)
    .set({ ...changes, status: transition.to })
    .where(eq(invoices.id, invoice.id));
}
