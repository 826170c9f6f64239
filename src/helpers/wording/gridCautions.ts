import { formatShortDay } from '../format/dates';
import { formatList } from '../format/labels';
import { isUnscheduled } from '../rules/entryWarnings';
import { addQuantities } from '../rules/fees';
import type { GridCell, GridRow, GridTerms } from '../rules/monthDraft';

function hasTooManyStat(cells: GridCell[]): boolean {
  const excess = cells.map(({ logged, quantity }) =>
    logged.rateKind === 'stat' ? quantity : -quantity,
  );
  return cells.some(({ isChanged }) => isChanged) && addQuantities(excess) > 0;
}

const hasChange =
  (test: (cell: GridCell) => boolean) =>
  (cells: GridCell[]): boolean =>
    cells.some((cell) => cell.isChanged && test(cell));

/** What a radiologist may not mean to submit, each with its days. */
export function gridCautions(rows: GridRow[], terms: GridTerms): string[] {
  const cautions = {
    'Not scheduled, so marked for the facility': hasChange(
      ({ logged, quantity }) => quantity > 0 && isUnscheduled(logged, terms),
    ),
    'Less than you submitted before, so the rest is withdrawn': hasChange(
      ({ logged, quantity }) => quantity < logged.quantity,
    ),
    'Adds to work that is disputed': hasChange(
      ({ logged, quantity }) => logged.isDisputed && quantity > logged.quantity,
    ),
    'Logged again after the operator rejected it, so marked for the facility': hasChange(
      ({ logged, quantity }) => logged.hasRejection && quantity > logged.quantity,
    ),
    'Adds to work that is confirmed, so marked for the facility': hasChange(
      ({ logged, quantity }) =>
        !logged.hasRejection && logged.confirmedQuantity > 0 && quantity > logged.quantity,
    ),
    'More STAT reads than reads. Count each under its modality too': hasTooManyStat,
  };
  return Object.entries(cautions).flatMap(([caution, applies]) => {
    const days = rows
      .filter(({ cells }) => applies(cells))
      .map(({ day }) => formatShortDay(day, day));
    return days.length > 0 ? `${caution}: ${formatList(days)}.` : [];
  });
}
