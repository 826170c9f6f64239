import type { Day } from '@/types/fields';
import type { CallDuty, MalpracticeCover, ReadKind, TravelCover } from '@/types/jobDetails';
import type { PostingTerms } from '@/types/postings';
import { modalityLabels, timeZoneLabels, workModeLabels } from '../format/labels';
import { formatAmount, formatCount } from '../format/money';
import { formatClockTime, formatSchedule } from '../format/schedule';
import { countedBy } from '../rules/cover';
import { timedHours } from '../rules/dailyHours';
import { estimateOf, type PricedWork } from '../rules/estimate';
import { openSlotsOf, type Covered } from '../rules/openDays';
import { formatDailyHours, formatSlots } from './days';
import { formatHourlyEquivalent, formatPlace, formatQuantity, joinFacts } from './job';
import { formatOpenShare } from './openDays';
import { formatLeftOut, priceListOf } from './pay';

export const callLabels: Record<CallDuty, string> = {
  none: 'No call',
  fromHome: 'Call from home',
  onSite: 'Call on site',
};

export const readKindLabels: Record<ReadKind, string> = {
  final: 'Final reads',
  preliminary: 'Preliminary reads',
  both: 'Final and preliminary reads',
};

export const malpracticeLabels: Record<MalpracticeCover, string> = {
  facility: 'Malpractice covered',
  facilityWithTail: 'Malpractice covered, with tail',
  radiologist: 'Bring your own malpractice cover',
};

export const travelLabels: Record<TravelCover, string> = {
  covered: 'Travel covered',
  stipend: 'Travel stipend',
  notCovered: 'Travel not covered',
};

export type DescribedJob = PostingTerms & Covered & { openingsTaken?: number };

export interface JobFact {
  icon: 'calendar' | 'clock' | 'map-pin' | 'monitor' | 'shield' | 'gift' | 'users';
  text: string;
  detail: string;
}

type Phrase = string | null | false;

/** The first phrase that there is leads, and the others are its finer print. */
function fact(icon: JobFact['icon'], ...phrases: Phrase[]): JobFact[] {
  const [text, ...others] = phrases.filter((phrase): phrase is string => !!phrase);
  return text ? [{ icon, text, detail: joinFacts(...others) }] : [];
}

function formatHours(job: PostingTerms): Phrase {
  const { shiftHours, dailyStartTime, dailyStartZone } = job;
  const length = timedHours(job);
  if (length !== null) return `${formatDailyHours(job)}, ${formatCount(length, 'hour')}`;
  const start =
    dailyStartTime &&
    dailyStartZone &&
    `${formatClockTime(dailyStartTime)} ${timeZoneLabels[dailyStartZone]}`;
  if (shiftHours === null) return start && `Each day from ${start}`;
  return `${shiftHours}-hour shifts${start ? ` from ${start}` : ''}`;
}

function perksOf({ bonusCents, leaveWeeks, partnershipYears }: PostingTerms): Phrase[] {
  return [
    bonusCents !== null && `${formatAmount(bonusCents)} bonus, on top of the salary`,
    leaveWeeks !== null && `${formatCount(leaveWeeks, 'week')} of leave a year`,
    partnershipYears !== null && `Partnership after ${formatCount(partnershipYears, 'year')}`,
  ];
}

/** What a posting promises besides its rate and dates, as the sentences of an offer's terms. */
export function formatPostedTerms(job: PostingTerms): string {
  return [
    job.readKind && readKindLabels[job.readKind],
    job.dailyStartTime && formatHours(job),
    job.callDuty && callLabels[job.callDuty],
    job.malpracticeCover && malpracticeLabels[job.malpracticeCover],
    job.travelCover && travelLabels[job.travelCover],
    ...perksOf(job),
  ]
    .flatMap((phrase) => (phrase ? `${phrase}.` : []))
    .join(' ');
}

function formatDays(job: DescribedJob, today: Day): Phrase[] {
  const open = openSlotsOf(job, today);
  const share = formatOpenShare(job, open);
  if (!share) return [formatSchedule(job, today)];
  const named = job.endOn === null ? share : `${share}: ${formatSlots(job, open, today)}`;
  return [named, `Posted for ${formatSchedule(job, today)}`];
}

function formatOpenings(job: DescribedJob): Phrase {
  const { openings, openingsTaken = 0 } = job;
  if (openings === 1) return null;
  if (countedBy(job) !== 'whole') return `${openings} radiologists needed each day`;
  const all = formatCount(openings, 'opening');
  return openingsTaken > 0 ? `${openings - openingsTaken} of ${all} left` : all;
}

/** In the usual order, whichever was tapped first. */
function formatModalities(chosen: string[]): string {
  return Object.entries(modalityLabels)
    .flatMap(([modality, label]) => (chosen.includes(modality) ? [label] : []))
    .join(', ');
}

export function formatPacs(pacs: string): string {
  return /\bpacs\b/i.test(pacs) ? pacs : `PACS: ${pacs}`;
}

export function formatCredentialing(weeks: number): string {
  return `Credentialing takes about ${formatCount(weeks, 'week')}`;
}

/** All that a posting says besides its pay and description, for the app and the public page. */
export function jobFacts(job: DescribedJob, today: Day, isUndated = false): JobFact[] {
  const { studiesPerDay, credentialingWeeks } = job;
  const period = job.rateUnit === 'shift' ? 'shift' : 'day';
  return [
    ...fact('calendar', ...(isUndated ? ['Dates to be chosen'] : formatDays(job, today))),
    ...fact(
      'clock',
      formatHours(job),
      formatHourlyEquivalent(job),
      job.callDuty && callLabels[job.callDuty],
    ),
    ...fact(
      'map-pin',
      job.siteName,
      formatPlace(job),
      workModeLabels[job.workMode],
      job.travelCover && travelLabels[job.travelCover],
    ),
    ...fact(
      'monitor',
      formatModalities(job.modalities),
      job.rateUnit === 'read' &&
        job.modalities.length > 1 &&
        priceListOf(job).length === 0 &&
        'Each pays the same',
      studiesPerDay !== null &&
        `About ${formatCount(studiesPerDay, 'study', 'studies')} a ${period}`,
      job.readKind && readKindLabels[job.readKind],
      job.pacs && formatPacs(job.pacs),
    ),
    ...fact('gift', ...perksOf(job)),
    ...fact(
      'shield',
      job.malpracticeCover && malpracticeLabels[job.malpracticeCover],
      credentialingWeeks !== null && formatCredentialing(credentialingWeeks),
    ),
    ...fact(
      'users',
      formatOpenings(job),
      job.allDaysRequired && countedBy(job) !== 'whole' && 'Applicants take all the days',
    ),
  ];
}

/** What the whole job pays, that nothing comes out of it, and when it arrives. */
export function payFacts(work: PricedWork): Omit<JobFact, 'icon'> {
  const estimate = estimateOf(work);
  const total = estimate
    ? `${formatAmount(estimate.workCents)} for ${formatQuantity(estimate, work.rateUnit)}${priceListOf(work).length > 0 ? ` at ${formatAmount(work.rateCents)}` : ''}. `
    : '';
  return {
    text: `${total}You keep all of it.`,
    detail:
      work.rateUnit === 'salary'
        ? 'First-year base salary, paid to you by the facility.'
        : [
            estimate && formatLeftOut(estimate),
            "Paid by direct deposit once the facility pays the month's invoice.",
          ]
            .filter(Boolean)
            .join(' '),
  };
}
