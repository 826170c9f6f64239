import type { ShownHiring } from '@/types/offers';
import type { ShownClosing, ShownJob, ShownPosting } from '@/types/postings';
import { modalityLabels, postingStatusLabels, typeLabels, workModeLabels } from '../format/labels';
import { formatCount, unitNames } from '../format/money';
import { offerStatusLabels } from '../format/offer';
import { formatSchedule } from '../format/schedule';
import { changesIn, type Changes } from './changes';
import { formatDailyHours } from './days';
import { formatPlace, joinFacts } from './job';
import { formatPay } from './pay';

export const jobChanges = changesIn<ShownJob>({
  Rate: formatPay,
  Type: (job) => typeLabels[job.type],
  'Shift length': (job) => (job.shiftHours ? formatCount(job.shiftHours, 'hour') : 'not stated'),
  Dates: formatSchedule,
  'Expected work': ({ expectedQuantity, rateUnit }) =>
    expectedQuantity ? formatCount(expectedQuantity, unitNames[rateUnit]) : 'not stated',
  Hours: (job) => formatDailyHours(job) ?? 'not stated',
  Place: (job) => joinFacts(job.siteName, formatPlace(job), workModeLabels[job.workMode]),
  Modalities: ({ modalities }) =>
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

const liveOfferChanges = changesIn<ShownClosing>({
  'Open offers': ({ liveOfferCount }) => String(liveOfferCount),
});

export const closingChanges: Changes<ShownClosing> = (was, now, today) => [
  ...postingChanges(was, now, today),
  ...liveOfferChanges(was, now),
];

type ShownOffer = NonNullable<ShownHiring['offer']>;

const revisionChanges = changesIn<ShownOffer>({
  Offer: formatPay,
  'Offered dates': formatSchedule,
});

const offerChanges: Changes<ShownOffer | null> = (was, now, today) => {
  if (!now || (was?.id === now.id && was.status === now.status)) return [];
  const offer = `offer of ${formatPay(now, today)}`;
  const status = offerStatusLabels[now.status].toLowerCase();
  if (was?.id === now.id) return [`The ${offer} is now ${status}`];
  if (was?.status !== 'sent' || now.status !== 'sent') return [`A new ${offer} is ${status}`];
  const named = revisionChanges(was, now, today);
  return named.length > 0 ? named : ["The offer's terms were revised"];
};

/** An application's latest offer, and the job as posted. */
export const hiringChanges: Changes<ShownHiring> = (was, now, today) => [
  ...offerChanges(was.offer, now.offer, today),
  ...jobChanges(was.job, now.job, today).map(
    (line) => `Posted ${line.charAt(0).toLowerCase()}${line.slice(1)}`,
  ),
];
