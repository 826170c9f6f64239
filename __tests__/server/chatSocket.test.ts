import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { eq, sql } from 'drizzle-orm';
import fc from 'fast-check';
import { expect, onTestFinished, test, vi } from 'vitest';
import WebSocket from 'ws';
import { builtCommand, startServerProcess } from '../../scripts/serverProcess';
import { createAuthenticator } from '../../server/accounts/authenticate';
import { sessions } from '../../server/accounts/tables';
import { mountSocket } from '../../server/chat/socket/mountSocket';
import { buildApp } from '../../server/platform/http/buildApp';
import { refreshScreens } from '../../server/platform/notify';
import { scratchFolder } from '../support/demoTemplate';
import { applyTo, postJob } from '../support/hiring';
import { newSocket, socketUrl, TestSocket } from '../support/socket';
import { useTestServer } from '../support/testServer';

const server = useTestServer();

async function scene() {
  const [facility, radiologist] = [await server.newFacility(), await server.newRadiologist()];
  const { conversationId: id } = await applyTo(radiologist, await postJob(facility));
  const stored = async () =>
    (await facility.all(`/conversations/${id}/messages?limit=100`))
      .map(({ body }) => body)
      .reverse();
  return { facility, radiologist, id, stored };
}

const numbered = (count: number, prefix = '') =>
  Array.from({ length: count }, (_, n) => prefix + n);

function handshake(headers, query = '') {
  const socket = new WebSocket(socketUrl(server.url, query), { headers });
  return new Promise((resolve) => {
    socket.on('open', () => resolve(socket.close() ?? 101));
    socket.on('error', ({ message }) => resolve(Number(/\d{3}/.exec(message))));
  });
}

function withRealLimits() {
  const demo = server.ctx.settings.demo!;
  server.ctx.settings.demo = { ...demo, rateLimitFactor: 1 };
  onTestFinished(() => void (server.ctx.settings.demo = demo));
}

test('the handshake needs a sign-in, and a cookie counts only from our own page', async () => {
  const cookie = `session=${server.radiologist.token}`;
  expect(await handshake({})).toBe(401);
  expect(await handshake({ authorization: 'Bearer nonsense' })).toBe(401);
  expect(await handshake({ cookie, origin: 'https://elsewhere.example' })).toBe(403);
  expect(await handshake({ cookie })).toBe(403);
  expect(await handshake({ cookie, origin: server.url })).toBe(101);
  expect(
    await handshake({ cookie, origin: server.url }, `?userId=${server.facility.user.id}`),
  ).toBe(401);
});

test('frames sent as the socket opens are stored in order, even if it closes at once', async () => {
  const { facility, radiologist, id, stored } = await scene();
  const reader = await TestSocket.open(facility);
  const bodies = numbered(80);
  const sender = new TestSocket(newSocket(radiologist));
  sender.socket.on('open', () => {
    for (const body of bodies) sender.send(id, body);
    sender.socket.close();
  });
  await reader.waitFor((frame) => frame.message.body === '79');
  expect(reader.bodies).toEqual(bodies);
  expect(await stored()).toEqual(bodies);
});

test('a clientId is stored and delivered once, also when sockets race with it', async () => {
  const { facility, radiologist, id, stored } = await scene();
  const reader = await TestSocket.open(facility);
  const senders = await Promise.all(numbered(5).map(() => TestSocket.open(radiologist)));
  const clientId = randomUUID();
  const answers = await Promise.all(senders.map((sender) => sender.say(id, 'Once', { clientId })));
  expect(new Set(answers.map(({ message }) => message.id)).size).toBe(1);
  await reader.say(id, 'Mine');
  expect(reader.bodies).toEqual(['Once', 'Mine']);
  expect(await stored()).toEqual(['Once', 'Mine']);
});

test('malformed frames are answered, and the socket lives on', async () => {
  const { radiologist, id, stored } = await scene();
  const sender = await TestSocket.open(radiologist);
  const good = { type: 'message.send', conversationId: id, clientId: randomUUID(), body: 'Hi' };
  const spoiled = fc
    .tuple(fc.constantFrom('type', 'conversationId', 'clientId', 'attachmentRef'), fc.jsonValue())
    .filter(([, value]) => value !== null)
    .map(([field, value]) => JSON.stringify({ ...good, [field]: value }));
  const badBodies = ['', ' \n ', 'a'.repeat(4001), '\u0000', '\ud83d', 7, {}, null];
  const frames = [
    ...fc.sample(fc.oneof(fc.string(), fc.json(), fc.uint8Array(), spoiled), 400),
    ...badBodies.map((body) => JSON.stringify({ ...good, body })),
  ];
  for (const frame of frames) sender.socket.send(frame);
  const longest = '語'.repeat(4000);
  await sender.say(id, longest);

  const errors = sender.ofType('error');
  expect(errors.map(({ status }) => status)).toEqual(frames.map(() => 400));
  expect(errors.map(({ detail }) => detail)).toContain('body: Use at most 4,000 characters.');
  expect(errors.at(-1).clientId).toBe(good.clientId);
  expect(await stored()).toEqual([longest]);

  sender.socket.send('x'.repeat(65 * 1024));
  expect(await sender.closed).toBe(1009);
});

test('messages, frames and sockets each have a limit', async () => {
  const { radiologist, id, stored } = await scene();
  withRealLimits();
  const sender = await TestSocket.open(radiologist);
  for (const body of numbered(120)) sender.send(id, body);
  expect(await sender.say(id, 'One more')).toMatchObject({ status: 429 });
  expect(await stored()).toEqual(numbered(120));

  await Promise.all(numbered(19).map(() => TestSocket.open(radiologist)));
  expect(await handshake({ authorization: `Bearer ${radiologist.token}` })).toBe(429);

  for (let n = 0; n < 600; n++) sender.socket.send('{"type":"ping"}');
  expect(await sender.closed).toBe(1008);
});

test('a refresh frame follows a commit and never a rollback, for any number of people', async () => {
  const { ctx } = server;
  const { radiologist, id } = await scene();
  const socket = await TestSocket.open(radiologist, '?frames=all');
  const crowd = [
    ...numbered(1000).map(() => ({ userId: randomUUID() })),
    { userId: radiologist.user.id },
  ];
  const refreshesAfter = async (work) => {
    await ctx.transaction(work).catch(() => {});
    await socket.say(id, 'Marker');
    return socket.ofType('refresh').length;
  };
  expect(
    await refreshesAfter(() =>
      refreshScreens(ctx, ['account'], crowd).then(() => Promise.reject(new Error('Undo'))),
    ),
  ).toBe(0);
  expect(await refreshesAfter(() => refreshScreens(ctx, ['account'], crowd))).toBe(1);
});

test('messages and sign-outs cross between two server processes on one database', async () => {
  const { facility, radiologist, id, stored } = await scene();
  const databaseUrl = server.ctx.database.driver.jobOptions.connectionString;
  const second = await startServerProcess([
    ...builtCommand,
    'demo',
    '--port=0',
    `--data=${scratchFolder()}`,
    `--database-url=${databaseUrl}`,
  ]);
  onTestFinished(() => second.stop('SIGKILL'));
  const here = await TestSocket.open(facility);
  const there = await TestSocket.open({ url: second.url, token: radiologist.token });
  const otherDevice = await TestSocket.open({
    ...(await server.as(radiologist.user.email)),
    url: second.url,
  });

  for (const n of numbered(30)) {
    here.send(id, `facility ${n}`);
    there.send(id, `radiologist ${n}`);
  }
  await Promise.all(
    [here, there].map((socket) => socket.waitFor(() => socket.bodies.length === 60)),
  );
  expect(here.bodies).toEqual(await stored());
  expect(there.bodies).toEqual(here.bodies);
  expect(here.bodies.filter((body) => body.startsWith('facility'))).toEqual(
    numbered(30, 'facility '),
  );

  await radiologist.post('/auth/sign-out');
  expect(await there.closed).toBe(4401);
  expect(await otherDevice.say(id, 'Still here')).toMatchObject({ type: 'message.new' });

  await second.stop();
  expect(await otherDevice.closed).toBe(1001);
});

test('clients are told to catch up when the server lost its notifications for a while', async () => {
  const { facility, radiologist, id } = await scene();
  const socket = await TestSocket.open(facility);
  await server.ctx.db.execute(
    sql`select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and application_name = 'listener'`,
  );
  expect(await socket.closed).toBe(1013);
  expect(await (await TestSocket.open(radiologist)).say(id, 'Back')).toMatchObject({
    type: 'message.new',
  });
});

test('heartbeats cut a silent socket, close an expired one and leave a healthy one', async () => {
  const { ctx } = server;
  const { facility, radiologist, id } = await scene();
  // A server of its own, whose one-second heartbeat is turned by hand.
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  const app = await buildApp(ctx, [{ mount: mountSocket }], createAuthenticator(ctx));
  onTestFinished(async () => {
    await app.close();
    vi.useRealTimers();
  });
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  const authorization = `Bearer ${facility.token}`;
  const healthy = await TestSocket.open({ url, token: facility.token });
  const expiring = await TestSocket.open({ url, token: radiologist.token });
  const silent = new TestSocket(
    new WebSocket(socketUrl(url), { headers: { authorization }, autoPong: false }),
  );
  await once(silent.socket, 'open');
  await ctx.db
    .update(sessions)
    .set({ expiresAt: ctx.clock.realNow() })
    .where(eq(sessions.userId, radiologist.user.id));

  vi.advanceTimersByTime(25_000);
  expect(await expiring.closed).toBe(4401);
  await healthy.say(id, 'One round later');
  vi.advanceTimersByTime(25_000);
  expect(await silent.closed).toBe(1006);
  expect(await healthy.say(id, 'Two rounds later')).toMatchObject({ type: 'message.new' });
});
