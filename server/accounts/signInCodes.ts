import { randomUUID } from 'node:crypto';
import { and, eq, gt, isNull, lt, or, sql } from 'drizzle-orm';
import { productName } from '@/helpers/format/labels';
import type { Instant } from '@/types/fields';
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
// One network cannot use up an address's codes, and all of them together get 500 guesses a day.
const codesPerAsker: RateLimit[] = [
  { what: 'codes for this address', max: 6, minutes: 60 },
  { what: 'codes for this address today', max: 15, minutes: 1440 },
];
const codesPerAddress: RateLimit = {
  what: 'codes for this address in all',
  max: 50,
  minutes: 1440,
};
// A hospital's whole staff may share one network address.
const codesPerNetwork: RateLimit = { what: 'codes from this network', max: 1000, minutes: 60 };
const guessesPerNetwork: RateLimit = { what: 'sign-in attempts', max: 2000, minutes: 60 };

interface CodeRequest {
  email: string;
  asker?: string;
  askedAt?: Instant;
  /** With the secret key it gives the code, which so never rests in the queue. */
  seed?: string;
}

const mailCodeJob: JobKind<CodeRequest> = {
  name: 'mail sign-in code',
  waitsOn: 'codes',
  isUrgent: true,
};

/** Keyed, because a plain hash of six digits is undone in an instant. */
function hashWith(ctx: Context, email: string, secret: string): string {
  return keyedHash(ctx.settings.secretKey, `${email}\n${secret}`);
}

/** Never looks at the accounts, so neither the answer nor its timing tells who has one. */
export async function requestCode(ctx: Context, email: string, network: string): Promise<void> {
  const asker = hashWith(ctx, email, network);
  await spend(ctx, codesPerNetwork, network);
  for (const limit of codesPerAsker) await spend(ctx, limit, asker);
  await spend(ctx, codesPerAddress, email);
  await ctx.jobs.enqueue(mailCodeJob, {
    email,
    asker,
    askedAt: ctx.clock.realNow(),
    seed: randomUUID(),
  });
}

/** Never an operator's. It is asked for, runs out and limits guesses as any other code does. */
async function storeReviewCodeOf(ctx: Context, email: string): Promise<string | undefined> {
  const code = ctx.settings.storeReviewCodes?.get(email);
  const isOperator = and(eq(users.email, email), eq(users.role, 'operator'));
  return code && (await ctx.db.$count(users, isOperator)) === 0 ? code : undefined;
}

function codeFrom(ctx: Context, seed: string): string {
  const number = BigInt(`0x${keyedHash(ctx.settings.secretKey, `code ${seed}`)}`);
  return String(number % BigInt(10 ** codeLength)).padStart(codeLength, '0');
}

/** Says whether the code is still worth sending: it is unused, and no later one was asked for. */
async function storeCode(
  ctx: Context,
  code: Pick<typeof signInCodes.$inferSelect, 'email' | 'network' | 'codeHash'> & {
    askedAt: Instant;
  },
): Promise<boolean> {
  const { email, network, codeHash, askedAt, usedBy } = signInCodes;
  const expiresAt = after(ctx.clock.realNow(), { minutes: codeMinutes });
  const fresh = { ...code, guesses: 0, guessesFromElsewhere: 0, usedBy: null, expiresAt };
  await ctx.db
    .insert(signInCodes)
    .values(fresh)
    .onConflictDoUpdate({
      target: [email, network],
      set: fresh,
      setWhere: or(isNull(askedAt), lt(askedAt, code.askedAt)),
    });
  // A second try renews the code's minutes, and not its guesses.
  const live = await ctx.db
    .update(signInCodes)
    .set({ expiresAt })
    .where(
      and(
        eq(email, code.email),
        eq(network, code.network),
        eq(codeHash, code.codeHash),
        isNull(usedBy),
      ),
    )
    .returning({ email });
  return live.length > 0;
}

/** Every try sends the same code, since one that seemed to fail may have arrived. */
export const mailCode = onJob(mailCodeJob, async (ctx, request) => {
  const { email, asker = '', askedAt = ctx.clock.realNow(), seed = randomUUID() } = request;
  // Whoever asked has given up by now, and would take a late code for someone else's attempt.
  if (after(askedAt, { minutes: codeMinutes }) < ctx.clock.realNow()) return;
  const reviewCode = await storeReviewCodeOf(ctx, email);
  const code = reviewCode ?? codeFrom(ctx, seed);
  const codeHash = hashWith(ctx, email, code);
  const isLive = await storeCode(ctx, { email, network: asker, codeHash, askedAt });
  if (!isLive || reviewCode) return;
  await ctx.sendMail({
    to: email,
    subject: `Your ${productName} sign-in code`,
    text: `Your code is ${code}.\n\nIt works once, for ${codeMinutes} minutes. If you did not ask for it, ignore this e-mail.`,
  });
});

export interface CodeAttempt {
  code: string;
  network: string;
  /** Lets the one request whose answer was lost on the way be repeated. */
  idempotencyKey?: string;
}

/** A code takes five guesses from the network that asked for it, and five from all others together. */
async function redeemCode(ctx: Context, email: string, attempt: CodeAttempt): Promise<boolean> {
  if (attempt.code === ctx.settings.demo?.signInCode) return true;
  const forAddress = eq(signInCodes.email, email);
  const usedBy = sha256(attempt.idempotencyKey || randomUUID());
  const { guesses, guessesFromElsewhere, network, codeHash } = signInCodes;
  const isOwn = sql`${network} = ${hashWith(ctx, email, attempt.network)}`;
  const compared = await ctx.db
    .update(signInCodes)
    .set({
      guesses: sql`${guesses} + (${isOwn})::int`,
      guessesFromElsewhere: sql`${guessesFromElsewhere} + (not ${isOwn})::int`,
    })
    .where(
      and(
        forAddress,
        sql`case when ${isOwn} then ${guesses} else ${guessesFromElsewhere} end < ${maxGuesses}`,
        gt(signInCodes.expiresAt, ctx.clock.realNow()),
        or(isNull(signInCodes.usedBy), eq(signInCodes.usedBy, usedBy)),
      ),
    )
    .returning({ codeHash });
  const guessed = hashWith(ctx, email, attempt.code);
  if (!compared.some((code) => code.codeHash === guessed)) return false;
  await ctx.db
    .update(signInCodes)
    .set({ usedBy })
    .where(and(forAddress, eq(codeHash, guessed)));
  return true;
}

async function withCode<Result>(
  ctx: Context,
  email: string,
  attempt: CodeAttempt,
  refusalStatus: 401 | 403,
  onAccepted: () => Promise<Result>,
): Promise<Result> {
  await spend(ctx, guessesPerNetwork, attempt.network);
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
