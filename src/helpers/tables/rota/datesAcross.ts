import { mostly } from '../cells/columns';
import { isNotData } from '../cells/otherRows';
import { dateIn, isDate, isWeekdayName } from '../cells/writtenDates';
import { cellAt, cellsOf, type Row } from '../file/rows';
import { roleOfHeading } from './rotaColumns';
import {
  isOpenMark,
  looksLikeShift,
  openMarkIn,
  rateColumns,
  slotsOfPairs,
  type Pair,
  type Slot,
} from './slots';

const aside = /^(notes?|comments?|remarks?|totals?)$/i;

/** The columns in which a row has a date with no time of day. */
function dateColumnsOf(row: Row): number[] {
  return cellsOf(row).flatMap((cell, index) =>
    isDate(cell) && dateIn(cell)?.time === '' ? index : [],
  );
}

/** Whether a row of several dates heads rows that have none. A list's rows each have their own. */
export function hasDatesAcross(opening: Row[]): boolean {
  const lines = opening.map((row) => ({ cells: cellsOf(row), days: dateColumnsOf(row) }));
  const heads = lines.filter(({ cells, days: [first, ...others] }, at) => {
    const [above, below] = [lines[at - 1], lines[at + 1]];
    const isAnEnd = (index: number): boolean =>
      /^end/.test(roleOfHeading(above?.cells[index] ?? '') ?? '');
    const isMostlyDates =
      others.length > 0 && cells.slice(first).filter(Boolean).length < 2 * (others.length + 1);
    return (
      isMostlyDates &&
      !others.some(isAnEnd) &&
      below?.cells.some(isDate) === false &&
      above?.days.length !== others.length + 1
    );
  });
  // A list's title may give its first and last day.
  const strays = lines.filter((line) => line.days.length > 0 && !heads.includes(line));
  return heads.some(({ days }) => days.length > 2) || heads.length > strays.length;
}

interface Block {
  dates: Row;
  starts: number[];
}

/** What stands left of the days: the shift's name and, under their usual headings, its site, hours or rate. */
function labelsOf(
  row: Row,
  { dates }: Block,
  firstDay: number,
): Pick<Pair, 'name' | 'site' | 'start' | 'end' | 'hours' | 'rates'> {
  const labels = cellsOf(row).slice(0, firstDay);
  const roles = labels.map((_, index) => roleOfHeading(cellAt(dates, index)));
  const take = (role: (typeof roles)[number]): string =>
    roles.includes(role) ? labels.splice(roles.indexOf(role), 1, '').join('') : '';
  return {
    site: take('site'),
    start: take('start'),
    end: take('end'),
    hours: take('hours'),
    rates: rateColumns.map(([role, unit]) => ({ text: take(role), unit })),
    name: labels.filter(Boolean).join(' '),
  };
}

/**
 * Blocks under a row of dates. A day has two columns, for who and what; or one, with the shift named
 * at the left or beside the open mark.
 */
export function slotsAcross(rows: Row[]): { slots: Slot[]; otherRows: number[] } {
  const blocks = rows.map((row): Block => ({ dates: row, starts: dateColumnsOf(row) }));
  // A month's first and last weeks are short, so the fullest week says how days are laid out.
  const fullest = blocks.reduce((most, block) =>
    block.starts.length > most.starts.length ? block : most,
  );
  const [firstDay = 0] = fullest.starts;
  const isTwoWide =
    fullest.starts.slice(0, -1).some((start) => !cellAt(fullest.dates, start + 1)) &&
    !fullest.starts.some((start) => fullest.starts.includes(start + 1));

  /** A mistyped date keeps its column, so that it is reported and its shifts go to no other day. */
  function withMistyped({ dates, starts }: Block): Block {
    const isMistyped = (cell: string, index: number): boolean =>
      index >= firstDay &&
      cell !== '' &&
      (index < Math.max(...fullest.starts) || /\d/.test(cell)) &&
      !(isTwoWide && starts.includes(index - 1));
    return {
      dates,
      starts: cellsOf(dates).flatMap((cell, index) =>
        starts.includes(index) || isMistyped(cell, index) ? index : [],
      ),
    };
  }

  const pairs: Pair[] = [];
  const otherRows: number[] = [];
  let block: Block = { dates: { number: 0, cells: [] }, starts: [] };
  for (const next of blocks) {
    const row = next.dates;
    if (
      next.starts.length > 1 ||
      (next.starts.length === 1 && !/^(printed|updated|generated|exported)/i.test(cellAt(row, 0)))
    ) {
      block = withMistyped(next);
      continue;
    }

    const labels = labelsOf(row, block, Math.min(firstDay, ...block.starts));
    const filled = cellsOf(row).filter(Boolean);
    const inDays = cellsOf(row).slice(firstDay).filter(Boolean);
    const isWeekdays = mostly(inDays, isWeekdayName) && !inDays.some(isOpenMark);
    const isLoneShift =
      filled.length === 1 &&
      filled.some((cell) => isOpenMark(cell) || (cell.length < 30 && looksLikeShift(cell)));
    if (isWeekdays || (!isLoneShift && isNotData(row, null))) {
      otherRows.push(row.number);
      continue;
    }

    const { starts, dates } = block;
    for (const start of starts) {
      const place = { ...labels, row: row.number, dayRow: dates.number, day: cellAt(dates, start) };
      const staff = cellAt(row, start);
      const name =
        (isTwoWide && cellAt(row, start + 1)) || labels.name || (openMarkIn(staff)?.rest ?? '');
      pairs.push({ ...place, name, staff, isCertain: !isTwoWide && !labels.name });
    }
    const isUndated = (cell: string, index: number): boolean =>
      (isTwoWide || index >= firstDay) &&
      isOpenMark(cell) &&
      !starts.includes(index) &&
      !aside.test(cellAt(dates, index)) &&
      !(isTwoWide && starts.includes(index - 1));
    for (const staff of cellsOf(row).filter(isUndated))
      pairs.push({ ...labels, row: row.number, day: '', staff, isCertain: true });
  }
  return { slots: slotsOfPairs(pairs), otherRows };
}
