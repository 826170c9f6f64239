import { invoiceRoutes } from '@/types/invoices';
import { refundRoutes } from '@/types/ledger';
import { agreementCancelled } from '../agreements/events';
import { decideCancelledPlacement, reviewCancelledPlacement } from '../billing/cancelledPlacements';
import { closeMonths } from '../billing/closeMonths';
import {
  makeInvoicePdf,
  mayReadInvoicePdf,
  redoInvoiceDeliveries,
} from '../billing/deliverInvoice';
import { readInvoiceDetail } from '../billing/invoiceDetail';
import { matching } from '../billing/invoiceFilters';
import { mailBouncedInvoicesAgain, mailInvoice } from '../billing/mailInvoice';
import { recordPayment, writeOffBalance } from '../billing/payments';
import {
  countInvoicesWaiting,
  hasBounced,
  isUnderReview,
  listInvoices,
  readInvoice,
} from '../billing/readInvoices';
import { listRefunds, markRefundSent, unmarkRefundSent } from '../billing/refunds';
import { listInvoiceEntries, voidAndReissue } from '../billing/reissueInvoice';
import { mailReminder, remindToPay } from '../billing/reminders';
import { takeBackPayment, takeBackWriteOff } from '../billing/takeBack';
import { mailBillingContact } from '../billing/tellFacility';
import { handle, type Capability } from '../platform/capability';
import { onEvent } from '../platform/events';
import { handleShown } from '../platform/shown';
import * as shown from '../views/shownRecords';

export const billing: Capability = {
  changes: ['billing'],
  routes: [
    handle(invoiceRoutes.list, (ctx, { actor, query }) =>
      listInvoices(ctx, matching(ctx, actor, query), query),
    ),
    handle(invoiceRoutes.read, (ctx, { actor, params }) =>
      readInvoiceDetail(ctx, actor, params.id),
    ),
    handle(invoiceRoutes.listBounced, (ctx, { query }) => listInvoices(ctx, hasBounced, query)),
    handleShown(invoiceRoutes.recordPayment, shown.invoice, async (ctx, { params, body }) =>
      readInvoice(ctx, await recordPayment(ctx, params.id, body)),
    ),
    handleShown(
      invoiceRoutes.takeBackPayment,
      shown.invoice,
      async (ctx, { actor, params, query }) => {
        await takeBackPayment(ctx, actor, params.id, query.paymentId);
        return readInvoice(ctx, params.id);
      },
    ),
    handleShown(invoiceRoutes.writeOff, shown.invoice, async (ctx, { params, body }) => {
      await writeOffBalance(ctx, params.id, body.reason);
      return readInvoice(ctx, params.id);
    }),
    handleShown(invoiceRoutes.takeBackWriteOff, shown.invoice, async (ctx, { actor, params }) => {
      await takeBackWriteOff(ctx, actor, params.id);
      return readInvoice(ctx, params.id);
    }),
    handle(invoiceRoutes.listEntries, (ctx, { params, query }) =>
      listInvoiceEntries(ctx, params.id, query),
    ),
    handleShown(invoiceRoutes.voidAndReissue, shown.invoice, (ctx, { params, body }) =>
      voidAndReissue(ctx, params.id, body),
    ),
    handle(refundRoutes.list, (ctx, { query }) => listRefunds(ctx, query)),
    handleShown(refundRoutes.markSent, shown.refund, (ctx, { params, body }) =>
      markRefundSent(ctx, params.id, body),
    ),
    handleShown(refundRoutes.unmarkSent, shown.refund, (ctx, { actor, params }) =>
      unmarkRefundSent(ctx, actor, params.id),
    ),
    handle(invoiceRoutes.listCancelledPlacements, (ctx, { query }) =>
      listInvoices(ctx, isUnderReview, query),
    ),
    handleShown(
      invoiceRoutes.decideCancelledPlacement,
      shown.invoice,
      async (ctx, { params, body }) => {
        await decideCancelledPlacement(ctx, params.id, body.decision);
        return readInvoice(ctx, params.id);
      },
    ),
  ],
  jobs: [makeInvoicePdf, mailInvoice, mailBillingContact, mailReminder],
  sweeps: [closeMonths, mailBouncedInvoicesAgain, redoInvoiceDeliveries, remindToPay],
  reactions: [onEvent(agreementCancelled, reviewCancelledPlacement)],
  fileAccess: { invoice: mayReadInvoicePdf },
  countWaiting: countInvoicesWaiting,
};
