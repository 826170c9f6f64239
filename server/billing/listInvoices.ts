import { and, desc, eq, inArray } from 'drizzle-orm';
import type { Page, PageQuery } from '@/types/contract';
import type { Invoice } from '@/types/invoices';
import type { FacilityMember, Operator } from '../platform/actor';
import type { Context } from '../platform/context';
import { olderThan, toPage } from '../platform/paging';
import { invoiceLines, invoices } from './tables';

export async function listInvoices(
  ctx: Context,
  actor: FacilityMember | Operator,
  query: PageQuery,
): Promise<Page<Invoice>> {
  const isVisible =
    actor.role === 'facility' ? eq(invoices.facilityId, actor.facilityId) : undefined;
  const { items, nextCursor } = toPage(
    await ctx.db
      .select()
      .from(invoices)
      .where(and(isVisible, olderThan(invoices.position, query)))
      .orderBy(desc(invoices.position))
      .limit(query.limit + 1),
    query,
  );
  const lines = await ctx.db
    .select()
    .from(invoiceLines)
    .where(
      inArray(
        invoiceLines.invoiceId,
        items.map(({ id }) => id),
      ),
    );
  return {
    nextCursor,
    items: items.map((invoice) => ({
      ...invoice,
      number: `INV-${String(invoice.position).padStart(6, '0')}`,
      totalCents: invoice.lineTotalCents + invoice.feeCents,
      lines: lines.filter((line) => line.invoiceId === invoice.id),
    })),
  };
}
