import {
  boolean,
  date,
  index,
  pgTable,
  primaryKey,
  smallint,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import type { ApplicationStatus } from '@/types/applications';
import { facilities, users } from '../accounts/tables';
import { instant, position, primaryId } from '../platform/columns';
import { postings } from '../postings/tables';

export const applications = pgTable(
  'applications',
  {
    id: primaryId(),
    position: position(),
    postingId: uuid()
      .notNull()
      .references(() => postings.id),
    facilityId: uuid()
      .notNull()
      .references(() => facilities.id),
    radiologistId: uuid()
      .notNull()
      .references(() => users.id),
    note: text().notNull(),
    status: text().$type<ApplicationStatus>().notNull(),
    days: date().array(),
    weekdays: smallint().array(),
    isHired: boolean().notNull().default(false),
    createdAt: instant().notNull(),
  },
  (table) => [
    unique('one_application_per_posting').on(table.radiologistId, table.postingId),
    index().on(table.postingId, table.position),
    index().on(table.radiologistId, table.position),
    index().on(table.facilityId, table.position),
  ],
);

/** A facility asks a radiologist to apply to a posting, at most once. */
export const jobInvitations = pgTable(
  'job_invitations',
  {
    postingId: uuid()
      .notNull()
      .references(() => postings.id),
    radiologistId: uuid()
      .notNull()
      .references(() => users.id),
    /** After a repost, their application to the posting that it replaced. */
    fromApplicationId: uuid().references(() => applications.id),
    createdAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.postingId, table.radiologistId] }),
    index().on(table.radiologistId, table.fromApplicationId),
  ],
);
