import * as z from 'zod';
import { byId, pageOf, pageQuery, route } from './contract';
import { cents, day, id, line } from './fields';

const reference = line(140, "Enter the bank's reference or the check number.");

export const payment = z.object({
  amountCents: cents
    .min(1, 'The amount must be above zero.')
    .max(1e12, 'The amount may be at most $10,000,000,000.'),
  reference,
  /** The facility's today, if left out. */
  receivedOn: day.optional(),
  /** Needed for a sum that is not the invoice's balance. */
  confirmDifferentAmount: z.boolean('Use true or false.').optional(),
});
export type Payment = z.infer<typeof payment>;

const recordedPayment = z.object({
  id,
  amountCents: cents,
  receivedOn: day,
  reference: z.string(),
});

const refundCause = z.enum(['overpaid', 'credited', 'void']);
export type RefundCause = z.infer<typeof refundCause>;

const refund = z.object({
  id,
  amountCents: cents,
  cause: refundCause,
  /** Dates from release 1.0.0 or from before a restore, so the bank's records must be checked first. */
  mayHaveBeenSent: z.boolean(),
  sentOn: day.nullable(),
  reference: z.string().nullable(),
});
export type Refund = z.infer<typeof refund>;

/** All the money of one invoice, each list in the order that it was recorded. */
export const ledger = z.object({
  payments: z.array(recordedPayment),
  writeOff: z.object({ amountCents: cents, writtenOffOn: day, reason: z.string() }).nullable(),
  refunds: z.array(refund),
});
export type Ledger = z.infer<typeof ledger>;

export const refundCase = refund.extend({
  invoiceId: id,
  invoiceNumber: z.string(),
  facilityName: z.string(),
  billingEmail: z.string(),
});
export type RefundCase = z.infer<typeof refundCase>;

/** Taking a payment back can make a waiting refund smaller. */
export const shownRefund = refund.pick({ amountCents: true, reference: true });
export type ShownRefund = z.infer<typeof shownRefund>;

export const refundSending = z.object({ reference, sentOn: day.optional() });
export type RefundSending = z.infer<typeof refundSending>;

const refundQuery = pageQuery.extend({
  status: z.enum(['waiting', 'sent'], 'Use waiting or sent.').default('waiting'),
});
export type RefundQuery = z.output<typeof refundQuery>;

export const refundRoutes = {
  list: route({
    method: 'GET',
    path: '/refunds',
    summary: 'The refunds that wait to be sent, or those that were, newest first',
    access: ['operator'],
    query: refundQuery,
    response: pageOf(refundCase),
  }),
  markSent: route({
    method: 'POST',
    path: '/refunds/:id/sent',
    summary: 'Records that a refund has left the bank',
    access: ['operator'],
    params: byId,
    body: refundSending,
    shown: shownRefund,
    response: refundCase,
  }),
  unmarkSent: route({
    method: 'DELETE',
    path: '/refunds/:id/sent',
    summary: 'Makes a refund that was marked as sent by mistake wait again',
    access: ['operator'],
    params: byId,
    shown: shownRefund,
    response: refundCase,
  }),
};
