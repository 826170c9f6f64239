import { and, eq, getTableColumns, inArray, type SQL } from 'drizzle-orm';
import { monthOf } from '@/helpers/calendar/days';
import type { Marks } from '@/helpers/rules/entryWarnings';
import { chargeFor } from '@/helpers/rules/fees';
import { rateOf } from '@/helpers/rules/pay';
import { entryTransitions, openStatuses, type EntryAction } from '@/helpers/rules/timesheets';
import { allows } from '@/helpers/rules/transitions';
import type { Rate } from '@/types/pay';
import type { EntryStatus, TimesheetEntry } from '@/types/timesheets';
import { isExcluded } from '../agreements/agreements';
import { agreements } from '../agreements/tables';
import type { Operator, Party } from '../platform/actor';
import type { Context } from '../platform/context';
import { only, type Queryable } from '../platform/database';
import { involves } from '../platform/ownership';
import { changedMeanwhile, found } from '../platform/problems';
import { readLedgers } from './ledgers';
import { timesheetEntries } from './tables';

export type EntryRow = typeof timesheetEntries.$inferSelect;
export type EntryView = EntryRow & TimesheetEntry;

export const isOpen = inArray(timesheetEntries.status, [...openStatuses]);

const { title, facilityName, radiologistName, rateCents, rateUnit, otherRates } = agreements;
const viewColumns = {
  ...getTableColumns(timesheetEntries),
  ...{ title, facilityName, radiologistName, rateCents, rateUnit, otherRates, isExcluded },
};
const withItsAgreement = eq(agreements.id, timesheetEntries.agreementId);

/** Entries with what they need from their agreements. `toViews` completes them. */
// oxlint-disable-next-line typescript/explicit-function-return-type -- Drizzle derives the row type.
export function selectEntries(db: Queryable, where: SQL | undefined) {
  return db
    .select(viewColumns)
    .from(timesheetEntries)
    .innerJoin(agreements, withItsAgreement)
    .where(where);
}

type Selected = Awaited<ReturnType<typeof selectEntries>>;

/** Billing comes later, so `invoice` is left for `views/timesheetEntries` to fill in. */
export async function toViews(ctx: Context, rows: Selected): Promise<EntryView[]> {
  const now = ctx.clock.now();
  const ledgers = await readLedgers(
    ctx,
    rows.map(({ agreementId, workDate }) => ({ agreementId, month: monthOf(workDate) })),
  );
  const marks = new Map<string, Marks>(
    ledgers.flatMap(({ entries }) => entries.map((entry) => [entry.id, entry] as const)),
  );
  return rows.map((row) => {
    const isStillOpen = allows(entryTransitions.confirm, row.status);
    const rate = rateOf(row, row.rateKind);
    const { warnings = [], earlierRejection = null } = marks.get(row.id) ?? {};
    return Object.assign(row, rate, {
      valueCents: chargeFor(rate.rateCents, row.quantity).workCents,
      isFlagged: isStillOpen && row.flagsAt <= now,
      isWithOperator: isStillOpen && row.escalatesAt <= now,
      warnings,
      earlierRejection,
      invoice: null,
    });
  });
}

export async function readEntry(ctx: Context, id: string): Promise<EntryView> {
  return only(await toViews(ctx, await selectEntries(ctx.db, eq(timesheetEntries.id, id))));
}

const standings: Record<EntryStatus, string> = {
  submitted: 'This entry is waiting for the facility.',
  confirmed: 'This entry has been confirmed. It cannot change unless the facility takes that back.',
  disputed: 'This entry is already disputed.',
  rejected: 'The operator has decided that this entry is not paid.',
};

export async function lockEntry(
  ctx: Context,
  actor: Party | Operator,
  id: string,
): Promise<EntryRow & Rate> {
  const isTheirs = actor.role === 'operator' ? undefined : involves(timesheetEntries, actor);
  const isIt = and(eq(timesheetEntries.id, id), isTheirs);
  const rows = await selectEntries(ctx.db, isIt).for('no key update', { of: timesheetEntries });
  const row = found(rows, 'entry');
  return { ...row, ...rateOf(row, row.rateKind) };
}

/** Locks the caller's entry, if it allows the action and is still the version that they saw. */
export async function lockEntryFor(
  ctx: Context,
  actor: Party | Operator,
  id: string,
  action: EntryAction,
  shownVersion?: number,
): Promise<EntryRow & Rate> {
  const entry = await lockEntry(ctx, actor, id);
  if (!allows(entryTransitions[action], entry.status)) {
    throw changedMeanwhile(standings[entry.status]);
  }
  if (shownVersion !== undefined && shownVersion !== entry.version) {
    throw changedMeanwhile('The radiologist has just corrected this entry. Look at it again.');
  }
  return entry;
}

type Changes = Partial<Omit<EntryRow, 'id' | 'position'>>;

/** Takes an entry that the caller has locked for this action. */
export async function moveEntry(
  ctx: Context,
  { id }: EntryRow,
  action: EntryAction,
  changes: Changes = {},
): Promise<EntryView> {
  const status = entryTransitions[action].to;
  const confirmedAt = action === 'confirm' ? ctx.clock.now() : null;
  await ctx.db
    .update(timesheetEntries)
    .set({ ...changes, status, confirmedAt })
    .where(eq(timesheetEntries.id, id));
  return readEntry(ctx, id);
}
