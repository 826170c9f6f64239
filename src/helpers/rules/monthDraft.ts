import type { Agreement } from '@/types/agreements';
import type { Day } from '@/types/fields';
import type { TimesheetCell } from '@/types/timesheetMonths';
import { monthOf, plusDays } from '../calendar/days';
import { countedBy } from './cover';
import { timedHours } from './dailyHours';
import { rateOfEntry, type EntryTerms } from './entryErrors';
import { includedIn, loggableRates, readTypedHours } from './entryForm';
import { assumedPerDay, type PricedWork } from './estimate';
import { addQuantities } from './fees';
import type { Portion } from './pay';
import { isWorkDay, workDays } from './schedule';
import { cellKey, cellProblem, emptyCell } from './timesheetCells';
import { lastLoggableDay } from './timesheets';
import { readTypedNumber } from './typedNumber';

/** What is typed in a timesheet's grid and not yet submitted, by `cellKey`. */
export type GridDraft = Record<string, string>;

export type GridTerms = EntryTerms & PricedWork & Pick<Agreement, 'type'>;

export interface GridCell {
  key: string;
  logged: TimesheetCell;
  loggedText: string;
  text: string;
  /** What submitting would make it. While there is a problem, what is logged. */
  quantity: number;
  isChanged: boolean;
  problem: string | null;
}

export interface GridRow {
  day: Day;
  /** One for each of `loggableRates`. */
  cells: GridCell[];
}

export function monthsIn(draft: GridDraft): string[] {
  return [...new Set(Object.keys(draft).map(monthOf))].sort();
}

export function without(draft: GridDraft, keys: string[]): GridDraft {
  const dropped = new Set(keys);
  return Object.fromEntries(Object.entries(draft).filter(([key]) => !dropped.has(key)));
}

export function withoutMonth(draft: GridDraft, month: string): GridDraft {
  return Object.fromEntries(Object.entries(draft).filter(([key]) => monthOf(key) !== month));
}

/** As in the single entry's form, extra wRVUs are typed as the day's total. */
function readCell(logged: TimesheetCell, draft: GridDraft, terms: GridTerms, today: Day): GridCell {
  const key = cellKey(logged);
  const included = includedIn(terms, logged.rateKind);
  const loggedText = logged.quantity > 0 ? String(addQuantities([logged.quantity, included])) : '';
  const text = draft[key] ?? loggedText;
  const read = rateOfEntry(logged, terms).rateUnit === 'hour' ? readTypedHours : readTypedNumber;
  const typed = Math.max(0, addQuantities([read(text) ?? 0, -included]));
  const isChanged = typed !== logged.quantity;
  const problem = Number.isNaN(typed)
    ? 'Enter a number.'
    : isChanged
      ? cellProblem(logged, typed, terms, today)
      : null;
  return {
    key,
    logged,
    loggedText,
    text,
    isChanged,
    problem,
    quantity: problem ? logged.quantity : typed,
  };
}

/** A row for each day of the month on which work can be logged. */
export function gridOf(
  terms: GridTerms,
  today: Day,
  month: string,
  cells: TimesheetCell[],
  draft: GridDraft,
): GridRow[] {
  const logged = new Map(cells.map((cell) => [cellKey(cell), cell]));
  const rates = loggableRates(terms);
  return Array.from({ length: 31 }, (_, at) => plusDays(`${month}-01`, at))
    .filter(
      (day) =>
        monthOf(day) === month && day >= terms.startOn && day <= lastLoggableDay(terms, today),
    )
    .map((day) => ({
      day,
      cells: rates.map(({ rateKind }) => {
        const place = { workDate: day, rateKind };
        return readCell(logged.get(cellKey(place)) ?? emptyCell(place), draft, terms, today);
      }),
    }));
}

export function portionsIn(cells: GridCell[], terms: GridTerms): Portion[] {
  return cells.map(({ logged, quantity }) => ({
    rateKind: rateOfEntry(logged, terms).rateKind,
    month: monthOf(logged.workDate),
    quantity,
  }));
}

function scheduledHours(terms: GridTerms): number | null {
  const dayCount = workDays(terms)?.length;
  const evenShare =
    dayCount && terms.expectedQuantity
      ? Math.floor((terms.expectedQuantity * 4) / dayCount) / 4
      : null;
  return (
    timedHours(terms) ??
    terms.shiftHours ??
    evenShare ??
    assumedPerDay({ ...terms, studiesPerDay: null })
  );
}

/** A shift, or a day's hours, on each scheduled day that is still empty and was not rejected. */
export function scheduledWork(rows: GridRow[], terms: GridTerms): GridDraft {
  const perDay =
    terms.rateUnit === 'shift' ? 1 : terms.rateUnit === 'hour' && scheduledHours(terms);
  if (!perDay || countedBy(terms) === 'whole') return {};
  return Object.fromEntries(
    rows.flatMap(({ day, cells: [main] }) =>
      main?.text === '' && !main.logged.hasRejection && isWorkDay(terms, day)
        ? [[main.key, String(perDay)]]
        : [],
    ),
  );
}
