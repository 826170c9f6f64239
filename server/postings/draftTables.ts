import { index, pgTable, uuid } from 'drizzle-orm/pg-core';
import { postingForm } from '@/types/postingDrafts';
import { facilities, users } from '../accounts/tables';
import { instant } from '../platform/columns';
import { storedJson } from '../platform/storedJson';

/** Forms as they were typed. Nothing in them has been checked against a posting's rules. */
export const postingDrafts = pgTable(
  'posting_drafts',
  {
    id: uuid().primaryKey(),
    facilityId: uuid()
      .notNull()
      .references(() => facilities.id),
    form: storedJson(postingForm).notNull(),
    version: uuid().notNull(),
    savedBy: uuid().references(() => users.id),
    savedAt: instant().notNull(),
  },
  (table) => [index().on(table.facilityId), index().on(table.savedBy)],
);
