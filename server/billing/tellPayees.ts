import { inArray } from 'drizzle-orm';
import * as z from 'zod';
import type { Destination } from '@/types/addresses';
import { readKeptEmail } from '../accounts/payoutAccounts';
import { keptPayees } from '../accounts/tables';
import type { Context } from '../platform/context';
import { onJob, type JobKind } from '../platform/jobs';
import { notify } from '../platform/notify';

export interface PayeeNotice {
  userId: string;
  title: string;
  body: string;
  opens: Destination;
}

const keptPayeeMail: JobKind<Omit<PayeeNotice, 'opens'>> = {
  name: 'mail to a kept payee',
  waitsOn: 'mail',
  data: z.object({ userId: z.string(), title: z.string(), body: z.string() }),
};

/** Radiologists who deleted their account are still told about their money, by mail. */
export async function tellPayees(ctx: Context, notices: PayeeNotice[]): Promise<void> {
  const userIds = notices.map(({ userId }) => userId);
  const kept = await ctx.db.select().from(keptPayees).where(inArray(keptPayees.userId, userIds));
  const deleted = new Set(kept.map(({ userId }) => userId));
  await notify(
    ctx,
    ...notices
      .filter(({ userId }) => !deleted.has(userId))
      .map(({ userId, ...notice }) => ({ ...notice, to: { userId }, topic: 'account' as const })),
  );
  await ctx.jobs.enqueue(keptPayeeMail, ...notices.filter(({ userId }) => deleted.has(userId)));
}

export const mailKeptPayee = onJob(keptPayeeMail, async (ctx, { userId, title, body }) => {
  const to = await readKeptEmail(ctx, userId);
  const why =
    'You deleted your account, but what you earned is still paid. If we need bank details from you, we will write to this address.';
  if (to) await ctx.sendMail({ to, subject: title, text: `${body}\n\n${why}` });
});
