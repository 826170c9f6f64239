import { and, eq, inArray } from 'drizzle-orm';
import { monthOf } from '@/helpers/calendar/days';
import { formatCount } from '@/helpers/format/money';
import { kindProblem } from '@/helpers/rules/entryErrors';
import { addQuantities } from '@/helpers/rules/fees';
import { rateOf } from '@/helpers/rules/pay';
import {
  cellKey,
  cellProblem,
  cellsOf,
  emptyCell,
  entryIn,
  nameOfCell,
} from '@/helpers/rules/timesheetCells';
import { entryTransitions } from '@/helpers/rules/timesheets';
import { allows } from '@/helpers/rules/transitions';
import { errorIn } from '@/helpers/rules/workErrors';
import { cellChanges } from '@/helpers/wording/timesheets';
import type { FieldError } from '@/types/contract';
import type { CellChange, CellsSet, TimesheetCell } from '@/types/timesheetMonths';
import { readAgreement } from '../agreements/agreements';
import type { Party, Radiologist } from '../platform/actor';
import { todayIn } from '../platform/clock';
import type { Context } from '../platform/context';
import { notify } from '../platform/notify';
import { invalid, Problem, requireValid } from '../platform/problems';
import { notAsShown } from '../platform/shown';
import type { EntryRow } from './entries';
import { workMonth } from './ledgers';
import { checkedEntry, readLoggableAgreement, type LoggableAgreement } from './logWork';
import { noticeAbout, refreshBothSides } from './notices';
import { lockDay } from './roomInDay';
import { timesheetEntries } from './tables';

export async function readCells(
  ctx: Context,
  party: Party,
  agreementId: string,
  month?: string,
): Promise<TimesheetCell[]> {
  const { timeZone } = await readAgreement(ctx, party, agreementId);
  const isInMonth = eq(workMonth, month ?? monthOf(todayIn(ctx.clock, timeZone)));
  return cellsOf(
    await ctx.db
      .select()
      .from(timesheetEntries)
      .where(and(eq(timesheetEntries.agreementId, agreementId), isInMonth))
      .orderBy(timesheetEntries.workDate, timesheetEntries.position),
  );
}

/** One change of a request, beside what its cell holds now. */
interface Step extends Pick<CellChange, 'quantity' | 'shownQuantity'> {
  cell: TimesheetCell;
  open: EntryRow[];
  errorOf(problem: string | null): FieldError[];
}

function stepsFor(agreement: LoggableAgreement, changes: CellChange[], logged: EntryRow[]): Step[] {
  const taken = new Set<string>();
  return changes.map(({ workDate, rateKind = null, quantity, shownQuantity }, at) => {
    const place = { workDate, rateKind: rateOf(agreement, rateKind).rateKind };
    const key = cellKey(place);
    const errorOf = (problem: string | null): FieldError[] =>
      errorIn(`cells.${at}`, problem && `${nameOfCell(place, agreement)}: ${problem}`);
    requireValid(errorOf(rateKind && kindProblem(rateKind, agreement)));
    if (taken.has(key)) throw invalid(errorOf('Give each day and rate once, as one sum.'));
    taken.add(key);
    const entries = logged.filter((entry) => cellKey(entry) === key);
    const cell = cellsOf(entries)[0] ?? emptyCell(place);
    const open = entries.filter(({ status }) => allows(entryTransitions.correct, status));
    return {
      ...{ quantity, shownQuantity, errorOf, cell },
      open: inOrderOfKeeping(open, quantity < cell.quantity),
    };
  });
}

/**
 * The last is the first to change. A cut answers a dispute before it touches other work, and more
 * work leaves a dispute standing if it can.
 */
function inOrderOfKeeping(open: EntryRow[], isCut: boolean): EntryRow[] {
  const changesFirst = ({ status }: EntryRow): number => Number((status === 'disputed') === isCut);
  return [...open].sort((one, other) => changesFirst(one) - changesFirst(other));
}

/** More work goes to the last of the cell's open entries. Less comes off the last ones first. */
async function take(
  ctx: Context,
  agreement: LoggableAgreement,
  { cell, open, quantity }: Step,
  counts: CellsSet & { resubmitted: number },
): Promise<void> {
  let left = addQuantities([quantity, -cell.confirmedQuantity]);
  if (open.length === 0) {
    const values = await checkedEntry(ctx, agreement, entryIn(cell, left, agreement));
    await ctx.db.insert(timesheetEntries).values(values);
    counts.added++;
  }
  for (const entry of open) {
    const share = entry === open.at(-1) ? left : Math.min(entry.quantity, left);
    left = addQuantities([left, -share]);
    const isIt = eq(timesheetEntries.id, entry.id);
    if (share === 0) {
      await ctx.db.delete(timesheetEntries).where(isIt);
      counts.deleted++;
    } else if (share !== entry.quantity) {
      // The hours given for one number of shifts do not hold for another.
      const kept = { note: entry.note, hours: entry.shifts ? null : entry.hours };
      const input = { ...kept, ...entryIn(cell, share, agreement) };
      const values = await checkedEntry(ctx, agreement, input, entry);
      await ctx.db.update(timesheetEntries).set(values).where(isIt);
      counts.corrected++;
      if (entry.status === 'disputed') counts.resubmitted++;
    }
  }
}

/** Cells are set, not added to, so sending the same month again doubles nothing. */
export async function setCells(
  ctx: Context,
  radiologist: Radiologist,
  agreementId: string,
  changes: CellChange[],
): Promise<CellsSet> {
  const agreement = await readLoggableAgreement(ctx, radiologist, agreementId);
  const days = [...new Set(changes.map(({ workDate }) => workDate))].sort();
  for (const day of days) await lockDay(ctx, radiologist.userId, day);
  const logged = await ctx.db
    .select()
    .from(timesheetEntries)
    .where(
      and(eq(timesheetEntries.agreementId, agreementId), inArray(timesheetEntries.workDate, days)),
    )
    .orderBy(timesheetEntries.position)
    .for('no key update');
  const steps = stepsFor(agreement, changes, logged).filter(
    ({ cell, quantity }) => quantity !== cell.quantity,
  );

  const unseen = cellChanges(
    steps.map(({ cell, shownQuantity }) => ({ ...cell, quantity: shownQuantity ?? cell.quantity })),
    steps.map(({ cell }) => cell),
    agreement,
  );
  if (unseen.length > 0) throw notAsShown(unseen);
  const today = todayIn(ctx.clock, agreement.timeZone);
  requireValid(
    steps.flatMap((step) => step.errorOf(cellProblem(step.cell, step.quantity, agreement, today))),
  );

  const counts = { added: 0, corrected: 0, deleted: 0, resubmitted: 0 };
  // What shrinks goes first, to make room in its day.
  const grows = ({ cell, quantity }: Step): number => Number(quantity > cell.quantity);
  for (const step of steps.sort((one, other) => grows(one) - grows(other))) {
    await take(ctx, agreement, step, counts).catch((error: unknown) => {
      const cause = error instanceof Problem && error.errors?.[0];
      throw cause ? invalid(step.errorOf(cause.message)) : error;
    });
  }

  if (counts.added + counts.corrected > 0) {
    const { size } = new Set(steps.map(({ cell }) => cell.workDate));
    const disputed = formatCount(counts.resubmitted, 'disputed entry', 'disputed entries');
    const also = counts.resubmitted > 0 ? `, and resubmitted ${disputed}` : '';
    const body = `${agreement.radiologistName} logged work on ${formatCount(size, 'day')}${also}.`;
    await notify(
      ctx,
      noticeAbout({ ...agreement, agreementId }, 'facility', 'Work to confirm', body),
    );
  }
  await refreshBothSides(ctx, agreement);
  return counts;
}
