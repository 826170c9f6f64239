import { index, integer, numeric, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import type { AgreementStatus } from '@/types/agreements';
import type { JobType, RateUnit } from '@/types/vocabulary';
import { facilities, users } from '../accounts/tables';
import { applications } from '../applications/tables';
import { offers } from '../offers/tables';
import { instant, position, primaryId, scheduleColumns } from '../platform/columns';
import { postings } from '../postings/tables';

/** Holds its own copy of the names and terms, so that later edits cannot alter a contract. */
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
    title: text().notNull(),
    type: text().$type<JobType>().notNull(),
    rateCents: integer().notNull(),
    rateUnit: text().$type<RateUnit>().notNull(),
    feeCents: integer().notNull(),
    ...scheduleColumns(),
    expectedQuantity: numeric({ mode: 'number' }),
    terms: text().notNull(),
    status: text().$type<AgreementStatus>().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [
    index().on(table.facilityId, table.position),
    index().on(table.radiologistId, table.position),
    index().on(table.applicationId),
  ],
);
