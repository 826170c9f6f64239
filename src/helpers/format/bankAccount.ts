import type { AccountType, PayoutAccount } from '@/types/bankDetails';

export const accountTypeLabels: Record<AccountType, string> = {
  checking: 'Checking',
  savings: 'Savings',
};

/** "Checking ending in 4321" */
export function formatPayoutAccount({ accountType, accountLast4 }: PayoutAccount): string {
  return `${accountTypeLabels[accountType]} ending in ${accountLast4}`;
}
