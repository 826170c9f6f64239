import { sql } from 'drizzle-orm';
import {
  bigint,
  check,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import type { HiringStep } from '@/types/hiringSteps';
import type { Side } from '@/types/vocabulary';
import { users } from '../accounts/tables';
import { applications } from '../applications/tables';
import { instant, primaryId } from '../platform/columns';

export const conversations = pgTable(
  'conversations',
  {
    id: primaryId(),
    /** Drawn anew with each entry, so that the list pages by latest activity. */
    position: bigint({ mode: 'number' }).generatedByDefaultAsIdentity(),
    applicationId: uuid()
      .notNull()
      .unique()
      .references(() => applications.id),
    /** The application's, repeated so that one index gives a facility's list in order. */
    facilityId: uuid().notNull(),
    lastSequence: integer().notNull().default(0),
    lastMessageAt: instant().notNull(),
    facilityToldAt: instant(),
    radiologistToldAt: instant(),
    /** The side that has unread messages newer than its last notice. */
    untoldSide: text().$type<Side>(),
  },
  (table) => [
    index().on(table.facilityId, table.position),
    index()
      .on(table.untoldSide)
      .where(sql`${table.untoldSide} is not null`),
  ],
);

/** A row is a message, or else a hiring step. */
export const threadEntries = pgTable(
  'thread_entries',
  {
    id: primaryId(),
    conversationId: uuid()
      .notNull()
      .references(() => conversations.id),
    sequence: integer().notNull(),
    sentAt: instant().notNull(),
    step: text().$type<HiringStep>(),
    senderId: uuid().references(() => users.id),
    senderSide: text().$type<Side>(),
    clientId: uuid(),
    body: text().notNull().default(''),
    attachmentRef: uuid(),
  },
  (table) => [
    unique('one_entry_per_sequence').on(table.conversationId, table.sequence),
    // Counts what is unread without reading the table, or the hiring steps.
    index('messages_in_order')
      .on(table.conversationId, table.sequence, table.senderSide)
      .where(sql`${table.senderSide} is not null`),
    unique('one_message_per_client_id').on(table.senderId, table.clientId),
    check(
      'messages_have_a_sender',
      sql`num_nonnulls(${table.senderId}, ${table.senderSide}, ${table.clientId}) = case when ${table.step} is null then 3 else 0 end`,
    ),
  ],
);

export const readMarks = pgTable(
  'read_marks',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id),
    conversationId: uuid()
      .notNull()
      .references(() => conversations.id),
    sequence: integer().notNull(),
    /** The other side's latest message since this person joined, so that what is unread is found directly. */
    latestForThem: integer().notNull().default(0),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.conversationId] }),
    index('unread_threads')
      .on(table.userId)
      .where(sql`${table.latestForThem} > ${table.sequence}`),
  ],
);
