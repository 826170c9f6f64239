import type { Instant } from '@/types/fields';
import { maxListAgeDays, type ExclusionListState } from '@/types/verification';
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
