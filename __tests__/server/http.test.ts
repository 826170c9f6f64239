import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { auditEntries } from '../../server/platform/tables';
import { jobBody, postJob } from '../support/hiring';
import { useTestServer } from '../support/testServer';

const server = useTestServer();

test('bad input gets a problem that names the field, and changes nothing', async () => {
  const facility = await server.newFacility();
  const reply = await facility.call(
    'POST',
    '/postings',
    await jobBody(facility, { title: ' ', state: 'ZZ' }),
  );
  expect(reply.headers.get('content-type')).toContain('application/problem+json');
  expect(reply.body).toMatchObject({
    status: 400,
    detail: 'title: Enter a title. state: Choose a state.',
    errors: [
      { field: 'title', message: 'Enter a title.' },
      { field: 'state', message: 'Choose a state.' },
    ],
  });
  expect(await facility.all('/postings')).toEqual([]);
});

test.each([
  ['broken JSON', 400, 'application/json', '{"title":'],
  [
    'a body past the limit',
    413,
    'application/json',
    JSON.stringify({ title: 'x'.repeat(300_000) }),
  ],
  ['another content type', 415, 'application/xml', '<job/>'],
])('%s is refused with %i', async (_what, status, type, body) => {
  const headers = { authorization: `Bearer ${server.facility.token}`, 'content-type': type };
  const response = await fetch(`${server.url}/api/v1/postings`, { method: 'POST', headers, body });
  expect(await response.json()).toMatchObject({ status, detail: expect.any(String) });
});

test("a write that was meant for one user is refused under another's session", async () => {
  const facility = await server.newFacility();
  const postFor = async ({ user }) =>
    facility.call('POST', '/postings', await jobBody(facility), { 'expected-user': user.id });
  expect((await postFor(server.facility)).body).toMatchObject({
    status: 403,
    detail: 'Another account has signed in on this device, so this was not saved.',
  });
  expect(await facility.all('/postings')).toEqual([]);
  expect((await postFor(facility)).status).toBe(200);
});

test('a write with no body may still be sent as JSON', async () => {
  const { id } = await postJob(server.facility);
  const reply = await server.facility.call('POST', `/postings/${id}/close`, undefined, {
    'content-type': 'application/json',
  });
  expect(reply.body.status).toBe('closed');
});

test('repeats of a write, even at once, make one posting and one audit entry', async () => {
  const facility = await server.newFacility();
  const body = await jobBody(facility);
  const send = (sent = body) =>
    facility.call('POST', '/postings', sent, { 'idempotency-key': 'one' });
  const replies = await Promise.all(Array.from({ length: 20 }, () => send()));
  const [posting, ...others] = await facility.all('/postings');

  expect(others).toEqual([]);
  for (const reply of replies) expect(reply.body).toEqual(replies[0]!.body);
  expect(
    await server.ctx.db.select().from(auditEntries).where(eq(auditEntries.subjectId, posting.id)),
  ).toMatchObject([{ action: 'POST /postings', actorId: facility.user.id }]);
  expect((await send({ ...body, title: 'Another' })).status).toBe(409);
});

test("a refused write frees its key, and one user's key is not another's", async () => {
  const headers = { 'idempotency-key': 'shared' };
  const body = await jobBody(server.facility);
  expect(
    (await server.facility.call('POST', '/postings', { ...body, rateCents: 0 }, headers)).status,
  ).toBe(400);
  const first = await server.facility.call('POST', '/postings', body, headers);
  const second = await server.facility2.call('POST', '/postings', body, headers);
  expect([first.body.facilityId, second.body.facilityId]).toEqual([
    server.facility.user.facilityId,
    server.facility2.user.facilityId,
  ]);
});

test('a list gives every item once, a page at a time', async () => {
  const whole = await server.facility.get('/postings?limit=100');
  expect(whole.items.length).toBeGreaterThan(4);
  expect(await server.facility.all('/postings?limit=2')).toEqual(whole.items);
  expect((await server.facility.call('GET', '/postings?limit=101')).body.detail).toBe(
    'limit: Ask for 1 to 100 items.',
  );
});

test('a transaction that loses a deadlock runs again', async () => {
  const { ctx } = server;
  let lockedFirst = 0;
  const lockBoth = (first, second) =>
    ctx.transaction(async () => {
      await ctx.db.execute(`select pg_advisory_xact_lock(${first})`);
      lockedFirst++;
      await expect.poll(() => lockedFirst).toBeGreaterThan(1);
      await ctx.db.execute(`select pg_advisory_xact_lock(${second})`);
    });
  await Promise.all([lockBoth(901, 902), lockBoth(902, 901)]);
  expect(lockedFirst).toBe(3);
});
