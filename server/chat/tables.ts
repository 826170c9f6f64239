import { pgTable, uuid } from 'drizzle-orm/pg-core';
import { applications } from '../applications/tables';
import { instant, primaryId } from '../platform/columns';

export const conversations = pgTable('conversations', {
  id: primaryId(),
  applicationId: uuid()
    .notNull()
    .unique()
    .references(() => applications.id),
  lastMessageAt: instant().notNull(),
});
