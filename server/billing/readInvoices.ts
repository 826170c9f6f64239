import { and, desc, eq, getTableColumns, inArray, isNotNull, isNull, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { addAmounts, balanceOf } from '@/helpers/rules/ledger';
import type { Page, PageQuery } from '@/types/contract';
import type { Invoice } from '@/types/invoices';
import type { Ledger } from '@/types/ledger';
import type { TabCounts } from '@/types/tabCounts';
import { facilities } from '../accounts/tables';
import type { Actor } from '../platform/actor';
import type { Context } from '../platform/context';
import { olderThan, toPage } from '../platform/paging';
import { found } from '../platform/problems';
import { isOpenInvoice, matching, withItsFacility, type Reader } from './invoiceFilters';
import { refunds } from './ledgerTables';
import { readLedgers } from './readLedgers';
import { invoiceLines, invoices } from './tables';

export type InvoiceRow = typeof invoices.$inferSelect;

/** An invoice with its money, and the sums that follow from it. */
export type InvoiceAccount = InvoiceRow &
  Ledger &
  Pick<
    Invoice,
    'number' | 'totalCents' | 'receivedCents' | 'balanceCents' | 'refundCents' | 'paymentReference'
  >;

export type InvoiceView = Invoice & InvoiceRow;

export const isUnderReview = isNotNull(invoices.underReviewSince);
/** Once an invoice is settled, it no longer matters that it did not arrive. */
export const hasBounced = and(isNotNull(invoices.refusedEmail), isOpenInvoice);

export function numberOf({ position, series }: Pick<InvoiceRow, 'position' | 'series'>): string {
  return `INV-${String(position).padStart(6, '0')}${series ? `-${series}` : ''}`;
}

export function totalOf(amounts: Pick<InvoiceRow, 'lineTotalCents' | 'feeCents'>): number {
  return amounts.lineTotalCents + amounts.feeCents;
}

export function accountOf(invoice: InvoiceRow, ledger: Ledger): InvoiceAccount {
  const account = { ...invoice, ...ledger, totalCents: totalOf(invoice) };
  return Object.assign(account, {
    number: numberOf(invoice),
    receivedCents: addAmounts(ledger.payments),
    balanceCents: balanceOf(account),
    refundCents: addAmounts(ledger.refunds),
    paymentReference: ledger.payments.at(-1)?.reference ?? null,
  });
}

const [earlier, later] = [alias(invoices, 'earlier'), alias(invoices, 'later')];

function named(other: Pick<InvoiceRow, 'id' | 'position' | 'series'> | null): Invoice['replaces'] {
  return other && { id: other.id, number: numberOf(other) };
}

export async function listInvoices(
  ctx: Context,
  which: SQL | undefined,
  page: PageQuery,
): Promise<Page<InvoiceView>> {
  const rows = await ctx.db
    .select({
      ...getTableColumns(invoices),
      voided: { id: earlier.id, position: earlier.position, series: earlier.series },
      reissue: { id: later.id, position: later.position, series: later.series },
    })
    .from(invoices)
    .innerJoin(facilities, withItsFacility)
    .leftJoin(earlier, eq(earlier.id, invoices.replacesId))
    .leftJoin(later, eq(later.replacesId, invoices.id))
    .where(and(which, olderThan(invoices.position, page)))
    .orderBy(desc(invoices.position))
    .limit(page.limit + 1);
  const { items, nextCursor } = toPage(rows, page);
  const lines = new Map(items.map(({ id }): [string, Invoice['lines']] => [id, []]));
  const allLines = await ctx.db
    .select()
    .from(invoiceLines)
    .where(inArray(invoiceLines.invoiceId, [...lines.keys()]))
    .orderBy(invoiceLines.position);
  for (const line of allLines) lines.get(line.invoiceId)?.push(line);
  const ledgerOf = await readLedgers(ctx, [...lines.keys()]);
  return {
    nextCursor,
    items: items.map((invoice) =>
      Object.assign(accountOf(invoice, ledgerOf(invoice.id)), {
        replaces: named(invoice.voided),
        replacedBy: named(invoice.reissue),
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
): Promise<InvoiceView> {
  const isIt = and(eq(invoices.id, id), matching(ctx, reader, {}));
  return found((await listInvoices(ctx, isIt, { limit: 1 })).items, 'invoice');
}

export async function countInvoicesWaiting(ctx: Context, actor: Actor): Promise<TabCounts> {
  if (actor.role === 'operator')
    return {
      CancelledPlacements: await ctx.db.$count(invoices, isUnderReview),
      Refunds: await ctx.db.$count(refunds, isNull(refunds.sentOn)),
      Deliveries: await ctx.db.$count(invoices, hasBounced),
    };
  if (actor.role !== 'facility') return {};
  return {
    Billing: await ctx.db.$count(invoices, matching(ctx, actor, { status: 'open' })),
  };
}
