import { and, eq, type SQL } from 'drizzle-orm';
import { offerTransitions, type OfferAction } from '@/helpers/rules/hiringStates';
import { allows } from '@/helpers/rules/transitions';
import { moveApplications } from '../applications/applications';
import type { Party } from '../platform/actor';
import type { Context } from '../platform/context';
import { only } from '../platform/database';
import { involves } from '../platform/ownership';
import { changedMeanwhile, found } from '../platform/problems';
import { lockPosting, type PostingRow } from '../postings/readPosting';
import { offers } from './tables';

export type OfferRow = typeof offers.$inferSelect;

/** Locks the posting, then reads the caller's offer as it stands under that lock. */
export async function lockOffer(
  ctx: Context,
  party: Party,
  id: string,
): Promise<{ offer: OfferRow; posting: PostingRow }> {
  const read = async (): Promise<OfferRow> =>
    found(
      await ctx.db
        .select()
        .from(offers)
        .where(and(eq(offers.id, id), involves(offers, party))),
      'offer',
    );
  const posting = await lockPosting(ctx, (await read()).postingId);
  return { offer: await read(), posting };
}

/** Records the radiologist's answer on the offer and on its application. */
export async function answerOffer(
  ctx: Context,
  offer: OfferRow,
  answer: 'accept' | 'decline',
  declineReason: string | null = null,
): Promise<OfferRow> {
  const transition = offerTransitions[answer];
  const status =
    offer.status === 'sent' && offer.expiresAt <= ctx.clock.now() ? 'expired' : offer.status;
  if (!allows(transition, status)) {
    throw changedMeanwhile(
      status === 'expired' ? 'This offer has expired.' : `This offer was already ${status}.`,
    );
  }
  await moveApplications(ctx, [offer.applicationId], answer);
  return only(
    await ctx.db
      .update(offers)
      .set({ status: transition.to, declineReason })
      .where(eq(offers.id, offer.id))
      .returning(),
  );
}

/** Ends live offers without an answer. Their applications wait for the facility again. */
export async function endLiveOffers(
  ctx: Context,
  which: SQL | undefined,
  action: Extract<OfferAction, 'expire' | 'withdraw'>,
): Promise<OfferRow[]> {
  const ended = await ctx.db
    .update(offers)
    .set({ status: offerTransitions[action].to })
    .where(and(which, eq(offers.status, 'sent')))
    .returning();
  if (ended.length > 0)
    await moveApplications(
      ctx,
      ended.map((offer) => offer.applicationId),
      'loseOffer',
    );
  return ended;
}
