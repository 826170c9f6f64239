import { cpSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import pg from 'pg';
import { emptyDatabase, scratchFolder } from '../support/demoTemplate';

const root = '__tests__/upgrade/releases';

export async function query(databaseUrl: string, text: string, values?: unknown[]) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  return (await client.query(text, values).finally(() => client.end())).rows;
}

/** These follow real time. Everything else follows the demo's clock. */
const realTimes = {
  sessions: ['signed_in_at', 'expires_at'],
  sign_in_codes: ['expires_at'],
  passkey_challenges: ['expires_at'],
  idempotency_records: ['created_at'],
  rate_limit_windows: ['ends_at'],
  'pgboss.job': ['created_on', 'keep_until'],
};

function readRelease(version: string) {
  const unzip = (name: string) => gunzipSync(readFileSync(join(root, version, name))).toString();
  const scene = JSON.parse(readFileSync(join(root, version, 'scene.json'), 'utf8'));
  return {
    version,
    scene,
    replies: () => JSON.parse(unzip('replies.json.gz')),
    devices: (): Record<string, Record<string, string>> => JSON.parse(unzip('devices.json.gz')),

    /** Its database, unmigrated, and its files, as if its server had stopped a moment ago. */
    async restore() {
      const databaseUrl = await emptyDatabase();
      const data = scratchFolder();
      cpSync(join(root, version, 'files'), join(data, 'files'), { recursive: true });
      await query(databaseUrl, unzip('database.sql.gz'));

      const sinceStop = `(now() - '${scene.stoppedAt}')`;
      const shifts = Object.entries(realTimes).flatMap(([table, columns]) =>
        columns.map((column) => `update ${table} set ${column} = ${column} + ${sinceStop};`),
      );
      await query(
        databaseUrl,
        `set timezone = 'UTC';
        ${shifts.join('')}
        update pgboss.job set start_after = now() + interval '1 day' where state = 'created';
        insert into installation values ('demo clock offset', ${Date.parse(scene.clock) - Date.now()});`,
      );
      return {
        databaseUrl,
        data,
        /** Until then they wait, so that a test can first look at what was stored. */
        startJobs: () =>
          query(databaseUrl, `update pgboss.job set start_after = now() where state = 'created'`),
      };
    },
  };
}

/** What each release stored. docs/upgrades.md says how it was made. */
export const storedReleases = readdirSync(root).map(readRelease);
export type StoredRelease = (typeof storedReleases)[number];
