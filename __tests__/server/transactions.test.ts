import { count, eq, sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { sqlStateOf } from '../../server/platform/database';
import { prepared } from '../../server/platform/prepared';
import { installation } from '../../server/platform/tables';
import { useTestServer } from '../support/testServer';

const server = useTestServer();
const insertFact = (ctx, fact) => ctx.db.insert(installation).values(fact);
const countFacts = (ctx, { key, value }: any) =>
  ctx.db.$count(installation, value ? eq(installation.value, value) : eq(installation.key, key));

test('a write that fails undoes its transaction, and is the cause given', async () => {
  const { ctx } = server;
  for (const goesOn of [true, false]) {
    const failure = await ctx
      .transaction(async () => {
        await insertFact(ctx, { key: 'twice', value: 'first' });
        await insertFact(ctx, { key: 'twice', value: 'second' });
        if (goesOn) await countFacts(ctx, { key: 'twice' });
      })
      .catch((error) => error);
    expect(sqlStateOf(failure)).toBe('23505');
    expect(await ctx.transaction(() => countFacts(ctx, { key: 'twice' }))).toBe(0);
  }
});

test('a transaction that loses a deadlock is tried again', async () => {
  const { ctx } = server;
  const lock = (id: number) => ctx.db.execute(sql`select pg_advisory_xact_lock(${id})`).execute();
  let attempts = 0;
  const held = [0, 1].map(() => {
    let resolve;
    return { promise: new Promise((done) => (resolve = done)), resolve };
  });
  await Promise.all(
    [0, 1].map((own) =>
      ctx.transaction(async () => {
        attempts++;
        await ctx.db.execute(sql`set local deadlock_timeout = '50ms'`);
        await lock(100 + own);
        held[own].resolve();
        await held[1 - own].promise;
        await lock(101 - own);
        await insertFact(ctx, { key: `crossed ${own}`, value: 'crossed' });
      }),
    ),
  );
  expect(attempts).toBeGreaterThan(2);
  expect(await countFacts(ctx, { value: 'crossed' })).toBe(2);
});

test('a query that outlives its transaction is refused', async () => {
  const { ctx } = server;
  let late;
  await ctx.transaction(async () => {
    late = new Promise((resolve) => setTimeout(resolve, 100)).then(() =>
      insertFact(ctx, { key: 'late', value: 'late' }),
    );
  });
  await expect(late).rejects.toThrow('outlived its transaction');
  expect(await countFacts(ctx, { key: 'late' })).toBe(0);
});

test("a prepared statement keeps no caller's values, and has a shape for each variant", async () => {
  const { ctx } = server;
  for (const key of ['one', 'two']) await insertFact(ctx, { key, value: 'shared' });
  const countBy = prepared((db, column: 'key' | 'value') =>
    db
      .select({ rows: count() })
      .from(installation)
      .where(eq(installation[column], sql.placeholder('text'))),
  );
  const inputs = [
    ['key', 'one'],
    ['key', 'none'],
    ['value', 'shared'],
    ['key', 'two'],
  ] as const;
  const counts = await Promise.all(
    inputs.map(([column, text]) => countBy(ctx, column).execute({ text })),
  );
  expect(counts.map(([{ rows }]) => rows)).toEqual([1, 0, 2, 1]);
});
