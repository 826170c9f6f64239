import { and, eq, isNull, or } from 'drizzle-orm';
import type { ReturnOutcome } from '@/types/bank';
import { readBankDetails } from '../../accounts/payoutAccounts';
import { payoutAccounts } from '../../accounts/tables';
import type { Context } from '../../platform/context';
import { refreshScreens } from '../../platform/notify';
import { changedMeanwhile, found, refused } from '../../platform/problems';
import type { BankReply } from '../nacha/readReturnFile';
import { isSameAccount } from '../nacha/records';
import { markedDeposits, payouts } from '../payoutTables';
import { invoiceLines } from '../tables';
import { returnWindowDays } from './bankFiles';
import { fallBackOnDuplicates } from './doubtfulDeposits';
import { failPayout, lockPayouts, scheduleAgain } from './lockPayouts';
import { readRestoreCheck } from './restoreCheck';

type PayoutRow = typeof payouts.$inferSelect;

const stands = isNull(markedDeposits.returnedTrace);

async function lockForMarking(ctx: Context, id: string): Promise<PayoutRow> {
  await lockPayouts(ctx);
  const rows = await ctx.db.select().from(payouts).where(eq(payouts.id, id)).for('no key update');
  const payout = found(rows, 'payout');
  if (await readRestoreCheck(ctx)) return payout;
  throw refused(`This is only for the ${returnWindowDays} days after a backup was restored.`);
}

export async function markAlreadySent(ctx: Context, id: string): Promise<void> {
  const payout = await lockForMarking(ctx, id);
  if (payout.status === 'sent') throw changedMeanwhile('This payout already counts as sent.');
  await ctx.db
    .insert(markedDeposits)
    .values({ payoutId: id, markedAt: ctx.clock.now(), earlierReturnCode: payout.returnCode });
  // Its date and its account were lost with its file.
  await ctx.db
    .update(payouts)
    .set({ status: 'sent', effectiveOn: null, accountLast4: null, returnCode: null })
    .where(eq(payouts.id, id));
  await refreshScreens(ctx, ['billing'], [{ userId: payout.radiologistId }]);
}

export async function undoAlreadySent(ctx: Context, id: string): Promise<void> {
  const { radiologistId } = await lockForMarking(ctx, id);
  const [mark] = await ctx.db
    .delete(markedDeposits)
    .where(and(eq(markedDeposits.payoutId, id), stands))
    .returning();
  if (!mark) throw changedMeanwhile('This payout is not marked as already sent.');
  await scheduleAgain(ctx, eq(payouts.id, id));
  if ((await fallBackOnDuplicates(ctx, eq(payouts.id, id))) || !mark.earlierReturnCode) return;
  const [account] = await ctx.db
    .select()
    .from(payoutAccounts)
    .where(eq(payoutAccounts.userId, radiologistId))
    .for('update');
  if (account && account.updatedAt <= mark.markedAt)
    await failPayout(ctx, id, mark.earlierReturnCode, account.accountLast4);
}

/** A marked deposit has no trace, so its return is known by the amount and the whole account. */
export async function returnMarkedDeposit(
  ctx: Context,
  { trace, code, amountCents, accountNumber }: Extract<BankReply, { kind: 'return' }>,
): Promise<{ outcome: ReturnOutcome; payout: PayoutRow; name: string } | undefined> {
  const rows = await ctx.db
    .select({ mark: markedDeposits, payout: payouts, name: invoiceLines.radiologistName })
    .from(markedDeposits)
    .innerJoin(payouts, eq(payouts.id, markedDeposits.payoutId))
    .innerJoin(invoiceLines, eq(invoiceLines.id, payouts.lineId))
    .innerJoin(payoutAccounts, eq(payoutAccounts.userId, payouts.radiologistId))
    .where(
      or(
        and(eq(payouts.amountCents, amountCents), stands),
        eq(markedDeposits.returnedTrace, trace),
      ),
    )
    .orderBy(payouts.position)
    .for('update', { of: payoutAccounts });
  const imported = rows.find(({ mark }) => mark.returnedTrace === trace);
  if (imported) return { ...imported, outcome: 'alreadyImported' };

  const accounts = await readBankDetails(
    ctx,
    rows.map(({ payout }) => payout.radiologistId),
  );
  const row = rows.find(({ payout }) => {
    const account = accounts.get(payout.radiologistId);
    return account && isSameAccount(account.accountNumber, accountNumber);
  });
  if (!row) return undefined;
  await ctx.db
    .update(markedDeposits)
    .set({ returnedTrace: trace })
    .where(eq(markedDeposits.id, row.mark.id));
  if (await fallBackOnDuplicates(ctx, eq(payouts.id, row.payout.id)))
    return { ...row, outcome: 'paidByAnother' };
  await failPayout(ctx, row.payout.id, code, accounts.get(row.payout.radiologistId)?.accountNumber);
  return { ...row, outcome: 'failed' };
}
