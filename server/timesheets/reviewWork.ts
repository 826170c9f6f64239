import { and, asc, eq, inArray } from 'drizzle-orm';
import { describeEntry, formatEntryCount } from '@/helpers/format/timesheets';
import { entryTransitions } from '@/helpers/rules/timesheets';
import type { Decision, WithReason } from '@/types/timesheets';
import { sides } from '@/types/vocabulary';
import type { FacilityMember, Operator } from '../platform/actor';
import { audit } from '../platform/audit';
import type { Context } from '../platform/context';
import { notify, type Notice } from '../platform/notify';
import { involves } from '../platform/ownership';
import { refused } from '../platform/problems';
import { lockEntryFor, moveEntry, selectEntries, toViews, type EntryView } from './entries';
import { noticeAbout, refreshBothSides } from './notices';
import { timesheetEntries } from './tables';

export async function confirmEntry(
  ctx: Context,
  member: FacilityMember,
  id: string,
  shownVersion?: number,
): Promise<EntryView> {
  const locked = await lockEntryFor(ctx, member, id, 'confirm', shownVersion);
  const entry = await moveEntry(ctx, locked, 'confirm');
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

/** Skips any entry that was corrected, disputed or deleted after it was shown. */
export async function confirmEntries(
  ctx: Context,
  member: FacilityMember,
  shown: { id: string; version: number }[],
): Promise<{ confirmed: number; skipped: number }> {
  const shownVersions = new Map(shown.map(({ id, version }) => [id, version]));
  const submitted = await ctx.db
    .select({ id: timesheetEntries.id, version: timesheetEntries.version })
    .from(timesheetEntries)
    .where(
      and(
        inArray(timesheetEntries.id, [...shownVersions.keys()]),
        involves(timesheetEntries, member),
        eq(timesheetEntries.status, 'submitted'),
      ),
    )
    // In one order, so that two colleagues doing this at once cannot deadlock.
    .orderBy(asc(timesheetEntries.position))
    .for('no key update');
  const ids = submitted
    .filter(({ id, version }) => shownVersions.get(id) === version)
    .map(({ id }) => id);
  const isUnchanged = inArray(timesheetEntries.id, ids);
  await ctx.db
    .update(timesheetEntries)
    .set({ status: entryTransitions.confirm.to, confirmedAt: ctx.clock.now() })
    .where(isUnchanged);

  await audit(ctx, {
    actorId: member.userId,
    action: 'timesheet entries confirmed',
    subjectId: member.facilityId,
    details: { entryIds: ids.join(' ') },
  });
  const confirmed = toViews(ctx, await selectEntries(ctx.db, isUnchanged));
  await notify(ctx, ...oneNoticePerAgreement(confirmed));
  return { confirmed: ids.length, skipped: shownVersions.size - ids.length };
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

export async function decideEntry(
  ctx: Context,
  operator: Operator,
  id: string,
  { outcome, reason, version }: Decision,
): Promise<EntryView> {
  const locked = await lockEntryFor(ctx, operator, id, outcome, version);
  if (locked.escalatesAt > ctx.clock.now()) {
    throw refused('This entry is for its two sides to settle until 30 days after its month ends.');
  }
  const entry = await moveEntry(ctx, locked, outcome, { decisionReason: reason });
  const result = outcome === 'confirm' ? 'will be billed and paid' : 'will not be billed or paid';
  const body = `The operator decided that the entry of ${describeEntry(entry)} ${result}.`;
  await notify(ctx, ...sides.map((to) => noticeAbout(entry, to, 'Entry decided', body)));
  return entry;
}
