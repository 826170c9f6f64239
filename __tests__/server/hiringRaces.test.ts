import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import type { Client } from '../support/client';
import { applyTo, jobBody, jobsByType, offerBody, offerTo, postJob } from '../support/hiring';
import { useTestServer } from '../support/testServer';

const server = useTestServer();

test.each([1, 3])('twenty acceptances at once fill exactly %i opening(s)', async (openings) => {
  const facility = await server.newFacility();
  const posting = await postJob(facility, { ...jobsByType.permanent, openings });
  const offered: { radiologist: Client; offerId: string }[] = [];
  while (offered.length < 20) {
    const radiologist = await server.newRadiologist();
    const { id } = await offerTo(facility, await applyTo(radiologist, posting));
    offered.push({ radiologist, offerId: id });
  }

  const replies = await Promise.all(
    offered.map(({ radiologist, offerId }) =>
      radiologist.call('POST', `/offers/${offerId}/accept`),
    ),
  );
  expect(
    replies.filter(({ status }) => status !== 200).map(({ status, body }) => [status, body.detail]),
  ).toEqual(Array(20 - openings).fill([409, 'This job has been filled.']));
  expect(await facility.all('/agreements')).toHaveLength(openings);
  expect((await facility.all('/invoices')).map((invoice) => invoice.totalCents)).toEqual(
    Array(openings).fill(7_500_000),
  );
  const applications = await facility.all(`/postings/${posting.id}/applications`);
  expect(applications.filter(({ offer }) => offer.status === 'expired')).toHaveLength(
    20 - openings,
  );
  const loser = offered[replies.findIndex(({ status }) => status === 409)].radiologist;
  const mail = await server.mailTo(loser.user.email);
  expect(mail.map(({ subject }) => subject)).toContain('Night cover has been filled');
});

/** Sends a write five times at once and once more afterwards, as a client that lost its replies. */
async function repeated(client: Client, path: string, body?: unknown) {
  const headers = { 'idempotency-key': randomUUID() };
  const send = () => client.call('POST', path, body, headers);
  const replies = [...(await Promise.all(Array.from({ length: 5 }, send))), await send()];
  expect(replies.map(({ status, body }) => [status, body])).toEqual(
    Array(6).fill([200, replies[0].body]),
  );
  return replies[0].body;
}

test('a repeated request never makes a second posting, application, offer or agreement', async () => {
  const facility = await server.newFacility();
  const radiologist = await server.newRadiologist();
  const posting = await repeated(
    facility,
    '/postings',
    await jobBody(facility, jobsByType.permanent),
  );
  const application = await repeated(radiologist, `/postings/${posting.id}/applications`, {
    termsVersion: posting.termsVersion,
  });
  const terms = offerBody(application);
  const offer = await repeated(facility, `/applications/${application.id}/offers`, terms);
  const revised = await repeated(facility, `/offers/${offer.id}/revise`, terms);
  await repeated(radiologist, `/offers/${revised.id}/accept`);

  for (const list of [
    '/postings',
    `/postings/${posting.id}/applications`,
    '/agreements',
    '/invoices',
  ])
    expect(await facility.all(list), list).toHaveLength(1);
  expect((await facility.get(`/applications/${application.id}`)).offers).toHaveLength(2);
});

test('without a key, one of several like requests wins and the rest are told why', async () => {
  const { facility, radiologist } = server;
  const posting = await postJob(facility, { openings: 5 });
  async function race(client: Client, path: string, body?: unknown) {
    const replies = await Promise.all(
      Array.from({ length: 5 }, () => client.call('POST', path, body)),
    );
    expect(replies.map(({ status }) => status).sort(), path).toEqual([200, 409, 409, 409, 409]);
    return replies.find(({ status }) => status === 200)!.body;
  }
  const application = await race(radiologist, `/postings/${posting.id}/applications`, {
    termsVersion: posting.termsVersion,
  });
  const offer = await race(
    facility,
    `/applications/${application.id}/offers`,
    offerBody(application),
  );
  await race(radiologist, `/offers/${offer.id}/accept`);
  expect((await facility.get(`/postings/${posting.id}`)).openingsTaken).toBe(1);
});

test('no acceptance succeeds after a revision, withdrawal or closing', async () => {
  const { facility, radiologist2: radiologist } = server;
  for (let round = 0; round < 12; round++) {
    const posting = await postJob(facility);
    const application = await applyTo(radiologist, posting);
    const offer = await offerTo(facility, application);
    const rivals = [
      () =>
        facility.call(
          'POST',
          `/offers/${offer.id}/revise`,
          offerBody(application, { rateCents: 40_000 }),
        ),
      () => facility.call('POST', `/offers/${offer.id}/withdraw`),
      () => facility.call('POST', `/applications/${application.id}/reject`),
      () => facility.call('POST', `/postings/${posting.id}/close`),
    ];
    const accept = () => radiologist.call('POST', `/offers/${offer.id}/accept`);
    const both = round % 3 === 0 ? [accept, rivals[round % 4]] : [rivals[round % 4], accept];
    const replies = await Promise.all(both.map((send) => send()));
    const isAccepted = replies[both.indexOf(accept)].status === 200;
    // A posting that has just been filled can still be closed, and its hire stands.
    const closesAfterwards = isAccepted && round % 4 === 3;
    expect(replies.map(({ status }) => status).sort()).toEqual([200, closesAfterwards ? 200 : 409]);
    const after = await radiologist.get(`/applications/${application.id}`);
    expect([after.agreementId !== null, after.offer.status === 'accepted']).toEqual([
      isAccepted,
      isAccepted,
    ]);
  }
});

test('whoever applies just as a job is filled is refused, or is told that it was filled', async () => {
  const facility = await server.newFacility();
  const posting = await postJob(facility);
  const offer = await offerTo(facility, await applyTo(server.radiologist, posting));
  const crowd: Client[] = [];
  while (crowd.length < 8) crowd.push(await server.newRadiologist());
  const apply = (one: Client) =>
    one.call('POST', `/postings/${posting.id}/applications`, { termsVersion: 1 });

  const early = crowd.slice(0, 4).map(apply);
  const accepting = server.radiologist.post(`/offers/${offer.id}/accept`);
  await early[0];
  const replies = await Promise.all([...early, ...crowd.slice(4).map(apply)]);
  await accepting;
  for (const [at, { status, body }] of replies.entries()) {
    const mail = await server.mailTo(crowd[at].user.email);
    const isTold = mail.some(({ subject }) => subject === 'Night cover has been filled');
    expect([status, body.detail]).toEqual(
      isTold ? [200, undefined] : [409, 'This job has been filled.'],
    );
  }
});
