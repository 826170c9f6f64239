import { setTimeout as sleep } from 'node:timers/promises';
import { expect, onTestFinished, test } from 'vitest';
import { builtCommand, startServerProcess } from '../../scripts/serverProcess';
import { runSql, someBankDetails } from '../support/accounts';
import { backstage, facilityToken, verifiedRadiologistToken } from '../support/backstage';
import { addReaders } from '../support/bulkReaders';
import { Client } from '../support/client';
import { emptyDatabase, scratchFolder } from '../support/demoTemplate';
import { startExpoPushStandIn } from '../support/expoPushStandIn';
import { serveSettings, startMailServer } from '../support/realService';

const readers = 40_000;
const facilities = 50;
const newJobs = 1000;

async function millisecondsOf(work: () => Promise<unknown>) {
  const start = performance.now();
  await work();
  return Math.round(performance.now() - start);
}

test("the day's alerts to 40,000 radiologists stall no request, and hold up no code or warning", async () => {
  const [mail, expo] = [await startMailServer(), await startExpoPushStandIn()];
  const databaseUrl = await emptyDatabase();
  const [email, token] = ['payee@example.com', 'ExponentPushToken[payee]'];
  const facilityTokens: string[] = [];
  const payeeToken = await backstage(databaseUrl, async (ctx) => {
    for (let serial = 0; serial < facilities; serial++)
      facilityTokens.push(await facilityToken(ctx, `hiring${serial}@example.com`));
    return verifiedRadiologistToken(ctx, email, 1);
  });
  await addReaders(databaseUrl, readers - 1);
  const server = await startServerProcess([...builtCommand, 'serve'], {
    ...serveSettings,
    DATABASE_URL: databaseUrl,
    SMTP_URL: mail.url,
    EXPO_BASE_URL: expo.url,
    FILES_DIR: scratchFolder(),
  });
  onTestFinished(() => server.stop().then(mail.stop).then(expo.stop));
  const payee = new Client(server.url, payeeToken);
  await payee.post('/me/push-tokens', { token });
  for (let serial = 0; serial < newJobs; serial++) {
    await new Client(server.url, facilityTokens[serial % facilities]).post('/postings', {
      type: 'permanent',
      title: `Job ${serial}`,
      subspecialties: ['neuro'],
      modalities: ['ct'],
      state: 'CA',
      rateCents: 50_000_000,
      rateUnit: 'salary',
      startOn: new Date(Date.now() + 10 * 86_400_000).toISOString().slice(0, 10),
      status: 'open',
    });
  }

  await runSql(
    databaseUrl,
    `update postings set published_at = published_at - interval '2 minutes';
    update job_alert_progress set next_at = now()`,
  );
  const isMatching = async () =>
    (await runSql(databaseUrl, 'select from job_alert_progress where round_after_order >= 0'))
      .length > 0;
  const waits: number[] = [];
  async function requestUntil(isDone: () => Promise<boolean>) {
    while (!(await isDone())) {
      for (let turn = 0; turn < 10; turn++) {
        waits.push(await millisecondsOf(() => payee.get('/health')));
        await sleep(20);
      }
    }
  }
  await requestUntil(isMatching);
  const matching = await millisecondsOf(() => requestUntil(async () => !(await isMatching())));

  const title = 'Your bank details were changed';
  const isWarned = () =>
    mail.received.some(({ to, raw }) => to === email && raw.includes(title)) &&
    expo.received.some((push) => push.to === token && push.title === title);
  const warning = await millisecondsOf(async () => {
    await payee.put('/me/payout-details', someBankDetails);
    await expect.poll(isWarned, { timeout: 60_000 }).toBe(true);
  });
  const code = await millisecondsOf(() => mail.signIn(server.url, 'someone@example.com'));

  const [alerts] = await runSql(
    databaseUrl,
    `select count(*)::int as jobs, count(distinct data->'data'->>'userId')::int as people,
      count(*) filter (where state = 'created')::int as waiting
    from pgboss.job where name = 'alert-mail'`,
  );
  const [mailed, pushed] = [mail.received.length, expo.received.length];
  await sleep(10_000);
  console.log({
    milliseconds: { matching, slowestRequest: Math.max(...waits), warning, code },
    alerts,
    mailsASecond: (mail.received.length - mailed) / 10,
    pushesASecond: (expo.received.length - pushed) / 10,
  });
  expect(alerts.jobs).toBe(alerts.people);
  // Those that have gone out may have been cleared from the queue.
  expect(alerts.jobs + mailed).toBeGreaterThanOrEqual(readers);
  expect(alerts.waiting).toBeGreaterThan(readers / 2);
  expect(Math.max(...waits)).toBeLessThan(1000);
  expect(Math.max(warning, code)).toBeLessThan(5000);
});
