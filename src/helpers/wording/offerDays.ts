import type { Application } from '@/types/applications';
import type { Day } from '@/types/fields';
import type { Schedule } from '@/types/schedule';
import { formatCount } from '../format/money';
import { countedBy, slotsOf, type Dated } from '../rules/cover';
import type { OfferOutlook } from '../rules/offerCover';
import { slotsChosen } from '../rules/openDays';
import { formatSlots } from './days';
import { dayNounOf } from './openDays';

/** "Applied for Apr 5 – 7" or "Applied for all 8 days". Null for a job that is taken whole. */
export function formatAppliedDays(application: Application, today: Day): string | null {
  const { job, days, weekdays } = application;
  if (!{ day: days, weekday: weekdays, whole: null }[countedBy(job)]) return null;
  const chosen = slotsChosen(application);
  return days && days.length > 1 && String(days) === String(slotsOf(job))
    ? `Applied for all ${formatCount(days.length, dayNounOf(job))}`
    : `Applied for ${formatSlots(job, chosen, today)}`;
}

/** The label, for both sides, on an offer of days that the posting lacks. */
export function formatUnpostedDays(job: Dated, offer: Schedule, today: Day): string | null {
  if (job.endOn === null && offer.endOn !== null)
    return 'This offer has an end date, and the posted job is ongoing, so it does not fill the job.';
  if (job.endOn !== null && offer.endOn === null)
    return 'This offer runs on past the posted dates.';
  const work = { ...offer, type: job.type };
  if (countedBy(job) === 'whole' || countedBy(work) === 'whole') return null;
  const posted = new Set(slotsOf(job));
  const unposted = slotsOf(work).filter((slot) => !posted.has(slot));
  return unposted.length > 0 ? `Not in the posting: ${formatSlots(work, unposted, today)}.` : null;
}

export function formatWhatStaysOpen(job: Dated, { staysOpen }: OfferOutlook, today: Day): string {
  if (staysOpen.length === 0) return 'Once accepted, this fills the posting.';
  const isOne = countedBy(job) !== 'weekday' && staysOpen.length === 1;
  return `Once accepted, ${formatSlots(job, staysOpen, today)} ${isOne ? 'stays' : 'stay'} open.`;
}

export function formatRivals(job: Dated, { rivals }: OfferOutlook, today: Day): string | null {
  const sentences = rivals.map(
    ({ radiologistName, slots }) =>
      `${radiologistName} also holds an offer for ${formatSlots(job, slots, today)}.`,
  );
  return rivals.length > 0
    ? `${sentences.join(' ')} Whoever accepts first gets the place, and the other offer expires.`
    : null;
}
