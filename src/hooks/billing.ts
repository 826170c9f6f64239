import { invoiceRoutes } from '@/types/invoices';
import { refundRoutes } from '@/types/ledger';
import { defineList } from './store/defineList';
import { defineRead } from './store/defineRead';
import { defineWrite } from './store/defineWrite';

export const useInvoices = defineList(invoiceRoutes.list, ['billing']);
export const useInvoice = defineRead(invoiceRoutes.read, ['billing']);
export const useBouncedInvoices = defineList(invoiceRoutes.listBounced, ['billing']);
export const useRecordPayment = defineWrite(invoiceRoutes.recordPayment, ['billing']);
export const useTakeBackPayment = defineWrite(invoiceRoutes.takeBackPayment, ['billing']);
export const useWriteOff = defineWrite(invoiceRoutes.writeOff, ['billing']);
export const useTakeBackWriteOff = defineWrite(invoiceRoutes.takeBackWriteOff, ['billing']);
export const useInvoiceEntries = defineList(invoiceRoutes.listEntries, ['billing']);
export const useVoidAndReissue = defineWrite(invoiceRoutes.voidAndReissue, ['billing']);
export const useRefunds = defineList(refundRoutes.list, ['billing']);
export const useMarkRefundSent = defineWrite(refundRoutes.markSent, ['billing']);
export const useUnmarkRefundSent = defineWrite(refundRoutes.unmarkSent, ['billing']);
export const useCancelledPlacements = defineList(invoiceRoutes.listCancelledPlacements, [
  'billing',
  'agreements',
]);
export const useDecideCancelledPlacement = defineWrite(invoiceRoutes.decideCancelledPlacement, [
  'billing',
]);
