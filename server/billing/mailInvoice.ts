import { and, eq, isNull, ne } from 'drizzle-orm';
import { formatDay } from '@/helpers/format/dates';
import { formatHowToPay, formatInvoiceSubject } from '@/helpers/format/invoices';
import { formatMoney } from '@/helpers/format/money';
import { isCancelled } from '@/helpers/rules/ledger';
import type { InvoiceMailing } from '@/types/invoices';
import { readFacility } from '../accounts/facilities';
import { facilities } from '../accounts/tables';
import { readFileBytes } from '../files/files';
import type { Context } from '../platform/context';
import { only } from '../platform/database';
import { onJob, type JobKind } from '../platform/jobs';
import { notify, refreshScreens } from '../platform/notify';
import { hasBounced, readInvoice, type InvoiceView } from './readInvoices';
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

async function recordBounce(
  ctx: Context,
  invoice: InvoiceView,
  refusedEmail: string,
): Promise<void> {
  const { id, facilityId, number, mailedAt } = invoice;
  const notMailedSince = mailedAt ? eq(invoices.mailedAt, mailedAt) : isNull(invoices.mailedAt);
  await ctx.db
    .update(invoices)
    .set({ refusedEmail, mailedAt: null })
    .where(and(eq(invoices.id, id), notMailedSince));
  const remedy = invoice.status === 'open' ? ', and the invoice is sent again' : '';
  await notify(ctx, {
    to: { facilityId },
    topic: 'account',
    title: `Invoice ${number} did not reach your billing contact`,
    body: `Mail to ${refusedEmail} was refused. Change the billing contact in Profile${remedy}.`,
    opens: ['Invoice', { id }],
  });
}

/** Mails an invoice with how to pay it. Gives false if that bounced, which the facility is told. */
export async function sendInvoice(
  ctx: Context,
  invoice: InvoiceView,
  { to, subject, summary }: { to: string; subject: string; summary: string },
): Promise<boolean> {
  const { id, number, pdfRef, poNumber, replaces } = invoice;
  const outcome = await ctx.sendMail({
    to,
    subject,
    text: [
      `${invoice.facilityName}\n${formatInvoiceSubject(invoice)}: ${summary}`,
      poNumber && `PO number: ${poNumber}`,
      replaces && `It replaces invoice ${replaces.number}, which is void.`,
      formatHowToPay(invoice),
      `The invoice is attached. Your team can also see it here:\n${invoiceLink(ctx, id)}`,
    ]
      .filter(Boolean)
      .join('\n\n'),
    attachments: pdfRef
      ? [{ filename: `${number}.pdf`, content: await readFileBytes(ctx, pdfRef) }]
      : [],
  });
  if (outcome !== 'no such recipient') return true;
  await ctx.transaction(() => recordBounce(ctx, invoice, to));
  return false;
}

export const mailInvoice = onJob(invoiceMailJob, async (ctx, { id, pdfRef }) => {
  const invoice = await readInvoice(ctx, id);
  const { billingEmail } = await readFacility(ctx, invoice.facilityId);
  if (isCancelled(invoice) || (await readMailing(ctx, id, billingEmail)) !== 'unsent') return;
  const total = formatMoney(invoice.totalCents);
  const mail = {
    to: billingEmail,
    subject: `Invoice ${invoice.number} for ${total}`,
    summary: `${total}, due ${formatDay(invoice.dueOn)}`,
  };
  if (!(await sendInvoice(ctx, { ...invoice, pdfRef }, mail))) return;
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
