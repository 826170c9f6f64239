import type { Instant } from '@/types/fields';
import { maxListAgeDays, type ExclusionListState } from '@/types/verification';
import type { Reading } from '../../platform/capability';
import { before } from '../../platform/clock';
import type { Context } from '../../platform/context';
import { exclusionList } from '../tables';

export async function readListState(
  ctx: Context,
): Promise<ExclusionListState & { version: number }> {
  const [list] = await ctx.db.select().from(exclusionList);
  const publishedAt: Instant | null = list?.publishedAt ?? null;
  const oldest = before(ctx.clock.now(), { days: maxListAgeDays });
  return {
    version: list?.version ?? 0,
    publishedAt,
    isCurrent: publishedAt !== null && publishedAt > oldest,
  };
}

export const listAge: Reading = {
  name: 'marketplace_exclusion_list_age_seconds',
  help: 'The age of the exclusion list, which is infinite until one is loaded',
  async read(ctx) {
    const { publishedAt } = await readListState(ctx);
    return publishedAt ? (Date.parse(ctx.clock.now()) - Date.parse(publishedAt)) / 1000 : Infinity;
  },
};
