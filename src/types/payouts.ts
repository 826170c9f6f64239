import * as z from 'zod';
import { pageOf, pageQuery, route } from './contract';
import { cents, day, id } from './fields';
import { invoiceLine } from './invoices';

export const payoutStatus = z.enum(['scheduled', 'sent', 'failed']);
export type PayoutStatus = z.infer<typeof payoutStatus>;

export const payout = z.object({
  id,
  radiologistId: id,
  agreementId: id,
  /** The month in which the work was done. */
  periodMonth: z.string(),
  amountCents: cents,
  status: payoutStatus,
  /** The banking day for which it was sent. */
  effectiveOn: day.nullable(),
  accountLast4: z.string().nullable(),
  /** The bank's reason for a failure, such as R03. */
  /** Why it failed. On a sent payout that was in two files, why the other deposit came back. */
  returnCode: z.string().nullable(),
});
export type Payout = z.infer<typeof payout>;

export const earningStage = z.enum(['awaitingClose', 'awaitingPayment', ...payoutStatus.options]);
export type EarningStage = z.infer<typeof earningStage>;

/** One agreement's confirmed work at one rate in one month, on its way to the radiologist's bank. */
export const earning = z.object({
  ...invoiceLine.pick({
    title: true,
    quantity: true,
    rateKind: true,
    rateCents: true,
    rateUnit: true,
  }).shape,
  ...payout.omit({ id: true, radiologistId: true, status: true }).shape,
  id: z.string(),
  facilityName: z.string(),
  stage: earningStage,
  /** When it will be invoiced, or once it has been, when that invoice is due. */
  nextStepOn: day,
  /** When it should reach the bank. Null while its invoice is overdue, or once it has come back. */
  expectedOn: day.nullable(),
});
export type Earning = z.infer<typeof earning>;

export const earningsSummary = z.object({
  /** Confirmed work that is on no invoice yet. */
  unbilled: z.array(earning),
  comingCents: cents,
  sentCents: cents,
  needs: z.enum(['bankDetails', 'correctedBankDetails']).nullable(),
});
export type EarningsSummary = z.infer<typeof earningsSummary>;

export const payoutRoutes = {
  list: route({
    method: 'GET',
    path: '/payouts',
    summary: "The radiologist's payouts, or everyone's for an operator, newest first",
    access: ['radiologist', 'operator'],
    query: pageQuery,
    response: pageOf(payout),
  }),
  listEarnings: route({
    method: 'GET',
    path: '/earnings',
    summary: "The radiologist's invoiced periods and where each stands, newest first",
    access: ['radiologist'],
    query: pageQuery,
    response: pageOf(earning),
  }),
  summary: route({
    method: 'GET',
    path: '/earnings/summary',
    summary: "The radiologist's totals, and the periods that wait for the month's close",
    access: ['radiologist'],
    response: earningsSummary,
  }),
};
