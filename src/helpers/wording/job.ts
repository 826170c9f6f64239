import type { JobSummary } from '@/types/postings';
import type { RateUnit } from '@/types/vocabulary';
import { formatList, workModeLabels } from '../format/labels';
import { formatCount, formatRate, unitNames } from '../format/money';
import type { Estimate } from '../rules/estimate';

export function joinFacts(...facts: (string | null | undefined | false)[]): string {
  return facts.filter(Boolean).join(' · ');
}

type Place = Pick<JobSummary, 'city' | 'state'> & Partial<Pick<JobSummary, 'otherStates'>>;

/** "Fresno, CA", or "TX and NM". */
export function formatPlace({ city, state, otherStates = [] }: Place): string {
  const states = formatList([state, ...otherStates]);
  return city ? `${city}, ${states}` : states;
}

/** "Remote in TX". A form may still hold the city that Remote hides, or the states that only it has. */
export function formatWhere(job: Place & Pick<JobSummary, 'workMode'>): string {
  const place = formatPlace(
    job.workMode === 'remote' ? { ...job, city: null } : { ...job, otherStates: [] },
  );
  return `${workModeLabels[job.workMode]} in ${place}`;
}

/** "5 shifts", or "80 hours a month" for ongoing work. */
export function formatQuantity({ quantity, isMonthly }: Estimate, unit: RateUnit): string {
  return formatCount(quantity, unitNames[unit]) + (isMonthly ? ' a month' : '');
}

/** "$400/hour over 8 hours". It is never billed, so it may be approximate, and then says so. */
export function formatHourlyEquivalent(
  job: Pick<JobSummary, 'rateCents' | 'shiftHours'>,
): string | null {
  if (job.shiftHours === null) return null;
  const hourly = job.rateCents / job.shiftHours;
  const lead = Number.isInteger(hourly) ? '' : 'About ';
  return `${lead}${formatRate(Math.round(hourly), 'hour')} over ${formatCount(job.shiftHours, 'hour')}`;
}
