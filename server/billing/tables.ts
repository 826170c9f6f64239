import { date, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import type { InvoiceKind, InvoiceStatus } from '@/types/invoices';
import { facilities } from '../accounts/tables';
import { agreements } from '../agreements/tables';
import { cents, position, primaryId } from '../platform/columns';

export const invoices = pgTable(
  'invoices',
  {
    id: primaryId(),
    position: position(),
    facilityId: uuid()
      .notNull()
      .references(() => facilities.id),
    kind: text().$type<InvoiceKind>().notNull(),
    periodMonth: text(),
    lineTotalCents: cents().notNull(),
    feeCents: cents().notNull(),
    status: text().$type<InvoiceStatus>().notNull(),
    issuedOn: date().notNull(),
    dueOn: date().notNull(),
  },
  (table) => [index().on(table.facilityId, table.position)],
);

export const invoiceLines = pgTable(
  'invoice_lines',
  {
    id: primaryId(),
    invoiceId: uuid()
      .notNull()
      .references(() => invoices.id),
    agreementId: uuid()
      .notNull()
      .references(() => agreements.id),
    description: text().notNull(),
    lineTotalCents: cents().notNull(),
    feeCents: cents().notNull(),
  },
  (table) => [index().on(table.invoiceId)],
);
