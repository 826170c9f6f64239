import type { ReactNode } from 'react';
import { sumOf, type Direction, type SortKey } from '@/helpers/rules/sortRows';

export interface Column<Item> {
  heading: string;
  /** The least that it needs, in points. Spare room is shared out in proportion. */
  width: number;
  /** Plain text is set in the table's type. */
  cell: (item: Item) => ReactNode;
  sortBy?: (item: Item) => SortKey;
  /** Called only with every row of the list. */
  total?: (items: Item[]) => ReactNode;
  /** Aligned to the right, and sorted largest first. */
  isNumeric?: boolean;
  /** Left out where the window is too narrow, the last such column first. */
  isOptional?: boolean;
}

export interface TableSpec<Item> {
  /** The first names its row. */
  columns: Column<Item>[];
  /** Makes the first cell a link, and the whole row its target. */
  onOpen?: (item: Item) => void;
}

export interface Sort {
  heading: string;
  direction: Direction;
}

/** Null when even the columns that cannot be left out need more room. */
export function columnsThatFit<Item>(columns: Column<Item>[], room: number): Column<Item>[] | null {
  if (sumOf(columns, ({ width }) => width) <= room) return columns;
  const spare = columns.findLast(({ isOptional }) => isOptional);
  return spare
    ? columnsThatFit(
        columns.filter((column) => column !== spare),
        room,
      )
    : null;
}

/** A heading sorts one way, then the other, then gives the list its own order back. */
export function nextSort(
  sort: Sort | null,
  { heading, isNumeric }: Pick<Column<never>, 'heading' | 'isNumeric'>,
): Sort | null {
  const first = isNumeric ? 'descending' : 'ascending';
  if (sort?.heading !== heading) return { heading, direction: first };
  return sort.direction === first
    ? { heading, direction: isNumeric ? 'ascending' : 'descending' }
    : null;
}
