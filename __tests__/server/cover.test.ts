import { expect, test } from 'vitest';
import { plusDays, weekdayOf } from '@/helpers/calendar/days';
import { formatDay } from '@/helpers/format/dates';
import { advertisedWork } from '@/helpers/rules/openDays';
import {
  applyTo,
  dayFromNow,
  jobBody,
  jobsByType,
  offerBody,
  offerTo,
  postJob,
  skipDays,
} from '../support/hiring';
import { useTestServer } from '../support/testServer';
import { signBoth } from '../support/work';

const server = useTestServer();
const byShift = { rateCents: 320_000, rateUnit: 'shift', shiftHours: 8 };

async function postDays(count: number, changes = {}, startsIn = 10) {
  const facility = await server.newFacility();
  const startOn = await dayFromNow(facility, startsIn);
  const days = Array.from({ length: count }, (_, at) => plusDays(startOn, at));
  const posting = await postJob(facility, { ...byShift, startOn, endOn: days.at(-1), ...changes });
  const read = () => facility.get(`/postings/${posting.id}`);
  return { facility, posting, days, read };
}

async function offered(facility, posting, chosen = {}, offerChanges = {}) {
  const radiologist = await server.newRadiologist();
  const application = await applyTo(radiologist, posting, chosen);
  const offer = await offerTo(facility, application, offerChanges);
  return {
    radiologist,
    application,
    offer,
    accept: () => radiologist.post(`/offers/${offer.id}/accept`),
  };
}

async function hired(facility, posting, chosen = {}, offerChanges = {}) {
  const one = await offered(facility, posting, chosen, offerChanges);
  return { ...one, agreement: await one.accept() };
}

const tryApplying = (radiologist, { id, termsVersion }, chosen) =>
  radiologist.call('POST', `/postings/${id}/applications`, { termsVersion, ...chosen });
const inFeed = async (posting, query = '') =>
  (await server.radiologist.all(`/feed${query}`)).some(({ id }) => id === posting.id);
const allMailTo = async ({ user }) =>
  (await server.mailTo(user.email)).map(({ text }) => text).join();
const short = (day: string) => formatDay(day, day);

test('three radiologists fill eight days, and a cancellation returns its own days alone', async () => {
  const { facility, posting, days, read } = await postDays(8);
  const first = await offered(facility, posting, { days: days.slice(0, 3) });
  const second = await offered(facility, posting, { days: days.slice(3, 7) });
  const rival = await offered(facility, posting, { days: [days[2], days[7]] });
  expect(first.offer).toMatchObject({ startOn: days[0], endOn: days[2], days: null });
  expect(rival.offer.days).toEqual([days[2], days[7]]);

  await first.accept();
  expect(await read()).toMatchObject({ status: 'open', openDays: days.slice(3), openingsTaken: 1 });
  const refusal = await rival.radiologist.call('POST', `/offers/${rival.offer.id}/accept`);
  expect([refusal.status, refusal.body.detail]).toEqual([
    409,
    expect.stringContaining(`${short(days[2])}`),
  ]);
  expect(await allMailTo(rival.radiologist)).toContain('Still open: ');

  const agreement = await second.accept();
  const last = await offerTo(facility, rival.application);
  expect(last).toMatchObject({ startOn: days[7], endOn: days[7] });
  await rival.radiologist.post(`/offers/${last.id}/accept`);
  expect(await read()).toMatchObject({ status: 'filled', openDays: [], openingsTaken: 3 });
  expect(await inFeed(posting)).toBe(false);
  expect((await facility.get(`/postings/${posting.id}/cover`)).hires).toHaveLength(3);

  await second.radiologist.post(`/agreements/${agreement.id}/cancel`);
  expect(await read()).toMatchObject({
    status: 'open',
    openDays: days.slice(3, 7),
    openingsTaken: 2,
  });
  expect(await inFeed(posting, `?from=${days[3]}&until=${days[3]}`)).toBe(true);
  expect(await inFeed(posting, `?from=${days[0]}&until=${days[2]}`)).toBe(false);
  const forDay = await facility.all(`/postings/${posting.id}/applications?day=${days[7]}`);
  expect(forDay.map(({ id }) => id)).toEqual([rival.application.id]);
});

test('a day that cannot be had is named with the reason, and nothing changes', async () => {
  const { facility, posting, days } = await postDays(4, {}, -1);
  await hired(facility, posting, { days: [days[2]] }, { startOn: days[2] });
  const radiologist = await server.newRadiologist();
  const outside = plusDays(days[3], 1);
  for (const [day, status, why] of [
    [days[0], 400, 'has passed'],
    [days[2], 409, 'has been filled'],
    [outside, 400, "is not one of this job's days"],
  ] as const) {
    const reply = await tryApplying(radiologist, posting, { days: [days[1], day] });
    expect([reply.status, reply.body.detail]).toEqual([
      status,
      expect.stringMatching(`${short(day)}.* ${why}`),
    ]);
  }
  expect((await tryApplying(radiologist, posting, { weekdays: [1] })).status).toBe(400);
  expect(await radiologist.all('/applications')).toEqual([]);
  const application = await applyTo(radiologist, posting);
  expect(application.days).toEqual([days[1], days[3]]);
  const offer = await facility.call(
    'POST',
    `/applications/${application.id}/offers`,
    offerBody(application, { startOn: days[2], days: [days[2]] }),
  );
  expect(offer.status).toBe(409);
  expect((await radiologist.get(`/applications/${application.id}`)).status).toBe('applied');
});

test('a job for one radiologist on all days takes no application for some', async () => {
  const { posting, days } = await postDays(3, { allDaysRequired: true });
  const reply = await tryApplying(server.radiologist, posting, { days: days.slice(0, 2) });
  expect([reply.status, reply.body.detail]).toEqual([400, expect.stringContaining(short(days[2]))]);
  expect((await applyTo(server.radiologist, posting, { days })).days).toEqual(days);
});

test('someone who is hired takes further days under a further agreement, and never a day twice', async () => {
  const { facility, posting, days, read } = await postDays(4, { openings: 2 });
  const { radiologist, application, agreement } = await hired(facility, posting, {
    days: days.slice(0, 2),
  });
  const status = async () => (await facility.get(`/applications/${application.id}`)).status;
  expect((await tryApplying(radiologist, posting, { days: [days[1]] })).status).toBe(409);
  const again = await applyTo(radiologist, posting);
  expect(again).toMatchObject({
    id: application.id,
    status: 'applied',
    days: days.slice(2),
    agreementId: agreement.id,
  });

  await radiologist.post(`/offers/${(await offerTo(facility, again)).id}/decline`);
  expect(await status()).toBe('accepted');
  const further = await radiologist.post(`/offers/${(await offerTo(facility, again)).id}/accept`);
  expect(further).toMatchObject({
    applicationId: application.id,
    startOn: days[2],
    endOn: days[3],
  });
  expect(await read()).toMatchObject({ openDays: days, openingsTaken: 2 });

  await facility.post(`/agreements/${further.id}/cancel`);
  expect(await facility.get(`/applications/${application.id}`)).toMatchObject({
    status: 'accepted',
    agreementId: agreement.id,
  });
  await facility.post(`/agreements/${agreement.id}/cancel`);
  expect(await status()).toBe('declined');
});

test('days that the posting lacks fill nothing, and their offer outlasts its filling', async () => {
  const { facility, posting, days, read } = await postDays(2);
  const later = plusDays(days[1], 5);
  const [early, late] = [
    await offered(facility, posting, {}, { startOn: later }),
    await offered(facility, posting, {}, { startOn: later }),
  ];
  await early.accept();
  expect(await read()).toMatchObject({ status: 'open', openDays: days });
  await hired(facility, posting);
  expect((await late.accept()).startOn).toBe(later);
  expect((await read()).status).toBe('filled');
});

test('an ongoing job is covered by weekday, and an ended place reopens only when asked', async () => {
  const facility = await server.newFacility();
  const posting = await postJob(facility, {
    ...jobsByType.partTime,
    weekdays: [2, 4],
    expectedQuantity: 8,
  });
  const read = () => facility.get(`/postings/${posting.id}`);
  await hired(facility, posting, {}, { endOn: plusDays(posting.startOn, 20), weekdays: [2, 4] });
  expect(await read()).toMatchObject({ openWeekdays: [2, 4], openDays: null });

  const { radiologist, agreement } = await hired(facility, posting, { weekdays: [2] });
  expect(agreement).toMatchObject({ weekdays: [2], endOn: null, expectedQuantity: 4 });
  expect(await read()).toMatchObject({ status: 'open', openWeekdays: [4] });
  const day = plusDays(posting.startOn, 7 + 2 - weekdayOf(posting.startOn));
  expect(await inFeed(posting, `?from=${day}&until=${day}`)).toBe(false);
  await hired(facility, posting);
  await signBoth(facility, radiologist, agreement);
  await radiologist.post(`/agreements/${agreement.id}/end`);
  expect((await read()).status).toBe('filled');
  expect(await allMailTo(facility)).toContain('reopen the place');

  expect((await facility.post(`/agreements/${agreement.id}/reopen`)).isReleased).toBe(true);
  expect(await read()).toMatchObject({ status: 'open', openWeekdays: [2] });
  expect((await facility.call('POST', `/agreements/${agreement.id}/reopen`)).status).toBe(409);
});

test('an edit keeps hired days and their openings, and fills or reopens the posting', async () => {
  const { facility, posting, days } = await postDays(5, { openings: 2, expectedQuantity: 5 });
  const edit = (changes) => facility.call('PATCH', `/postings/${posting.id}`, changes);
  for (let count = 0; count < 2; count++)
    await hired(facility, posting, { days: days.slice(0, 2) });
  expect((await edit({ startOn: days[1] })).body.detail).toMatch(
    `Someone is hired for ${short(days[0])}`,
  );
  expect((await edit({ openings: 1 })).body.detail).toMatch(`already has 2 hires`);
  expect((await edit({ endOn: days[1] })).body).toMatchObject({
    status: 'filled',
    expectedQuantity: 2,
  });
  expect((await edit({ endOn: days[2] })).body).toMatchObject({
    status: 'open',
    openDays: [days[2]],
  });
  expect((await edit({ endOn: days[1], status: 'open' })).body.status).toBe('filled');
  expect((await facility.post(`/postings/${posting.id}/close`)).status).toBe('closed');
});

test('a filled posting is reposted at a new rate once it has a day to fill', async () => {
  const { facility, posting, days } = await postDays(3);
  await hired(facility, posting, { days });
  const path = `/postings/${posting.id}/repost`;
  expect((await facility.call('POST', path, { rateCents: 340_000 })).body.detail).toContain(
    'Add an opening or a day',
  );
  const endOn = plusDays(days[2], 1);
  expect(await facility.post(path, { rateCents: 340_000, endOn })).toMatchObject({
    rateCents: 340_000,
    openDays: [endOn],
    openingsTaken: 1,
  });
});

test('a repost keeps the openings, counts the earlier hires and gets their cancelled days', async () => {
  const { facility, posting, days } = await postDays(3);
  const { agreement } = await hired(facility, posting, { days: [days[0]] });
  const second = await facility.post(`/postings/${posting.id}/repost`, { rateCents: 340_000 });
  const third = await facility.post(`/postings/${second.id}/repost`, { rateCents: 360_000 });
  expect(third).toMatchObject({
    openings: 1,
    openingsTaken: 1,
    startOn: days[0],
    openDays: days.slice(1),
  });
  await facility.post(`/agreements/${agreement.id}/cancel`);
  expect(await facility.get(`/postings/${third.id}`)).toMatchObject({
    openingsTaken: 0,
    openDays: days,
  });
  expect((await facility.get(`/postings/${posting.id}`)).status).toBe('closed');
});

test('totals follow the days, and none counts more than 24 hours a day', async () => {
  const { facility, posting, days } = await postDays(
    10,
    {
      rateUnit: 'hour',
      rateCents: 30_000,
      shiftHours: null,
      expectedQuantity: 80,
      status: 'draft',
    },
    -4,
  );
  const published = await facility.patch(`/postings/${posting.id}`, { status: 'open' });
  expect(advertisedWork(published, days[4])?.expectedQuantity).toBe(48);
  const application = await applyTo(server.radiologist, published);
  const tooMuch = offerBody(application, { startOn: days[4], expectedQuantity: 8000 });
  const reply = await facility.call('POST', `/applications/${application.id}/offers`, tooMuch);
  expect(reply.body.detail).toBe(
    'expectedQuantity: That is more than 24 hours a day. At most 144 hours fit in 6 days.',
  );

  const ongoing = await postJob(facility, { type: 'partTime', endOn: null, expectedQuantity: 64 });
  const halfYear = await facility.patch(`/postings/${ongoing.id}`, {
    startOn: '2090-03-01',
    endOn: '2090-08-31',
  });
  expect(halfYear.expectedQuantity).toBe(384);
});

test('times give a shift its length, and the agreement names the site, states, days and hours', async () => {
  const night = {
    dailyStartTime: '21:00',
    dailyEndTime: '07:00',
    dailyStartZone: 'America/Chicago',
  };
  const place = { workMode: 'remote', state: 'TX', otherStates: ['NM'], siteName: 'North campus' };
  const { facility, posting, days } = await postDays(2, {
    ...night,
    ...place,
    shiftHours: undefined,
  });
  expect(posting.shiftHours).toBe(10);
  expect(await server.radiologist.get(`/jobs/${posting.id}`)).toMatchObject({
    licenceFit: 'none',
    unlicensedStates: ['NM'],
  });
  const [card] = await server.radiologist.all(
    '/feed?state=NM&remote=true&minRateCents=320000&rateUnit=shift',
  );
  expect(card).toMatchObject({ id: posting.id, licenceFit: 'none', unlicensedStates: ['NM'] });
  expect(await inFeed(posting, '?licensed=true')).toBe(false);

  const { agreement } = await hired(facility, posting, { days: [days[1]] });
  expect(agreement.clauses[1].text.split('\n')).toEqual([
    'Locum work for patients in Texas and New Mexico: Night cover',
    'Site: North campus',
    `Dates: ${formatDay(days[1])}`,
    'Hours: 9:00 PM – 7:00 AM Central',
  ]);
  expect(
    (await facility.call('PATCH', `/postings/${posting.id}`, { otherStates: [] })).status,
  ).toBe(403);
  for (const [field, wrong] of [
    ['shiftHours', { ...byShift, ...night }],
    ['otherStates', { otherStates: ['NM'] }],
    ['dailyStartTime', { dailyEndTime: '07:00' }],
  ] as const) {
    const { body } = await facility.call('POST', '/postings', await jobBody(facility, wrong));
    expect(body.errors).toMatchObject([{ field }]);
  }
});

test('twenty acceptances of overlapping days at once never overfill one', async () => {
  const { facility, posting, days, read } = await postDays(8, { openings: 2 });
  const offers: any[] = [];
  for (let at = 0; at < 20; at++)
    offers.push(await offered(facility, posting, { days: [days[at % 8], days[(at * 3 + 1) % 8]] }));
  const replies = await Promise.all(
    offers.map(({ radiologist, offer }) => radiologist.call('POST', `/offers/${offer.id}/accept`)),
  );
  expect(new Set(replies.map(({ status }) => status))).toEqual(new Set([200, 409]));
  const taken = offers.flatMap(({ application }, at) =>
    replies[at].status === 200 ? application.days : [],
  );
  const hiresOn = (day) => taken.filter((one) => one === day).length;
  expect(Math.max(...days.map(hiresOn))).toBe(2);
  expect((await read()).openDays).toEqual(days.filter((day) => hiresOn(day) < 2));
});

test('ending returns the later days, and a posting closes when its last open day passes', async () => {
  const { facility, posting, days, read } = await postDays(6, {}, 0);
  const { radiologist, agreement } = await hired(facility, posting, { days: days.slice(0, 3) });
  await hired(facility, posting, { days: days.slice(3) });
  await signBoth(facility, radiologist, agreement);
  await radiologist.post(`/agreements/${agreement.id}/end`);
  expect(await read()).toMatchObject({ status: 'open', openDays: days.slice(1, 3) });
  expect(await allMailTo(facility)).toContain('Your posting is open again for');
  await skipDays(facility, 3);
  expect((await read()).status).toBe('closed');
});
