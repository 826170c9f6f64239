import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { dayAt, plusDays, weekdayOf } from '@/helpers/calendar/days';
import { offerFormFor } from '@/helpers/rules/offerForm';
import { advertisedWork } from '@/helpers/rules/openDays';
import { packets } from '../../server/verification/tables';
import {
  applyTo,
  dayFromNow,
  hire,
  jobsByType,
  offerBody,
  offerTo,
  postJob,
  skipDays,
} from '../support/hiring';
import { useTestServer } from '../support/testServer';

const server = useTestServer();

async function applicant(jobChanges = {}) {
  const radiologist = await server.newRadiologist();
  const posting = await postJob(server.facility, jobChanges);
  const application = await applyTo(radiologist, posting);
  return { radiologist, posting, application, path: `/applications/${application.id}` };
}

test.each([
  ['locum', 30_000, 4500],
  ['partTime', 320_000, 48_000],
  ['perRead', 1235, 185],
  ['permanent', 50_000_000, 7_500_000],
])('a %s job keeps its exact rate from posting to agreement', async (type, rateCents, feeCents) => {
  const facility = await server.newFacility();
  const { radiologist } = server;
  const posting = await postJob(facility, jobsByType[type]);
  const rate = { rateCents, rateUnit: posting.rateUnit };
  const cards = await radiologist.all(`/feed?type=${type}`);
  expect(cards.find((card) => card.id === posting.id)).toMatchObject(rate);

  const application = await applyTo(radiologist, posting);
  const offer = await offerTo(facility, application, { feeCents });
  expect(offer).toMatchObject({ ...rate, feeCents, status: 'sent', endOn: posting.endOn });
  const agreement = await radiologist.post(`/offers/${offer.id}/accept`);
  expect(agreement).toMatchObject({ ...rate, feeCents, type, status: 'awaitingSignatures' });
  expect((await facility.get(`/postings/${posting.id}`)).status).toBe('filled');
  expect((await facility.all('/invoices')).map((invoice) => invoice.totalCents)).toEqual(
    type === 'permanent' ? [feeCents] : [],
  );
});

test('an offer of only the required fields takes the rest from its posting', async () => {
  const { facility } = server;
  const soon = await dayFromNow(facility, 14);
  const monday = plusDays(soon, 1 - weekdayOf(soon));
  const day = (count) => plusDays(monday, count);
  const week = { startOn: monday, endOn: day(6), weekdays: [1, 2, 3, 4, 5], expectedQuantity: 40 };
  const singles = { startOn: monday, endOn: day(9), days: [monday, day(4), day(9)] };
  const ongoing = { ...jobsByType.partTime, startOn: monday, expectedQuantity: 8 };

  for (const [job, startOn, expected] of [
    [week, monday, { endOn: day(6), expectedQuantity: 40 }],
    [week, day(3), { endOn: day(6), weekdays: [1, 2, 3, 4, 5], expectedQuantity: 16 }],
    [week, day(-3), { startOn: monday, endOn: day(6), expectedQuantity: 40 }],
    [week, day(5), { endOn: day(5), weekdays: null, expectedQuantity: 8 }],
    [week, day(20), { endOn: day(20) }],
    [singles, day(2), { startOn: day(4), endOn: day(9), days: [day(4), day(9)] }],
    [singles, day(12), { endOn: day(12), days: null }],
    [ongoing, day(40), { endOn: null, expectedQuantity: 8 }],
    [jobsByType.permanent, day(200), { endOn: null, expectedQuantity: null }],
  ] as [object, string, object][]) {
    const application = await applyTo(server.radiologist2, await postJob(facility, job));
    expect(await offerTo(facility, application, { startOn })).toMatchObject({
      startOn,
      ...expected,
    });
  }
});

test('an offer is refused for a wrong fee, a past start or an unconfirmed lower rate', async () => {
  const { facility } = server;
  const { radiologist, posting, application, path } = await applicant();
  const send = (changes) => offerTo(facility, application, changes);

  await expect(send({ feeCents: 4499 })).rejects.toThrow(/409.*Platform fee 15%: \$45.00 per hour/);
  await expect(send({ startOn: await dayFromNow(facility, -1) })).rejects.toThrow('400 startOn');
  await expect(send({ rateCents: 500_001 })).rejects.toThrow('at most $5,000/hour');
  await expect(send({ expectedQuantity: 7.1 })).rejects.toThrow('quarter hours');
  await expect(send({ rateCents: 27_500 })).rejects.toThrow('below the posted $300/hour');
  expect(await facility.get(path)).toMatchObject({ status: 'applied', offers: [] });

  await send({ rateCents: 27_500, confirmLowerRate: true });
  await expect(send({})).rejects.toThrow('409 This applicant already has an offer waiting');
  expect((await facility.get(`/postings/${posting.id}`)).rateCents).toBe(30_000);
  const [mail] = await server.mailTo(radiologist.user.email);
  expect(mail.text).toContain('$275/hour. $25 below the posted $300/hour.');
});

test('a revision replaces the offer whole or not at all, and each is kept as it was sent', async () => {
  const { facility } = server;
  const { radiologist, application, path } = await applicant();
  const first = await offerTo(facility, application, { terms: 'Days only.' });
  const revise = (changes) =>
    facility.post(`/offers/${first.id}/revise`, offerBody(application, changes));

  await expect(revise({ rateCents: 32_000, feeCents: 4500 })).rejects.toThrow('409');
  expect((await facility.get(path)).offers).toMatchObject([{ id: first.id, status: 'sent' }]);

  const second = await revise({ rateCents: 32_000, terms: 'Days and evenings.' });
  await expect(radiologist.post(`/offers/${first.id}/accept`)).rejects.toThrow('revised');
  await expect(revise({})).rejects.toThrow('409');
  await facility.post(`/offers/${second.id}/withdraw`);
  const third = await offerTo(facility, application, { terms: '' });
  await radiologist.post(`/offers/${third.id}/decline`, { reason: ' Too far. ' });

  const senderEmail = 'facility@example.com';
  expect(await facility.get(path)).toMatchObject({
    status: 'declined',
    lastTerms: 'Days and evenings.',
    offers: [
      { status: 'declined', declineReason: 'Too far.', senderEmail },
      { status: 'withdrawn', rateCents: 32_000, feeCents: 4800, isRevision: true },
      { status: 'withdrawn', rateCents: 30_000, feeCents: 4500, terms: 'Days only.' },
    ],
  });
  const seen = await radiologist.get(path);
  expect(seen.lastTerms).toBeNull();
  expect(JSON.stringify(seen)).not.toContain(senderEmail);
});

test("a further offer keeps the last one's days until they are taken or the posting moves", async () => {
  const { facility } = server;
  const today = await dayFromNow(facility, 0);
  const days = (first, last) => ({ startOn: plusDays(today, first), endOn: plusDays(today, last) });
  const { radiologist, posting, application, path } = await applicant(days(10, 14));
  const suggested = async () => offerFormFor(await facility.get(path), today).schedule;
  const declined = await offerTo(facility, application, days(10, 12));
  await radiologist.post(`/offers/${declined.id}/decline`, {});
  expect(await suggested()).toMatchObject(days(10, 12));

  const other = await server.newRadiologist();
  const taken = await offerTo(facility, await applyTo(other, posting), days(10, 10));
  const agreement = await other.post(`/offers/${taken.id}/accept`);
  expect(await suggested()).toMatchObject(days(11, 14));

  await other.post(`/agreements/${agreement.id}/cancel`, { reason: 'Unwell.' });
  await facility.patch(`/postings/${posting.id}`, days(40, 44));
  expect(await suggested()).toMatchObject(days(40, 44));
  expect(await offerTo(facility, await facility.get(path))).toMatchObject(days(40, 44));
});

test("a first offer's terms start from what the posting promised", async () => {
  const { facility } = server;
  const termsOf = async (changes) => {
    const posting = await postJob(facility, changes);
    const { id } = await applyTo(await server.newRadiologist(), posting);
    return offerFormFor(await facility.get(`/applications/${id}`), posting.startOn).terms;
  };
  expect(await termsOf({})).toBe('');
  expect(await termsOf({ readKind: 'final', callDuty: 'none', travelCover: 'covered' })).toBe(
    'Final reads. No call. Travel covered.',
  );
  expect(await termsOf({ ...jobsByType.permanent, bonusCents: 5_000_000, leaveWeeks: 10 })).toBe(
    '$50,000 bonus, on top of the salary. 10 weeks of leave a year.',
  );
});

test('an offer cannot go to, or be accepted by, someone whose packet has lapsed', async () => {
  const { facility, ctx } = server;
  const { radiologist, application } = await applicant();
  const offer = await offerTo(facility, application);
  const isTheirs = eq(packets.userId, radiologist.user.id);
  await ctx.db.update(packets).set({ status: 'lapsed' }).where(isTheirs);

  await expect(radiologist.post(`/offers/${offer.id}/accept`)).rejects.toThrow('403');
  await expect(facility.post(`/offers/${offer.id}/revise`, offerBody(application))).rejects.toThrow(
    '403',
  );
  await facility.post(`/offers/${offer.id}/withdraw`);
  await expect(offerTo(facility, application)).rejects.toThrow(/403.*no longer verified/);
});

test('only the radiologist sees that an offer overlaps accepted work', async () => {
  const { facility, facility2 } = server;
  const { radiologist, posting, application, path } = await applicant();
  const firstDay = plusDays(posting.endOn, -2);
  await hire(facility2, radiologist, { startOn: firstDay, endOn: plusDays(firstDay, 9) });
  const cancelled = await hire(facility2, radiologist);
  await radiologist.post(`/agreements/${cancelled.agreement.id}/cancel`);
  await offerTo(facility, application);

  expect((await radiologist.get(path)).overlaps).toMatchObject([{ firstDay, dayCount: 3 }]);
  expect((await facility.get(path)).overlaps).toEqual([]);
});

test('the days that an accepted offer leaves stay open, at the posted rate', async () => {
  const { facility } = server;
  const startOn = await dayFromNow(facility, 10);
  const day = (count) => plusDays(startOn, count);
  const { radiologist, application, path } = await applicant({
    endOn: day(4),
    expectedQuantity: 40,
  });
  const offer = await offerTo(facility, application, {
    rateCents: 33_000,
    startOn: day(1),
    endOn: day(2),
  });
  await radiologist.post(`/offers/${offer.id}/accept`);
  const days = [day(0), day(3), day(4)];
  const { job } = await facility.get(path);
  expect(advertisedWork(job, startOn)).toMatchObject({
    status: 'open',
    days,
    rateCents: 30_000,
    expectedQuantity: 24,
  });
});

test('an offer expires after seven days or with its start date, and both sides are told', async () => {
  const { facility } = server;
  const [later, sooner] = [await applicant(), await applicant()];
  const startOn = await dayFromNow(facility, 2);
  const weekLong = await offerTo(facility, later.application);
  const { expiresAt } = await offerTo(facility, sooner.application, { startOn, endOn: startOn });
  expect(Date.parse(weekLong.expiresAt) - Date.parse(weekLong.sentAt)).toBe(7 * 86_400_000);
  const lastMoment = new Date(Date.parse(expiresAt) - 1).toISOString();
  expect([lastMoment, expiresAt].map((moment) => dayAt(moment, 'America/Los_Angeles'))).toEqual([
    startOn,
    plusDays(startOn, 1),
  ]);

  await skipDays(facility, 4);
  expect(await facility.get(sooner.path)).toMatchObject({
    status: 'applied',
    offer: { status: 'expired' },
  });
  expect((await facility.get(later.path)).status).toBe('offered');
  await skipDays(facility, 3);
  await expect(later.radiologist.post(`/offers/${weekLong.id}/accept`)).rejects.toThrow(
    '409 This offer has expired',
  );
  for (const { user } of [facility, later.radiologist]) {
    const mail = await server.mailTo(user.email);
    const about = mail.filter(
      ({ subject, text }) => subject.startsWith('Offer expired') && text.includes(later.path),
    );
    expect(about).toHaveLength(1);
  }
  expect((await offerTo(facility, later.application)).status).toBe('sent');
});
