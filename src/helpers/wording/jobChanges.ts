import type { Day } from '@/types/fields';
import type { Posting } from '@/types/postings';
import { modalityLabels, typeLabels, workModeLabels } from '../format/labels';
import { formatCount, formatRate } from '../format/money';
import { formatSchedule } from '../format/schedule';
import { formatPlace, joinFacts } from './job';

const terms: Record<string, (job: Posting, today: Day) => string> = {
  Rate: (job) => formatRate(job.rateCents, job.rateUnit),
  Type: (job) => typeLabels[job.type],
  'Shift length': (job) => (job.shiftHours ? formatCount(job.shiftHours, 'hour') : 'not stated'),
  Dates: formatSchedule,
  'Expected work': ({ expectedQuantity, rateUnit }) =>
    expectedQuantity ? formatCount(expectedQuantity, rateUnit) : 'not stated',
  Place: (job) => joinFacts(formatPlace(job), workModeLabels[job.workMode]),
  Modalities: (job) =>
    job.modalities
      .map((modality) => modalityLabels[modality])
      .sort()
      .join(', '),
};

/** "Rate: now $280/hour, was $300/hour", for each term that differs. */
export function formatJobChanges(before: Posting, after: Posting, today: Day): string[] {
  return Object.entries(terms).flatMap(([name, format]) => {
    const [was, now] = [format(before, today), format(after, today)];
    return was === now ? [] : [`${name}: now ${now}, was ${was}`];
  });
}
