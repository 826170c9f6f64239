import type { Application, EarlierInvoice } from '@/types/applications';
import type { Pay, Rate } from '@/types/pay';
import { states } from '@/types/states';
import { formatList } from '../format/labels';
import { formatMoney } from '../format/money';
import { formatNamedRate } from '../format/rateKinds';
import { ratesBelowPosted } from '../rules/offers';
import { rateOf } from '../rules/pay';
import { unusualRates } from '../rules/rates';

interface Question {
  title: string;
  message: string;
  confirmLabel: string;
}

export function earlierInvoiceWarning({ number, feeCents }: EarlierInvoice): string {
  return `Invoice ${number} for ${formatMoney(feeCents)} still stands from your cancelled agreement with this radiologist. Accepting this offer makes a second invoice. We then review the first, so that one hire costs one fee.`;
}

/** What a facility is asked, in turn, before an offer at these rates goes out. */
export function questionsBeforeOffer({ job, radiologist }: Application, pay: Pay): Question[] {
  const postedAs = ({ rateKind }: Rate): Rate => rateOf(job, rateKind);
  const lower = ratesBelowPosted(job, pay);
  const unusual = unusualRates(pay).filter((rate) => rate.rateCents > postedAs(rate).rateCents);
  const state = formatList(
    radiologist.unlicensedStates.map((code) => states[code].name),
    'or',
  );
  const questions = [
    radiologist.licenceFit !== 'licensed' && {
      title: `Offer without a current ${state} licence?`,
      message: `${radiologist.fullName} has ${radiologist.licenceFit === 'expired' ? 'an expired' : 'no verified'} licence for ${state}, where the patients are. Check that they will have one by the start date.`,
      confirmLabel: 'Send anyway',
    },
    lower.length > 0 && {
      title: 'Offer less than you posted?',
      message: `You posted ${formatList(lower.map(postedAs).map(formatNamedRate))} and are offering ${formatList(lower.map(formatNamedRate))}. The radiologist will see both figures.`,
      confirmLabel: 'Send the lower offer',
    },
    ...unusual.map((rate) => ({
      title: `Do you mean ${formatNamedRate(rate)}?`,
      message: `That is outside the usual range, and you posted ${formatNamedRate(postedAs(rate))}.`,
      confirmLabel: 'Send at this rate',
    })),
  ];
  return questions.filter((question) => question !== false);
}
