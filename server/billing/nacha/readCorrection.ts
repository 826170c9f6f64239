import { accountTypes, bankDetails } from '@/types/bankDetails';
import { creditCodes } from './records';
import type { PaidAccount } from './writeBankFile';

export type Correction = Partial<PaidAccount>;

const routing = '(?<routingNumber>\\d{9})';
const account = '(?<accountNumber>[\\d-]{1,17})';
/** Only an account that fills its field may touch the code, or nobody could say where it ends. */
const accountAndGap = '(?<accountNumber>[\\d-]{17}|[\\d-]{1,16}(?= )) *';
const code = '(?<code>\\d\\d)';

/** Some banks pad each value to its field, and others put one space between them. */
const layouts: Record<string, string> = {
  C01: account,
  C02: routing,
  C03: `${routing} *${account}`,
  C05: code,
  C06: `${accountAndGap}${code}`,
  C07: `${routing} *${accountAndGap}${code}`,
};

const correction = bankDetails.omit({ holderName: true }).partial();

/** What a notice of change asks for. Null unless every part of it is there, and valid. */
export function readCorrection(changeCode: string, correctedData: string): Correction | null {
  const layout = layouts[changeCode];
  const parts = layout && new RegExp(`^${layout}$`).exec(correctedData)?.groups;
  if (!parts) return null;
  const accountType = accountTypes.find((type) => creditCodes[type] === parts.code);
  if (parts.code && !accountType) return null;
  return correction.safeParse({ ...parts, ...(accountType && { accountType }) }).data ?? null;
}
