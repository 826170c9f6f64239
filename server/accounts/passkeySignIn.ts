import {
  generateAuthenticationOptions,
  verifyAuthenticationResponse,
} from '@simplewebauthn/server';
import { isoBase64URL } from '@simplewebauthn/server/helpers';
import { eq } from 'drizzle-orm';
import { requestOptions, type Assertion, type RequestOptions } from '@/types/passkeys';
import type { SignedIn } from '@/types/signIn';
import type { Actor } from '../platform/actor';
import type { Context } from '../platform/context';
import { Problem, refused } from '../platform/problems';
import {
  challengeMilliseconds,
  expectations,
  relyingPartyId,
  rememberChallenge,
} from './passkeyChallenges';
import { renewSession, startSession } from './sessions';
import { passkeys } from './tables';
import { readUser } from './users';

const refusal = 'Passkey not accepted. Use a code from your e-mail.';

/** Names no account: the device offers the passkeys that it holds for this site. */
export async function startPasskeySignIn(ctx: Context, network: string): Promise<RequestOptions> {
  const options = await generateAuthenticationOptions({
    rpID: relyingPartyId(ctx),
    timeout: challengeMilliseconds,
    userVerification: 'required',
  });
  await rememberChallenge(ctx, options.challenge, null, network);
  return requestOptions.parse(options);
}

/** Gives the id of the user whose passkey signed one of our challenges. */
async function signerOf(ctx: Context, assertion: Assertion): Promise<string | undefined> {
  const thisPasskey = eq(passkeys.credentialId, assertion.id);
  const [stored] = await ctx.db.select().from(passkeys).where(thisPasskey).for('update');
  if (!stored) return undefined;
  // The library throws for every way in which an answer can be wrong, but a bad signature.
  const result = await verifyAuthenticationResponse({
    ...expectations(ctx, null),
    response: { ...assertion, clientExtensionResults: {} },
    credential: {
      id: stored.credentialId,
      publicKey: isoBase64URL.toBuffer(stored.publicKey),
      counter: stored.counter,
    },
  }).catch(() => undefined);
  if (!result?.verified) return undefined;
  await ctx.db
    .update(passkeys)
    .set({ counter: result.authenticationInfo.newCounter, lastUsedAt: ctx.clock.now() })
    .where(thisPasskey);
  return stored.userId;
}

export function signInWithPasskey(ctx: Context, assertion: Assertion): Promise<SignedIn> {
  return ctx.transaction(async () => {
    const userId = await signerOf(ctx, assertion);
    if (!userId) throw new Problem(401, refusal);
    return startSession(ctx, await readUser(ctx, userId));
  });
}

export async function renewWithPasskey(
  ctx: Context,
  actor: Actor,
  assertion: Assertion,
): Promise<void> {
  if ((await signerOf(ctx, assertion)) !== actor.userId) throw refused(refusal);
  await renewSession(ctx, actor);
}
