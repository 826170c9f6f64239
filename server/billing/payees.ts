import {
  and,
  eq,
  exists,
  gte,
  isNotNull,
  isNull,
  ne,
  or,
  sql,
  type Column,
  type SQL,
} from 'drizzle-orm';
import { plusDays } from '@/helpers/calendar/days';
import type { NewBankDetails } from '@/types/bankDetails';
import type { DeletedAccount } from '../accounts/events';
import { erasePayees, keepPayee, savePayoutAccount } from '../accounts/payoutAccounts';
import { keptPayees, users } from '../accounts/tables';
import { before, todayIn } from '../platform/clock';
import type { Context } from '../platform/context';
import { refused } from '../platform/problems';
import { isOpen } from '../timesheets/entries';
import { timesheetEntries } from '../timesheets/tables';
import { bankTimeZone, returnWindowDays } from './bank/bankFiles';
import { lockPayouts } from './bank/lockPayouts';
import { isHeld } from './bank/unsentPayouts';
import { isUnbilled } from './closeMonths';
import { earnsPay } from './earnedLines';
import { markedDeposits, payouts } from './payoutTables';
import { invoiceLines } from './tables';
import { forgetTaxDetails } from './tax/taxDetails';

/** Work may yet be paid, or a deposit may yet come back. */
function mayBeOwed(ctx: Context, userId: Column): SQL {
  const returnableFrom = plusDays(todayIn(ctx.clock, bankTimeZone), -returnWindowDays);
  const unsettledWork = ctx.db
    .select({ id: timesheetEntries.id })
    .from(timesheetEntries)
    .where(and(eq(timesheetEntries.radiologistId, userId), or(isOpen, isUnbilled(ctx))));
  const unsettledLines = ctx.db
    .select({ id: invoiceLines.id })
    .from(invoiceLines)
    .leftJoin(payouts, eq(payouts.lineId, invoiceLines.id))
    .leftJoin(markedDeposits, eq(markedDeposits.payoutId, payouts.id))
    .where(
      and(
        eq(invoiceLines.radiologistId, userId),
        earnsPay,
        or(
          isNull(payouts.id),
          ne(payouts.status, 'sent'),
          gte(payouts.effectiveOn, returnableFrom),
          gte(markedDeposits.markedAt, before(ctx.clock.now(), { days: returnWindowDays })),
        ),
      ),
    );
  return sql`(${exists(unsettledWork)} or ${exists(unsettledLines)})`;
}

export async function keepIfOwed(ctx: Context, { userId, role }: DeletedAccount): Promise<void> {
  if (role !== 'radiologist') return;
  const owed = await ctx.db.$count(users, and(eq(users.id, userId), mayBeOwed(ctx, users.id)));
  if (owed > 0) await keepPayee(ctx, userId);
}

export async function eraseSettledPayees(ctx: Context): Promise<void> {
  const settled = await ctx.db
    .select({ userId: keptPayees.userId })
    .from(keptPayees)
    .where(sql`not ${mayBeOwed(ctx, keptPayees.userId)}`);
  if (settled.length === 0) return;
  const userIds = settled.map(({ userId }) => userId);
  await ctx.transaction(async () => {
    await erasePayees(ctx, userIds);
    for (const userId of userIds) await forgetTaxDetails(ctx, { userId, role: 'radiologist' });
  });
}

/** Anyone who can still sign in changes their own details, so an operator never may. */
export async function setPayeeDetails(
  ctx: Context,
  userId: string,
  details: NewBankDetails,
): Promise<void> {
  await lockPayouts(ctx);
  const held = await ctx.db
    .select({ id: payouts.id })
    .from(payouts)
    .innerJoin(users, eq(users.id, payouts.radiologistId))
    .where(and(eq(payouts.radiologistId, userId), isNotNull(users.deletedAt), isHeld))
    .limit(1);
  if (held.length === 0) {
    throw refused('This is only for a deleted radiologist whose payout is held.');
  }
  // So that these details are erased in their turn, even if nothing was kept at the deletion.
  await keepPayee(ctx, userId);
  await savePayoutAccount(ctx, userId, details);
}
