import { sql } from 'drizzle-orm';
import { boolean, index, numeric, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import type { OfferStatus } from '@/types/offers';
import { facilities, users } from '../accounts/tables';
import { applications } from '../applications/tables';
import {
  instant,
  offeredPayColumns,
  position,
  primaryId,
  scheduleColumns,
} from '../platform/columns';
import { postings } from '../postings/tables';

export const offers = pgTable(
  'offers',
  {
    id: primaryId(),
    position: position(),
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
    sentBy: uuid()
      .notNull()
      .references(() => users.id),
    ...offeredPayColumns(),
    ...scheduleColumns(),
    expectedQuantity: numeric({ mode: 'number' }),
    terms: text().notNull(),
    status: text().$type<OfferStatus>().notNull(),
    isRevision: boolean().notNull().default(false),
    isFreeReplacement: boolean().notNull().default(false),
    /** On a free offer: the facility sent it at the usual fee, before it was owed a replacement. */
    wasSentWithFee: boolean().notNull().default(false),
    declineReason: text(),
    sentAt: instant().notNull(),
    expiresAt: instant().notNull(),
  },
  (table) => {
    const isLive = sql`${table.status} = 'sent'`;
    return [
      uniqueIndex('one_live_offer').on(table.applicationId).where(isLive),
      index('live_offers_by_posting').on(table.postingId).where(isLive),
      index('live_offers_by_expiry').on(table.expiresAt).where(isLive),
      index().on(table.applicationId, table.position),
      index().on(table.facilityId, table.position),
      index().on(table.radiologistId),
    ];
  },
);
