import { eq } from 'drizzle-orm';
import { eraseUser, shutOutUser } from '../accounts/eraseUser';
import { accountDeleted } from '../accounts/events';
import { markFacilityClosed, setBillingEmail } from '../accounts/facilities';
import { lockSessions } from '../accounts/sessions';
import { handOverBilling, lockTeam } from '../accounts/team';
import { lockUser } from '../accounts/users';
import { agreements } from '../agreements/tables';
import type { Actor } from '../platform/actor';
import { audit } from '../platform/audit';
import type { Context } from '../platform/context';
import { announce } from '../platform/events';
import { closeUnattendedPostings } from './moderate';

/** The billing contact stays only where there can be invoices to send. */
async function closeFacility(ctx: Context, facilityId: string): Promise<void> {
  await closeUnattendedPostings(ctx, facilityId);
  const hasHired = (await ctx.db.$count(agreements, eq(agreements.facilityId, facilityId))) > 0;
  await markFacilityClosed(ctx, facilityId);
  if (!hasHired) await setBillingEmail(ctx, facilityId, '');
}

export async function deleteAccount(ctx: Context, actor: Actor): Promise<void> {
  await lockSessions(ctx, actor.userId);
  const team = actor.facilityId && (await lockTeam(ctx, actor.facilityId));
  const user = await lockUser(ctx, actor.userId);
  // Another device may have signed in while the locks above were awaited.
  await shutOutUser(ctx, user.id);
  const { id: userId, role, facilityId } = user;
  const wasLastMember =
    facilityId !== null && !(team && team.members.some(({ id }) => id !== userId));

  if (wasLastMember) await closeFacility(ctx, facilityId);
  await announce(ctx, accountDeleted, { userId, role, facilityId, wasLastMember });
  if (facilityId && team) await handOverBilling(ctx, facilityId, team, userId);
  await eraseUser(ctx, user);
  await audit(ctx, { actorId: userId, action: 'deleted account', subjectId: userId });
}
