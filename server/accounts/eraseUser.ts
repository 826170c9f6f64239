import { eq, or } from 'drizzle-orm';
import { deletedName, type User } from '@/types/accounts';
import type { Context } from '../platform/context';
import { eraseFailedMessagesTo } from '../platform/failedJobs';
import { eraseReplies } from '../platform/idempotency';
import { erasePayees, readKeptEmail } from './payoutAccounts';
import { endAllSessions, lockSessions } from './sessions';
import {
  invitations,
  passkeyChallenges,
  passkeys,
  radiologists,
  sessions,
  signInCodes,
  users,
} from './tables';

async function eraseStoredReplies(ctx: Context, { id, email }: User): Promise<void> {
  const [profile] = await ctx.db.select().from(radiologists).where(eq(radiologists.userId, id));
  await eraseReplies(ctx, id, profile ? [id, email, profile.fullName] : [id, email]);
}

/**
 * After this, no write of the user's is under way or can begin. The caller has locked the user,
 * which holds off sign-ins by code.
 */
export async function shutOutUser(ctx: Context, userId: string): Promise<void> {
  // First, so that a passkey sign-in under way finishes, and its session is among those locked.
  await ctx.db.delete(passkeys).where(eq(passkeys.userId, userId));
  await lockSessions(ctx, userId);
}

/** The user's and the profile's rows stay, naming nobody, for the records that point to them. */
export async function eraseUser(ctx: Context, user: User): Promise<void> {
  const { id, email } = user;
  const devices = await ctx.db.select().from(sessions).where(eq(sessions.userId, id));
  const sessionIds = devices.map((session) => session.id);
  await endAllSessions(ctx, id);
  await eraseStoredReplies(ctx, user);
  await eraseFailedMessagesTo(ctx, id, email, sessionIds);
  if (!(await readKeptEmail(ctx, id))) await erasePayees(ctx, [id]);
  await ctx.db.delete(passkeyChallenges).where(eq(passkeyChallenges.userId, id));
  await ctx.db.delete(signInCodes).where(eq(signInCodes.email, email));
  await ctx.db
    .delete(invitations)
    .where(or(eq(invitations.email, email), eq(invitations.invitedBy, id)));
  await ctx.db
    .update(radiologists)
    .set({ fullName: deletedName, npi: '', subspecialties: [], licenceStates: [] })
    .where(eq(radiologists.userId, id));
  await ctx.db
    .update(users)
    // With no @ in it, nobody can sign in as this.
    .set({ email: `deleted ${id}`, role: null, facilityId: null, deletedAt: ctx.clock.now() })
    .where(eq(users.id, id));
}
