import { expect, test } from 'vitest';
import { applyTo, hire, postJob } from '../support/hiring';
import { useTestServer } from '../support/testServer';
import { startWork } from '../support/work';

const server = useTestServer();
const invitationsTo = async ({ user }) =>
  (await server.mailTo(user.email)).filter(({ subject }) => subject.includes('invited to apply'));

test('radiologists who have worked for a facility are invited once each', async () => {
  const facility = await server.newFacility();
  const [worked, applied, blocking, unsigned] = [
    await server.newRadiologist(),
    await server.newRadiologist(),
    await server.newRadiologist(),
    await server.newRadiologist(),
  ];
  for (const radiologist of [worked, worked, applied, blocking])
    await startWork(facility, radiologist);
  await hire(facility, unsigned);
  const [{ id: conversationId }] = await blocking.all('/conversations');
  await blocking.put(`/conversations/${conversationId}/block`);
  const posting = await postJob(facility, { title: 'Spring cover' });
  await applyTo(applied, posting);
  const path = `/postings/${posting.id}/invitations`;

  const stranger = await facility.call('POST', path, {
    radiologistIds: [worked.user.id, unsigned.user.id],
  });
  expect(stranger).toMatchObject({ status: 400, body: { errors: [{ field: 'radiologistIds' }] } });
  expect(await facility.post(path)).toEqual({ invitedCount: 1 });
  expect(await facility.post(path, { radiologistIds: [worked.user.id] })).toEqual({
    invitedCount: 0,
  });

  expect(await facility.all(`/postings/${posting.id}/past-radiologists`)).toMatchObject([
    { id: applied.user.id, standing: 'applied' },
    { id: worked.user.id, standing: 'invited' },
  ]);
  expect(await invitationsTo(worked)).toMatchObject([
    { text: expect.stringContaining('$300/hour') },
  ]);
  for (const other of [applied, blocking, unsigned]) expect(await invitationsTo(other)).toEqual([]);
  expect(await worked.all('/job-invitations')).toMatchObject([{ id: posting.id }]);

  const reposted = await facility.post(`/postings/${posting.id}/repost`, { rateCents: 32_000 });
  for (const radiologist of [worked, applied])
    expect(await radiologist.all('/job-invitations')).toMatchObject([{ id: reposted.id }]);
  expect((await invitationsTo(worked)).at(-1).text).not.toContain('earlier application');
  await applyTo(worked, reposted);
  expect(await worked.all('/job-invitations')).toEqual([]);
  expect((await facility.call('POST', path)).status).toBe(409);
});

test('a site is remembered as its latest posting has it', async () => {
  const facility = await server.newFacility();
  await postJob(facility, { siteName: 'main campus', city: 'Fresno', pacs: 'Old' });
  await postJob(facility, { siteName: 'North clinic', city: 'Madera', credentialingWeeks: 3 });
  await postJob(facility, { siteName: 'Main campus', city: 'Fresno', pacs: 'New' });
  await postJob(facility, { siteName: 'Unbuilt', status: 'draft' });
  expect((await facility.get('/posting-defaults')).sites).toMatchObject([
    { siteName: 'Main campus', pacs: 'New' },
    { siteName: 'North clinic', city: 'Madera', credentialingWeeks: 3 },
  ]);
});
