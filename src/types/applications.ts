import * as z from 'zod';
import { agreement } from './agreements';
import { byId, pageOf, pageQuery, route } from './contract';
import { hire } from './cover';
import { day, id, instant, storedDays, subspecialty, text } from './fields';
import { offer, shownOffer } from './offers';
import { licenceStanding, packetStatus } from './packets';
import { jobSummary, shownJob } from './postings';
import { chosenDays } from './schedule';

export const applicationStatus = z.enum([
  'applied',
  'offered',
  'accepted',
  'declined',
  'withdrawn',
  'rejected',
]);
export type ApplicationStatus = z.infer<typeof applicationStatus>;

export const application = z.object({
  id,
  postingId: id,
  radiologistId: id,
  conversationId: id,
  note: z.string(),
  status: applicationStatus,
  ...chosenDays.shape,
  days: storedDays.nullable(),
  /** True while any of its agreements is not cancelled. */
  isHired: z.boolean(),
  createdAt: instant,
  job: jobSummary,
  radiologist: z.object({
    fullName: z.string(),
    subspecialties: z.array(subspecialty),
    packetStatus,
    ...licenceStanding.shape,
  }),
  /** Whether the facility may read the packet through this application. */
  isPacketOpen: z.boolean().default(false),
  /** The repost to which the radiologist is invited, while it is open and they have not applied. */
  invitedTo: jobSummary.nullable().default(null),
  /** The latest offer, whatever became of it. */
  offer: offer.nullable(),
  /** The latest agreement that is not cancelled, or else the latest offer's. */
  agreementId: id.nullable(),
  agreement: agreement
    .pick({ status: true, facilitySignedAt: true, radiologistSignedAt: true })
    .nullable(),
});
export type Application = z.infer<typeof application>;

const sentOffer = offer.extend({
  /** Shown to the facility only, and only while the sender has an account. */
  senderEmail: z.string().nullable(),
});
export type SentOffer = z.infer<typeof sentOffer>;

const overlap = z.object({
  agreementId: id,
  title: z.string(),
  facilityName: z.string(),
  firstDay: day,
  /** Null when both are ongoing. */
  dayCount: z.int().nullable(),
});
export type Overlap = z.infer<typeof overlap>;

export const earlierInvoice = z.object({ id, number: z.string(), feeCents: z.int() });
export type EarlierInvoice = z.infer<typeof earlierInvoice>;

export const applicationDetail = application.extend({
  /** Every offer made, newest first. */
  offers: z.array(sentOffer),
  /** For the radiologist: an operator took the job down. */
  isJobTakenDown: z.boolean(),
  /** For the radiologist: work already accepted on days of the live offer. */
  overlaps: z.array(overlap),
  /** For the facility: what the posting promises, from which a first offer's terms start. */
  postedTerms: z.string(),
  /** For the facility: the terms of its last offer that had any. */
  lastTerms: z.string().nullable(),
  /** For the facility: whether the next offer on this posting carries no fee. */
  hasFreeReplacement: z.boolean(),
  /** For the facility, on a permanent job: invoices that stand from cancelled hires of this person. */
  earlierInvoices: z.array(earlierInvoice),
  /** The radiologist's agreements for this job that are not cancelled, oldest first. */
  hires: z.array(hire),
});
export type ApplicationDetail = z.infer<typeof applicationDetail>;

const applicationsQuery = pageQuery.extend({
  /** `mine` keeps those that wait for the caller's answer or signature. */
  turn: z.literal('mine', 'Use mine, or leave it out.').optional(),
  /** Keeps those who applied for this day, or for its weekday. */
  day: day.optional(),
});
export type ApplicationsQuery = z.output<typeof applicationsQuery>;

export const maxNoteLength = 1000;
/** Days or weekdays that are left out are all that are open. */
export const newApplication = chosenDays.partial().extend({
  termsVersion: z.int('Give the termsVersion of the posting that you read.'),
  note: text(maxNoteLength).default(''),
});
export type NewApplication = z.infer<typeof newApplication>;

export const applicationRoutes = {
  create: route({
    method: 'POST',
    path: '/postings/:id/applications',
    summary: 'Applies to a posting on the terms that were read',
    access: ['radiologist'],
    params: byId,
    body: newApplication,
    shown: shownJob,
    response: application,
  }),
  listForPosting: route({
    method: 'GET',
    path: '/postings/:id/applications',
    summary: "A posting's applicants, newest first",
    access: ['facility'],
    params: byId,
    query: applicationsQuery,
    response: pageOf(application),
  }),
  listOwn: route({
    method: 'GET',
    path: '/applications',
    summary: "The radiologist's applications, newest first",
    access: ['radiologist'],
    query: applicationsQuery,
    response: pageOf(application),
  }),
  read: route({
    method: 'GET',
    path: '/applications/:id',
    summary: 'One application with all its offers',
    access: ['radiologist', 'facility'],
    params: byId,
    response: applicationDetail,
  }),
  withdraw: route({
    method: 'POST',
    path: '/applications/:id/withdraw',
    summary: 'Withdraws an application, which declines its live offer',
    access: ['radiologist'],
    params: byId,
    shown: shownOffer,
    response: application,
  }),
  reject: route({
    method: 'POST',
    path: '/applications/:id/reject',
    summary: 'Declines an applicant, which withdraws their live offer',
    access: ['facility'],
    params: byId,
    shown: shownOffer,
    response: application,
  }),
};
