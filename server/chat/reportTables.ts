import { sql } from 'drizzle-orm';
import { bigint, index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import type { ReportStatus } from '@/types/reports';
import type { Side } from '@/types/vocabulary';
import { facilities, users } from '../accounts/tables';
import { instant, primaryId } from '../platform/columns';
import { conversations } from './tables';

/** Between the two, not in one conversation, or a new application would get round it. */
export const blocks = pgTable(
  'blocks',
  {
    facilityId: uuid()
      .notNull()
      .references(() => facilities.id),
    radiologistId: uuid()
      .notNull()
      .references(() => users.id),
    /** Who alone can lift it. */
    blocker: text().$type<Side | 'operator'>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.facilityId, table.radiologistId, table.blocker] })],
);

export const reports = pgTable(
  'reports',
  {
    id: primaryId(),
    position: bigint({ mode: 'number' }).generatedByDefaultAsIdentity(),
    conversationId: uuid()
      .notNull()
      .references(() => conversations.id),
    /** The operator reads the thread up to here, and no further. */
    lastSequence: integer().notNull(),
    reporterSide: text().$type<Side>().notNull(),
    reason: text().notNull(),
    status: text().$type<ReportStatus>().notNull().default('open'),
    decisionReason: text(),
    createdAt: instant().notNull(),
  },
  (table) => [
    index().on(table.conversationId),
    index('open_reports')
      .on(table.position)
      .where(sql`${table.status} = 'open'`),
  ],
);
