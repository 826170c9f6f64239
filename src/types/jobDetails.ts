import * as z from 'zod';
import { groupDigits } from './digits';
import { line, timeZone } from './fields';

function oneOf<const Values extends readonly [string, ...string[]]>(
  values: Values,
): z.ZodEnum<z.util.ToEnum<Values[number]>> {
  return z.enum(values, `Use one of: ${values.join(', ')}.`);
}

function wholeNumber(max: number, noun: string): z.ZodInt {
  const message = `Enter a whole number of ${noun}, from 1 to ${groupDigits(max)}.`;
  return z.int(message).min(1, message).max(max, message);
}

export const callDuty = oneOf(['none', 'fromHome', 'onSite']);
export type CallDuty = z.infer<typeof callDuty>;

export const readKind = oneOf(['final', 'preliminary', 'both']);
export type ReadKind = z.infer<typeof readKind>;

export const malpracticeCover = oneOf(['facility', 'facilityWithTail', 'radiologist']);
export type MalpracticeCover = z.infer<typeof malpracticeCover>;

export const travelCover = oneOf(['covered', 'stipend', 'notCovered']);
export type TravelCover = z.infer<typeof travelCover>;

const clockTime = z.iso.time({ precision: -1, error: 'Give the time as HH:MM.' }).nullable();
const badBonus = 'Enter a bonus above zero and at most $1,000,000.';

/** What a facility may add about a job. None of it alters the rate or the fee's base. */
export const jobDetails = z.object({
  /** On a 24-hour clock, in `dailyStartZone`. An end that is not after the start is the next day's. */
  dailyStartTime: clockTime,
  dailyEndTime: clockTime,
  dailyStartZone: timeZone.nullable(),
  studiesPerDay: wholeNumber(1000, 'studies').nullable(),
  callDuty: callDuty.nullable(),
  readKind: readKind.nullable(),
  malpracticeCover: malpracticeCover.nullable(),
  travelCover: travelCover.nullable(),
  pacs: line(80, 'Name the PACS.').nullable(),
  credentialingWeeks: wholeNumber(52, 'weeks').nullable(),
  bonusCents: z.int(badBonus).min(1, badBonus).max(100_000_000, badBonus).nullable(),
  leaveWeeks: wholeNumber(40, 'weeks').nullable(),
  partnershipYears: wholeNumber(10, 'years').nullable(),
});
export type JobDetails = z.infer<typeof jobDetails>;

export const permanentOnlyDetails = ['bonusCents', 'leaveWeeks', 'partnershipYears'] as const;

export const noJobDetails = Object.fromEntries(
  jobDetails.keyof().options.map((field) => [field, null]),
) as Record<keyof JobDetails, null>;

const badLink = 'Enter a web address, such as example.org/job.';
const hasScheme = /^[a-z][a-z\d+.-]*:(?!\d)/i;
// A name before an @ is an e-mail address, or hides where the link leads.
const plainHost = /^https?:\/\/[^\s/\\?#@]+\.[^\s/\\?#@]+([/?#]|$)/i;

/** An http(s) address. "example.org/job" is understood. */
export const webLink = line(2000, badLink)
  .overwrite((link) => (hasScheme.test(link) ? link : `https://${link.replace(/^\/\//, '')}`))
  .max(2000, { error: 'Use at most 2,000 characters.', abort: true })
  .regex(plainHost, { error: badLink, abort: true })
  .check(z.url(badLink));
