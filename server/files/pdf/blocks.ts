import type { Instant } from '@/types/fields';

export interface Column {
  title: string;
  /** In points, of 504. Columns without one share the rest. */
  width?: number;
  align?: 'left' | 'right';
}

export interface Table {
  columns: Column[];
  /** Each must fit on one page. */
  rows: string[][];
  /** Bold rows at the end. */
  totals?: string[][];
}

export type Block =
  | { heading: string }
  | { text: string }
  | { smallPrint: string }
  /** Kept on one page, with its title. */
  | { facts: [label: string, value: string][]; title?: string }
  | { table: Table };

export interface PdfContent {
  /** Heads the first page, and names the document at the foot of each. Keep it to one line. */
  title: string;
  subtitle?: string;
  /** Fixed by the caller, so that the same content gives the same bytes. */
  createdAt: Instant;
  blocks: Block[];
}
