import { expect, test } from 'vitest';
import { everyRoute, nameOf } from '../support/everyRoute';
import { applyTo, hire, offerTo, postJob } from '../support/hiring';
import { staleWrites } from '../support/staleWrites';
import { useTestServer } from '../support/testServer';
import { logWork, startWork } from '../support/work';

const server = useTestServer();

/**
 * Every write is either in `staleWrites` or in one of these classes. One that commits money, terms
 * or a decision, on a record that someone can change meanwhile, belongs in `staleWrites`.
 */
const needNoShown = {
  'commits no money, terms or decision': [
    'POST /auth/code',
    'POST /auth/verify',
    'POST /auth/renew',
    'POST /auth/sign-out',
    'POST /auth/sign-out-elsewhere',
    'POST /auth/passkey',
    'POST /auth/passkey/options',
    'POST /auth/passkey/renew',
    'POST /me/passkeys',
    'POST /me/passkeys/options',
    'PATCH /me/notifications',
    'POST /me/push-tokens',
    'DELETE /delivery-faults/:id',
    'POST /files',
    'POST /failed-jobs/retry',
    'POST /failed-jobs/:id/retry',
    'DELETE /failed-jobs/:id',
    'PUT /posting-drafts/:id',
    'DELETE /posting-drafts/:id',
    'POST /postings/:id/applicants-seen',
    'POST /postings/:id/invitations',
    'PUT /saved-jobs/:id',
    'DELETE /saved-jobs/:id',
    'POST /conversations/:id/read',
    'PUT /conversations/:id/block',
    'DELETE /conversations/:id/block',
    'POST /conversations/:id/reports',
    'POST /me/radiologist/preview',
    'POST /packet/npi-check',
    'POST /bank/files/:id/download',
  ],
  'carries all that it commits in its own body': [
    'POST /onboarding/facility',
    'POST /onboarding/radiologist',
    'POST /team/invitations',
    'PUT /me/payout-details',
    'PUT /me/paid-as',
    'PUT /me/w9',
    'PUT /bank/payees/:id',
    'POST /bank/returns',
    'POST /postings',
    'POST /packet/licences',
    'POST /packet/items/:id/document',
    'PUT /packet/identity-shares/:id',
  ],
  'names by its id a record whose terms never change, and is refused once its state has': [
    'POST /agreements/:id/sign',
    'POST /agreements/:id/cancel',
    'POST /agreements/:id/end',
    'POST /agreements/:id/reopen',
    'POST /agreements/:id/timesheet-entries',
    'POST /agreements/:id/guarantee-claims',
    'POST /guarantee-claims/:id/ask-for-credit',
    'POST /bank/files/:id/finding',
    'POST /bank/payouts/:id/already-sent',
    'DELETE /bank/payouts/:id/already-sent',
    'POST /invitations/:id/accept',
    'POST /invitations/:id/decline',
    'DELETE /team/invitations/:id',
    'DELETE /team/members/:id',
    'DELETE /me/passkeys/:id',
  ],
  'names each of its records, and leaves out those that have changed': [
    'POST /timesheet-entries/confirm',
  ],
};

const writes = everyRoute.filter(({ method }) => method !== 'GET');

test('every write is classed, once', () => {
  const classed = [...Object.keys(staleWrites), ...Object.values(needNoShown).flat()];
  expect(classed.sort()).toEqual(writes.map(nameOf).sort());
  const withShown = writes.filter(({ shown }) => shown).map(nameOf);
  expect(Object.keys(staleWrites)).toEqual(expect.arrayContaining(withShown));
});

test.for(
  writes.filter((route) => nameOf(route) in staleWrites).map((route) => [nameOf(route), route]),
)('%s does nothing once what was shown has changed, and says what has', async ([name, route]) => {
  const { caller, id, read, change, body, says } = await staleWrites[name]!({
    server,
    facility: await server.newFacility(),
    radiologist: await server.newRadiologist(),
    operator: server.operator,
  });
  const write = (record) =>
    caller.call(route.method, route.path.replace(':id', id), {
      ...body?.(record),
      shown: route.shown?.parse(record),
    });

  const seen = await read();
  await change();
  await server.ctx.jobs.drain();
  const changed = await read();
  const refusal = await write(seen);
  expect(refusal).toMatchObject({ status: 409, body: { detail: expect.stringMatching(says) } });
  expect(await read()).toEqual(changed);

  // Seeing the change is enough. Only the record's own state may still stand in the way.
  const { status, body: reply } = await write(changed);
  expect(status).toBeLessThan(500);
  expect(reply.detail ?? '').not.toMatch(/changed/);
});

test('only the values that are named are compared, and they must be well formed', async () => {
  const { facility } = server;
  const { id } = await postJob(facility);
  const close = (shown) => facility.call('POST', `/postings/${id}/close`, { shown });
  expect(await close({ rateCents: '300' })).toMatchObject({
    status: 400,
    body: { errors: [{ field: 'shown.rateCents' }] },
  });
  expect(await close({ rateCents: 1 })).toMatchObject({ status: 409 });
  expect(await close({ rateCents: 30_000 })).toMatchObject({ body: { status: 'closed' } });
});

test('a wrong guess tells a stranger nothing about a record', async () => {
  const { facility, facility2, radiologist, radiologist2 } = server;
  const draft = await postJob(facility, { status: 'draft' });
  const application = await applyTo(radiologist, await postJob(facility));
  const { offer } = await hire(facility, radiologist);
  const entry = await logWork(radiologist, await startWork(facility, radiologist));
  await offerTo(facility, application);
  expect((await facility2.get(`/postings/${application.postingId}`)).liveOfferCount).toBe(0);
  const shown = { rateCents: 1, hours: 1, offer: { ...offer, rateCents: 1 } };
  for (const [stranger, path] of [
    [radiologist, `/postings/${draft.id}/applications`],
    [server.operator, `/postings/${draft.id}/take-down`],
    [facility2, `/postings/${draft.id}/close`],
    [facility2, `/applications/${application.id}/reject`],
    [radiologist2, `/offers/${offer.id}/decline`],
    [facility2, `/timesheet-entries/${entry.id}/confirm`],
  ] as const) {
    const { status } = await stranger.call('POST', path, { shown, termsVersion: 1, reason: 'No.' });
    expect(status, path).toBe(404);
  }
});
