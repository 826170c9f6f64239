import { and, inArray, isNotNull, isNull, sql } from 'drizzle-orm';
import * as z from 'zod';
import { formatDay } from '@/helpers/format/dates';
import { formatMoney } from '@/helpers/format/money';
import type { Day } from '@/types/fields';
import { readFacility } from '../accounts/facilities';
import { facilities } from '../accounts/tables';
import { todayIn } from '../platform/clock';
import type { Context } from '../platform/context';
import { onJob, type JobKind } from '../platform/jobs';
import { daysOverdue, facilityToday, isOpenInvoice, withItsFacility } from './invoiceFilters';
import { sendInvoice } from './mailInvoice';
import { readInvoice } from './readInvoices';
import { awaitsRestoreCheck } from './restores';
import { invoices } from './tables';

const reminderJob: JobKind<{ id: string; remindedOn: Day | null }> = {
  name: 'payment reminder',
  waitsOn: 'mail',
  data: z.object({ id: z.string(), remindedOn: z.string().nullable() }),
};

/** On the due date and each seventh day after. Days that were missed make one reminder. */
export async function remindToPay(ctx: Context): Promise<void> {
  // A restore has forgotten payments, so their invoices only look overdue.
  if (await awaitsRestoreCheck(ctx)) return;
  const [today, late] = [facilityToday(ctx), daysOverdue(ctx)];
  await ctx.transaction(async () => {
    const due = ctx.db
      .select({ id: invoices.id })
      .from(invoices)
      .innerJoin(facilities, withItsFacility)
      .where(
        and(
          isOpenInvoice,
          isNull(invoices.underReviewSince),
          isNotNull(invoices.mailedAt),
          sql`${late} >= 0`,
          sql`${today} - ${late} % 7 > coalesce(${invoices.remindedOn}, ${invoices.issuedOn})`,
        ),
      )
      .for('no key update', { of: invoices, skipLocked: true });
    const claimed = await ctx.db
      .update(invoices)
      .set({ remindedOn: today })
      .from(facilities)
      .where(and(withItsFacility, inArray(invoices.id, due)))
      .returning({ id: invoices.id, remindedOn: invoices.remindedOn });
    await ctx.jobs.enqueue(reminderJob, ...claimed);
  });
}

/** Mail can wait out an outage, so what is owed is read as it leaves. */
export const mailReminder = onJob(reminderJob, async (ctx, { id, remindedOn }) => {
  const invoice = await readInvoice(ctx, id);
  if (invoice.status !== 'open' || invoice.isUnderReview || invoice.remindedOn !== remindedOn)
    return;
  const { billingEmail, timeZone } = await readFacility(ctx, invoice.facilityId);
  const { number, dueOn, receivedCents, totalCents } = invoice;
  const isLate = dueOn < todayIn(ctx.clock, timeZone);
  const balance = formatMoney(invoice.balanceCents);
  const sentences = [
    `${balance} ${isLate ? 'was' : 'is'} due on ${formatDay(dueOn)}.`,
    receivedCents > 0 &&
      `We have received ${formatMoney(receivedCents)} of its ${formatMoney(totalCents)}.`,
    invoice.kind === 'monthly' && 'Your radiologists are paid once it is settled.',
    'If your payment is on its way, thank you.',
  ];
  await sendInvoice(ctx, invoice, {
    to: billingEmail,
    subject: `Reminder: ${balance} on invoice ${number} is ${isLate ? 'overdue' : 'due today'}`,
    summary: sentences.filter(Boolean).join(' '),
  });
});
