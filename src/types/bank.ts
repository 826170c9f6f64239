import * as z from 'zod';
import { withoutSeparators } from './accounts';
import { newBankDetails } from './bankDetails';
import { byId, done, pageOf, pageQuery, route } from './contract';
import { cents, day, id, instant } from './fields';
import { payout } from './payouts';

export const bankFile = z.object({
  id,
  name: z.string(),
  createdAt: instant,
  effectiveOn: day,
  payoutCount: z.int(),
  totalCents: cents,
  returnedCount: z.int(),
  downloadedAt: instant.nullable(),
  voidedAt: instant.nullable(),
  canBeVoided: z.boolean(),
  /** When a return or a notice showed that the bank took this file, though it was voided. */
  foundTakenAt: instant.nullable(),
  /** Its deposits of which the operator has yet to say whether they were paid. */
  doubtfulCount: z.int().default(0),
  /** Its payouts that such a void file may have paid already. It cannot be downloaded meanwhile. */
  repeatedCount: z.int().default(0),
});
export type BankFile = z.infer<typeof bankFile>;

export const shownBankFile = bankFile.pick({ downloadedAt: true });
export type ShownBankFile = z.infer<typeof shownBankFile>;

/** `doubtful` is in a void file that the bank took. `duplicate` was paid, and so was another. */
export const depositStatus = z.enum(['sent', 'returned', 'void', 'doubtful', 'duplicate']);
export type DepositStatus = z.infer<typeof depositStatus>;

export const deposit = z.object({
  /** Its trace number. */
  id: z.string(),
  payoutId: id.nullable(),
  radiologistName: z.string(),
  /** As the file spells it. */
  holderName: z.string(),
  periodMonth: z.string().nullable(),
  amountCents: cents,
  accountLast4: z.string(),
  isBusiness: z.boolean(),
  status: depositStatus,
  /** Another deposit has been sent for the same payout. */
  isSentAgain: z.boolean(),
  /** Set if the bank details changed in the week before the file was made, or since. */
  detailsChangedAt: instant.nullable(),
});
export type Deposit = z.infer<typeof deposit>;

export const depositFinding = z
  .object({
    finding: z.enum(['paid', 'notPaid'], 'Use paid or notPaid.'),
    /** Without it, the finding is for each of the file's deposits that is still in doubt. */
    payoutId: id.optional(),
    /** Replaces the opposite finding on that payout's deposit. */
    isCorrection: z.boolean('Use true or false.').optional(),
  })
  .refine(({ payoutId, isCorrection }) => payoutId !== undefined || !isCorrection, {
    path: ['payoutId'],
    error: 'Name the payout whose finding was wrong.',
  });
export type DepositFinding = z.infer<typeof depositFinding>;

export const hold = z.enum(['voidFileTaken', 'returned', 'noBankDetails', 'tooLarge']);
export type Hold = z.infer<typeof hold>;

export const unsentPayout = payout.extend({
  radiologistName: z.string(),
  invoiceId: id,
  /** Why it cannot go into the next file. */
  hold: hold.nullable(),
  /** Where to write to a deleted radiologist whose payout is held. */
  contactEmail: z.string().nullable(),
  /** Only then may the operator enter bank details. */
  isPayeeDeleted: z.boolean(),
  /** The void file that may have paid it. */
  takenFileId: id.nullable(),
  /** Set if the bank details changed in the last week. */
  detailsChangedAt: instant.nullable(),
});
export type UnsentPayout = z.infer<typeof unsentPayout>;

export const payoutView = z.enum(['due', 'held', 'marked'], 'Use due, held or marked.');
export type PayoutView = z.infer<typeof payoutView>;

/** After a restore, the operator marks the payouts that went out since the backup. */
export const restoreCheck = z.object({
  noticedAt: instant,
  /** No bank file is made or downloaded while this is null. */
  checkedAt: instant.nullable(),
  markedCount: z.int(),
  markedCents: cents,
});
export type RestoreCheck = z.infer<typeof restoreCheck>;

export const shownRestoreCheck = restoreCheck.pick({ markedCents: true });
export type ShownRestoreCheck = z.infer<typeof shownRestoreCheck>;

export const restoreCheckResult = z.object({
  /** Of the last deposit that the bank was sent. Needed if any went out since the backup. */
  lastTrace: z
    .string('Enter the trace number.')
    .overwrite(withoutSeparators)
    .regex(/^(\d{15})?$/, 'A trace number has 15 digits.')
    .optional(),
});

export const bankSummary = z.object({
  dueCount: z.int(),
  dueCents: cents,
  heldCount: z.int(),
  /** From a restore until 60 days after its check. */
  restore: restoreCheck.optional(),
});
export type BankSummary = z.infer<typeof bankSummary>;

export const returnOutcome = z.enum([
  'failed',
  'scheduledAgain',
  'paidByAnother',
  'corrected',
  'notCorrected',
  'alreadyImported',
  'unmatched',
]);
export type ReturnOutcome = z.infer<typeof returnOutcome>;

export const returnResult = z.object({
  trace: z.string(),
  code: z.string(),
  outcome: returnOutcome,
  radiologistName: z.string().nullable(),
  amountCents: cents.nullable(),
});
export type ReturnResult = z.infer<typeof returnResult>;

export const returnReport = z.object({
  results: z.array(returnResult),
  /** The void files that this import showed the bank to have taken. */
  takenFiles: z.array(bankFile),
});
export type ReturnReport = z.infer<typeof returnReport>;

export const maxReturnFileLength = 1_000_000;
export const returnFileTooLarge = 'A return file holds at most 1 MB, and this one is larger.';

export const bankRoutes = {
  summary: route({
    method: 'GET',
    path: '/bank/summary',
    summary: 'How many payouts are due for the next bank file, and how many are held',
    access: ['operator'],
    response: bankSummary,
  }),
  listUnsent: route({
    method: 'GET',
    path: '/bank/payouts',
    summary: 'The payouts that are due, held, or marked as sent before a restore',
    access: ['operator'],
    query: pageQuery.extend({ show: payoutView.default('due') }),
    response: pageOf(unsentPayout),
  }),
  markSent: route({
    method: 'POST',
    path: '/bank/payouts/:id/already-sent',
    summary: 'After a restore, marks a payout that went out since the backup was taken',
    access: ['operator'],
    params: byId,
    response: done,
  }),
  unmarkSent: route({
    method: 'DELETE',
    path: '/bank/payouts/:id/already-sent',
    summary: 'Takes back the mark on a payout, which is then owed again',
    access: ['operator'],
    params: byId,
    response: done,
  }),
  finishRestoreCheck: route({
    method: 'POST',
    path: '/bank/restore-check',
    summary: 'Says that every payout sent since the backup is marked, so that bank files resume',
    access: ['operator'],
    body: restoreCheckResult,
    shown: shownRestoreCheck,
    response: done,
  }),
  listFiles: route({
    method: 'GET',
    path: '/bank/files',
    summary: 'The bank files, newest first',
    access: ['operator'],
    query: pageQuery,
    response: pageOf(bankFile),
  }),
  makeFile: route({
    method: 'POST',
    path: '/bank/files',
    summary: 'Puts the payouts that are due into a new NACHA file, and marks them sent',
    access: ['operator'],
    body: z.object({
      /** The sum due, as shown. No file is made if it has changed since. */
      totalCents: cents.optional(),
    }),
    response: bankFile,
  }),
  readFile: route({
    method: 'GET',
    path: '/bank/files/:id',
    summary: 'One bank file',
    access: ['operator'],
    params: byId,
    response: bankFile,
  }),
  listDeposits: route({
    method: 'GET',
    path: '/bank/files/:id/deposits',
    summary: 'Who is in a bank file, last entry first',
    access: ['operator'],
    params: byId,
    query: pageQuery,
    response: pageOf(deposit),
  }),
  recordFinding: route({
    method: 'POST',
    path: '/bank/files/:id/finding',
    summary:
      'Says whether the bank paid the deposits of a void file that it turned out to have taken',
    access: ['operator'],
    params: byId,
    body: depositFinding,
    response: bankFile,
  }),
  download: route({
    method: 'POST',
    path: '/bank/files/:id/download',
    summary: "A file's text, the same each time. Each download is logged",
    access: ['operator'],
    params: byId,
    response: z.object({
      name: z.string(),
      content: z.string(),
      /** Given once the file's date has passed. */
      warning: z.string().optional(),
    }),
  }),
  voidFile: route({
    method: 'POST',
    path: '/bank/files/:id/void',
    summary: 'Voids a file that the bank rejected, and schedules its payouts again',
    access: ['operator'],
    params: byId,
    shown: shownBankFile,
    response: bankFile,
  }),
  importReturns: route({
    method: 'POST',
    path: '/bank/returns',
    summary: "Applies the bank's returns and notices of change. Importing twice does no harm",
    access: ['operator'],
    maxBodyBytes: 2 * maxReturnFileLength,
    body: z.object({
      content: z.string("Send the file's text.").max(maxReturnFileLength, returnFileTooLarge),
    }),
    response: returnReport,
  }),
  setPayeeDetails: route({
    method: 'PUT',
    path: '/bank/payees/:id',
    summary: 'Sets the bank details of a deleted radiologist whose payout is held',
    access: ['operator'],
    params: byId,
    body: newBankDetails,
    response: done,
  }),
};
