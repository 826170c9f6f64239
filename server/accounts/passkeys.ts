import {
  generateRegistrationOptions,
  verifyRegistrationResponse,
  type WebAuthnCredential,
} from '@simplewebauthn/server';
import { decodeAttestationObject, isoBase64URL } from '@simplewebauthn/server/helpers';
import { and, desc, eq } from 'drizzle-orm';
import { productName } from '@/helpers/format/labels';
import {
  creationOptions,
  type CreationOptions,
  type NewCredential,
  type Passkey,
} from '@/types/passkeys';
import type { Actor } from '../platform/actor';
import type { Context } from '../platform/context';
import { notify } from '../platform/notify';
import { found, refused } from '../platform/problems';
import {
  challengeMilliseconds,
  expectations,
  relyingPartyId,
  rememberChallenge,
} from './passkeyChallenges';
import { requireFreshSignIn } from './sessions';
import { passkeys } from './tables';
import { lockUser, readUser } from './users';

const maxPasskeys = 20;

export function listPasskeys(
  ctx: Context,
  userId: string,
): Promise<(typeof passkeys.$inferSelect)[]> {
  return ctx.db
    .select()
    .from(passkeys)
    .where(eq(passkeys.userId, userId))
    .orderBy(desc(passkeys.createdAt));
}

function requireRoom(held: unknown[]): void {
  if (held.length >= maxPasskeys)
    throw refused(`An account holds at most ${maxPasskeys} passkeys. Remove one first.`);
}

export async function startAddingPasskey(
  ctx: Context,
  actor: Actor,
  network: string,
): Promise<CreationOptions> {
  requireFreshSignIn(ctx, actor);
  const { id, email } = await readUser(ctx, actor.userId);
  const held = await listPasskeys(ctx, id);
  requireRoom(held);
  const options = await generateRegistrationOptions({
    rpName: productName,
    rpID: relyingPartyId(ctx),
    userID: new TextEncoder().encode(id),
    userName: email,
    userDisplayName: email,
    timeout: challengeMilliseconds,
    excludeCredentials: held.map(({ credentialId }) => ({ id: credentialId })),
    authenticatorSelection: { residentKey: 'required', userVerification: 'required' },
  });
  await rememberChallenge(ctx, options.challenge, id, network);
  return creationOptions.parse(options);
}

/** We ask for no certificates, and checking one would fetch whatever revocation list it names. */
function carriesNoCertificate({ response }: NewCredential): boolean {
  const attestation = decodeAttestationObject(isoBase64URL.toBuffer(response.attestationObject));
  const format = attestation.get('fmt');
  return format === 'none' || (format === 'packed' && !attestation.get('attStmt').get('x5c'));
}

/** The library throws for every way in which an answer can be wrong. */
async function verifyNewCredential(
  ctx: Context,
  userId: string,
  made: NewCredential,
): Promise<WebAuthnCredential | undefined> {
  try {
    if (!carriesNoCertificate(made)) return undefined;
    const { registrationInfo } = await verifyRegistrationResponse({
      ...expectations(ctx, userId),
      response: { ...made, clientExtensionResults: {} },
    });
    return registrationInfo?.credential.id === made.id ? registrationInfo.credential : undefined;
  } catch {
    return undefined;
  }
}

export async function addPasskey(
  ctx: Context,
  userId: string,
  { credential, name }: { credential: NewCredential; name: string },
): Promise<Passkey> {
  await lockUser(ctx, userId);
  requireRoom(await listPasskeys(ctx, userId));
  const verified = await verifyNewCredential(ctx, userId, credential);
  if (!verified) throw refused('That passkey could not be checked. Try adding it again.');
  const [added] = await ctx.db
    .insert(passkeys)
    .values({
      userId,
      name,
      credentialId: verified.id,
      publicKey: isoBase64URL.fromBuffer(verified.publicKey),
      counter: verified.counter,
      createdAt: ctx.clock.now(),
    })
    .onConflictDoNothing()
    .returning();
  if (!added) throw refused('That passkey has already been added.');
  await notify(ctx, {
    to: { userId },
    topic: 'account',
    title: 'A passkey was added to your account',
    body: 'It can now sign in as you. If you did not add it, remove it at once, and sign out your other devices under Account.',
    opens: ['Passkeys'],
  });
  return added;
}

export async function removePasskey(ctx: Context, userId: string, id: string): Promise<void> {
  const theirs = and(eq(passkeys.id, id), eq(passkeys.userId, userId));
  found(await ctx.db.delete(passkeys).where(theirs).returning(), 'passkey');
}
