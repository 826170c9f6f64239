import { and, eq, ne } from 'drizzle-orm';
import { formatReturnReason } from '@/helpers/format/returnReasons';
import type { PayoutDetailsChange } from '../../accounts/events';
import type { Context } from '../../platform/context';
import { invalid } from '../../platform/problems';
import { isSameAccount } from '../nacha/records';
import type { PaidAccount } from '../nacha/writeBankFile';
import { deposits, payouts } from '../payoutTables';
import { entryReader } from './fileContent';
import { scheduleAgain } from './lockPayouts';

const accountClosed = 'R02';

/** Another type or a leading zero can mend a number that was not found, but reopens no account. */
function wouldFailAgain(failed: PaidAccount, saved: PaidAccount, code: string | null): boolean {
  if (failed.routingNumber !== saved.routingNumber) return false;
  if (code === accountClosed) return isSameAccount(failed.accountNumber, saved.accountNumber);
  return failed.accountNumber === saved.accountNumber && failed.accountType === saved.accountType;
}

async function requireAnotherAccount(
  ctx: Context,
  { userId, before, after }: PayoutDetailsChange,
): Promise<void> {
  const owed = await ctx.db
    .select({ code: payouts.returnCode, deposit: deposits })
    .from(payouts)
    .leftJoin(deposits, and(eq(deposits.payoutId, payouts.id), eq(deposits.status, 'returned')))
    .where(and(eq(payouts.radiologistId, userId), ne(payouts.status, 'sent')));
  const entryOf = entryReader(ctx);
  for (const { code, deposit } of owed) {
    // A deposit that was lost in a restore failed on the account that was held until now.
    const failed = deposit ? (await entryOf(deposit)).paidTo : code && before;
    if (!failed || !wouldFailAgain(failed, after, code)) continue;
    const reason = code ? ` ${formatReturnReason(code)}` : '';
    const message = `A payout came back from this account.${reason} Enter another, unless the bank says that it works again.`;
    throw invalid([{ field: 'confirmSameAccount', message }]);
  }
}

export async function retryFailedPayouts(ctx: Context, change: PayoutDetailsChange): Promise<void> {
  if (!change.after.confirmSameAccount) await requireAnotherAccount(ctx, change);
  await scheduleAgain(
    ctx,
    and(eq(payouts.radiologistId, change.userId), eq(payouts.status, 'failed')),
  );
}
