import { and, eq, exists, inArray } from 'drizzle-orm';
import type { Page, PageQuery } from '@/types/contract';
import type { TimesheetEntry } from '@/types/timesheets';
import { numberOf } from '../billing/readInvoices';
import { billedEntries, invoiceLines, invoices } from '../billing/tables';
import type { Party } from '../platform/actor';
import type { Context } from '../platform/context';
import { listEntries } from '../timesheets/listEntries';
import { timesheetEntries } from '../timesheets/tables';

export async function listEntriesWithInvoices(
  ctx: Context,
  party: Party,
  agreementId: string,
  query: PageQuery & { month?: string; lineId?: string },
): Promise<Page<TimesheetEntry>> {
  const { entryId, lineId } = billedEntries;
  const isOnLine = query.lineId
    ? exists(
        ctx.db
          .select()
          .from(billedEntries)
          .where(and(eq(entryId, timesheetEntries.id), eq(lineId, query.lineId))),
      )
    : undefined;
  const { items, nextCursor } = await listEntries(ctx, party, agreementId, query, isOnLine);
  const billed = await ctx.db
    .select({ entryId, id: invoices.id, position: invoices.position, series: invoices.series })
    .from(billedEntries)
    .innerJoin(invoiceLines, eq(invoiceLines.id, lineId))
    .innerJoin(invoices, eq(invoices.id, invoiceLines.invoiceId))
    .where(
      inArray(
        entryId,
        items.map(({ id }) => id),
      ),
    );
  const invoiceOf = new Map(
    billed.map((row) => [row.entryId, { id: row.id, number: numberOf(row) }]),
  );
  return {
    items: items.map((entry) => ({ ...entry, invoice: invoiceOf.get(entry.id) ?? null })),
    nextCursor,
  };
}
