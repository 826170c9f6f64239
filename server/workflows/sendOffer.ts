import { eq } from 'drizzle-orm';
import { formatList } from '@/helpers/format/labels';
import { formatNamedRate } from '@/helpers/format/rateKinds';
import {
  daysToAnswer,
  offeredRateErrors,
  offeredWork,
  offerErrors,
  offerFeeCents,
  ratesBelowPosted,
  startErrors,
} from '@/helpers/rules/offers';
import { slotsWanted } from '@/helpers/rules/openDays';
import { offeredFeeOf, rateOf, ratesOf } from '@/helpers/rules/pay';
import { offerProblem } from '@/helpers/rules/slotProblems';
import { errorIn } from '@/helpers/rules/workErrors';
import { formatFeeLine } from '@/helpers/wording/feeLine';
import { formatPay, formatRateDifference } from '@/helpers/wording/pay';
import type { NewOffer } from '@/types/offers';
import type { OfferedPay } from '@/types/pay';
import { requireGoodStanding } from '../accounts/facilities';
import { readHires } from '../agreements/hires';
import {
  lockApplication,
  moveApplications,
  requireAllowed,
  type ApplicationRow,
} from '../applications/applications';
import { announceStep } from '../applications/steps';
import { toRadiologist, withdrawalNotice } from '../offers/notices';
import {
  addOffer,
  endLiveOffers,
  lockOffer,
  requireLive,
  supersedeOffers,
  type OfferRow,
} from '../offers/offers';
import { offers } from '../offers/tables';
import type { FacilityMember } from '../platform/actor';
import { after, endOfDayIn, todayIn } from '../platform/clock';
import type { Context } from '../platform/context';
import { only } from '../platform/database';
import { notify } from '../platform/notify';
import { changedMeanwhile, refused, requireValid } from '../platform/problems';
import { requireOpen } from '../postings/postingLife';
import type { PostingRow } from '../postings/readPosting';
import { hasFreeReplacement } from '../postings/replacements';
import { holdsVerifiedPacket } from '../verification/packets';
import { requireFreeDays } from './requireFreeDays';

const maxOffersPerApplication = 50;

type Addressee = Pick<OfferRow, 'applicationId' | 'radiologistId' | 'sentBy' | 'isRevision'>;

async function requireOfferable(ctx: Context, to: Addressee, posting: PostingRow): Promise<void> {
  requireOpen(ctx, posting);
  if (!(await holdsVerifiedPacket(ctx, to.radiologistId))) {
    throw refused(
      "This radiologist's packet is no longer verified, so they cannot be sent an offer.",
    );
  }
  const sent = await ctx.db.$count(offers, eq(offers.applicationId, to.applicationId));
  if (sent >= maxOffersPerApplication)
    throw refused(`One applicant can be sent at most ${maxOffersPerApplication} offers.`);
}

function requireShownFees(pay: OfferedPay, isFreeReplacement: boolean): void {
  for (const { rateKind, rateCents, rateUnit } of ratesOf(pay)) {
    const feeCents = offerFeeCents(rateCents, isFreeReplacement);
    if (offeredFeeOf(pay, rateKind) === feeCents) continue;
    throw changedMeanwhile(
      `The fee is not the one shown. Check it and send again. ${formatFeeLine(feeCents, rateUnit, rateKind)}.`,
    );
  }
}

async function issueOffer(
  ctx: Context,
  to: Addressee,
  { application, posting }: { application: ApplicationRow; posting: PostingRow },
  input: NewOffer,
): Promise<OfferRow> {
  await requireOfferable(ctx, to, posting);
  const today = todayIn(ctx.clock, posting.timeZone);
  requireValid(startErrors(input.startOn, today));
  const ownHires = await readHires(ctx, posting.id, to.radiologistId);
  const work = offeredWork(posting, slotsWanted(posting, application, ownHires, today), input);
  requireValid(offerErrors({ ...work, shiftHours: posting.shiftHours }, posting.type, today));
  requireValid(offeredRateErrors(posting, work));
  requireFreeDays(offerProblem(posting, work, ownHires, today));
  const isFreeReplacement = await hasFreeReplacement(ctx, posting);
  const { feeCents } = input;
  requireShownFees({ ...work, feeCents }, isFreeReplacement);
  const undercut = ratesBelowPosted(posting, work).map(({ rateKind }) => rateOf(posting, rateKind));
  requireValid(
    errorIn(
      'confirmLowerRate',
      undercut.length > 0 &&
        !input.confirmLowerRate &&
        `This is below the posted ${formatList(undercut.map(formatNamedRate))}. Confirm that you mean it.`,
    ),
  );

  const sentAt = ctx.clock.now();
  const inAWeek = after(sentAt, { days: daysToAnswer });
  const endOfStartDay = endOfDayIn(work.startOn, posting.timeZone);
  const offer = await addOffer(ctx, {
    ...work,
    ...to,
    postingId: posting.id,
    facilityId: posting.facilityId,
    feeCents,
    isFreeReplacement,
    terms: input.terms,
    sentAt,
    expiresAt: endOfStartDay < inAWeek ? endOfStartDay : inAWeek,
  });
  await announceStep(
    ctx,
    to.applicationId,
    to.isRevision ? 'offerRevised' : 'offerSent',
    to.sentBy,
  );
  const sentences = [
    `${posting.title}, at ${formatPay({ ...offer, modalities: posting.modalities })}.`,
    formatRateDifference(offer, posting),
    'You keep all of it.',
  ];
  const title = `${to.isRevision ? 'Revised offer' : 'Offer'} from ${posting.facilityName}`;
  await notify(ctx, toRadiologist(offer, title, sentences.filter(Boolean).join(' ')));
  return offer;
}

export async function sendOffer(
  ctx: Context,
  member: FacilityMember,
  applicationId: string,
  input: NewOffer,
): Promise<OfferRow> {
  await requireGoodStanding(ctx, member.facilityId);
  const { application, posting } = await lockApplication(ctx, member, applicationId);
  requireAllowed(application, 'offer');
  await moveApplications(ctx, [applicationId], 'offer');
  const { radiologistId } = application;
  const to = { applicationId, radiologistId, sentBy: member.userId, isRevision: false };
  return issueOffer(ctx, to, { application, posting }, input);
}

/** The new offer has a new id, so nobody can accept terms that they did not see. */
export async function reviseOffer(
  ctx: Context,
  member: FacilityMember,
  offerId: string,
  input: NewOffer,
): Promise<OfferRow> {
  await requireGoodStanding(ctx, member.facilityId);
  const { offer } = await lockOffer(ctx, member, offerId);
  requireLive(ctx, offer);
  await supersedeOffers(ctx, eq(offers.id, offerId));
  const { applicationId, radiologistId } = offer;
  const to = { applicationId, radiologistId, sentBy: member.userId, isRevision: true };
  return issueOffer(ctx, to, await lockApplication(ctx, member, applicationId), input);
}

export async function withdrawOffer(
  ctx: Context,
  member: FacilityMember,
  offerId: string,
): Promise<OfferRow> {
  const { offer, posting } = await lockOffer(ctx, member, offerId);
  requireLive(ctx, offer);
  await notify(ctx, withdrawalNotice(offer, posting));
  return only(await endLiveOffers(ctx, { ids: [offerId] }, 'withdraw', member.userId));
}
