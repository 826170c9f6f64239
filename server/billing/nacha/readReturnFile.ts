import { readCorrection, type Correction } from './readCorrection';
import { fieldAt, recordLength } from './records';

/** What the bank says of one entry, which `trace` and `accountNumber` name as it was sent. */
export type BankReply = { trace: string; accountNumber: string; code: string } & (
  | { kind: 'return'; amountCents: number }
  | { kind: 'change'; correction: Correction | null }
);

/** Its message names the cause, and never repeats what the file holds. */
export class UnreadableFile extends Error {}

interface Line {
  number: number;
  record: string;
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
  const about = { trace, code, accountNumber: fieldAt(entry ?? '', 13, 29) };
  // Values with spaces between them can run past position 64, into a field that is otherwise blank.
  return code.startsWith('R')
    ? [{ kind: 'return', ...about, amountCents: Number(amount) }]
    : [{ kind: 'change', ...about, correction: readCorrection(code, fieldAt(record, 36, 79)) }];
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
