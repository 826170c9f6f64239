import type { ShownHiring } from '@/types/offers';
import type { Posting, ShownJob, ShownPosting } from '@/types/postings';
import { modalityLabels, postingStatusLabels, typeLabels, workModeLabels } from '../format/labels';
import { formatCount, formatRate } from '../format/money';
import { offerStatusLabels } from '../format/offer';
import { formatSchedule, formatShortSpan } from '../format/schedule';
import { changesIn, type Changes } from './changes';
import { formatPlace, joinFacts } from './job';

export const jobChanges = changesIn<ShownJob & Partial<Pick<Posting, 'modalities'>>>({
  Rate: (job) => formatRate(job.rateCents, job.rateUnit),
  Type: (job) => typeLabels[job.type],
  'Shift length': (job) => (job.shiftHours ? formatCount(job.shiftHours, 'hour') : 'not stated'),
  Dates: formatSchedule,
  'Expected work': ({ expectedQuantity, rateUnit }) =>
    expectedQuantity ? formatCount(expectedQuantity, rateUnit) : 'not stated',
  Place: (job) => joinFacts(formatPlace(job), workModeLabels[job.workMode]),
  Modalities: ({ modalities = [] }) =>
    modalities
      .map((modality) => modalityLabels[modality])
      .sort()
      .join(', '),
});

const standingChanges = changesIn<ShownPosting>({
  Title: ({ title }) => title,
  Status: ({ status }) => postingStatusLabels[status],
  Hired: ({ openingsTaken }) => String(openingsTaken),
});

/** As its own facility sees it, for whom every edit counts. */
export const postingChanges: Changes<ShownPosting> = (was, now, today) => {
  const named = [...jobChanges(was, now, today), ...standingChanges(was, now)];
  return named.length === 0 && was.revision !== now.revision
    ? ['Its description or other details were edited']
    : named;
};

const offerChanges = changesIn<ShownHiring>({
  Offer: ({ offer }, today) =>
    offer
      ? `${formatRate(offer.rateCents, offer.rateUnit)} (${formatShortSpan(offer, today)}, ${offerStatusLabels[offer.status].toLowerCase()})`
      : 'none',
});

/** An application's latest offer, and the job as posted. */
export const hiringChanges: Changes<ShownHiring> = (was, now, today) => {
  const named = offerChanges(was, now, today);
  const isRevised = named.length === 0 && was.offer?.id !== now.offer?.id;
  return [
    ...(isRevised ? ['The offer was revised, at the same rate'] : named),
    ...jobChanges(was.job, now.job, today).map(
      (line) => `Posted ${line[0]?.toLowerCase()}${line.slice(1)}`,
    ),
  ];
};
