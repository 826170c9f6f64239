import { groupDigits } from '@/types/digits';
import type { Day } from '@/types/fields';
import type { Rota, RotaOptions, RotaSheet } from '@/types/tables';
import { openingRows } from './cells/columns';
import { isDate } from './cells/writtenDates';
import { readTable } from './file/readTable';
import { Refusal } from './file/Refusal';
import type { Row, Sheet } from './file/rows';
import { askForLess, maxRotaCells, rotaLimits } from './limits';
import { hasDatesAcross, slotsAcross } from './rota/datesAcross';
import { slotsDown } from './rota/datesDown';
import { openShifts } from './rota/openShifts';
import { findRotaLayout } from './rota/rotaColumns';
import { spreadMerges } from './rota/spreadMerges';

function blank(): RotaSheet {
  return {
    shifts: [],
    months: [],
    problems: [],
    leftOut: [],
    columns: [],
    layoutKey: null,
    dateOrder: null,
    layout: null,
    openBy: null,
  };
}

function interpretRows(rows: Row[], sheet: Sheet, today: Day, options: RotaOptions): RotaSheet {
  if (hasDatesAcross(rows.slice(0, openingRows))) {
    return {
      ...blank(),
      ...openShifts(slotsAcross(rows), today, options.dateOrder),
      layout: 'blocks',
    };
  }
  const layout = findRotaLayout(rows, options);
  const { columns, layoutKey } = layout;
  const found = slotsDown(rows, layout, sheet);
  if (!columns.some(({ role }) => role === 'day') && !found.slots.some(({ day }) => isDate(day))) {
    const message =
      'No column of dates was found. Choose the one that holds the day of each shift.';
    return { ...blank(), columns, layoutKey, problems: [{ row: null, message }] };
  }
  // Without headings, nothing tells a colleague's name from a shift's, or an open shift from a covered one.
  if (!layout.header && layout.corrected.length === 0 && columns.length > 1) {
    const message = 'This table has no headings. Choose what its columns hold.';
    return { ...blank(), columns, layoutKey, problems: [{ row: null, message }] };
  }
  return {
    ...openShifts(found, today, options.dateOrder),
    columns,
    layoutKey,
    layout: columns.some(({ role }) => role === 'shift') ? 'grid' : 'list',
  };
}

async function interpret(sheet: Sheet, today: Day, options: RotaOptions): Promise<RotaSheet> {
  const rows: Row[] = [];
  let width = 0;
  const read = await sheet.read((row) => {
    width = Math.max(width, row.cells.findLastIndex(Boolean) + 1);
    if (rows.push(row) * width > maxRotaCells) {
      throw new Refusal(`This table has over ${groupDigits(maxRotaCells)} cells. ${askForLess}`);
    }
  });
  spreadMerges(rows, read.merges);

  const rota = interpretRows(rows, sheet, today, options);
  const problems = [...read.problems, ...rota.problems];
  if (
    rota.shifts.length === 0 &&
    problems.length === 0 &&
    rota.leftOut.every(({ reason }) => reason === 'notData')
  ) {
    problems.push({ row: null, message: 'No shifts were found. Check the sheet and its columns.' });
  }
  return { ...rota, problems };
}

/** Finds the open shifts in a practice's schedule: a list, a grid or week blocks. */
export function readRota(
  bytes: Uint8Array | ArrayBuffer,
  today: Day,
  options: RotaOptions = {},
): Promise<Rota> {
  return readTable(bytes, options, {
    limits: rotaLimits,
    blank,
    interpret: (sheet) => interpret(sheet, today, options),
    hasResult: ({ shifts }) => shifts.length > 0,
  });
}
