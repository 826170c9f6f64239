import { invoiceRoutes } from '@/types/invoices';
import { defineList } from './store/defineList';
import { defineRead } from './store/defineRead';
import { defineWrite } from './store/defineWrite';

export const useInvoices = defineList(invoiceRoutes.list, ['billing']);
export const useInvoice = defineRead(invoiceRoutes.read, ['billing']);
export const useBouncedInvoices = defineList(invoiceRoutes.listBounced, ['billing']);
export const useRecordPayment = defineWrite(invoiceRoutes.recordPayment, ['billing']);
export const useTakeBackPayment = defineWrite(invoiceRoutes.takeBackPayment, ['billing']);
export const useCancelledPlacements = defineList(invoiceRoutes.listCancelledPlacements, [
  'billing',
  'agreements',
]);
export const useDecideCancelledPlacement = defineWrite(invoiceRoutes.decideCancelledPlacement, [
  'billing',
]);
