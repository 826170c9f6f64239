import type { Pay, Rate } from '@/types/pay';
import type { RateKind, RateUnit } from '@/types/vocabulary';
import { formatMoney } from '../format/money';
import { nounsOf } from '../format/rateKinds';
import { feeLineCents, feePercent } from '../rules/fees';
import { ratesOf } from '../rules/pay';

/** "$600.00 per weekend shift" */
export function formatFeePer(feeCents: number, rate: Omit<Rate, 'rateCents'>): string {
  return `${formatMoney(feeCents)} per ${nounsOf(rate)[0]}`;
}

export function formatFeeLine(
  feeCents: number,
  rateUnit: RateUnit,
  rateKind: RateKind | null = null,
): string {
  return rateUnit === 'salary'
    ? `Placement fee: ${formatMoney(feeCents)}`
    : `Platform fee ${feePercent}%: ${formatFeePer(feeCents, { rateKind, rateUnit })}`;
}

/** The unrounded fee on one unit, where that is no whole cent. */
function exactFeeOf(rateCents: number): string | null {
  const hundredthsOfCents = rateCents * feePercent;
  const beyondCents = hundredthsOfCents % 100;
  if (beyondCents === 0) return null;
  const digits = String(beyondCents).padStart(2, '0').replace(/0$/, '');
  return formatMoney((hundredthsOfCents - beyondCents) / 100) + digits;
}

/** A fee line for each rate but the main one: "$6.83 per CT read (exactly $6.825)". */
export function formatOtherFees(pay: Pay): string[] {
  return ratesOf(pay)
    .slice(1)
    .map((rate) => {
      const exact = exactFeeOf(rate.rateCents);
      return (
        formatFeePer(feeLineCents(rate.rateCents), rate) + (exact ? ` (exactly ${exact})` : '')
      );
    });
}

export function formatExactFee(rateCents: number, unit: RateUnit): string | null {
  const exact = exactFeeOf(rateCents);
  if (!exact) return null;
  return unit === 'salary'
    ? `Exactly ${exact}. The invoice rounds it to the cent.`
    : `Exactly ${exact}. Each invoice rounds once, on the total.`;
}
