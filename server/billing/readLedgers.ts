import { inArray } from 'drizzle-orm';
import type { Ledger } from '@/types/ledger';
import type { Context } from '../platform/context';
import { payments, refunds, writeOffs } from './ledgerTables';

/** Reads the money of these invoices, and gives a way to look each one's up. */
export async function readLedgers(ctx: Context, ids: string[]): Promise<(id: string) => Ledger> {
  const received = await ctx.db
    .select()
    .from(payments)
    .where(inArray(payments.invoiceId, ids))
    .orderBy(payments.position);
  const writtenOff = await ctx.db.select().from(writeOffs).where(inArray(writeOffs.invoiceId, ids));
  const refunded = await ctx.db
    .select()
    .from(refunds)
    .where(inArray(refunds.invoiceId, ids))
    .orderBy(refunds.position);
  return (id) => ({
    payments: received.filter(({ invoiceId }) => invoiceId === id),
    writeOff: writtenOff.find(({ invoiceId }) => invoiceId === id) ?? null,
    refunds: refunded.filter(({ invoiceId }) => invoiceId === id),
  });
}
