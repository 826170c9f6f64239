import { eq } from 'drizzle-orm';
import { storeFile } from '../files/files';
import { renderPdf } from '../files/pdf/renderPdf';
import type { Actor } from '../platform/actor';
import type { Context } from '../platform/context';
import { onJob, type JobKind } from '../platform/jobs';
import { refreshScreens } from '../platform/notify';
import { invoiceContent } from './invoicePdf';
import { invoiceMailJob } from './mailInvoice';
import { lockInvoice } from './moveInvoice';
import { readInvoice } from './readInvoices';
import { invoices, isUndelivered } from './tables';

export const invoicePdfJob: JobKind<{ id: string }> = {
  name: 'invoice PDF',
  waitsOn: 'storage',
  subjectOf: ({ id }) => id,
};

export const makeInvoicePdf = onJob(invoicePdfJob, async (ctx, { id }) => {
  const invoice = await readInvoice(ctx, id);
  if (invoice.pdfRef) return;
  const content = await renderPdf(invoiceContent(invoice));
  const file = { name: `${invoice.number}.pdf`, content, holder: { kind: 'invoice', id } };
  await storeFile(ctx, file, async (pdfRef) => {
    if ((await lockInvoice(ctx, eq(invoices.id, id))).pdfRef) return false;
    await ctx.db.update(invoices).set({ pdfRef }).where(eq(invoices.id, id));
    await ctx.jobs.enqueue(invoiceMailJob, { id, pdfRef });
    await refreshScreens(ctx, ['billing'], [{ facilityId: invoice.facilityId }]);
    return true;
  });
});

export async function redoInvoiceDeliveries(ctx: Context): Promise<void> {
  const due = await ctx.db
    .select({ id: invoices.id, pdfRef: invoices.pdfRef })
    .from(invoices)
    .where(isUndelivered(invoices));
  await ctx.jobs.enqueue(invoicePdfJob, ...due.flatMap(({ id, pdfRef }) => (pdfRef ? [] : { id })));
  await ctx.jobs.enqueue(
    invoiceMailJob,
    ...due.flatMap(({ id, pdfRef }) => (pdfRef ? { id, pdfRef } : [])),
  );
}

export async function mayReadInvoicePdf(ctx: Context, actor: Actor, id: string): Promise<boolean> {
  if (actor.role !== 'facility') return actor.role === 'operator';
  return (await readInvoice(ctx, id)).facilityId === actor.facilityId;
}
