import { Readable } from 'node:stream';
import { CsvError, parse, type Info, type Options } from 'csv-parse';
import { parse as parseAtOnce } from 'csv-parse/sync';
import { StartupError } from '../../platform/problems';

/** The file is not a whole, readable exclusion list. Its message says what to do. */
export class UnusableList extends StartupError {}

export const getItAgain = 'Download UPDATED.csv again and load it without opening it.';

const neededColumns = ['LASTNAME', 'FIRSTNAME', 'NPI', 'DOB', 'EXCLDATE'] as const;
const otherColumns = ['MIDNAME', 'BUSNAME', 'GENERAL', 'SPECIALTY', 'CITY', 'STATE'] as const;
const columns = [...neededColumns, ...otherColumns];
export type LeieRecord = Record<(typeof columns)[number], string> & { line: number };

const chunkBytes = 64 * 1024;
const leniency: Options = {
  bom: true,
  relax_quotes: true,
  relax_column_count: true,
  skip_records_with_empty_values: true,
  record_delimiter: ['\r\n', '\n', '\r'],
  max_record_size: chunkBytes,
};

const toColumnName = (cell: string): string => cell.toUpperCase().replace(/[^A-Z]/g, '');

function isHeader(cells: string[]): boolean {
  return neededColumns.every((name) => cells.some((cell) => toColumnName(cell) === name));
}

/** The separator is whichever splits one of the first lines into the list's column names. */
function findSeparator(content: Buffer): string {
  const start = content.subarray(0, chunkBytes);
  const separator = [',', ';', '\t', '|'].find((delimiter) =>
    parseAtOnce(start, { ...leniency, delimiter, to: 20, skip_records_with_error: true }).some(
      isHeader,
    ),
  );
  if (separator) return separator;
  throw new UnusableList(
    `No line near the top names the columns ${neededColumns.join(', ')}, so this is not the exclusion list as CSV. ${getItAgain}`,
  );
}

function* chunksOf(content: Buffer): Generator<Buffer> {
  for (let start = 0; start < content.length; start += chunkBytes)
    yield content.subarray(start, start + chunkBytes);
}

const widthOf = (cells: string[]): number => cells.findLastIndex((cell) => cell.trim() !== '') + 1;

function tidy(cell = ''): string {
  return cell
    .normalize('NFKC')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
}

function isTotalRow({ LASTNAME, FIRSTNAME }: LeieRecord): boolean {
  return FIRSTNAME === '' && /^(grand )?total\b/i.test(LASTNAME);
}

/** Each row of the list, in a copy that a spreadsheet may have saved again. */
export async function* readLeieFile(content: Buffer): AsyncGenerator<LeieRecord> {
  const rows: AsyncIterable<{ record: string[]; info: Info }> = Readable.from(
    chunksOf(content),
  ).pipe(parse({ ...leniency, delimiter: findSeparator(content), info: true }));
  let header: { places: number[]; width: number } | undefined;
  try {
    for await (const { record: cells, info } of rows) {
      if (!header || /^last/i.test(cells[header.places[0] ?? 0] ?? '')) {
        if (isHeader(cells)) {
          const names = cells.map(toColumnName);
          header = { places: columns.map((name) => names.indexOf(name)), width: widthOf(cells) };
          continue;
        }
        if (!header) continue;
      }
      const { places, width } = header;
      if (widthOf(cells) > width || places.some((place) => place >= cells.length)) {
        throw new UnusableList(
          `Line ${info.lines} has ${cells.length} fields and the header has ${width}, so the file is cut off or was edited. ${getItAgain}`,
        );
      }
      const record = { line: info.lines } as LeieRecord;
      columns.forEach((name, index) => (record[name] = tidy(cells[places[index] ?? -1])));
      if (!isTotalRow(record)) yield record;
    }
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw new UnusableList(`The file is cut off or was edited. ${error.message}. ${getItAgain}`);
  }
}
