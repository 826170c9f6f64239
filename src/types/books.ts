import * as z from 'zod';
import { route } from './contract';
import { cents, day, id } from './fields';
import { invoiceFilter } from './invoices';
import { rate } from './pay';

const billingTotals = z.object({
  count: z.int(),
  /** Leaves out void and credited invoices. */
  invoicedCents: cents,
  balanceCents: cents,
  overdueCents: cents,
});
export type BillingTotals = z.infer<typeof billingTotals>;

export const maxUninvoicedLines = 500;
export const maxInvoicesExported = 20_000;

const uninvoicedWork = z.object({
  count: z.int(),
  workCents: cents,
  feeCents: cents,
  /** The first 500, as an invoice will have them. The sums are of all. */
  lines: z.array(
    z.object({
      id: z.string(),
      agreementId: id,
      radiologistName: z.string(),
      title: z.string(),
      workMonth: z.string(),
      quantity: z.number(),
      ...rate.shape,
      workCents: cents,
      feeCents: cents,
      invoicedOn: day,
    }),
  ),
});
export type UninvoicedWork = z.infer<typeof uninvoicedWork>;

const bookMonth = z.object({
  month: z.string(),
  /** The fees of the invoices paid in it that still stand, less their write-offs. */
  feesCents: cents,
  writtenOffCents: cents,
  receivedCents: cents,
  refundedCents: cents,
  /** Deposits that took effect in it and were not returned. */
  paidOutCents: cents,
});
export type BookMonth = z.infer<typeof bookMonth>;

const books = z.object({
  /** Latest first. */
  months: z.array(bookMonth),
  /** Open balances, by days past the due date. */
  receivables: z.object({
    notDueCents: cents,
    upTo30Cents: cents,
    upTo60Cents: cents,
    upTo90Cents: cents,
    over90Cents: cents,
  }),
  payOwed: z.object({
    uninvoicedCents: cents,
    awaitingPaymentCents: cents,
    scheduledCents: cents,
    failedCents: cents,
  }),
  partPaymentsCents: cents,
  refundsOwedCents: cents,
});
export type Books = z.infer<typeof books>;

const access = ['facility', 'operator'] as const;

export const bookRoutes = {
  totals: route({
    method: 'GET',
    path: '/billing/totals',
    summary: 'The sums of all the invoices that match',
    access,
    query: invoiceFilter,
    response: billingTotals,
  }),
  csv: route({
    method: 'GET',
    path: '/billing/csv',
    summary: 'A row for each invoice that matches',
    access,
    query: invoiceFilter,
    givesFile: ['text/csv'],
    response: z.unknown(),
  }),
  uninvoiced: route({
    method: 'GET',
    path: '/billing/uninvoiced',
    summary: "The facility's confirmed work that is on no invoice yet",
    access: ['facility'],
    response: uninvoicedWork,
  }),
  read: route({
    method: 'GET',
    path: '/books',
    summary: 'Fees earned, receivables by age, and pay and refunds owed',
    access: ['operator'],
    response: books,
  }),
};
