import { and, eq, inArray } from 'drizzle-orm';
import { leftoverDays } from '@/helpers/rules/offerDays';
import { requireGoodStanding } from '../accounts/facilities';
import { agreements } from '../agreements/tables';
import { lockOffer, noteLeftoverPosting } from '../offers/offers';
import type { FacilityMember } from '../platform/actor';
import { todayIn } from '../platform/clock';
import type { Context } from '../platform/context';
import { changedMeanwhile, refused } from '../platform/problems';
import type { PostingRow } from '../postings/readPosting';
import { duplicatePosting } from '../postings/savePosting';

export async function postLeftoverDays(
  ctx: Context,
  member: FacilityMember,
  offerId: string,
): Promise<PostingRow> {
  await requireGoodStanding(ctx, member.facilityId);
  const { offer, posting } = await lockOffer(ctx, member, offerId);
  if (offer.leftoverPostingId) throw changedMeanwhile('Those days have already been posted.');
  const stands = and(
    eq(agreements.offerId, offerId),
    inArray(agreements.status, ['awaitingSignatures', 'signed']),
  );
  if ((await ctx.db.$count(agreements, stands)) === 0)
    throw refused('Only an offer that was accepted, and still stands, leaves days over.');
  const dates = leftoverDays(posting, offer, todayIn(ctx.clock, posting.timeZone));
  if (!dates) throw refused('This offer leaves none of the posted days open.');

  const copy = await duplicatePosting(ctx, posting, { ...dates, openings: 1 });
  await noteLeftoverPosting(ctx, offerId, copy.id);
  return copy;
}
