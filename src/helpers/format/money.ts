import { groupDigits } from '@/types/digits';
import type { RateUnit } from '@/types/vocabulary';

export const unitNames: Record<RateUnit, string> = {
  hour: 'hour',
  read: 'read',
  shift: 'shift',
  salary: 'year',
  wrvu: 'wRVU',
};

/** Fees and totals always show cents: $45.00. */
export function formatMoney(cents: number): string {
  const size = Math.abs(cents);
  const fraction = String(size % 100).padStart(2, '0');
  return `${cents < 0 ? '-' : ''}$${groupDigits(Math.trunc(size / 100))}.${fraction}`;
}

/** Rates show cents only when they have some: $300, $42.50. */
export function formatAmount(cents: number): string {
  return formatMoney(cents).replace(/\.00$/, '');
}

export function formatRate(cents: number, unit: RateUnit): string {
  return `${formatAmount(cents)}/${unitNames[unit]}`;
}

/** "1 shift", "1,000 reads", "7.25 hours". */
export function formatCount(count: number, noun: string, plural = `${noun}s`): string {
  return `${groupDigits(count)} ${count === 1 ? noun : plural}`;
}
