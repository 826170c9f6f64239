import type { NewBankDetails, PayoutAccount } from '@/types/bankDetails';
import type { Radiologist } from '../platform/actor';
import type { Context } from '../platform/context';
import { notify } from '../platform/notify';
import { spend, type RateLimit } from '../platform/rateLimit';
import { savePayoutAccount } from './payoutAccounts';
import { requireFreshSignIn } from './sessions';
import { lockUser } from './users';

const changesPerUser: RateLimit = { what: 'changes of bank details', max: 10, minutes: 24 * 60 };

export async function changeBankDetails(
  ctx: Context,
  actor: Radiologist,
  details: NewBankDetails,
): Promise<PayoutAccount> {
  const { userId } = actor;
  requireFreshSignIn(ctx, actor);
  await lockUser(ctx, userId);
  await spend(ctx, changesPerUser, userId);
  const saved = await savePayoutAccount(ctx, userId, details);
  await notify(ctx, {
    to: { userId },
    topic: 'account',
    title: 'Your bank details were changed',
    body: `Payouts now go to the ${saved.accountType} account ending in ${saved.accountLast4}. If you did not do this, change them back at once, check your passkeys, and sign out your other devices under Account.`,
    opens: ['PayoutDetails'],
  });
  return saved;
}
