import { eq } from 'drizzle-orm';
import { formatMoney } from '@/helpers/format/money';
import { claimTransitions, whyNotCovered } from '@/helpers/rules/guarantee';
import { allows } from '@/helpers/rules/transitions';
import type { Claim, Settlement } from '@/types/guarantee';
import { readFacility, requireGoodStanding } from '../../accounts/facilities';
import { lockAgreement, type LockedAgreement } from '../../agreements/agreements';
import { endPlacement, openForReplacement } from '../../agreements/endPlacement';
import { alignOfferFees } from '../../offers/freeOffers';
import type { Context } from '../../platform/context';
import { notify } from '../../platform/notify';
import { changedMeanwhile, refused } from '../../platform/problems';
import { giveUpReplacement, grantReplacement } from '../../postings/replacements';
import { lockJob } from '../../postings/sameJob';
import { creditPlacement } from '../placementInvoice';
import { firstCharged, readFeeStanding } from './placementFees';
import { readClaim, type ClaimRow } from './readClaims';
import { guaranteeClaims } from './tables';

type Changes = Partial<typeof guaranteeClaims.$inferInsert>;

function tellFacility(ctx: Context, claim: ClaimRow, outcome: string, body: string): Promise<void> {
  return notify(ctx, {
    to: { facilityId: claim.facilityId },
    topic: 'account',
    title: `Your claim is ${outcome}: ${claim.placement.title}`,
    body,
    opens: ['Guarantee', { id: claim.agreementId }],
  });
}

async function replace(ctx: Context, claim: ClaimRow, leaver: LockedAgreement): Promise<Changes> {
  await requireGoodStanding(ctx, claim.facilityId);
  if ((await readFacility(ctx, claim.facilityId)).closedAt)
    throw refused(
      'This facility has deleted its account, so its claim can only be credited or refused.',
    );
  const posting = await openForReplacement(ctx, leaver);
  const replacementId = await grantReplacement(ctx, posting);
  await alignOfferFees(ctx, posting);
  await tellFacility(
    ctx,
    claim,
    'settled',
    `${posting.title} is open. The next placement on it, or on a repost or duplicate, carries a fee of ${formatMoney(0)}.`,
  );
  return { replacementId, wantsCredit: false };
}

/** The credit sends its own notice. */
async function credit(ctx: Context, claim: ClaimRow, leaver: LockedAgreement): Promise<Changes> {
  const { replacementId, replacement, facilityId } = claim;
  if (replacementId && replacement) {
    if (!(await giveUpReplacement(ctx, replacement.postingId, replacementId)))
      throw changedMeanwhile('The free replacement has been used, so it cannot become a credit.');
    await alignOfferFees(ctx, { id: replacement.postingId, facilityId });
  }
  await creditPlacement(ctx, (await firstCharged(ctx, leaver.agreement)).id);
  return {};
}

async function grant(ctx: Context, claim: ClaimRow, remedy: typeof credit): Promise<Changes> {
  const key = { id: claim.agreementId, postingId: claim.postingId };
  const leaver = await lockAgreement(ctx, key);
  // It may have been cancelled since the claim was opened.
  const lapsed =
    claim.status === 'open' && whyNotCovered(leaver.agreement, await readFeeStanding(ctx, key.id));
  if (lapsed) throw changedMeanwhile(lapsed);
  const changes = await remedy(ctx, claim, leaver);
  await endPlacement(ctx, await lockAgreement(ctx, key), claim.lastDayOn);
  return changes;
}

async function refuse(ctx: Context, claim: ClaimRow, refusalReason = ''): Promise<Changes> {
  await tellFacility(ctx, claim, 'refused', `The reason: ${refusalReason}`);
  return { refusalReason };
}

/** Its job's postings guard a claim. */
export async function lockClaim(ctx: Context, id: string): Promise<ClaimRow> {
  await lockJob(ctx, (await readClaim(ctx, id)).postingId);
  return readClaim(ctx, id);
}

export async function settleClaim(
  ctx: Context,
  id: string,
  { status, reason }: Settlement,
): Promise<Claim> {
  const claim = await lockClaim(ctx, id);
  if (!allows(claimTransitions[status], claim.status))
    throw changedMeanwhile('This claim has already been settled.');
  const changes =
    status === 'refused'
      ? await refuse(ctx, claim, reason)
      : await grant(ctx, claim, status === 'replaced' ? replace : credit);
  await ctx.db
    .update(guaranteeClaims)
    .set({ ...changes, status })
    .where(eq(guaranteeClaims.id, id));
  return readClaim(ctx, id);
}
