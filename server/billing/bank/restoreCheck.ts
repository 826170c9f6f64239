import { randomInt } from 'node:crypto';
import { and, count, eq, gte, isNull, sql } from 'drizzle-orm';
import type { RestoreCheck } from '@/types/bank';
import { after } from '../../platform/clock';
import type { Context } from '../../platform/context';
import { only } from '../../platform/database';
import { changedMeanwhile, invalid } from '../../platform/problems';
import { markedDeposits, payouts, restores } from '../payoutTables';
import { doubtWaitingRefunds, latestRestore } from '../restores';
import { returnWindowDays } from './bankFiles';
import { lockPayouts } from './lockPayouts';
import { lastSerial } from './traces';

/** Two full files. Up to as many again are added, so that two restores of one backup start apart. */
const tracesSkipped = 10_000;
/** A slip of the finger must not use up the seven digits. */
const maxTracesLost = 500_000;

/** The latest restore, for as long as a deposit that it lost can still come back. */
export async function readRestoreCheck(ctx: Context): Promise<RestoreCheck | undefined> {
  const restore = await latestRestore(ctx);
  if (!restore) return undefined;
  const { noticedAt, checkedAt } = restore;
  if (checkedAt && after(checkedAt, { days: returnWindowDays }) < ctx.clock.now()) return undefined;
  const markedCents = sql`coalesce(sum(${payouts.amountCents}), 0)`.mapWith(Number);
  const marked = await ctx.db
    .select({ markedCount: count(), markedCents })
    .from(markedDeposits)
    .innerJoin(payouts, eq(payouts.id, markedDeposits.payoutId))
    .where(and(gte(markedDeposits.markedAt, noticedAt), isNull(markedDeposits.returnedTrace)));
  return { noticedAt, checkedAt, ...only(marked) };
}

export async function lockOpenCheck(ctx: Context): Promise<RestoreCheck> {
  await lockPayouts(ctx);
  const check = await readRestoreCheck(ctx);
  if (!check || check.checkedAt) throw changedMeanwhile('No restore is waiting to be checked.');
  return check;
}

/** Lets bank files be made again, with traces past all those that the restore may have lost. */
export async function finishRestoreCheck(ctx: Context, lastTrace = ''): Promise<void> {
  const { markedCount } = await lockOpenCheck(ctx);
  const refuse = (message: string): never => {
    throw invalid([{ field: 'lastTrace', message }]);
  };
  const known = await lastSerial(ctx);
  const given = Number(lastTrace.slice(8));
  const bank = ctx.settings.originator.bankRouting.slice(0, 8);
  if (!lastTrace && markedCount > 0)
    refuse('Payouts went out since the backup, so enter the last trace number that the bank got.');
  if (lastTrace && !lastTrace.startsWith(bank)) refuse(`Your trace numbers start with ${bank}.`);
  if (given > known + maxTracesLost)
    refuse('That is far past the last trace number in the backup. Look for a mistyped digit.');
  await ctx.db
    .update(restores)
    .set({
      checkedAt: ctx.clock.now(),
      tracesResumeAfter: Math.max(known, given) + tracesSkipped + randomInt(tracesSkipped),
    })
    .where(isNull(restores.checkedAt));
  // Payments that were recorded again have brought their refunds back.
  await doubtWaitingRefunds(ctx);
}
