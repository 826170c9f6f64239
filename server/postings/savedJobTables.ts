import { index, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
import { users } from '../accounts/tables';
import { position } from '../platform/columns';
import { postings } from './tables';

export const savedJobs = pgTable(
  'saved_jobs',
  {
    radiologistId: uuid()
      .notNull()
      .references(() => users.id),
    postingId: uuid()
      .notNull()
      .references(() => postings.id, { onDelete: 'cascade' }),
    position: position(),
  },
  (table) => [
    primaryKey({ columns: [table.radiologistId, table.postingId] }),
    index().on(table.radiologistId, table.position),
  ],
);
