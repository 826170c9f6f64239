import { sql } from 'drizzle-orm';
import { afterEach, beforeAll, beforeEach, expect, test, vi } from 'vitest';
import { notify } from '../../server/platform/notify';
import { sweep } from '../../server/service';
import type { Client } from '../support/client';
import { hire, jobsByType, skipDays } from '../support/hiring';
import { countJobs, useUpTries } from '../support/outages';
import { useTestServer } from '../support/testServer';
import { signBoth } from '../support/work';

const server = useTestServer();
// The demo's own reminders must not fall due while mail is broken.
beforeAll(() => skipDays(server.operator, 10));
beforeEach(() => void vi.spyOn(server.ctx.log, 'error').mockReturnValue());
afterEach(() => vi.restoreAllMocks());

const failed = () => server.operator.all('/failed-jobs');
const breakMail = () =>
  vi.spyOn(server.ctx, 'sendMail').mockRejectedValue(new Error('Mail is down.'));
const breakStorage = (call: 'put' | 'get') =>
  vi.spyOn(server.ctx.storage, call).mockRejectedValue(new Error('Storage is down.'));
const tell = ({ user }: Client, title: string) =>
  notify(server.ctx, {
    to: { userId: user.id },
    topic: 'account',
    title,
    body: 'Private.',
    opens: ['Account'],
  });
const mailed = async ({ user }: Client, title: string) =>
  (await server.mailTo(user.email)).filter(({ subject }) => subject === title);

async function place() {
  const [facility, radiologist] = [await server.newFacility(), await server.newRadiologist()];
  const { agreement } = await hire(facility, radiologist, jobsByType.permanent);
  await signBoth(facility, radiologist, agreement);
  const [invoice] = await facility.all('/invoices');
  return { facility, agreement, invoice, contact: `billing.${facility.user.email}` };
}

test('a job is tried for about two days', async () => {
  const mail = breakMail();
  await tell(server.radiologist, 'Soon');
  await server.ctx.jobs.drain();
  // pg-boss waits between half and all of each doubled delay, up to the longest.
  const { rows } = await server.ctx.db.execute(sql`
    select sum(least(retry_delay_max, 0.75 * retry_delay * 2 ^ try)) / 86400 as days
    from pgboss.job, generate_series(1, retry_limit) try where state = 'retry' and retry_backoff`);
  expect(rows[0].days).toBeCloseTo(1.9, 1);
  expect(await failed()).toEqual([]);
  mail.mockRestore();
  await expect
    .poll(() => mailed(server.radiologist, 'Soon'), { timeout: 30_000, interval: 500 })
    .toHaveLength(1);
});

test('one that runs out of tries is kept and counted, returns if Retry fails, and is done once', async () => {
  const { ctx, operator, radiologist } = server;
  const mail = breakMail();
  await tell(radiologist, 'Late');
  await useUpTries(ctx);
  await sweep(ctx);
  const kept = { name: 'mail notice', subject: radiologist.user.email, cause: 'Mail is down.' };
  expect(await failed()).toMatchObject([kept]);
  expect(JSON.stringify(await failed())).not.toMatch(/Late|Private/);
  expect(await operator.get('/tab-counts')).toMatchObject({ FailedJobs: 1 });
  expect(await ctx.metrics.registry.metrics()).toContain(
    'job_runs_total{kind="mail notice",outcome="failed"}',
  );

  expect(await operator.post('/failed-jobs/retry')).toEqual({ count: 1 });
  expect(await failed()).toEqual([]);
  await expect
    .poll(() => ctx.jobs.drain().then(failed), { timeout: 60_000, interval: 1000 })
    .toMatchObject([kept]);

  mail.mockRestore();
  const [{ id }] = await failed();
  const replies = await Promise.all(
    [1, 2, 3].map(() => operator.call('POST', `/failed-jobs/${id}/retry`)),
  );
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 404, 404]);
  expect(await mailed(radiologist, 'Late')).toHaveLength(1);
  expect(await failed()).toEqual([]);
});

test('so is one that release 1.0.0 queued; dismissing it or deleting its reader drops it', async () => {
  const { ctx, operator, radiologist } = server;
  const leaver = await server.newRadiologist();
  await ctx.jobs.drain();
  const mail = breakMail();
  await ctx.transaction(async () => {
    for (const reader of [radiologist, leaver]) await tell(reader, 'Old');
    await ctx.db.execute(
      sql`update pgboss.job set dead_letter = null, retry_limit = 0 where name = 'mail'`,
    );
  });
  await useUpTries(ctx);
  mail.mockRestore();
  expect(await failed()).toHaveLength(2);

  await leaver.delete('/me');
  const left = await failed();
  expect(left).toMatchObject([{ subject: radiologist.user.email }]);
  await operator.delete(`/failed-jobs/${left[0].id}`);
  expect(await failed()).toEqual([]);
  expect(await mailed(radiologist, 'Old')).toEqual([]);
});

test("a team's notice that never reached a member's phone goes with that member's account", async () => {
  const { ctx } = server;
  const leaver = await server.newFacility();
  await ctx.db.execute(sql`
    insert into failed_jobs (queue, name, data, cause, failed_at)
    select 'push', 'push notice', jsonb_build_object('sessionId', sessions.id, 'notice',
      jsonb_build_object('to', jsonb_build_object('facilityId', facility_id))), 'Push is down.', now()
    from sessions join users on users.id = user_id where user_id = ${leaver.user.id}`);
  expect(await failed()).toMatchObject([{ subject: leaver.user.email }]);
  await leaver.delete('/me');
  expect(await failed()).toEqual([]);
});

test('missing PDFs are queued again once, listed once, and Retry does not wait for their backoff', async () => {
  const { ctx, operator } = server;
  const put = breakStorage('put');
  const { facility, agreement, invoice, contact } = await place();
  for (let round = 0; round < 2; round++) {
    await useUpTries(ctx);
    await Promise.all([sweep(ctx), sweep(ctx)]);
    expect([await countJobs(ctx, 'invoice PDF'), await countJobs(ctx, 'agreement pdf')]).toEqual([
      1, 1,
    ]);
  }
  expect((await failed()).map(({ subject }) => subject).sort()).toEqual([
    `${invoice.number}, ${invoice.facilityName}`,
    `${agreement.facilityName} and ${agreement.radiologistName}`,
  ]);

  await ctx.jobs.drain();
  await ctx.db.execute(
    sql`update pgboss.job set start_after = now() + interval '30 minutes' where state = 'retry'`,
  );
  put.mockRestore();
  expect(await operator.post('/failed-jobs/retry')).toEqual({ count: 2 });
  expect(await server.mailTo(contact)).toHaveLength(1);
  const { pdfRef } = await facility.get(`/agreements/${agreement.id}`);
  expect((await facility.get(`/files/${pdfRef}`)).toString('latin1', 0, 5)).toBe('%PDF-');
});

test('an invoice whose mail gave up is sent by a sweep, once, and leaves the list unaided', async () => {
  const { ctx } = server;
  const get = breakStorage('get');
  const { invoice, contact } = await place();
  await useUpTries(ctx);
  expect(await failed()).toMatchObject([{ name: 'invoice mail', invoiceId: invoice.id }]);

  get.mockRestore();
  for (let round = 0; round < 2; round++) {
    await sweep(ctx);
    await useUpTries(ctx);
    expect(await server.mailTo(contact)).toHaveLength(1);
  }
  expect(await failed()).toEqual([]);
});
