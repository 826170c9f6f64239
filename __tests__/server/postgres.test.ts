import { once } from 'node:events';
import { connect, createServer, type AddressInfo } from 'node:net';
import { sql } from 'drizzle-orm';
import { expect, onTestFinished, test } from 'vitest';
import { Database } from '../../server/platform/database';
import { createLog } from '../../server/platform/log';
import { openPostgres } from '../../server/platform/postgres';
import { copyOfDemo } from '../support/demoTemplate';

test('connections that break as a transaction begins do not use up the pool', async () => {
  const url = new URL((await copyOfDemo()).databaseUrl);
  const { hostname, port } = url;
  let isBreaking = false;
  const relay = createServer((near) => {
    const far = connect(Number(port), hostname);
    for (const end of [near, far])
      end.on('error', () => {}).on('close', () => [near.destroy(), far.destroy()]);
    far.pipe(near);
    near.on('data', (data) =>
      isBreaking && data.includes('begin') ? near.destroy() : far.write(data),
    );
  }).listen(0, '127.0.0.1');
  await once(relay, 'listening');
  onTestFinished(() => void relay.close());
  url.host = `127.0.0.1:${(relay.address() as AddressInfo).port}`;

  const database = new Database(await openPostgres(url.href, createLog('error')));
  const ask = () => database.transaction(() => database.current.execute(sql`select 1 as one`));
  isBreaking = true;
  for (let attempt = 0; attempt < 20; attempt++)
    await expect(ask()).rejects.toThrow('Connection terminated');
  isBreaking = false;
  expect((await ask()).rows).toEqual([{ one: 1 }]);
  await database.driver.close();
});
