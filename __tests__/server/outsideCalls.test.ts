import { once } from 'node:events';
import { existsSync, readdirSync, rmSync, utimesSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { Readable } from 'node:stream';
import { sql } from 'drizzle-orm';
import { afterEach, beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { diskStorage } from '../../server/files/diskStorage';
import { s3Storage } from '../../server/files/s3Storage';
import { makeSpoolFolder } from '../../server/files/spoolFolders';
import { watchedStorage } from '../../server/platform/storageFaults';
import { sweep } from '../../server/service';
import { pay } from '../support/billing';
import { scratchFolder } from '../support/demoTemplate';
import { setScene } from '../support/everyRoute';
import { hire, jobsByType, skipDays } from '../support/hiring';
import { countJobs, passDays, useUpTries } from '../support/outages';
import { itemOf, onboard } from '../support/packets';
import { useTestServer } from '../support/testServer';
import { signBoth } from '../support/work';

const server = useTestServer();
beforeEach(() => void vi.spyOn(server.ctx.log, 'error').mockReturnValue());
afterEach(() => vi.restoreAllMocks());
const soon = { timeout: 30_000, interval: 100 };

/** Takes requests on loopback and never answers. */
async function startHangingServer() {
  let waiting = 0;
  const http = createServer((_request, response) => {
    waiting++;
    response.on('close', () => waiting--);
  }).listen(0, '127.0.0.1');
  await once(http, 'listening');
  const stop = () => http.close().closeAllConnections();
  onTestFinished(stop);
  return {
    url: `http://127.0.0.1:${(http.address() as AddressInfo).port}`,
    waiting: () => waiting,
    stop,
  };
}

async function newcomer(name: string) {
  const client = await server.as(`${name}@example.com`);
  await onboard(client);
  return client;
}

test.each(['invoice', 'agreement'])(
  'an S3 that hangs on its PDF holds no %s, and no mail or check',
  async (kind) => {
    const { ctx, operator } = server;
    const [facility, radiologist] = [await server.newFacility(), await server.newRadiologist()];
    const s3 = await startHangingServer();
    const hung = s3Storage({
      endpoint: s3.url,
      bucket: 'files',
      region: 'us-east-1',
      accessKeyId: 'key',
      secretAccessKey: 'secret',
    });
    const put = vi.spyOn(ctx.storage, 'put');
    const hang = async () => {
      await ctx.jobs.drain();
      put.mockImplementation((key, content) => hung.put(key, content));
    };
    if (kind === 'invoice') await hang();
    const { agreement } = await hire(facility, radiologist, jobsByType.permanent);
    if (kind === 'agreement') await hang().then(() => signBoth(facility, radiologist, agreement));
    await expect.poll(s3.waiting, soon).toBe(1);

    const [invoice] = await facility.all('/invoices');
    expect((await pay(operator, invoice)).status).toBe('paid');
    await ctx.db.execute(sql`select from agreements where id = ${agreement.id} for update nowait`);
    const reader = await newcomer(`beside.${kind}`);
    await expect
      .poll(() => itemOf(reader, 'exclusion'), soon)
      .toMatchObject({ status: 'verified' });
    await expect
      .poll(() => server.mailbox.map(({ subject }) => subject), soon)
      .toContain(`New invoice ${invoice.number}`);
    expect(s3.waiting()).toBe(1);

    put.mockRestore();
    s3.stop();
    await useUpTries(ctx);
    const path = kind === 'invoice' ? `/invoices/${invoice.id}` : `/agreements/${agreement.id}`;
    expect(await facility.get(path)).toMatchObject({ pdfRef: expect.any(String) });
  },
);

test('a registry that hangs gains no jobs with time, and the exclusion list is still fetched', async () => {
  const { ctx } = server;
  const [registry, list] = [await startHangingServer(), await startHangingServer()];
  const settings = { ...ctx.settings };
  Object.assign(ctx.settings, { npiRegistryUrl: registry.url, exclusionListUrl: list.url });
  const readers: any[] = [];
  while (readers.length < 12) readers.push(await newcomer(`waiting${readers.length}`));
  for (let round = 0; round < 5; round++) {
    passDays(ctx, 0.01);
    await sweep(ctx);
  }
  expect(await countJobs(ctx, 'check NPI')).toBeLessThanOrEqual(2 * readers.length);

  passDays(ctx, 32);
  await sweep(ctx);
  await expect.poll(list.waiting, soon).toBe(1);
  expect(await countJobs(ctx, 'check NPI')).toBeGreaterThanOrEqual(readers.length);

  Object.assign(ctx.settings, settings);
  for (const hung of [registry, list]) hung.stop();
  await ctx.jobs.drain();
  // The list is asked for again after an hour.
  await skipDays(server.operator, 0.05);
  for (const reader of readers) expect((await itemOf(reader, 'exclusion')).status).toBe('verified');
});

test('no call to storage, mail, push or a registry is made inside a transaction', async () => {
  const { ctx } = server;
  // Their made-up documents are stored as the demo's seed stores them, all in one transaction.
  const people = {
    facility: await server.newFacility(),
    radiologist: await server.newRadiologist(),
  };
  const calls = new Set<string>();
  const note = (name: string) =>
    calls.add(ctx.db === ctx.database.driver.root ? name : `${name} in a transaction`);
  const watched: [any, string][] = [
    [ctx.storage, 'put'],
    [ctx.storage, 'get'],
    [ctx.storage, 'delete'],
    [ctx, 'sendMail'],
    [ctx.push, 'send'],
    [globalThis, 'fetch'],
  ];
  for (const [owner, name] of watched) {
    const real = owner[name];
    vi.spyOn(owner, name).mockImplementation((...given) => (note(name), real(...given)));
  }

  await people.radiologist.post('/me/push-tokens', { token: 'ExponentPushToken[outside]' });
  await setScene({
    ...server,
    newFacility: async () => people.facility,
    newRadiologist: async () => people.radiologist,
  });
  await newcomer('checked');
  await skipDays(server.operator, 31);
  expect([...calls].sort()).toEqual(watched.map(([, name]) => name).sort());
});

test('a write that meets a full disk leaves no part, and tells the operator', async () => {
  const folder = scratchFolder();
  async function* filling() {
    yield Buffer.alloc(1_000_000);
    yield Buffer.alloc(1_000_000);
    throw Object.assign(new Error('No space left on device'), { code: 'ENOSPC' });
  }
  const cause = 'The disk that holds the files is full.';
  const storage = watchedStorage(server.ctx, diskStorage(folder));
  await expect(storage.put('abcd', Readable.from(filling()))).rejects.toThrow(cause);
  expect(readdirSync(folder, { recursive: true })).toEqual(['ab']);
  expect((await server.operator.get('/delivery-faults')).faults[0]).toMatchObject({
    channel: 'storage',
    cause,
  });
});

test("a killed server's unfinished upload is removed, and one under way is not", async () => {
  const [abandoned, underWay] = [await makeSpoolFolder(), await makeSpoolFolder()];
  onTestFinished(() => rmSync(underWay, { recursive: true }));
  const twoHoursAgo = new Date(Date.now() - 7_200_000);
  utimesSync(abandoned, twoHoursAgo, twoHoursAgo);
  await sweep(server.ctx);
  expect([existsSync(abandoned), existsSync(underWay)]).toEqual([false, true]);
});
