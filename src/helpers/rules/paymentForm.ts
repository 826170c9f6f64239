import type { Day } from '@/types/fields';
import { payment, type Payment } from '@/types/ledger';
import { fieldErrorsOf, type Reading } from './formReading';
import { parseRate } from './parseRate';

export interface PaymentForm {
  amount: string;
  receivedOn: Day;
  reference: string;
}

export const paymentFieldNames = { amountCents: 'amount' } as const;

export function readPaymentForm({ amount, ...rest }: PaymentForm): Reading<Payment> {
  const typed = parseRate(amount);
  const amountCents = 'cents' in typed && !typed.unit ? typed.cents : undefined;
  const { data, error } = payment.safeParse({ amountCents, ...rest });
  if (data) return { value: data };
  const message = 'Enter the amount that arrived, in dollars and cents, as in 3,450.00.';
  return {
    errors: fieldErrorsOf(error).map((one) =>
      one.field === 'amountCents' ? { ...one, message } : one,
    ),
  };
}
