import { sql, type Column, type SQL } from 'drizzle-orm';
import {
  date,
  index,
  integer,
  numeric,
  pgTable,
  text,
  uniqueIndex,
  uuid,
  type AnyPgColumn,
} from 'drizzle-orm/pg-core';
import type { InvoiceKind, InvoiceStatus } from '@/types/invoices';
import type { RateKind, RateUnit } from '@/types/vocabulary';
import { facilities, users } from '../accounts/tables';
import { agreements } from '../agreements/tables';
import { cents, instant, position, primaryId } from '../platform/columns';
import { timesheetEntries } from '../timesheets/tables';

/** Holds its own copy of all that it prints. Only its standing changes once it is issued. */
/** Lacks its PDF, or is still to be paid and was neither mailed nor bounced. */
export function isUndelivered(
  table: Record<'pdfRef' | 'status' | 'mailedAt' | 'refusedEmail', Column>,
): SQL {
  return sql`(${table.pdfRef} is null or (${table.status} = 'open' and ${table.mailedAt} is null and ${table.refusedEmail} is null))`;
}

export const invoices = pgTable(
  'invoices',
  {
    id: primaryId(),
    position: position(),
    /** Ends the number of an invoice issued after a restore, when positions come round again. */
    series: text(),
    facilityId: uuid()
      .notNull()
      .references(() => facilities.id),
    facilityName: text().notNull(),
    /** These three are null on what release 1.0.0 issued. */
    facilityAddress: text(),
    issuerName: text(),
    issuerAddress: text(),
    poNumber: text(),
    /** The void invoice that this one reissues. */
    replacesId: uuid().references((): AnyPgColumn => invoices.id),
    kind: text().$type<InvoiceKind>().notNull(),
    periodMonth: text(),
    lineTotalCents: cents().notNull(),
    feeCents: cents().notNull(),
    issuedOn: date().notNull(),
    dueOn: date().notNull(),
    paymentInstructions: text().notNull(),
    pdfRef: uuid(),
    mailedAt: instant(),
    /** The billing contact that the mail server refused for good. */
    refusedEmail: text(),
    status: text().$type<InvoiceStatus>().notNull(),
    paidOn: date(),
    voidReason: text(),
    remindedOn: date(),
    /** Set while a cancelled placement waits for the operator. */
    underReviewSince: instant(),
  },
  (table) => [
    index().on(table.facilityId, table.position),
    index().on(table.status, table.position),
    uniqueIndex('one_invoice_per_close')
      .on(table.facilityId, table.periodMonth, table.issuedOn)
      .where(sql`${table.replacesId} is null`),
    uniqueIndex('one_reissue').on(table.replacesId),
    index('open_invoices')
      .on(table.facilityId)
      .where(sql`${table.status} = 'open'`),
    index('undelivered_invoices').on(table.position).where(isUndelivered(table)),
    index('bounced_invoices')
      .on(table.position)
      .where(sql`${table.refusedEmail} is not null`),
    index('invoices_under_review')
      .on(table.position)
      .where(sql`${table.underReviewSince} is not null`),
  ],
);

export const invoiceLines = pgTable(
  'invoice_lines',
  {
    id: primaryId(),
    position: position(),
    invoiceId: uuid()
      .notNull()
      .references(() => invoices.id),
    agreementId: uuid()
      .notNull()
      .references(() => agreements.id),
    radiologistId: uuid()
      .notNull()
      .references(() => users.id),
    radiologistName: text().notNull(),
    title: text().notNull(),
    site: text(),
    workMonth: text(),
    workDays: date().array().notNull().default([]),
    quantity: numeric({ mode: 'number' }).notNull(),
    rateKind: text().$type<RateKind>(),
    rateCents: integer().notNull(),
    rateUnit: text().$type<RateUnit>().notNull(),
    offerFeeCents: integer().notNull(),
    lineTotalCents: cents().notNull(),
    feeCents: cents().notNull(),
  },
  (table) => [
    index().on(table.invoiceId),
    index().on(table.radiologistId, table.position),
    uniqueIndex('one_placement_line')
      .on(table.agreementId)
      .where(sql`${table.workMonth} is null`),
  ],
);

/** The key is what keeps an entry from being billed twice. */
export const billedEntries = pgTable('billed_entries', {
  entryId: uuid()
    .primaryKey()
    .references(() => timesheetEntries.id),
  lineId: uuid()
    .notNull()
    .references(() => invoiceLines.id),
});

/** How far each facility's months are closed, so that an idle sweep never reads a timesheet. */
export const monthCloses = pgTable('month_closes', {
  facilityId: uuid()
    .primaryKey()
    .references(() => facilities.id),
  /** The day of its latest close. Release 1.0.0 stored the last closed month instead. */
  closedThrough: text().notNull(),
});
