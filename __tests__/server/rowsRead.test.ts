import { sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { listPayouts } from '../../server/billing/earnings';
import { screenDuePackets } from '../../server/verification/exclusions/screening';
import { useTestServer } from '../support/testServer';

const server = useTestServer();
const size = 6000;
const run = (text: string) => server.ctx.db.execute(sql.raw(text));

/** Repeats a row, with a new id in each of the named columns. Foreign keys are not checked. */
function multiply(table: string, where: string, idColumns: string[]) {
  const ids = idColumns.map((column) => `'${column}', md5(n::text)::uuid`).join();
  return server.ctx.transaction(async () => {
    await run('set local session_replication_role = replica');
    await run(`insert into ${table} overriding system value select copy.*
      from (select t from ${table} t where ${where} limit 1) one, generate_series(1, ${size}) n,
        jsonb_populate_record(one.t, jsonb_build_object('position', 1000 + n, ${ids})) copy`);
    await run(`analyze ${table}`);
  });
}

/** As PostgreSQL counts them, so the machine's speed plays no part. */
function rowsRead(table: string, work: () => Promise<unknown>) {
  const soFar = async () => {
    const { rows } = await run(`select seq_tup_read + idx_tup_fetch as count
      from pg_stat_xact_user_tables where relname = '${table}'`);
    return Number(rows[0]!.count);
  };
  return server.ctx.transaction(async () => {
    const before = await soFar();
    await work();
    return (await soFar()) - before;
  });
}

test("a page of the operator's payouts reads that page", async () => {
  await multiply('payouts', 'true', ['id', 'line_id']);
  for (const cursor of [undefined, '4000']) {
    const count = await rowsRead('payouts', async () => {
      const page = await listPayouts(server.ctx, { role: 'operator' } as any, {
        limit: 20,
        cursor,
      });
      expect(page.items).toHaveLength(20);
    });
    expect(count).toBeLessThan(30);
  }
});

test('a new list reads each packet a few times, and an idle sweep reads none', async () => {
  await multiply('packets', `status = 'verified'`, ['user_id']);
  await multiply('radiologists', `user_id = '${server.radiologist.user.id}'`, ['user_id']);
  await multiply('verification_items', `kind = 'exclusion' and status = 'verified'`, [
    'id',
    'user_id',
  ]);
  const screen = () => screenDuePackets(server.ctx);
  expect(await rowsRead('packets', screen)).toBeLessThan(10);
  const count = await rowsRead('packets', async () => {
    // A table this small is quicker to read whole than by 200 keys, which a large one is not.
    await run('set local enable_seqscan = off');
    await run('update exclusion_list set version = version + 1');
    await screen();
  });
  // Found, locked, read and updated.
  expect(count).toBeLessThan(5 * size);
  const { rows } = await run(
    'select from packets join exclusion_list on version = screened_version',
  );
  expect(rows.length).toBeGreaterThan(size);
});
