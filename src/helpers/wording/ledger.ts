import type { RefundCause } from '@/types/ledger';
import { formatMoney } from '../format/money';

/** What recording a sum other than the balance will do. */
export function describeDifference(balanceCents: number, amountCents: number): string {
  const difference = formatMoney(Math.abs(balanceCents - amountCents));
  if (balanceCents === 0) return `Nothing is due, so all ${difference} becomes a refund.`;
  const result = amountCents < balanceCents ? 'stays due' : 'becomes a refund';
  return `The balance is ${formatMoney(balanceCents)}, so ${difference} ${result}.`;
}

export const refundCauses: Record<RefundCause, string> = {
  overpaid: 'More was paid than was owed',
  credited: 'Paid on an invoice that was credited',
  void: 'Paid on a void invoice',
};
