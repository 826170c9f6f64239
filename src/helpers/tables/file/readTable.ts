import { groupDigits } from '@/types/digits';
import type { SheetChoice, SheetReading, TableOptions } from '@/types/tables';
import { askForLess, maxColumns, sizeProblem, type TableLimits } from '../limits';
import { openText } from './openText';
import { openWorkbook } from './openWorkbook';
import { paceFor, type Pace } from './pace';
import { Refusal } from './Refusal';
import type { Sheet } from './rows';
import { tooWide } from './sheetCells';

export interface Interpreter<Reading> {
  limits: TableLimits;
  /** The result for a file that is refused, without the reason. */
  blank(): Reading;
  interpret(sheet: Sheet): Promise<Reading>;
  /** Whether to look no further among a workbook's sheets. */
  hasResult(reading: Reading): boolean;
}

const noRows = 'There is nothing in this table. Choose another file or sheet.';
/** A spreadsheet may save all of its rows, however few are filled. */
const rowsInASpreadsheet = 2 ** 20;

async function openSheets(bytes: Uint8Array, limits: TableLimits, pace: Pace): Promise<Sheet[]> {
  const tooLarge = sizeProblem(bytes.length, limits);
  if (tooLarge) throw new Refusal(tooLarge);
  const signature = String.fromCharCode(...bytes.subarray(0, 4));
  if (signature === '\xd0\xcf\x11\xe0') {
    throw new Refusal(
      'This is an older Office file, such as XLS, or has a password. Save it as XLSX or CSV, with no password.',
    );
  }
  return signature === 'PK\x03\x04' ? openWorkbook(bytes, limits, pace) : [openText(bytes, pace)];
}

/** The sheet without its empty rows, refused as soon as it passes a limit. */
function limited(sheet: Sheet, limits: TableLimits): Sheet {
  return {
    ...sheet,
    async read(onRow) {
      let count = 0;
      const read = await sheet.read((row) => {
        const width = row.cells.findLastIndex((cell) => cell.trim() !== '') + 1;
        if (width > maxColumns) throw tooWide();
        if (width > 0) count += 1;
        if (count > limits.rows || row.number > rowsInASpreadsheet + 1) {
          throw new Refusal(`This table has over ${groupDigits(limits.rows)} rows. ${askForLess}`);
        }
        if (row.cells.length > maxColumns) row.cells.length = maxColumns;
        if (width > 0) onRow(row);
      });
      if (count === 0 && read.problems.length === 0) throw new Refusal(noRows);
      return read;
    },
  };
}

/** Opens CSV, TSV, XLSX or pasted text, and interprets one sheet. A refusal becomes a problem. */
export async function readTable<Reading extends SheetReading<string>>(
  file: Uint8Array | ArrayBuffer,
  options: TableOptions<string>,
  { limits, blank, interpret, hasResult }: Interpreter<Reading>,
): Promise<Reading & SheetChoice> {
  function refused(error: unknown): Reading {
    if (!(error instanceof Refusal)) throw error;
    return { ...blank(), problems: [{ row: null, message: error.message }] };
  }

  async function chooseAmong(all: Sheet[]): Promise<Reading & SheetChoice> {
    const sheets = all.flatMap(({ name }) => name ?? []);
    const known = ({ columns }: Reading): number => columns.filter(({ role }) => role).length;
    let nearest: (Reading & SheetChoice) | undefined;
    for (const sheet of all.filter(
      ({ name }) => name === null || name === (options.sheet ?? name),
    )) {
      // A sheet that is too large or damaged must not quietly give way to the next.
      let isRefused = false;
      const reading = await interpret(limited(sheet, limits)).catch((error: Error) => {
        isRefused = error.message !== noRows;
        return refused(error);
      });
      reading.problems.sort((one, other) => (one.row ?? 0) - (other.row ?? 0));
      const result = { ...reading, sheets, sheet: sheet.name };
      if (isRefused || hasResult(reading)) return result;
      if (!nearest || known(reading) > known(nearest)) nearest = result;
    }
    if (nearest) return nearest;
    const reason = all.length > 0 ? 'This workbook has no such sheet. Choose another.' : noRows;
    return { ...refused(new Refusal(reason)), sheets, sheet: null };
  }

  const bytes = ArrayBuffer.isView(file) ? file : new Uint8Array(file);
  const result = await openSheets(bytes, limits, paceFor(bytes.length, options)).then(
    chooseAmong,
    (error: unknown) => ({ ...refused(error), sheets: [], sheet: null }),
  );
  options.onProgress?.(1);
  return result;
}
