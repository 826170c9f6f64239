import type { Column, TableOptions } from '@/types/tables';
import { cellAt, cellsOf, columnLetter, type Row } from '../file/rows';
import { fingerprint, wordsOf } from './words';
import { isDate } from './writtenDates';

export interface Vocabulary<Role extends string> {
  /** Tried on a heading's letters and digits alone. The earlier of two matches takes the role. */
  names: [Role, RegExp][];
  /** Roles that several columns may have. */
  repeatable: readonly Role[];
}

export interface Layout<Role extends string> {
  header: Row | null;
  /** The rows before this one are titles and headings. */
  firstRow: number;
  columns: Column<Role>[];
  layoutKey: string;
  /** The columns that the user chose a role for, or chose to ignore. */
  corrected: number[];
}

/** How many filled rows are searched for the headings. */
export const openingRows = 60;

/** One pattern for whole headings, from alternatives that are written with spaces for legibility. */
export function named(...alternatives: string[]): RegExp {
  return new RegExp(`^(?:${alternatives.join('|').replaceAll(' ', '')})$`);
}

export const headingKey = (heading: string): string =>
  wordsOf(heading.replaceAll('$', 'usd')).replaceAll(' ', '');

/** The place in the vocabulary of a heading, with or without a remark such as "(PST)". "(Total)" is no mere remark. */
export function rankOf({ names }: Vocabulary<string>, heading: string): number {
  if (heading === '' || heading.length > 80) return -1;
  const [whole = -1, bare = -1] = [
    heading,
    heading.replace(/\((?!total|tech|global|birth|order)[^(]*\)$/i, ''),
  ]
    .map(headingKey)
    .map((key) => names.findIndex(([, pattern]) => pattern.test(key)));
  return whole >= 0 ? whole : bare;
}

/** The row with the most known headings or, failing that, a row of words just above the dates. */
function findHeader(
  rows: Row[],
  vocabulary: Vocabulary<string>,
): { header: Row | null; firstRow: number } {
  const lines = rows.map((row) => {
    const filled = cellsOf(row).filter(Boolean);
    const known = new Set([-1, ...filled.map((cell) => rankOf(vocabulary, cell))]).size - 1;
    return { row, filled, known, hasDate: filled.some(isDate) };
  });
  // A title such as "Printed, 3/2/2027" has a date too, but the headings after it are wider.
  const widest = Math.max(...lines.map(({ filled, hasDate }) => (hasDate ? filled.length : 0)));
  const dataAt = lines.findIndex(({ filled, hasDate }) => hasDate && filled.length > widest / 2);
  const firstData = lines[dataAt];
  const namesDay = (cell: string): boolean =>
    vocabulary.names[rankOf(vocabulary, cell)]?.[0] === 'day';
  const undated = lines.filter(
    ({ hasDate, filled }, at) => !hasDate && (!firstData || at < dataAt || filled.some(namesDay)),
  );
  const most = Math.max(2, ...undated.map(({ known }) => known));
  const above = lines
    .slice(0, firstData ? dataAt : 1)
    .findLast(({ filled, known, hasDate }) => !hasDate && (filled.length > 1 || known > 0));
  // A row of data with no date must not be shown as headings, since it may name a patient.
  const looksLikeHeadings = ({ filled, known }: (typeof lines)[number]): boolean =>
    known > 2 || !filled.some((cell) => /^[a-z]{0,4}-?\d{4,}$/i.test(cell));
  const header = [undated.find(({ known }) => known === most), above].find(
    (line) => line && looksLikeHeadings(line),
  )?.row;
  return header
    ? { header, firstRow: header.number + 1 }
    : { header: null, firstRow: firstData?.row.number ?? 1 };
}

/**
 * Gives each column a role: by its heading, then by what `refine` makes of the filled cells under
 * it, and last by the user's corrections.
 */
export function findLayout<Role extends string>(
  rows: Row[],
  vocabulary: Vocabulary<Role>,
  options: TableOptions<Role>,
  refine: (
    columns: Column<Role>[],
    valuesOf: (column: Column<Role>) => string[],
    chosen: (Role | null)[],
  ) => void,
): Layout<Role> {
  const { header, firstRow } = findHeader(rows.slice(0, openingRows), vocabulary);
  const body = rows.filter(({ number }) => number >= firstRow);
  const valuesOf = ({ index }: Column<Role>): string[] =>
    body.map((row) => cellAt(row, index)).filter(Boolean);
  const headings = header ? cellsOf(header) : [];
  const width = body.reduce((most, { cells }) => Math.max(most, cells.length), headings.length);
  const columns = Array.from({ length: width }, (_, index): Column<Role> => ({
    index,
    letter: columnLetter(index),
    heading: headings[index] || null,
    role: null,
  })).filter(({ index, heading }) => heading !== null || body.some((row) => cellAt(row, index)));

  const rivalsFor = (role: Role | null): Column<Role>[] =>
    role === null || vocabulary.repeatable.includes(role)
      ? []
      : columns.filter((column) => column.role === role);

  const ranks = headings.map((heading) => rankOf(vocabulary, heading));
  vocabulary.names.forEach(([role], rank) => {
    for (const column of columns) {
      if (ranks[column.index] === rank && rivalsFor(role).length === 0) column.role = role;
    }
  });

  const shape = header
    ? headings.map(headingKey).join().replace(/,+$/, '')
    : columns.map((column) => `${column.index}${valuesOf(column).some(isDate)}`).join();
  const layoutKey = fingerprint(shape).toString(36);
  const choices = { ...options.remembered?.[layoutKey], ...options.columns };
  refine(columns, valuesOf, Object.values(choices));
  for (const layer of [options.remembered?.[layoutKey], options.columns]) {
    for (const column of columns) {
      const role = layer?.[column.index];
      if (role === undefined) continue;
      for (const rival of rivalsFor(role)) rival.role = null;
      column.role = role;
    }
  }

  if (options.withExamples) {
    for (const column of columns) column.example = valuesOf(column)[0]?.slice(0, 60) ?? '';
  }
  return { header, firstRow, columns, layoutKey, corrected: Object.keys(choices).map(Number) };
}

/** Reads a row's cell by its column's role. */
export function cellReader<Role extends string>(
  columns: Column<Role>[],
): (row: Row, role: Role) => string {
  const indexes = new Map(columns.map(({ role, index }) => [role, index]));
  return (row, role) => cellAt(row, indexes.get(role));
}

export function mostly(values: string[], test: (value: string) => boolean): boolean {
  return values.filter(test).length > values.length / 2;
}
