import { eq } from 'drizzle-orm';
import type { User } from '@/types/accounts';
import { eraseUser } from '../accounts/eraseUser';
import { accountDeleted } from '../accounts/events';
import { markFacilityClosed, readFacility, setBillingEmail } from '../accounts/facilities';
import { lockSessions } from '../accounts/sessions';
import { lockTeam } from '../accounts/team';
import { lockUser } from '../accounts/users';
import { agreements } from '../agreements/tables';
import type { Actor } from '../platform/actor';
import { audit } from '../platform/audit';
import type { Context } from '../platform/context';
import { announce } from '../platform/events';
import { notify } from '../platform/notify';
import { closeUnattendedPostings } from './moderate';

/** The billing contact stays only where there can be invoices to send. */
async function closeFacility(ctx: Context, facilityId: string): Promise<void> {
  await closeUnattendedPostings(ctx, facilityId);
  const hasHired = (await ctx.db.$count(agreements, eq(agreements.facilityId, facilityId))) > 0;
  await markFacilityClosed(ctx, facilityId);
  if (!hasHired) await setBillingEmail(ctx, facilityId, '');
}

async function handOverBilling(
  ctx: Context,
  facilityId: string,
  leaver: User,
  successorEmail: string,
): Promise<void> {
  const { name, billingEmail } = await readFacility(ctx, facilityId);
  if (billingEmail !== leaver.email) return;
  await setBillingEmail(ctx, facilityId, successorEmail);
  await notify(ctx, {
    to: { facilityId },
    topic: 'account',
    title: `New billing contact for ${name}`,
    body: `Your billing contact deleted their account, so invoices now go to ${successorEmail}.`,
    opens: ['Profile'],
  });
}

export async function deleteAccount(ctx: Context, actor: Actor): Promise<void> {
  await lockSessions(ctx, actor.userId);
  const team = actor.facilityId && (await lockTeam(ctx, actor.facilityId));
  const user = await lockUser(ctx, actor.userId);
  const { id: userId, role, facilityId } = user;
  const successor = team ? team.members.find(({ id }) => id !== userId) : undefined;
  const wasLastMember = facilityId !== null && !successor;

  if (wasLastMember) await closeFacility(ctx, facilityId);
  await announce(ctx, accountDeleted, { userId, role, facilityId, wasLastMember });
  if (facilityId && successor) await handOverBilling(ctx, facilityId, user, successor.email);
  await eraseUser(ctx, user);
  await audit(ctx, { actorId: userId, action: 'deleted account', subjectId: userId });
}
