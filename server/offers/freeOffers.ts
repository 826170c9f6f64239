import { and, eq } from 'drizzle-orm';
import type { Context } from '../platform/context';
import { notify } from '../platform/notify';
import type { PostingRow } from '../postings/readPosting';
import { hasFreeReplacement } from '../postings/replacements';
import { toFacility, withdrawalNotice } from './notices';
import { endLiveOffers } from './offers';
import { offers } from './tables';

/**
 * Several live offers may show one free replacement. Once it is gone the rest are withdrawn,
 * since none of them may be billed at a fee that it did not show.
 */
export async function withdrawUncoveredOffers(ctx: Context, posting: PostingRow): Promise<void> {
  if (await hasFreeReplacement(ctx, posting)) return;
  const isFree = and(eq(offers.postingId, posting.id), eq(offers.isFreeReplacement, true));
  const withdrawn = await endLiveOffers(ctx, isFree, 'withdraw');
  await notify(
    ctx,
    ...withdrawn.flatMap((offer) => [
      withdrawalNotice(offer, posting),
      toFacility(
        offer,
        `Offer withdrawn: ${posting.title}`,
        'It showed no fee, and the free replacement is now spent. You can offer again at the usual fee.',
      ),
    ]),
  );
}
