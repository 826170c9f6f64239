import { stringify } from 'csv-stringify/sync';

/** As a spreadsheet reads a number. */
export const dollars = (cents: number): string => (cents / 100).toFixed(2);

/** Opens in Excel with its accents, and with users' text never taken for a formula. */
export function writeCsv(columns: string[], rows: unknown[][]): string {
  return stringify(rows, {
    header: true,
    columns,
    bom: true,
    escape_formulas: true,
    record_delimiter: 'windows',
    quoted_match: /[\r\n]/,
  });
}
