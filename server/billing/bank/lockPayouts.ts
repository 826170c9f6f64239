import { eq, type SQL } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import { lockName } from '../../platform/lockName';
import { refreshScreens } from '../../platform/notify';
import { payouts } from '../payoutTables';

/** Each of the operator's changes to payouts takes this first. They are rare, so one lock serves. */
export async function lockPayouts(ctx: Context): Promise<void> {
  await lockName(ctx, 'payouts');
}

export async function scheduleAgain(ctx: Context, which: SQL | undefined): Promise<void> {
  const changed = await ctx.db
    .update(payouts)
    .set({ status: 'scheduled', effectiveOn: null, accountLast4: null, returnCode: null })
    .where(which)
    .returning({ userId: payouts.radiologistId });
  if (changed.length > 0) await refreshScreens(ctx, ['billing'], changed);
}

export async function failPayout(
  ctx: Context,
  id: string,
  returnCode: string,
  accountNumber: string | undefined,
): Promise<void> {
  await ctx.db
    .update(payouts)
    .set({ status: 'failed', returnCode, accountLast4: accountNumber?.slice(-4) })
    .where(eq(payouts.id, id));
}
