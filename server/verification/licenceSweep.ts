import { and, eq, lte } from 'drizzle-orm';
import { plusDays } from '@/helpers/calendar/days';
import { expiresSoon, isCurrent, reminderDays } from '@/helpers/rules/licences';
import { todayIn } from '../platform/clock';
import type { Context } from '../platform/context';
import { sweepEach } from '../platform/sweepEach';
import { approvedLicenceIn, settlePacket } from './settlePacket';
import { verificationItems as items } from './tables';

/** Reminds once of each licence that is about to run out, and marks those that have. */
export async function sweepLicences(ctx: Context): Promise<void> {
  const now = ctx.clock.now();
  // A day wider than the rule, since some territories are already in tomorrow.
  const horizon = plusDays(todayIn(ctx.clock, 'UTC'), reminderDays + 1);
  const near = await ctx.db
    .select()
    .from(items)
    .where(and(eq(items.status, 'verified'), lte(items.expiresOn, horizon)));
  const due = near.filter((item) => {
    const licence = approvedLicenceIn(item);
    if (!licence) return false;
    const needsReminder = expiresSoon(licence, now) && item.remindedOf !== licence.expiresOn;
    return needsReminder || !isCurrent(licence, now);
  });
  const owners = [...new Set(due.map((item) => item.userId))].map((id) => ({ id }));
  await sweepEach(ctx, owners, ({ id }) => settlePacket(ctx, id));
}
