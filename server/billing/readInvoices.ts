import { and, desc, eq, inArray, isNotNull, type SQL } from 'drizzle-orm';
import { addAmounts, balanceOf } from '@/helpers/rules/ledger';
import type { Page } from '@/types/contract';
import type { Invoice, InvoiceQuery } from '@/types/invoices';
import type { Ledger } from '@/types/ledger';
import type { TabCounts } from '@/types/tabCounts';
import type { Actor, FacilityMember, Operator } from '../platform/actor';
import type { Context } from '../platform/context';
import { olderThan, toPage } from '../platform/paging';
import { found } from '../platform/problems';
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

type Reader = Pick<FacilityMember, 'role' | 'facilityId'> | Pick<Operator, 'role'>;

const isUnderReview = isNotNull(invoices.underReviewSince);
/** Once an invoice is settled, it no longer matters that it did not arrive. */
export const hasBounced = and(isNotNull(invoices.refusedEmail), eq(invoices.status, 'open'));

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

function visibleTo(actor: Reader): SQL | undefined {
  return actor.role === 'facility' ? eq(invoices.facilityId, actor.facilityId) : undefined;
}

type Selection = Reader &
  InvoiceQuery & { id?: string; onlyUnderReview?: boolean; onlyBounced?: boolean };

export async function listInvoices(ctx: Context, selection: Selection): Promise<Page<Invoice>> {
  const rows = await ctx.db
    .select()
    .from(invoices)
    .where(
      and(
        visibleTo(selection),
        selection.id ? eq(invoices.id, selection.id) : undefined,
        selection.status ? eq(invoices.status, selection.status) : undefined,
        selection.onlyUnderReview ? isUnderReview : undefined,
        selection.onlyBounced ? hasBounced : undefined,
        olderThan(invoices.position, selection),
      ),
    )
    .orderBy(desc(invoices.position))
    .limit(selection.limit + 1);
  const { items, nextCursor } = toPage(rows, selection);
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

export async function countInvoicesWaiting(ctx: Context, actor: Actor): Promise<TabCounts> {
  if (actor.role === 'operator')
    return {
      CancelledPlacements: await ctx.db.$count(invoices, isUnderReview),
      Deliveries: await ctx.db.$count(invoices, hasBounced),
    };
  if (actor.role !== 'facility') return {};
  return {
    Billing: await ctx.db.$count(invoices, and(visibleTo(actor), eq(invoices.status, 'open'))),
  };
}
