import { expect, test } from 'vitest';
import { addColleague } from '../support/accounts';
import { postJob, skipDays } from '../support/hiring';
import { TestSocket } from '../support/socket';
import { useTestServer } from '../support/testServer';

const server = useTestServer();
const invite = (member, ...emails) => member.call('POST', '/team/invitations', { emails });
const accept = (client, { id }) => client.call('POST', `/invitations/${id}/accept`);

test('someone invited at onboarding gets mail, and joins only by accepting', async () => {
  const founder = await server.as('founder@example.com');
  const { facility } = await founder.post('/onboarding/facility', {
    name: 'Made-up Hill Imaging',
    kind: 'facility',
    city: 'Reno',
    state: 'NV',
    timeZone: 'America/Los_Angeles',
    billingEmail: 'bills@example.com',
    invitations: ['Ann@example.com', 'ann@example.com', 'founder@example.com'],
  });
  expect(await server.mailTo('ann@example.com')).toMatchObject([
    { subject: 'Join Made-up Hill Imaging on Radiology Marketplace' },
  ]);
  const ann = await server.as('ann@example.com');
  const { user, invitations } = await ann.get('/me');
  expect(user.role).toBeNull();
  expect(invitations).toMatchObject([
    { facilityName: facility.name, invitedByEmail: 'founder@example.com' },
  ]);

  expect((await accept(await server.as('other@example.com'), invitations[0])).status).toBe(404);
  expect((await accept(ann, invitations[0])).body.facility.id).toBe(facility.id);
  expect(await founder.get('/team')).toMatchObject({
    members: [{ email: 'founder@example.com' }, { email: 'ann@example.com' }],
    invitations: [],
  });
});

test('an invitation neither reveals nor changes an account that has a role', async () => {
  const member = await server.newFacility();
  const { body } = await invite(member, 'radiologist@example.com', 'unknown@example.com');
  expect(body.invitations.map(({ email }) => email)).toEqual([
    'radiologist@example.com',
    'unknown@example.com',
  ]);
  expect((await accept(server.radiologist, body.invitations[0])).status).toBe(403);
  expect((await server.radiologist.get('/me')).user.role).toBe('radiologist');
});

test('a removed member loses access at once, and so do those whom they invited', async () => {
  const member = await server.newFacility();
  const colleague = await addColleague(member, server.as, 'leaver@example.com');
  const draft = await postJob(colleague, { status: 'draft' });
  await invite(colleague, 'leaver.again@example.com');
  expect((await server.facility.call('DELETE', `/team/members/${colleague.user.id}`)).status).toBe(
    404,
  );

  const socket = await TestSocket.open(colleague);
  await member.delete(`/team/members/${colleague.user.id}`);
  await socket.closed;
  expect((await colleague.call('GET', '/me')).status).toBe(401);
  const returned = await server.as('leaver@example.com');
  expect(returned.user).toMatchObject({ role: null, facilityId: null });
  expect((await returned.call('GET', `/postings/${draft.id}`)).status).toBe(403);
  expect((await member.get('/team')).invitations).toEqual([]);
});

test('a team keeps a member, also when two remove each other at once', async () => {
  const one = await server.newFacility();
  const two = await addColleague(one, server.as, 'rival@example.com');
  const replies = await Promise.all([
    one.call('DELETE', `/team/members/${two.user.id}`),
    two.call('DELETE', `/team/members/${one.user.id}`),
  ]);
  expect(replies.filter(({ status }) => status === 200)).toHaveLength(1);
  const survivor = replies[0].status === 200 ? one : two;
  const leaving = await survivor.call('DELETE', `/team/members/${survivor.user.id}`);
  expect(leaving.body.detail).toMatch(/^You are the last member/);
});

test("a facility's details can be changed, and a radiologist's subspecialties", async () => {
  const member = await server.newFacility();
  const posting = await postJob(member);
  await member.put('/me/facility', {
    ...(await member.get('/me')).facility,
    name: 'Renamed Imaging',
  });
  const reader = await server.newRadiologist();
  expect(JSON.stringify((await reader.all('/feed')).find(({ id }) => id === posting.id))).toContain(
    'Renamed Imaging',
  );

  const { radiologist } = await reader.get('/me');
  const saved = await reader.put('/me/radiologist', { ...radiologist, subspecialties: ['breast'] });
  expect(saved.radiologist).toMatchObject({ subspecialties: ['breast'], packetStatus: 'verified' });
  expect((await reader.get('/feed')).items[0].subspecialties).toContain('breast');
});

test('an invitation that was declined, withdrawn or left for 14 days cannot be accepted', async () => {
  const member = await server.newFacility();
  const guest = await server.as('guest@example.com');
  const endings = [
    ({ id }) => guest.post(`/invitations/${id}/decline`),
    ({ id }) => member.delete(`/team/invitations/${id}`),
    () => skipDays(member, 14),
  ];
  for (const end of endings) {
    const [invitation] = (await invite(member, 'guest@example.com')).body.invitations;
    await end(invitation);
    expect((await accept(guest, invitation)).status).toBe(404);
  }
});

test("the account lists its facility's members, oldest first", async () => {
  const founder = await server.newFacility();
  const colleague = await addColleague(founder, server.as, 'listed@example.com');
  expect((await colleague.get('/me')).facility.memberIds).toEqual([
    founder.user.id,
    colleague.user.id,
  ]);
});
