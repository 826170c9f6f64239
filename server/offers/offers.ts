import { and, eq, inArray, lte, type SQL } from 'drizzle-orm';
import { offerTransitions, type OfferAction } from '@/helpers/rules/hiringStates';
import type { Instant } from '@/types/fields';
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
  const isIt = and(eq(offers.id, id), isSeenBy(offers, party));
  const { row, posting } = await readLocked(ctx, async () =>
    found(await ctx.db.select().from(offers).where(isIt), 'offer'),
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

type OfferFilter =
  | { ids: string[] }
  | { applicationId: string }
  | { radiologistId: string }
  | { postingId: string; onlyFree?: boolean; dueBy?: Instant };

function picks(which: OfferFilter): SQL | undefined {
  if ('ids' in which) return inArray(offers.id, which.ids);
  if ('applicationId' in which) return eq(offers.applicationId, which.applicationId);
  if ('radiologistId' in which) return eq(offers.radiologistId, which.radiologistId);
  return and(
    eq(offers.postingId, which.postingId),
    which.onlyFree ? eq(offers.isFreeReplacement, true) : undefined,
    which.dueBy ? lte(offers.expiresAt, which.dueBy) : undefined,
  );
}

function moveOffers(
  ctx: Context,
  which: SQL | undefined,
  action: OfferAction,
  declineReason: string | null = null,
): Promise<OfferRow[]> {
  const { from, to } = offerTransitions[action];
  return ctx.db
    .update(offers)
    .set({ status: to, declineReason })
    .where(and(which, inArray(offers.status, from)))
    .returning();
}

/** For offers that a revision is about to replace, so their applications stay as they are. */
export function supersedeOffers(ctx: Context, which: SQL | undefined): Promise<OfferRow[]> {
  return moveOffers(ctx, which, 'withdraw');
}

export async function addOffer(
  ctx: Context,
  offer: Omit<typeof offers.$inferInsert, 'status'>,
): Promise<OfferRow> {
  return only(
    await ctx.db
      .insert(offers)
      .values({ ...offer, status: 'sent' })
      .returning(),
  );
}

/** Ends live offers, moves their applications on and announces the step for each. */
export async function endLiveOffers(
  ctx: Context,
  which: OfferFilter,
  action: OfferAction,
  actorId: string | null = null,
  declineReason: string | null = null,
): Promise<OfferRow[]> {
  const ended = await moveOffers(ctx, picks(which), action, declineReason);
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
  const { id, radiologistId } = offer;
  return only(await endLiveOffers(ctx, { ids: [id] }, answer, radiologistId, declineReason));
}

export function readLiveOffers(ctx: Context, postingId: string): Promise<OfferRow[]> {
  return ctx.db
    .select()
    .from(offers)
    .where(and(eq(offers.postingId, postingId), eq(offers.status, 'sent')));
}

export async function eraseDeclineReasonsOf(ctx: Context, userId: string): Promise<void> {
  await ctx.db.update(offers).set({ declineReason: null }).where(eq(offers.radiologistId, userId));
}
