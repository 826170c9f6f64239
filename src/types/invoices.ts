import * as z from 'zod';
import { byId, pageOf, pageQuery, route, searchQuery } from './contract';
import { cents, day, id, line } from './fields';
import { ledger, payment } from './ledger';
import { rate } from './pay';

export const invoiceKind = z.enum(['monthly', 'placement']);
export type InvoiceKind = z.infer<typeof invoiceKind>;

export const invoiceStatus = z.enum(
  ['open', 'paid', 'void', 'credited'],
  'Use open, paid, void or credited.',
);
export type InvoiceStatus = z.infer<typeof invoiceStatus>;

export const invoiceLine = z.object({
  id,
  agreementId: id,
  radiologistName: z.string(),
  title: z.string(),
  /** Null on a placement. Before the invoice's own month for work that was confirmed late. */
  workMonth: z.string().nullable(),
  /** Null, with no days, on what release 1.0.0 issued. */
  site: z.string().nullable(),
  workDays: z.array(day),
  quantity: z.number(),
  ...rate.shape,
  /** The fee line that the offer showed. */
  offerFeeCents: cents,
  /** The work's value. Zero on a placement, whose salary never passes through the platform. */
  lineTotalCents: cents,
  feeCents: cents,
});
export type InvoiceLine = z.infer<typeof invoiceLine>;

const otherInvoice = z.object({ id, number: z.string() }).nullable();

export const invoice = z.object({
  id,
  number: z.string(),
  facilityId: id,
  facilityName: z.string(),
  facilityAddress: z.string().nullable(),
  issuerName: z.string().nullable(),
  issuerAddress: z.string().nullable(),
  poNumber: z.string().nullable(),
  kind: invoiceKind,
  periodMonth: z.string().nullable(),
  lineTotalCents: cents,
  feeCents: cents,
  totalCents: cents,
  issuedOn: day,
  dueOn: day,
  paymentInstructions: z.string(),
  /** Null for the moment that it takes to make the PDF. */
  pdfRef: id.nullable(),
  status: invoiceStatus,
  paidOn: day.nullable(),
  /** That of the latest payment. */
  paymentReference: z.string().nullable(),
  receivedCents: cents,
  /** What is still to pay. Zero unless the invoice is open. */
  balanceCents: cents,
  /** What goes back to the facility, whether or not it has been sent. */
  refundCents: cents,
  ...ledger.shape,
  voidReason: z.string().nullable(),
  /** These two tie a void invoice to its reissue. */
  replaces: otherInvoice,
  replacedBy: otherInvoice,
  isUnderReview: z.boolean(),
  lines: z.array(invoiceLine),
});
export type Invoice = z.infer<typeof invoice>;

/** `bounced` means that the mail server refused the present billing contact for good. */
export const invoiceMailing = z.enum(['unsent', 'sent', 'bounced']);
export type InvoiceMailing = z.infer<typeof invoiceMailing>;

const invoiceDetail = invoice.extend({
  billingEmail: z.string(),
  mailing: invoiceMailing,
  /** When its billing contact was last reminded. */
  remindedOn: day.nullable(),
  /** For the operator: whether the latest payment can be taken back, and which others can. */
  canTakeBackPayment: z.boolean(),
  reversiblePaymentIds: z.array(id),
  canTakeBackWriteOff: z.boolean(),
  /** While a placement is under review: how its agreement was cancelled. */
  cancellation: z
    .object({
      byName: z.string(),
      on: day,
      reason: z.string().nullable(),
      /** The same two have another permanent agreement, with an invoice of its own. */
      isHiredAgain: z.boolean(),
    })
    .nullable(),
});
export type InvoiceDetail = z.infer<typeof invoiceDetail>;

/** An issued invoice's amounts never change. */
export const shownInvoice = invoice.pick({
  status: true,
  paymentReference: true,
  receivedCents: true,
});
export type ShownInvoice = z.infer<typeof shownInvoice>;

export const writeOffRequest = z.object({ reason: line(200, 'Say why it is written off.') });

export const placementDecision = z.enum(['void', 'credit', 'keep'], 'Use void, credit or keep.');
export type PlacementDecision = z.infer<typeof placementDecision>;

export const invoiceEntry = z.object({
  id,
  lineId: id,
  radiologistName: z.string(),
  title: z.string(),
  workDate: day,
  quantity: z.number(),
  ...rate.shape,
});
export type InvoiceEntry = z.infer<typeof invoiceEntry>;

export const voidRequest = z.object({
  reason: line(300, 'Say what was wrong.'),
  /** These go back to disputed. The rest are billed again at once. */
  entryIds: z.array(id, 'List the entries.').max(2000, 'Name at most 2,000 entries.').optional(),
});
export type VoidRequest = z.infer<typeof voidRequest>;

export const invoiceFilter = z.object({
  status: invoiceStatus.optional(),
  overdue: z.literal('true', 'Use true, or leave it out.').optional(),
  /** A number, an exact total, or part of a name, title, site, PO number or payment's reference. */
  search: searchQuery.shape.search.unwrap().optional(),
  facilityId: id.optional(),
  radiologistId: id.optional(),
  agreementId: id.optional(),
});
export type InvoiceFilter = z.infer<typeof invoiceFilter>;

const invoiceQuery = pageQuery.extend(invoiceFilter.shape);

export const invoiceRoutes = {
  list: route({
    method: 'GET',
    path: '/invoices',
    summary: "The facility's invoices, or everyone's for an operator, newest first",
    access: ['facility', 'operator'],
    query: invoiceQuery,
    response: pageOf(invoice),
  }),
  read: route({
    method: 'GET',
    path: '/invoices/:id',
    summary: 'One invoice',
    access: ['facility', 'operator'],
    params: byId,
    response: invoiceDetail,
  }),
  listBounced: route({
    method: 'GET',
    path: '/bounced-invoices',
    summary: 'The open invoices whose billing contact the mail server refused',
    access: ['operator'],
    query: pageQuery,
    response: pageOf(invoice),
  }),
  recordPayment: route({
    method: 'POST',
    path: '/invoices/:id/payment',
    summary: 'Records a sum received. Payouts are scheduled once the balance is zero',
    access: ['operator'],
    params: byId,
    body: payment,
    shown: shownInvoice,
    response: invoice,
  }),
  takeBackPayment: route({
    method: 'DELETE',
    path: '/invoices/:id/payment',
    summary: 'Takes back the latest payment or the one named, with all that rested on it',
    access: ['operator'],
    params: byId,
    query: z.object({ paymentId: id.optional() }),
    shown: shownInvoice,
    response: invoice,
  }),
  writeOff: route({
    method: 'POST',
    path: '/invoices/:id/write-off',
    summary: 'Writes the balance off against the fee, which settles the invoice',
    access: ['operator'],
    params: byId,
    body: writeOffRequest,
    shown: shownInvoice,
    response: invoice,
  }),
  takeBackWriteOff: route({
    method: 'DELETE',
    path: '/invoices/:id/write-off',
    summary: 'Takes a write-off back, with all that rested on it',
    access: ['operator'],
    params: byId,
    shown: shownInvoice,
    response: invoice,
  }),
  listEntries: route({
    method: 'GET',
    path: '/invoices/:id/entries',
    summary: 'The timesheet entries that an invoice bills, by line and day',
    access: ['operator'],
    params: byId,
    query: pageQuery,
    response: pageOf(invoiceEntry),
  }),
  voidAndReissue: route({
    method: 'POST',
    path: '/invoices/:id/void',
    summary:
      'Voids a monthly invoice with no payment, disputes the named entries and bills the rest anew',
    access: ['operator'],
    params: byId,
    body: voidRequest,
    shown: shownInvoice,
    response: invoice,
  }),
  listCancelledPlacements: route({
    method: 'GET',
    path: '/cancelled-placements',
    summary: 'The invoices of cancelled placements that wait for a decision',
    access: ['operator'],
    query: pageQuery,
    response: pageOf(invoice),
  }),
  decideCancelledPlacement: route({
    method: 'POST',
    path: '/cancelled-placements/:id/decision',
    summary: 'Voids or credits the invoice, or keeps it because the hire took place',
    access: ['operator'],
    params: byId,
    body: z.object({ decision: placementDecision }),
    shown: shownInvoice,
    response: invoice,
  }),
};
