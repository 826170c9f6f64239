import { expect, test } from 'vitest';
import { applyTo, hire, jobBody, offerTo, postJob } from '../support/hiring';
import { upload } from '../support/sampleFiles';
import { TestSocket } from '../support/socket';
import { useTestServer } from '../support/testServer';

const server = useTestServer();
const isInFeed = async ({ id }) =>
  (await server.radiologist.all('/feed')).some((card) => card.id === id);
const mailText = async ({ user }) =>
  (await server.mailTo(user.email)).map(({ text }) => text).join();

test('the operator finds a posting and takes it down, which withdraws its offer', async () => {
  const facility = await server.newFacility();
  const attachment = await upload(facility);
  const attachmentUrl = 'https://example.org/job';
  const posting = await postJob(facility, {
    title: '100% too good',
    attachmentRef: attachment.fileRef,
    attachmentUrl,
  });
  const offer = await offerTo(facility, await applyTo(server.radiologist, posting));
  expect(await server.operator.all('/moderation/postings?search=0%25 TOO')).toMatchObject([
    { id: posting.id, attachment, attachmentUrl },
  ]);
  expect((await server.operator.call('GET', `/files/${attachment.fileRef}`)).status).toBe(200);

  const takeDown = (client, reason) =>
    client.call('POST', `/postings/${posting.id}/take-down`, { reason });
  expect((await takeDown(server.facility, 'A rival')).status).toBe(403);
  expect((await takeDown(server.operator, ' ')).body.errors[0].field).toBe('reason');
  expect((await takeDown(server.operator, 'Not a real job.')).status).toBe(200);
  expect(await isInFeed(posting)).toBe(false);
  expect((await server.radiologist.call('POST', `/offers/${offer.id}/accept`)).status).toBe(409);
  expect(await mailText(facility)).toContain('Not a real job.');

  expect(await mailText(server.radiologist)).toContain('An operator removed this job');
  const application = await server.radiologist.get(`/applications/${offer.applicationId}`);
  expect(application.isJobTakenDown).toBe(true);
  const { status, body } = await server.radiologist.call('GET', `/jobs/${posting.id}`);
  expect([status, body.errors[0].field]).toEqual([404, 'takenDown']);
  expect(JSON.stringify([application, body])).not.toContain('Not a real job.');
});

test('a suspended facility has no open posting, even one racing the suspension, until reinstated', async () => {
  const facility = await server.newFacility();
  const { facilityId, email } = facility.user;
  const body = await jobBody(facility);
  const publish = () => facility.call('POST', '/postings', body);
  await publish();
  const listed = async () =>
    (await server.operator.all(`/moderation/facilities?search=${email}`))[0];
  expect(await listed()).toMatchObject({ openPostings: 1, suspensionReason: null });

  await Promise.all([
    publish(),
    server.operator.post(`/facilities/${facilityId}/suspend`, { reason: 'Unpaid invoices.' }),
    publish(),
    publish(),
  ]);
  expect(await listed()).toMatchObject({ openPostings: 0, suspensionReason: 'Unpaid invoices.' });
  expect((await publish()).body.detail).toMatch(/suspended/);
  expect((await facility.call('GET', '/invoices')).status).toBe(200);
  expect(await mailText(facility)).toContain('Unpaid invoices.');

  await server.operator.post(`/facilities/${facilityId}/reinstate`);
  expect((await publish()).status).toBe(200);
});

test('a suspended facility can neither write to a radiologist nor open their packet', async () => {
  const facility = await server.newFacility();
  const { application } = await hire(facility, server.radiologist);
  const packet = () => facility.call('GET', `/applications/${application.id}/packet`);
  expect((await packet()).status).toBe(200);
  await server.operator.post(`/facilities/${facility.user.facilityId}/suspend`, {
    reason: 'Not real.',
  });
  expect((await packet()).status).toBe(403);
  const sender = await TestSocket.open(facility);
  expect(JSON.stringify(await sender.say(application.conversationId, 'Hello'))).toContain(
    'suspended',
  );
});
