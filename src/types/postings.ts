import * as z from 'zod';
import { byId, done, pageOf, pageQuery, route } from './contract';
import {
  choices,
  id,
  instant,
  line,
  modality,
  state,
  storedDays,
  subspecialty,
  text,
  timeZone,
} from './fields';
import { fileInfo } from './files';
import { jobDetails, noJobDetails, webLink } from './jobDetails';
import { pay } from './pay';
import { expectedQuantity, schedule } from './schedule';
import { jobTypes, roles, workModes } from './vocabulary';

export const jobType = z.enum(jobTypes, `Use one of: ${jobTypes.join(', ')}.`);

export const postingStatus = z.enum(['draft', 'open', 'filled', 'closed']);
export type PostingStatus = z.infer<typeof postingStatus>;

/** The error in the 404 for a posting that an operator took down. */
export const takenDown = {
  field: 'takenDown',
  message:
    'An operator removed this job from the marketplace, so it can no longer be read or applied to.',
};

const badShift = 'Enter 1 to 24 hours, in quarter hours.';
export const maxSingleDays = 400;
export const maxOpenings = 100;
const badOpenings = `Enter 1 to ${maxOpenings} openings.`;

/** All that a facility says about a job. Rules that span fields are in `postingErrors`. */
export const postingTerms = z.object({
  type: jobType,
  title: line(120, 'Enter a title.'),
  ...pay.shape,
  shiftHours: z
    .number(badShift)
    .min(1, badShift)
    .max(24, badShift)
    .multipleOf(0.25, badShift)
    .nullable(),
  ...schedule.shape,
  days: schedule.shape.days
    .unwrap()
    .max(maxSingleDays, `Choose at most ${maxSingleDays}.`)
    .nullable(),
  expectedQuantity,
  subspecialties: choices(subspecialty, 'Choose at least one subspecialty.'),
  modalities: choices(modality, 'Choose at least one modality.'),
  workMode: z.enum(workModes, `Use one of: ${workModes.join(', ')}.`),
  siteName: line(80, 'Name the site.').nullable(),
  city: line(80, 'Enter the city.').nullable(),
  state,
  /** Further states where a remote job's patients are. It needs a licence in each. */
  otherStates: z
    .array(state, 'Give a list of states.')
    .max(60, 'Choose at most 60.')
    .overwrite((all) => [...new Set(all)].sort()),
  /** Whether a radiologist must apply for every open day. */
  allDaysRequired: z.boolean('Use true or false.'),
  /** How many radiologists are needed on each day. */
  openings: z.int(badOpenings).min(1, badOpenings).max(maxOpenings, badOpenings),
  descriptionText: text(20_000),
  attachmentRef: id.nullable(),
  attachmentUrl: webLink.nullable(),
  ...jobDetails.shape,
});
export type PostingTerms = z.infer<typeof postingTerms>;

export const optionalTermDefaults = {
  otherRates: [],
  shiftHours: null,
  endOn: null,
  weekdays: null,
  days: null,
  expectedQuantity: null,
  workMode: 'onSite',
  siteName: null,
  city: null,
  otherStates: [],
  allDaysRequired: false,
  openings: 1,
  descriptionText: '',
  attachmentRef: null,
  attachmentUrl: null,
  ...noJobDetails,
} satisfies Partial<PostingTerms>;

const draftOrOpen = z.enum(['draft', 'open'], 'Use draft or open.');

const isPublic = z.boolean('Use true or false.');
/** The revision that was on screen. The write is refused if the posting has changed since. */
const revision = z.int('Give the revision that you read.');

export const postingChanges = postingTerms
  .extend({ status: draftOrOpen, isPublic, revision })
  .partial();
export type PostingChanges = z.infer<typeof postingChanges>;

/** The versions of a draft that the writer has seen or sent. Any other is a colleague's. */
export const knownVersions = z.array(id).max(20, 'Give at most 20 versions.');

export const newPosting = postingChanges.omit({ revision: true }).extend({
  ...postingTerms.pick({
    type: true,
    title: true,
    subspecialties: true,
    state: true,
    modalities: true,
    rateCents: true,
    rateUnit: true,
    startOn: true,
  }).shape,
  status: draftOrOpen,
  /** The posting that this one began as a copy of, whose free replacement it shares. */
  duplicateOf: id.optional(),
  /** The unfinished draft that this posting replaces. */
  draft: z.object({ id, knownVersions }).optional(),
});
export type NewPosting = z.infer<typeof newPosting>;

export const correction = postingChanges.omit({ status: true });
export type Correction = z.infer<typeof correction>;

/** Left out, the expected quantity follows the number of days, and the openings stay as they were. */
export const newDates = postingTerms
  .pick({ endOn: true, weekdays: true, days: true, expectedQuantity: true, openings: true })
  .partial()
  .extend({ startOn: schedule.shape.startOn });
export type NewDates = z.infer<typeof newDates>;

export const posting = postingTerms.extend({
  id,
  facilityId: id,
  facilityName: z.string(),
  status: postingStatus,
  modalities: z.array(modality),
  /** Describes the file at `attachmentRef`. */
  attachment: fileInfo.nullable(),
  /** Rises whenever a field changes that decides what the rate is worth. */
  termsVersion: z.int(),
  /** True from the first application on. */
  isLocked: z.boolean(),
  /** Rises with every edit. */
  revision,
  /** Whether anyone may read it on the web while it is open. */
  isPublic,
  /** How many hires stand, those on the postings that it replaced included. */
  openingsTaken: z.int(),
  /** A dated job's days that are full or not needed. */
  takenDays: storedDays,
  /** A dated job's days that can still be applied for. */
  openDays: storedDays.nullable(),
  /** The same for an ongoing job that names weekdays. */
  openWeekdays: z.array(z.int()).nullable(),
  /** The facility's, which decides when a day has passed. */
  timeZone: timeZone.default('America/New_York'),
  /** Why an operator took it down. Only its facility and operators can still read it. */
  takenDownReason: z.string().nullable(),
  publishedAt: instant.nullable(),
  createdAt: instant,
});
export type Posting = z.infer<typeof posting>;

/** What every job card shows, wherever it appears. */
export const jobSummary = posting.pick({
  id: true,
  type: true,
  title: true,
  facilityName: true,
  rateCents: true,
  rateUnit: true,
  otherRates: true,
  modalities: true,
  shiftHours: true,
  startOn: true,
  endOn: true,
  weekdays: true,
  days: true,
  expectedQuantity: true,
  subspecialties: true,
  workMode: true,
  siteName: true,
  city: true,
  state: true,
  otherStates: true,
  dailyStartTime: true,
  dailyEndTime: true,
  dailyStartZone: true,
  allDaysRequired: true,
  takenDays: true,
  openWeekdays: true,
  timeZone: true,
  status: true,
});
export type JobSummary = z.infer<typeof jobSummary>;

/** The terms on which someone applies, offers or accepts. */
export const shownJob = jobSummary.omit({
  id: true,
  title: true,
  facilityName: true,
  subspecialties: true,
  takenDays: true,
  openWeekdays: true,
  timeZone: true,
  status: true,
});
export type ShownJob = z.infer<typeof shownJob>;

export const shownPosting = shownJob.extend(
  posting.pick({ title: true, status: true, openingsTaken: true, revision: true }).shape,
);
export type ShownPosting = z.infer<typeof shownPosting>;

export const postingDetail = posting.extend({
  /** For its own facility: the offers that await an answer, which closing it would withdraw. */
  liveOfferCount: z.int().default(0),
  /** Its latest repost. */
  replacedBy: id.nullable().default(null),
});
export type PostingDetail = z.infer<typeof postingDetail>;

export const shownClosing = shownPosting.extend({ liveOfferCount: z.int() });
export type ShownClosing = z.infer<typeof shownClosing>;

export const ownPosting = jobSummary.extend({
  applicantCount: z.int(),
  /** Those who applied since anyone at the facility last looked. */
  newApplicantCount: z.int(),
});
export type OwnPosting = z.infer<typeof ownPosting>;

export const ownPostingsQuery = pageQuery.extend({
  status: postingStatus.optional(),
  search: text(100).optional(),
});
export type OwnPostingsQuery = z.output<typeof ownPostingsQuery>;

export const postingRoutes = {
  create: route({
    method: 'POST',
    path: '/postings',
    summary: 'Publishes a job, or saves it as a draft',
    access: ['facility'],
    body: newPosting,
    response: posting,
  }),
  listOwn: route({
    method: 'GET',
    path: '/postings',
    summary: "The facility's postings, newest first",
    access: ['facility'],
    query: ownPostingsQuery,
    response: pageOf(ownPosting),
  }),
  read: route({
    method: 'GET',
    path: '/postings/:id',
    summary: "One posting. A draft is its facility's alone",
    access: roles,
    params: byId,
    response: postingDetail,
  }),
  edit: route({
    method: 'PATCH',
    path: '/postings/:id',
    summary: 'Changes the given fields, unless an application has locked them',
    access: ['facility'],
    params: byId,
    body: postingChanges,
    response: posting,
  }),
  close: route({
    method: 'POST',
    path: '/postings/:id/close',
    summary: 'Closes a posting and withdraws its offers',
    access: ['facility'],
    params: byId,
    shown: shownClosing,
    response: posting,
  }),
  duplicate: route({
    method: 'POST',
    path: '/postings/:id/duplicate',
    summary: 'Publishes the same job for new dates',
    access: ['facility'],
    params: byId,
    body: newDates,
    shown: shownPosting,
    response: posting,
  }),
  repost: route({
    method: 'POST',
    path: '/postings/:id/repost',
    summary: 'Closes a posting, publishes it corrected and invites its applicants',
    access: ['facility'],
    params: byId,
    body: correction,
    shown: shownClosing,
    response: posting,
  }),
  remove: route({
    method: 'DELETE',
    path: '/postings/:id',
    summary: 'Deletes a posting that was never published',
    access: ['facility'],
    params: byId,
    shown: shownPosting,
    response: done,
  }),
  markApplicantsSeen: route({
    method: 'POST',
    path: '/postings/:id/applicants-seen',
    summary: "Gives the posting's new applications, which then no longer count as new",
    access: ['facility'],
    params: byId,
    response: z.object({ applicationIds: z.array(id) }),
  }),
};
