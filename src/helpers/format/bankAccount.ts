import type { AccountType, PayoutAccount } from '@/types/bankDetails';

export const accountTypeLabels: Record<AccountType, string> = {
  checking: 'Checking',
  savings: 'Savings',
};

/** "Checking ending in 4321", or "Business checking ending in 4321" */
export function formatPayoutAccount({
  accountType,
  accountLast4,
  isBusiness,
}: PayoutAccount): string {
  const kind = isBusiness ? `Business ${accountType}` : accountTypeLabels[accountType];
  return `${kind} ending in ${accountLast4}`;
}
