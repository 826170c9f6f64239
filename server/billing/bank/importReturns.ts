import { and, desc, eq, isNotNull, type SQL } from 'drizzle-orm';
import { formatMonth } from '@/helpers/format/dates';
import { formatMoney } from '@/helpers/format/money';
import { formatReturnReason } from '@/helpers/format/returnReasons';
import type { BankFile, ReturnOutcome, ReturnReport, ReturnResult } from '@/types/bank';
import { correctBankDetails, readBankDetails } from '../../accounts/payoutAccounts';
import { payoutAccounts } from '../../accounts/tables';
import type { Context } from '../../platform/context';
import { invalid } from '../../platform/problems';
import { readReturnFile, UnreadableFile, type BankReply } from '../nacha/readReturnFile';
import { isSameAccount } from '../nacha/records';
import type { PaidAccount } from '../nacha/writeBankFile';
import { deposits, payouts } from '../payoutTables';
import { invoiceLines } from '../tables';
import { tellPayees, type PayeeNotice } from '../tellPayees';
import { readBankFile } from './bankFiles';
import { doubtIfVoid, fallBackOnDuplicates, markDeposits } from './doubtfulDeposits';
import { entryReader, type EntryReader } from './fileContent';
import { failPayout, lockPayouts, scheduleAgain } from './lockPayouts';
import { returnMarkedDeposit } from './markedDeposits';

interface Match {
  deposit: typeof deposits.$inferSelect;
  payout: typeof payouts.$inferSelect;
  paidTo: PaidAccount;
}

interface Applied {
  outcome: ReturnOutcome;
  payout: Match['payout'];
  name: string;
}

type Reply<Kind> = Extract<BankReply, { kind: Kind }>;

async function holdsDetails(
  ctx: Context,
  userId: string,
  details: Partial<PaidAccount>,
): Promise<boolean> {
  // Locked, or details saved this moment would miss the failure that they are meant to mend.
  await ctx.db.select().from(payoutAccounts).where(eq(payoutAccounts.userId, userId)).for('update');
  const current = (await readBankDetails(ctx, [userId])).get(userId);
  return Object.entries(details).every(
    ([field, value]) => current?.[field as keyof PaidAccount] === value,
  );
}

async function applyReturn(
  ctx: Context,
  { code }: Reply<'return'>,
  { deposit, payout, paidTo }: Match,
): Promise<ReturnOutcome> {
  if (deposit.status === 'returned') return 'alreadyImported';
  await markDeposits(ctx, eq(deposits.trace, deposit.trace), 'returned');
  const isStillPaid =
    deposit.status === 'sent'
      ? await fallBackOnDuplicates(ctx, eq(payouts.id, payout.id))
      : payout.status === 'sent';
  if (isStillPaid) {
    // Kept for the case that the other deposit's file is voided.
    if (deposit.status !== 'sent')
      await ctx.db.update(payouts).set({ returnCode: code }).where(eq(payouts.id, payout.id));
    return 'paidByAnother';
  }
  if (!(await holdsDetails(ctx, payout.radiologistId, paidTo))) {
    // A later deposit has come back from the present account too.
    if (payout.status === 'failed') return 'failed';
    await scheduleAgain(ctx, eq(payouts.id, payout.id));
    return 'scheduledAgain';
  }
  await failPayout(ctx, payout.id, code, paidTo.accountNumber);
  return 'failed';
}

async function applyChange(
  ctx: Context,
  { code, correction }: Reply<'change'>,
  { deposit, payout, paidTo }: Match,
): Promise<ReturnOutcome> {
  // One that cannot be read is noted apart, so that the bank's second try is still applied.
  const noted = correction ? code : `${code} unread`;
  if (deposit.changeCodes.includes(noted)) return 'alreadyImported';
  await ctx.db
    .update(deposits)
    .set({ changeCodes: [...deposit.changeCodes, noted] })
    .where(eq(deposits.trace, deposit.trace));
  if (!correction) return 'notCorrected';
  if (await holdsDetails(ctx, payout.radiologistId, correction)) return 'alreadyImported';
  const isApplied = await correctBankDetails(ctx, payout.radiologistId, paidTo, correction);
  return isApplied ? 'corrected' : 'notCorrected';
}

type Told = Omit<Applied, 'name'> & { code: string };

/** One notice for all of a person's deposits that had the same outcome. */
function noticeOf(all: [Told, ...Told[]]): PayeeNotice | null {
  const [
    {
      outcome,
      payout: { radiologistId: userId },
    },
  ] = all;
  const payOf = ({ payout }: Told): string =>
    `Your ${formatMoney(payout.amountCents)} for ${formatMonth(payout.periodMonth)}`;
  const cameBack = [
    ...all.map((one) => `${payOf(one)} came back.`),
    ...new Set(all.map(({ code }) => formatReturnReason(code))),
  ].join(' ');
  const wentThrough = [...new Set(all.map((one) => `${payOf(one)} went through.`))].join(' ');
  const isOne = all.length === 1;
  switch (outcome) {
    case 'failed':
      return {
        userId,
        title: `${isOne ? 'A payout' : `${all.length} payouts`} failed: check your bank details`,
        body: `${cameBack} ${isOne ? 'It is' : 'They are'} sent again once your bank details are corrected.`,
        opens: ['PayoutDetails'],
      };
    case 'scheduledAgain':
      return {
        userId,
        title: `Your ${isOne ? 'payout' : 'payouts'} will be sent again`,
        body: `${cameBack} ${isOne ? 'It' : 'They'} will go to the bank details that we hold now.`,
        opens: ['Payouts'],
      };
    case 'corrected':
      return {
        userId,
        title: 'Your bank corrected your account details',
        body: `${wentThrough} Later payouts use the details that your bank sent us.`,
        opens: ['PayoutDetails'],
      };
    default:
      return null;
  }
}

/** By person and outcome, so that several returns make one prompt. */
function tellOfReplies(ctx: Context, all: Told[]): Promise<void> {
  const groups = new Map<string, [Told, ...Told[]]>();
  for (const told of all) {
    const key = `${told.payout.radiologistId} ${told.outcome}`;
    const earlier = groups.get(key);
    groups.set(key, earlier ? [...earlier, told] : [told]);
  }
  return tellPayees(
    ctx,
    [...groups.values()].flatMap((group) => noticeOf(group) ?? []),
  );
}

type CoveredReturn = Omit<Match, 'paidTo'>;

/** Returns that failed none of these sent payouts, because a later file paid them again. */
export function readCoveredReturns(ctx: Context, whichPayouts: SQL): Promise<CoveredReturn[]> {
  return ctx.db
    .selectDistinctOn([payouts.id], { deposit: deposits, payout: payouts })
    .from(payouts)
    .innerJoin(deposits, and(eq(deposits.payoutId, payouts.id), eq(deposits.status, 'returned')))
    .where(and(whichPayouts, isNotNull(payouts.returnCode)))
    .orderBy(payouts.id, desc(deposits.serial));
}

/** Once that later file is void, the next must not go to the same closed account. */
export async function failUncovered(ctx: Context, returns: CoveredReturn[]): Promise<void> {
  const entryOf = entryReader(ctx);
  const failed: Told[] = [];
  for (const { deposit, payout } of returns) {
    const { id, radiologistId, returnCode: code } = payout;
    const isPaid = await ctx.db.$count(
      payouts,
      and(eq(payouts.id, id), eq(payouts.status, 'sent')),
    );
    const { paidTo } = await entryOf(deposit);
    if (isPaid || !code || !(await holdsDetails(ctx, radiologistId, paidTo))) continue;
    await failPayout(ctx, id, code, paidTo.accountNumber);
    failed.push({ outcome: 'failed', payout, code });
  }
  if (failed.length > 0) await tellOfReplies(ctx, failed);
}

function readReplies(content: string): BankReply[] {
  let replies: BankReply[];
  try {
    replies = readReturnFile(content);
  } catch (error) {
    if (!(error instanceof UnreadableFile)) throw error;
    throw invalid([{ field: 'content', message: error.message }]);
  }
  if (replies.length > 0) return replies;
  const message =
    'This file holds no returns or notices of change. Choose the file that the bank sent back.';
  throw invalid([{ field: 'content', message }]);
}

/** Adds to `takenIds` a void file that the reply shows the bank to have taken. */
async function applyReply(
  ctx: Context,
  reply: BankReply,
  entryOf: EntryReader,
  takenIds: string[],
): Promise<Applied | undefined> {
  const [row] = await ctx.db
    .select({ deposit: deposits, payout: payouts, name: invoiceLines.radiologistName })
    .from(deposits)
    .innerJoin(payouts, eq(payouts.id, deposits.payoutId))
    .innerJoin(invoiceLines, eq(invoiceLines.id, payouts.lineId))
    .where(eq(deposits.trace, reply.trace));
  if (!row) return reply.kind === 'return' ? returnMarkedDeposit(ctx, reply) : undefined;
  const { paidTo, amountCents } = await entryOf(row.deposit);
  if (!isSameAccount(paidTo.accountNumber, reply.accountNumber)) return undefined;
  if (reply.kind === 'return' && reply.amountCents !== amountCents)
    return { ...row, outcome: 'unmatched' };
  if (await doubtIfVoid(ctx, row.deposit.fileId)) takenIds.push(row.deposit.fileId);
  const match = { ...row, paidTo };
  const outcome = await (reply.kind === 'return'
    ? applyReturn(ctx, reply, match)
    : applyChange(ctx, reply, match));
  return { ...row, outcome };
}

export async function importReturns(ctx: Context, content: string): Promise<ReturnReport> {
  const replies = readReplies(content);
  await lockPayouts(ctx);
  const entryOf = entryReader(ctx);
  const takenIds: string[] = [];
  const results: ReturnResult[] = [];
  const toTell: Told[] = [];

  for (const reply of replies) {
    const applied = await applyReply(ctx, reply, entryOf, takenIds);
    const outcome = applied?.outcome ?? 'unmatched';
    results.push({
      trace: reply.trace,
      code: reply.code,
      amountCents: reply.kind === 'return' ? reply.amountCents : null,
      outcome,
      radiologistName: applied?.name ?? null,
    });
    if (applied) toTell.push({ ...applied, code: reply.code });
  }
  await tellOfReplies(ctx, toTell);
  const takenFiles: BankFile[] = [];
  for (const id of takenIds) takenFiles.push(await readBankFile(ctx, id));
  return { results, takenFiles };
}
