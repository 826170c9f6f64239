import { afterAll, beforeAll, expect, test } from 'vitest';
import { pushTokens } from '../../server/notifications/tables';
import { startExpoPushStandIn } from '../support/expoPushStandIn';
import { applyTo, hire, offerTo, postJob, skipDays } from '../support/hiring';
import { useTestServer } from '../support/testServer';

const server = useTestServer();
let expo: Awaited<ReturnType<typeof startExpoPushStandIn>>;

beforeAll(async () => {
  expo = await startExpoPushStandIn();
  // The SDK reads its address as it loads.
  process.env.EXPO_BASE_URL = expo.url;
  server.ctx.push = (await import('../../server/notifications/expoPush')).expoPush();
});
afterAll(() => expo.stop());

const tokenNamed = (name) => `ExponentPushToken[${name}]`;
const registerPhone = (client, name) => client.post('/me/push-tokens', { token: tokenNamed(name) });
const subjectsTo = async (client) =>
  (await server.mailTo(client.user.email)).map((mail) => mail.subject);

async function pushesTo(name) {
  await server.ctx.jobs.drain();
  return expo.received.filter((push) => push.to === tokenNamed(name));
}

test('an offer reaches its radiologist by mail and push, and both open the application', async () => {
  const radiologist = await server.newRadiologist();
  await registerPhone(radiologist, 'offered');
  const application = await applyTo(radiologist, await postJob(server.facility));
  await offerTo(server.facility, application);

  const address = `/applications/${application.id}`;
  expect(await pushesTo('offered')).toMatchObject([
    { body: expect.stringContaining('$300/hour'), data: { address }, channelId: 'default' },
  ]);
  expect((await server.mailTo(radiologist.user.email)).at(-1)!.text).toContain(
    server.url + address,
  );
  const outbox = await radiologist.all('/demo/outbox');
  expect(outbox[0]).toMatchObject({
    channel: 'email',
    to: radiologist.user.email,
    title: 'Offer from Example Valley Imaging',
  });
});

test('each toggle silences its own topic and channel only', async () => {
  const facility = await server.newFacility();
  await registerPhone(facility, 'toggled');
  await facility.patch('/me/notifications', { topic: 'applicants', byEmail: false });
  const saved = await facility.patch('/me/notifications', { topic: 'offers', byPush: false });
  expect(saved.applicants).toEqual({ byEmail: false, byPush: true });
  await hire(facility, await server.newRadiologist());

  const pushed = (await pushesTo('toggled')).map((push) => push.title).join('\n');
  const mailed = (await subjectsTo(facility)).join('\n');
  expect([/New applicant/.test(pushed), /accepted/.test(pushed)]).toEqual([true, false]);
  expect([/New applicant/.test(mailed), /accepted/.test(mailed)]).toEqual([false, true]);
  expect(
    (await facility.call('PATCH', '/me/notifications', { topic: 'account', byEmail: false }))
      .status,
  ).toBe(400);
});

test('a phone gets nothing after sign-out, nor for the person who used it before', async () => {
  const [first, second] = [await server.newFacility(), await server.newFacility()];
  const [firstJob, secondJob] = [await postJob(first), await postJob(second)];
  await registerPhone(first, 'shared');
  await registerPhone(second, 'shared');
  await applyTo(server.radiologist, firstJob);
  await second.post('/auth/sign-out');
  await applyTo(server.radiologist, secondJob);
  expect(await pushesTo('shared')).toEqual([]);
});

test('a mail or push outage delays the notice and fails nothing else', async () => {
  const facility = await server.newFacility();
  await registerPhone(facility, 'delayed');
  const { ctx } = server;
  const { sendMail } = ctx;
  ctx.sendMail = () => Promise.reject(new Error('The mail server is down, as this test intends.'));
  expo.isDown = true;
  await applyTo(server.radiologist, await postJob(facility));
  expect([await subjectsTo(facility), await pushesTo('delayed')]).toEqual([[], []]);

  ctx.sendMail = sendMail;
  expo.isDown = false;
  await expect
    .poll(() => subjectsTo(facility), { timeout: 60_000 })
    .toEqual(['New applicant for Night cover']);
  await expect.poll(() => pushesTo('delayed'), { timeout: 60_000 }).toHaveLength(1);
});

test('a mail server that hangs holds up no push, and a push service no mail', async () => {
  const facility = await server.newFacility();
  await registerPhone(facility, 'waiting');
  const { ctx } = server;
  const { sendMail, push } = ctx;
  const arrived = () => [
    server.mailbox.filter(({ to }) => to === facility.user.email).length,
    expo.received.filter(({ to }) => to === tokenNamed('waiting')).length,
  ];
  async function applyTwiceWhileHung(hang, expected) {
    let release;
    hang(new Promise((resolve) => (release = resolve)));
    try {
      for (const counts of expected) {
        await applyTo(server.radiologist, await postJob(facility));
        await expect.poll(arrived, { timeout: 20_000 }).toEqual(counts);
      }
    } finally {
      Object.assign(ctx, { sendMail, push });
      release();
    }
    await ctx.jobs.drain();
  }

  await applyTwiceWhileHung(
    (wait) => (ctx.sendMail = (mail) => wait.then(() => sendMail(mail))),
    [
      [0, 1],
      [0, 2],
    ],
  );
  await applyTwiceWhileHung(
    (wait) => (ctx.push = { ...push, send: (one) => wait.then(() => push.send(one)) }),
    [
      [3, 2],
      [4, 2],
    ],
  );
  expect(arrived()).toEqual([4, 4]);
});

test('a token that a ticket or a receipt calls dead is dropped', async () => {
  const names = ['gone', 'left', 'alive'];
  for (const name of names) {
    const facility = await server.newFacility();
    await registerPhone(facility, name);
    await applyTo(server.radiologist, await postJob(facility));
  }
  await server.ctx.jobs.drain();
  await skipDays(server.facility, 0.1);
  const kept = (await server.ctx.db.select().from(pushTokens)).map(({ token }) => token);
  expect(names.filter((name) => kept.includes(tokenNamed(name)))).toEqual(['alive']);
});

test('job alerts come once a day, with the exact rate of each new, open, matching job', async () => {
  await skipDays(server.facility, 3);
  const radiologist = await server.newRadiologist({
    subspecialties: ['cardiac'],
    licenceStates: ['OR'],
  });
  const suits = { subspecialties: ['cardiac', 'chest'], state: 'OR' };
  const alerts = async () =>
    (await server.mailTo(radiologist.user.email)).map((mail) => mail.text.split('\n\n')[0]);
  await postJob(server.facility, { ...suits, title: 'Suits', rateCents: 31_250 });
  await postJob(server.facility, { ...suits, title: 'No licence there', state: 'NY' });
  await postJob(server.facility, { ...suits, title: 'Another field', subspecialties: ['breast'] });
  await hire(server.facility, server.radiologist2, { ...suits, title: 'Filled' });
  await skipDays(server.facility, 2);
  expect(await alerts()).toEqual(['$312.50/hour · Suits · OR']);

  await postJob(server.facility, { ...suits, title: 'Later' });
  await skipDays(server.facility, 0.9);
  expect(await alerts()).toHaveLength(1);
  await skipDays(server.facility, 2);
  await skipDays(server.facility, 2);
  expect(await alerts()).toEqual(['$312.50/hour · Suits · OR', '$300/hour · Later · OR']);

  const two = [await postJob(server.facility, suits), await postJob(server.facility, suits)];
  await postJob(server.facility, { ...suits, state: 'NY' });
  await skipDays(server.facility, 2);
  const { text } = (await server.mailTo(radiologist.user.email)).at(-1)!;
  for (const { id } of two)
    expect(text).toMatch(new RegExp(`Night cover · OR\\nhttp\\S+/jobs/${id}`));
  const listed = await radiologist.all(text.match(/\/new-jobs\S+/)![0]);
  expect(listed.map(({ id }) => id)).toEqual([two[1].id, two[0].id]);
});
