import { afterAll, beforeAll, expect, test } from 'vitest';
import { sendJobAlerts } from '../../server/notifications/jobAlerts';
import { pushTokens } from '../../server/notifications/tables';
import { runSql } from '../support/accounts';
import { addReaders } from '../support/bulkReaders';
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

test('receipts that blame the credentials reach the operator, and the phones keep their tokens', async () => {
  const { operator } = server;
  for (const { id } of (await operator.get('/delivery-faults')).faults)
    await operator.delete(`/delivery-faults/${id}`);
  const names = ['InvalidCredentials-1', 'InvalidCredentials-2', 'MismatchSenderId'];
  for (const name of names) {
    const facility = await server.newFacility();
    await registerPhone(facility, `receipt-${name}`);
    await applyTo(server.radiologist, await postJob(facility));
  }
  await server.ctx.jobs.drain();
  await skipDays(server.facility, 0.02);
  await skipDays(server.facility, 0.02);

  const { faults } = await operator.get('/delivery-faults');
  const remedy = 'Check the Apple and Firebase credentials of your Expo project.';
  expect(Object.fromEntries(faults.map(({ cause, count }) => [cause, count]))).toEqual({
    [`The push service refused (InvalidCredentials). ${remedy}`]: 2,
    [`The push service refused (MismatchSenderId). ${remedy}`]: 1,
  });
  const kept = await server.ctx.db.select().from(pushTokens);
  expect(kept.filter(({ token }) => token.includes('receipt-'))).toHaveLength(3);
});

test('push goes on after many calls that were never answered', async () => {
  const push = (await import('../../server/notifications/expoPush')).expoPush(undefined, 2000);
  const send = () => push.send({ token: tokenNamed('a'), title: 'A', body: 'B', address: '/' });
  expo.isSilent = true;
  await Promise.all(
    Array.from({ length: 12 }, () => expect(send()).rejects.toThrow('does not answer')),
  );
  expo.isSilent = false;
  expect(await send()).toEqual({ ticketId: expect.any(String) });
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

test("a day's alerts that fail midway go on where they stopped, and hold up no other notice", async () => {
  const { ctx, databaseUrl } = server;
  const facility = await server.newFacility();
  await registerPhone(facility, 'ahead');
  await addReaders(databaseUrl, 250);
  const posting = await postJob(facility);
  await runSql(
    databaseUrl,
    `update postings set published_at = published_at - interval '2 minutes';
    update job_alert_progress set next_at = now() - interval '1 day';
    create function fail() returns trigger language plpgsql as
      $$ begin raise 'A second turn fails, as this test intends.'; end $$;
    create trigger second_turn before update on job_alert_progress for each row
      when (old.round_reached_id is not null) execute function fail()`,
  );

  const { sendMail, push } = ctx;
  let release;
  const held = new Promise((resolve) => (release = resolve));
  const holdAlert = async (title: string) => title.includes('new job') && held;
  ctx.sendMail = (mail) => holdAlert(mail.subject).then(() => sendMail(mail));
  ctx.push = { ...push, send: (one) => holdAlert(one.title).then(() => push.send(one)) };
  try {
    await expect(sendJobAlerts(ctx)).rejects.toThrow('job_alert_progress');
    await runSql(databaseUrl, 'drop function fail cascade');
    await Promise.all([sendJobAlerts(ctx), sendJobAlerts(ctx)]);
    await applyTo(server.radiologist, posting);
    const arrived = () => [
      server.mailbox.some(({ to }) => to === facility.user.email),
      expo.received.some(({ to }) => to === tokenNamed('ahead')),
    ];
    await expect.poll(arrived, { timeout: 20_000 }).toEqual([true, true]);
  } finally {
    Object.assign(ctx, { sendMail, push });
    release();
  }
  await ctx.jobs.drain();
  for (const sent of [server.mailbox, expo.received]) {
    const alerted = sent.map(({ to }) => to).filter((to) => to.includes('reader'));
    expect([alerted.length, new Set(alerted).size]).toEqual([250, 250]);
  }
});
