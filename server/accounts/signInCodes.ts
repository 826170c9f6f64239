import { randomInt, randomUUID } from 'node:crypto';
import { and, eq, gt, isNull, lt, or, sql } from 'drizzle-orm';
import { productName } from '@/helpers/format/labels';
import { codeLength, codeRefusal, type SignedIn } from '@/types/signIn';
import type { Actor } from '../platform/actor';
import { after } from '../platform/clock';
import type { Context } from '../platform/context';
import { keyedHash, sha256 } from '../platform/hash';
import { onJob, type JobKind } from '../platform/jobs';
import { Problem } from '../platform/problems';
import { spend, type RateLimit } from '../platform/rateLimit';
import { renewSession, startSession } from './sessions';
import { signInCodes, users } from './tables';
import { findOrCreateUser, readUser } from './users';

const codeMinutes = 10;
const maxGuesses = 5;
const codesPerAddress: RateLimit = { what: 'codes for this address', max: 6, minutes: 60 };
const codesPerClient: RateLimit = { what: 'codes from this network', max: 120, minutes: 60 };
const guessesPerClient: RateLimit = { what: 'sign-in attempts', max: 300, minutes: 60 };

const mailCodeJob: JobKind<{ email: string }> = {
  name: 'mail sign-in code',
  waitsOn: 'mail',
  isUrgent: true,
};

/** Keyed, because a plain hash of six digits is undone in an instant. */
function hashCode(ctx: Context, email: string, code: string): string {
  return keyedHash(ctx.settings.secretKey, `${email}\n${code}`);
}

/** Never looks at the accounts, so neither the answer nor its timing tells who has one. */
export async function requestCode(ctx: Context, email: string, clientIp: string): Promise<void> {
  await spend(ctx, codesPerClient, clientIp);
  await spend(ctx, codesPerAddress, email);
  await ctx.jobs.enqueue(mailCodeJob, { email });
}

/** Never an operator's. It is asked for, runs out and limits guesses as any other code does. */
async function storeReviewCodeOf(ctx: Context, email: string): Promise<string | undefined> {
  const code = ctx.settings.storeReviewCodes?.get(email);
  const isOperator = and(eq(users.email, email), eq(users.role, 'operator'));
  return code && (await ctx.db.$count(users, isOperator)) === 0 ? code : undefined;
}

/** The job makes the code, so that it never rests in the queue. */
export const mailCode = onJob(mailCodeJob, async (ctx, { email }) => {
  const reviewCode = await storeReviewCodeOf(ctx, email);
  const code = reviewCode ?? String(randomInt(10 ** codeLength)).padStart(codeLength, '0');
  const fresh = {
    codeHash: hashCode(ctx, email, code),
    guesses: 0,
    usedBy: null,
    expiresAt: after(ctx.clock.realNow(), { minutes: codeMinutes }),
  };
  await ctx.db
    .insert(signInCodes)
    .values({ email, ...fresh })
    .onConflictDoUpdate({ target: signInCodes.email, set: fresh });
  if (reviewCode) return;
  await ctx.sendMail({
    to: email,
    subject: `Your ${productName} sign-in code`,
    text: `Your code is ${code}.\n\nIt works once, for ${codeMinutes} minutes. If you did not ask for it, ignore this e-mail.`,
  });
});

export interface CodeAttempt {
  code: string;
  clientIp: string;
  /** Lets the one request whose answer was lost on the way be repeated. */
  idempotencyKey?: string;
}

async function redeemCode(ctx: Context, email: string, attempt: CodeAttempt): Promise<boolean> {
  if (attempt.code === ctx.settings.demo?.signInCode) return true;
  const forAddress = eq(signInCodes.email, email);
  const usedBy = sha256(attempt.idempotencyKey || randomUUID());
  const [live] = await ctx.db
    .update(signInCodes)
    .set({ guesses: sql`${signInCodes.guesses} + 1` })
    .where(
      and(
        forAddress,
        lt(signInCodes.guesses, maxGuesses),
        gt(signInCodes.expiresAt, ctx.clock.realNow()),
        or(isNull(signInCodes.usedBy), eq(signInCodes.usedBy, usedBy)),
      ),
    )
    .returning();
  if (live?.codeHash !== hashCode(ctx, email, attempt.code)) return false;
  await ctx.db.update(signInCodes).set({ usedBy }).where(forAddress);
  return true;
}

async function withCode<Result>(
  ctx: Context,
  email: string,
  attempt: CodeAttempt,
  refusalStatus: 401 | 403,
  onAccepted: () => Promise<Result>,
): Promise<Result> {
  await spend(ctx, guessesPerClient, attempt.clientIp);
  // The refusal is thrown after the commit, or a wrong guess would not count.
  const accepted = await ctx.transaction(
    async () => (await redeemCode(ctx, email, attempt)) && { result: await onAccepted() },
  );
  if (accepted) return accepted.result;
  throw new Problem(refusalStatus, codeRefusal, [{ field: 'code', message: codeRefusal }]);
}

export function verifyCode(ctx: Context, email: string, attempt: CodeAttempt): Promise<SignedIn> {
  return withCode(ctx, email, attempt, 401, async () =>
    startSession(ctx, await findOrCreateUser(ctx, email)),
  );
}

/** Refuses with 403, since a 401 would say that the session itself has ended. */
export async function renewWithCode(
  ctx: Context,
  actor: Actor,
  attempt: CodeAttempt,
): Promise<void> {
  const { email } = await readUser(ctx, actor.userId);
  await withCode(ctx, email, attempt, 403, () => renewSession(ctx, actor));
}

export async function forgetExpiredCodes(ctx: Context): Promise<void> {
  await ctx.db.delete(signInCodes).where(lt(signInCodes.expiresAt, ctx.clock.realNow()));
}
