import { and, eq, inArray, isNotNull, isNull, sql, type Column, type SQL } from 'drizzle-orm';
import { formatDay, formatMonth } from '@/helpers/format/dates';
import { formatMoney } from '@/helpers/format/money';
import type { DepositFinding, DepositStatus } from '@/types/bank';
import type { Context } from '../../platform/context';
import { changedMeanwhile, refused } from '../../platform/problems';
import { bankFiles, deposits, payouts } from '../payoutTables';
import { tellPayees } from '../tellPayees';
import { entryReader } from './fileContent';
import { lockPayouts, scheduleAgain } from './lockPayouts';

interface Filed {
  deposit: typeof deposits.$inferSelect;
  payout: typeof payouts.$inferSelect;
  effectiveOn: string;
}

/** The payout may have been paid by a void file. */
export function isInDoubt(payoutId: Column): SQL {
  return sql`(${payoutId} in (select doubted.payout_id from ${deposits} doubted where doubted.status = 'doubtful'))`;
}

export async function markDeposits(
  ctx: Context,
  which: SQL | undefined,
  status: DepositStatus,
): Promise<void> {
  await ctx.db.update(deposits).set({ status }).where(which);
}

/**
 * Any answer on a void file shows that the bank took it. It may still have refused a batch or an
 * entry, so the payouts are held rather than counted as sent. False unless this is news.
 */
export async function doubtIfVoid(ctx: Context, fileId: string): Promise<boolean> {
  const noted = await ctx.db
    .update(bankFiles)
    .set({ foundTakenAt: ctx.clock.now() })
    .where(
      and(eq(bankFiles.id, fileId), isNotNull(bankFiles.voidedAt), isNull(bankFiles.foundTakenAt)),
    )
    .returning({ id: bankFiles.id });
  if (noted.length === 0) return false;
  await markDeposits(
    ctx,
    and(eq(deposits.fileId, fileId), isNotNull(deposits.payoutId)),
    'doubtful',
  );
  return true;
}

function readFiled(ctx: Context, which: SQL | undefined): Promise<Filed[]> {
  return ctx.db
    .selectDistinctOn([payouts.id], {
      deposit: deposits,
      payout: payouts,
      effectiveOn: bankFiles.effectiveOn,
    })
    .from(deposits)
    .innerJoin(payouts, eq(payouts.id, deposits.payoutId))
    .innerJoin(bankFiles, eq(bankFiles.id, deposits.fileId))
    .where(which)
    .orderBy(payouts.id, deposits.serial);
}

async function countAsSent(ctx: Context, filed: Filed[]): Promise<void> {
  const entryOf = entryReader(ctx);
  for (const { deposit, payout, effectiveOn } of filed) {
    const accountLast4 = (await entryOf(deposit)).paidTo.accountNumber.slice(-4);
    await markDeposits(ctx, eq(deposits.serial, deposit.serial), 'sent');
    await ctx.db
      .update(payouts)
      .set({ status: 'sent', effectiveOn, accountLast4, returnCode: null })
      .where(eq(payouts.id, payout.id));
  }
  await tellPayees(
    ctx,
    filed.map(({ payout, effectiveOn }) => ({
      userId: payout.radiologistId,
      title: `${formatMoney(payout.amountCents)} was sent after all`,
      body: `Our bank did send your pay for ${formatMonth(payout.periodMonth)}, dated ${formatDay(effectiveOn)}, so it will not be sent again.`,
      opens: ['Payouts'],
    })),
  );
}

/** For payouts whose deposit just fell through: one that was paid twice is still paid once. */
export async function fallBackOnDuplicates(ctx: Context, whichPayouts: SQL): Promise<boolean> {
  const filed = await readFiled(ctx, and(whichPayouts, eq(deposits.status, 'duplicate')));
  await countAsSent(ctx, filed);
  return filed.length > 0;
}

async function requireBeyondRecall(ctx: Context, payoutIds: string[]): Promise<void> {
  const waiting = await ctx.db
    .select({ id: bankFiles.id })
    .from(deposits)
    .innerJoin(bankFiles, eq(bankFiles.id, deposits.fileId))
    .where(
      and(
        inArray(deposits.payoutId, payoutIds),
        eq(deposits.status, 'sent'),
        isNull(bankFiles.downloadedAt),
      ),
    )
    .limit(1);
  if (waiting.length > 0)
    throw refused('A later file, not yet downloaded, would pay this again. Void that file first.');
}

/** Puts a deposit back in doubt, if it was found to be the opposite of `finding`. */
async function undoOpposite(
  ctx: Context,
  fileId: string,
  payoutId: string,
  finding: DepositFinding['finding'],
): Promise<void> {
  const isIt = eq(payouts.id, payoutId);
  const [wrong] = await readFiled(
    ctx,
    and(
      isIt,
      eq(bankFiles.id, fileId),
      isNotNull(bankFiles.foundTakenAt),
      inArray(deposits.status, finding === 'paid' ? ['void'] : ['sent', 'duplicate']),
    ),
  );
  if (!wrong) throw changedMeanwhile('This deposit has no such finding to correct.');
  const { deposit, payout } = wrong;
  await markDeposits(ctx, eq(deposits.serial, deposit.serial), 'doubtful');
  if (deposit.status !== 'sent') return;
  await scheduleAgain(ctx, isIt);
  if (await fallBackOnDuplicates(ctx, isIt)) return;
  await tellPayees(ctx, [
    {
      userId: payout.radiologistId,
      title: `${formatMoney(payout.amountCents)} will be sent again`,
      body: `We were wrong to say that your pay for ${formatMonth(payout.periodMonth)} had left our bank. You need do nothing.`,
      opens: ['Payouts'],
    },
  ]);
}

export async function recordFinding(
  ctx: Context,
  fileId: string,
  { finding, payoutId, isCorrection }: DepositFinding,
): Promise<void> {
  await lockPayouts(ctx);
  if (isCorrection && payoutId) await undoOpposite(ctx, fileId, payoutId, finding);
  const inDoubt = and(
    eq(deposits.fileId, fileId),
    eq(deposits.status, 'doubtful'),
    payoutId ? eq(deposits.payoutId, payoutId) : undefined,
  );
  const filed = await readFiled(ctx, inDoubt);
  if (filed.length === 0) throw changedMeanwhile('Nothing here is in doubt any longer.');
  if (finding === 'notPaid') return markDeposits(ctx, inDoubt, 'void');

  const sentAgain = filed.flatMap(({ payout }) => (payout.status === 'sent' ? payout.id : []));
  await requireBeyondRecall(ctx, sentAgain);
  await markDeposits(ctx, and(inDoubt, inArray(deposits.payoutId, sentAgain)), 'duplicate');
  await countAsSent(
    ctx,
    filed.filter(({ payout }) => payout.status !== 'sent'),
  );
}
