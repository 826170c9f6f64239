import { and, eq, type SQL } from 'drizzle-orm';
import { offerTransitions, type OfferAction } from '@/helpers/rules/hiringStates';
import type { HiringStep } from '@/types/hiringSteps';
import { moveApplications } from '../applications/applications';
import { readLocked } from '../applications/hiringLock';
import { announceStep } from '../applications/steps';
import { isSeenBy } from '../applications/visibility';
import type { Party } from '../platform/actor';
import type { Context } from '../platform/context';
import { only } from '../platform/database';
import { changedMeanwhile, found } from '../platform/problems';
import type { PostingRow } from '../postings/readPosting';
import { offers } from './tables';

export type OfferRow = typeof offers.$inferSelect;

/** Locks the posting, then reads the caller's offer as it stands under that lock. */
export async function lockOffer(
  ctx: Context,
  party: Party,
  id: string,
): Promise<{ offer: OfferRow; posting: PostingRow }> {
  const { row, posting } = await readLocked(ctx, async () =>
    found(
      await ctx.db
        .select()
        .from(offers)
        .where(and(eq(offers.id, id), isSeenBy(offers, party))),
      'offer',
    ),
  );
  return { offer: row, posting };
}

/** An offer is over at its expiry, even before the sweep has marked it so. */
export function requireLive(ctx: Context, { status, expiresAt }: OfferRow): void {
  if (status === 'expired' || (status === 'sent' && expiresAt <= ctx.clock.now()))
    throw changedMeanwhile('This offer has expired.');
  if (status === 'withdrawn') throw changedMeanwhile('This offer has been withdrawn or revised.');
  if (status !== 'sent') throw changedMeanwhile(`This offer was already ${status}.`);
}

const steps: Record<OfferAction, HiringStep> = {
  accept: 'offerAccepted',
  decline: 'offerDeclined',
  expire: 'offerExpired',
  withdraw: 'offerWithdrawn',
};

/** Ends live offers, moves their applications on and announces the step for each. */
export async function endLiveOffers(
  ctx: Context,
  which: SQL | undefined,
  action: OfferAction,
  actorId: string | null = null,
  declineReason: string | null = null,
): Promise<OfferRow[]> {
  const ended = await ctx.db
    .update(offers)
    .set({ status: offerTransitions[action].to, declineReason })
    .where(and(which, eq(offers.status, 'sent')))
    .returning();
  if (ended.length === 0) return ended;
  const ids = ended.map((offer) => offer.applicationId);
  const isAnswer = action === 'accept' || action === 'decline';
  await moveApplications(ctx, ids, isAnswer ? action : 'loseOffer');
  for (const id of ids) await announceStep(ctx, id, steps[action], actorId);
  return ended;
}

/** Records the radiologist's answer on the offer and on its application. */
export async function answerOffer(
  ctx: Context,
  offer: OfferRow,
  answer: 'accept' | 'decline',
  declineReason: string | null = null,
): Promise<OfferRow> {
  requireLive(ctx, offer);
  const isThis = eq(offers.id, offer.id);
  return only(await endLiveOffers(ctx, isThis, answer, offer.radiologistId, declineReason));
}
