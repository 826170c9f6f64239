import { createHash } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { dropDatabase } from '../../scripts/localPostgres';
import { createLog } from '../../server/platform/log';
import { openPostgres } from '../../server/platform/postgres';
import { losses } from '../upgrade/losses';
import { query, storedReleases } from '../upgrade/storedRelease';
import { useUpgradedServer } from '../upgrade/upgradedServer';

/**
 * Each `table` or `table.column` that a migration moves or rewrites on purpose, with where its
 * data now is. The replies below still have to show that data.
 */
const reshaped: Record<string, string> = {
  'invoices.payment_reference': "It is the reference of the invoice's row in `payments`.",
  'invoices.refund_cents': "It is the amount of the invoice's row in `refunds`.",
  'guarantee_claims.refund_cents': 'It only repeated the refund of the credited invoice.',
  'postings.last_day': 'It only repeated end_on, for the feed.',
  'offers.leftover_posting_id': "The days that were posted again are their posting's `unneeded`.",
};

async function everyRow(databaseUrl: string) {
  const tables = await query(
    databaseUrl,
    `select tablename from pg_tables where schemaname = 'public'`,
  );
  const selects = tables.map(
    ({ tablename }) =>
      `select '${tablename}' as name, coalesce(jsonb_agg(each), '[]') as rows from "${tablename}" each`,
  );
  const found = await query(databaseUrl, selects.join(' union all '));
  return Object.fromEntries<object[]>(found.map(({ name, rows }) => [name, rows]));
}

test('the comparison allows additions, and names each loss', () => {
  const before = { items: [{ id: 'a', cents: 1, days: ['x'] }, { n: 1 }, { n: 1 }], note: null };
  const grown = {
    items: [{ n: 1 }, { n: 2 }, { n: 1 }, { ...before.items[0], more: 1 }],
    note: null,
  };
  expect(losses(before, grown, 'reply')).toEqual([]);
  expect(
    losses(before, { items: [{ id: 'a', cents: 2, days: ['x', 'y'] }, { n: 1 }] }, 'reply'),
  ).toEqual([
    'reply.items[a].cents was 1, and is 2',
    'reply.items[a].days was ["x"], and is ["x","y"]',
    'reply.items[2] was {"n":1}, and is undefined',
    'reply.note was null, and is undefined',
  ]);
});

describe.each(storedReleases)('what $version stored', (release) => {
  const server = useUpgradedServer(release);

  test('every table has rows, and the migrations keep every value in them', async () => {
    const { databaseUrl } = await release.restore();
    const before = await everyRow(databaseUrl);
    await (await openPostgres(databaseUrl, createLog('error'))).close();
    const now = await everyRow(databaseUrl);
    await dropDatabase(databaseUrl);

    for (const [table, rows] of Object.entries(before)) {
      expect(rows.length, table).toBeGreaterThan(0);
      if (reshaped[table]) continue;
      const inPlace = rows.map((row) =>
        Object.fromEntries(Object.entries(row).filter(([name]) => !reshaped[`${table}.${name}`])),
      );
      const lost = losses(inPlace, now[table], table).slice(0, 5);
      expect.soft(lost, 'If the data was moved on purpose, say where in `reshaped`').toEqual([]);
    }
  });

  test('every read still gives every field, and every file the same bytes', async () => {
    // The sweep that a server runs as it starts, so that it cannot come in between.
    const { operator } = server.people;
    await operator.post('/demo/clock', await operator.get('/demo/clock'));

    const lost: string[] = [];
    const { reads } = release.replies();
    for (const { who, path, ...before } of reads) {
      const { status, body } = await server.people[who].call('GET', path);
      const sha256 = Buffer.isBuffer(body) && createHash('sha256').update(body).digest('hex');
      // The account comes with the time of the reply.
      delete before.body?.now;
      // It went with its route, as the changelog says.
      delete before.body?.leftover;
      // The guarantee now covers more placements, as the changelog says. None may lose its cover.
      if (before.body?.whyNotCovered) delete before.body.whyNotCovered;
      const at = `${who}: GET ${path}`;
      lost.push(...(status === 200 ? losses(before, { body, sha256 }, at) : [`${at}: ${status}`]));
    }
    expect(reads.length).toBeGreaterThan(300);
    // That sweep has drawn the PDFs that were missing.
    expect(lost.filter((loss) => !loss.includes('.pdfRef was null')).slice(0, 20)).toEqual([]);
  });

  test('a write that is sent again gets its first reply, and is not done twice', async () => {
    const auditCount = () => query(server.databaseUrl, 'select count(*) from audit_entries');
    const before = await auditCount();
    for (const { who, method, path, body, key, reply } of release.replies().writes) {
      const again = await server.people[who].call(method, path, body, { 'idempotency-key': key });
      expect
        .soft(losses(reply, again.body, `${method} ${path}`).slice(0, 3), again.body.detail)
        .toEqual([]);
    }
    expect(await auditCount()).toEqual(before);
  });
});
