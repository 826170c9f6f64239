import { readFileSync } from 'node:fs';
import { parse } from 'csv-parse/sync';
import { zipSync } from 'fflate';
import writeExcelFile from 'write-excel-file/node';

type Rows = string[][];

export const bytesOf = (...lines: string[]) => new Uint8Array(Buffer.from(lines.join('\n')));

export const caseRows = (name: string): Rows => parse(readFileSync(`__tests__/cases/${name}.csv`));

export function textOf(rows: Rows, delimiter = ',', newline = '\n') {
  const quoted = (cell: string) =>
    cell.includes(delimiter) || /["\n]/.test(cell) ? `"${cell.replaceAll('"', '""')}"` : cell;
  return rows.map((row) => row.map(quoted).join(delimiter)).join(newline) + newline;
}

/** As a spreadsheet takes what is typed: numbers, dates and times stop being text. */
function typedCell(text: string) {
  if (/^\$?(0|[1-9][\d,]*)(\.\d+)?$/.test(text)) {
    return { value: Number(text.replace(/[$,]/g, '')), format: '#,##0.00 "USD"' };
  }
  const [, month, date, year, hour, minute, half] =
    /^(?:(\d+)\/(\d+)\/(\d{4}))? ?(?:(\d+):(\d\d) ([ap])m)?$/i.exec(text) ?? [];
  const time = hour ? ((+hour % 12) + (/p/i.test(half!) ? 12 : 0) + +minute! / 60) / 24 : 0;
  const day = new Date(Date.UTC(+year!, +month! - 1, +date!));
  if (day.getUTCMonth() === +month! - 1) {
    return { value: +day / 86_400_000 + 25_569 + time, format: 'm/d/yyyy h:mm' };
  }
  return hour && !year ? { value: time, format: 'h:mm AM/PM' } : text || null;
}

export async function workbookOf(
  sheets: Record<string, any[][]>,
  cellOf: (cell: any) => any = typedCell,
) {
  const data = Object.entries(sheets).map(([sheet, rows]) => ({
    sheet,
    data: rows.map((row) => row.map(cellOf)),
  }));
  return new Uint8Array(await writeExcelFile(data).toBuffer());
}

/** A workbook from its XML, for what the writer above would never write. */
export function rawWorkbook(sheet: string | Uint8Array, others: Record<string, string> = {}) {
  const related = (kind: string) =>
    `<Relationship Id="${kind}" Type="http://schemas.openxmlformats.org/officeDocument/2006/relationships/${kind}" Target="/xl/${kind}.xml"/>`;
  const parts = {
    'xl/workbook.xml':
      '<workbook><sheets><sheet name="Sheet1" r:id="worksheet"/></sheets></workbook>',
    'xl/_rels/workbook.xml.rels': `<Relationships>${['worksheet', 'styles', 'sharedStrings'].map(related).join('')}</Relationships>`,
    'xl/worksheet.xml': sheet,
    ...others,
  };
  return zipSync(
    Object.fromEntries(Object.entries(parts).map(([path, xml]) => [path, Buffer.from(xml)])),
  );
}

export const savedAs: Record<string, (rows: Rows) => Uint8Array | Promise<Uint8Array>> = {
  CSV: (rows) => bytesOf(textOf(rows)),
  'pasted text': (rows) => bytesOf(textOf(rows, '\t').replace(/\n$/, '')),
  semicolons: (rows) => bytesOf(textOf(rows, ';')),
  'a byte-order mark': (rows) => bytesOf(`\ufeff${textOf(rows)}`),
  CRLF: (rows) => bytesOf(textOf(rows, ',', '\r\n')),
  'UTF-16': (rows) => Buffer.from(`\ufeff${textOf(rows, '\t', '\r\n')}`, 'utf16le'),
  XLSX: (rows) => workbookOf({ Sheet1: rows }),
  'XLSX of text': (rows) => workbookOf({ Sheet1: rows }, (text) => text || null),
};
