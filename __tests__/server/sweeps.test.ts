import { sql } from 'drizzle-orm';
import { expect, onTestFinished, test, vi } from 'vitest';
import { lockPosting } from '../../server/postings/readPosting';
import { sweep } from '../../server/service';
import { confirmedWork, invoicesFor } from '../support/billing';
import { applyTo, offerTo, postJob } from '../support/hiring';
import { passDays } from '../support/outages';
import { useTestServer } from '../support/testServer';
import { startWork } from '../support/work';

const server = useTestServer();

/** The API shows an overdue offer as expired before any sweep has run. */
async function storedStatus({ id }) {
  return (await server.ctx.db.execute(sql`select status from offers where id = ${id}`)).rows[0]
    .status;
}

function watchErrors() {
  const errors = vi.spyOn(server.ctx.log, 'error').mockReturnValue();
  onTestFinished(() => errors.mockRestore());
  return errors;
}

test('an offer that cannot expire is named in the log, and stops no other, even on its posting', async () => {
  const { ctx, facility } = server;
  const posting = await postJob(facility, { openings: 3 });
  const offers: any[] = [];
  while (offers.length < 3)
    offers.push(await offerTo(facility, await applyTo(await server.newRadiologist(), posting)));
  await ctx.db.execute(
    sql.raw(
      `alter table offers add constraint fault check (id <> '${offers[1].id}' or status = 'sent')`,
    ),
  );
  const errors = watchErrors();
  passDays(ctx, 9);

  await expect(sweep(ctx)).rejects.toThrow('1 of the sweeps failed');
  expect(await Promise.all(offers.map(storedStatus))).toEqual(['expired', 'sent', 'expired']);
  expect(errors).toHaveBeenCalledWith(
    expect.objectContaining({ recordId: offers[1].id }),
    expect.any(String),
  );

  await ctx.db.execute(sql`alter table offers drop constraint fault`);
  await sweep(ctx);
  expect(await storedStatus(offers[1])).toBe('expired');
  const metrics = await ctx.metrics.registry.metrics();
  expect(metrics).toContain('sweep_runs_total{sweep="expireOffers",outcome="failed"}');
  expect(metrics).toContain('sweep_last_success_timestamp_seconds{sweep="expireOffers"}');
  expect(metrics).not.toContain('sweep=""');
  expect((await fetch(`${server.url}/metrics`)).status).toBe(404);
});

test('postings that stay locked cost a sweep one wait, and the month still closes', async () => {
  const { ctx } = server;
  const [facility, radiologist] = [await server.newFacility(), await server.newRadiologist()];
  const offers: any[] = [];
  while (offers.length < 6) {
    const posting = await postJob(facility);
    const { id } = await offerTo(facility, await applyTo(server.radiologist, posting));
    offers.push({ id, postingId: posting.id });
  }
  const agreement = await startWork(facility, radiologist);
  await confirmedWork(facility, radiologist, agreement);
  let release, isHeld;
  const held = new Promise((resolve) => (isHeld = resolve));
  const holding = ctx.transaction(async () => {
    for (const { postingId } of offers.slice(0, 5)) await lockPosting(ctx, postingId);
    isHeld();
    await new Promise((resolve) => (release = resolve));
  });
  await held;
  watchErrors();
  passDays(ctx, 32);

  // A wait for each would outlast the holder, whose idle transaction is ended after 30 seconds.
  await expect(sweep(ctx)).rejects.toThrow('1 of the sweeps failed');
  expect(await Promise.all(offers.map(storedStatus))).toEqual([
    ...Array(5).fill('sent'),
    'expired',
  ]);
  expect(await invoicesFor(facility, agreement)).toMatchObject([{ totalCents: 276_000 }]);

  release();
  await holding;
  await sweep(ctx);
  expect(await Promise.all(offers.map(storedStatus))).toEqual(Array(6).fill('expired'));
});
