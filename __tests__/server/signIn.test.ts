import { eq, sql } from 'drizzle-orm';
import { beforeAll, describe, expect, test, vi } from 'vitest';
import { requestCode, verifyCode } from '../../server/accounts/signInCodes';
import { sessions, signInCodes } from '../../server/accounts/tables';
import { networkOf } from '../../server/platform/http/clientNetwork';
import { rateLimitWindows } from '../../server/platform/tables';
import { Client } from '../support/client';
import { useTestServer } from '../support/testServer';

const server = useTestServer();

// As in the real service: no fixed code, and the true limits.
beforeAll(() => void delete server.ctx.settings.demo);

let serial = 0;
const newAddress = () => `person${++serial}@example.com`;
const ask = (email) => server.nobody.call('POST', '/auth/code', { email });
const verify = (email, code, headers = {}) =>
  server.nobody.call('POST', '/auth/verify', { email, code }, headers);
const statuses = async (replies) => (await Promise.all(replies)).map(({ status }) => status).sort();
const otherThan = (code) => String((Number(code) + 1) % 1e6).padStart(6, '0');

async function mailedCode(email = newAddress()) {
  await ask(email);
  const code = /\d{6}/.exec((await server.mailTo(email)).at(-1)!.text)![0];
  return { email, code };
}

async function minutesLater(minutes: number, act) {
  const moment = new Date(Date.now() + minutes * 60_000).toISOString();
  const clock = vi.spyOn(server.ctx.clock, 'realNow').mockReturnValue(moment);
  return act().finally(() => clock.mockRestore());
}

describe('a code', () => {
  test('signs in once, however it is spaced, even when sent many times at once', async () => {
    const { email, code } = await mailedCode();
    const typed = ` ${code.slice(0, 3)} ${code.slice(3)} `;
    const attempts = [1, 2, 3, 4].map(() => verify(` ${email.toUpperCase()}`, typed));
    expect(await statuses(attempts)).toEqual([200, 401, 401, 401]);
    expect((await verify(email, code)).body.detail).toBe('Code not accepted');
  });

  test('can be repeated by the request whose answer was lost, and by no other', async () => {
    const { email, code } = await mailedCode();
    const attempt = (key) => verify(email, code, { 'idempotency-key': key });
    expect((await attempt('first')).status).toBe(200);
    expect((await attempt('first')).status).toBe(200);
    expect((await attempt('second')).status).toBe(401);
  });

  test('lasts ten minutes', async () => {
    const { email, code } = await mailedCode();
    expect((await minutesLater(10, () => verify(email, code))).status).toBe(401);
    expect((await minutesLater(9.5, () => verify(email, code))).status).toBe(200);
  });

  test('is accepted at the fifth guess', async () => {
    const { email, code } = await mailedCode();
    await statuses([1, 2, 3, 4].map(() => verify(email, otherThan(code))));
    expect((await verify(email, code)).status).toBe(200);
  });

  test('is compared with five guesses at most, also when they come at once', async () => {
    const { email, code } = await mailedCode();
    await statuses(Array.from({ length: 20 }, () => verify(email, otherThan(code))));
    const [stored] = await server.ctx.db
      .select()
      .from(signInCodes)
      .where(eq(signInCodes.email, email));
    expect(stored!.guesses).toBe(5);
    expect((await verify(email, code)).status).toBe(401);
  });

  test('is for one address, and gives way to a newer one', async () => {
    const first = await mailedCode();
    expect((await verify(newAddress(), first.code)).status).toBe(401);
    const second = await mailedCode(first.email);
    expect((await verify(first.email, first.code)).status).toBe(401);
    expect((await verify(first.email, second.code)).status).toBe(200);
  });

  test('is never 000000 by agreement outside the demo', async () => {
    expect((await verify('facility@example.com', '000000')).status).toBe(401);
  });

  test('is asked for and refused alike for known and unknown addresses', async () => {
    const answers = async (email) =>
      [await ask(email), await verify(email, 'wrong')].map(({ status, body }) => ({
        status,
        body,
      }));
    expect(await answers(newAddress())).toEqual(await answers('radiologist@example.com'));
  });
});

describe('a session', () => {
  test('rests in the database only as a hash, like its code', async () => {
    const { email, code } = await mailedCode();
    const { token } = (await verify(email, code, { 'idempotency-key': 'once' })).body;
    const { rows } = await server.ctx.db.execute(sql`
      select to_json(t)::text as row from sessions t union all
      select to_json(t)::text from sign_in_codes t union all
      select to_json(t)::text from idempotency_records t union all
      select to_json(t)::text from audit_entries t`);
    const stored = rows.map(({ row }) => row).join();
    expect(stored).toContain(email);
    expect(stored).not.toContain(token);
    expect(stored).not.toMatch(new RegExp(`\\b${code}\\b`));
  });

  test('expires after thirty days', async () => {
    const read = () => server.facility.call('GET', '/me');
    expect((await minutesLater(29 * 24 * 60, read)).status).toBe(200);
    expect((await minutesLater(30 * 24 * 60, read)).status).toBe(401);
  });

  test("ends at sign-out, which leaves the account's other sessions", async () => {
    const { email, code } = await mailedCode('radiologist2@example.com');
    const second = await Client.signIn(server.url, email, code);
    await second.post('/auth/sign-out');
    expect((await second.call('GET', '/me')).status).toBe(401);
    expect((await server.radiologist2.call('GET', '/me')).status).toBe(200);
    expect(await server.ctx.db.$count(sessions, eq(sessions.userId, second.user.id))).toBe(1);
  });

  test('can end all the others', async () => {
    const { email, code } = await mailedCode('facility2@example.com');
    const second = await Client.signIn(server.url, email, code);
    await second.post('/auth/sign-out-elsewhere');
    expect((await server.facility2.call('GET', '/me')).status).toBe(401);
    expect((await second.call('GET', '/me')).status).toBe(200);
  });

  test('is a cookie for our own page, which other sites cannot write with', async () => {
    const elsewhere = { origin: 'https://other.example' };
    const stranger = await mailedCode();
    expect(
      (await verify(stranger.email, stranger.code, elsewhere)).headers.get('set-cookie'),
    ).toBeNull();

    const { email, code } = await mailedCode();
    const setCookie = (await verify(email, code, { origin: server.url })).headers.get(
      'set-cookie',
    )!;
    expect(setCookie).toMatch(/HttpOnly; SameSite=Lax/);
    const cookie = setCookie.split(';')[0];
    const signOut = (headers) =>
      server.nobody.call('POST', '/auth/sign-out', {}, { cookie, ...headers });
    expect((await signOut(elsewhere)).status).toBe(403);
    expect((await signOut({})).status).toBe(403);
    expect((await server.nobody.call('GET', '/me', undefined, { cookie })).status).toBe(200);
    expect((await signOut({ origin: server.url })).headers.get('set-cookie')).toMatch(/^session=;/);
  });
});

describe('limits', () => {
  const inTurn = async (count, call) => {
    await server.ctx.db.delete(rateLimitWindows);
    return statuses(Array.from({ length: count }, call));
  };

  test('an address gets six codes an hour', async () => {
    const email = newAddress();
    expect(await inTurn(7, () => ask(email))).toEqual([...Array(6).fill(200), 429]);
    expect((await ask(email)).body.detail).toBe(
      'Too many codes for this address. Try again in 60 minutes.',
    );
    expect((await ask(newAddress())).status).toBe(200);
    expect((await minutesLater(61, () => ask(email))).status).toBe(200);
  });

  test('a network gets 1,000 codes and 2,000 guesses an hour, enough for a whole staff', async () => {
    expect(await inTurn(200, () => ask(newAddress()))).toEqual(Array(200).fill(200));
    const spendUpTo = (count) =>
      server.ctx.db
        .update(rateLimitWindows)
        .set({ count })
        .where(sql`count >= 200`);
    await spendUpTo(999);
    expect(await statuses([ask(newAddress()), ask(newAddress())])).toEqual([200, 429]);
    const guess = () => verify(newAddress(), '123456');
    expect(await inTurn(200, guess)).toEqual(Array(200).fill(401));
    await spendUpTo(1999);
    expect(await statuses([guess(), guess()])).toEqual([401, 429]);
  });
});

describe('a stranger on another network', () => {
  const [owner, stranger] = ['192.0.2.1', '198.51.100.1'];
  const from = (ip: string) => networkOf({ ip } as any);
  const tryCode = (email, code, ip) =>
    verifyCode(server.ctx, email, { code, network: from(ip) }).then(
      () => true,
      () => false,
    );
  const askFrom = (email, ip) =>
    requestCode(server.ctx, email, from(ip)).then(
      () => true,
      () => false,
    );
  async function codeFor(email, ip) {
    expect(await askFrom(email, ip)).toBe(true);
    return /\d{6}/.exec((await server.mailTo(email)).at(-1)!.text)![0];
  }

  test('locks nobody out by asking or by guessing, however long they go on', async () => {
    const email = newAddress();
    let granted = 0;
    for (let hour = 0; hour < 12; hour++)
      for (let turn = 0; turn < 7; turn++)
        granted += Number(await minutesLater(hour * 61, () => askFrom(email, stranger)));
    expect(granted).toBe(15);
    await server.mailTo(email);
    const code = await codeFor(email, owner);
    for (let turn = 0; turn < 20; turn++) await tryCode(email, otherThan(code), stranger);
    expect(await tryCode(email, code, stranger)).toBe(false);
    expect(await tryCode(email, code, owner)).toBe(true);
  });

  test('does not stop a code from being typed after a change of network', async () => {
    const email = newAddress();
    const code = await codeFor(email, owner);
    await codeFor(email, stranger);
    expect(await tryCode(email, code, '203.0.113.1')).toBe(true);
  });

  test('gets 50 codes a day for one address from any number of networks, and a /64 is one', async () => {
    const granted = async (email, ipAt) => {
      let count = 0;
      for (let at = 1; at <= 52; at++) count += Number(await askFrom(email, ipAt(at)));
      return count;
    };
    expect(await granted(newAddress(), (at) => `2001:db8:0:${at}::1`)).toBe(50);
    expect(await granted(newAddress(), (at) => `2001:db8::${at}:1`)).toBe(6);
    expect(from('::ffff:192.0.2.1')).toBe(from('192.0.2.1'));
  });
});
