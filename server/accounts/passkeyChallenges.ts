import { and, eq, gt, isNull, lt } from 'drizzle-orm';
import { after } from '../platform/clock';
import type { Context } from '../platform/context';
import { spend, type RateLimit } from '../platform/rateLimit';
import { passkeyOrigins } from './phoneApps';
import { passkeyChallenges } from './tables';

const challengeMinutes = 5;
const challengesPerClient: RateLimit = { what: 'passkey attempts', max: 2000, minutes: 60 };

export const challengeMilliseconds = challengeMinutes * 60_000;

export function relyingPartyId(ctx: Context): string {
  return new URL(ctx.settings.publicUrl).hostname;
}

/** `userId` is who is adding a passkey, or null for a sign-in. */
export async function rememberChallenge(
  ctx: Context,
  challenge: string,
  userId: string | null,
  network: string,
): Promise<void> {
  await spend(ctx, challengesPerClient, network);
  const expiresAt = after(ctx.clock.realNow(), { minutes: challengeMinutes });
  await ctx.db.insert(passkeyChallenges).values({ challenge, userId, expiresAt });
}

interface Expectations {
  expectedRPID: string;
  expectedOrigin: string[];
  expectedChallenge(challenge: string): Promise<boolean>;
}

/** What a device's answer must match. Checking its challenge uses that challenge up. */
export function expectations(ctx: Context, userId: string | null): Expectations {
  return {
    expectedRPID: relyingPartyId(ctx),
    expectedOrigin: passkeyOrigins(ctx.settings),
    async expectedChallenge(challenge) {
      if (typeof challenge !== 'string' || !/^[\w-]+$/.test(challenge)) return false;
      const used = await ctx.db
        .delete(passkeyChallenges)
        .where(
          and(
            eq(passkeyChallenges.challenge, challenge),
            userId ? eq(passkeyChallenges.userId, userId) : isNull(passkeyChallenges.userId),
            gt(passkeyChallenges.expiresAt, ctx.clock.realNow()),
          ),
        )
        .returning();
      return used.length > 0;
    },
  };
}

export async function forgetExpiredChallenges(ctx: Context): Promise<void> {
  await ctx.db
    .delete(passkeyChallenges)
    .where(lt(passkeyChallenges.expiresAt, ctx.clock.realNow()));
}
