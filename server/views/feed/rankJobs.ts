import type { FeedCard } from '@/types/feed';
import { subspecialties, type TimeZone } from '@/types/vocabulary';
import type { Context } from '../../platform/context';
import { runPrepared } from './prepared';
import { passes, type Search } from './search';
import { statements, walkLength } from './statements';

export type RankedCard = Omit<FeedCard, 'licenceFit'> & { timeZone: TimeZone; position: string };

/** Filters that pass fewer of the newest jobs than this narrow the search more than tiers do. */
const narrowBelow = walkLength / 10;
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

/** Where a cursor stands, or the very top. */
export function startOf(search: Search, cursor?: string): { tier: number; place: number } {
  const topTier = bitCounts[search.mask] ?? 0;
  const [tier = Infinity, place = 0] = cursor?.split('-').map(Number) ?? [];
  return tier <= topTier ? { tier, place } : { tier: topTier, place: Number.MAX_SAFE_INTEGER };
}

/** The highest tier below `tier` by which the sampled jobs alone fill a page. */
function commonTierBelow(tier: number, sizes: Record<number, number>, count: number): number {
  let seen = 0;
  for (let lower = tier - 1; lower >= 0; lower--) {
    seen += sizes[lower] ?? 0;
    if (seen >= count) return lower;
  }
  return noTier;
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
): Promise<RankedCard[]> {
  const { tier, place } = startOf(search, cursor);
  const run = <Value = RankedCard[]>(name: keyof typeof statements, more = {}): Promise<Value> =>
    runPrepared(
      ctx,
      ['feed', name, ...search.conditions].join('_'),
      () => statements[name](passes(search)),
      { ...search.values, tier, place, count, ...more },
    );
  const gather = (commonTier: number): Promise<RankedCard[]> =>
    run('gather', {
      commonTier,
      tierMasks: masksInTiers(search.mask, tier, tier),
      rareMasks: masksInTiers(search.mask, commonTier + 1, tier - 1),
    });

  const walked = await run('walk');
  if (walked.length === count) return walked;

  const sizes = await run<Record<number, number>>('sample');
  if (Object.values(sizes).reduce((sum, size) => sum + size, 0) < narrowBelow) return run('sort');

  const commonTier = commonTierBelow(tier, sizes, count);
  const gathered = await gather(commonTier);
  // Short only if sampled jobs have closed since, which must not pass for the end of the feed.
  return gathered.length < count && commonTier !== noTier ? gather(noTier) : gathered;
}
