import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { capabilities } from '../../server/capabilities';
import { lockPosting } from '../../server/postings/readPosting';
import { postings } from '../../server/postings/tables';
import { deleteAccount } from '../../server/workflows/deleteAccount';
import { addColleague } from '../support/accounts';
import type { Client } from '../support/client';
import { applyTo, jobBody, postJob } from '../support/hiring';
import { say } from '../support/socket';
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

test("a facility's badges cost what is waiting, and not its whole history", async () => {
  const { ctx } = server;
  const [facility, radiologist] = [await server.newFacility(), await server.newRadiologist()];
  const { conversationId } = await applyTo(radiologist, await postJob(facility));
  await say(radiologist, conversationId, 'One', 'Two');
  const past = await postJob(facility);
  await facility.post(`/postings/${past.id}/close`);
  const { id: pastId, position, hourlyCents, ...closed } = await lockPosting(ctx, past.id);
  await ctx.db.insert(postings).values(Array(500).fill(closed));
  await ctx.db.execute(sql`
    with people as (
      insert into users (email, created_at) select 'past' || n || '@example.com', now() from generate_series(1, 10) n returning id
    ), applied as (
      insert into applications (posting_id, facility_id, radiologist_id, note, status, created_at)
      select postings.id, facility_id, people.id, '', 'applied', now() from people, postings
      where facility_id = ${closed.facilityId} and status = 'closed'
      returning id, facility_id
    ), talked as (
      insert into conversations (application_id, facility_id, last_sequence, last_message_at)
      select id, facility_id, 1, now() from applied returning id
    )
    insert into read_marks (user_id, conversation_id, sequence, latest_for_them) select ${facility.user.id}, id, 1, 1 from talked`);
  await ctx.db.execute(sql`vacuum analyze`);

  const actor = { ...facility.user, userId: facility.user.id };
  const fetched = sql`select sum(seq_tup_read + coalesce(idx_tup_fetch, 0))::int as rows from pg_stat_xact_user_tables`;
  await ctx.transaction(async () => {
    const before = (await ctx.db.execute<{ rows: number }>(fetched)).rows[0].rows;
    for (const capability of capabilities) await capability.countWaiting?.(ctx, actor);
    expect((await ctx.db.execute<{ rows: number }>(fetched)).rows[0].rows - before).toBeLessThan(
      1000,
    );
  });
  expect(await facility.get('/tab-counts')).toMatchObject({ Conversations: 2, Postings: 1 });
});
