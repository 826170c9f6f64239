import { sql } from 'drizzle-orm';
import { date, index, integer, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import type { DepositStatus } from '@/types/bank';
import type { PayoutStatus } from '@/types/payouts';
import { users } from '../accounts/tables';
import { agreements } from '../agreements/tables';
import { cents, instant, position, primaryId } from '../platform/columns';
import { invoiceLines, invoices } from './tables';

export const bankFiles = pgTable(
  'bank_files',
  {
    id: primaryId(),
    position: position(),
    createdAt: instant().notNull(),
    createdOn: date().notNull(),
    modifier: text().notNull(),
    effectiveOn: date().notNull(),
    payoutCount: integer().notNull(),
    totalCents: cents().notNull(),
    sealedContent: text().notNull(),
    downloadedAt: instant(),
    voidedAt: instant(),
    /** When the bank's answer showed that it had taken this file, though it was voided. */
    foundTakenAt: instant(),
  },
  (table) => [uniqueIndex('one_file_per_modifier').on(table.createdOn, table.modifier)],
);

export const payouts = pgTable(
  'payouts',
  {
    id: primaryId(),
    position: position(),
    lineId: uuid()
      .notNull()
      .unique()
      .references(() => invoiceLines.id),
    invoiceId: uuid()
      .notNull()
      .references(() => invoices.id),
    radiologistId: uuid()
      .notNull()
      .references(() => users.id),
    agreementId: uuid()
      .notNull()
      .references(() => agreements.id),
    periodMonth: text().notNull(),
    amountCents: cents().notNull(),
    status: text().$type<PayoutStatus>().notNull(),
    /** These three describe the latest deposit, and are null while the payout is scheduled. */
    effectiveOn: date(),
    accountLast4: text(),
    returnCode: text(),
  },
  (table) => [
    index().on(table.position),
    index().on(table.invoiceId),
    index().on(table.radiologistId, table.position),
    index('unsent_payouts')
      .on(table.status, table.position)
      .where(sql`${table.status} <> 'sent'`),
  ],
);

/** One entry of a bank file. A payout has another only after this one was returned or voided. */
export const deposits = pgTable(
  'deposits',
  {
    /** The last seven digits of the trace, which are never used twice. */
    serial: integer().primaryKey(),
    trace: text().notNull().unique(),
    fileId: uuid()
      .notNull()
      .references(() => bankFiles.id),
    payoutId: uuid().references(() => payouts.id),
    status: text().$type<DepositStatus>().notNull(),
    /** The radiologist's company when the file was made. Empty for their own name. */
    companyName: text().notNull().default(''),
    changeCodes: text().array().notNull().default([]),
  },
  (table) => [
    index().on(table.fileId),
    index().on(table.payoutId),
    index('doubtful_deposits')
      .on(table.payoutId)
      .where(sql`${table.status} = 'doubtful'`),
    uniqueIndex('one_live_deposit')
      .on(table.payoutId)
      .where(sql`${table.status} = 'sent'`),
  ],
);

/** Each time that the database was found to be a restored one. */
export const restores = pgTable('restores', {
  id: primaryId(),
  position: position(),
  noticedAt: instant().notNull(),
  invoiceSeries: text().notNull(),
  /** These two are set when the operator has compared the payouts with the bank's records. */
  checkedAt: instant(),
  tracesResumeAfter: integer(),
});

/** A deposit whose file was lost in a restore, and which the operator says was sent. */
export const markedDeposits = pgTable(
  'marked_deposits',
  {
    id: primaryId(),
    payoutId: uuid()
      .notNull()
      .references(() => payouts.id),
    markedAt: instant().notNull(),
    /** Why the payout had failed, if it had, so that undoing the mark holds it again. */
    earlierReturnCode: text(),
    /** Its trace is learned only if it comes back. */
    returnedTrace: text().unique(),
  },
  (table) => [index().on(table.payoutId)],
);
