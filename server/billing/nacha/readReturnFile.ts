import { accountTypes, type AccountType } from '@/types/bankDetails';
import { creditCodes, fieldAt, recordLength } from './records';

export interface Correction {
  routingNumber?: string;
  accountNumber?: string;
  accountType?: AccountType;
}

/** What the bank says of one entry, which `trace` names as it was sent. */
export type BankReply = { trace: string; code: string } & (
  | { kind: 'return'; amountCents: number }
  | { kind: 'change'; correction: Correction }
);

/** Its message names the cause, and never repeats what the file holds. */
export class UnreadableFile extends Error {}

interface Line {
  number: number;
  record: string;
}

/** Where each change code puts its values in the addenda record. */
const correctionLayouts: Record<string, { routing?: number; account?: number; code?: number }> = {
  C01: { account: 36 },
  C02: { routing: 36 },
  C03: { routing: 36, account: 48 },
  C05: { code: 36 },
  C06: { account: 36, code: 56 },
  C07: { routing: 36, account: 45, code: 62 },
};

function correctionIn(record: string, changeCode: string): Correction {
  const { routing, account, code } = correctionLayouts[changeCode] ?? {};
  const accountType = accountTypes.find(
    (type) => code && creditCodes[type] === fieldAt(record, code, code + 1),
  );
  return {
    ...(routing && { routingNumber: fieldAt(record, routing, routing + 8) }),
    ...(account && { accountNumber: fieldAt(record, account, account + 16) }),
    ...(accountType && { accountType }),
  };
}

/** Banks cut trailing spaces, end lines in any way, or run the records together. */
function linesOf(text: string): Line[] {
  const pieces = new RegExp(`.{1,${recordLength}}`, 'gsu');
  return text.split(/\r\n?|\n/).flatMap((line, index) =>
    // \x1a is the end-of-file mark of older transfer programs.
    // oxlint-disable-next-line no-control-regex
    (line.replace(/\x1a/g, '').trim().match(pieces) ?? []).map((record) => ({
      number: index + 1,
      record,
    })),
  );
}

function readAddenda({ number, record }: Line, entry: string | undefined): BankReply[] {
  if (!/^79[89]/.test(record)) return [];
  const [, code, trace] = /^7(?:99(?=R)|98(?=C))(.\d\d)(\d{15})/.exec(record) ?? [];
  const amount = fieldAt(entry ?? '', 30, 39);
  if (!code || !trace || !/^\d{10}$/.test(amount)) {
    throw new UnreadableFile(`The record on line ${number} is damaged. Download the file again.`);
  }
  return code.startsWith('R')
    ? [{ kind: 'return', trace, code, amountCents: Number(amount) }]
    : [{ kind: 'change', trace, code, correction: correctionIn(record, code) }];
}

export function readReturnFile(text: string): BankReply[] {
  const lines = linesOf(text);
  if (!/^1.{33}094/.test(lines[0]?.record ?? '')) {
    throw new UnreadableFile(
      'This is not a NACHA file: it does not start with a file header. Choose the return file as the bank sent it.',
    );
  }
  const replies: BankReply[] = [];
  let entry: string | undefined;
  let uncounted = 0;
  let isOpen = false;
  for (const line of lines) {
    const { number, record } = line;
    if (/^9+$/.test(record)) continue;
    if (!/^[15-9]/.test(record)) {
      throw new UnreadableFile(`Line ${number} is not a NACHA record. Download the file again.`);
    }
    isOpen = !record.startsWith('9');
    if (/^[67]/.test(record)) uncounted++;
    if (record.startsWith('7')) replies.push(...readAddenda(line, entry));
    else entry = record.startsWith('6') ? record : undefined;
    if (!isOpen) uncounted -= Number(fieldAt(record, 14, 21));
  }
  if (isOpen || uncounted !== 0) {
    throw new UnreadableFile(
      'The file is incomplete: its records do not match its closing totals. Download it again.',
    );
  }
  return replies;
}
