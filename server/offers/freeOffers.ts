import { and, eq, gt, type SQL } from 'drizzle-orm';
import { offerFeeCents } from '@/helpers/rules/offers';
import { formatFeeLine } from '@/helpers/wording/feeLine';
import { lockPacket } from '../applications/hiringLock';
import { announceStep } from '../applications/steps';
import type { Context } from '../platform/context';
import { notify, refreshScreens } from '../platform/notify';
import type { PostingRow } from '../postings/readPosting';
import { hasFreeReplacement } from '../postings/replacements';
import { lockJob } from '../postings/sameJob';
import { toFacility, toRadiologist, withdrawalNotice } from './notices';
import { addOffer, endLiveOffers, supersedeOffers } from './offers';
import { offers } from './tables';

/** An offer never changes, so each gets a revision that differs only in its fee. */
async function reviseFees(
  ctx: Context,
  posting: PostingRow,
  which: SQL,
  isFreeReplacement: boolean,
): Promise<void> {
  const now = ctx.clock.now();
  const isLive = and(
    which,
    eq(offers.postingId, posting.id),
    eq(offers.status, 'sent'),
    gt(offers.expiresAt, now),
  );
  // Without its packet's lock, an exclusion could end the old offer and miss the new one.
  for (const { radiologistId } of await ctx.db.select().from(offers).where(isLive))
    await lockPacket(ctx, radiologistId, 'share');
  for (const { id, position, ...offer } of await supersedeOffers(ctx, isLive)) {
    const feeCents = offerFeeCents(offer.rateCents, isFreeReplacement);
    await addOffer(ctx, {
      ...offer,
      feeCents,
      isFreeReplacement,
      wasSentWithFee: isFreeReplacement,
      isRevision: true,
      sentAt: now,
    });
    await announceStep(ctx, offer.applicationId, 'offerRevised', null);
    const why = isFreeReplacement
      ? 'Your free replacement now covers this offer.'
      : 'The free replacement is spent, so this offer is back at the fee that you sent it with.';
    await notify(
      ctx,
      toFacility(
        offer,
        `Offer revised: ${posting.title}`,
        `${why} ${formatFeeLine(feeCents, offer.rateUnit)}.`,
      ),
      toRadiologist(
        offer,
        `Revised offer from ${posting.facilityName}`,
        "Only the facility's fee has changed. Your salary, start date, terms and deadline are the same.",
      ),
    );
  }
}

async function alignFeesOn(ctx: Context, posting: PostingRow): Promise<void> {
  if (await hasFreeReplacement(ctx, posting))
    return reviseFees(ctx, posting, eq(offers.isFreeReplacement, false), true);
  await reviseFees(ctx, posting, eq(offers.wasSentWithFee, true), false);

  const withdrawn = await endLiveOffers(ctx, { postingId: posting.id, onlyFree: true }, 'withdraw');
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

/**
 * Call it whenever a posting's job gains or loses a free replacement. Any live offer may become the
 * next placement, and none may be billed at a fee that it did not show.
 */
export async function alignOfferFees(
  ctx: Context,
  { id, facilityId }: Pick<PostingRow, 'id' | 'facilityId'>,
): Promise<void> {
  for (const posting of await lockJob(ctx, id)) await alignFeesOn(ctx, posting);
  await refreshScreens(ctx, ['applications', 'billing'], [{ facilityId }]);
}
