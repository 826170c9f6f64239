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
import { invoices } from './tables';

export const invoicePdfJob: JobKind<{ id: string }> = { name: 'invoice PDF' };

export const makeInvoicePdf = onJob(invoicePdfJob, async (ctx, { id }) => {
  const invoice = await readInvoice(ctx, id);
  if (invoice.pdfRef) return;
  const content = await renderPdf(invoiceContent(invoice));
  await ctx.transaction(async () => {
    if ((await lockInvoice(ctx, eq(invoices.id, id))).pdfRef) return;
    const { fileRef: pdfRef } = await storeFile(ctx, {
      name: `${invoice.number}.pdf`,
      content,
      holder: { kind: 'invoice', id },
    });
    await ctx.db.update(invoices).set({ pdfRef }).where(eq(invoices.id, id));
    await ctx.jobs.enqueue(invoiceMailJob, { id, pdfRef });
    await refreshScreens(ctx, ['billing'], [{ facilityId: invoice.facilityId }]);
  });
});

export async function mayReadInvoicePdf(ctx: Context, actor: Actor, id: string): Promise<boolean> {
  if (actor.role !== 'facility') return actor.role === 'operator';
  return (await readInvoice(ctx, id)).facilityId === actor.facilityId;
}
