import { plusDays } from '@/helpers/calendar/days';
import { daysToPay } from '@/helpers/rules/invoiceStates';
import type { Day } from '@/types/fields';
import type { Earning } from '@/types/payouts';
import { nextBankingDay } from './nacha/bankingDays';

/** The day on which a sum reaches the bank, if the facility pays when due and deposits go out that day. */
export function expectedOn(
  { stage, nextStepOn, effectiveOn }: Pick<Earning, 'stage' | 'nextStepOn' | 'effectiveOn'>,
  today: Day,
): Day | null {
  switch (stage) {
    case 'awaitingClose':
      return nextBankingDay(plusDays(nextStepOn, daysToPay));
    case 'awaitingPayment':
      return nextStepOn < today ? null : nextBankingDay(nextStepOn);
    case 'scheduled':
      return nextBankingDay(today);
    case 'sent':
      return effectiveOn;
    case 'failed':
      return null;
  }
}
