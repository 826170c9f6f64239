import * as z from 'zod';
import { byId, done, pageOf, pageQuery, route } from './contract';
import { groupDigits } from './digits';
import { cents, day, id, instant, text } from './fields';
import { rate, rateKind, wrvus } from './pay';

/** `rejected` is the operator's decision that an entry is not to be paid. */
export const entryStatus = z.enum(['submitted', 'confirmed', 'disputed', 'rejected']);
export type EntryStatus = z.infer<typeof entryStatus>;

/** Why an entry is doubtful. It is allowed, but confirming all leaves it out. */
export const entryWarning = z.enum(['repeat', 'unscheduled', 'overExpected']);
export type EntryWarning = z.infer<typeof entryWarning>;

export const hoursInADay = 24;
export const maxConfirmedAtOnce = 500;

const badHours = 'Enter hours in quarter steps, such as 8 or 7.25.';

function wholeNumberOf(what: string, max: number): z.ZodOptional<z.ZodNullable<z.ZodInt>> {
  return z
    .int(`Enter a whole number of ${what}.`)
    .min(1, 'Enter at least 1.')
    .max(max, `Enter at most ${groupDigits(max)} ${what} in one entry.`)
    .nullish();
}

export const newEntry = z.object({
  workDate: day,
  /** Left out, the date picks the main, weekend or holiday rate. */
  rateKind: rateKind.nullish(),
  /** Optional where they are not what is billed. */
  hours: z
    .number(badHours)
    .positive('Enter at least 0.25 hours.')
    .max(hoursInADay, `A day has ${hoursInADay} hours. Put the rest on the next day.`)
    .refine((hours) => Number.isInteger(hours * 4), badHours)
    .nullish(),
  reads: wholeNumberOf('reads', 5000),
  shifts: wholeNumberOf('shifts', 12),
  wrvus: wrvus.positive('Enter more than 0 wRVUs.').nullish(),
  note: text(500).optional(),
});
export type NewEntry = z.infer<typeof newEntry>;

export const timesheetEntry = z.object({
  id,
  agreementId: id,
  title: z.string(),
  facilityName: z.string(),
  radiologistName: z.string(),
  /** The radiologist matches the federal exclusion list now. */
  isExcluded: z.boolean().default(false),
  ...rate.shape,
  workDate: day,
  hours: z.number().nullable(),
  reads: z.int().nullable(),
  shifts: z.int().nullable(),
  wrvus: z.number().nullable(),
  /** Whichever of those its rate bills. */
  quantity: z.number(),
  /** What was logged, where the operator confirmed less. */
  claimedQuantity: z.number().nullable(),
  valueCents: cents,
  note: z.string(),
  status: entryStatus,
  /** Rises with each correction. */
  version: z.int(),
  disputeReason: z.string().nullable(),
  /** Why the operator confirmed or rejected it. */
  decisionReason: z.string().nullable(),
  warnings: z.array(entryWarning),
  /** The operator's reason for rejecting an earlier entry of this day and rate, or part of it. */
  earlierRejection: z.string().nullable(),
  invoice: z.object({ id, number: z.string() }).nullable(),
  /** Still open seven days after its month ended. */
  isFlagged: z.boolean(),
  /** Still open thirty days after its month ended, and seven after it was submitted. */
  isWithOperator: z.boolean(),
  submittedAt: instant,
  confirmedAt: instant.nullable(),
});
export type TimesheetEntry = z.infer<typeof timesheetEntry>;

export const shownEntry = timesheetEntry.pick({
  workDate: true,
  rateKind: true,
  rateUnit: true,
  quantity: true,
  hours: true,
  note: true,
  status: true,
  disputeReason: true,
});
export type ShownEntry = z.infer<typeof shownEntry>;

const badVersion = "Use the entry's version, unchanged.";
const version = z.int32(badVersion);
/** With a version, the write is refused if the entry was corrected after it was shown. */
const asShown = z.object({ version: version.optional() });
const missingReason = 'Give a reason.';
export const withReason = asShown.extend({
  reason: text(500, missingReason).min(1, missingReason),
});
export type WithReason = z.infer<typeof withReason>;

const decision = withReason.extend({
  outcome: z.enum(['confirm', 'reject'], 'Use confirm or reject.'),
  /** Confirms only this much of it. */
  quantity: z.number('Enter a number.').positive('To pay none of it, reject the entry.').optional(),
});
export type Decision = z.infer<typeof decision>;

export const workMonth = z
  .string()
  .regex(/^20\d\d-(0[1-9]|1[0-2])$/, 'Write the month as YYYY-MM.');

const monthTotal = z.object({
  month: z.string(),
  rateKind: rate.shape.rateKind,
  confirmedQuantity: z.number(),
  /** Submitted or disputed. */
  openQuantity: z.number(),
});
export type MonthTotal = z.infer<typeof monthTotal>;

const entryWrite = { method: 'POST', params: byId, response: timesheetEntry } as const;
const entryList = { method: 'GET', query: pageQuery, response: pageOf(timesheetEntry) } as const;

export const timesheetRoutes = {
  add: route({
    ...entryWrite,
    path: '/agreements/:id/timesheet-entries',
    summary: 'Submits a day of work on a signed agreement',
    access: ['radiologist'],
    body: newEntry,
  }),
  list: route({
    ...entryList,
    path: '/agreements/:id/timesheet-entries',
    summary: "An agreement's entries, latest work first",
    access: ['radiologist', 'facility'],
    params: byId,
    query: pageQuery.extend({
      month: workMonth.optional(),
      /** Only those on this line of an invoice. */
      lineId: id.optional(),
    }),
  }),
  months: route({
    method: 'GET',
    path: '/agreements/:id/timesheet-months',
    summary: "An agreement's confirmed and open work at each rate in each month, latest first",
    access: ['radiologist', 'facility'],
    params: byId,
    response: z.object({ months: z.array(monthTotal) }),
  }),
  listOpen: route({
    ...entryList,
    path: '/timesheet-entries',
    summary:
      'Entries in the given open status, oldest work first: ' +
      "the caller's own, or for an operator all that are thirty days overdue",
    access: ['radiologist', 'facility', 'operator'],
    query: pageQuery.extend({
      status: entryStatus
        .extract(['submitted', 'disputed'], 'Use submitted or disputed.')
        .optional(),
    }),
  }),
  correct: route({
    ...entryWrite,
    method: 'PUT',
    path: '/timesheet-entries/:id',
    summary: 'Corrects an open entry and submits it again',
    access: ['radiologist'],
    body: newEntry,
    shown: shownEntry,
  }),
  remove: route({
    method: 'DELETE',
    path: '/timesheet-entries/:id',
    summary: 'Deletes an open entry',
    access: ['radiologist'],
    params: byId,
    shown: shownEntry,
    response: done,
  }),
  confirm: route({
    ...entryWrite,
    path: '/timesheet-entries/:id/confirm',
    summary: 'Confirms a submitted or disputed entry',
    access: ['facility'],
    body: asShown,
    shown: shownEntry,
  }),
  unconfirm: route({
    ...entryWrite,
    path: '/timesheet-entries/:id/unconfirm',
    summary: "Takes the facility's confirmation back, until the entry is invoiced",
    access: ['facility'],
    shown: shownEntry,
  }),
  confirmAll: route({
    method: 'POST',
    path: '/timesheet-entries/confirm',
    summary:
      'Confirms those of the named entries that are still submitted at the named version and have no warning',
    access: ['facility'],
    body: z.object({
      entries: z
        .array(z.object({ id, version }), 'List the entries.')
        .min(1, 'List the entries.')
        .max(maxConfirmedAtOnce, `Confirm at most ${maxConfirmedAtOnce} entries at once.`),
      /** Also takes those whose only warning is `overExpected`. */
      acceptOverExpected: z.boolean('Use true or false.').optional(),
    }),
    response: z.object({ confirmed: z.int(), skipped: z.int() }),
  }),
  dispute: route({
    ...entryWrite,
    path: '/timesheet-entries/:id/dispute',
    summary: 'Disputes a submitted entry, which keeps it off invoices',
    access: ['facility'],
    body: withReason,
    shown: shownEntry,
  }),
  decide: route({
    ...entryWrite,
    path: '/timesheet-entries/:id/decision',
    summary: 'Confirms all or part of an entry that has gone to the operator, or rejects it',
    access: ['operator'],
    body: decision,
    shown: shownEntry,
  }),
};
