import { bigint, boolean, index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import type { Topic } from '@/types/topics';
import { sessions, users } from '../accounts/tables';
import { instant } from '../platform/columns';

/** A topic without a row is on for both. */
export const notificationPreferences = pgTable(
  'notification_preferences',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id),
    topic: text().$type<Topic>().notNull(),
    byPush: boolean().notNull().default(true),
    byEmail: boolean().notNull().default(true),
  },
  (table) => [primaryKey({ columns: [table.userId, table.topic] })],
);

/** A phone gets pushes only for as long as it is signed in. */
export const pushTokens = pgTable('push_tokens', {
  token: text().primaryKey(),
  sessionId: uuid()
    .notNull()
    .unique()
    .references(() => sessions.id, { onDelete: 'cascade' }),
});

export const pushTickets = pgTable(
  'push_tickets',
  {
    id: text().primaryKey(),
    token: text()
      .notNull()
      .references(() => pushTokens.token, { onDelete: 'cascade' }),
    sentAt: instant().notNull(),
  },
  (table) => [index().on(table.sentAt), index().on(table.token)],
);

/** One row: how far job alerts have got, and when the next are due. */
export const jobAlertProgress = pgTable('job_alert_progress', {
  isOnlyRow: boolean().primaryKey().default(true),
  lastPublishOrder: bigint({ mode: 'number' }).notNull(),
  nextAt: instant().notNull(),
  /** Set while a day's alerts are being made: they are about the jobs published after this one. */
  roundAfterOrder: bigint({ mode: 'number' }),
  /** The last radiologist, by id, whom that round has matched. */
  roundReachedId: uuid(),
});
