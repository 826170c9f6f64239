import { pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { users } from '../../accounts/tables';
import { files } from '../../files/tables';

/** The company through which a radiologist is paid, for those who have one. */
export const payeeCompanies = pgTable('payee_companies', {
  userId: uuid()
    .primaryKey()
    .references(() => users.id),
  companyName: text().notNull(),
});

/** A company is another taxpayer than its owner, so each name has its own form. */
export const taxForms = pgTable(
  'tax_forms',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id),
    /** Empty for their own name. */
    companyName: text().notNull(),
    fileRef: uuid()
      .notNull()
      .references(() => files.id),
  },
  (table) => [primaryKey({ columns: [table.userId, table.companyName] })],
);
