import { and, eq, lte } from 'drizzle-orm';
import { readRadiologist } from '../accounts/radiologists';
import type { Context } from '../platform/context';
import { notify } from '../platform/notify';
import { sweepEach } from '../platform/sweepEach';
import { lockPosting } from '../postings/readPosting';
import { toFacility, toRadiologist } from './notices';
import { endLiveOffers } from './offers';
import { offers } from './tables';

export async function expireOffers(ctx: Context): Promise<void> {
  const dueBy = ctx.clock.now();
  const isDue = and(eq(offers.status, 'sent'), lte(offers.expiresAt, dueBy));
  const due = await ctx.db
    .select({ id: offers.id, postingId: offers.postingId })
    .from(offers)
    .where(isDue);
  await sweepEach(ctx, due, async ({ id, postingId }) => {
    const posting = await lockPosting(ctx, postingId);
    const title = `Offer expired: ${posting.title}`;
    for (const offer of await endLiveOffers(ctx, { ids: [id], dueBy }, 'expire')) {
      const { fullName } = await readRadiologist(ctx, offer.radiologistId);
      await notify(
        ctx,
        toFacility(offer, title, `${fullName} did not answer in time. You can offer again.`),
        toRadiologist(
          offer,
          title,
          `The offer from ${posting.facilityName} has run out. Message them if you still want it.`,
        ),
      );
    }
  });
}
