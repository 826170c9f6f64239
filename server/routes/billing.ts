import { and, eq } from 'drizzle-orm';
import { invoiceRoutes } from '@/types/invoices';
import {
  decideCancelledPlacement,
  isUnderReview,
  reviewCancelledPlacement,
} from '../billing/cancelledPlacements';
import { closeMonths } from '../billing/closeMonths';
import { mailInvoice, makeInvoicePdf, mayReadInvoicePdf } from '../billing/deliverInvoice';
import { readInvoiceDetail } from '../billing/invoiceDetail';
import { recordPayment, takeBackPayment } from '../billing/payments';
import { listInvoices, pageOfInvoices, readInvoice, visibleTo } from '../billing/readInvoices';
import { invoices } from '../billing/tables';
import { handle, type Capability } from '../platform/capability';

export const billing: Capability = {
  routes: [
    handle(invoiceRoutes.list, (ctx, { actor, query }) => listInvoices(ctx, actor, query)),
    handle(invoiceRoutes.read, (ctx, { actor, params }) =>
      readInvoiceDetail(ctx, actor, params.id),
    ),
    handle(invoiceRoutes.recordPayment, async (ctx, { params, body }) => {
      await recordPayment(ctx, params.id, body);
      return readInvoice(ctx, params.id);
    }),
    handle(invoiceRoutes.takeBackPayment, async (ctx, { actor, params }) => {
      await takeBackPayment(ctx, actor, params.id);
      return readInvoice(ctx, params.id);
    }),
    handle(invoiceRoutes.listCancelledPlacements, (ctx, { query }) =>
      pageOfInvoices(ctx, isUnderReview, query),
    ),
    handle(invoiceRoutes.decideCancelledPlacement, async (ctx, { params, body }) => {
      await decideCancelledPlacement(ctx, params.id, body.decision);
      return readInvoice(ctx, params.id);
    }),
  ],
  jobs: [makeInvoicePdf, mailInvoice],
  sweeps: [closeMonths],
  reactions: [reviewCancelledPlacement],
  fileAccess: { invoice: mayReadInvoicePdf },
  async countWaiting(ctx, actor) {
    if (actor.role === 'operator') {
      return { CancelledPlacements: await ctx.db.$count(invoices, isUnderReview) };
    }
    if (actor.role !== 'facility') return {};
    const isOwed = and(visibleTo(actor), eq(invoices.status, 'open'));
    return { Billing: await ctx.db.$count(invoices, isOwed) };
  },
};
