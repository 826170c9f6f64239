import { and, eq, getTableColumns, inArray, type SQL } from 'drizzle-orm';
import { chargeFor } from '@/helpers/rules/fees';
import { rateOf } from '@/helpers/rules/pay';
import { entryTransitions, openStatuses, type EntryAction } from '@/helpers/rules/timesheets';
import { allows } from '@/helpers/rules/transitions';
import type { EntryStatus, TimesheetEntry } from '@/types/timesheets';
import { isExcluded } from '../agreements/agreements';
import { agreements } from '../agreements/tables';
import type { Operator, Party } from '../platform/actor';
import type { Context } from '../platform/context';
import { only, type Queryable } from '../platform/database';
import { involves } from '../platform/ownership';
import { changedMeanwhile, found } from '../platform/problems';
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

export function toViews(
  ctx: Context,
  rows: Awaited<ReturnType<typeof selectEntries>>,
): EntryView[] {
  const now = ctx.clock.now();
  return rows.map((row) => {
    const isStillOpen = allows(entryTransitions.confirm, row.status);
    const rate = rateOf(row, row.rateKind);
    return Object.assign(row, rate, {
      valueCents: chargeFor(rate.rateCents, row.quantity).workCents,
      isFlagged: isStillOpen && row.flagsAt <= now,
      isWithOperator: isStillOpen && row.escalatesAt <= now,
    });
  });
}

export async function readEntry(ctx: Context, id: string): Promise<EntryView> {
  return only(toViews(ctx, await selectEntries(ctx.db, eq(timesheetEntries.id, id))));
}

const standings: Record<EntryStatus, string> = {
  submitted: 'This entry is waiting for the facility.',
  confirmed: 'This entry has been confirmed, and can no longer change.',
  disputed: 'This entry is already disputed.',
  rejected: 'The operator has decided that this entry is not paid.',
};

export async function lockEntry(
  ctx: Context,
  actor: Party | Operator,
  id: string,
): Promise<EntryView> {
  const isTheirs = actor.role === 'operator' ? undefined : involves(timesheetEntries, actor);
  const isIt = and(eq(timesheetEntries.id, id), isTheirs);
  const rows = await selectEntries(ctx.db, isIt).for('no key update', { of: timesheetEntries });
  return found(toViews(ctx, rows), 'entry');
}

/** Locks the caller's entry, if it allows the action and is still the version that they saw. */
export async function lockEntryFor(
  ctx: Context,
  actor: Party | Operator,
  id: string,
  action: EntryAction,
  shownVersion?: number,
): Promise<EntryRow> {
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
