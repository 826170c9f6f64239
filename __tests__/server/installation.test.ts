import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { Readable } from 'node:stream';
import { text } from 'node:stream/consumers';
import { expect, onTestFinished, test } from 'vitest';
import { builtCommand, startServerProcess } from '../../scripts/serverProcess';
import { keepPayee, readBankDetails, readKeptEmail } from '../../server/accounts/payoutAccounts';
import { readContent } from '../../server/billing/bank/fileContent';
import { demoSettings } from '../../server/demo/settings';
import { s3Storage } from '../../server/files/s3Storage';
import { runSql } from '../support/accounts';
import { backstage } from '../support/backstage';
import { Client } from '../support/client';
import { copyOfDemo, emptyDatabase, scratchFolder } from '../support/demoTemplate';
import { runCommand, serveSettings } from '../support/realService';

const serve = [...builtCommand, 'serve'];
const settingsFor = (DATABASE_URL: string) => ({
  ...serveSettings,
  DATABASE_URL,
  SMTP_URL: 'smtp://127.0.0.1:9',
  FILES_DIR: scratchFolder(),
});

test('a read-only database is not ready, and a newer one is refused', async () => {
  const env = settingsFor(await emptyDatabase());
  const server = await startServerProcess(serve, env);
  onTestFinished(() => server.stop('SIGKILL'));
  const url = env.DATABASE_URL;
  await runSql(
    url,
    `insert into drizzle.__drizzle_migrations (hash, created_at) values ('later', 9e15)`,
  );
  await expect(runCommand(serve, env)).rejects.toThrow(
    'A newer release has migrated this database',
  );

  const name = new URL(url).pathname.slice(1);
  await runSql(url, `alter database ${name} set default_transaction_read_only = on`);
  await runSql(
    url,
    `select pg_terminate_backend(pid) from pg_stat_activity where datname = '${name}' and pid <> pg_backend_pid()`,
  );
  const nobody = new Client(server.url);
  await expect
    .poll(async () => (await nobody.call('GET', '/ready')).body.detail, { timeout: 30_000 })
    .toBe('The database is read-only.');
  expect((await nobody.call('POST', '/auth/code', { email: 'a@example.com' })).status).toBe(503);
});

test('rotating the secret key seals every stored secret again, and needs the servers stopped', async () => {
  const { databaseUrl } = await copyOfDemo();
  const rowsOf = (statement: string) => runSql(databaseUrl, statement);
  await rowsOf(`update installation set value = 'real' where key = 'kind'`);
  const [{ id: userId }] = await rowsOf(
    `select id from users where email = 'radiologist@example.com'`,
  );
  const [{ id: fileId }] = await rowsOf('select id from bank_files');
  const readSecrets = (secretKey: string) =>
    backstage(databaseUrl, async (ctx) => {
      ctx.settings.secretKey = secretKey;
      await keepPayee(ctx, userId);
      return [
        await readBankDetails(ctx, [userId]),
        await readKeptEmail(ctx, userId),
        await readContent(ctx, fileId),
      ];
    });
  const columns = await rowsOf(
    `select * from information_schema.columns where column_name like 'sealed%'`,
  );
  const everySealed = columns
    .map((one) => `select ${one.column_name} from ${one.table_name}`)
    .join(' union all ');
  const [oldKey, newKey] = [demoSettings.secretKey, 'a second made-up key, also of enough length'];
  const [secrets, sealed] = [await readSecrets(oldKey), await rowsOf(everySealed)];
  expect(secrets[1]).toBe('radiologist@example.com');

  const env = { ...settingsFor(databaseUrl), SECRET_KEY: oldKey, NEW_SECRET_KEY: newKey };
  const rotate = [...builtCommand, 'secret-key', 'rotate'];
  const server = await startServerProcess(serve, env);
  await expect(runCommand(rotate, env)).rejects.toThrow('A server is running');
  await server.stop('SIGKILL');
  expect(await runCommand(rotate, env)).toContain('Done');

  expect(await readSecrets(newKey)).toEqual(secrets);
  await expect(readSecrets(oldKey)).rejects.toThrow('unable to authenticate data');
  for (const value of await rowsOf(everySealed)) expect(sealed).not.toContainEqual(value);
  await expect(runCommand(rotate, env)).rejects.toThrow('SECRET_KEY is not the one');
});

test('an upload to S3 sends its bytes as they are, with no checksum that another store might refuse', async () => {
  const received: { headers: string[]; body: string }[] = [];
  const store = createServer(async (request, response) => {
    received.push({ headers: Object.keys(request.headers), body: await text(request) });
    response.end();
  }).listen(0, '127.0.0.1');
  await once(store, 'listening');
  onTestFinished(() => void store.close().closeAllConnections());
  const endpoint = `http://127.0.0.1:${(store.address() as AddressInfo).port}`;
  const storage = s3Storage({
    bucket: 'files',
    region: 'here',
    endpoint,
    accessKeyId: 'id',
    secretAccessKey: 'key',
  });
  await storage.put('one', Readable.from([Buffer.from('A page')]));
  await storage.get('one');
  expect(received.map(({ body }) => body)).toEqual(['A page', '']);
  expect(
    received.flatMap(({ headers }) => headers).filter((name) => /checksum|trailer/.test(name)),
  ).toEqual([]);
});
