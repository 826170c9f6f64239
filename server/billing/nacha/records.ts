import anyAscii from 'any-ascii';
import type { AccountType } from '@/types/bankDetails';

export const recordLength = 94;

export const creditCodes: Record<AccountType, string> = { checking: '22', savings: '32' };

/** Upper-case ASCII, left-aligned and cut to fit. Other scripts are transliterated. */
export function alpha(text: string, width: number): string {
  return anyAscii(text)
    .replace(/[^!-~]+/g, ' ')
    .trim()
    .toUpperCase()
    .slice(0, width)
    .padEnd(width);
}

/** Right-aligned and zero-filled. A number is never cut to fit. */
export function numeric(value: number | string, width: number): string {
  const digits = String(value);
  if (!/^\d+$/.test(digits) || digits.length > width) {
    throw new RangeError(`A bank file's field of ${width} digits cannot hold its value.`);
  }
  return digits.padStart(width, '0');
}

/** A field by the positions that the NACHA rules give, which count from 1 and include both ends. */
export function fieldAt(record: string, from: number, to: number): string {
  return record.slice(from - 1, to).trim();
}

/** A bank may repeat an account number with zeros before it, or with hyphens in it. */
export function isSameAccount(one: string, other: string): boolean {
  const bare = (accountNumber: string): string => accountNumber.replace(/^[0 -]+|[ -]/g, '');
  return bare(one) === bare(other);
}
