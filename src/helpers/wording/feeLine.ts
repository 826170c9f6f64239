import type { RateUnit } from '@/types/vocabulary';
import { formatMoney, unitNames } from '../format/money';
import { feePercent } from '../rules/fees';

export function formatFeeLine(feeCents: number, unit: RateUnit): string {
  return unit === 'salary'
    ? `Placement fee: ${formatMoney(feeCents)}`
    : `Platform fee ${feePercent}%: ${formatMoney(feeCents)} per ${unitNames[unit]}`;
}

/** The unrounded fee on one unit, where that is no whole cent. */
export function formatExactFee(rateCents: number, unit: RateUnit): string | null {
  const hundredthsOfCents = rateCents * feePercent;
  const beyondCents = hundredthsOfCents % 100;
  if (beyondCents === 0) return null;
  const digits = String(beyondCents).padStart(2, '0').replace(/0$/, '');
  const exact = formatMoney((hundredthsOfCents - beyondCents) / 100) + digits;
  return unit === 'salary'
    ? `Exactly ${exact}. The invoice rounds it to the cent.`
    : `Exactly ${exact}. Each invoice rounds once, on the total.`;
}
