import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { facilities, users } from '../../server/accounts/tables';
import { tellOfUnreadMessages } from '../../server/chat/notices';
import { readMarks } from '../../server/chat/tables';
import { after, systemClock } from '../../server/platform/clock';
import { packets } from '../../server/verification/tables';
import { applyTo, offerTo, postJob } from '../support/hiring';
import { say, TestSocket } from '../support/socket';
import { useTestServer } from '../support/testServer';

const server = useTestServer();

async function scene() {
  const [facility, radiologist] = [await server.newFacility(), await server.newRadiologist()];
  const application = await applyTo(radiologist, await postJob(facility));
  return { facility, radiologist, application, id: application.conversationId as string };
}

async function colleagueOf(facility) {
  const colleague = await server.as(`colleague-${randomUUID()}@example.com`);
  await server.ctx.db
    .update(users)
    .set({ role: 'facility', facilityId: facility.user.facilityId })
    .where(eq(users.id, colleague.user.id));
  return colleague;
}

async function upload(client, name = 'Rota.pdf') {
  const form = new FormData();
  form.set('file', new Blob(['%PDF-1.4\n%%EOF\n']), name);
  return (await client.post('/files', form)).fileRef;
}

const unread = async (client) => (await client.get('/tab-counts')).Conversations;

test('a message reaches both sides and the whole team, and nobody else', async () => {
  const { facility, radiologist, id } = await scene();
  const colleague = await colleagueOf(facility);
  const [own, team, other, stranger] = await Promise.all(
    [facility, colleague, radiologist, server.facility2].map((client) => TestSocket.open(client)),
  );
  const body = "<b>Hello</b> '); drop table users; -- 👩‍⚕️\nsecond line";
  const { message } = await own.say(id, body);
  expect(message).toMatchObject({
    conversationId: id,
    senderId: facility.user.id,
    body,
    attachmentRef: null,
  });

  expect((await team.waitFor(() => true)).message).toEqual(message);
  expect(message.senderEmail).toBe(facility.user.email);
  expect((await other.waitFor(() => true)).message).toEqual({ ...message, senderEmail: null });
  expect(await stranger.say(id, 'Let me in')).toMatchObject({ type: 'error', status: 404 });
  expect(stranger.frames).toHaveLength(1);
  for (const path of ['', '/messages', '/thread'])
    expect((await server.facility2.call('GET', `/conversations/${id}${path}`)).status).toBe(404);
  expect((await server.radiologist.call('POST', `/conversations/${id}/read`)).status).toBe(404);
  expect((await server.operator.call('GET', `/conversations/${id}/messages`)).status).toBe(403);

  expect((await colleague.get(`/conversations/${id}/messages`)).items).toEqual([message]);
  expect((await radiologist.get(`/conversations/${id}`)).participantIds).toEqual(
    [facility, colleague, radiologist].map(({ user }) => user.id).sort(),
  );
});

test('each person has their own unread count, and the list follows the latest activity', async () => {
  const { facility, radiologist, id } = await scene();
  const colleague = await colleagueOf(facility);
  const later = await applyTo(await server.newRadiologist(), await postJob(facility));
  const order = async () => (await facility.all('/conversations?limit=1')).map((row) => row.id);
  expect(await order()).toEqual([later.conversationId, id]);

  await say(radiologist, id, 'One', 'Two', 'Three');
  expect(await order()).toEqual([id, later.conversationId]);
  const { latest, unreadCount } = await facility.get(`/conversations/${id}`);
  expect([latest.body, unreadCount, await unread(radiologist)]).toEqual(['Three', 3, 0]);

  await facility.post(`/conversations/${id}/read`, { sequence: latest.sequence - 1 });
  await facility.post(`/conversations/${id}/read`, { sequence: 0 });
  expect([await unread(facility), await unread(colleague)]).toEqual([1, 3]);

  await facility.post(`/conversations/${id}/read`, { sequence: 1_000_000 });
  await say(radiologist, id, 'Four');
  expect(await unread(facility)).toBe(1);
});

test('hiring steps show in the thread, and stay out of the messages and of plain sockets', async () => {
  const { facility, radiologist, application, id } = await scene();
  const plain = await TestSocket.open(radiologist);
  const full = await TestSocket.open(radiologist, '?frames=all');
  await say(facility, id, 'An offer is on its way');
  const offer = await offerTo(facility, application);
  await radiologist.post(`/offers/${offer.id}/accept`);
  await plain.say(id, 'Accepted');
  await full.waitFor((frame) => frame.message?.body === 'Accepted');

  const thread = await radiologist.all(`/conversations/${id}/thread?limit=2`);
  expect(thread.map((entry) => [entry.sequence, entry.step ?? entry.body])).toEqual([
    [5, 'Accepted'],
    [4, 'offerAccepted'],
    [3, 'offerSent'],
    [2, 'An offer is on its way'],
    [1, 'applied'],
  ]);
  expect(
    await radiologist.all(`/conversations/${id}/messages?cursor=999999999999999`),
  ).toHaveLength(2);
  expect(plain.frames.map((frame) => frame.type)).toEqual(['message.new', 'message.new']);
  expect(full.ofType('step.new').map(({ step }) => step.step)).toEqual([
    'offerSent',
    'offerAccepted',
  ]);
  expect(full.ofType('refresh')).not.toEqual([]);
});

test('a burst gives one notice without its text, and one more later only if it is still unread', async () => {
  const { facility, radiologist, id } = await scene();
  const notices = async () =>
    (await server.mailTo(radiologist.user.email)).filter(({ subject }) =>
      subject.includes('New message'),
    );
  const waitOut = async (seconds = 16 * 60) => {
    const { now } = await facility.get('/demo/clock');
    await facility.post('/demo/clock', {
      now: new Date(Date.parse(now) + seconds * 1000).toISOString(),
    });
  };

  await say(facility, id, 'Secret one', 'Secret two', 'Secret three');
  await expect.poll(notices, { timeout: 30_000 }).toHaveLength(1);
  await say(facility, id, 'Secret, later');
  await waitOut(10);
  expect(await notices()).toHaveLength(1);
  await waitOut();
  expect(await notices()).toHaveLength(2);

  await say(facility, id, 'Secret four');
  await radiologist.post(`/conversations/${id}/read`);
  await waitOut();
  expect(await notices()).toHaveLength(2);

  // Reading ends the quiet period, so the answer to a reply is not held back.
  for (const count of [3, 4]) {
    await say(facility, id, 'Secret answer');
    await waitOut(10);
    expect(await notices()).toHaveLength(count);
    await radiologist.post(`/conversations/${id}/read`);
  }
  expect(JSON.stringify(await notices())).toContain(`/messages/${id}`);
  expect(JSON.stringify(await notices())).not.toContain('Secret');
});

test('a message that has only just come is given time to be read', async () => {
  const { facility, radiologist, id } = await scene();
  const { message } = await (await TestSocket.open(facility)).say(id, 'Read at once');
  const clock = { ...systemClock, now: () => after(message.sentAt, { seconds: 1 }) };
  await tellOfUnreadMessages(Object.create(server.ctx, { clock: { value: clock } }));
  await radiologist.post(`/conversations/${id}/read`);
  expect(JSON.stringify(await server.mailTo(radiologist.user.email))).not.toContain('New message');
});

test("an attachment must be the sender's own, and opens for the conversation alone", async () => {
  const { facility, radiologist, id } = await scene();
  const sender = await TestSocket.open(radiologist);
  const attachmentRef = await upload(radiologist);
  expect((await facility.call('GET', `/files/${attachmentRef}`)).status).toBe(404);

  const { message } = await sender.say(id, '', { attachmentRef });
  expect(message).toMatchObject({ attachmentRef, attachment: { name: 'Rota.pdf', kind: 'pdf' } });
  expect((await facility.call('GET', `/files/${attachmentRef}`)).status).toBe(200);
  expect((await server.facility2.call('GET', `/files/${attachmentRef}`)).status).toBe(404);

  for (const notOwn of [await upload(server.facility2), randomUUID()])
    expect(await sender.say(id, 'Look', { attachmentRef: notOwn })).toMatchObject({ status: 400 });
  expect(await facility.all(`/conversations/${id}/messages`)).toHaveLength(1);
});

test("a deleted radiologist's thread stays readable, without their name or files", async () => {
  const { facility, radiologist, id } = await scene();
  const socket = await TestSocket.open(radiologist);
  const { message } = await socket.say(id, 'My rota', { attachmentRef: await upload(radiologist) });
  await radiologist.post(`/conversations/${id}/read`);
  await radiologist.delete('/me');
  expect(await socket.closed).toBe(4401);

  const seen = [
    await facility.get(`/conversations/${id}`),
    await facility.all(`/conversations/${id}/messages`),
  ];
  expect(seen).toMatchObject([
    { withName: 'Deleted user', closedBecause: expect.stringContaining('deleted their account') },
    [{ body: 'My rota', senderName: 'Deleted user', attachment: null }],
  ]);
  expect(JSON.stringify(seen)).not.toContain(message.senderName);
  expect(await (await TestSocket.open(facility)).say(id, 'Hello?')).toMatchObject({ status: 403 });
  expect(await server.ctx.db.$count(readMarks, eq(readMarks.userId, radiologist.user.id))).toBe(0);
});

test("a deleted member's messages lose their sender, and the team talks on", async () => {
  const { facility, radiologist, id } = await scene();
  const colleague = await colleagueOf(facility);
  await say(colleague, id, 'Welcome');
  await colleague.delete('/me');
  expect(await facility.all(`/conversations/${id}/messages`)).toMatchObject([
    { body: 'Welcome', senderName: 'Deleted user', senderEmail: null, senderSide: 'facility' },
  ]);
  expect((await radiologist.get(`/conversations/${id}`)).closedBecause).toBeNull();
});

test('an excluded radiologist is hidden from the facility, and cannot write to it', async () => {
  const { facility, radiologist, id } = await scene();
  const socket = await TestSocket.open(radiologist);
  const { message } = await socket.say(id, 'Hello');
  await server.ctx.db
    .update(packets)
    .set({ isExcluded: true })
    .where(eq(packets.userId, radiologist.user.id));

  expect([await facility.all('/conversations'), await unread(facility)]).toEqual([[], 0]);
  expect((await facility.call('GET', `/conversations/${id}/messages`)).status).toBe(404);
  expect(await socket.say(id, 'Still there?')).toMatchObject({ status: 403 });
  // What was stored before is still confirmed, so the app does not call it unsent.
  expect(await socket.say(id, 'Hello', { clientId: message.clientId })).toMatchObject({ message });
});

test('a suspended facility can read but not write', async () => {
  const { facility, id } = await scene();
  await server.ctx.db
    .update(facilities)
    .set({ suspendedAt: server.ctx.clock.now() })
    .where(eq(facilities.id, facility.user.facilityId));
  expect(await (await TestSocket.open(facility)).say(id, 'Hello')).toMatchObject({
    status: 403,
    detail: 'Messages are paused while this facility is suspended.',
  });
  expect(await facility.all(`/conversations/${id}/thread`)).toHaveLength(1);
});
