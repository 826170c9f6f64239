import { eq } from 'drizzle-orm';
import { formatMoney } from '@/helpers/format/money';
import { claimTransitions } from '@/helpers/rules/guarantee';
import { allows } from '@/helpers/rules/transitions';
import type { Claim, Settlement } from '@/types/guarantee';
import { requireGoodStanding } from '../../accounts/facilities';
import { lockAgreement } from '../../agreements/agreements';
import { releasePlace } from '../../agreements/releasePlace';
import { alignOfferFees } from '../../offers/freeOffers';
import type { Context } from '../../platform/context';
import { notify } from '../../platform/notify';
import { changedMeanwhile } from '../../platform/problems';
import { lockPosting, type PostingRow } from '../../postings/readPosting';
import { giveUpReplacement, grantReplacement } from '../../postings/replacements';
import { creditPlacement } from '../placementInvoice';
import { requireFeeToCredit } from './openClaim';
import { readClaim, type ClaimRow } from './readClaims';
import { guaranteeClaims } from './tables';

type Changes = Partial<typeof guaranteeClaims.$inferInsert>;

async function replace(ctx: Context, claim: ClaimRow): Promise<Changes> {
  const { posting } = await releasePlace(
    ctx,
    await lockAgreement(ctx, { id: claim.agreementId, postingId: claim.postingId }),
  );
  const replacementId = await grantReplacement(ctx, posting);
  await alignOfferFees(ctx, posting);
  await notify(ctx, {
    to: { facilityId: claim.facilityId },
    topic: 'account',
    title: `Your claim is settled: ${posting.title}`,
    body: `The posting is open again, and its next placement carries a fee of ${formatMoney(0)}.`,
    opens: ['Guarantee', { id: claim.agreementId }],
  });
  return { replacementId, wantsCredit: false };
}

/** The credit sends its own notice. */
async function credit(ctx: Context, claim: ClaimRow, posting: PostingRow): Promise<Changes> {
  if (claim.replacementId) {
    requireFeeToCredit(claim.placement);
    if (!(await giveUpReplacement(ctx, posting.id, claim.replacementId))) {
      throw changedMeanwhile(
        claim.replacement?.status === 'used'
          ? 'The free replacement has been used, so it cannot become a credit.'
          : 'The job was reposted just now. Try again.',
      );
    }
    await alignOfferFees(ctx, posting);
  }
  return creditPlacement(ctx, claim.agreementId);
}

export async function lockClaim(
  ctx: Context,
  id: string,
): Promise<{ claim: ClaimRow; posting: PostingRow }> {
  const { postingId, replacement } = await readClaim(ctx, id);
  const posting = await lockPosting(ctx, replacement?.postingId ?? postingId);
  // A replacement can move between postings, so their locks alone would let two operators in.
  await ctx.db.select().from(guaranteeClaims).where(eq(guaranteeClaims.id, id)).for('update');
  return { claim: await readClaim(ctx, id), posting };
}

export async function settleClaim(ctx: Context, id: string, status: Settlement): Promise<Claim> {
  const { claim, posting } = await lockClaim(ctx, id);
  if (status === 'replaced') await requireGoodStanding(ctx, claim.facilityId);
  if (!allows(claimTransitions[status], claim.status))
    throw changedMeanwhile('This claim has already been settled.');

  const changes = await (status === 'replaced' ? replace : credit)(ctx, claim, posting);
  await ctx.db
    .update(guaranteeClaims)
    .set({ ...changes, status })
    .where(eq(guaranteeClaims.id, id));
  return readClaim(ctx, id);
}
