import type { Pay, Rate } from '@/types/pay';
import type { JobType, RateUnit } from '@/types/vocabulary';
import { formatAmount, formatRate } from '../format/money';
import { isModality } from '../format/rateKinds';
import { ratesOf } from './pay';

export const unitsOf: Record<JobType, readonly [RateUnit, ...RateUnit[]]> = {
  locum: ['hour', 'shift'],
  partTime: ['hour', 'shift'],
  perRead: ['read', 'wrvu'],
  permanent: ['salary'],
};

const dollarBounds: Record<RateUnit, { usualLow: number; usualHigh: number; max: number }> = {
  hour: { usualLow: 100, usualHigh: 1000, max: 5000 },
  read: { usualLow: 3, usualHigh: 300, max: 2000 },
  shift: { usualLow: 800, usualHigh: 10_000, max: 50_000 },
  wrvu: { usualLow: 20, usualHigh: 100, max: 500 },
  salary: { usualLow: 150_000, usualHigh: 1_500_000, max: 5_000_000 },
};

export function rateProblem(cents: number, unit: RateUnit): string | null {
  const maxCents = dollarBounds[unit].max * 100;
  if (cents <= 0) return 'The rate must be above zero.';
  return cents > maxCents ? `The rate can be at most ${formatRate(maxCents, unit)}.` : null;
}

export function isUnusualRate(cents: number, unit: RateUnit): boolean {
  const { usualLow, usualHigh } = dollarBounds[unit];
  return cents < usualLow * 100 || cents > usualHigh * 100;
}

/** Only a main rate or a modality's price has a usual band. */
export function unusualRates(pay: Pay): Rate[] {
  return ratesOf(pay).filter(
    ({ rateKind, rateCents, rateUnit }) =>
      (!rateKind || isModality(rateKind)) && isUnusualRate(rateCents, rateUnit),
  );
}

/** "$100 to $1,000/hour" */
export function formatUsualBand(unit: RateUnit): string {
  const { usualLow, usualHigh } = dollarBounds[unit];
  return `${formatAmount(usualLow * 100)} to ${formatRate(usualHigh * 100, unit)}`;
}
