import { and, eq, inArray, sql } from 'drizzle-orm';
import { formatDay } from '@/helpers/format/dates';
import { formatMoney } from '@/helpers/format/money';
import type { Page, PageQuery } from '@/types/contract';
import type { Invoice, InvoiceEntry, VoidRequest } from '@/types/invoices';
import type { Context } from '../platform/context';
import { refreshScreens } from '../platform/notify';
import { offsetOf, toOffsetPage } from '../platform/paging';
import { changedMeanwhile, found, invalid, refused } from '../platform/problems';
import { disputeBilledEntries } from '../timesheets/disputeBilled';
import { timesheetEntries } from '../timesheets/tables';
import { bookingDay } from './bookingDay';
import { billWork, unbilledLines } from './closeMonths';
import { lockInvoice, moveInvoice } from './moveInvoice';
import { readInvoice } from './readInvoices';
import { billedEntries, invoiceLines, invoices } from './tables';
import { tellTeamAndContact } from './tellFacility';

export async function listInvoiceEntries(
  ctx: Context,
  invoiceId: string,
  query: PageQuery,
): Promise<Page<InvoiceEntry>> {
  found(await ctx.db.select().from(invoices).where(eq(invoices.id, invoiceId)), 'invoice');
  const { id, workDate, quantity } = timesheetEntries;
  const { radiologistName, title, rateKind, rateCents, rateUnit } = invoiceLines;
  const rows = await ctx.db
    .select({
      ...{ id, workDate, quantity, radiologistName, title, rateKind, rateCents, rateUnit },
      lineId: invoiceLines.id,
    })
    .from(invoiceLines)
    // By way of the agreement, since billed entries have no index by line.
    .innerJoin(timesheetEntries, eq(timesheetEntries.agreementId, invoiceLines.agreementId))
    .innerJoin(
      billedEntries,
      and(eq(billedEntries.entryId, id), eq(billedEntries.lineId, invoiceLines.id)),
    )
    .where(eq(invoiceLines.invoiceId, invoiceId))
    .orderBy(invoiceLines.position, workDate, timesheetEntries.position)
    .offset(offsetOf(query))
    .limit(query.limit + 1);
  return toOffsetPage(rows, query);
}

async function describeReissue(ctx: Context, { replacedBy }: Invoice): Promise<string> {
  if (!replacedBy) return 'No invoice replaces it.';
  const { number, totalCents, dueOn } = await readInvoice(ctx, replacedBy.id);
  return `Invoice ${number} for ${formatMoney(totalCents)} replaces it, due ${formatDay(dueOn)}.`;
}

export async function voidAndReissue(
  ctx: Context,
  id: string,
  { reason, entryIds = [] }: VoidRequest,
): Promise<Invoice> {
  const invoice = await lockInvoice(ctx, eq(invoices.id, id));
  const { number, facilityId, periodMonth } = invoice;
  if (invoice.kind !== 'monthly')
    throw refused("A placement's invoice is voided only once its agreement is cancelled.");
  await moveInvoice(ctx, invoice, 'void', { voidReason: reason });
  if (invoice.payments.length > 0) {
    throw changedMeanwhile(
      `Invoice ${number} has a payment. Take that back first, then record it on the new invoice.`,
    );
  }

  const oldLines = await ctx.db.select().from(invoiceLines).where(eq(invoiceLines.invoiceId, id));
  const freed = await ctx.db
    .delete(billedEntries)
    .where(
      inArray(
        billedEntries.lineId,
        oldLines.map((line) => line.id),
      ),
    )
    .returning();
  const freedIds = new Set(freed.map(({ entryId }) => entryId));
  if (!entryIds.every((entryId) => freedIds.has(entryId)))
    throw invalid([
      { field: 'entryIds', message: `Name only entries that invoice ${number} bills.` },
    ]);
  await disputeBilledEntries(
    ctx,
    entryIds,
    `${reason} (Noted by the operator, who voided the invoice.)`,
  );
  await billWork(
    ctx,
    { facilityId, periodMonth, issuedOn: await bookingDay(ctx, facilityId), replaces: invoice },
    await unbilledLines(
      ctx,
      sql`${timesheetEntries.id} = any(${sql.param([...freedIds])}::uuid[])`,
    ),
  );

  const voided = await readInvoice(ctx, id);
  const body = `Do not pay its ${formatMoney(voided.totalCents)}. ${await describeReissue(ctx, voided)} The reason: ${reason}`;
  await tellTeamAndContact(ctx, invoice, `Invoice ${number} was voided`, body);
  const radiologists = [...new Set(oldLines.map((line) => line.radiologistId))];
  await refreshScreens(
    ctx,
    ['billing', 'timesheets'],
    [{ facilityId }, ...radiologists.map((userId) => ({ userId }))],
  );
  return voided;
}
