import {
  index,
  integer,
  json,
  jsonb,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import type { DeliveryChannel } from '@/types/notifications';
import { instant, position, primaryId } from './columns';
import type { QueueName } from './jobs';

/** Facts about the database itself, such as whether it is a demo. */
export const installation = pgTable('installation', {
  key: text().primaryKey(),
  value: text().notNull(),
});

export const idempotencyRecords = pgTable(
  'idempotency_records',
  {
    userId: uuid().notNull(),
    key: text().notNull(),
    requestHash: text().notNull(),
    reply: json(),
    /** The ids, addresses and names in the reply, by which a deletion finds it. */
    mentions: text().array(),
    createdAt: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.key] }),
    index().on(table.createdAt),
    index().using('gin', table.mentions),
  ],
);

export const auditEntries = pgTable(
  'audit_entries',
  {
    position: position().primaryKey(),
    at: instant().notNull(),
    actorId: uuid(),
    action: text().notNull(),
    subjectId: text(),
    details: jsonb(),
  },
  (table) => [index().on(table.subjectId)],
);

export const rateLimitWindows = pgTable('rate_limit_windows', {
  key: text().primaryKey(),
  count: integer().notNull(),
  endsAt: instant().notNull(),
});

/** Each way in which mail, push or storage has failed since the operator last cleared it. */
export const deliveryFaults = pgTable(
  'delivery_faults',
  {
    id: primaryId(),
    channel: text().$type<DeliveryChannel>().notNull(),
    cause: text().notNull(),
    count: integer().notNull(),
    firstAt: instant().notNull(),
    lastAt: instant().notNull(),
  },
  (table) => [unique().on(table.channel, table.cause)],
);

/** Jobs that ran out of tries. Each stays until it is done, retried or dismissed. */
export const failedJobs = pgTable('failed_jobs', {
  id: primaryId(),
  position: position().unique(),
  queue: text().$type<QueueName>().notNull(),
  name: text().notNull(),
  data: jsonb().notNull(),
  key: text().unique(),
  cause: text().notNull(),
  failedAt: instant().notNull(),
});
