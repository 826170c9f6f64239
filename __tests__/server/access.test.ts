import { beforeAll, expect, test } from 'vitest';
import { addColleague } from '../support/accounts';
import type { Client } from '../support/client';
import { everyRoute, nameOf, setScene, type Scene } from '../support/everyRoute';
import { useTestServer } from '../support/testServer';

const server = useTestServer();
let scene: Scene;
beforeAll(async () => void (scene = await setScene(server)));

const guarded = everyRoute.filter(({ access }) => access !== 'public');
const isFor = (role) => (route) => route.access === 'signedIn' || route.access.includes(role);
const takesId = (route) => route.path.includes(':');

/** What anyone of the right role may do with a published posting. */
const openToAll = [
  'GET /postings/:id',
  'GET /jobs/:id',
  'POST /postings/:id/applications',
  'PUT /saved-jobs/:id',
  'DELETE /saved-jobs/:id',
];

/** These answer as they do for any unknown id, and change nothing. */
const otherAnswers = {
  facility: ['DELETE /posting-drafts/:id: 200 '],
  radiologist: [expect.stringMatching(/^PUT \/packet\/identity-shares\/:id: 403/)],
};

/** The routes that answer with another status than the expected one. */
async function exceptions(caller: Client, routes: any[], expected: number, id?: string) {
  expect(routes.length).toBeGreaterThan(0);
  const found: string[] = [];
  for (const route of routes) {
    const { status, body } = await caller.call(
      route.method,
      scene.pathOf(route, id) + scene.queryOf(route),
      scene.bodyOf(route),
    );
    if (status !== expected) found.push(`${nameOf(route)}: ${status} ${body.detail ?? ''}`);
  }
  return found;
}

test('only these routes need no sign-in', () => {
  expect(
    everyRoute
      .filter(({ access }) => access === 'public')
      .map(nameOf)
      .sort(),
  ).toEqual([
    'GET /about',
    'GET /auth/passkey/site',
    'GET /health',
    'GET /ready',
    'POST /auth/code',
    'POST /auth/passkey',
    'POST /auth/passkey/options',
    'POST /auth/verify',
  ]);
});

test('the owners can read all that the others are refused below', async () => {
  for (const role of ['facility', 'radiologist', 'operator']) {
    const reads = guarded.filter(isFor(role)).filter((route) => route.method === 'GET');
    const own = reads.filter(
      ({ path }) =>
        (role === 'radiologist' || !path.startsWith('/files')) && !path.endsWith('/guarantee'),
    );
    expect(await exceptions(scene[role], own, 200), role).toEqual([]);
  }
});

test('nobody gets 401', async () => {
  expect(await exceptions(server.nobody, guarded, 401)).toEqual([]);
});

test.each(['facility', 'radiologist', 'operator', 'no role yet'])(
  'the wrong role gets 403: %s',
  async (role) => {
    const caller = scene[role] ?? (await server.as('undecided@example.com'));
    expect(
      await exceptions(
        caller,
        guarded.filter((route) => !isFor(role)(route)),
        403,
      ),
    ).toEqual([]);
  },
);

test.each([
  ['facility', () => server.newFacility()],
  ['radiologist', () => server.newRadiologist()],
])(
  'another %s gets 404 for what is not theirs, and finds none of it in any list',
  async (role, signUp) => {
    const stranger = await signUp();
    const routes = guarded.filter(isFor(role));
    const byId = routes.filter(takesId);
    expect(
      await exceptions(
        stranger,
        byId.filter((route) => !openToAll.includes(nameOf(route))),
        404,
      ),
    ).toEqual(otherAnswers[role]);
    expect(
      (await scene.facility.get(`/posting-drafts/${scene.ids['posting-drafts']}`)).form,
    ).toBeDefined();
    // Forgetting a job that was never saved tells nothing.
    const onPostings = byId.filter(
      (route) => openToAll.includes(nameOf(route)) && route.method !== 'DELETE',
    );
    expect(await exceptions(stranger, onPostings, 404, scene.unpublished.id)).toEqual([]);

    const published = [scene.ids.postings, scene.ids.facilities];
    const secrets = [...Object.values(scene.ids), scene.unpublished.id].filter(
      (id) => !published.includes(id),
    );
    for (const route of routes.filter((one) => one.method === 'GET' && !takesId(one))) {
      const reply = JSON.stringify(await stranger.get(route.path + scene.queryOf(route)));
      expect(
        secrets.filter((id) => reply.includes(id)),
        nameOf(route),
      ).toEqual([]);
    }
  },
);

test('a removed member gets 401, and 403 after signing in again', async () => {
  const member = await addColleague(scene.facility, server.as, 'removed@example.com');
  await scene.facility.delete(`/team/members/${member.user.id}`);
  expect(await exceptions(member, guarded, 401)).toEqual([]);
  const returned = await server.as('removed@example.com');
  expect(
    await exceptions(
      returned,
      guarded.filter(({ access }) => access !== 'signedIn'),
      403,
    ),
  ).toEqual([]);
});

test('a deleted user gets 401, and their address starts afresh', async () => {
  for (const leaver of [scene.radiologist, scene.colleague]) {
    await leaver.delete('/me');
    expect(await exceptions(leaver, guarded, 401)).toEqual([]);
    const returned = await server.as(leaver.user.email);
    expect(returned.user.id).not.toBe(leaver.user.id);
    expect(
      await exceptions(
        returned,
        guarded.filter((route) => route.access === 'signedIn' && takesId(route)),
        404,
      ),
    ).toEqual([]);
  }
});
