import { randomBytes } from 'node:crypto';
import { eq, lt } from 'drizzle-orm';
import type { User } from '@/types/accounts';
import type { SignedIn } from '@/types/signIn';
import { audit } from '../platform/audit';
import { after } from '../platform/clock';
import type { Context } from '../platform/context';
import { sha256 } from '../platform/hash';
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

export async function endSession(ctx: Context, sessionId: string): Promise<void> {
  await ctx.db.delete(sessions).where(eq(sessions.id, sessionId));
}

export async function forgetExpiredSessions(ctx: Context): Promise<void> {
  await ctx.db.delete(sessions).where(lt(sessions.expiresAt, ctx.clock.realNow()));
}
