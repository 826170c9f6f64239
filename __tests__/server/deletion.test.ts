import { randomUUID } from 'node:crypto';
import { buffer } from 'node:stream/consumers';
import { sql } from 'drizzle-orm';
import { beforeAll, expect, test, vi, type MockInstance } from 'vitest';
import { readBankDetails, readKeptEmail } from '../../server/accounts/payoutAccounts';
import { addColleague, someBankDetails } from '../support/accounts';
import { Authenticator } from '../support/authenticator';
import { confirmedWork, invoicesFor, pay, payoutsFor, skipMonths } from '../support/billing';
import type { Client } from '../support/client';
import { dayFromNow, hire, offerTo, postJob } from '../support/hiring';
import { decide, itemOf, onboard, send } from '../support/packets';
import { pdfText } from '../support/pdf';
import { samplePdf, upload } from '../support/sampleFiles';
import { TestSocket } from '../support/socket';
import { useTestServer } from '../support/testServer';

const server = useTestServer();
let stored: MockInstance;
beforeAll(async () => {
  // The demo's own agreements may still be getting their PDFs.
  await server.ctx.jobs.drain();
  stored = vi.spyOn(server.ctx.storage, 'put');
});

/** Sends an idempotency key with every call, as the app does, so that replies are stored. */
function likeTheApp(client: Client) {
  const call = client.call.bind(client);
  client.call = (method, path, body, headers) =>
    call(method, path, body, { 'idempotency-key': randomUUID(), ...headers });
  return client;
}

/** Every table, the job queue's included, with a row that matches. */
async function tablesMentioning(pattern: RegExp) {
  const { db, jobs } = server.ctx;
  await jobs.drain();
  const { rows: tables } = await db.execute<{ name: string }>(sql`
    select format('%I.%I', schemaname, tablename) as name from pg_tables
    where schemaname not in ('pg_catalog', 'information_schema') order by 1`);
  const found: string[] = [];
  for (const { name } of tables) {
    const { rows } = await db.execute(
      sql`select 1 from ${sql.raw(name)} t where t::text ~* ${pattern.source} limit 1`,
    );
    if (rows.length > 0) found.push(name.replace('public.', ''));
  }
  return found;
}

/** The bytes that are still in the file store, of all that these tests put there. */
async function filesLeft() {
  await server.ctx.jobs.drain();
  const left = new Map<string, Buffer>();
  for (const [key] of stored.mock.calls) {
    const content = await server.ctx.storage.get(key).then(buffer, () => undefined);
    if (content) left.set(key, content);
  }
  return left;
}

async function say(client: Client, { conversationId }, { body, ...more }: any) {
  const sender = await TestSocket.open(client);
  expect((await sender.say(conversationId, body, more)).type).toBe('message.new');
  return sender;
}

const sign = (client: Client, { id }, typedName) =>
  client.post(`/agreements/${id}/sign`, { typedName });

async function verifiedRadiologist(email: string, fullName: string) {
  const client = likeTheApp(await server.as(email));
  const { npi } = await onboard(client, {
    fullName,
    payoutDetails: { ...someBankDetails, holderName: fullName },
  });
  const operator = likeTheApp(await server.as('operator@example.com'));
  for (const name of ['id', 'selfieMatch', 'CA', 'board', 'cv', 'malpractice'])
    await send(client, name);
  await server.ctx.jobs.drain();
  for (const name of [
    'id',
    'selfieMatch',
    'CA',
    'board',
    'cv',
    'malpractice',
    'npi',
    'exclusion',
  ]) {
    if ((await itemOf(client, name)).status === 'verified') continue;
    await decide(operator, client, name);
    await server.ctx.jobs.drain();
  }
  return { client, npi };
}

test('a deleted radiologist is found only in the signed agreement and in billing, and is still paid', async () => {
  const name = 'Quentin Vanishwell';
  const { client: leaver, npi } = await verifiedRadiologist('vanishwell@example.com', name);
  const trace = new RegExp(`Quentin|Vanishwell|${npi}`);
  const facility = likeTheApp(await server.newFacility());
  const today = { startOn: await dayFromNow(facility, 0) };

  const signed = await hire(facility, leaver, today);
  await sign(facility, signed.agreement, 'Fran Facility');
  await sign(leaver, signed.agreement, name);
  await confirmedWork(facility, leaver, signed.agreement);
  const halfSigned = await hire(facility, leaver);
  await sign(leaver, halfSigned.agreement, name);
  const posting = await postJob(facility);
  await leaver.put(`/saved-jobs/${posting.id}`);
  const application = await leaver.post(`/postings/${posting.id}/applications`, {
    termsVersion: posting.termsVersion,
    note: `Regards, ${name}`,
  });
  await offerTo(facility, application);
  const attachment = await upload(leaver, await samplePdf(name), `${name} references.pdf`);
  const leaversSocket = await say(leaver, application, {
    body: 'My references.',
    attachmentRef: attachment.fileRef,
  });
  await say(facility, application, { body: 'Thank you.' });
  await facility.post('/team/invitations', { emails: [leaver.user.email] });
  await server.nobody.post('/auth/code', { email: leaver.user.email });
  const device = new Authenticator(server.url);
  await leaver.post('/me/passkeys', {
    credential: device.create(await leaver.post('/me/passkeys/options')),
    name,
  });
  expect(await tablesMentioning(trace)).toEqual(
    expect.arrayContaining([
      'users',
      'radiologists',
      'applications',
      'files',
      'idempotency_records',
    ]),
  );

  await leaver.delete('/me');

  expect(await tablesMentioning(trace)).toEqual(['agreements']);
  const { pdfRef } = await facility.get(`/agreements/${signed.agreement.id}`);
  const left = await filesLeft();
  expect([...left.keys()]).toEqual([pdfRef]);
  expect(await pdfText(left.get(pdfRef)!)).toContain(name);
  const seen = async (path) => JSON.stringify(await facility.get(path));
  expect(await seen(`/agreements/${halfSigned.agreement.id}`)).not.toMatch(trace);
  expect(await seen(`/conversations/${application.conversationId}/messages`)).toContain(
    'Deleted user',
  );

  const { id, email } = leaver.user;
  await leaversSocket.closed;
  expect((await leaver.call('GET', '/me')).status).toBe(401);
  expect((await server.as(email)).user).toMatchObject({
    role: null,
    id: expect.not.stringMatching(id),
  });
  expect(await readKeptEmail(server.ctx, id)).toBe(email);
  expect((await readBankDetails(server.ctx, [id])).get(id)).toMatchObject({ holderName: name });
  await skipMonths(facility);
  await pay(server.operator, (await invoicesFor(facility, signed.agreement))[0]);
  expect(await payoutsFor(server.operator, signed.agreement)).toMatchObject([
    { amountCents: 240_000 },
  ]);
});

test('someone who is owed nothing leaves no bank details or address', async () => {
  const leaver = await server.newRadiologist();
  await leaver.put('/me/payout-details', someBankDetails);
  await leaver.delete('/me');
  const { id, email } = leaver.user;
  expect((await readBankDetails(server.ctx, [id])).size).toBe(0);
  expect(await readKeptEmail(server.ctx, id)).toBeUndefined();
  expect(await tablesMentioning(new RegExp(email))).toEqual([]);
});

test('a member who leaves hands on the billing contact, and the last closes the postings but not the invoices', async () => {
  const last = likeTheApp(await server.newFacility());
  const first = likeTheApp(await addColleague(last, server.as, 'fadeaway@example.com'));
  await last.put('/me/facility', {
    ...(await last.get('/me')).facility,
    billingEmail: first.user.email,
  });
  const open = await postJob(first);
  const permanent = { type: 'permanent', rateCents: 50_000_000, rateUnit: 'salary', endOn: null };
  const { agreement, application } = await hire(first, server.radiologist, permanent);
  await sign(first, agreement, 'Fay Fadeaway');
  await say(first, application, { body: 'Welcome.' });

  await first.delete('/me');
  expect(await tablesMentioning(/fadeaway/)).toEqual([]);
  expect((await last.get('/me')).facility.billingEmail).toBe(last.user.email);
  expect((await last.get(`/postings/${open.id}`)).status).toBe('open');

  await last.delete('/me');
  expect((await server.radiologist.get(`/postings/${open.id}`)).status).toBe('closed');
  expect(await invoicesFor(server.operator, agreement)).toMatchObject([{ totalCents: 7_500_000 }]);
});

test('two members who delete their accounts at once still close the facility', async () => {
  const one = await server.newFacility();
  const two = await addColleague(one, server.as, 'second@example.com');
  const posting = await postJob(one);
  await Promise.all([one.delete('/me'), two.delete('/me')]);
  expect((await server.radiologist.get(`/postings/${posting.id}`)).status).toBe('closed');
  expect(await tablesMentioning(new RegExp(one.user.email))).toEqual([]);
});

test('namesakes who delete their accounts at once all succeed', async () => {
  const profile = { fullName: 'Sam Namesake', subspecialties: ['msk'], licenceStates: ['CA'] };
  const namesakes = [];
  for (let count = 0; count < 12; count++) {
    const namesake = likeTheApp(await server.as(`namesake${count}@example.com`));
    await onboard(namesake, profile);
    namesakes.push(namesake);
  }
  // A day's stored replies take this long to search, which makes the deletions overlap.
  await server.ctx.db.execute(sql`
    create function linger() returns trigger language plpgsql
      as 'begin perform pg_sleep(0.1); return null; end';
    create trigger linger before update on idempotency_records execute function linger()`);
  await Promise.all(namesakes.map((namesake) => namesake.delete('/me')));
  await server.ctx.db.execute(sql`drop function linger cascade`);
  await server.ctx.jobs.drain();
  expect(await tablesMentioning(/Sam Namesake/)).toEqual([]);
});

test('an account with no role can be deleted, and so can an operator', async () => {
  for (const client of [await server.as('undecided@example.com'), server.operator]) {
    await client.delete('/me');
    expect(await tablesMentioning(new RegExp(client.user.email))).toEqual([]);
  }
});
