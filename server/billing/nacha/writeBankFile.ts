import type { BankDetails } from '@/types/bankDetails';
import type { Day } from '@/types/fields';
import type { Settings } from '../../platform/settings';
import { alpha, creditCodes, fieldAt, numeric, recordLength } from './records';

export const maxEntryCents = 9_999_999_999;
export const maxFileCents = 999_999_999_999;
/** Tells one day's files apart, in this order. */
export const fileModifiers = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ0123456789';

export interface Credit extends BankDetails {
  amountCents: number;
  /** Shown on the receiver's statement by some banks. */
  reference: string;
  trace: string;
}

export interface OutgoingFile {
  originator: Settings['originator'];
  createdOn: Day;
  /** HHMM */
  createdTime: string;
  modifier: string;
  effectiveOn: Day;
  /** In rising order of trace. */
  credits: Credit[];
}

const creditsOnly = '220';
const recordsPerBlock = 10;

const shortDate = (day: Day): string => day.replaceAll('-', '').slice(2);

export function traceNumber(bankRouting: string, serial: number): string {
  return bankRouting.slice(0, 8) + numeric(serial, 7);
}

function entryRecord(credit: Credit): string[] {
  return [
    '6',
    creditCodes[credit.accountType],
    numeric(credit.routingNumber, 9),
    alpha(credit.accountNumber, 17),
    numeric(credit.amountCents, 10),
    alpha(credit.reference, 15),
    alpha(credit.holderName, 22),
    '  0',
    numeric(credit.trace, 15),
  ];
}

/** One PPD batch of credits, with no offsetting debit. */
export function writeBankFile(file: OutgoingFile): string {
  const { originator, credits } = file;
  const companyId = alpha(originator.companyId, 10);
  const batchId = originator.bankRouting.slice(0, 8) + numeric(1, 7);
  const routingSum = credits.reduce((sum, one) => sum + Number(one.routingNumber.slice(0, 8)), 0);
  const totalCents = credits.reduce((sum, one) => sum + one.amountCents, 0);
  const totals = numeric(routingSum % 1e10, 10) + numeric(0, 12) + numeric(totalCents, 12);
  const blocks = Math.ceil((credits.length + 4) / recordsPerBlock);

  const records = [
    [
      '101 ',
      numeric(originator.bankRouting, 9),
      companyId.trim().padStart(10),
      shortDate(file.createdOn),
      numeric(file.createdTime, 4),
      file.modifier,
      '094101',
      alpha(originator.bankName, 23),
      alpha(originator.companyName, 23),
    ],
    [
      '5',
      creditsOnly,
      alpha(originator.companyName, 16),
      alpha('', 20),
      companyId,
      'PPD',
      // Required for all pay to people, contractors included.
      alpha('PAYROLL', 10),
      alpha('', 6),
      shortDate(file.effectiveOn),
      '   1',
      batchId,
    ],
    ...credits.map(entryRecord),
    ['8', creditsOnly, numeric(credits.length, 6), totals, companyId, alpha('', 25), batchId],
    ['9', numeric(1, 6), numeric(blocks, 6), numeric(credits.length, 8), totals],
  ].map((fields) => fields.join('').padEnd(recordLength));

  return Array.from(
    { length: blocks * recordsPerBlock },
    (_, index) => `${records[index] ?? '9'.repeat(recordLength)}\r\n`,
  ).join('');
}

export type PaidAccount = Omit<BankDetails, 'holderName'>;

/** The account that each entry of a written file paid, by trace. */
export function accountsPaidIn(text: string): Map<string, PaidAccount> {
  const entries = text.split('\r\n').filter((record) => record.startsWith('6'));
  return new Map(
    entries.map((record) => [
      fieldAt(record, 80, 94),
      {
        routingNumber: fieldAt(record, 4, 12),
        accountNumber: fieldAt(record, 13, 29),
        accountType: fieldAt(record, 2, 3) === creditCodes.savings ? 'savings' : 'checking',
      },
    ]),
  );
}
