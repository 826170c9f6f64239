import { eq } from 'drizzle-orm';
import { lastDayProblem } from '@/helpers/rules/guarantee';
import type { Claim, NewClaim } from '@/types/guarantee';
import type { FacilityMember } from '../../platform/actor';
import { todayIn } from '../../platform/clock';
import type { Context } from '../../platform/context';
import { changedMeanwhile, refused } from '../../platform/problems';
import { readClaim, readGuarantee } from './readClaims';
import { guaranteeClaims } from './tables';

export function requireFeeToCredit({ feeCents }: Claim['placement']): void {
  if (feeCents === 0) throw refused('This placement was free, so it has no fee to credit.');
}

export async function openClaim(
  ctx: Context,
  member: FacilityMember,
  agreementId: string,
  input: NewClaim,
): Promise<Claim> {
  const guarantee = await readGuarantee(ctx, member, agreementId);
  const { placement, acceptedOn, whyNotCovered, timeZone } = guarantee;
  if (whyNotCovered) throw refused(whyNotCovered);
  if (input.wantsCredit) requireFeeToCredit(placement);
  const today = todayIn(ctx.clock, timeZone);
  const { lastDayOn = today } = input;
  const message = lastDayProblem(lastDayOn, { acceptedOn, startOn: placement.startOn }, today);
  if (message) throw refused(message, [{ field: 'lastDayOn', message }]);

  const [opened] = await ctx.db
    .insert(guaranteeClaims)
    .values({ ...input, agreementId, lastDayOn, status: 'open', openedAt: ctx.clock.now() })
    .onConflictDoNothing()
    .returning();
  if (!opened) throw changedMeanwhile('This placement already has a claim.');
  return readClaim(ctx, opened.id);
}

/** Only a wish, which puts the claim before the operator again. */
export async function askForCredit(
  ctx: Context,
  member: FacilityMember,
  id: string,
): Promise<Claim> {
  const { status, replacement, placement } = await readClaim(ctx, id, member);
  requireFeeToCredit(placement);
  if (status === 'refunded') throw changedMeanwhile('This fee has already been credited.');
  if (replacement?.status === 'used')
    throw changedMeanwhile('The free replacement has been used, so it cannot become a credit.');
  await ctx.db.update(guaranteeClaims).set({ wantsCredit: true }).where(eq(guaranteeClaims.id, id));
  return readClaim(ctx, id);
}
