import { and, eq, lte, type SQL } from 'drizzle-orm';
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
import { asRow, statement, type Given } from '../platform/statement';
import type { PostingRow } from '../postings/readPosting';
import { offers } from './tables';

export type OfferRow = typeof offers.$inferSelect;

const selectOwn = statement((db, given: Given<Party & { id: string }>) =>
  db
    .select()
    .from(offers)
    .where(and(eq(offers.id, given.id), isSeenBy(offers, given))),
);

/** Locks the posting, then reads the caller's offer as it stands under that lock. */
export async function lockOffer(
  ctx: Context,
  party: Party,
  id: string,
): Promise<{ offer: OfferRow; posting: PostingRow }> {
  const { row, posting } = await readLocked(ctx, async () =>
    found(await selectOwn(ctx, { ...party, id }), 'offer'),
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
  | { id: string }
  | { applicationId: string }
  | { radiologistId: string }
  | { postingId: string; onlyFree?: boolean; dueBy?: Instant };

function picks(which: Given<OfferFilter>): SQL | undefined {
  if ('id' in which) return eq(offers.id, which.id);
  if ('applicationId' in which) return eq(offers.applicationId, which.applicationId);
  if ('radiologistId' in which) return eq(offers.radiologistId, which.radiologistId);
  return and(
    eq(offers.postingId, which.postingId),
    which.onlyFree ? eq(offers.isFreeReplacement, true) : undefined,
    which.dueBy && lte(offers.expiresAt, which.dueBy),
  );
}

/** Written out, so that a plan made for any values can still use the indexes of live offers. */
const isLive = eq(offers.status, 'sent').inlineParams();

type Ending = Pick<OfferRow, 'status' | 'declineReason'>;

const endOffers = statement((db, given: Given<OfferFilter & Ending>) =>
  db
    .update(offers)
    .set(asRow<Ending>({ status: given.status, declineReason: given.declineReason }))
    .where(and(picks(given), isLive))
    .returning(),
);

/** Ends live offers, moves their applications on and announces the step for each. */
export async function endLiveOffers(
  ctx: Context,
  which: OfferFilter,
  action: OfferAction,
  actorId: string | null = null,
  declineReason: string | null = null,
): Promise<OfferRow[]> {
  const status = offerTransitions[action].to;
  const ended = await endOffers(ctx, { ...which, status, declineReason });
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
  return only(await endLiveOffers(ctx, { id }, answer, radiologistId, declineReason));
}
