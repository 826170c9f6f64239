import { invoiceRoutes } from '@/types/invoices';
import { handle, type Capability } from '../platform/capability';
import { listInvoices } from './listInvoices';

export const billing: Capability = {
  routes: [handle(invoiceRoutes.list, (ctx, { actor, query }) => listInvoices(ctx, actor, query))],
};
