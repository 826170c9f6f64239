import * as z from 'zod';
import { route } from './contract';
import { choices, day, id, text } from './fields';
import { maxSingleDays, newPosting, postingTerms } from './postings';

export const maxImportedPostings = 200;
export const maxImportKeyLength = 300;

/** A dated posting as an import compares it with a file. */
export const postedShifts = postingTerms
  .pick({
    title: true,
    subspecialties: true,
    modalities: true,
    workMode: true,
    city: true,
    state: true,
    rateCents: true,
    rateUnit: true,
    shiftHours: true,
  })
  .extend({
    id,
    /** Its shift's name, site and times. */
    importKey: z.string(),
    isImported: z.boolean(),
    /** From today on. */
    days: z.array(z.object({ day, open: z.int(), hired: z.int(), isOffered: z.boolean() })),
  });
export type PostedShifts = z.infer<typeof postedShifts>;

export const postedSchedule = z.object({ postings: z.array(postedShifts), version: z.string() });
export type PostedSchedule = z.infer<typeof postedSchedule>;

const tooMany = `An import can publish or change at most ${maxImportedPostings} postings.`;
export const removal = z.object({
  id,
  days: choices(day, 'Name the days to remove.', 5 * maxSingleDays),
});
export type Removal = z.infer<typeof removal>;

export const scheduleImport = z.object({
  /** Of the posted schedule that the file was compared with. */
  version: text(100, 'Give the version of the posted schedule.'),
  postings: z
    .array(
      newPosting
        .omit({ status: true, draft: true })
        .extend({ importKey: text(maxImportKeyLength) }),
      'Give a list of postings.',
    )
    .max(maxImportedPostings, tooMany)
    .optional(),
  removals: z.array(removal, 'Give a list.').max(maxImportedPostings, tooMany).optional(),
});
export type ScheduleImport = z.infer<typeof scheduleImport>;

export const scheduleImportRoutes = {
  readPosted: route({
    method: 'GET',
    path: '/posted-schedule',
    summary: "The facility's dated postings from today on, with each day's open and hired places",
    access: ['facility'],
    response: postedSchedule,
  }),
  publish: route({
    method: 'POST',
    path: '/schedule-imports',
    summary:
      'Publishes postings and removes posted days, all or nothing, unless the posted schedule has changed',
    access: ['facility'],
    body: scheduleImport,
    maxBodyBytes: 1_000_000,
    response: z.object({ postingIds: z.array(id) }),
  }),
};
