import * as z from 'zod';
import { route } from './contract';
import { hire } from './cover';
import { day, id, text } from './fields';
import { pay } from './pay';
import { posting } from './postings';
import { expectedQuantity, schedule } from './schedule';

const pricedDays = schedule.extend({ id, ...pay.shape, expectedQuantity });
const workingHours = posting.pick({
  shiftHours: true,
  dailyStartTime: true,
  dailyEndTime: true,
  dailyStartZone: true,
});
export type WorkingHours = z.infer<typeof workingHours>;

export const coveragePosting = pricedDays.extend({
  ...posting.pick({
    type: true,
    title: true,
    status: true,
    openings: true,
    siteName: true,
    workMode: true,
  }).shape,
  ...workingHours.shape,
  unneeded: z.array(z.string()),
});
export type CoveragePosting = z.infer<typeof coveragePosting>;

export const coverageOffer = pricedDays.extend({
  postingId: id,
  applicationId: id,
  radiologistName: z.string(),
});
export type CoverageOffer = z.infer<typeof coverageOffer>;

export const coverageHire = coverageOffer.extend({
  ...hire.pick({ status: true, closedOn: true, isReleased: true }).shape,
  ...workingHours.shape,
});
export type CoverageHire = z.infer<typeof coverageHire>;

export const coverage = z.object({
  postings: z.array(coveragePosting),
  liveOffers: z.array(coverageOffer),
  hires: z.array(coverageHire),
});
export type Coverage = z.infer<typeof coverage>;

export const maxCoverageDays = 366;
const dayLength = 86_400_000;

const coverageQuery = z
  .object({
    from: day,
    until: day,
    /** Narrows the CSV to one site. */
    site: text(80).optional(),
  })
  .refine(({ from, until }) => from <= until, {
    path: ['until'],
    error: 'The last day is before the first.',
  })
  .refine(
    ({ from, until }) => !(Date.parse(until) - Date.parse(from) >= maxCoverageDays * dayLength),
    {
      path: ['until'],
      error: `Ask for at most ${maxCoverageDays} days.`,
    },
  );
export type CoverageQuery = z.infer<typeof coverageQuery>;
export type DayRange = Omit<CoverageQuery, 'site'>;

export const coverageRoutes = {
  read: route({
    method: 'GET',
    path: '/coverage',
    summary:
      "The facility's postings, live offers and hires that reach into some days, other than permanent roles",
    access: ['facility'],
    query: coverageQuery,
    response: coverage,
  }),
  csv: route({
    method: 'GET',
    path: '/coverage/csv',
    summary: 'A row for each open, offered or hired shift, with its cost',
    access: ['facility'],
    query: coverageQuery,
    givesFile: ['text/csv'],
    response: z.unknown(),
  }),
};
