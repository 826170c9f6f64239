import { execFileSync } from 'node:child_process';
import { chownSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { createDatabase, startPostgres } from '../../scripts/localPostgres';
import { builtCommand, startServerProcess } from '../../scripts/serverProcess';
import { runSql } from '../support/accounts';
import { backstage, facilityToken, verifiedRadiologistToken } from '../support/backstage';
import { Client } from '../support/client';
import { emptyDatabase, scratchFolder } from '../support/demoTemplate';
import { applyTo } from '../support/hiring';
import { runCommand, serveSettings, startMailServer } from '../support/realService';
import { startRelay } from '../support/relay';
import { say, TestSocket } from '../support/socket';

const withinAMinute = { timeout: 60_000, interval: 1000 };
const job = {
  type: 'permanent',
  title: 'Staff',
  subspecialties: ['neuro'],
  modalities: ['ct'],
  state: 'CA',
  rateCents: 50_000_000,
  rateUnit: 'salary',
  startOn: '2089-01-01',
  status: 'open',
};

/** Two servers on one database, the first of them through a relay. */
async function startScene() {
  const [database, mail] = [await emptyDatabase(), await startMailServer()];
  const relay = await startRelay(database);
  const settings = { ...serveSettings, SMTP_URL: mail.url, FILES_DIR: scratchFolder() };
  const [cutOff, healthy] = await Promise.all(
    [relay.url, database].map((DATABASE_URL) =>
      startServerProcess([...builtCommand, 'serve'], { ...settings, DATABASE_URL }),
    ),
  );
  onTestFinished(async () => {
    await Promise.all([cutOff.stop('SIGKILL'), healthy.stop('SIGKILL'), mail.stop()]);
    relay.stop();
  });
  const [facility, radiologist] = await backstage(database, async (ctx) => [
    await facilityToken(ctx, 'facility@example.com'),
    await verifiedRadiologistToken(ctx, 'dana@example.com', 1),
  ]);
  const on = ({ url }) => ({
    facility: new Client(url, facility),
    radiologist: new Client(url, radiologist),
  });
  return { database, mail, relay, cutOff, healthy, on };
}

const statusesOf = async (times: number, call: () => Promise<{ status: number }>) => [
  ...new Set((await Promise.all(Array.from({ length: times }, call))).map(({ status }) => status)),
];

test("when one server's connections fall silent, both serve again within a minute, chat and jobs too", async () => {
  const { mail, relay, cutOff, healthy, on } = await startScene();
  const [near, far] = [on(cutOff), on(healthy)];
  const posting = await near.facility.post('/postings', job);
  const { conversationId } = await applyTo(near.radiologist, posting);
  const listening = await TestSocket.open(near.radiologist);
  expect(await statusesOf(30, () => near.radiologist.call('GET', '/feed'))).toEqual([200]);

  relay.silenceAfter('for no key update of "postings"');
  const edit = (client: Client) =>
    client.call('PATCH', `/postings/${posting.id}`, { title: 'Edited' });
  const abandoned = edit(near.facility);
  await expect.poll(relay.isWaiting).toBe(false);
  const since = Date.now();
  const waiting = statusesOf(40, () => edit(far.facility));
  expect((await far.facility.post('/postings', job)).status).toBe('open');
  expect(await statusesOf(10, () => far.radiologist.call('GET', '/feed'))).toEqual([200]);

  expect((await abandoned).status).toBe(503);
  expect((await waiting).filter((status) => status !== 200 && status !== 503)).toEqual([]);
  await expect
    .poll(() => statusesOf(16, () => edit(near.facility)), {
      ...withinAMinute,
      timeout: since + 60_000 - Date.now(),
    })
    .toEqual([200]);

  // It is closed so that its client catches up on what it missed.
  await listening.closed;
  const again = await TestSocket.open(near.radiologist);
  await say(far.facility, conversationId, 'Still there?');
  await again.waitFor((frame) => frame.message?.body === 'Still there?');
  await healthy.stop();
  expect((await mail.signIn(cutOff.url, 'later@example.com')).user.email).toBe('later@example.com');
});

test('a server whose connections are silent still exits on SIGTERM', async () => {
  const { relay, cutOff, on } = await startScene();
  await on(cutOff).facility.post('/postings', job);
  relay.silence();
  void on(cutOff)
    .facility.call('POST', '/postings', job)
    .catch(() => {});
  cutOff.child.kill('SIGTERM');
  await expect.poll(() => cutOff.child.exitCode, withinAMinute).not.toBeNull();
});

test('connections that were opened while the database was read-only are replaced', async () => {
  const { database, healthy, on } = await startScene();
  const { facility, radiologist } = on(healthy);
  const [name, maintenance] = [
    new URL(database).pathname.slice(1),
    new URL('/postgres', database).href,
  ];
  await runSql(maintenance, `alter database ${name} set default_transaction_read_only = on`);
  await runSql(
    maintenance,
    `select pg_terminate_backend(pid) from pg_stat_activity where datname = '${name}'`,
  );
  await expect
    .poll(() => statusesOf(30, () => radiologist.call('GET', '/feed')), withinAMinute)
    .toEqual([200]);
  const save = () => facility.call('POST', '/postings', job);
  expect((await save()).status).toBe(503);

  await runSql(maintenance, `alter database ${name} reset default_transaction_read_only`);
  await expect
    .poll(
      async () => [
        await statusesOf(30, () => facility.call('GET', '/ready')),
        (await save()).status,
      ],
      withinAMinute,
    )
    .toEqual([[200], 200]);
});

test("a provider's own certificate is refused with advice, which works", async () => {
  const postgres = await startPostgres();
  onTestFinished(postgres.stop);
  const [{ data_directory: folder }] = await runSql(postgres.url, 'show data_directory');
  const [key, certificate] = [join(folder, 'server.key'), join(folder, 'server.crt')];
  execFileSync(
    'openssl',
    `req -x509 -newkey rsa:2048 -nodes -subj /CN=localhost -keyout ${key} -out ${certificate}`.split(
      ' ',
    ),
    { stdio: 'pipe' },
  );
  const { uid, gid } = statSync(folder);
  for (const file of [key, certificate]) chownSync(file, uid, gid);
  await runSql(postgres.url, 'alter system set ssl = on');
  postgres.restart('fast');

  const url = (await createDatabase(postgres.url)).replace('127.0.0.1', 'localhost');
  const addOperator = (options: string) =>
    runCommand([...builtCommand, 'operator', 'add', 'boss@example.com'], {
      DATABASE_URL: `${url}?${options}`,
    });
  await expect(addOperator('sslmode=require')).rejects.toThrow(
    'sslmode=verify-full&sslrootcert=FILE',
  );
  expect(await addOperator(`sslmode=verify-full&sslrootcert=${certificate}`)).toContain(
    'is an operator',
  );
});
