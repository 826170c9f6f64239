import { sql, type Column, type SQL } from 'drizzle-orm';
import { boolean, check, date, index, numeric, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { agreement, type AgreementStatus } from '@/types/agreements';
import type { JobType, Modality, Side } from '@/types/vocabulary';
import { facilities, users } from '../accounts/tables';
import { applications } from '../applications/tables';
import { offers } from '../offers/tables';
import {
  instant,
  offeredPayColumns,
  placeColumns,
  position,
  primaryId,
  scheduleColumns,
} from '../platform/columns';
import { storedJson } from '../platform/storedJson';
import { postings } from '../postings/tables';

/** One number to sort and page by: what waits for this side's signature first, then the newest. */
export function placeInList(
  table: Record<'status' | 'position' | `${Side}SignedAt`, Column>,
  side: Side,
): SQL {
  const urgency = sql`case ${table.status}
    when 'awaitingSignatures' then 2 + (${table[`${side}SignedAt`]} is null)::int
    when 'signed' then 1 else 0 end`;
  return sql`((${urgency}) * 1000000000000 + ${table.position})`;
}

/** Holds its own copy of the names and terms, so that later edits cannot alter a contract. */
export function lacksPdf(table: Record<'status' | 'pdfRef', Column>): SQL {
  return sql`${table.pdfRef} is null and ${table.status} in ('signed', 'ended')`;
}

export const agreements = pgTable(
  'agreements',
  {
    id: primaryId(),
    position: position(),
    offerId: uuid()
      .notNull()
      .unique()
      .references(() => offers.id),
    applicationId: uuid()
      .notNull()
      .references(() => applications.id),
    postingId: uuid()
      .notNull()
      .references(() => postings.id),
    facilityId: uuid()
      .notNull()
      .references(() => facilities.id),
    radiologistId: uuid()
      .notNull()
      .references(() => users.id),
    facilityName: text().notNull(),
    radiologistName: text().notNull(),
    /** The company through which the radiologist is paid. Empty if there is none. */
    companyName: text().notNull().default(''),
    title: text().notNull(),
    type: text().$type<JobType>().notNull(),
    ...offeredPayColumns(),
    modalities: text().array().$type<Modality[]>().notNull().default([]),
    shiftHours: numeric({ mode: 'number' }),
    ...scheduleColumns(),
    ...placeColumns(),
    expectedQuantity: numeric({ mode: 'number' }),
    terms: text().notNull(),
    clauses: storedJson(agreement.shape.clauses).notNull(),
    consent: text().notNull(),
    termsHash: text().notNull(),
    status: text().$type<AgreementStatus>().notNull(),
    facilitySignerId: uuid().references(() => users.id),
    facilitySignature: text(),
    facilitySignedAt: instant(),
    radiologistSignature: text(),
    radiologistSignedAt: instant(),
    pdfRef: uuid(),
    /** When whoever has not signed is next reminded. Null once there is no one to remind. */
    remindAt: instant(),
    closedOn: date(),
    closedBy: text().$type<Side>(),
    closeReason: text(),
    isReleased: boolean().notNull().default(false),
    createdAt: instant().notNull(),
  },
  (table) => [
    index('agreements_by_facility').on(table.facilityId, placeInList(table, 'facility')),
    index().on(table.radiologistId, table.position),
    index().on(table.applicationId),
    index().on(table.postingId),
    index('agreements_to_sign')
      .on(table.facilityId)
      .where(sql`${table.status} = 'awaitingSignatures'`),
    index('agreements_without_pdf').on(table.id).where(lacksPdf(table)),
    index('agreements_to_remind')
      .on(table.remindAt)
      .where(sql`${table.remindAt} is not null`),
    check(
      'signed_by_both_sides',
      sql`(${table.status} in ('signed', 'ended')) = (${table.facilitySignedAt} is not null and ${table.radiologistSignedAt} is not null)`,
    ),
  ],
);
