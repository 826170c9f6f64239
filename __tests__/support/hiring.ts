import { dayAt, plusDays, weekdayOf } from '@/helpers/calendar/days';
import { feeLineCents } from '@/helpers/rules/fees';
import type { Client } from './client';
import { withFees } from './otherRates';

/** A day counted from today, by the demo's clock in the demo facility's time zone. */
export async function dayFromNow(client: Client, days: number) {
  const { now } = await client.get('/demo/clock');
  return plusDays(dayAt(now, 'America/Los_Angeles'), days);
}

/** The first Monday of next month, which takes one turn of the calendar to reach. */
export async function mondayNextMonth(client: Client) {
  const first = `${plusDays(`${(await dayFromNow(client, 0)).slice(0, 7)}-01`, 32).slice(0, 7)}-01`;
  return plusDays(first, (8 - weekdayOf(first)) % 7);
}

export async function skipDays(client: Client, days: number) {
  const { now } = await client.get('/demo/clock');
  await client.post('/demo/clock', {
    now: new Date(Date.parse(now) + days * 86_400_000).toISOString(),
  });
}

/** Changes to the usual locum job that make one of each type. */
export const jobsByType = {
  locum: {},
  partTime: { type: 'partTime', rateCents: 320_000, rateUnit: 'shift', shiftHours: 8, endOn: null },
  perRead: { type: 'perRead', rateCents: 1235, rateUnit: 'read' },
  permanent: { type: 'permanent', rateCents: 50_000_000, rateUnit: 'salary', endOn: null },
};

/** A locum job at $300/hour that starts in ten days and runs for sixty. */
export async function jobBody(client: Client, changes = {}) {
  const startOn = await dayFromNow(client, 10);
  return {
    type: 'locum',
    title: 'Night cover',
    subspecialties: ['neuro', 'msk'],
    state: 'CA',
    modalities: ['ct'],
    rateCents: 30_000,
    rateUnit: 'hour',
    startOn,
    endOn: plusDays(startOn, 60),
    status: 'open',
    ...changes,
  };
}

export async function postJob(facility: Client, changes = {}) {
  return facility.post('/postings', await jobBody(facility, changes));
}

export function applyTo(radiologist: Client, posting, chosenDays = {}) {
  return radiologist.post(`/postings/${posting.id}/applications`, {
    termsVersion: posting.termsVersion,
    ...chosenDays,
  });
}

export function offerBody({ job }, changes: Record<string, any> = {}) {
  const rateCents = changes.rateCents ?? job.rateCents;
  return {
    rateCents,
    feeCents: feeLineCents(rateCents),
    ...(job.otherRates?.length > 0 && { otherRates: withFees(job.otherRates) }),
    startOn: job.startOn,
    terms: 'Final reads.',
    ...changes,
  };
}

export function offerTo(facility: Client, application, changes = {}) {
  return facility.post(`/applications/${application.id}/offers`, offerBody(application, changes));
}

/** Posts, applies, offers and accepts. */
export async function hire(
  facility: Client,
  radiologist: Client,
  jobChanges = {},
  offerChanges = {},
) {
  const posting = await postJob(facility, jobChanges);
  const application = await applyTo(radiologist, posting);
  const offer = await offerTo(facility, application, offerChanges);
  const agreement = await radiologist.post(`/offers/${offer.id}/accept`);
  return { posting, application, offer, agreement };
}
