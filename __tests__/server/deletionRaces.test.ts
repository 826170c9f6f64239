import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'drizzle-orm';
import pg from 'pg';
import { expect, onTestFinished, test } from 'vitest';
import { readBankDetails } from '../../server/accounts/payoutAccounts';
import { bankAccount } from '../support/billing';
import { useTestServer } from '../support/testServer';
import { startWork } from '../support/work';

const server = useTestServer();

/** The agreement has ended, so the deletion takes no lock on it that would order the two. */
async function scene() {
  const [facility, radiologist] = [await server.newFacility(), await server.newRadiologist()];
  await radiologist.put('/me/payout-details', bankAccount);
  const { id, startOn } = await startWork(facility, radiologist);
  await facility.post(`/agreements/${id}/end`);
  return {
    radiologist,
    submit: async (device = radiologist) =>
      (
        await device.call('POST', `/agreements/${id}/timesheet-entries`, {
          workDate: startOn,
          hours: 10,
        })
      ).status,
    hasPayee: async () => (await readBankDetails(server.ctx, [radiologist.user.id])).size === 1,
  };
}

/** Stops whoever writes to the table, until the function that it gives is called. */
async function stopWritesTo(table: string) {
  const client = new pg.Client(server.databaseUrl);
  await client.connect();
  onTestFinished(() => client.end());
  await client.query(`begin; lock table ${table} in share mode`);
  return () => client.query('commit');
}

/** A write's first wait is cut short and it starts again, so only long waits count. */
async function untilWaiting(count: number) {
  const waits = sql`select from pg_stat_activity
    where datname = current_database() and wait_event_type = 'Lock' and query_start < now() - interval '400 ms'`;
  await expect
    .poll(async () => (await server.ctx.db.execute(waits)).rows.length, { timeout: 8000 })
    .toBeGreaterThanOrEqual(count);
}

test('a deletion waits for an entry that is being saved, and keeps its payee', async () => {
  const { radiologist, submit, hasPayee } = await scene();
  const release = await stopWritesTo('timesheet_entries');
  const saving = submit();
  await untilWaiting(1);
  const deleting = radiologist.delete('/me');
  await untilWaiting(2);
  await release();
  await deleting;
  expect([await saving, await hasPayee()]).toEqual([200, true]);
});

test('a device that signs in during the deletion leaves no entry without a payee', async () => {
  const { radiologist, submit, hasPayee } = await scene();
  const releaseEarlier = await stopWritesTo('saved_jobs');
  const releaseEntry = await stopWritesTo('timesheet_entries');
  // An earlier write keeps the deletion waiting, after it has listed the sessions to lock.
  const [job] = (await radiologist.get('/feed')).items;
  const earlier = radiologist.put(`/saved-jobs/${job!.id}`);
  await untilWaiting(1);
  const deleting = radiologist.delete('/me');
  await untilWaiting(2);
  const saving = submit(await server.as(radiologist.user.email));
  await untilWaiting(3);
  await releaseEarlier();
  await earlier;
  await sleep(200);
  await untilWaiting(2);
  await releaseEntry();
  await deleting;
  expect([await saving, await hasPayee()]).toEqual([200, true]);
});

test('however the two fall, the entry is saved with its payee or refused', async () => {
  for (let round = 0; round < 12; round++) {
    const { radiologist, submit, hasPayee } = await scene();
    const [status] = await Promise.all([
      sleep(round).then(() => submit()),
      sleep(6).then(() => radiologist.delete('/me')),
    ]);
    expect(status).toBe((await hasPayee()) ? 200 : 401);
  }
});
