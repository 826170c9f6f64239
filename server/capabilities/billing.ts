import { invoiceRoutes } from '@/types/invoices';
import { agreementCancelled } from '../agreements/events';
import { decideCancelledPlacement, reviewCancelledPlacement } from '../billing/cancelledPlacements';
import { closeMonths } from '../billing/closeMonths';
import {
  makeInvoicePdf,
  mayReadInvoicePdf,
  redoInvoiceDeliveries,
} from '../billing/deliverInvoice';
import { readInvoiceDetail } from '../billing/invoiceDetail';
import { mailBouncedInvoicesAgain, mailInvoice } from '../billing/mailInvoice';
import { recordPayment, takeBackPayment } from '../billing/payments';
import { countInvoicesWaiting, listInvoices, readInvoice } from '../billing/readInvoices';
import { handle, type Capability } from '../platform/capability';
import { onEvent } from '../platform/events';
import { handleShown } from '../platform/shown';
import * as shown from '../views/shownRecords';

export const billing: Capability = {
  changes: ['billing'],
  routes: [
    handle(invoiceRoutes.list, (ctx, { actor, query }) =>
      listInvoices(ctx, { ...actor, ...query }),
    ),
    handle(invoiceRoutes.read, (ctx, { actor, params }) =>
      readInvoiceDetail(ctx, actor, params.id),
    ),
    handle(invoiceRoutes.listBounced, (ctx, { actor, query }) =>
      listInvoices(ctx, { ...actor, ...query, onlyBounced: true }),
    ),
    handleShown(invoiceRoutes.recordPayment, shown.invoice, async (ctx, { params, body }) => {
      await recordPayment(ctx, params.id, body);
      return readInvoice(ctx, params.id);
    }),
    handleShown(invoiceRoutes.takeBackPayment, shown.invoice, async (ctx, { actor, params }) => {
      await takeBackPayment(ctx, actor, params.id);
      return readInvoice(ctx, params.id);
    }),
    handle(invoiceRoutes.listCancelledPlacements, (ctx, { actor, query }) =>
      listInvoices(ctx, { ...actor, ...query, onlyUnderReview: true }),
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
  jobs: [makeInvoicePdf, mailInvoice],
  sweeps: [closeMonths, mailBouncedInvoicesAgain, redoInvoiceDeliveries],
  reactions: [onEvent(agreementCancelled, reviewCancelledPlacement)],
  fileAccess: { invoice: mayReadInvoicePdf },
  countWaiting: countInvoicesWaiting,
};
