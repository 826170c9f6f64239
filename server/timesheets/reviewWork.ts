import { and, asc, eq, inArray } from 'drizzle-orm';
import { formatQuantityOf } from '@/helpers/format/rateKinds';
import { describeEntry, formatEntryCount } from '@/helpers/format/timesheets';
import { partProblem, quantityFieldOf } from '@/helpers/rules/entryErrors';
import { goesWithAll } from '@/helpers/rules/entryWarnings';
import { entryTransitions } from '@/helpers/rules/timesheets';
import { errorIn } from '@/helpers/rules/workErrors';
import type { Rate } from '@/types/pay';
import type { Decision, WithReason } from '@/types/timesheets';
import { sides } from '@/types/vocabulary';
import type { FacilityMember, Operator } from '../platform/actor';
import { audit } from '../platform/audit';
import type { Context } from '../platform/context';
import { notify, type Notice } from '../platform/notify';
import { involves } from '../platform/ownership';
import { refused, requireValid } from '../platform/problems';
import {
  lockEntryFor,
  moveEntry,
  selectEntries,
  toViews,
  type EntryRow,
  type EntryView,
} from './entries';
import { noticeAbout, refreshBothSides } from './notices';
import { timesheetEntries } from './tables';

export async function confirmEntry(
  ctx: Context,
  member: FacilityMember,
  id: string,
  shownVersion?: number,
): Promise<EntryView> {
  const locked = await lockEntryFor(ctx, member, id, 'confirm', shownVersion);
  const entry = await moveEntry(ctx, locked, 'confirm', { decisionReason: null });
  const body = `${entry.facilityName} confirmed ${describeEntry(entry)}.`;
  await notify(ctx, noticeAbout(entry, 'radiologist', 'Work confirmed', body));
  await refreshBothSides(ctx, entry);
  return entry;
}

function oneNoticePerAgreement(confirmed: EntryView[]): Notice[] {
  const byAgreement = new Map(confirmed.map((entry) => [entry.agreementId, entry]));
  return [...byAgreement.values()].map((entry) => {
    const { length } = confirmed.filter(({ agreementId }) => agreementId === entry.agreementId);
    const body = `${entry.facilityName} confirmed ${formatEntryCount(length)}.`;
    return noticeAbout(entry, 'radiologist', 'Work confirmed', body);
  });
}

/** Skips any entry that is marked, or was corrected, disputed or deleted after it was shown. */
export async function confirmEntries(
  ctx: Context,
  member: FacilityMember,
  shown: { id: string; version: number }[],
  acceptOverExpected = false,
): Promise<{ confirmed: number; skipped: number }> {
  const shownVersions = new Map(shown.map(({ id, version }) => [id, version]));
  const isWaiting = and(
    inArray(timesheetEntries.id, [...shownVersions.keys()]),
    involves(timesheetEntries, member),
    eq(timesheetEntries.status, 'submitted'),
  );
  const submitted = await selectEntries(ctx.db, isWaiting)
    // In one order, so that two colleagues doing this at once cannot deadlock.
    .orderBy(asc(timesheetEntries.position))
    .for('no key update', { of: timesheetEntries });
  const confirmed = (await toViews(ctx, submitted)).filter(
    ({ id, version, warnings }) =>
      shownVersions.get(id) === version && goesWithAll(warnings, acceptOverExpected),
  );
  const ids = confirmed.map(({ id }) => id);
  await ctx.db
    .update(timesheetEntries)
    .set({ status: entryTransitions.confirm.to, confirmedAt: ctx.clock.now() })
    .where(inArray(timesheetEntries.id, ids));

  await audit(ctx, {
    actorId: member.userId,
    action: 'timesheet entries confirmed',
    subjectId: member.facilityId,
    details: { entryIds: ids.join(' ') },
  });
  await notify(ctx, ...oneNoticePerAgreement(confirmed));
  return { confirmed: ids.length, skipped: shownVersions.size - ids.length };
}

/** Takes a locked entry that the caller knows to be on no invoice. */
export async function takeConfirmationBack(ctx: Context, locked: EntryRow): Promise<EntryView> {
  if (locked.decisionReason !== null) {
    throw refused('The operator confirmed this entry, so the facility cannot take that back.');
  }
  const entry = await moveEntry(ctx, locked, 'unconfirm');
  const body = `${entry.facilityName} took back its confirmation of ${describeEntry(entry)}. The entry waits for them again.`;
  await notify(ctx, noticeAbout(entry, 'radiologist', 'Confirmation taken back', body));
  await refreshBothSides(ctx, entry);
  return entry;
}

export async function disputeEntry(
  ctx: Context,
  member: FacilityMember,
  id: string,
  { reason, version }: WithReason,
): Promise<EntryView> {
  const locked = await lockEntryFor(ctx, member, id, 'dispute', version);
  const entry = await moveEntry(ctx, locked, 'dispute', { disputeReason: reason });
  const body = `${entry.facilityName} disputed ${describeEntry(entry)}. Read why, then correct or delete it.`;
  await notify(ctx, noticeAbout(entry, 'radiologist', 'Entry disputed', body));
  await refreshBothSides(ctx, entry);
  return entry;
}

function partOf(entry: EntryRow & Rate, { outcome, quantity }: Decision): Partial<EntryRow> {
  if (quantity === undefined || quantity === entry.quantity) return {};
  const problem =
    outcome === 'reject'
      ? 'A rejection is of the whole entry. To pay part of it, confirm that part.'
      : partProblem(entry, quantity);
  requireValid(errorIn('quantity', problem));
  return {
    quantity,
    claimedQuantity: entry.claimedQuantity ?? entry.quantity,
    hours: entry.shifts ? null : entry.hours,
    [quantityFieldOf(entry.rateUnit)]: quantity,
  };
}

export async function decideEntry(
  ctx: Context,
  operator: Operator,
  id: string,
  decision: Decision,
): Promise<EntryView> {
  const { outcome, reason, version } = decision;
  const locked = await lockEntryFor(ctx, operator, id, outcome, version);
  if (locked.escalatesAt > ctx.clock.now()) {
    throw refused(
      'This entry is for its two sides to settle until 30 days after its month ends, and 7 after it was submitted.',
    );
  }
  const entry = await moveEntry(ctx, locked, outcome, {
    ...partOf(locked, decision),
    decisionReason: reason,
  });
  const result = outcome === 'confirm' ? 'will be billed and paid' : 'will not be billed or paid';
  const part = entry.quantity < locked.quantity ? `${formatQuantityOf(entry)} of ` : '';
  const body = `The operator decided that ${part}the entry of ${describeEntry(locked)} ${result}.`;
  await notify(ctx, ...sides.map((to) => noticeAbout(entry, to, 'Entry decided', body)));
  return entry;
}
