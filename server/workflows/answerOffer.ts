import { and, eq, inArray } from 'drizzle-orm';
import { readRadiologist } from '../accounts/radiologists';
import { createAgreement, type AgreementRow } from '../agreements/agreements';
import { applications } from '../applications/tables';
import { issuePlacementInvoice } from '../billing/placementInvoice';
import { answerOffer, endLiveOffers, lockOffer, type OfferRow } from '../offers/offers';
import { offers } from '../offers/tables';
import type { Radiologist } from '../platform/actor';
import type { Context } from '../platform/context';
import { notify, type Notice } from '../platform/notify';
import { refused } from '../platform/problems';
import { requireOpen, takeOpening } from '../postings/postingLife';
import type { PostingRow } from '../postings/readPosting';
import { holdsVerifiedPacket } from '../verification/packets';

async function turnAwayTheRest(ctx: Context, posting: PostingRow): Promise<void> {
  await endLiveOffers(ctx, eq(offers.postingId, posting.id), 'expire');
  const waiting = await ctx.db
    .select()
    .from(applications)
    .where(and(eq(applications.postingId, posting.id), inArray(applications.status, ['applied'])));
  await notify(
    ctx,
    ...waiting.map(({ id, radiologistId }): Notice => ({
      to: { userId: radiologistId },
      topic: 'offers',
      title: `${posting.title} has been filled`,
      body: `${posting.facilityName} has filled this job. Your conversation stays open.`,
      opens: ['Application', { id }],
    })),
  );
}

async function tellFacility(ctx: Context, offer: OfferRow, posting: PostingRow): Promise<void> {
  const { fullName } = await readRadiologist(ctx, offer.radiologistId);
  await notify(ctx, {
    to: { facilityId: offer.facilityId },
    topic: 'offers',
    title: `Offer ${offer.status}: ${posting.title}`,
    body: `${fullName} ${offer.status} your offer.`,
    opens: ['Application', { id: offer.applicationId }],
  });
}

export async function acceptOffer(
  ctx: Context,
  radiologist: Radiologist,
  offerId: string,
): Promise<AgreementRow> {
  const { offer, posting } = await lockOffer(ctx, radiologist, offerId);
  if (offer.status !== 'accepted') requireOpen(ctx, posting);
  const accepted = await answerOffer(ctx, offer, 'accept');
  if (!(await holdsVerifiedPacket(ctx, radiologist.userId))) {
    throw refused('Your packet is no longer verified. Finish verification, then accept.');
  }

  const agreement = await createAgreement(ctx, accepted, posting);
  const { status } = await takeOpening(ctx, posting);
  if (status === 'filled') await turnAwayTheRest(ctx, posting);
  if (agreement.type === 'permanent') await issuePlacementInvoice(ctx, agreement, posting.timeZone);
  await tellFacility(ctx, accepted, posting);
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
  await tellFacility(ctx, declined, posting);
  return declined;
}
