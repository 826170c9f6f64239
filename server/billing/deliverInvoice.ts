import { eq } from 'drizzle-orm';
import { addressOf } from '@/helpers/format/address';
import { formatDay } from '@/helpers/format/dates';
import { formatHowToPay, formatInvoiceSubject } from '@/helpers/format/invoices';
import { formatMoney } from '@/helpers/format/money';
import { readFacility } from '../accounts/facilities';
import { readFileBytes, storeFile } from '../files/files';
import { renderPdf } from '../files/pdf/renderPdf';
import type { Actor } from '../platform/actor';
import type { Context } from '../platform/context';
import { only } from '../platform/database';
import { onJob, type JobKind } from '../platform/jobs';
import { refreshScreens } from '../platform/notify';
import { invoiceContent } from './invoicePdf';
import { lockInvoice } from './moveInvoice';
import { readInvoice } from './readInvoices';
import { invoices } from './tables';

export const invoicePdfJob: JobKind<{ id: string }> = { name: 'invoice PDF' };
const invoiceMailJob: JobKind<{ id: string; pdfRef: string }> = {
  name: 'invoice mail',
  waitsOn: 'mail',
};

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

export const mailInvoice = onJob(invoiceMailJob, async (ctx, { id, pdfRef }) => {
  const { mailedAt } = only(await ctx.db.select().from(invoices).where(eq(invoices.id, id)));
  if (mailedAt) return;
  const invoice = await readInvoice(ctx, id);
  const total = formatMoney(invoice.totalCents);
  await ctx.sendMail({
    to: (await readFacility(ctx, invoice.facilityId)).billingEmail,
    subject: `Invoice ${invoice.number} for ${total}`,
    text: [
      `${invoice.facilityName}\n${formatInvoiceSubject(invoice)}: ${total}, due ${formatDay(invoice.dueOn)}`,
      formatHowToPay(invoice),
      `The invoice is attached. Your team can also see it here:\n${ctx.settings.publicUrl}${addressOf('Invoice', { id })}`,
    ].join('\n\n'),
    attachments: [{ filename: `${invoice.number}.pdf`, content: await readFileBytes(ctx, pdfRef) }],
  });
  await ctx.db.update(invoices).set({ mailedAt: ctx.clock.now() }).where(eq(invoices.id, id));
});

export async function mayReadInvoicePdf(ctx: Context, actor: Actor, id: string): Promise<boolean> {
  if (actor.role !== 'facility') return actor.role === 'operator';
  return (await readInvoice(ctx, id)).facilityId === actor.facilityId;
}
