import { and, desc, eq, isNotNull, type SQL } from 'drizzle-orm';
import type { Page } from '@/types/contract';
import type { Invoice, InvoiceQuery } from '@/types/invoices';
import type { TabCounts } from '@/types/tabCounts';
import type { Actor, FacilityMember, Operator } from '../platform/actor';
import type { Context } from '../platform/context';
import { moreThan, olderThan, toPage } from '../platform/paging';
import { found } from '../platform/problems';
import { counting, isAmong, statement, type Given } from '../platform/statement';
import { invoiceLines, invoices } from './tables';

export type InvoiceRow = typeof invoices.$inferSelect;

type Reader = Pick<FacilityMember, 'role' | 'facilityId'> | Pick<Operator, 'role'>;

const isUnderReview = isNotNull(invoices.underReviewSince);

export function numberOf({ position }: Pick<InvoiceRow, 'position'>): string {
  return `INV-${String(position).padStart(6, '0')}`;
}

export function totalOf(amounts: Pick<InvoiceRow, 'lineTotalCents' | 'feeCents'>): number {
  return amounts.lineTotalCents + amounts.feeCents;
}

function visibleTo(actor: Given<Reader>): SQL | undefined {
  return actor.role === 'facility' ? eq(invoices.facilityId, actor.facilityId) : undefined;
}

type Selection = Reader & InvoiceQuery & { id?: string; onlyUnderReview?: boolean };

const selectInvoices = statement((db, given: Given<Selection>) =>
  db
    .select()
    .from(invoices)
    .where(
      and(
        visibleTo(given),
        given.id && eq(invoices.id, given.id),
        given.status && eq(invoices.status, given.status),
        given.onlyUnderReview ? isUnderReview : undefined,
        olderThan(invoices.position, given),
      ),
    )
    .orderBy(desc(invoices.position))
    .limit(moreThan(given)),
);

const selectLines = statement((db, { ids }: Given<{ ids: string[] }>) =>
  db
    .select()
    .from(invoiceLines)
    .where(isAmong(invoiceLines.invoiceId, ids))
    .orderBy(invoiceLines.position),
);

export async function listInvoices(ctx: Context, selection: Selection): Promise<Page<Invoice>> {
  const { items, nextCursor } = toPage(await selectInvoices(ctx, selection), selection);
  const lines = new Map(items.map(({ id }): [string, Invoice['lines']] => [id, []]));
  for (const line of await selectLines(ctx, { ids: [...lines.keys()] }))
    lines.get(line.invoiceId)?.push(line);
  return {
    nextCursor,
    items: items.map((invoice) =>
      Object.assign(invoice, {
        number: numberOf(invoice),
        totalCents: totalOf(invoice),
        isUnderReview: invoice.underReviewSince !== null,
        lines: lines.get(invoice.id) ?? [],
      }),
    ),
  };
}

export async function readInvoice(
  ctx: Context,
  id: string,
  reader: Reader = { role: 'operator' },
): Promise<Invoice> {
  return found((await listInvoices(ctx, { ...reader, id, limit: 1 })).items, 'invoice');
}

const countWaiting = counting(invoices, (reader: Given<Reader>) =>
  reader.role === 'operator' ? isUnderReview : and(visibleTo(reader), eq(invoices.status, 'open')),
);

export async function countInvoicesWaiting(ctx: Context, actor: Actor): Promise<TabCounts> {
  if (actor.role === 'operator') return { CancelledPlacements: await countWaiting(ctx, actor) };
  return actor.role === 'facility' ? { Billing: await countWaiting(ctx, actor) } : {};
}
