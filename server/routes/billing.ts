import { invoiceRoutes } from '@/types/invoices';
import { listInvoices } from '../billing/readInvoices';
import { handle, type Capability } from '../platform/capability';

export const billing: Capability = {
  routes: [handle(invoiceRoutes.list, (ctx, { actor, query }) => listInvoices(ctx, actor, query))],
};
