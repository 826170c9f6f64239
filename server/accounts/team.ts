import { and, eq, gt } from 'drizzle-orm';
import type { Team } from '@/types/team';
import type { FacilityMember } from '../platform/actor';
import type { Context } from '../platform/context';
import { lockName } from '../platform/lockName';
import { notify, refreshScreens } from '../platform/notify';
import { found, refused } from '../platform/problems';
import { readFacility, setBillingEmail } from './facilities';
import { endAllSessions } from './sessions';
import { invitations, users } from './tables';

export async function readTeam(ctx: Context, facilityId: string): Promise<Team> {
  return {
    members: await ctx.db
      .select()
      .from(users)
      .where(eq(users.facilityId, facilityId))
      .orderBy(users.createdAt, users.email),
    invitations: await ctx.db
      .select()
      .from(invitations)
      .where(
        and(eq(invitations.facilityId, facilityId), gt(invitations.expiresAt, ctx.clock.now())),
      )
      .orderBy(invitations.email),
  };
}

/**
 * Makes changes to a team take turns. It is not the facility's row that is locked,
 * because hiring takes that after a posting's, and closing a facility would take it before.
 */
export async function lockTeam(ctx: Context, facilityId: string): Promise<Team> {
  await lockName(ctx, `team ${facilityId}`);
  return readTeam(ctx, facilityId);
}

/** Of two members who remove each other at once, the second is no longer one. */
export async function lockOwnTeam(ctx: Context, actor: FacilityMember): Promise<Team> {
  const team = await lockTeam(ctx, actor.facilityId);
  if (!team.members.some(({ id }) => id === actor.userId))
    throw refused('You are no longer in this team.');
  return team;
}

/** Invoices never follow someone out of a team. They pass to the member with the oldest account. */
export async function handOverBilling(
  ctx: Context,
  facilityId: string,
  { members }: Team,
  leaverId: string,
): Promise<void> {
  const leaver = members.find(({ id }) => id === leaverId);
  const successor = members.find(({ id }) => id !== leaverId);
  const { name, billingEmail } = await readFacility(ctx, facilityId);
  if (!successor || billingEmail !== leaver?.email) return;
  await setBillingEmail(ctx, facilityId, successor.email);
  await notify(ctx, {
    to: { facilityId },
    topic: 'account',
    title: `New billing contact for ${name}`,
    body: `Your billing contact is no longer in the team, so invoices now go to ${successor.email}.`,
    opens: ['Profile'],
  });
}

export async function removeMember(
  ctx: Context,
  actor: FacilityMember,
  userId: string,
): Promise<void> {
  const { facilityId } = actor;
  const team = await lockOwnTeam(ctx, actor);
  const { members } = team;
  found(
    members.filter(({ id }) => id === userId),
    'member',
  );
  if (members.length === 1)
    throw refused('You are the last member. Invite a colleague first, or delete your account.');

  await ctx.db.update(users).set({ role: null, facilityId: null }).where(eq(users.id, userId));
  // Or an invitation to a second address of their own would let them back in.
  await ctx.db.delete(invitations).where(eq(invitations.invitedBy, userId));
  await endAllSessions(ctx, userId);
  await handOverBilling(ctx, facilityId, team, userId);
  await refreshScreens(ctx, ['account'], [{ facilityId }]);
  if (userId === actor.userId) return;
  const { name } = await readFacility(ctx, facilityId);
  await notify(ctx, {
    to: { userId },
    topic: 'account',
    title: `You were removed from ${name}`,
    body: 'You no longer have access to its postings, messages or invoices.',
    opens: ['Account'],
  });
}
