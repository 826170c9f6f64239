import { and, eq, inArray, not } from 'drizzle-orm';
import { formatDay } from '@/helpers/format/dates';
import type { Context } from '../../platform/context';
import { changedMeanwhile, refused } from '../../platform/problems';
import { bankFiles, deposits, payouts } from '../payoutTables';
import { tellPayees } from '../tellPayees';
import { readBankFile, returnWindowDays } from './bankFiles';
import { fallBackOnDuplicates, isInDoubt } from './doubtfulDeposits';
import { failUncovered, readCoveredReturns } from './importReturns';
import { lockPayouts, scheduleAgain } from './lockPayouts';

export async function voidBankFile(ctx: Context, id: string): Promise<void> {
  await lockPayouts(ctx);
  const file = await readBankFile(ctx, id);
  if (file.voidedAt) throw changedMeanwhile('This file is already void.');
  if (!file.canBeVoided) {
    throw refused(
      `The bank has answered on this file, or it is over ${returnWindowDays} days old. Voiding it would pay its payouts twice.`,
    );
  }
  await ctx.db.update(bankFiles).set({ voidedAt: ctx.clock.now() }).where(eq(bankFiles.id, id));
  await ctx.db.update(deposits).set({ status: 'void' }).where(eq(deposits.fileId, id));
  const inFile = inArray(
    payouts.id,
    ctx.db.select({ id: deposits.payoutId }).from(deposits).where(eq(deposits.fileId, id)),
  );
  const returns = await readCoveredReturns(ctx, inFile);
  await scheduleAgain(ctx, inFile);
  await fallBackOnDuplicates(ctx, inFile);
  await failUncovered(ctx, returns);
  const payees = await ctx.db
    .selectDistinct({ userId: payouts.radiologistId })
    .from(payouts)
    .where(and(inFile, eq(payouts.status, 'scheduled'), not(isInDoubt(payouts.id))));
  await tellPayees(
    ctx,
    payees.map(({ userId }) => ({
      userId,
      title: 'Your payout is delayed',
      body: `The deposit for ${formatDay(file.effectiveOn)} did not leave our bank. It will be sent again, and you need do nothing.`,
      opens: ['Payouts'],
    })),
  );
}
