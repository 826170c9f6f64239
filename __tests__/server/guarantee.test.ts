import { expect, test } from 'vitest';
import { plusDays } from '@/helpers/calendar/days';
import { pay } from '../support/billing';
import {
  applyTo,
  dayFromNow,
  hire,
  jobsByType,
  offerTo,
  postJob,
  skipDays,
} from '../support/hiring';
import { useTestServer } from '../support/testServer';
import { signBoth, startWork } from '../support/work';

const server = useTestServer();

async function placement(jobChanges = {}) {
  const facility = await server.newFacility();
  const job = { ...jobsByType.permanent, ...jobChanges };
  const agreement = await startWork(facility, await server.newRadiologist(), job);
  const claim = (body = {}) =>
    facility.post(`/agreements/${agreement.id}/guarantee-claims`, {
      reason: 'Moved away.',
      ...body,
    });
  const readPosting = () => facility.get(`/postings/${agreement.postingId}`);
  return { facility, agreement, claim, readPosting };
}

const settle = ({ id }, status) =>
  server.operator.post(`/guarantee-claims/${id}/settle`, { status });
const waiting = async () => (await server.operator.get('/tab-counts')).Claims;

async function freeOffer(facility, posting, changes = {}) {
  const radiologist = await server.newRadiologist();
  const application = await applyTo(radiologist, posting);
  const startOn = await dayFromNow(facility, 30);
  const offer = await offerTo(facility, application, { startOn, feeCents: 0, ...changes });
  const accept = () => radiologist.call('POST', `/offers/${offer.id}/accept`);
  return { radiologist, application, offer, accept };
}

test('only a permanent placement can be claimed on, once, by its own facility', async () => {
  const { facility, facility2, radiologist } = server;
  const claimOn = (client, { id }, reason = 'Left.') =>
    client.post(`/agreements/${id}/guarantee-claims`, { reason });
  const locum = await startWork(facility, radiologist);
  await expect(claimOn(facility, locum)).rejects.toThrow('403 Only a permanent placement');
  const { agreement } = await hire(facility, radiologist, jobsByType.permanent);
  await signBoth(facility, radiologist, agreement);
  await expect(claimOn(facility2, agreement)).rejects.toThrow('404');
  await expect(claimOn(facility, agreement, ' ')).rejects.toThrow('Say why they left');
  const claim = await claimOn(facility, agreement);
  await expect(claimOn(facility, agreement)).rejects.toThrow('409');
  await expect(facility2.post(`/guarantee-claims/${claim.id}/ask-for-credit`)).rejects.toThrow(
    '404',
  );
  await expect(
    facility.post(`/guarantee-claims/${claim.id}/settle`, { status: 'refunded' }),
  ).rejects.toThrow('403');
});

test.each([
  ['unpaid', 0],
  ['paid', 7_500_000],
])('a credit of the %s fee refunds %i cents, once', async (_state, refundCents) => {
  const { facility, claim, readPosting } = await placement();
  const [invoice] = await facility.all('/invoices');
  if (refundCents > 0)
    await server.operator.post(`/invoices/${invoice.id}/payment`, {
      amountCents: refundCents,
      reference: 'Wire 1',
    });
  const opened = await claim();

  const results = await Promise.allSettled([
    settle(opened, 'refunded'),
    settle(opened, 'refunded'),
  ]);
  expect(
    results.flatMap((result) => (result.status === 'fulfilled' ? [result.value] : [])),
  ).toMatchObject([{ status: 'refunded', refundCents }]);
  await expect(settle(opened, 'replaced')).rejects.toThrow(
    '409 This claim has already been settled',
  );
  expect(await facility.all('/invoices')).toMatchObject([{ status: 'credited' }]);
  expect((await readPosting()).status).toBe('filled');

  const late = { amountCents: 500, reference: 'Wire 2', confirmDifferentAmount: true };
  await server.operator.post(`/invoices/${invoice.id}/payment`, late);
  const guarantee = await facility.get(`/agreements/${opened.agreementId}/guarantee`);
  expect(guarantee.claim).toMatchObject({ refundCents: refundCents + 500 });
});

test('a free replacement bills $0.00 at any salary, once, whatever other offers showed it', async () => {
  const { facility, claim, readPosting } = await placement({ openings: 3 });
  const opened = await claim();
  await settle(opened, 'replaced');
  await expect(settle(opened, 'replaced')).rejects.toThrow('409');
  const posting = await readPosting();
  await expect(freeOffer(facility, posting, { feeCents: 7_500_000 })).rejects.toThrow(
    /409.*Placement fee: \$0\.00/,
  );
  const rivals = [
    await freeOffer(facility, posting, { rateCents: 90_000_000 }),
    await freeOffer(facility, posting, { rateCents: 90_000_000 }),
  ];

  const replies = await Promise.all(rivals.map(({ accept }) => accept()));
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
  expect((await facility.all('/invoices')).map((invoice) => invoice.totalCents)).toEqual([
    0, 7_500_000,
  ]);
  await expect(settle(opened, 'refunded')).rejects.toThrow('has been used');
  const { application } = rivals[replies.findIndex(({ status }) => status === 409)];
  await expect(offerTo(facility, application, { feeCents: 0 })).rejects.toThrow('409');
  expect((await offerTo(facility, application)).feeCents).toBe(7_500_000);
});

test('offers sent before the settlement lose their fee, and get it back when another uses it', async () => {
  const { facility, claim, readPosting } = await placement({ openings: 3 });
  const posting = await readPosting();
  const first = await freeOffer(facility, posting, { feeCents: 7_500_000 });
  const second = await freeOffer(facility, posting, { feeCents: 7_500_000 });
  const latest = async ({ application }) =>
    (await facility.get(`/applications/${application.id}`)).offer;
  const accept = async (sent) => sent.radiologist.post(`/offers/${(await latest(sent)).id}/accept`);

  await settle(await claim(), 'replaced');
  expect((await first.accept()).status).toBe(409);
  const { rateCents, startOn, terms, expiresAt } = second.offer;
  const asSent = { status: 'sent', rateCents, startOn, terms, expiresAt };
  expect(await latest(second)).toMatchObject({ ...asSent, feeCents: 0 });

  const agreement = await accept(first);
  expect(agreement.feeCents).toBe(0);
  expect(await latest(second)).toMatchObject({ ...asSent, feeCents: 7_500_000 });

  await facility.post(`/agreements/${agreement.id}/cancel`);
  expect((await accept(second)).feeCents).toBe(0);
  expect((await facility.all('/invoices')).map((invoice) => invoice.totalCents)).toEqual([
    0, 0, 7_500_000,
  ]);
});

test('a replacement reopens a closed posting, survives a cancellation and follows a repost', async () => {
  const { facility, agreement, claim, readPosting } = await placement({ openings: 3 });
  await facility.post(`/postings/${agreement.postingId}/close`);
  await settle(await claim(), 'replaced');
  const posting = await readPosting();
  expect(posting).toMatchObject({ status: 'open', openings: 1, openingsTaken: 0 });

  const { body: cancelled } = await (await freeOffer(facility, posting)).accept();
  await facility.post(`/agreements/${cancelled.id}/cancel`);
  const reposted = await facility.post(`/postings/${posting.id}/repost`, { rateCents: 60_000_000 });
  expect((await (await freeOffer(facility, reposted)).accept()).body).toMatchObject({
    rateCents: 60_000_000,
    feeCents: 0,
  });
  const guarantee = await facility.get(`/agreements/${agreement.id}/guarantee`);
  expect(guarantee.claim.replacement).toEqual({ postingId: reposted.id, status: 'used' });
});

test('a free placement that is cancelled after reposts frees the latest one, and its live offer', async () => {
  const { facility, claim, readPosting } = await placement({ openings: 2 });
  await settle(await claim(), 'replaced');
  const { body: free } = await (await freeOffer(facility, await readPosting())).accept();
  const repost = ({ id }, rateCents) => facility.post(`/postings/${id}/repost`, { rateCents });
  const latest = await repost(await repost(await readPosting(), 55_000_000), 60_000_000);
  const { application } = await freeOffer(facility, latest, { feeCents: 9_000_000 });

  await facility.post(`/agreements/${free.id}/cancel`);
  expect(await facility.get(`/applications/${application.id}`)).toMatchObject({
    hasFreeReplacement: true,
    offer: { status: 'sent', feeCents: 0 },
  });
  expect(await facility.get(`/postings/${latest.id}`)).toMatchObject({ openings: 2 });
  expect((await readPosting()).status).toBe('closed');
});

test('an unused replacement can become a credit, which withdraws the offers that showed it', async () => {
  const { facility, claim, readPosting } = await placement();
  const before = await waiting();
  const opened = await claim({ wantsCredit: true });
  expect(await waiting()).toBe(before + 1);
  await settle(opened, 'replaced');
  expect(await waiting()).toBe(before);
  const { application, accept } = await freeOffer(facility, await readPosting());

  await facility.post(`/guarantee-claims/${opened.id}/ask-for-credit`);
  expect((await server.operator.all('/guarantee-claims?show=waiting'))[0].id).toBe(opened.id);
  expect(await settle(opened, 'refunded')).toMatchObject({ replacement: { status: 'credited' } });
  expect(await waiting()).toBe(before);
  expect((await accept()).status).toBe(409);
  expect((await facility.get(`/applications/${application.id}`)).hasFreeReplacement).toBe(false);
  expect(await facility.all('/invoices')).toMatchObject([{ status: 'credited' }]);
});

test('leaving on day 90 counts, and on day 91 does not', async () => {
  const { facility, agreement, claim } = await placement();
  const day = (count) => ({ lastDayOn: plusDays(agreement.startOn, count) });
  await expect(claim(day(1))).rejects.toThrow('on or after their last day');
  await expect(claim(day(-1))).rejects.toThrow('before they accepted');

  await skipDays(facility, 95);
  await expect(claim()).rejects.toThrow(/403.*day 90/);
  await expect(claim(day(91))).rejects.toThrow(/403.*day 90/);
  expect(await claim(day(90))).toMatchObject({ status: 'open', ...day(90) });
});

test('a cancelled free placement adds no opening to a repost that cannot use it', async () => {
  const { facility, claim, readPosting } = await placement({ openings: 2 });
  await settle(await claim(), 'replaced');
  const posting = await readPosting();
  const { body: cancelled } = await (await freeOffer(facility, posting)).accept();
  const reposted = await facility.post(`/postings/${posting.id}/repost`, {
    type: 'partTime',
    rateUnit: 'hour',
    rateCents: 30_000,
  });
  await facility.post(`/agreements/${cancelled.id}/cancel`);
  expect(await facility.get(`/postings/${reposted.id}`)).toMatchObject({
    openings: reposted.openings,
    openingsTaken: 0,
  });
});

test('crediting a free placement, however far down the line, credits the fee first charged', async () => {
  const { facility, claim, readPosting } = await placement();
  await pay(server.operator, (await facility.all('/invoices'))[0]);
  let latest = await claim();
  for (const wantsCredit of [false, true]) {
    await settle(latest, 'replaced');
    const { accept, radiologist } = await freeOffer(facility, await readPosting());
    const free = await signBoth(facility, radiologist, (await accept()).body);
    latest = await facility.post(`/agreements/${free.id}/guarantee-claims`, {
      reason: 'Left.',
      wantsCredit,
    });
  }
  expect(await settle(latest, 'refunded')).toMatchObject({
    refundCents: 7_500_000,
    placement: { feeCents: 0, firstFeeCents: 7_500_000 },
  });
  expect((await facility.all('/invoices')).map(({ status }) => status)).toEqual([
    'paid',
    'paid',
    'credited',
  ]);
});

test('a replacement granted after a repost leaves the old posting closed, and ends the agreement', async () => {
  const { facility, agreement, claim, readPosting } = await placement({ openings: 2 });
  const reposted = await facility.post(`/postings/${agreement.postingId}/repost`, {
    rateCents: 55_000_000,
  });
  await skipDays(facility, 5);
  const lastDayOn = plusDays(agreement.startOn, 2);
  await settle(await claim({ lastDayOn }), 'replaced');
  expect((await readPosting()).status).toBe('closed');
  expect(await facility.get(`/agreements/${agreement.id}`)).toMatchObject({
    status: 'ended',
    closedOn: lastDayOn,
  });
  expect((await (await freeOffer(facility, reposted)).accept()).body.feeCents).toBe(0);
});

test('open duplicates share one replacement, which the first of several acceptances uses', async () => {
  const { facility, agreement, claim, readPosting } = await placement();
  const startOn = await dayFromNow(facility, 20);
  const duplicate = await facility.post(`/postings/${agreement.postingId}/duplicate`, { startOn });
  const changed = await postJob(facility, { ...jobsByType.permanent, duplicateOf: duplicate.id });
  const strangers = await postJob(server.facility2, {
    ...jobsByType.permanent,
    duplicateOf: duplicate.id,
  });
  await settle(await claim(), 'replaced');
  expect((await readPosting()).status).toBe('filled');
  await expect(freeOffer(server.facility2, strangers)).rejects.toThrow(/409.*\$75,000\.00/);

  const rivals = [await freeOffer(facility, duplicate), await freeOffer(facility, changed)];
  const replies = await Promise.all(rivals.map(({ accept }) => accept()));
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
  expect((await facility.all('/invoices')).map(({ totalCents }) => totalCents)).toEqual([
    0, 7_500_000,
  ]);
});

test('the operator hears of a claim, and can refuse it with a reason', async () => {
  const { facility, agreement, claim } = await placement({ title: 'Chief of night reads' });
  const opened = await claim();
  expect((await server.mailTo('operator@example.com')).map(({ subject }) => subject)).toContain(
    'New guarantee claim: Chief of night reads',
  );
  await expect(settle(opened, 'refused')).rejects.toThrow(/400.*Say why/);
  const refusal = { status: 'refused', reason: 'They still work there.' };
  await server.operator.post(`/guarantee-claims/${opened.id}/settle`, refusal);
  await expect(settle(opened, 'refunded')).rejects.toThrow('409');
  await expect(facility.post(`/guarantee-claims/${opened.id}/ask-for-credit`)).rejects.toThrow(
    '409',
  );
  expect((await facility.get(`/agreements/${agreement.id}`)).status).toBe('signed');
  expect((await server.mailTo(facility.user.email)).map(({ text }) => text).join()).toContain(
    refusal.reason,
  );
});

test("a deleted facility's job is not reopened, and its fee can still be credited", async () => {
  const { facility, agreement, claim } = await placement();
  const opened = await claim();
  await facility.delete('/me');
  await expect(settle(opened, 'replaced')).rejects.toThrow(/403.*deleted its account/);
  expect((await settle(opened, 'refunded')).status).toBe('refunded');
  expect((await server.operator.get(`/postings/${agreement.postingId}`)).status).not.toBe('open');
});

test('a cancelled hire is covered while its fee is kept, and hiring them again reviews that fee', async () => {
  const [facility, radiologist] = [await server.newFacility(), await server.newRadiologist()];
  const { agreement, application } = await hire(facility, radiologist, jobsByType.permanent);
  await facility.post(`/agreements/${agreement.id}/cancel`);
  const [{ id, number }] = await facility.all('/invoices');
  const decide = (decision) =>
    server.operator.post(`/cancelled-placements/${id}/decision`, { decision });
  const whyNot = async () =>
    (await facility.get(`/agreements/${agreement.id}/guarantee`)).whyNotCovered;
  const earlier = async () =>
    (await facility.get(`/applications/${application.id}`)).earlierInvoices;
  expect(await whyNot()).toContain('under review');
  await decide('keep');
  expect(await whyNot()).toBeNull();
  expect(await earlier()).toEqual([{ id, number, feeCents: 7_500_000 }]);

  await radiologist.post(`/offers/${(await offerTo(facility, application)).id}/accept`);
  await decide('void');
  expect(await whyNot()).toContain('voided or credited');
  expect(await earlier()).toEqual([]);
  expect(await facility.all('/invoices')).toMatchObject([{ status: 'open' }, { status: 'void' }]);
});
