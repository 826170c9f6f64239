import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import { expect, onTestFinished, test } from 'vitest';
import { builtCommand, startServerProcess } from '../../scripts/serverProcess';
import { runSql } from '../support/accounts';
import { backstage, facilityToken } from '../support/backstage';
import { Client } from '../support/client';
import { emptyDatabase, scratchFolder } from '../support/demoTemplate';
import { serveSettings, startMailServer } from '../support/realService';

/** A server in the middle of mailing an invitation, which goes on once `letThrough` is called. */
async function startMailing() {
  const [database, mail] = [await emptyDatabase(), await startMailServer()];
  const gate = createServer((socket) => socket.on('error', () => {})).listen(0, '127.0.0.1');
  await once(gate, 'listening');
  onTestFinished(() => (gate.close(), mail.stop()));
  const env = {
    ...serveSettings,
    DATABASE_URL: database,
    SMTP_URL: `smtp://127.0.0.1:${(gate.address() as AddressInfo).port}`,
    FILES_DIR: scratchFolder(),
  };
  async function start() {
    const started = await startServerProcess([...builtCommand, 'serve'], env);
    onTestFinished(() => started.stop('SIGKILL'));
    return started;
  }
  const server = await start();
  const token = await backstage(database, (ctx) => facilityToken(ctx, 'facility@example.com'));
  const connecting = once(gate, 'connection');
  await new Client(server.url, token).post('/team/invitations', { emails: ['new@example.com'] });
  const [socket] = (await connecting) as [Socket];
  const letThrough = () =>
    socket.pipe(connect(Number(new URL(mail.url).port), '127.0.0.1')).pipe(socket);
  return { database, mail, server, start, letThrough };
}

test('SIGTERM lets a job under way finish', async () => {
  const { database, mail, server, letThrough } = await startMailing();
  const stopped = server.stop();
  await sleep(2000);
  letThrough();
  await stopped;
  expect(server.child.exitCode).toBe(0);
  expect(mail.received).toMatchObject([{ to: 'new@example.com' }]);
  expect(
    await runSql(database, `select from pgboss.job where name = 'mail' and state <> 'completed'`),
  ).toEqual([]);
});

test('a job whose server is killed during its last try is kept for the operator', async () => {
  const { database, server, start } = await startMailing();
  await runSql(database, `update pgboss.job set retry_limit = 0 where name = 'mail'`);
  await server.stop('SIGKILL');
  await start();
  await expect
    .poll(() => runSql(database, 'select name, cause from failed_jobs'), {
      timeout: 240_000,
      interval: 2000,
    })
    .toEqual([{ name: 'mail invitation', cause: 'It took too long, or its server stopped.' }]);
});
