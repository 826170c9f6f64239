import { and, eq, gt, lte, type SQL } from 'drizzle-orm';
import { productName } from '@/helpers/format/labels';
import { invitationDays, type ReceivedInvitation } from '@/types/team';
import type { FacilityMember } from '../platform/actor';
import { after } from '../platform/clock';
import type { Context } from '../platform/context';
import { onJob, type JobKind } from '../platform/jobs';
import { notify, refreshScreens } from '../platform/notify';
import { found, refused } from '../platform/problems';
import { spend, type RateLimit } from '../platform/rateLimit';
import { requireGoodStanding } from './facilities';
import { facilities, invitations, users } from './tables';
import { lockOwnTeam, lockTeam } from './team';
import { assignRole, readUser } from './users';

const maxTeamSize = 100;
const perFacility: RateLimit = { what: 'invitations today', max: 50, minutes: 24 * 60 };
const perAddress: RateLimit = { what: 'invitations to one address', max: 5, minutes: 24 * 60 };

const mailInvitationJob: JobKind<{ id: string }> = { name: 'mail invitation', waitsOn: 'mail' };

type OpenInvitation = ReceivedInvitation & { email: string; facilityId: string };

function findOpen(ctx: Context, ...conditions: SQL[]): Promise<OpenInvitation[]> {
  return ctx.db
    .select({
      id: invitations.id,
      email: invitations.email,
      facilityId: invitations.facilityId,
      facilityName: facilities.name,
      invitedByEmail: users.email,
    })
    .from(invitations)
    .innerJoin(facilities, eq(facilities.id, invitations.facilityId))
    .innerJoin(users, eq(users.id, invitations.invitedBy))
    .where(and(gt(invitations.expiresAt, ctx.clock.now()), ...conditions))
    .orderBy(invitations.expiresAt);
}

export function invitationsTo(ctx: Context, email: string): Promise<ReceivedInvitation[]> {
  return findOpen(ctx, eq(invitations.email, email));
}

/** Never looks at other accounts, so the answer does not tell who has one. Inviting again renews. */
export async function invite(ctx: Context, actor: FacilityMember, emails: string[]): Promise<void> {
  const { facilityId } = actor;
  const team = await lockOwnTeam(ctx, actor);
  await requireGoodStanding(ctx, facilityId);
  const invited = emails.filter((email) => !team.members.some((member) => member.email === email));
  if (invited.length === 0) return;
  const present = [...team.members, ...team.invitations].map(({ email }) => email);
  if (new Set([...present, ...invited]).size > maxTeamSize)
    throw refused(`A team has at most ${maxTeamSize} members and invitations.`);
  // In one order, so that two teams inviting the same people cannot deadlock.
  for (const email of invited.sort()) {
    await spend(ctx, perFacility, facilityId);
    await spend(ctx, perAddress, email);
  }

  const terms = {
    invitedBy: actor.userId,
    expiresAt: after(ctx.clock.now(), { days: invitationDays }),
  };
  const made = await ctx.db
    .insert(invitations)
    .values(invited.map((email) => ({ facilityId, email, ...terms })))
    .onConflictDoUpdate({ target: [invitations.facilityId, invitations.email], set: terms })
    .returning({ id: invitations.id });
  await ctx.jobs.enqueue(mailInvitationJob, ...made);
}

export const mailInvitation = onJob(mailInvitationJob, async (ctx, { id }) => {
  for (const { email, facilityName, invitedByEmail } of await findOpen(
    ctx,
    eq(invitations.id, id),
  )) {
    await ctx.sendMail({
      to: email,
      subject: `Join ${facilityName} on ${productName}`,
      text: [
        `${invitedByEmail} invites you to the hiring team of ${facilityName}.`,
        `To accept, sign in with this address within ${invitationDays} days:`,
        ctx.settings.publicUrl,
        'An account has one role. If this address already belongs to a radiologist or to another team, ask to be invited at a different one.',
        'If you do not want to join, ignore this e-mail.',
      ].join('\n\n'),
    });
  }
});

async function takeInvitation(ctx: Context, userId: string, id: string): Promise<OpenInvitation> {
  const { email } = await readUser(ctx, userId);
  const theirs = [eq(invitations.id, id), eq(invitations.email, email)];
  const invitation = found(await findOpen(ctx, ...theirs), 'invitation');
  await lockTeam(ctx, invitation.facilityId);
  found(
    await ctx.db
      .delete(invitations)
      .where(and(...theirs))
      .returning(),
    'invitation',
  );
  return invitation;
}

export async function acceptInvitation(ctx: Context, userId: string, id: string): Promise<void> {
  const { facilityId, facilityName, email } = await takeInvitation(ctx, userId, id);
  await assignRole(ctx, userId, 'facility', facilityId);
  await notify(ctx, {
    to: { facilityId },
    topic: 'account',
    title: `New team member at ${facilityName}`,
    body: `${email} has joined, and can post jobs, send offers and sign for the facility.`,
    opens: ['Team'],
  });
}

export async function declineInvitation(ctx: Context, userId: string, id: string): Promise<void> {
  const { facilityId } = await takeInvitation(ctx, userId, id);
  await refreshScreens(ctx, ['account'], [{ facilityId }]);
}

export async function withdrawInvitation(
  ctx: Context,
  facilityId: string,
  id: string,
): Promise<void> {
  const theirs = and(eq(invitations.id, id), eq(invitations.facilityId, facilityId));
  found(await ctx.db.delete(invitations).where(theirs).returning(), 'invitation');
}

export async function forgetExpiredInvitations(ctx: Context): Promise<void> {
  await ctx.db.delete(invitations).where(lte(invitations.expiresAt, ctx.clock.now()));
}
