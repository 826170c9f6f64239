import { and, desc, eq, inArray, type SQL } from 'drizzle-orm';
import type { Page, PageQuery } from '@/types/contract';
import type { Invoice, InvoiceQuery } from '@/types/invoices';
import type { FacilityMember, Operator } from '../platform/actor';
import type { Context } from '../platform/context';
import { olderThan, toPage } from '../platform/paging';
import { found } from '../platform/problems';
import { invoiceLines, invoices } from './tables';

export type InvoiceRow = typeof invoices.$inferSelect;

export function numberOf({ position }: Pick<InvoiceRow, 'position'>): string {
  return `INV-${String(position).padStart(6, '0')}`;
}

export function totalOf(amounts: Pick<InvoiceRow, 'lineTotalCents' | 'feeCents'>): number {
  return amounts.lineTotalCents + amounts.feeCents;
}

export function visibleTo(actor: FacilityMember | Operator): SQL | undefined {
  return actor.role === 'facility' ? eq(invoices.facilityId, actor.facilityId) : undefined;
}

export async function pageOfInvoices(
  ctx: Context,
  filter: SQL | undefined,
  query: PageQuery,
): Promise<Page<Invoice>> {
  const { items, nextCursor } = toPage(
    await ctx.db
      .select()
      .from(invoices)
      .where(and(filter, olderThan(invoices.position, query)))
      .orderBy(desc(invoices.position))
      .limit(query.limit + 1),
    query,
  );
  const ids = items.map(({ id }) => id);
  const lines = await ctx.db
    .select()
    .from(invoiceLines)
    .where(inArray(invoiceLines.invoiceId, ids))
    .orderBy(invoiceLines.position);
  return {
    nextCursor,
    items: items.map((invoice) => ({
      ...invoice,
      number: numberOf(invoice),
      totalCents: totalOf(invoice),
      isUnderReview: invoice.underReviewSince !== null,
      lines: lines.filter((line) => line.invoiceId === invoice.id),
    })),
  };
}

export function listInvoices(
  ctx: Context,
  actor: FacilityMember | Operator,
  query: InvoiceQuery,
): Promise<Page<Invoice>> {
  const hasStatus = query.status && eq(invoices.status, query.status);
  return pageOfInvoices(ctx, and(visibleTo(actor), hasStatus), query);
}

export async function readInvoice(ctx: Context, id: string, filter?: SQL): Promise<Invoice> {
  const { items } = await pageOfInvoices(ctx, and(eq(invoices.id, id), filter), { limit: 1 });
  return found(items, 'invoice');
}
