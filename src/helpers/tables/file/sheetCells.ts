import { groupDigits } from '@/types/digits';
import { askForLess, maxColumns } from '../limits';
import { numberText, type NumberKind } from './numberFormats';
import { damaged, Refusal } from './Refusal';
import { columnIndex, type Merge, type Row } from './rows';
import type { ReadPart, XmlListener } from './xmlParts';

/** What a workbook's sheets share. */
export interface Lookups {
  strings: string[];
  kinds: NumberKind[];
  epochDays: number;
}

export function tooWide(): Refusal {
  return new Refusal(`This table has over ${groupDigits(maxColumns)} columns. ${askForLess}`);
}

/** Gathers a cell's value from its runs of text, without its formula or pronunciation guide. */
function valueGatherer(): {
  open(tag: string): void;
  text(text: string): void;
  close(tag: string): void;
  take(): string;
} {
  let value = '';
  let isInValue = false;
  let isInGuide = false;
  return {
    open(tag) {
      if (tag === 'rPh') isInGuide = true;
      isInValue = (tag === 'v' || tag === 't') && !isInGuide;
    },
    text(text) {
      if (isInValue) value += text;
    },
    close(tag) {
      if (tag === 'rPh') isInGuide = false;
      isInValue = false;
    },
    take() {
      const taken = value;
      value = '';
      return taken.includes('_x')
        ? taken.replace(/_x([\dA-F]{4})_/g, (_, code: string) =>
            String.fromCharCode(parseInt(code, 16)),
          )
        : taken;
    },
  };
}

export async function readSharedStrings(readPart: ReadPart, path: string): Promise<string[]> {
  const strings: string[] = [];
  const value = valueGatherer();
  await readPart(path, {
    ...value,
    close: (tag) => (tag === 'si' ? strings.push(value.take()) : value.close(tag)),
  });
  return strings;
}

function mergeOf(range: string): Merge {
  const [from = '', to = from] = range.split(':');
  const rowOf = (reference: string): number => Number(reference.replace(/\D/g, ''));
  return { top: rowOf(from), bottom: rowOf(to), left: columnIndex(from), right: columnIndex(to) };
}

function cellText(lookups: Lookups, stored: string, type = 'n', style = '0'): string {
  if (type === 's') return lookups.strings[Number(stored)] ?? '';
  if (type === 'b') return stored === '1' ? 'TRUE' : 'FALSE';
  if (type !== 'n') return stored;
  return numberText(stored, lookups.kinds[Number(style)] ?? 'number', lookups.epochDays);
}

export function sheetListener(
  lookups: Lookups,
  onRow: (row: Row) => void,
  onMerge: (merge: Merge) => void,
): XmlListener {
  const value = valueGatherer();
  let row: Row = { number: 0, cells: [] };
  let cell: Record<string, string> = {};
  let column = -1;

  function put(stored = '', type?: string, style?: string): void {
    if (stored === '') return;
    if (column < 0) throw damaged();
    if (column >= maxColumns) throw tooWide();
    while (row.cells.length < column) row.cells.push('');
    row.cells[column] = cellText(lookups, stored, type, style);
  }

  return {
    open(tag, attributes) {
      if (tag === 'c') {
        cell = attributes();
        column = cell.r ? columnIndex(cell.r) : column + 1;
      } else if (tag === 'row') {
        row = { number: Number(attributes().r) || row.number + 1, cells: [] };
        column = -1;
      } else if (tag === 'mergeCell') onMerge(mergeOf(attributes().ref ?? ''));
      else value.open(tag);
    },
    text: value.text,
    // Nearly every cell is written so, and parsing millions of them would take half the time.
    plain: {
      pattern: /<c r="([A-Z]{1,3})\d+"(?: s="(\d+)")?(?: t="([sn])")?><v>([-\d.]+)<\/v><\/c>/g,
      take(match) {
        column = columnIndex(match[1] ?? '');
        put(match[4], match[3], match[2]);
      },
    },
    close(tag) {
      if (tag === 'c') put(value.take(), cell.t, cell.s);
      else if (tag === 'row') onRow(row);
      else value.close(tag);
    },
  };
}
