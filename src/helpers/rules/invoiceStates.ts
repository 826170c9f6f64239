import type { InvoiceStatus } from '@/types/invoices';
import type { Transitions } from './transitions';

export const daysToPay = 30;

export const invoiceTransitions = {
  pay: { from: ['open'], to: 'paid' },
  takeBack: { from: ['paid'], to: 'open' },
  void: { from: ['open'], to: 'void' },
  credit: { from: ['open', 'paid'], to: 'credited' },
} as const satisfies Transitions<InvoiceStatus>;
