import { formatFeeLine } from '@/helpers/format/feeLine';
import { formatRate } from '@/helpers/format/money';
import type { PricedWork } from '@/helpers/rules/estimate';
import { feeLineCents } from '@/helpers/rules/fees';
import { offerErrors, scheduleFrom } from '@/helpers/rules/offers';
import { errorIn } from '@/helpers/rules/workErrors';
import type { NewOffer } from '@/types/offers';
import { lockApplication, moveApplications } from '../applications/applications';
import { announceStep } from '../applications/steps';
import type { OfferRow } from '../offers/offers';
import { offers } from '../offers/tables';
import type { FacilityMember } from '../platform/actor';
import { after, endOfDayIn, todayIn } from '../platform/clock';
import type { Context } from '../platform/context';
import { only } from '../platform/database';
import { notify } from '../platform/notify';
import { changedMeanwhile, refused, requireValid } from '../platform/problems';
import { requireOpen } from '../postings/postingLife';
import type { PostingRow } from '../postings/readPosting';
import { holdsVerifiedPacket } from '../verification/packets';

const daysToAnswer = 7;

function offeredWork(posting: PostingRow, input: NewOffer): PricedWork {
  const {
    rateCents,
    startOn,
    endOn,
    weekdays = null,
    days = null,
    expectedQuantity = null,
  } = input;
  const schedule =
    endOn === undefined ? scheduleFrom(posting, startOn) : { startOn, endOn, weekdays, days };
  return { ...schedule, rateCents, rateUnit: posting.rateUnit, expectedQuantity };
}

export async function sendOffer(
  ctx: Context,
  member: FacilityMember,
  applicationId: string,
  input: NewOffer,
): Promise<OfferRow> {
  const { application, posting } = await lockApplication(ctx, member, applicationId);
  requireOpen(ctx, posting);
  if (!(await holdsVerifiedPacket(ctx, application.radiologistId))) {
    throw refused(
      "This radiologist's packet is no longer verified, so they cannot be sent an offer.",
    );
  }
  const work = offeredWork(posting, input);
  requireValid(offerErrors(work, posting.type, todayIn(ctx.clock, posting.timeZone)));
  const feeCents = feeLineCents(work.rateCents);
  if (input.feeCents !== feeCents) {
    throw changedMeanwhile(
      `The fee is not the one shown. Check it and send again. ${formatFeeLine(feeCents, work.rateUnit)}.`,
    );
  }
  requireValid(
    errorIn(
      'confirmLowerRate',
      work.rateCents < posting.rateCents &&
        !input.confirmLowerRate &&
        `This is below the posted ${formatRate(posting.rateCents, posting.rateUnit)}. Confirm that you mean it.`,
    ),
  );

  await moveApplications(ctx, [application.id], 'offer');
  const sentAt = ctx.clock.now();
  const inAWeek = after(sentAt, { days: daysToAnswer });
  const endOfStartDay = endOfDayIn(work.startOn, posting.timeZone);
  const offer = only(
    await ctx.db
      .insert(offers)
      .values({
        ...work,
        applicationId,
        postingId: posting.id,
        facilityId: posting.facilityId,
        radiologistId: application.radiologistId,
        sentBy: member.userId,
        feeCents,
        terms: input.terms,
        status: 'sent',
        sentAt,
        expiresAt: endOfStartDay < inAWeek ? endOfStartDay : inAWeek,
      })
      .returning(),
  );
  await announceStep(ctx, applicationId, 'offerSent', member.userId);
  await notify(ctx, {
    to: { userId: offer.radiologistId },
    topic: 'offers',
    title: `Offer from ${posting.facilityName}`,
    body: `${posting.title}, at ${formatRate(offer.rateCents, offer.rateUnit)}. You keep all of it.`,
    opens: ['Application', { id: applicationId }],
  });
  return offer;
}
