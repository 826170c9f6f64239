export interface TableLimits {
  megabytes: number;
  /** Of all the parts of a workbook that are read. */
  unpackedMegabytes: number;
  rows: number;
}

export const megabyte = 2 ** 20;
export const maxColumns = 1000;
export const maxRotaCells = 400_000;
export const maxShifts = 5000;
export const maxShiftsInARow = 50;

export const worklistLimits: TableLimits = {
  megabytes: 100,
  unpackedMegabytes: 400,
  rows: 100_000,
};
export const rotaLimits: TableLimits = { megabytes: 5, unpackedMegabytes: 50, rows: 20_000 };

export const askForLess = 'Export fewer days or columns, and try again.';

/** A screen can ask this of a picked file before it loads the bytes. */
export function sizeProblem(byteCount: number, { megabytes }: TableLimits): string | null {
  return byteCount > megabytes * megabyte
    ? `This file is over ${megabytes} MB. ${askForLess}`
    : null;
}
