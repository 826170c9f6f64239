import { eq, type SQL } from 'drizzle-orm';
import { invoiceTransitions } from '@/helpers/rules/invoiceStates';
import { allows } from '@/helpers/rules/transitions';
import type { InvoiceStatus } from '@/types/invoices';
import type { Context } from '../platform/context';
import { changedMeanwhile, found } from '../platform/problems';
import { accountOf, numberOf, type InvoiceAccount, type InvoiceRow } from './readInvoices';
import { readLedgers } from './readLedgers';
import { invoices } from './tables';

const standings: Record<InvoiceStatus, string> = {
  open: 'is not paid',
  paid: 'is already paid',
  void: 'is void',
  credited: 'has been credited',
};

export function standingOf(invoice: InvoiceRow): string {
  return `Invoice ${numberOf(invoice)} ${standings[invoice.status]}.`;
}

/** The invoice's lock also guards its payments, write-off and refunds. */
export async function lockInvoice(ctx: Context, which: SQL): Promise<InvoiceAccount> {
  const invoice = found(
    await ctx.db.select().from(invoices).where(which).for('no key update'),
    'invoice',
  );
  const ledgerOf = await readLedgers(ctx, [invoice.id]);
  return accountOf(invoice, ledgerOf(invoice.id));
}

/** Changes where a locked invoice stands. Its amounts and lines cannot be changed. */
export async function moveInvoice(
  ctx: Context,
  invoice: InvoiceRow,
  step: keyof typeof invoiceTransitions,
  changes: Partial<Pick<InvoiceRow, 'paidOn' | 'voidReason' | 'underReviewSince'>>,
): Promise<void> {
  const transition = invoiceTransitions[step];
  if (!allows<InvoiceStatus>(transition, invoice.status)) {
    throw changedMeanwhile(standingOf(invoice));
  }
  await ctx.db
    .update(invoices)
    .set({ ...changes, status: transition.to })
    .where(eq(invoices.id, invoice.id));
}
