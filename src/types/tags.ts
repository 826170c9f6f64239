import type { HiringStep } from './hiringSteps';
import type { Topic } from './topics';

/** Reads say which of these they show. Writes and `refresh` frames say which they changed. */
export const tags = [
  'account',
  'packet',
  'postings',
  'drafts',
  'feed',
  'applications',
  'conversations',
  'agreements',
  'timesheets',
  'billing',
  'queue',
] as const;
export type Tag = (typeof tags)[number];

/** Operators hear of every change to these, whomever it concerns. */
export const operatorTags: Tag[] = ['postings', 'agreements', 'timesheets', 'billing', 'queue'];

/** What has changed for whoever gets a notice. Messages and jobs have frames of their own. */
export const tagsOfTopic: Record<Topic, Tag[]> = {
  applicants: ['applications', 'postings'],
  messages: [],
  offers: ['applications'],
  agreements: ['agreements'],
  timesheets: ['timesheets'],
  verification: ['packet'],
  jobAlerts: [],
  account: ['account', 'billing'],
};

const offerMoved: Tag[] = ['applications', 'feed'];
const applicantsChanged: Tag[] = [...offerMoved, 'postings'];
const hiresChanged: Tag[] = [...applicantsChanged, 'agreements'];

/** What a step changes for both sides, besides their conversation. */
export const tagsOfStep: Record<HiringStep, Tag[]> = {
  applied: applicantsChanged,
  applicationWithdrawn: applicantsChanged,
  applicantDeclined: applicantsChanged,
  offerSent: offerMoved,
  offerRevised: ['applications'],
  offerWithdrawn: offerMoved,
  offerExpired: offerMoved,
  offerAccepted: hiresChanged,
  offerDeclined: offerMoved,
  facilitySigned: ['agreements'],
  radiologistSigned: ['agreements'],
  agreementCancelled: hiresChanged,
  agreementEnded: hiresChanged,
};
