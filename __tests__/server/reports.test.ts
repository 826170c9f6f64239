import { expect, test } from 'vitest';
import { addColleague } from '../support/accounts';
import { applyTo, offerTo, postJob, skipDays } from '../support/hiring';
import { upload } from '../support/sampleFiles';
import { say, TestSocket } from '../support/socket';
import { useTestServer } from '../support/testServer';

const server = useTestServer();

async function scene() {
  const facility = await server.newFacility();
  const radiologist = await server.newRadiologist();
  const application = await applyTo(radiologist, await postJob(facility));
  const id = application.conversationId;
  return { facility, radiologist, application, id, path: `/conversations/${id}` };
}

/** "sent", or why not. */
async function tryToSay(client, id, more = {}) {
  const sender = await TestSocket.open(client);
  const frame = await sender.say(id, 'Hello?', more);
  sender.socket.close();
  return frame.type === 'error' ? `${frame.status} ${frame.detail}` : 'sent';
}

const subjects = async ({ user }) => (await server.mailTo(user.email)).map((mail) => mail.subject);
const latestReport = async () => (await server.operator.get('/reports')).items[0];

test('a block stops messages both ways between the two, until the side that made it lifts it', async () => {
  const { facility, radiologist, application, id, path } = await scene();
  const colleague = await addColleague(facility, server.as, `c.${facility.user.email}`);
  const watching = await TestSocket.open(radiologist, '?frames=all');
  await facility.put(`${path}/block`);
  await facility.put(`${path}/block`);
  await watching.waitFor(({ type }) => type === 'refresh');
  watching.socket.close();

  const { fileRef } = await upload(radiologist);
  expect(await tryToSay(radiologist, id, { attachmentRef: fileRef })).toBe(
    '403 The other side has stopped messages with you.',
  );
  expect((await facility.call('GET', `/files/${fileRef}`)).status).toBe(404);
  expect(await tryToSay(colleague, id)).toBe('403 Your team has blocked this radiologist.');
  expect(await radiologist.get(path)).toMatchObject({
    hasBlocked: false,
    closedBecause: expect.any(String),
  });
  expect((await colleague.get(path)).hasBlocked).toBe(true);
  expect(await facility.all(`${path}/messages`)).toEqual([]);

  const another = await applyTo(radiologist, await postJob(facility));
  expect(await tryToSay(radiologist, another.conversationId)).toContain('403');
  const elsewhere = await applyTo(radiologist, await postJob(server.facility));
  expect(await tryToSay(radiologist, elsewhere.conversationId)).toBe('sent');
  expect((await offerTo(facility, application)).status).toBe('sent');

  await radiologist.delete(`${path}/block`);
  expect(await tryToSay(radiologist, id)).toContain('403');
  await radiologist.put(`${path}/block`);
  await colleague.delete(`${path}/block`);
  expect(await tryToSay(radiologist, id)).toBe('403 You have blocked this facility.');
  await radiologist.delete(`${path}/block`);
  expect([await tryToSay(radiologist, id), await tryToSay(facility, id)]).toEqual(['sent', 'sent']);
});

test('a notice that was still owed does not follow a block', async () => {
  const { facility, radiologist, id, path } = await scene();
  const notices = async () =>
    (await subjects(radiologist)).filter((subject) => subject.startsWith('New message'));
  await say(facility, id, 'One');
  await skipDays(facility, 1);
  await say(facility, id, 'Two');
  await radiologist.put(`${path}/block`);
  await skipDays(facility, 1);
  expect(await notices()).toHaveLength(1);
});

test('the operator reads a reported conversation up to the report, with its files', async () => {
  const { operator } = server;
  const { facility, radiologist, id, path } = await scene();
  const { fileRef } = await upload(facility);
  await say(radiologist, id, 'Is there call?');
  await tryToSay(facility, id, { body: 'Pay us first', attachmentRef: fileRef });
  expect((await operator.call('GET', `/files/${fileRef}`)).status).toBe(404);
  expect((await radiologist.call('POST', `${path}/reports`, { reason: ' ' })).status).toBe(400);

  const { Reports: before } = await operator.get('/tab-counts');
  await radiologist.post(`${path}/reports`, { reason: 'They ask for money.' });
  await say(radiologist, id, 'After the report');
  const report = await latestReport();
  expect(report).toMatchObject({ reporterSide: 'radiologist', reason: 'They ask for money.' });
  expect((await operator.get('/tab-counts')).Reports).toBe(before + 1);
  expect(await subjects(operator)).toContain('A conversation was reported');
  const messages = await operator.all(`/reports/${report.id}/messages?limit=1`);
  expect(messages.map(({ body }) => body)).toEqual(['Pay us first', 'Is there call?']);
  expect((await operator.call('GET', `/files/${fileRef}`)).status).toBe(200);

  await operator.post(`/reports/${report.id}/decision`, {
    outcome: 'dismissed',
    reason: 'A joke.',
  });
  expect((await operator.get('/tab-counts')).Reports).toBe(before);
  expect((await subjects(radiologist)).at(-1)).toMatch(/^Your report of .* was dismissed/);
  expect((await subjects(facility)).join()).not.toMatch(/report|operator/);
  expect(await tryToSay(facility, id)).toBe('sent');
});

test('an upheld report stops messages until the operator has reversed every one', async () => {
  const { operator } = server;
  const { facility, radiologist, id, path } = await scene();
  const decisions: string[] = [];
  for (const reason of ['Threats.', 'More threats.']) {
    await facility.post(`${path}/reports`, { reason });
    decisions.push(`/reports/${(await latestReport()).id}/decision`);
  }
  const [upheld, dismissed] = ['upheld', 'dismissed'].map((outcome) => ({
    outcome,
    reason: 'Read.',
  }));
  for (const decision of decisions) await operator.post(decision, upheld);
  expect((await operator.call('POST', decisions[0], upheld)).status).toBe(409);
  expect((await subjects(radiologist)).at(-1)).toContain('The operator stopped');
  expect(JSON.stringify(await server.mailTo(radiologist.user.email))).not.toContain('hreats');

  for (const side of [facility, radiologist]) await side.delete(`${path}/block`);
  await operator.post(decisions[0], dismissed);
  expect(await tryToSay(radiologist, id)).toBe('403 The operator has stopped these messages.');
  await operator.post(decisions[1], dismissed);
  expect(await tryToSay(radiologist, id)).toBe('sent');
});
