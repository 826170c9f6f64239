import { and, eq, ne } from 'drizzle-orm';
import { formatMonth } from '@/helpers/format/dates';
import { formatMoney } from '@/helpers/format/money';
import { formatReturnReason } from '@/helpers/format/returnReasons';
import type { ReturnOutcome, ReturnResult } from '@/types/bank';
import { correctBankDetails, readBankDetails } from '../../accounts/payoutAccounts';
import { payoutAccounts } from '../../accounts/tables';
import type { Context } from '../../platform/context';
import { invalid } from '../../platform/problems';
import { readReturnFile, UnreadableFile, type BankReply } from '../nacha/readReturnFile';
import { isSameAccount } from '../nacha/records';
import { accountsPaidIn, type PaidAccount } from '../nacha/writeBankFile';
import { deposits, payouts } from '../payoutTables';
import { invoiceLines } from '../tables';
import { tellPayees, type PayeeNotice } from '../tellPayees';
import { readContent } from './bankFiles';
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
  { code, amountCents }: Reply<'return'>,
  { deposit, payout, paidTo }: Match,
): Promise<ReturnOutcome> {
  if (amountCents !== payout.amountCents) return 'unmatched';
  if (deposit.status === 'returned') return 'alreadyImported';
  await ctx.db
    .update(deposits)
    .set({ status: 'returned' })
    .where(eq(deposits.trace, deposit.trace));
  if (!(await holdsDetails(ctx, payout.radiologistId, paidTo))) {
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

function noticeOf({ outcome, payout }: Applied, code: string): PayeeNotice | null {
  const userId = payout.radiologistId;
  const pay = `Your ${formatMoney(payout.amountCents)} for ${formatMonth(payout.periodMonth)}`;
  const cameBack = `${pay} came back. ${formatReturnReason(code)}`;
  switch (outcome) {
    case 'failed':
      return {
        userId,
        title: 'A payout failed: check your bank details',
        body: `${cameBack} It is sent again once your bank details are corrected.`,
        opens: ['PayoutDetails'],
      };
    case 'scheduledAgain':
      return {
        userId,
        title: 'Your payout will be sent again',
        body: `${cameBack} It will go to the bank details that we hold now.`,
        opens: ['Payouts'],
      };
    case 'corrected':
      return {
        userId,
        title: 'Your bank corrected your account details',
        body: `${pay} went through. Later payouts use the details that your bank sent us.`,
        opens: ['PayoutDetails'],
      };
    default:
      return null;
  }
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

/** `paidByFile` keeps each file that was opened, by its id. */
async function applyReply(
  ctx: Context,
  reply: BankReply,
  paidByFile: Map<string, Map<string, PaidAccount>>,
): Promise<Applied | undefined> {
  const [row] = await ctx.db
    .select({ deposit: deposits, payout: payouts, name: invoiceLines.radiologistName })
    .from(deposits)
    .innerJoin(payouts, eq(payouts.id, deposits.payoutId))
    .innerJoin(invoiceLines, eq(invoiceLines.id, payouts.lineId))
    .where(and(eq(deposits.trace, reply.trace), ne(deposits.status, 'void')));
  if (!row) return reply.kind === 'return' ? returnMarkedDeposit(ctx, reply) : undefined;
  const { fileId } = row.deposit;
  if (!paidByFile.has(fileId))
    paidByFile.set(fileId, accountsPaidIn(await readContent(ctx, fileId)));
  const paidTo = paidByFile.get(fileId)?.get(reply.trace);
  if (!paidTo || !isSameAccount(paidTo.accountNumber, reply.accountNumber)) return undefined;
  const match = { ...row, paidTo };
  const outcome = await (reply.kind === 'return'
    ? applyReturn(ctx, reply, match)
    : applyChange(ctx, reply, match));
  return { ...row, outcome };
}

export async function importReturns(ctx: Context, content: string): Promise<ReturnResult[]> {
  const replies = readReplies(content);
  await lockPayouts(ctx);
  const paidByFile = new Map<string, Map<string, PaidAccount>>();
  const results: ReturnResult[] = [];
  // By person and outcome, so that several returns in one file make one prompt.
  const notices = new Map<string, PayeeNotice>();

  for (const reply of replies) {
    const applied = await applyReply(ctx, reply, paidByFile);
    const outcome = applied?.outcome ?? 'unmatched';
    results.push({
      trace: reply.trace,
      code: reply.code,
      amountCents: reply.kind === 'return' ? reply.amountCents : null,
      outcome,
      radiologistName: applied?.name ?? null,
    });
    const notice = applied && noticeOf(applied, reply.code);
    if (notice) notices.set(`${notice.userId} ${outcome}`, notice);
  }
  await tellPayees(ctx, [...notices.values()]);
  return results;
}
