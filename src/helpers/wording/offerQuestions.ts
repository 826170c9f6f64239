import type { Application } from '@/types/applications';
import { states } from '@/types/states';
import { formatList } from '../format/labels';
import { formatRate } from '../format/money';
import { isUnusualRate } from '../rules/rates';

interface Question {
  title: string;
  message: string;
  confirmLabel: string;
}

/** What a facility is asked, in turn, before an offer at this rate goes out. */
export function questionsBeforeOffer(
  { job, radiologist }: Application,
  rateCents: number,
): Question[] {
  const offered = formatRate(rateCents, job.rateUnit);
  const posted = formatRate(job.rateCents, job.rateUnit);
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
    rateCents < job.rateCents && {
      title: 'Offer less than you posted?',
      message: `You posted ${posted} and are offering ${offered}. The radiologist will see both figures.`,
      confirmLabel: 'Send the lower offer',
    },
    rateCents > job.rateCents &&
      isUnusualRate(rateCents, job.rateUnit) && {
        title: `Do you mean ${offered}?`,
        message: `That is outside the usual range, and you posted ${posted}.`,
        confirmLabel: 'Send at this rate',
      },
  ];
  return questions.filter((question) => question !== false);
}
