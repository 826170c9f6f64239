import * as z from 'zod';
import { pageOf, pageQuery, route } from './contract';
import { cents, day, id } from './fields';

export const invoiceKind = z.enum(['monthly', 'placement']);
export type InvoiceKind = z.infer<typeof invoiceKind>;

export const invoiceStatus = z.enum(['open', 'paid', 'void', 'credited']);
export type InvoiceStatus = z.infer<typeof invoiceStatus>;

export const invoiceLine = z.object({
  agreementId: id,
  description: z.string(),
  /** The work's value. Zero on a placement, whose salary never passes through the platform. */
  lineTotalCents: cents,
  feeCents: cents,
});

export const invoice = z.object({
  id,
  number: z.string(),
  facilityId: id,
  kind: invoiceKind,
  periodMonth: z.string().nullable(),
  lineTotalCents: cents,
  feeCents: cents,
  totalCents: cents,
  status: invoiceStatus,
  issuedOn: day,
  dueOn: day,
  lines: z.array(invoiceLine),
});
export type Invoice = z.infer<typeof invoice>;

export const invoiceRoutes = {
  list: route({
    method: 'GET',
    path: '/invoices',
    summary: "The facility's invoices, or everyone's for an operator, newest first",
    access: ['facility', 'operator'],
    query: pageQuery,
    response: pageOf(invoice),
  }),
};
