import { randomBytes } from 'node:crypto';
import { and, eq, lt, ne } from 'drizzle-orm';
import type { User } from '@/types/accounts';
import { freshSignInField, freshSignInMinutes, type SignedIn } from '@/types/signIn';
import type { Actor } from '../platform/actor';
import { audit } from '../platform/audit';
import { after } from '../platform/clock';
import type { Context } from '../platform/context';
import { announce } from '../platform/events';
import { sha256 } from '../platform/hash';
import { notSignedIn, refused } from '../platform/problems';
import { accessEnded } from './events';
import { sessions } from './tables';

export const sessionDays = 30;

export async function startSession(ctx: Context, user: User): Promise<SignedIn> {
  const token = randomBytes(32).toString('base64url');
  const signedInAt = ctx.clock.realNow();
  await ctx.db.insert(sessions).values({
    tokenHash: sha256(token),
    userId: user.id,
    signedInAt,
    expiresAt: after(signedInAt, { days: sessionDays }),
  });
  await audit(ctx, { actorId: user.id, action: 'signed in', subjectId: user.id });
  return { token, user };
}

/**
 * Refuses a write whose session ended after its headers were read. The lock makes a removal or a
 * deletion wait for the writes under way.
 */
export async function holdSession(ctx: Context, { sessionId }: Actor): Promise<void> {
  const held = await ctx.db
    .select({ id: sessions.id })
    .from(sessions)
    .where(eq(sessions.id, sessionId))
    .for('key share');
  if (held.length === 0) throw notSignedIn();
}

/** Waits for the user's writes under way, and holds off later ones. */
export async function lockSessions(ctx: Context, userId: string): Promise<void> {
  await ctx.db
    .select()
    .from(sessions)
    .where(eq(sessions.userId, userId))
    .orderBy(sessions.id)
    .for('update');
}

/** For what would let someone who found an open session take money, or keep the account. */
export function requireFreshSignIn(ctx: Context, { signedInAt }: Actor): void {
  if (after(signedInAt, { minutes: freshSignInMinutes }) > ctx.clock.realNow()) return;
  const message = 'Sign in again to confirm that it is you.';
  throw refused(message, [{ field: freshSignInField, message }]);
}

/** Records that the holder of a session has proved again who they are. */
export async function renewSession(ctx: Context, { userId, sessionId }: Actor): Promise<void> {
  await ctx.db
    .update(sessions)
    .set({ signedInAt: ctx.clock.realNow() })
    .where(eq(sessions.id, sessionId));
  await audit(ctx, { actorId: userId, action: 'signed in again', subjectId: userId });
}

export async function endSession(ctx: Context, { userId, sessionId }: Actor): Promise<void> {
  await announce(ctx, accessEnded, { userId, sessionId });
  await ctx.db.delete(sessions).where(eq(sessions.id, sessionId));
}

export async function endOtherSessions(ctx: Context, { userId, sessionId }: Actor): Promise<void> {
  const ended = await ctx.db
    .delete(sessions)
    .where(and(eq(sessions.userId, userId), ne(sessions.id, sessionId)))
    .returning({ id: sessions.id });
  for (const { id } of ended) await announce(ctx, accessEnded, { userId, sessionId: id });
}

export async function endAllSessions(ctx: Context, userId: string): Promise<void> {
  await announce(ctx, accessEnded, { userId });
  await ctx.db.delete(sessions).where(eq(sessions.userId, userId));
}

export async function forgetExpiredSessions(ctx: Context): Promise<void> {
  await ctx.db.delete(sessions).where(lt(sessions.expiresAt, ctx.clock.realNow()));
}
