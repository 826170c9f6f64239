import { countedBy } from '@/helpers/rules/cover';
import { openSlotsOf } from '@/helpers/rules/openDays';
import { offerProblem } from '@/helpers/rules/slotProblems';
import { formatSlots } from '@/helpers/wording/days';
import { readRadiologist } from '../accounts/radiologists';
import { createAgreement, type AgreementRow } from '../agreements/agreements';
import { readHires } from '../agreements/hires';
import { settleCover } from '../agreements/settleCover';
import { reviewEarlierInvoices } from '../billing/guarantee/placementFees';
import { issuePlacementInvoice } from '../billing/placementInvoice';
import { readCompanyName } from '../billing/tax/companies';
import { alignOfferFees } from '../offers/freeOffers';
import { toFacility } from '../offers/notices';
import { answerOffer, lockOffer, type OfferRow } from '../offers/offers';
import type { Radiologist } from '../platform/actor';
import { todayIn } from '../platform/clock';
import type { Context } from '../platform/context';
import { notify } from '../platform/notify';
import { refused } from '../platform/problems';
import { requireOpen } from '../postings/postingLife';
import type { PostingRow } from '../postings/readPosting';
import { spendReplacement } from '../postings/replacements';
import { holdsVerifiedPacket } from '../verification/packets';
import { requireFreeDays } from './requireFreeDays';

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
  const today = todayIn(ctx.clock, posting.timeZone);
  // A filled posting's live offers are for days that it lacks, and can still be accepted.
  const isPastFilling = posting.status === 'filled' && offer.status === 'sent';
  if (offer.status !== 'accepted' && !isPastFilling) requireOpen(ctx, posting);
  if (
    offer.status === 'sent' ||
    (offer.status === 'expired' && offer.expiresAt > ctx.clock.now())
  ) {
    const ownHires = await readHires(ctx, posting.id, radiologist.userId);
    const problem = offerProblem(posting, offer, ownHires, today);
    if (problem?.isTaken) requireFreeDays(problem);
  }
  if (!(await holdsVerifiedPacket(ctx, radiologist.userId)))
    throw refused('Your packet is no longer verified. Finish verification, then accept.');
  const { fullName } = await readRadiologist(ctx, radiologist.userId);
  const accepted = await answerOffer(ctx, offer, 'accept');

  const companyName = await readCompanyName(ctx, radiologist.userId);
  const agreement = await createAgreement(ctx, accepted, posting, fullName, companyName);
  const settled = await settleCover(ctx, posting);
  if (offer.isFreeReplacement) {
    await spendReplacement(ctx, posting.id, offer.id);
    await alignOfferFees(ctx, posting);
  }
  if (agreement.type === 'permanent') {
    await issuePlacementInvoice(ctx, agreement, posting.timeZone);
    await reviewEarlierInvoices(ctx, agreement);
  }
  const open = countedBy(settled) === 'whole' ? [] : openSlotsOf(settled, today);
  const nextStep = `Sign the agreement next.${open.length > 0 ? ` Still open: ${formatSlots(settled, open, today)}.` : ''}`;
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
