import * as z from 'zod';
import { byId, done, pageOf, route } from './contract';
import { day, id, instant, modality, subspecialty, text } from './fields';
import { fileInfo } from './files';
import { byRateField, maxHolidays } from './pay';
import { knownVersions, postingTerms } from './postings';
import { schedule } from './schedule';
import { ofAnyRelease } from './stored';

const typed = text(200);

/** The posting form as it was typed, finished or not. */
export const postingForm = postingTerms
  .pick({
    type: true,
    rateUnit: true,
    workMode: true,
    state: true,
    otherStates: true,
    allDaysRequired: true,
    dailyStartTime: true,
    dailyEndTime: true,
    dailyStartZone: true,
    callDuty: true,
    readKind: true,
    malpracticeCover: true,
    travelCover: true,
  })
  .extend({
    rate: typed,
    /** Per-read work whose modalities each have a price, in place of `rate`. */
    isByModality: z.boolean(),
    ...byRateField(() => typed),
    /** Null while the federal holidays among the dates stand. */
    holidays: z.array(day).max(maxHolidays).nullable(),
    includedWrvus: typed,
    shiftHours: typed,
    schedule: schedule.nullable(),
    subspecialties: z.array(subspecialty).max(20),
    modalities: z.array(modality).max(20),
    siteName: typed,
    city: typed,
    /** Null while the suggested title stands. */
    title: typed.nullable(),
    descriptionText: text(40_000),
    attachment: fileInfo.extend({ name: text(1000) }).nullable(),
    attachmentUrl: text(4000),
    expectedQuantity: typed,
    openings: typed,
    studiesPerDay: typed,
    pacs: typed,
    credentialingWeeks: typed,
    bonus: typed,
    leaveWeeks: typed,
    partnershipYears: typed,
    /** The posting that a duplicate began from. */
    duplicateOf: id.optional(),
  });
export type PostingForm = z.infer<typeof postingForm>;
export type PostingField = keyof PostingForm;

export const postingDraft = z.object({
  id,
  form: postingForm,
  /** Made up by whoever saved it last. */
  version: id,
  savedAt: instant,
  /** An e-mail address. Null once that account is deleted. */
  savedBy: z.string().nullable(),
});
export type PostingDraft = z.infer<typeof postingDraft>;

export const draftSummary = postingDraft
  .omit({ version: true })
  .extend({ form: postingForm.omit({ descriptionText: true }) });
export type DraftSummary = z.infer<typeof draftSummary>;

export const draftSave = z.object({ form: ofAnyRelease(postingForm), version: id, knownVersions });
export type DraftSave = z.infer<typeof draftSave>;

/** What seldom changes from one of a facility's postings to the next. */
export const facilityFacts = postingTerms.pick({
  workMode: true,
  siteName: true,
  city: true,
  state: true,
  otherStates: true,
  malpracticeCover: true,
  travelCover: true,
  pacs: true,
  credentialingWeeks: true,
});
export type FacilityFacts = z.infer<typeof facilityFacts>;

/** A named site, as its latest posting has it. */
export const site = facilityFacts
  .omit({ malpracticeCover: true, travelCover: true })
  .extend({ siteName: z.string() });
export type Site = z.infer<typeof site>;

export const maxDrafts = 100;

export const draftRoutes = {
  list: route({
    method: 'GET',
    path: '/posting-drafts',
    summary: "All of the facility's unfinished postings, last saved first",
    access: ['facility'],
    response: pageOf(draftSummary),
  }),
  read: route({
    method: 'GET',
    path: '/posting-drafts/:id',
    summary: 'One unfinished posting, as it was typed',
    access: ['facility'],
    params: byId,
    response: postingDraft,
  }),
  save: route({
    method: 'PUT',
    path: '/posting-drafts/:id',
    summary:
      'Keeps an unfinished posting, unless it would overwrite a version not known to the caller',
    access: ['facility'],
    params: byId,
    body: draftSave,
    response: done,
  }),
  remove: route({
    method: 'DELETE',
    path: '/posting-drafts/:id',
    summary: 'Deletes an unfinished posting',
    access: ['facility'],
    params: byId,
    response: done,
  }),
  facilityFacts: route({
    method: 'GET',
    path: '/posting-defaults',
    summary: 'Facts about the facility, from its last published posting, and its sites',
    access: ['facility'],
    response: z.object({ facts: facilityFacts.nullable(), sites: z.array(site) }),
  }),
};
