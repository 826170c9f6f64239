import { invoiceRoutes } from '@/types/invoices';
import { defineList } from './store/defineList';

export const useInvoices = defineList(invoiceRoutes.list, ['billing']);
