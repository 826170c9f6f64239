import type { LeftOut } from '@/types/tables';
import { formatCount } from '../../format/money';
import { cellsOf, type Row, type Sheet } from '../file/rows';
import { headingKey } from './columns';
import { isDate, isMonthName } from './writtenDates';

const total = /^(\S+ )?((sub ?)?totals?|sum|average)\b/i;
const remark = /^(#|(week|wk|q[1-4]|page|printed|generated|exported|updated|source|notes?)\b)/i;

/** Whether a row with no date is a total, a note, a month's name or the headings again. */
export function isNotData(row: Row, header: Row | null): boolean {
  const filled = cellsOf(row).filter(Boolean);
  const [first = ''] = filled;
  const isTotal =
    total.test(first) || filled.some((cell) => /^(grand |sub ?)?totals?:?$/i.test(cell));
  if (isTotal || (filled.length <= 2 && remark.test(first))) return true;
  if (filled.length === 1) {
    const isProse = !/\d/.test(first) || first.split(' ').length > 4;
    if (isMonthName(first) || (isProse && !isDate(first))) return true;
  }
  return header !== null && headingKey(filled.join()) === headingKey(header.cells.join());
}

export const overflowProblem =
  'This row has more cells than there are headings. Put quotation marks around values with commas.';

export function overflows(row: Row, header: Row | null, { splitsOnCommas }: Sheet): boolean {
  return (
    splitsOnCommas &&
    header !== null &&
    row.cells.slice(header.cells.length).some((cell) => cell.trim())
  );
}

export type ReasonNames<Reason extends string> = Record<Reason, [one: string, many: string]>;

export const notDataNames: [string, string] = [
  'heading, note or total',
  'headings, notes or totals',
];

/** One entry for each reason that occurs, with a message such as "2 repeated studies". */
export function summarizeLeftOut<Reason extends string>(
  skipped: { row: number; reason: Reason }[],
  names: ReasonNames<Reason>,
): LeftOut<Reason>[] {
  return (Object.keys(names) as Reason[]).flatMap((reason) => {
    const rows = skipped.filter((one) => one.reason === reason).map(({ row }) => row);
    if (rows.length === 0) return [];
    const [noun, plural] = names[reason];
    const message = formatCount(rows.length, noun, plural);
    return { reason, rows: [...new Set(rows)].sort((one, other) => one - other), message };
  });
}
