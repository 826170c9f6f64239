import { and, eq, lte } from 'drizzle-orm';
import type { Context } from '../platform/context';
import { lockPosting } from '../postings/readPosting';
import { endLiveOffers } from './offers';
import { offers } from './tables';

export async function expireOffers(ctx: Context): Promise<void> {
  const isDue = and(eq(offers.status, 'sent'), lte(offers.expiresAt, ctx.clock.now()));
  const due = await ctx.db
    .selectDistinct({ postingId: offers.postingId })
    .from(offers)
    .where(isDue);
  for (const { postingId } of due) {
    await ctx.transaction(async () => {
      await lockPosting(ctx, postingId);
      await endLiveOffers(ctx, and(isDue, eq(offers.postingId, postingId)), 'expire');
    });
  }
}
