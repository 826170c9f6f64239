import { readTypedNumber } from '../../rules/typedNumber';
import { saysNothing } from './words';

// Both give null for an empty cell, and NaN for one that holds something else.

export function wholeNumberIn(text: string): number | null {
  const number = saysNothing(text) ? null : readTypedNumber(text);
  return number === null || (Number.isInteger(number) && number < 1e6) ? number : NaN;
}

/** Further decimals round half up, by their digits. */
export function hundredthsIn(text: string): number | null {
  const [, kept = text, next = '0'] = /^(\d*\.\d\d|0,\d\d)(\d)\d*$/.exec(text) ?? [];
  const number = saysNothing(text) ? null : readTypedNumber(kept);
  if (number === null) return null;
  return number < 1e6 ? Math.round(number * 100) + (next >= '5' ? 1 : 0) : NaN;
}
