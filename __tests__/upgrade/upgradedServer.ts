import { afterAll, beforeAll, expect } from 'vitest';
import { dropDatabase } from '../../scripts/localPostgres';
import { startDemo } from '../../server/demo/startDemo';
import { createLog } from '../../server/platform/log';
import { Client } from '../support/client';
import type { StoredRelease } from './storedRelease';

async function start(release: StoredRelease, beforeUpgrade?: (databaseUrl: string) => unknown) {
  const { databaseUrl, data, startJobs } = await release.restore();
  await beforeUpgrade?.(databaseUrl);
  const errors: string[] = [];
  const log = createLog('error', { write: (line) => void errors.push(line) });
  const demo = await startDemo({ databaseUrl, data, host: '127.0.0.1', port: 0 }, log);
  const signedIn = Object.entries<string>(release.scene.tokens).map(([who, token]) => [
    who,
    new Client(demo.url, token),
  ]);
  const people: Record<string, any> = Object.fromEntries(signedIn);
  return { ...demo, databaseUrl, startJobs, errors, people };
}

/** Today's server on what a release stored. Its people still hold that release's sign-ins. */
export function useUpgradedServer(...options: Parameters<typeof start>) {
  const server = {} as Awaited<ReturnType<typeof start>>;
  beforeAll(async () => void Object.assign(server, await start(...options)));
  afterAll(async () => {
    await server.stop();
    await dropDatabase(server.databaseUrl);
    expect(server.errors, 'the server logged an error').toEqual([]);
  });
  return server;
}
