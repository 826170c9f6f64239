import { eq, sql } from 'drizzle-orm';
import fc from 'fast-check';
import { beforeAll, expect, test } from 'vitest';
import { dayAt, plusDays } from '@/helpers/calendar/days';
import { readFilters } from '@/helpers/rules/feedFilters';
import { passesFilters } from '@/helpers/rules/feedOrder';
import { isWorkDay } from '@/helpers/rules/schedule';
import { jobTypes, rateUnits, subspecialties } from '@/types/vocabulary';
import { facilities, radiologists } from '../../server/accounts/tables';
import { seedBulkPostings } from '../../server/demo/seed/bulkPostings';
import { storedCover } from '../../server/postings/storedCover';
import { postings } from '../../server/postings/tables';
import { walkLength } from '../../server/views/feed/statements';
import { postJob } from '../support/hiring';
import { useTestServer } from '../support/testServer';

const server = useTestServer();
// Enough that a walk cannot reach the end, so that every way of finding a page is used.
const postingCount = walkLength * 2;
const inDays = (days) => plusDays(dayAt(new Date().toISOString(), 'UTC'), days);
const openJobs = () => server.ctx.db.select().from(postings).where(eq(postings.status, 'open'));
let jobs;

beforeAll(async () => {
  const { ctx } = server;
  const all = await ctx.db.select().from(facilities);
  const otherFacilities = all.map((details) => ({ facilityId: details.id, details }));
  await seedBulkPostings({ ctx, postingCount } as any, { otherFacilities } as any);
  for (const job of await openJobs()) {
    if (job.publishOrder! % 7 !== 0 || !job.endOn || job.endOn === job.startOn) continue;
    const singles = {
      days: [job.startOn, job.endOn],
      weekdays: null,
      unneeded: job.publishOrder! % 2 ? [job.startOn] : [],
    };
    await ctx.db
      .update(postings)
      .set({ ...singles, ...storedCover({ ...job, ...singles }, []) })
      .where(eq(postings.id, job.id));
  }
  await ctx.db.execute(
    sql`update postings set other_states = '{TX,WY}' where publish_order % 5 = 0 and work_mode = 'remote'`,
  );
  await ctx.db.execute(sql`update postings set shift_hours = null where publish_order % 9 = 0`);
  await ctx.db.execute(sql`vacuum analyze postings`);
  jobs = await openJobs();
});

const tierOf = (job, own) => job.subspecialties.filter((one) => own.includes(one)).length;

function paysEnough(job, { rateUnit, minRateCents = 0 }) {
  if (rateUnit === 'hour' && job.shiftHours) return job.rateCents >= minRateCents * job.shiftHours;
  return job.rateUnit === rateUnit && job.rateCents >= minRateCents;
}

/** The feed, done the plain way. */
function model(all, own, { type, state, licensed, remote, rate, dates }: any) {
  const isInPlace = (states) =>
    states.some((one) => state?.includes(one)) ||
    (licensed && states.every((one) => ['CA', 'TX'].includes(one)));
  const free = Array.from({ length: dates?.length ?? 0 }, (_, at) => inDays(dates.start + at));
  return all
    .filter(
      (job) =>
        (!type || type.includes(job.type)) &&
        ((!state && !licensed) || isInPlace([job.state, ...job.otherStates])) &&
        (!remote || job.workMode === 'remote') &&
        (!rate || paysEnough(job, rate)) &&
        (!dates || free.some((day) => isWorkDay(job, day) && !job.takenDays.includes(day))),
    )
    .map((job) => ({ ...job, tier: tierOf(job, own) }))
    .sort((a, b) => b.tier - a.tier || b.publishOrder - a.publishOrder);
}

function queryOf({ rate, dates, ...plain }: any) {
  const span = dates && {
    from: inDays(dates.start),
    until: inDays(dates.start + dates.length - 1),
  };
  const given = Object.entries({ ...plain, ...rate, ...span });
  return new URLSearchParams(given.map(([name, value]) => [name, String(value ?? '')]));
}

function giveSubspecialties(own) {
  return server.ctx.db
    .update(radiologists)
    .set({ subspecialties: own })
    .where(eq(radiologists.userId, server.radiologist.user.id));
}

const sometimes = (value) => fc.option(value, { freq: 2, nil: undefined });
const usualCents = { hour: 38_000, read: 4000, wrvu: 4850, shift: 320_000, salary: 54_000_000 };
const anyFilters = fc.record({
  type: sometimes(fc.subarray([...jobTypes], { minLength: 1 })),
  state: sometimes(fc.subarray(['CA', 'NY', 'FL', 'GU', 'WY'], { minLength: 1 })),
  licensed: sometimes(fc.boolean()),
  remote: sometimes(fc.boolean()),
  rate: sometimes(
    fc
      .tuple(fc.constantFrom(...rateUnits), fc.integer({ min: 5, max: 15 }))
      .map(([rateUnit, tenths]) => ({
        rateUnit,
        minRateCents: (usualCents[rateUnit] * tenths) / 10,
      })),
  ),
  dates: sometimes(
    fc.record({ start: fc.integer({ min: 0, max: 300 }), length: fc.integer({ min: 1, max: 9 }) }),
  ),
});
const fewFilters = fc
  .tuple(anyFilters, fc.subarray(['type', 'state', 'licensed', 'remote', 'rate', 'dates']))
  .map(([filters, kept]) => Object.fromEntries(kept.map((name) => [name, filters[name]])));

test('the bulk seed leaves exactly the number of open postings asked for', () => {
  expect(jobs).toHaveLength(postingCount);
});

test("the app's own test of a new job passes just the jobs that the feed would list", () => {
  const idsOf = (some) => some.map(({ id }) => id).sort();
  fc.assert(
    fc.property(fewFilters, (filters) => {
      const asked = readFilters(Object.fromEntries(queryOf(filters)));
      const some = jobs.slice(0, 400);
      const passing = some.filter((job) => passesFilters(job, asked, ['CA', 'TX'], inDays(0)));
      expect(idsOf(passing)).toEqual(idsOf(model(some, [], filters)));
    }),
  );
});

test('any page, under any filters, is the one that plain sorting gives', async () => {
  const anyOwn = fc.shuffledSubarray([...subspecialties], { minLength: 1 });
  const limits = fc.integer({ min: 1, max: 100 });
  await fc.assert(
    fc.asyncProperty(anyOwn, fewFilters, limits, fc.nat(), async (own, filters, limit, pick) => {
      await giveSubspecialties(own);
      const expected = model(jobs, own, filters);
      const tierEnds = expected.flatMap((job, at) =>
        job.tier === expected[at + 1]?.tier ? [] : at,
      );
      const nearTierEnd = Math.max(0, (tierEnds[pick % tierEnds.length] ?? 0) - (pick % 20));
      for (const start of [0, nearTierEnd, pick % (expected.length + 1)]) {
        const query = queryOf({ ...filters, limit });
        const last = expected[start - 1];
        if (last) query.set('cursor', `${last.tier}-${last.publishOrder}`);
        const page = await server.radiologist.get(`/feed?${query}`);
        expect(page.items.map(({ id }) => id)).toEqual(
          expected.slice(start, start + limit).map(({ id }) => id),
        );
        expect(page.nextCursor === null).toBe(start + limit >= expected.length);
      }
    }),
    { numRuns: 80 },
  );
});

test('no job is repeated or skipped while others are published and closed', async () => {
  const own = ['neuro', 'msk'];
  await giveSubspecialties(own);
  const before = model(await openJobs(), own, { state: ['CA'] }).map(({ id }) => id);
  const seen: string[] = [];
  for (let cursor = '', turn = 0; cursor !== null; turn++) {
    const page = await server.radiologist.get(
      `/feed?state=CA&limit=60${cursor && `&cursor=${cursor}`}`,
    );
    seen.push(...page.items.map(({ id }) => id));
    cursor = page.nextCursor;
    await postJob(server.facility, { subspecialties: [own, ['msk'], ['body']][turn % 3] });
    // The very job that the cursor points at.
    await server.ctx.db
      .update(postings)
      .set({ status: 'closed' })
      .where(eq(postings.id, seen.at(-1)!));
  }
  expect(new Set(seen).size).toBe(seen.length);
  expect(seen.filter((id) => before.includes(id))).toEqual(before);
});
