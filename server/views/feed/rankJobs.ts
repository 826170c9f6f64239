import { sql, type SQL } from 'drizzle-orm';
import { subspecialties } from '@/types/vocabulary';
import type { Context } from '../../platform/context';
import { only } from '../../platform/database';
import { prepared } from '../../platform/prepared';
import { passes, type Search } from './search';
import { readRankedJobs, statements, walkLength, type RankedJob } from './statements';

interface SampledTier {
  tier: number;
  size: number;
  passing: number;
}

/** Sorting a job costs about as much as passing over this many in an index. */
const sortCost = 5;
const noTier = -1;

const bitCounts = Array.from(
  { length: 2 ** subspecialties.length },
  (_, mask) => mask.toString(2).replaceAll('0', '').length,
);

/** Every set of subspecialties in the tiers from `lowest` to `highest`, as an SQL array. */
function masksInTiers(viewerMask: number, lowest: number, highest: number): string {
  const masks = [...bitCounts.keys()].filter((mask) => {
    const tier = bitCounts[mask & viewerMask] ?? 0;
    return tier >= lowest && tier <= highest;
  });
  return `{${masks.join()}}`;
}

// oxlint-disable-next-line typescript/explicit-function-return-type -- Drizzle derives the row type.
function runnerOf(build: (passes: SQL) => SQL, options = {}) {
  return prepared(
    (db, conditions: string) =>
      db.select({ value: sql`value` }).from(sql`(${build(passes(conditions))}) as result (value)`),
    options,
  );
}

const runners = {
  walk: runnerOf(statements.walk),
  sample: runnerOf(statements.sample),
  sort: runnerOf(statements.sort, { plansEachTime: true }),
  gather: runnerOf(statements.gather),
};

/** Where a cursor stands, or the very top. */
function startOf(search: Search, cursor?: string): { tier: number; place: number } {
  const topTier = bitCounts[search.mask] ?? 0;
  const [tier = Infinity, place = 0] = cursor?.split('-').map(Number) ?? [];
  return tier <= topTier ? { tier, place } : { tier: topTier, place: Number.MAX_SAFE_INTEGER };
}

/** The tiers from the first on, as far as it takes for `wanted` sampled jobs to pass. */
function tiersToReach(tiers: SampledTier[], wanted: number): SampledTier[] | undefined {
  let seen = 0;
  const last = tiers.findIndex(({ passing }) => (seen += passing) >= wanted);
  return last === -1 ? undefined : tiers.slice(0, last + 1);
}

function total(tiers: SampledTier[], field: 'size' | 'passing'): number {
  return tiers.reduce((sum, sampled) => sum + sampled[field], 0);
}

/**
 * The next `count` jobs in feed order, or all that are left. A short walk finds most pages. When it
 * does not, a sample shows what is rare, the filters or the tier, and an index finds that directly.
 */
export async function rankJobs(
  ctx: Context,
  search: Search,
  cursor: string | undefined,
  count: number,
): Promise<RankedJob[]> {
  const { tier, place } = startOf(search, cursor);
  const run = async <Value = string>(name: keyof typeof statements, more = {}): Promise<Value> => {
    const input = { ...search.values, tier, place, count, ...more };
    return only(await runners[name](ctx, search.conditions).execute(input)).value as Value;
  };
  const gather = (lowest: number, commonTier: number): Promise<RankedJob[]> =>
    run('gather', {
      commonTier,
      tierMasks: masksInTiers(search.mask, tier, tier),
      rareMasks: masksInTiers(search.mask, lowest, tier - 1),
    }).then(readRankedJobs);

  const walked = readRankedJobs(await run('walk'));
  if (walked.length === count) return walked;
  // So near the oldest job, the walk has seen the whole of its tier.
  if (place <= walkLength) {
    if (tier === 0) return walked;
    const nextTier = `${tier - 1}-${Number.MAX_SAFE_INTEGER}`;
    return [...walked, ...(await rankJobs(ctx, search, nextTier, count - walked.length))];
  }

  const sample = await run<SampledTier[]>('sample');
  const ahead = sample.filter((sampled) => sampled.tier <= tier);
  const below = ahead.filter((sampled) => sampled.tier < tier);
  const commonTier = tiersToReach(below, count)?.at(-1)?.tier ?? noTier;
  const likely = tiersToReach(ahead, count / 10) ?? ahead;
  const likelyTier = likely.at(-1)?.tier ?? 0;
  const lowest = Math.max(likelyTier, commonTier + 1);
  const toPassOver = total(
    likely.filter((sampled) => sampled.tier >= lowest),
    'size',
  );
  if (total(sample, 'passing') * sortCost < toPassOver) return readRankedJobs(await run('sort'));

  // Each gives a true beginning of the page, so the sample's guess affects only the cost.
  const attempts = new Set([lowest, commonTier + 1, 0]);
  let cards: RankedJob[] = [];
  for (const from of attempts) {
    cards = await gather(from, from === commonTier + 1 ? commonTier : noTier);
    if (cards.length === count) break;
  }
  return cards;
}
