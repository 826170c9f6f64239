import { isDate } from '../cells/writtenDates';
import { damaged } from '../file/Refusal';
import { cellAt, type Merge, type Row } from '../file/rows';
import { maxColumns, maxRotaCells } from '../limits';

/**
 * Copies a merged cell's text to the cells that it covers, so that a name merged over a week does
 * not leave four days looking open. Titles and a week block's dates stay in their one cell.
 */
export function spreadMerges(rows: Row[], merges: Merge[]): void {
  const places = new Map(rows.map(({ number }, at) => [number, at]));
  let allowance = maxRotaCells;
  for (const { top, bottom, left, right } of merges) {
    const from = places.get(top) ?? -1;
    const first = rows[from];
    if (!first || first.cells.filter(Boolean).length < 2) continue;
    const text = cellAt(first, left);
    const last = isDate(text) ? left : Math.max(left, Math.min(right, maxColumns - 1));
    for (let at = from, row = rows[at]; text && row && row.number <= bottom; row = rows[++at]) {
      // Only merges that overlap can cover more cells than there are.
      allowance -= last - left + 1;
      if (allowance < 0) throw damaged();
      while (row.cells.length <= last) row.cells.push('');
      row.cells.fill(text, left, last + 1);
    }
  }
}
