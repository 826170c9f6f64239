import { customType, index, pgTable, uuid } from 'drizzle-orm/pg-core';
import { postingForm, type PostingForm } from '@/types/postingDrafts';
import { withNewFields } from '@/types/stored';
import { facilities, users } from '../accounts/tables';
import { instant } from '../platform/columns';

const storedForm = customType<{ data: PostingForm; driverData: unknown }>({
  dataType: () => 'jsonb',
  toDriver: (form) => JSON.stringify(form),
  fromDriver: (form) => withNewFields(postingForm, form) as PostingForm,
});

/** Forms as they were typed. Nothing in them has been checked against a posting's rules. */
export const postingDrafts = pgTable(
  'posting_drafts',
  {
    id: uuid().primaryKey(),
    facilityId: uuid()
      .notNull()
      .references(() => facilities.id),
    form: storedForm().notNull(),
    version: uuid().notNull(),
    savedBy: uuid().references(() => users.id),
    savedAt: instant().notNull(),
  },
  (table) => [index().on(table.facilityId), index().on(table.savedBy)],
);
