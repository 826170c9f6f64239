import Papa from 'papaparse';
import type { TableProblem } from '@/types/tables';
import { megabyte } from '../limits';
import { decoderFor } from './decoders';
import type { Pace } from './pace';
import { askForTable, Refusal } from './Refusal';
import type { Sheet } from './rows';

const pieceLength = 64 * 1024;
const strayQuote =
  'A quotation mark is out of place, so this row and any that it runs into were not read. Remove it, or save the file as XLSX.';

function otherKindOf(start: string): string | null {
  if (/^\s*%PDF-/.test(start)) return 'This is a PDF.';
  if (/^\s*<[!?a-z]/i.test(start)) return 'This is a web page or XML, whatever its name says.';
  const controls = start.match(/(?!\s)\p{Cc}/gu)?.length ?? 0;
  const isBinary = controls > 2 && controls > start.length / 50;
  return isBinary || /^\s*(\{\s*["\\]|\[\s*[[{])/.test(start) ? 'This file is not a table.' : null;
}

/** Papa Parse's own guess wants rows of one width, which titles and week blocks do not have. */
function delimiterOf(start: string): string {
  const unquoted = start.replace(/"[^"]*"/g, '');
  const count = (text: string): number => unquoted.split(text).length - 1;
  // A comma or semicolon before a space is more likely prose, as in "Testwell, Dana".
  const weight = (mark: string): number =>
    mark === '\t' ? 2 * count(mark) : count(mark) - 0.9 * count(`${mark} `);
  return ['\t', ';', ',', '|'].reduce((best, mark) => (weight(mark) > weight(best) ? mark : best));
}

function recordsOf(text: string, delimiter: string): Papa.ParseStepResult<string[]>[] {
  const records: Papa.ParseStepResult<string[]>[] = [];
  Papa.parse<string[]>(text, { delimiter, newline: '\n', step: (record) => records.push(record) });
  return records;
}

/** CSV, TSV or pasted cells. */
export function openText(bytes: Uint8Array, pace: Pace): Sheet {
  const start = decoderFor(bytes)(bytes.subarray(0, pieceLength));
  const otherKind = otherKindOf(start);
  if (otherKind) throw new Refusal(`${otherKind} ${askForTable}`);
  const delimiter = delimiterOf(start);

  return {
    name: null,
    splitsOnCommas: delimiter === ',',
    async read(onRow) {
      const decode = decoderFor(bytes);
      const problems: TableProblem[] = [];
      let number = 0;
      let unfinished = '';
      let endedInReturn = false;
      for (let at = 0; at < bytes.length; at += pieceLength) {
        const hasMore = at + pieceLength < bytes.length;
        const piece = decode(bytes.subarray(at, at + pieceLength));
        const fresh = endedInReturn && piece.startsWith('\n') ? piece.slice(1) : piece;
        endedInReturn = piece.endsWith('\r');
        // Exports joined end to end have a byte-order mark each, and may differ in line ends.
        const text = unfinished + fresh.replace(/\r\n?/g, '\n').replaceAll('\ufeff', '');
        const records = recordsOf(text, delimiter);
        if (hasMore) records.pop();
        unfinished = text.slice(records.at(-1)?.meta.cursor ?? 0);
        for (const { data, errors } of records) {
          number += 1;
          if (errors.length > 0) problems.push({ row: number, message: strayQuote });
          else onRow({ number, cells: data });
        }
        if (unfinished.length > megabyte) {
          throw new Refusal(
            `Row ${number + 1} is over 1 MB long. Look there for a quotation mark that is never closed.`,
          );
        }
        await pace(pieceLength);
      }
      return { problems, merges: [] };
    },
  };
}
