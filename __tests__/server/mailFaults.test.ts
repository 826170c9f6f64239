import { afterAll, beforeAll, beforeEach, expect, test, vi } from 'vitest';
import { smtpMail } from '../../server/notifications/smtp';
import { recordingFault } from '../../server/platform/deliveryFaults';
import { runSql } from '../support/accounts';
import { confirmedWork, pay, skipMonths } from '../support/billing';
import { postJob, skipDays } from '../support/hiring';
import { startMailServer } from '../support/realService';
import { useTestServer } from '../support/testServer';
import { startWork } from '../support/work';

const server = useTestServer();
let mail: Awaited<ReturnType<typeof startMailServer>>;

beforeAll(async () => {
  mail = await startMailServer();
  const { ctx } = server;
  const send = smtpMail(mail.url, 'mail@example.com', ctx.log);
  ctx.sendMail = (message) => recordingFault(ctx, send(message));
  ctx.log.level = 'silent';
});
beforeEach(() => runSql(server.databaseUrl, 'delete from delivery_faults').then(() => {}));
afterAll(() => mail.stop());

const relayingDenied = '550 5.7.1 Relaying denied';
const faults = async () => (await server.operator.get('/delivery-faults')).faults;
const badge = async () => (await server.operator.get('/tab-counts')).Deliveries;
const mailTo = (email) => mail.received.filter(({ to }) => to === email).map(({ raw }) => raw);
const codesTo = (email) => mailTo(email).map((raw) => /code is (\d{6})/.exec(raw)![1]);
const verify = async (email, code) =>
  (await server.nobody.call('POST', '/auth/verify', { email, code })).status;

async function askForCode(email: string) {
  await server.nobody.post('/auth/code', { email });
  await server.ctx.jobs.drain();
}

/** Runs the jobs that failed, without their wait. */
async function retry() {
  await runSql(
    server.databaseUrl,
    `update pgboss.job set start_after = now() where state = 'retry'`,
  );
  await server.ctx.jobs.drain();
}

async function invoiceAnswered(answer) {
  const [facility, radiologist] = [await server.newFacility(), await server.newRadiologist()];
  const contact = `billing.${facility.user.email}`;
  mail.answers.set(contact, answer);
  await confirmedWork(facility, radiologist, await startWork(facility, radiologist));
  await skipMonths(facility);
  const [{ id, number }] = await facility.all('/invoices');
  const mailing = async () => (await server.operator.get(`/invoices/${id}`)).mailing;
  return { facility, contact, id, number, mailing };
}

test.each([
  ['550 5.1.1 <a@example.com>: Recipient address rejected: User unknown', 'no such recipient'],
  ['550 5.1.1 <sender@example.com>: User unknown', 'no such recipient'],
  ['556 5.1.10 Domain does not accept mail', 'no such recipient'],
  ['550 No such user here', 'no such recipient'],
  [relayingDenied, 'refused to send (550 5.7.1 at RCPT TO)'],
  ['550 relay not permitted', 'refused to send (550 at RCPT TO)'],
  ['553 5.7.1 <mail@example.com>: Sender address rejected: not owned by user', 'MAIL_FROM'],
  ['550 5.1.1 <mail@example.com>: Sender address rejected: User unknown', 'MAIL_FROM'],
  ['450 4.1.1 User unknown', 'put a message off (450 4.1.1 at RCPT TO)'],
] as const)('"%s" means %s', async (answer, meaning) => {
  mail.answers.set('a@example.com', answer);
  const outcome = await server.ctx
    .sendMail({ to: 'a@example.com', subject: 'A', text: 'B' })
    .catch((error) => error.message);
  expect(outcome).toContain(meaning);
  expect(outcome).not.toContain('@');
  expect((await faults()).map(({ cause }) => cause)).toEqual(
    meaning === 'no such recipient' ? [] : [outcome],
  );
});

test('an invoice that the relay refuses is not marked as mailed, and goes out once it is mended', async () => {
  const { contact, mailing } = await invoiceAnswered(relayingDenied);
  expect([await mailing(), await badge()]).toEqual(['unsent', 1]);

  mail.answers.delete(contact);
  await retry();
  expect([await mailing(), mailTo(contact).length]).toEqual(['sent', 1]);
  await server.operator.delete(`/delivery-faults/${(await faults())[0]!.id}`);
  expect(await badge()).toBe(0);
});

test('a billing contact that bounces is shown to the operator and the team, and a new one gets the invoice', async () => {
  const { facility, contact, id, number, mailing } = await invoiceAnswered('550 5.1.1 Unknown');
  await skipDays(facility, 1);
  await retry();
  expect([await mailing(), mail.triesFor(contact), await badge()]).toEqual(['bounced', 1, 1]);
  expect(await server.operator.all('/bounced-invoices')).toMatchObject([{ id }]);
  expect(mailTo(facility.user.email).filter((raw) => raw.includes('did not reach'))).toHaveLength(
    1,
  );

  const billingEmail = 'accounts@example.com';
  await facility.put('/me/facility', { ...(await facility.get('/me')).facility, billingEmail });
  await skipDays(facility, 0.01);
  await skipDays(facility, 0.01);
  expect(mailTo(billingEmail)).toEqual([expect.stringContaining(`${number}.pdf`)]);
  expect([await mailing(), await badge()]).toEqual(['sent', 0]);

  // The contact has left by the due date, so the reminder bounces.
  mail.answers.set(billingEmail, '550 5.1.1 Unknown');
  await skipDays(facility, 30);
  expect([await mailing(), await badge()]).toEqual(['bounced', 1]);
  await pay(server.operator, await facility.get(`/invoices/${id}`));
  expect(await badge()).toBe(0);
});

test('a retried job leaves alone a code that was delivered meanwhile', async () => {
  const email = 'twice@example.com';
  mail.answers.set(email, relayingDenied);
  await askForCode(email);
  await runSql(
    server.databaseUrl,
    `update pgboss.job set start_after = now() + interval '1 hour' where state = 'retry'`,
  );
  mail.answers.delete(email);
  await askForCode(email);
  await retry();
  expect(codesTo(email)).toHaveLength(1);
  expect(await verify(email, codesTo(email)[0])).toBe(200);
});

test('a code whose mail only seemed to fail is sent again the same, until it is used', async () => {
  const email = 'unsure@example.com';
  mail.answers.set(email, 'takes it, then fails');
  await askForCode(email);
  await retry();
  const [first, second] = codesTo(email);
  expect([second, await verify(email, first)]).toEqual([first, 200]);
  await server.ctx.jobs.drain();
  const tries = mail.triesFor(email);
  await retry();
  expect([mail.triesFor(email), await verify(email, first)]).toEqual([tries, 401]);
});

test('sending a code again gives it no new guesses', async () => {
  const email = 'clumsy@example.com';
  mail.answers.set(email, 'takes it, then fails');
  await askForCode(email);
  const [code] = codesTo(email);
  for (let guess = 0; guess < 5; guess++)
    await verify(email, code === '111111' ? '222222' : '111111');
  mail.answers.delete(email);
  await retry();
  expect(await verify(email, code)).toBe(401);
});

test.each([
  [9, 1],
  [11, 0],
])('after an outage of %i minutes, %i codes go out', async (minutes, count) => {
  const email = `waited${minutes}@example.com`;
  mail.answers.set(email, '451 4.3.0 Try again');
  await askForCode(email);
  const clock = vi
    .spyOn(server.ctx.clock, 'realNow')
    .mockReturnValue(new Date(Date.now() + minutes * 60_000).toISOString());
  mail.answers.delete(email);
  await retry().finally(() => clock.mockRestore());
  expect(codesTo(email)).toHaveLength(count);
});

test("one click on an alert's List-Unsubscribe stops that person's alerts by mail, and nothing else", async () => {
  const suits = { subspecialties: ['cardiac'], licenceStates: ['OR'] };
  const [leaver, stayer] = [await server.newRadiologist(suits), await server.newRadiologist(suits)];
  const alertsTo = ({ user }) => mailTo(user.email).filter((raw) => raw.includes('1 new job'));
  async function alert() {
    await postJob(server.facility, { subspecialties: ['cardiac'], state: 'OR' });
    await skipDays(server.facility, 2);
  }
  await alert();
  const [raw = ''] = alertsTo(leaver);
  expect(raw).toContain('List-Unsubscribe-Post: List-Unsubscribe=One-Click');
  const url = /^List-Unsubscribe: <(.+)>/m.exec(raw)![1]!;
  const post = async (to, body?) => (await fetch(to, { method: 'POST', body })).status;
  const before = await leaver.get('/me/notifications');

  expect((await fetch(url)).status).toBe(200);
  expect(await post(url.replace(leaver.user.id, stayer.user.id))).toBe(404);
  expect(await post(url.slice(0, -1))).toBe(404);
  expect(await leaver.get('/me/notifications')).toEqual(before);

  const multipart = new FormData();
  multipart.append('List-Unsubscribe', 'One-Click');
  for (const body of [new URLSearchParams('List-Unsubscribe=One-Click'), multipart])
    expect(await post(url, body)).toBe(200);
  expect(await leaver.get('/me/notifications')).toEqual({
    ...before,
    jobAlerts: { byEmail: false, byPush: true },
  });
  await alert();
  expect([alertsTo(leaver).length, alertsTo(stayer).length]).toEqual([1, 2]);
  const others = mail.received.filter((one) => !/^Subject: .*new job/m.test(one.raw));
  expect(others.filter((one) => one.raw.includes('List-Unsubscribe'))).toEqual([]);
});
