import { createHmac, randomInt } from 'node:crypto';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import { productName } from '@/helpers/format/labels';
import { codeLength, codeRefusal, type SignedIn } from '@/types/signIn';
import { after } from '../platform/clock';
import type { Context } from '../platform/context';
import { onJob, type JobKind } from '../platform/jobs';
import { Problem } from '../platform/problems';
import { spend, type RateLimit } from '../platform/rateLimit';
import { startSession } from './sessions';
import { signInCodes } from './tables';
import { findOrCreateUser } from './users';

const codeMinutes = 10;
const maxGuesses = 5;
const codesPerAddress: RateLimit = { what: 'codes for this address', max: 6, minutes: 60 };
const codesPerClient: RateLimit = { what: 'codes from this network', max: 120, minutes: 60 };
const guessesPerClient: RateLimit = { what: 'sign-in attempts', max: 300, minutes: 60 };

const mailCodeJob: JobKind<{ email: string }> = { name: 'mail sign-in code', isUrgent: true };

/** Keyed, because a plain hash of six digits is undone in an instant. */
function hashCode(ctx: Context, email: string, code: string): string {
  return createHmac('sha256', ctx.settings.secretKey).update(`${email}\n${code}`).digest('hex');
}

/** Never looks at the accounts, so neither the answer nor its timing tells who has one. */
export async function requestCode(ctx: Context, email: string, clientIp: string): Promise<void> {
  await spend(ctx, codesPerClient, clientIp);
  await spend(ctx, codesPerAddress, email);
  await ctx.jobs.enqueue(mailCodeJob, { email });
}

/** The job makes the code, so that it never rests in the queue. */
export const mailCode = onJob(mailCodeJob, async (ctx, { email }) => {
  const code = String(randomInt(10 ** codeLength)).padStart(codeLength, '0');
  const fresh = {
    codeHash: hashCode(ctx, email, code),
    guesses: 0,
    expiresAt: after(ctx.clock.realNow(), { minutes: codeMinutes }),
  };
  await ctx.db
    .insert(signInCodes)
    .values({ email, ...fresh })
    .onConflictDoUpdate({ target: signInCodes.email, set: fresh });
  await ctx.sendMail({
    to: email,
    subject: `Your ${productName} sign-in code`,
    text: `Your code is ${code}.\n\nIt works once, for ${codeMinutes} minutes. If you did not ask for it, ignore this e-mail.`,
  });
});

async function redeemCode(ctx: Context, email: string, code: string): Promise<boolean> {
  const forAddress = eq(signInCodes.email, email);
  const [live] = await ctx.db
    .update(signInCodes)
    .set({ guesses: sql`${signInCodes.guesses} + 1` })
    .where(
      and(
        forAddress,
        lt(signInCodes.guesses, maxGuesses),
        gt(signInCodes.expiresAt, ctx.clock.realNow()),
      ),
    )
    .returning();
  if (live?.codeHash !== hashCode(ctx, email, code)) return false;
  await ctx.db.delete(signInCodes).where(forAddress);
  return true;
}

export async function verifyCode(
  ctx: Context,
  { email, code }: { email: string; code: string },
  clientIp: string,
): Promise<SignedIn> {
  await spend(ctx, guessesPerClient, clientIp);
  // The refusal is thrown after the commit, or a wrong guess would not count.
  const session = await ctx.transaction(async () => {
    const isAccepted =
      code === ctx.settings.demo?.signInCode || (await redeemCode(ctx, email, code));
    return isAccepted ? startSession(ctx, await findOrCreateUser(ctx, email)) : null;
  });
  if (!session) throw new Problem(401, codeRefusal, [{ field: 'code', message: codeRefusal }]);
  return session;
}

export async function forgetExpiredCodes(ctx: Context): Promise<void> {
  await ctx.db.delete(signInCodes).where(lt(signInCodes.expiresAt, ctx.clock.realNow()));
}
