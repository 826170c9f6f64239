import type { Invoice, InvoiceLine } from '@/types/invoices';
import { formatMonth } from './dates';
import { formatCount, formatRate, unitNames } from './money';

export function formatInvoiceSubject({ periodMonth }: Pick<Invoice, 'periodMonth'>): string {
  return periodMonth === null ? 'Placement fee' : formatMonth(periodMonth);
}

/** "10 hours at $300/hour", or "Base salary of $500,000/year". */
export function formatWork(work: Pick<InvoiceLine, 'quantity' | 'rateCents' | 'rateUnit'>): string {
  const rate = formatRate(work.rateCents, work.rateUnit);
  return work.rateUnit === 'salary'
    ? `Base salary of ${rate}`
    : `${formatCount(work.quantity, unitNames[work.rateUnit])} at ${rate}`;
}

export function formatWorkMonth(workMonth: string, periodMonth: string | null): string {
  return formatMonth(workMonth) + (workMonth === periodMonth ? '' : ', confirmed later');
}

export function formatHowToPay({ totalCents, paymentInstructions, number }: Invoice): string {
  return totalCents === 0
    ? 'There is nothing to pay.'
    : `${paymentInstructions}\nQuote ${number}, and pay the total in one payment.`;
}
