import type { TableProblem } from '@/types/tables';
import { withoutMarks } from '@/types/visibleText';

export interface Row {
  /** From 1, as a spreadsheet shows it. */
  number: number;
  cells: string[];
}

/** Merged cells, by row number and column index. */
export interface Merge {
  top: number;
  bottom: number;
  left: number;
  right: number;
}

export interface Sheet {
  name: string | null;
  /** If so, an unquoted "$3,200" shifts the rest of its row. */
  splitsOnCommas: boolean;
  /** Hands over one row at a time, so that a long file is never held as cells. */
  read(onRow: (row: Row) => void): Promise<{ problems: TableProblem[]; merges: Merge[] }>;
}

/** A cell's visible text, on one line. Empty if there is no such column. */
export function cellAt({ cells }: Row, index: number | undefined): string {
  const cell = index === undefined ? '' : (cells[index] ?? '');
  return (/[^ -~]/.test(cell) ? withoutMarks(cell).normalize('NFKC') : cell)
    .replace(/\s+/g, ' ')
    .trim();
}

export function cellsOf(row: Row): string[] {
  return row.cells.map((_, index) => cellAt(row, index));
}

export function columnLetter(index: number): string {
  const last = String.fromCharCode(65 + (index % 26));
  return index < 26 ? last : columnLetter(Math.floor(index / 26) - 1) + last;
}

/** 0 for "A7", 27 for "AB7". */
export function columnIndex(reference: string): number {
  let count = 0;
  for (let at = 0; reference.charCodeAt(at) >= 65; at++) {
    count = count * 26 + reference.charCodeAt(at) - 64;
  }
  return count - 1;
}
