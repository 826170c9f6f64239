import { randomBytes } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { beforeAll, expect, test } from 'vitest';
import { ageSignIns, someBankDetails } from '../support/accounts';
import { Authenticator } from '../support/authenticator';
import { useTestServer } from '../support/testServer';

const server = useTestServer();
const certificateHash = randomBytes(32);
const fingerprint = certificateHash.toString('hex').toUpperCase().match(/../g)!.join(':');

beforeAll(() => {
  server.ctx.settings.phoneApps = {
    appleAppId: 'TEAM123456.com.example.app',
    androidPackage: 'com.example.app',
    androidFingerprints: [fingerprint.toLowerCase()],
  };
});

async function add(client, device: Authenticator) {
  const credential = device.create(await client.post('/me/passkeys/options'));
  return client.call('POST', '/me/passkeys', { credential, name: 'Phone' });
}
const signed = async (device: Authenticator) => ({
  credential: device.get(await server.nobody.post('/auth/passkey/options')),
});
const signIn = (body) => server.nobody.call('POST', '/auth/passkey', body);

async function withPasskey() {
  const client = await server.newRadiologist();
  const device = new Authenticator(server.url);
  return { client, device, passkey: (await add(client, device)).body };
}

test('a passkey is added with a notice, signs in once per challenge, and stops when removed', async () => {
  const { client, device, passkey } = await withPasskey();
  expect((await server.mailTo(client.user.email)).at(-1)!.subject).toBe(
    'A passkey was added to your account',
  );
  const answer = await signed(device);
  expect((await signIn(answer)).body.user.id).toBe(client.user.id);
  expect((await signIn(answer)).status).toBe(401);
  expect(await client.all('/me/passkeys')).toMatchObject([
    { name: 'Phone', lastUsedAt: expect.any(String) },
  ]);

  expect((await server.facility.call('DELETE', `/me/passkeys/${passkey.id}`)).status).toBe(404);
  await client.delete(`/me/passkeys/${passkey.id}`);
  expect((await signIn(await signed(device))).status).toBe(401);
});

test('an Android app is accepted with a listed certificate, and refused with another', async () => {
  const client = await server.newRadiologist();
  const appSignedWith = (hash) =>
    new Authenticator(`android:apk-key-hash:${hash.toString('base64url')}`);
  const app = appSignedWith(certificateHash);
  expect((await add(client, app)).status).toBe(200);
  expect((await signIn(await signed(app))).status).toBe(200);
  expect((await add(client, appSignedWith(randomBytes(32)))).status).toBe(403);
});

test('a wrong signature, another site and an unverified user are refused', async () => {
  const { device } = await withPasskey();
  const [answer, other] = [await signed(device), await signed(device)];
  Object.assign(answer.credential.response, {
    signature: (other.credential.response as any).signature,
  });
  expect((await signIn(answer)).status).toBe(401);
  device.verifiesUser = false;
  expect((await signIn(await signed(device))).status).toBe(401);
  Object.assign(device, { verifiesUser: true, origin: 'https://other.example' });
  expect((await signIn(await signed(device))).status).toBe(401);
});

test("a garbled answer, another's challenge and a passkey that is taken are refused", async () => {
  const { client, device } = await withPasskey();
  const made = new Authenticator(server.url).create(await client.post('/me/passkeys/options'));
  const register = (caller, credential) => caller.call('POST', '/me/passkeys', { credential });
  const garbled = { ...made, response: { clientDataJSON: 'AAAA', attestationObject: 'AAAA' } };
  expect((await register(client, garbled)).status).toBe(403);
  expect((await register(server.facility, made)).status).toBe(403);
  expect((await add(server.facility, device)).body.detail).toBe(
    'That passkey has already been added.',
  );
});

test("adding one needs a fresh sign-in, which only the account's own passkey gives", async () => {
  const { client, device } = await withPasskey();
  const stranger = await withPasskey();
  await server.ctx.db.execute(sql.raw(ageSignIns));
  expect((await client.call('POST', '/me/passkeys/options')).body.errors[0].field).toBe(
    'freshSignIn',
  );
  expect(
    (await client.call('POST', '/auth/passkey/renew', await signed(stranger.device))).status,
  ).toBe(403);
  await client.post('/auth/passkey/renew', await signed(device));
  expect((await client.call('PUT', '/me/payout-details', someBankDetails)).status).toBe(200);
});

test('the association files name the apps, for passkeys and links', async () => {
  const read = async (name) => {
    const response = await fetch(`${server.url}/.well-known/${name}`);
    expect(response.headers.get('content-type')).toMatch(/^application\/json/);
    return response.json() as any;
  };
  const apple = await read('apple-app-site-association');
  expect(apple.webcredentials).toEqual({ apps: ['TEAM123456.com.example.app'] });
  expect(apple.applinks.details[0].components).toContainEqual({ '/': '/jobs/*' });
  expect(apple.applinks.details[0].components).toContainEqual({ '/': '/public/jobs/*' });
  expect(await server.nobody.get('/auth/passkey/site')).toEqual({
    origin: server.url,
    phoneApps: ['ios', 'android'],
  });
  expect(await read('assetlinks.json')).toEqual([
    {
      relation: [
        'delegate_permission/common.handle_all_urls',
        'delegate_permission/common.get_login_creds',
      ],
      target: {
        namespace: 'android_app',
        package_name: 'com.example.app',
        sha256_cert_fingerprints: [fingerprint],
      },
    },
  ]);
});
