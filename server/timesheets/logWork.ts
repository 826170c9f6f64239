import { and, eq } from 'drizzle-orm';
import { describeEntry } from '@/helpers/format/timesheets';
import { billedQuantity, entryErrors, rateOfEntry } from '@/helpers/rules/entryErrors';
import { daysToAnswer, entryDeadlines, noTimesheetBecause } from '@/helpers/rules/timesheets';
import { type NewEntry } from '@/types/timesheets';
import { readAgreement } from '../agreements/agreements';
import type { Radiologist } from '../platform/actor';
import { after, endOfDayIn, todayIn } from '../platform/clock';
import type { Context } from '../platform/context';
import { only } from '../platform/database';
import { notify } from '../platform/notify';
import { refused, requireValid } from '../platform/problems';
import { lockEntryFor, moveEntry, readEntry, type EntryRow, type EntryView } from './entries';
import { noticeAbout, refreshBothSides } from './notices';
import { lockDay, requireRoomInDay } from './roomInDay';
import { timesheetEntries } from './tables';

export type LoggableAgreement = Awaited<ReturnType<typeof readAgreement>>;

export async function readLoggableAgreement(
  ctx: Context,
  radiologist: Radiologist,
  id: string,
): Promise<LoggableAgreement> {
  const agreement = await readAgreement(ctx, radiologist, id);
  const refusal = noTimesheetBecause(agreement);
  if (refusal) throw refused(refusal);
  return agreement;
}

/** The columns of a submitted entry, new or corrected, once it has passed every check. */
export async function checkedEntry(
  ctx: Context,
  agreement: LoggableAgreement,
  input: NewEntry,
  replaced?: EntryRow,
): Promise<typeof timesheetEntries.$inferInsert> {
  const { timeZone } = agreement;
  requireValid(entryErrors(input, agreement, todayIn(ctx.clock, timeZone)));

  const { flagAfter, escalateAfter } = entryDeadlines(input.workDate);
  // Repeats are marked in the order of this moment, so it is taken under the day's lock.
  await lockDay(ctx, agreement.radiologistId, input.workDate);
  const submittedAt = ctx.clock.now();
  const byMonth = endOfDayIn(escalateAfter, timeZone);
  const bySubmission = after(submittedAt, { days: daysToAnswer });
  const entry = {
    agreementId: agreement.id,
    facilityId: agreement.facilityId,
    radiologistId: agreement.radiologistId,
    workDate: input.workDate,
    rateKind: rateOfEntry(input, agreement).rateKind,
    hours: input.hours ?? null,
    reads: input.reads ?? null,
    shifts: input.shifts ?? null,
    wrvus: input.wrvus ?? null,
    quantity: billedQuantity(input, agreement),
    note: input.note ?? '',
    status: 'submitted' as const,
    submittedAt,
    flagsAt: endOfDayIn(flagAfter, timeZone),
    escalatesAt: byMonth > bySubmission ? byMonth : bySubmission,
  };
  await requireRoomInDay(ctx, { ...entry, shiftHours: agreement.shiftHours }, replaced?.id);
  if (!replaced) return entry;
  return {
    ...entry,
    version: replaced.version + 1,
    claimedQuantity: null,
    decisionReason: null,
    // It is back with the facility, so the operator is told again if it returns to them.
    noticeSent: replaced.noticeSent && entry.flagsAt === replaced.flagsAt ? 'flag' : null,
  };
}

export async function addEntry(
  ctx: Context,
  radiologist: Radiologist,
  agreementId: string,
  input: NewEntry,
): Promise<EntryView> {
  const agreement = await readLoggableAgreement(ctx, radiologist, agreementId);
  const values = await checkedEntry(ctx, agreement, input);
  const { id } = only(await ctx.db.insert(timesheetEntries).values(values).returning());
  const entry = await readEntry(ctx, id);
  const waiting = await ctx.db.$count(
    timesheetEntries,
    and(eq(timesheetEntries.agreementId, agreementId), eq(timesheetEntries.status, 'submitted')),
  );
  // A week logged in one sitting should be one notice, not seven.
  if (waiting === 1) {
    const body = `${entry.radiologistName} logged ${describeEntry(entry)}.`;
    await notify(ctx, noticeAbout(entry, 'facility', 'Work to confirm', body));
  }
  await refreshBothSides(ctx, entry);
  return entry;
}

export async function correctEntry(
  ctx: Context,
  radiologist: Radiologist,
  id: string,
  input: NewEntry,
): Promise<EntryView> {
  const before = await lockEntryFor(ctx, radiologist, id, 'correct');
  const agreement = await readLoggableAgreement(ctx, radiologist, before.agreementId);
  const values = await checkedEntry(ctx, agreement, input, before);
  const entry = await moveEntry(ctx, before, 'correct', values);
  if (before.status === 'disputed') {
    const body = `${entry.radiologistName} resubmitted a disputed entry as ${describeEntry(entry)}.`;
    await notify(ctx, noticeAbout(entry, 'facility', 'Corrected entry to confirm', body));
  }
  await refreshBothSides(ctx, entry);
  return entry;
}

export async function deleteEntry(
  ctx: Context,
  radiologist: Radiologist,
  id: string,
): Promise<void> {
  const entry = await lockEntryFor(ctx, radiologist, id, 'correct');
  await ctx.db.delete(timesheetEntries).where(eq(timesheetEntries.id, id));
  await refreshBothSides(ctx, entry);
}
