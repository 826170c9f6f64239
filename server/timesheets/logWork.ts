import { and, eq } from 'drizzle-orm';
import { describeEntry } from '@/helpers/format/timesheets';
import { billedQuantity, entryErrors, rateOfEntry } from '@/helpers/rules/entryErrors';
import { entryDeadlines, noTimesheetBecause } from '@/helpers/rules/timesheets';
import { type NewEntry } from '@/types/timesheets';
import { readAgreement } from '../agreements/agreements';
import type { Radiologist } from '../platform/actor';
import { endOfDayIn, todayIn } from '../platform/clock';
import type { Context } from '../platform/context';
import { only } from '../platform/database';
import { notify } from '../platform/notify';
import { refused, requireValid } from '../platform/problems';
import { lockEntryFor, moveEntry, readEntry, type EntryView } from './entries';
import { noticeAbout, refreshBothSides } from './notices';
import { requireRoomInDay } from './roomInDay';
import { timesheetEntries } from './tables';

/** The columns of a submitted entry, once it has passed every check. */
async function checkedEntry(
  ctx: Context,
  radiologist: Radiologist,
  agreementId: string,
  input: NewEntry,
  replacedId?: string,
): Promise<typeof timesheetEntries.$inferInsert> {
  const agreement = await readAgreement(ctx, radiologist, agreementId);
  const { timeZone } = agreement;
  const refusal = noTimesheetBecause(agreement);
  if (refusal) throw refused(refusal);
  requireValid(entryErrors(input, agreement, todayIn(ctx.clock, timeZone)));

  const { flagAfter, escalateAfter } = entryDeadlines(input.workDate);
  const entry = {
    agreementId,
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
    submittedAt: ctx.clock.now(),
    flagsAt: endOfDayIn(flagAfter, timeZone),
    escalatesAt: endOfDayIn(escalateAfter, timeZone),
  };
  await requireRoomInDay(ctx, { ...entry, shiftHours: agreement.shiftHours }, replacedId);
  return entry;
}

export async function addEntry(
  ctx: Context,
  radiologist: Radiologist,
  agreementId: string,
  input: NewEntry,
): Promise<EntryView> {
  const values = await checkedEntry(ctx, radiologist, agreementId, input);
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
  const values = await checkedEntry(ctx, radiologist, before.agreementId, input, id);
  const entry = await moveEntry(ctx, before, 'correct', {
    ...values,
    version: before.version + 1,
    noticeSent: values.flagsAt === before.flagsAt ? before.noticeSent : null,
  });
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
