import { eq, or, sql } from 'drizzle-orm';
import { deletedName, type User } from '@/types/accounts';
import type { Context } from '../platform/context';
import { lockName } from '../platform/lockName';
import { idempotencyRecords } from '../platform/tables';
import { erasePayees, readKeptEmail } from './payoutAccounts';
import { endAllSessions } from './sessions';
import {
  invitations,
  passkeyChallenges,
  passkeys,
  radiologists,
  signInCodes,
  users,
} from './tables';

/** Others' keys stay taken, so that repeating one of those requests is refused and not run again. */
async function eraseStoredReplies(ctx: Context, { id, email }: User): Promise<void> {
  const [profile] = await ctx.db.select().from(radiologists).where(eq(radiologists.userId, id));
  const traces = [id, JSON.stringify(email)];
  if (profile) traces.push(`Name":${JSON.stringify(profile.fullName)}`);
  // Colleagues and namesakes are in each other's replies, and would deadlock if they left at once.
  await lockName(ctx, { name: 'stored replies' });
  await ctx.db.delete(idempotencyRecords).where(eq(idempotencyRecords.userId, id));
  await ctx.db
    .update(idempotencyRecords)
    .set({ reply: null, requestHash: '' })
    .where(
      or(...traces.map((trace) => sql`strpos(${idempotencyRecords.reply}::text, ${trace}) > 0`)),
    );
}

/** The user's and the profile's rows stay, naming nobody, for the records that point to them. */
export async function eraseUser(ctx: Context, user: User): Promise<void> {
  const { id, email } = user;
  // First, so that a passkey sign-in under way finishes, and its session is among those ended.
  await ctx.db.delete(passkeys).where(eq(passkeys.userId, id));
  await endAllSessions(ctx, id);
  await eraseStoredReplies(ctx, user);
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
