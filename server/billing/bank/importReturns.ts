import { and, eq, ne } from 'drizzle-orm';
import { formatMonth } from '@/helpers/format/dates';
import { formatMoney } from '@/helpers/format/money';
import { formatReturnReason } from '@/helpers/format/returnReasons';
import type { ReturnOutcome, ReturnResult } from '@/types/bank';
import { bankDetails } from '@/types/bankDetails';
import { correctBankDetails, readBankDetails } from '../../accounts/payoutAccounts';
import { payoutAccounts } from '../../accounts/tables';
import type { Context } from '../../platform/context';
import { invalid } from '../../platform/problems';
import { readReturnFile, UnreadableFile, type BankReply } from '../nacha/readReturnFile';
import { accountsPaidIn, type PaidAccount } from '../nacha/writeBankFile';
import { deposits, payouts } from '../payoutTables';
import { invoiceLines } from '../tables';
import { tellPayees, type PayeeNotice } from '../tellPayees';
import { readContent } from './bankFiles';
import { lockPayouts, scheduleAgain } from './lockPayouts';

interface Match {
  deposit: typeof deposits.$inferSelect;
  payout: typeof payouts.$inferSelect;
  paidTo: PaidAccount;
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
  await ctx.db
    .update(payouts)
    .set({ status: 'failed', returnCode: code })
    .where(eq(payouts.id, payout.id));
  return 'failed';
}

const correctedDetails = bankDetails.omit({ holderName: true }).partial();

async function applyChange(
  ctx: Context,
  { code, correction }: Reply<'change'>,
  { deposit, payout, paidTo }: Match,
): Promise<ReturnOutcome> {
  if (deposit.changeCodes.includes(code)) return 'alreadyImported';
  await ctx.db
    .update(deposits)
    .set({ changeCodes: [...deposit.changeCodes, code] })
    .where(eq(deposits.trace, deposit.trace));
  const { data } = correctedDetails.safeParse(correction);
  if (!data || Object.keys(data).length === 0) return 'notCorrected';
  if (await holdsDetails(ctx, payout.radiologistId, data)) return 'alreadyImported';
  const isApplied = await correctBankDetails(ctx, payout.radiologistId, paidTo, data);
  return isApplied ? 'corrected' : 'notCorrected';
}

function noticeOf(outcome: ReturnOutcome, code: string, { payout }: Match): PayeeNotice | null {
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

export async function importReturns(ctx: Context, content: string): Promise<ReturnResult[]> {
  const replies = readReplies(content);
  await lockPayouts(ctx);
  const paidByFile = new Map<string, Map<string, PaidAccount>>();
  const results: ReturnResult[] = [];
  // By person and outcome, so that several returns in one file make one prompt.
  const notices = new Map<string, PayeeNotice>();

  for (const reply of replies) {
    const { trace, code } = reply;
    const [row] = await ctx.db
      .select({ deposit: deposits, payout: payouts, name: invoiceLines.radiologistName })
      .from(deposits)
      .innerJoin(payouts, eq(payouts.id, deposits.payoutId))
      .innerJoin(invoiceLines, eq(invoiceLines.id, payouts.lineId))
      .where(and(eq(deposits.trace, trace), ne(deposits.status, 'void')));
    if (row && !paidByFile.has(row.deposit.fileId)) {
      const { fileId } = row.deposit;
      paidByFile.set(fileId, accountsPaidIn(await readContent(ctx, fileId)));
    }
    const paidTo = row && paidByFile.get(row.deposit.fileId)?.get(trace);
    const amountCents = reply.kind === 'return' ? reply.amountCents : null;
    if (!paidTo) {
      results.push({ trace, code, amountCents, outcome: 'unmatched', radiologistName: null });
      continue;
    }
    const match = { ...row, paidTo };
    const outcome = await (reply.kind === 'return'
      ? applyReturn(ctx, reply, match)
      : applyChange(ctx, reply, match));
    results.push({ trace, code, amountCents, outcome, radiologistName: row.name });
    const notice = noticeOf(outcome, code, match);
    if (notice) notices.set(`${notice.userId} ${outcome}`, notice);
  }
  await tellPayees(ctx, [...notices.values()]);
  return results;
}
