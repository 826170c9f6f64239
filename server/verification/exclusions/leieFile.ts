import { Readable } from 'node:stream';
import { CsvError, parse, type Options } from 'csv-parse';
import { parse as parseAtOnce } from 'csv-parse/sync';
import { StartupError } from '../../platform/problems';

/** The file is not a whole, readable exclusion list. Its message says what to do. */
export class UnusableList extends StartupError {}

export const getItAgain = 'Download UPDATED.csv again and load it without opening it.';

const neededColumns = ['LASTNAME', 'FIRSTNAME', 'NPI', 'DOB', 'EXCLDATE'] as const;
const otherColumns = ['MIDNAME', 'BUSNAME', 'GENERAL', 'SPECIALTY', 'CITY', 'STATE'] as const;
type Column = (typeof neededColumns | typeof otherColumns)[number];
export type LeieRecord = Record<Column, string> & { line: number };

const chunkBytes = 64 * 1024;
const leniency: Options = {
  bom: true,
  relax_quotes: true,
  relax_column_count: true,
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
    parseAtOnce(start, { ...leniency, delimiter, to: 50, skip_records_with_error: true }).some(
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
  const isPlain = !/[^ -~]| {2}/.test(cell);
  return (isPlain ? cell : cell.normalize('NFKC').replace(/[\s\p{Cc}]+/gu, ' ')).trim();
}

function isTotalRow({ LASTNAME, FIRSTNAME }: LeieRecord): boolean {
  return FIRSTNAME === '' && /^(grand )?total\b/i.test(LASTNAME);
}

/** Gives rows a chunk at a time, since awaiting each one costs more than parsing it. */
async function* rowsOf(content: Buffer): AsyncGenerator<string[][]> {
  const parser = Readable.from(chunksOf(content)).pipe(
    parse({ ...leniency, delimiter: findSeparator(content) }),
  );
  try {
    for await (const first of parser) {
      const rows: string[][] = [first];
      while (parser.readableLength > 0) rows.push(parser.read());
      yield rows;
    }
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw new UnusableList(`The file is cut off or was edited. ${error.message}. ${getItAgain}`);
  }
}

interface Header {
  places: [Column, number][];
  width: number;
}

function readHeader(cells: string[]): Header {
  const names = cells.map(toColumnName);
  return {
    places: [...neededColumns, ...otherColumns].map((name) => [name, names.indexOf(name)]),
    width: widthOf(cells),
  };
}

function readRecord(cells: string[], { places, width }: Header, line: number): LeieRecord {
  if (widthOf(cells) > width || places.some(([, place]) => place >= cells.length)) {
    throw new UnusableList(
      `Line ${line} has ${cells.length} fields and the header has ${width}, so the file is cut off or was edited. ${getItAgain}`,
    );
  }
  const record = { line } as LeieRecord;
  for (const [name, place] of places) record[name] = tidy(cells[place]);
  return record;
}

/** The list's rows in batches, from a copy that a spreadsheet may have saved again. */
export async function* readLeieFile(content: Buffer): AsyncGenerator<LeieRecord[]> {
  let header: Header | undefined;
  let line = 0;
  for await (const rows of rowsOf(content)) {
    const records: LeieRecord[] = [];
    for (const cells of rows) {
      line++;
      const mayBeHeader = !header || /^last/i.test(cells[header.places[0]?.[1] ?? 0] ?? '');
      if (mayBeHeader && isHeader(cells)) header = readHeader(cells);
      else if (header && widthOf(cells) > 0) records.push(readRecord(cells, header, line));
    }
    yield records.filter((record) => !isTotalRow(record));
  }
}
