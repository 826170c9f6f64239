import type { Invoice } from '@/types/invoices';
import type { Rate } from '@/types/pay';
import { formatMonth } from './dates';
import { formatPrice, formatQuantityOf } from './rateKinds';

/** By the work that it holds: "January 2027", or "December 2026 and January 2027". */
export function formatInvoiceSubject({ lines }: Pick<Invoice, 'lines'>): string {
  const months = [...new Set(lines.flatMap(({ workMonth }) => workMonth ?? []))].sort();
  const [first, ...later] = months.map(formatMonth);
  if (!first) return 'Placement fee';
  return later.length === 0 ? first : `${first} ${later.length > 1 ? 'to' : 'and'} ${later.at(-1)}`;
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
    : `${paymentInstructions}\nQuote ${number} with your payment.`;
}
