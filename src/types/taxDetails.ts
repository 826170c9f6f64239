import * as z from 'zod';
import { pageOf, pageQuery, route } from './contract';
import { cents, id, text } from './fields';
import { fileInfo } from './files';

/** Empty stands for the radiologist's own name. */
const companyName = text(120, "Enter the company's legal name.").overwrite((name) =>
  name.replace(/\s+/g, ' '),
);

/** A name under which a radiologist is paid. */
export const payee = z.object({ companyName: z.string(), w9: fileInfo.nullable() });
export type Payee = z.infer<typeof payee>;

export const taxDetails = z.object({
  companyName: z.string(),
  /** The present one first, then those that were paid or have a W-9. */
  payees: z.array(payee),
  /** Those in which something was sent, latest first. */
  years: z.array(z.object({ year: z.int(), totalCents: cents })),
});
export type TaxDetails = z.infer<typeof taxDetails>;

export const paidAs = z.object({ companyName });

export const newW9 = z.object({
  fileRef: id,
  /** The payee that it is for. The present one, if it is left out. */
  companyName: companyName.optional(),
});
export type NewW9 = z.infer<typeof newW9>;

export const yearlyTotal = payee.extend({
  id: z.string(),
  radiologistId: id,
  radiologistName: z.string(),
  /** Null once the account is deleted. */
  email: z.string().nullable(),
  payoutCount: z.int(),
  totalCents: cents,
});
export type YearlyTotal = z.infer<typeof yearlyTotal>;

const noYear = 'Give a year such as 2027.';
/** This year, if it is left out. */
const yearQuery = z.object({
  year: z.coerce.number(noYear).int(noYear).min(2000, noYear).max(2999, noYear).optional(),
});

export const taxRoutes = {
  read: route({
    method: 'GET',
    path: '/me/tax-details',
    summary: 'Who the radiologist is paid as, their W-9s, and what was sent in each year',
    access: ['radiologist'],
    response: taxDetails,
  }),
  setPaidAs: route({
    method: 'PUT',
    path: '/me/paid-as',
    summary: "Names the radiologist's company for new agreements and payouts, or clears it",
    access: ['radiologist'],
    body: paidAs,
    response: taxDetails,
  }),
  setW9: route({
    method: 'PUT',
    path: '/me/w9',
    summary: 'Files an uploaded W-9 with the billing records, in place of any for the same payee',
    access: ['radiologist'],
    body: newW9,
    response: taxDetails,
  }),
  statement: route({
    method: 'GET',
    path: '/earnings/statement',
    summary: "The radiologist's payouts of one year, as a PDF",
    access: ['radiologist'],
    query: yearQuery,
    givesFile: ['application/pdf'],
    response: z.unknown(),
  }),
  listTotals: route({
    method: 'GET',
    path: '/bank/yearly-totals',
    summary: 'What each payee was sent in a year, with their W-9',
    access: ['operator'],
    query: pageQuery.extend(yearQuery.shape),
    response: pageOf(yearlyTotal),
  }),
  totalsCsv: route({
    method: 'GET',
    path: '/bank/yearly-totals/csv',
    summary: 'A row for each payee of a year, with the total and whether a W-9 is on file',
    access: ['operator'],
    query: yearQuery,
    givesFile: ['text/csv'],
    response: z.unknown(),
  }),
};
