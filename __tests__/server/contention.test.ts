import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { lockPosting } from '../../server/postings/readPosting';
import { deleteAccount } from '../../server/workflows/deleteAccount';
import { addColleague } from '../support/accounts';
import type { Client } from '../support/client';
import { jobBody, postJob } from '../support/hiring';
import { useTestServer } from '../support/testServer';

const server = useTestServer();

/** Sends a request's headers now, and its body when the function that it gives is called. */
async function startSlowly({ url, token }: Client, method: string, path: string, body: unknown) {
  const { readable, writable } = new TransformStream();
  const writer = writable.getWriter();
  const reply = fetch(`${url}/api/v1${path}`, {
    method,
    headers: { 'content-type': 'application/json', authorization: `Bearer ${token}` },
    body: readable,
    duplex: 'half',
  } as RequestInit);
  await writer.write(Buffer.from(' '));
  await sleep(300);
  return async () => {
    await writer.write(Buffer.from(JSON.stringify(body)));
    await writer.close();
    return (await reply).status;
  };
}

test('writes that wait for one locked row leave the service to everyone else', async () => {
  const { ctx, facility, facility2, radiologist } = server;
  const posting = await postJob(facility);
  let release, isHeld;
  const held = new Promise((resolve) => (isHeld = resolve));
  const holding = ctx.transaction(async () => {
    await lockPosting(ctx, posting.id);
    isHeld();
    await new Promise((resolve) => (release = resolve));
  });
  await held;

  let answered = 0;
  const edits = Array.from({ length: 40 }, (_, at) =>
    facility
      .call('PATCH', `/postings/${posting.id}`, { title: `Edit ${at}` })
      .finally(() => answered++),
  );
  await sleep(300);
  expect((await radiologist.get('/feed')).items).not.toEqual([]);
  expect((await postJob(facility2)).status).toBe('open');
  expect(answered).toBe(0);

  release();
  await holding;
  expect(new Set((await Promise.all(edits)).map(({ status }) => status))).toEqual(new Set([200]));
  expect((await facility.get(`/postings/${posting.id}`)).revision).toBe(41);
});

test('a member who is removed between the headers and the body writes nothing', async () => {
  const owner = await server.newFacility();
  const member = await addColleague(owner, server.as, 'slow@example.com');
  const publish = await startSlowly(member, 'POST', '/postings', await jobBody(owner));
  await owner.delete(`/team/members/${member.user.id}`);
  expect(await publish()).toBe(401);
  expect((await owner.get('/postings')).items).toEqual([]);
});

test('a deletion finds the stored replies that name someone through an index', async () => {
  const { ctx } = server;
  await ctx.db.execute(sql`
    insert into idempotency_records (user_id, key, request_hash, reply, mentions, created_at)
    select gen_random_uuid(), 'key', '', '{}', array[gen_random_uuid()::text], now()
    from generate_series(1, 20000)`);
  await ctx.db.execute(sql`vacuum analyze idempotency_records`);
  const leaver = await server.newRadiologist();
  const actor = { ...leaver.user, userId: leaver.user.id };
  const rowsScanned = await ctx.transaction(async () => {
    const scanned = sql`select pg_stat_get_xact_tuples_returned('idempotency_records'::regclass)::int as rows`;
    const before = (await ctx.db.execute<{ rows: number }>(scanned)).rows[0].rows;
    await deleteAccount(ctx, actor);
    return (await ctx.db.execute<{ rows: number }>(scanned)).rows[0].rows - before;
  });
  expect(rowsScanned).toBe(0);
});
