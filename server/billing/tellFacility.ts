import * as z from 'zod';
import { addressOf } from '@/helpers/format/address';
import type { Invoice } from '@/types/invoices';
import { readFacility } from '../accounts/facilities';
import type { Context } from '../platform/context';
import { onJob, type JobKind } from '../platform/jobs';
import { notify } from '../platform/notify';

type Subject = Pick<Invoice, 'id' | 'facilityId'>;

const contactMail: JobKind<Subject & { title: string; body: string }> = {
  name: 'mail to a billing contact',
  waitsOn: 'mail',
  data: z.object({ id: z.string(), facilityId: z.string(), title: z.string(), body: z.string() }),
};

export function invoiceLink(ctx: Context, id: string): string {
  return ctx.settings.publicUrl + addressOf('Invoice', { id });
}

export function tellTeam(
  ctx: Context,
  { id, facilityId }: Subject,
  title: string,
  body: string,
): Promise<void> {
  return notify(ctx, {
    to: { facilityId },
    topic: 'account',
    title,
    body,
    opens: ['Invoice', { id }],
  });
}

/** The billing contact pays the invoices, and often has no account. */
export async function tellTeamAndContact(
  ctx: Context,
  { id, facilityId }: Subject,
  title: string,
  body: string,
): Promise<void> {
  await tellTeam(ctx, { id, facilityId }, title, body);
  await ctx.jobs.enqueue(contactMail, { id, facilityId, title, body });
}

export const mailBillingContact = onJob(
  contactMail,
  async (ctx, { id, facilityId, title, body }) => {
    const { name, billingEmail } = await readFacility(ctx, facilityId);
    await ctx.sendMail({
      to: billingEmail,
      subject: title,
      text: [name, body, `Your team can see the invoice here:\n${invoiceLink(ctx, id)}`].join(
        '\n\n',
      ),
    });
  },
);
