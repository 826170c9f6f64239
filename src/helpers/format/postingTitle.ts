import type { PostingForm } from '@/types/postingDrafts';
import type { JobType, Subspecialty } from '@/types/vocabulary';

/** As they read in the middle of a sentence. */
const fieldNames: Record<Subspecialty, string> = {
  general: 'general radiology',
  neuro: 'neuroradiology',
  body: 'body imaging',
  msk: 'MSK imaging',
  breast: 'breast imaging',
  chest: 'chest imaging',
  cardiac: 'cardiac imaging',
  emergency: 'emergency radiology',
  pediatric: 'pediatric radiology',
  interventional: 'interventional radiology',
  nuclear: 'nuclear medicine',
  headAndNeck: 'head and neck imaging',
};

type Titled = Pick<PostingForm, 'type' | 'subspecialties' | 'schedule'>;

export function suggestedTitle({ type, subspecialties, schedule }: Titled): string {
  const field =
    subspecialties.length > 2
      ? 'multi-specialty radiology'
      : subspecialties.map((one) => fieldNames[one]).join(' and ') || 'radiology';
  const isWeekends = schedule?.weekdays?.every((weekday) => weekday % 6 === 0);
  const lead = isWeekends ? `weekend ${field}` : field;
  const titles: Record<JobType, string> = {
    locum: `${lead} locum cover`,
    partTime: `part-time ${lead}`,
    perRead: `${lead} reads`,
    permanent: `permanent role in ${field}`,
  };
  return titles[type].replace(/^./, (first) => first.toUpperCase());
}

export function titleOf(form: Titled & Pick<PostingForm, 'title'>): string {
  return form.title?.trim() || suggestedTitle(form);
}
