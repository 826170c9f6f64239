import { sql } from 'drizzle-orm';
import { boolean, check, date, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import type { RefundCause } from '@/types/ledger';
import { cents, position, primaryId } from '../platform/columns';
import { invoices } from './tables';

/** Each sum that arrived for an invoice. */
export const payments = pgTable(
  'payments',
  {
    id: primaryId(),
    position: position(),
    invoiceId: uuid()
      .notNull()
      .references(() => invoices.id),
    amountCents: cents().notNull(),
    receivedOn: date().notNull(),
    reference: text().notNull(),
  },
  (table) => [
    index().on(table.invoiceId),
    check('payments_are_positive', sql`${table.amountCents} > 0`),
  ],
);

/** The balance of a paid invoice that the platform gave up, out of its fee. */
export const writeOffs = pgTable(
  'write_offs',
  {
    invoiceId: uuid()
      .primaryKey()
      .references(() => invoices.id),
    amountCents: cents().notNull(),
    writtenOffOn: date().notNull(),
    reason: text().notNull(),
  },
  (table) => [check('write_offs_are_positive', sql`${table.amountCents} > 0`)],
);

/** Money that goes back to a facility. It waits for the operator until it has a `sentOn`. */
export const refunds = pgTable(
  'refunds',
  {
    id: primaryId(),
    position: position(),
    invoiceId: uuid()
      .notNull()
      .references(() => invoices.id),
    amountCents: cents().notNull(),
    cause: text().$type<RefundCause>().notNull(),
    /** Release 1.0.0 did not record whether a refund was sent, and a restore can forget it. */
    mayHaveBeenSent: boolean().notNull().default(false),
    sentOn: date(),
    reference: text(),
  },
  (table) => [
    index().on(table.invoiceId),
    index('waiting_refunds')
      .on(table.position)
      .where(sql`${table.sentOn} is null`),
    check('refunds_are_positive', sql`${table.amountCents} > 0`),
  ],
);
