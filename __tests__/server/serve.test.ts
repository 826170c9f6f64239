import { afterAll, beforeAll, expect, test } from 'vitest';
import { builtCommand, startServerProcess, type ServerProcess } from '../../scripts/serverProcess';
import { serveEnvironment } from '../../server/commands/environment';
import { Client } from '../support/client';
import { copyOfDemo, emptyDatabase, scratchFolder } from '../support/demoTemplate';
import { runCommand, serveSettings, startMailServer } from '../support/realService';

const serve = [...builtCommand, 'serve'];
let mail, env;
let servers: ServerProcess[];

beforeAll(async () => {
  mail = await startMailServer();
  env = {
    ...serveSettings,
    DATABASE_URL: await emptyDatabase(),
    SMTP_URL: mail.url,
    FILES_DIR: scratchFolder(),
    SUPPORT_EMAIL: 'help@example.com',
    STORE_REVIEW_SIGN_INS: 'Reviewer@example.com:482913, chief@example.com:771204',
  };
  // Together, so that both migrate the empty database at once.
  servers = await Promise.all([startServerProcess(serve, env), startServerProcess(serve, env)]);
});

afterAll(async () => {
  await Promise.all(servers.map((server) => server.stop()));
  await mail.stop();
});

test('serve names every setting that is missing or wrong', async () => {
  const { stderr } = await runCommand(serve, {
    PUBLIC_URL: 'http://example.com',
    SECRET_KEY: 'short',
  }).catch((error) => error);
  for (const complaint of [
    'DATABASE_URL is missing',
    'SMTP_URL is missing',
    'PUBLIC_URL must be https',
    'SECRET_KEY must have',
    'FILES_DIR or S3_BUCKET',
  ]) {
    expect(stderr).toContain(complaint);
  }
  expect(stderr).not.toContain('S3_REGION');

  const { error } = serveEnvironment.safeParse({ S3_BUCKET: 'papers', S3_REGION: 'us-west-2' });
  expect(error?.issues.map(({ path }) => path[0])).toEqual(
    expect.arrayContaining(['DATABASE_URL', 'S3_ACCESS_KEY_ID', 'S3_SECRET_ACCESS_KEY']),
  );
});

test('each command refuses a database of the other kind, and serve another key', async () => {
  const demo = [
    ...builtCommand,
    'demo',
    `--data=${scratchFolder()}`,
    `--database-url=${env.DATABASE_URL}`,
  ];
  await Promise.all([
    expect(
      runCommand(serve, { ...env, DATABASE_URL: (await copyOfDemo()).databaseUrl }),
    ).rejects.toThrow('This is a demo database'),
    expect(runCommand(demo)).rejects.toThrow('This is a real database'),
    expect(runCommand(serve, { ...env, SECRET_KEY: 'x'.repeat(40) })).rejects.toThrow(
      'SECRET_KEY is not the one',
    ),
  ]);
});

test("a code mailed through one server signs in on the other; the demo's code and routes do not exist", async () => {
  const [one, other] = servers.map((server) => new Client(server.url));
  await runCommand([...builtCommand, 'operator', 'add', 'Boss@Example.com'], {
    DATABASE_URL: env.DATABASE_URL,
  });
  const email = 'boss@example.com';
  expect((await one!.call('POST', '/auth/verify', { email, code: '000000' })).status).toBe(401);

  await one!.post('/auth/code', { email });
  const code = await mail.takeCode(email);
  const operator = await Client.signIn(other!.url, email, code);
  expect(operator.user.role).toBe('operator');
  expect((await operator.call('GET', '/demo/clock')).status).toBe(404);
  expect(await operator.get('/ready')).toEqual({ status: 'ok' });
  for (const server of servers)
    expect(server.output()).not.toMatch(new RegExp(`\\b${code}\\b|${operator.token}|${email}`));
});

test("a store's reviewer signs in with a fixed code, which opens no other account and no operator's", async () => {
  const nobody = new Client(servers[0]!.url);
  const statusOf = async (email, code) =>
    (await nobody.call('POST', '/auth/verify', { email, code })).status;
  const email = 'reviewer@example.com';
  expect(await statusOf(email, '482913')).toBe(401);
  await nobody.post('/auth/code', { email });
  await expect.poll(() => statusOf(email, '482913'), { timeout: 30_000, interval: 300 }).toBe(200);

  await runCommand([...builtCommand, 'operator', 'add', 'chief@example.com'], {
    DATABASE_URL: env.DATABASE_URL,
  });
  for (const other of ['chief@example.com', 'someone@example.com']) {
    await nobody.post('/auth/code', { email: other });
    await mail.takeCode(other);
    expect([await statusOf(other, '771204'), await statusOf(other, '482913')]).toEqual([401, 401]);
  }
  expect(mail.received.filter(({ to }) => to === email)).toEqual([]);
  expect((await nobody.get('/about')).supportEmail).toBe('help@example.com');

  for (const list of ['a@example.com:000000', 'a@example.com', ':482913']) {
    const { error } = serveEnvironment.safeParse({ ...env, STORE_REVIEW_SIGN_INS: list });
    expect(error?.issues.map(({ path }) => path[0])).toEqual(['STORE_REVIEW_SIGN_INS']);
  }
});

test('a rate limit holds across servers, and each job runs once', async () => {
  const email = 'eager@example.com';
  const statuses: number[] = [];
  for (let turn = 0; turn < 8; turn++) {
    statuses.push(
      (await new Client(servers[turn % 2]!.url).call('POST', '/auth/code', { email })).status,
    );
    // A code that a newer one replaced before it went out would not be sent.
    await expect
      .poll(() => mail.received.filter(({ to }) => to === email), { timeout: 30_000 })
      .toHaveLength(Math.min(turn + 1, 6));
  }
  expect(statuses).toEqual([200, 200, 200, 200, 200, 200, 429, 429]);
});

test('mail to an address that does not exist is not tried again', async () => {
  await new Client(servers[0]!.url).post('/auth/code', { email: 'nobody@example.com' });
  await expect
    .poll(() => servers.map((server) => server.output()).join(), { timeout: 30_000 })
    .toContain('refused an address for good');
});

test('SIGTERM lets a request under way finish', async () => {
  const server = servers[0]!;
  const { readable, writable } = new TransformStream();
  const writer = writable.getWriter();
  const reply = fetch(`${server.url}/api/v1/auth/code`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: readable,
    duplex: 'half',
  } as RequestInit);
  await writer.write(Buffer.from('{"email":'));
  await new Client(server.url).get('/ready');

  const stopped = server.stop();
  await expect
    .poll(() => new Client(server.url).get('/ready').catch(() => 'closed'), { timeout: 30_000 })
    .toBe('closed');
  await writer.write(Buffer.from('"late@example.com"}'));
  await writer.close();
  expect((await reply).status).toBe(200);
  await stopped;
  expect(server.child.exitCode).toBe(0);
});
