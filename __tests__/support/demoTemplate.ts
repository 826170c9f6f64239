import { cpSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import { buildServer } from '../../scripts/buildServer';
import { createDatabase, startPostgres } from '../../scripts/localPostgres';
import { builtCommand, startServerProcess } from '../../scripts/serverProcess';
import { Client } from './client';

/** Or each copy would take itself for a restored backup, and make no bank file. */
async function forgetIdentity(databaseUrl: string) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  await client
    .query(`delete from installation where key = 'database identity'`)
    .finally(() => client.end());
}

/** Seeds the demo on PostgreSQL once, for tests to copy. The suites of `npm test` share one. */
export default async function setUp() {
  if (process.env.TEST_TEMPLATE_URL) return () => {};
  await buildServer();
  const postgres = await startPostgres();
  const scratch = mkdtempSync(join(tmpdir(), 'marketplace-tests-'));
  const tearDown = () => {
    postgres.stop();
    rmSync(scratch, { recursive: true, force: true });
  };
  try {
    const databaseUrl = await createDatabase(postgres.url);
    const demo = await startServerProcess([
      ...builtCommand,
      'demo',
      '--port=0',
      `--data=${join(scratch, 'template')}`,
      `--database-url=${databaseUrl}`,
    ]);
    // Runs the seed's jobs and sweeps here, and not again in every copy.
    const operator = await Client.signIn(demo.url, 'operator@example.com');
    await operator.post('/demo/clock', await operator.get('/demo/clock'));
    await operator.post('/auth/sign-out');
    await demo.stop();
    await forgetIdentity(databaseUrl);
    Object.assign(process.env, { TEST_TEMPLATE_URL: databaseUrl, TEST_SCRATCH: scratch });
  } catch (error) {
    tearDown();
    throw error;
  }
  return tearDown;
}

/** A folder that is removed when the test run ends. */
export function scratchFolder() {
  return mkdtempSync(join(process.env.TEST_SCRATCH!, 'folder-'));
}

export function emptyDatabase() {
  return createDatabase(process.env.TEST_TEMPLATE_URL!);
}

export async function copyOfDemo() {
  const data = scratchFolder();
  cpSync(join(process.env.TEST_SCRATCH!, 'template'), data, { recursive: true });
  return {
    data,
    databaseUrl: await createDatabase(process.env.TEST_TEMPLATE_URL!, { isCopy: true }),
  };
}

/** The built demo in a process of its own, on a copy of the seeded data. */
export async function startCopyOfDemo() {
  const { data, databaseUrl } = await copyOfDemo();
  const demo = await startServerProcess([
    ...builtCommand,
    'demo',
    '--port=0',
    `--data=${data}`,
    `--database-url=${databaseUrl}`,
  ]);
  return { ...demo, databaseUrl };
}
