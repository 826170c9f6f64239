import { randomUUID } from 'node:crypto';
import { renameSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { builtCommand, startServerProcess, type ServerProcess } from '../../scripts/serverProcess';
import { serveEnvironment } from '../../server/commands/environment';
import type { Client } from '../support/client';
import { emptyDatabase, scratchFolder } from '../support/demoTemplate';
import { onboard } from '../support/packets';
import { runCommand, serveSettings, startMailServer } from '../support/realService';
import { startRelay } from '../support/relay';
import { fileForm, samplePdf, upload } from '../support/sampleFiles';

const token = 'a-made-up-token-for-metrics';
let server: ServerProcess, operator: Client, mail, relay, env;

beforeAll(async () => {
  mail = await startMailServer();
  relay = await startRelay(await emptyDatabase());
  env = {
    ...serveSettings,
    DATABASE_URL: relay.url,
    SMTP_URL: mail.url,
    FILES_DIR: join(scratchFolder(), 'files'),
    METRICS_TOKEN: token,
  };
  await runCommand([...builtCommand, 'operator', 'add', 'boss@example.com'], env);
  server = await startServerProcess([...builtCommand, 'serve'], env);
  operator = await mail.signIn(server.url, 'boss@example.com');
});

afterAll(async () => {
  await server.stop('SIGKILL');
  relay.stop();
  await mail.stop();
});

const askForMetrics = (bearer: string) =>
  fetch(`${server.url}/metrics`, { headers: { authorization: `Bearer ${bearer}` } });

async function scrape() {
  const text = await (await askForMetrics(token)).text();
  return Object.fromEntries(
    [...text.matchAll(/^(?:marketplace_)?(\w.*) (\S+)$/gm)].map(([, name, value]) => [
      name,
      value === '+Inf' ? Infinity : Number(value),
    ]),
  );
}

const linesAbout = (requestId: string) =>
  server
    .output()
    .split('\n')
    .filter((line) => line.includes(requestId))
    .map((line) => JSON.parse(line));

test('a request is logged once, under the id in its reply, without its address or token', async () => {
  const id = randomUUID();
  const reply = await fetch(`${server.url}/api/v1/invoices/${id}?q=private-words`, {
    headers: { authorization: `Bearer ${operator.token}`, 'x-request-id': 'not "an" id' },
  });
  const reqId = reply.headers.get('x-request-id')!;
  expect(reqId).toMatch(/^[\da-f-]{36}$/);
  await expect
    .poll(() => linesAbout(reqId))
    .toMatchObject([
      {
        reqId,
        method: 'GET',
        route: '/api/v1/invoices/:id',
        status: 404,
        userId: operator.user.id,
        milliseconds: expect.any(Number),
      },
    ]);
  expect(server.output()).not.toMatch(new RegExp(`${id}|private-words|${operator.token}`));
});

test("metrics need their own token, and count requests, queues, the disks and the list's age", async () => {
  for (const wrong of ['', operator.token!, `${token}x`])
    expect((await askForMetrics(wrong)).status).toBe(401);
  expect(
    serveEnvironment.safeParse({ ...env, METRICS_TOKEN: 'short' }).error?.issues,
  ).toMatchObject([{ path: ['METRICS_TOKEN'] }]);

  for (let count = 0; count < 3; count++) await operator.get('/about');
  const metrics = await scrape();
  expect(metrics).toMatchObject({
    'request_duration_seconds_count{method="GET",route="/api/v1/about",status="200"}': 3,
    'queued_jobs{queue="push"}': 0,
    database_ready: 1,
    service_faults: 0,
    failed_jobs: 0,
    exclusion_list_age_seconds: Infinity,
  });
  for (const name of [
    'disk_free_bytes{disk="files"}',
    'disk_free_bytes{disk="temporary"}',
    'process_resident_memory_bytes',
  ])
    expect(metrics[name], name).toBeGreaterThan(0);
});

test('storage that fails shows to the uploader, in the log, in the metrics and under Cases', async () => {
  const radiologist = await mail.signIn(server.url, 'reader@example.com');
  await onboard(radiologist);
  const { fileRef } = await upload(radiologist);
  renameSync(env.FILES_DIR, `${env.FILES_DIR}.away`);
  writeFileSync(env.FILES_DIR, '');
  const reqId = 'id-from-the-proxy';
  expect(
    await radiologist.call('POST', '/files', fileForm(await samplePdf(), 'CV.pdf'), {
      'x-request-id': reqId,
    }),
  ).toMatchObject({
    status: 503,
    body: { detail: 'Files cannot be saved or opened right now. Try again later.' },
  });
  const cause = 'File storage failed (ENOTDIR).';
  await expect
    .poll(() => linesAbout(reqId))
    .toMatchObject([{ err: { message: cause } }, { status: 503 }]);
  expect((await operator.get('/delivery-faults')).faults).toMatchObject([
    { channel: 'storage', cause, count: 1 },
  ]);
  expect((await scrape()).service_faults).toBe(1);
  expect((await radiologist.call('GET', `/files/${fileRef}`)).status).toBe(503);
  await expect(runCommand([...builtCommand, 'serve'], env)).rejects.toThrow(
    'FILES_DIR cannot be written',
  );

  rmSync(env.FILES_DIR);
  renameSync(`${env.FILES_DIR}.away`, env.FILES_DIR);
  expect((await upload(radiologist)).kind).toBe('pdf');
});

test('metrics and health still answer while the database is silent or away, and the rest get 503', async () => {
  relay.silence();
  const metrics = await scrape();
  expect(metrics['disk_free_bytes{disk="files"}']).toBeGreaterThan(0);
  relay.stop();
  expect(await scrape()).toMatchObject({ database_ready: 0 });
  expect(await scrape()).not.toHaveProperty('service_faults');
  const replies = await Promise.all(
    ['/health', '/ready', '/me'].map((path) => operator.call('GET', path)),
  );
  expect(replies.map(({ status }) => status)).toEqual([200, 503, 503]);
});
