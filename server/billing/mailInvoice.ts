import { and, eq, isNull, ne } from 'drizzle-orm';
import { formatDay } from '@/helpers/format/dates';
import { formatHowToPay, formatInvoiceSubject } from '@/helpers/format/invoices';
import { formatMoney } from '@/helpers/format/money';
import { isCancelled } from '@/helpers/rules/ledger';
import type { Invoice, InvoiceMailing } from '@/types/invoices';
import { readFacility } from '../accounts/facilities';
import { facilities } from '../accounts/tables';
import { readFileBytes } from '../files/files';
import type { Context } from '../platform/context';
import { only } from '../platform/database';
import { onJob, type JobKind } from '../platform/jobs';
import { notify, refreshScreens } from '../platform/notify';
import { hasBounced, readInvoice } from './readInvoices';
import { invoices } from './tables';
import { invoiceLink } from './tellFacility';

export const invoiceMailJob: JobKind<{ id: string; pdfRef: string }> = {
  name: 'invoice mail',
  // It needs both storage and the mail server, so it may hold up the jobs of neither.
  waitsOn: 'invoice-mail',
  subjectOf: ({ id }) => id,
};

export async function readMailing(
  ctx: Context,
  id: string,
  billingEmail: string,
): Promise<InvoiceMailing> {
  const row = only(await ctx.db.select().from(invoices).where(eq(invoices.id, id)));
  if (row.mailedAt) return 'sent';
  return row.refusedEmail === billingEmail ? 'bounced' : 'unsent';
}

async function recordBounce(ctx: Context, invoice: Invoice, refusedEmail: string): Promise<void> {
  const { id, facilityId, number } = invoice;
  await ctx.db
    .update(invoices)
    .set({ refusedEmail })
    .where(and(eq(invoices.id, id), isNull(invoices.mailedAt)));
  const remedy = invoice.status === 'open' ? ', and the invoice is sent again' : '';
  await notify(ctx, {
    to: { facilityId },
    topic: 'account',
    title: `Invoice ${number} did not reach your billing contact`,
    body: `Mail to ${refusedEmail} was refused. Change the billing contact in Profile${remedy}.`,
    opens: ['Invoice', { id }],
  });
}

export const mailInvoice = onJob(invoiceMailJob, async (ctx, { id, pdfRef }) => {
  const invoice = await readInvoice(ctx, id);
  const { billingEmail } = await readFacility(ctx, invoice.facilityId);
  if (isCancelled(invoice) || (await readMailing(ctx, id, billingEmail)) !== 'unsent') return;
  const total = formatMoney(invoice.totalCents);
  const outcome = await ctx.sendMail({
    to: billingEmail,
    subject: `Invoice ${invoice.number} for ${total}`,
    text: [
      `${invoice.facilityName}\n${formatInvoiceSubject(invoice)}: ${total}, due ${formatDay(invoice.dueOn)}`,
      formatHowToPay(invoice),
      `The invoice is attached. Your team can also see it here:\n${invoiceLink(ctx, id)}`,
    ].join('\n\n'),
    attachments: [{ filename: `${invoice.number}.pdf`, content: await readFileBytes(ctx, pdfRef) }],
  });
  if (outcome === 'no such recipient')
    return ctx.transaction(() => recordBounce(ctx, invoice, billingEmail));
  await ctx.db
    .update(invoices)
    .set({ mailedAt: ctx.clock.now(), refusedEmail: null })
    .where(eq(invoices.id, id));
  await refreshScreens(ctx, ['billing'], [{ facilityId: invoice.facilityId }]);
});

/** A sweep, so that it also finds a contact who was changed while the refused mail was under way. */
export async function mailBouncedInvoicesAgain(ctx: Context): Promise<void> {
  await ctx.transaction(async () => {
    const due = await ctx.db
      .update(invoices)
      .set({ refusedEmail: null })
      .from(facilities)
      .where(
        and(
          hasBounced,
          eq(facilities.id, invoices.facilityId),
          ne(facilities.billingEmail, invoices.refusedEmail),
        ),
      )
      .returning({ id: invoices.id, pdfRef: invoices.pdfRef });
    await ctx.jobs.enqueue(
      invoiceMailJob,
      ...due.flatMap(({ id, pdfRef }) => (pdfRef ? { id, pdfRef } : [])),
    );
  });
}
