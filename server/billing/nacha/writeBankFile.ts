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
  /** In rising order of trace, people's accounts before businesses'. */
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

/** The entry hash, the debits and the credits, as both kinds of control record hold them. */
function totalsOf(credits: Credit[]): string {
  const routingSum = credits.reduce((sum, one) => sum + Number(one.routingNumber.slice(0, 8)), 0);
  const totalCents = credits.reduce((sum, one) => sum + one.amountCents, 0);
  return numeric(routingSum % 1e10, 10) + numeric(0, 12) + numeric(totalCents, 12);
}

function batchRecords(
  { originator, effectiveOn }: OutgoingFile,
  credits: Credit[],
  batchNumber: number,
): string[][] {
  const companyId = alpha(originator.companyId, 10);
  const batchId = originator.bankRouting.slice(0, 8) + numeric(batchNumber, 7);
  // PAYROLL is required for all pay to people, contractors included.
  const [entryClass, description] = credits[0]?.isBusiness
    ? ['CCD', 'SERVICES']
    : ['PPD', 'PAYROLL'];
  const totals = numeric(credits.length, 6) + totalsOf(credits);
  return [
    [
      '5',
      creditsOnly,
      alpha(originator.companyName, 16),
      alpha('', 20),
      companyId,
      entryClass,
      alpha(description, 10),
      alpha('', 6),
      shortDate(effectiveOn),
      '   1',
      batchId,
    ],
    ...credits.map(entryRecord),
    ['8', creditsOnly, totals, companyId, alpha('', 25), batchId],
  ];
}

/** A PPD batch of credits to people and a CCD batch to businesses, with no offsetting debit. */
export function writeBankFile(file: OutgoingFile): string {
  const { originator, credits } = file;
  const batches = [
    credits.filter(({ isBusiness }) => !isBusiness),
    credits.filter(({ isBusiness }) => isBusiness),
  ].filter((batch) => batch.length > 0);
  const body = batches.flatMap((batch, index) => batchRecords(file, batch, index + 1));
  const blocks = Math.ceil((body.length + 2) / recordsPerBlock);

  const records = [
    [
      '101 ',
      numeric(originator.bankRouting, 9),
      alpha(originator.companyId, 10).trim().padStart(10),
      shortDate(file.createdOn),
      numeric(file.createdTime, 4),
      file.modifier,
      '094101',
      alpha(originator.bankName, 23),
      alpha(originator.companyName, 23),
    ],
    ...body,
    [
      '9',
      numeric(batches.length, 6),
      numeric(blocks, 6),
      numeric(credits.length, 8),
      totalsOf(credits),
    ],
  ].map((fields) => fields.join('').padEnd(recordLength));

  return Array.from(
    { length: blocks * recordsPerBlock },
    (_, index) => `${records[index] ?? '9'.repeat(recordLength)}\r\n`,
  ).join('');
}

export type PaidAccount = Pick<BankDetails, 'routingNumber' | 'accountNumber' | 'accountType'>;

export interface WrittenEntry {
  paidTo: PaidAccount;
  holderName: string;
  amountCents: number;
  isBusiness: boolean;
}

/** The entries of a written file, by trace. */
export function entriesWrittenIn(text: string): Map<string, WrittenEntry> {
  const entries = new Map<string, WrittenEntry>();
  let isBusiness = false;
  for (const record of text.split('\r\n')) {
    if (record.startsWith('5')) isBusiness = fieldAt(record, 51, 53) === 'CCD';
    if (!record.startsWith('6')) continue;
    entries.set(fieldAt(record, 80, 94), {
      paidTo: {
        routingNumber: fieldAt(record, 4, 12),
        accountNumber: fieldAt(record, 13, 29),
        accountType: fieldAt(record, 2, 3) === creditCodes.savings ? 'savings' : 'checking',
      },
      holderName: fieldAt(record, 55, 76),
      amountCents: Number(fieldAt(record, 30, 39)),
      isBusiness,
    });
  }
  return entries;
}
