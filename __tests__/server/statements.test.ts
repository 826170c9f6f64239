import { count, eq, getTableColumns, sql } from 'drizzle-orm';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { agreements } from '../../server/agreements/tables';
import { applications } from '../../server/applications/tables';
import { offers } from '../../server/offers/tables';
import { sqlStateOf } from '../../server/platform/database';
import { prepared } from '../../server/platform/prepared';
import { postings } from '../../server/postings/tables';
import { useTestServer } from '../support/testServer';

const server = useTestServer();

test('a prepared statement reads rows just as a plain query does, the first time and when repeated', async () => {
  const { ctx } = server;
  const build = (db) =>
    db
      .select({
        ...getTableColumns(postings),
        application: applications,
        offer: { status: offers.status, twice: sql`${offers.rateCents} * 2`.mapWith(Number) },
        mixed: { pdfRef: agreements.pdfRef, title: postings.title },
        offerCount: db
          .select({ count: count().as('count') })
          .from(offers)
          .as('offer_count'),
        clauses: agreements.clauses,
        aliased: sql`${postings.rateCents}::text`.mapWith(Number).as('aliased'),
      })
      .from(postings)
      .leftJoin(applications, eq(applications.postingId, postings.id))
      .leftJoin(offers, eq(offers.applicationId, applications.id))
      .leftJoin(agreements, eq(agreements.offerId, offers.id))
      .orderBy(postings.id, applications.id, offers.id);
  const select = prepared(build);
  await ctx.transaction(async () => {
    const expected = await build(ctx.db);
    expect(new Set(expected.map(({ offer }) => offer === null)).size).toBe(2);
    expect([await select(ctx).execute({}), await select(ctx).execute({})]).toEqual([
      expected,
      expected,
    ]);
  });
});

test('a repeated statement that fails gives its cause, and runs again afterwards', async () => {
  const { ctx } = server;
  const divide = prepared((db) =>
    db
      .select({ share: sql`share` })
      .from(sql`(select 6 / ${sql.placeholder('by')}::int) as result (share)`),
  );
  await ctx.transaction(async () => {
    expect(await divide(ctx).execute({ by: 2 })).toEqual([{ share: 3 }]);
    await ctx.db.execute(sql`savepoint before_failure`);
    expect(await divide(ctx).execute({ by: 0 }).catch(sqlStateOf)).toBe('22012');
    await ctx.db.execute(sql`rollback to before_failure`);
    expect(await divide(ctx).execute({ by: 3 })).toEqual([{ share: 2 }]);
  });
});

test("a moment comes back as it went in, whatever the database's time zone", async () => {
  const { ctx } = server;
  const echo = prepared((db) =>
    db
      .select({ at: sql`at`.mapWith(postings.createdAt) })
      .from(sql`(select ${sql.placeholder('at')}::timestamptz) as result (at)`),
  );
  const moments = fc
    .tuple(fc.integer({ min: 1e9, max: 4e9 }), fc.constantFrom(0, 5, 50, 500, 123))
    .map(([seconds, milliseconds]) => new Date(seconds * 1000 + milliseconds).toISOString());
  const zones = fc.constantFrom('UTC', 'Europe/London', 'America/Chicago', 'Asia/Kolkata');
  await fc.assert(
    fc.asyncProperty(moments, zones, (at, zone) =>
      ctx.transaction(async () => {
        await ctx.db.execute(sql`select set_config('timezone', ${zone}, true)`);
        expect(await echo(ctx).execute({ at })).toEqual([{ at }]);
      }),
    ),
  );
});
