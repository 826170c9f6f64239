import { and, eq, ne, sql } from 'drizzle-orm';
import { formatDay } from '@/helpers/format/dates';
import { formatCount } from '@/helpers/format/money';
import { describeEntry } from '@/helpers/format/timesheets';
import {
  billedQuantity,
  entryDeadlines,
  entryErrors,
  noTimesheetBecause,
} from '@/helpers/rules/timesheets';
import { errorIn } from '@/helpers/rules/workErrors';
import type { Day } from '@/types/fields';
import { hoursInADay, type NewEntry } from '@/types/timesheets';
import { readAgreement } from '../agreements/agreements';
import type { Radiologist } from '../platform/actor';
import { endOfDayIn, todayIn } from '../platform/clock';
import type { Context } from '../platform/context';
import { only } from '../platform/database';
import { lockName } from '../platform/lockName';
import { notify } from '../platform/notify';
import { refused, requireValid } from '../platform/problems';
import { counting, statement, type Given } from '../platform/statement';
import { lockEntryFor, moveEntry, readEntry, type EntryView } from './entries';
import { noticeAbout, refreshBothSides } from './notices';
import { timesheetEntries } from './tables';

const sumHours = statement(
  (
    db,
    { userId, workDate, replacedId }: Given<{ userId: string; workDate: Day; replacedId?: string }>,
  ) =>
    db
      .select({ logged: sql`coalesce(sum(${timesheetEntries.hours}), 0)`.mapWith(Number) })
      .from(timesheetEntries)
      .where(
        and(
          eq(timesheetEntries.radiologistId, userId),
          eq(timesheetEntries.workDate, workDate),
          ne(timesheetEntries.status, 'rejected'),
          replacedId && ne(timesheetEntries.id, replacedId),
        ),
      ),
);

async function requireRoomInDay(
  ctx: Context,
  { userId }: Radiologist,
  { workDate, hours }: NewEntry,
  replacedId?: string,
): Promise<void> {
  const [, sums] = await Promise.all([
    // The sum spans rows that may not exist yet, so no row lock or constraint could hold it.
    lockName(ctx, { name: `hours of ${userId} on ${workDate}` }),
    sumHours(ctx, { userId, workDate, replacedId }),
  ]);
  const { logged } = only(sums);
  requireValid(
    errorIn(
      'hours',
      logged + hours > hoursInADay &&
        `You have already logged ${formatCount(logged, 'hour')} on ${formatDay(workDate)}, across all your agreements. A day has ${hoursInADay}.`,
    ),
  );
}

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
  await requireRoomInDay(ctx, radiologist, input, replacedId);

  const { flagAfter, escalateAfter } = entryDeadlines(input.workDate);
  return {
    agreementId,
    facilityId: agreement.facilityId,
    radiologistId: agreement.radiologistId,
    workDate: input.workDate,
    hours: input.hours,
    reads: input.reads ?? null,
    shifts: input.shifts ?? null,
    quantity: billedQuantity(input, agreement.rateUnit),
    note: input.note ?? '',
    status: 'submitted',
    submittedAt: ctx.clock.now(),
    flagsAt: endOfDayIn(flagAfter, timeZone),
    escalatesAt: endOfDayIn(escalateAfter, timeZone),
  };
}

const insertEntry = statement((db, row: Given<typeof timesheetEntries.$inferInsert>) =>
  db.insert(timesheetEntries).values(row).returning({ id: timesheetEntries.id }),
);

const countWaiting = counting(timesheetEntries, ({ agreementId }: Given<{ agreementId: string }>) =>
  and(eq(timesheetEntries.agreementId, agreementId), eq(timesheetEntries.status, 'submitted')),
);

export async function addEntry(
  ctx: Context,
  radiologist: Radiologist,
  agreementId: string,
  input: NewEntry,
): Promise<EntryView> {
  const values = await checkedEntry(ctx, radiologist, agreementId, input);
  const { id } = only(await insertEntry(ctx, values));
  const [entry, waiting] = await Promise.all([
    readEntry(ctx, id),
    countWaiting(ctx, { agreementId }),
  ]);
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
