import type { Invoice } from '@/types/invoices';
import type { Rate } from '@/types/pay';
import { formatMonth } from './dates';
import { formatPrice, formatQuantityOf } from './rateKinds';

export function formatInvoiceSubject({ periodMonth }: Pick<Invoice, 'periodMonth'>): string {
  return periodMonth === null ? 'Placement fee' : formatMonth(periodMonth);
}

/** "10 hours at $300/hour", or "Base salary of $500,000/year". */
export function formatWork(work: Rate & { quantity: number }): string {
  return work.rateUnit === 'salary'
    ? `Base salary of ${formatPrice(work)}`
    : `${formatQuantityOf(work)} at ${formatPrice(work)}`;
}

export function formatWorkMonth(workMonth: string, periodMonth: string | null): string {
  return formatMonth(workMonth) + (workMonth === periodMonth ? '' : ', confirmed later');
}

export function formatHowToPay({ totalCents, paymentInstructions, number }: Invoice): string {
  return totalCents === 0
    ? 'There is nothing to pay.'
    : `${paymentInstructions}\nQuote ${number}, and pay the total in one payment.`;
}
