import { afterAll, beforeAll } from 'vitest';
import { dropDatabase } from '../../scripts/localPostgres';
import { addFacility, addRadiologist, madeUpNpi } from '../../server/demo/seed/people';
import { startDemo, type RunningDemo } from '../../server/demo/startDemo';
import { createLog } from '../../server/platform/log';
import { Client } from './client';
import { copyOfDemo } from './demoTemplate';

let serial = 100;

export async function startTestServer(stored?: { data: string; databaseUrl: string }) {
  const copy = stored ?? (await copyOfDemo());
  const demo: RunningDemo = await startDemo(
    { ...copy, host: '127.0.0.1', port: 0 },
    createLog('error'),
  );
  const { url, ctx } = demo;
  const as = (email: string) => Client.signIn(url, email);
  return {
    ...demo,
    ...copy,
    stop: () => demo.stop().then(() => dropDatabase(copy.databaseUrl)),
    as,
    nobody: new Client(url),
    facility: await as('facility@example.com'),
    facility2: await as('facility2@example.com'),
    radiologist: await as('radiologist@example.com'),
    radiologist2: await as('radiologist2@example.com'),
    newcomer: await as('newcomer@example.com'),
    operator: await as('operator@example.com'),

    async newFacility() {
      const email = `facility${++serial}@example.com`;
      await ctx.transaction(() =>
        addFacility(ctx, email, `Test Imaging ${serial}`, 'Fresno', 'CA'),
      );
      return as(email);
    },

    /** Verified, with licences for CA and TX. */
    async newRadiologist(changes = {}) {
      const email = `radiologist${++serial}@example.com`;
      const details = {
        fullName: `Test Reader ${serial}`,
        npi: madeUpNpi(serial),
        subspecialties: ['neuro'],
        licenceStates: ['CA', 'TX'],
        ...changes,
      };
      await ctx.transaction(() => addRadiologist(ctx, email, details as any));
      return as(email);
    },

    /** The mail to an address once every job has run, newest last. */
    async mailTo(email: string) {
      await ctx.jobs.drain();
      return demo.mailbox.filter((mail) => mail.to === email);
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** One real server for a test file, on its own PostgreSQL copy of the demo's data. */
export function useTestServer(): TestServer {
  const server = {} as TestServer;
  beforeAll(async () => void Object.assign(server, await startTestServer()));
  afterAll(() => server.stop());
  return server;
}
