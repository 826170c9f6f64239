import { eq } from 'drizzle-orm';
import { lastDayProblem } from '@/helpers/rules/guarantee';
import type { Claim, NewClaim } from '@/types/guarantee';
import { listOperators } from '../../accounts/users';
import type { FacilityMember } from '../../platform/actor';
import { todayIn } from '../../platform/clock';
import type { Context } from '../../platform/context';
import { notify, type Notice } from '../../platform/notify';
import { changedMeanwhile, refused } from '../../platform/problems';
import { readClaim, readGuarantee } from './readClaims';
import { guaranteeClaims } from './tables';

/** The reason stays out of the mail, since it is about a person. */
async function tellOperators(ctx: Context, id: string, title: string): Promise<Claim> {
  const claim = await readClaim(ctx, id);
  const { facilityName, title: job } = claim.placement;
  await notify(
    ctx,
    ...(await listOperators(ctx)).map((to): Notice => ({
      to,
      topic: 'account',
      title: `${title}: ${job}`,
      body: `${facilityName} asks for ${claim.wantsCredit ? 'a credit' : 'a free replacement'}.`,
      opens: ['Claims'],
    })),
  );
  return claim;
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
  return tellOperators(ctx, opened.id, 'New guarantee claim');
}

/** Only a wish, which puts the claim before the operator again. */
export async function askForCredit(
  ctx: Context,
  member: FacilityMember,
  id: string,
): Promise<Claim> {
  const claim = await readClaim(ctx, id, member);
  const { status, replacement } = claim;
  if (status === 'refused') throw changedMeanwhile('This claim was refused.');
  if (status === 'refunded') throw changedMeanwhile('This fee has already been credited.');
  if (replacement?.status === 'used')
    throw changedMeanwhile('The free replacement has been used, so it cannot become a credit.');
  if (claim.wantsCredit) return claim;
  await ctx.db.update(guaranteeClaims).set({ wantsCredit: true }).where(eq(guaranteeClaims.id, id));
  return tellOperators(ctx, id, 'A guarantee claim has changed');
}
