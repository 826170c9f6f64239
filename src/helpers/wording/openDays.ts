import type { Day } from '@/types/fields';
import { formatShortDay } from '../format/dates';
import { formatAmount, formatCount } from '../format/money';
import { countedBy, slotsOf, type Dated, type Slot } from '../rules/cover';
import { isOvernight, type DailyHours } from '../rules/dailyHours';
import { estimateOf, type PricedWork } from '../rules/estimate';
import { formatSlots } from './days';

export function dayNounOf(job: DailyHours): string {
  return isOvernight(job) ? 'night' : 'day';
}

/** "5 of 7 nights open" or "Thursdays open". Null when all are open, or none. */
export function formatOpenShare(job: Dated & DailyHours, open: Slot[]): string | null {
  const posted = slotsOf(job).length;
  if (open.length === 0 || open.length === posted) return null;
  return countedBy(job) === 'day'
    ? `${open.length} of ${formatCount(posted, dayNounOf(job))} open`
    : `${formatSlots(job, open)} open`;
}

/** "$9,600", or "$12,800 a month" for ongoing work. Null when the quantity is unknown. */
export function formatPayOf(work: PricedWork | null): string | null {
  const estimate = work && estimateOf(work);
  return estimate && formatAmount(estimate.workCents) + (estimate.isMonthly ? ' a month' : '');
}

/** "You work Apr 7", "You work 3 of these days" or "You work Tuesdays". */
export function formatClash(job: Dated, clashing: Slot[], today: Day): string | null {
  const [first, second] = clashing;
  if (first === undefined) return null;
  if (job.endOn === null && second === undefined) return `You work ${formatSlots(job, clashing)}`;
  return second === undefined
    ? `You work ${formatShortDay(first, today)}`
    : `You work ${clashing.length} of these days`;
}
