import { leftoverDays } from '@/helpers/rules/offerDays';
import { readRadiologist } from '../accounts/radiologists';
import { createAgreement, type AgreementRow } from '../agreements/agreements';
import { issuePlacementInvoice } from '../billing/placementInvoice';
import { alignOfferFees } from '../offers/freeOffers';
import { toFacility, toRadiologist } from '../offers/notices';
import { answerOffer, endLiveOffers, lockOffer, type OfferRow } from '../offers/offers';
import type { Radiologist } from '../platform/actor';
import { todayIn } from '../platform/clock';
import type { Context } from '../platform/context';
import { notify } from '../platform/notify';
import { refused } from '../platform/problems';
import { requireOpen, takeOpening } from '../postings/postingLife';
import type { PostingRow } from '../postings/readPosting';
import { spendReplacement } from '../postings/replacements';
import { holdsVerifiedPacket } from '../verification/packets';
import { applicantsOf } from './applicantsOf';

async function turnAwayTheRest(ctx: Context, posting: PostingRow): Promise<void> {
  await endLiveOffers(ctx, { postingId: posting.id }, 'expire');
  const waiting = await applicantsOf(ctx, posting, ['applied', 'declined']);
  await notify(
    ctx,
    ...waiting.map((application) =>
      toRadiologist(
        { ...application, applicationId: application.id, facilityId: posting.facilityId },
        `${posting.title} has been filled`,
        `${posting.facilityName} has filled this job. Your conversation stays open.`,
      ),
    ),
  );
}

async function tellFacility(
  ctx: Context,
  offer: OfferRow,
  posting: PostingRow,
  fullName: string,
  nextStep: string,
): Promise<void> {
  const title = `Offer ${offer.status}: ${posting.title}`;
  await notify(
    ctx,
    toFacility(offer, title, `${fullName} ${offer.status} your offer. ${nextStep}`),
  );
}

export async function acceptOffer(
  ctx: Context,
  radiologist: Radiologist,
  offerId: string,
): Promise<AgreementRow> {
  const { offer, posting } = await lockOffer(ctx, radiologist, offerId);
  if (offer.status !== 'accepted') requireOpen(ctx, posting);
  if (!(await holdsVerifiedPacket(ctx, radiologist.userId)))
    throw refused('Your packet is no longer verified. Finish verification, then accept.');
  const { fullName } = await readRadiologist(ctx, radiologist.userId);
  const accepted = await answerOffer(ctx, offer, 'accept');

  const agreement = await createAgreement(ctx, accepted, posting, fullName);
  const { status } = await takeOpening(ctx, posting);
  if (status === 'filled') await turnAwayTheRest(ctx, posting);
  if (offer.isFreeReplacement) {
    await spendReplacement(ctx, posting.id, offer.id);
    await alignOfferFees(ctx, posting);
  }
  if (agreement.type === 'permanent') await issuePlacementInvoice(ctx, agreement, posting.timeZone);
  const nextStep = leftoverDays(posting, offer, todayIn(ctx.clock, posting.timeZone))
    ? 'Sign the agreement, and post the days left over with one tap.'
    : 'Sign the agreement next.';
  await tellFacility(ctx, accepted, posting, fullName, nextStep);
  return agreement;
}

export async function declineOffer(
  ctx: Context,
  radiologist: Radiologist,
  offerId: string,
  reason?: string,
): Promise<OfferRow> {
  const { offer, posting } = await lockOffer(ctx, radiologist, offerId);
  const declined = await answerOffer(ctx, offer, 'decline', reason || null);
  // The reason stays out of the mail, where deleting the account could not erase it.
  const nextStep = reason ? 'Read why, and offer again if you like.' : 'You can offer again.';
  const { fullName } = await readRadiologist(ctx, radiologist.userId);
  await tellFacility(ctx, declined, posting, fullName, nextStep);
  return declined;
}
