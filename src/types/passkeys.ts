import * as z from 'zod';
import { byId, done, pageOf, route } from './contract';
import { id, instant, line } from './fields';
import { signedIn } from './signIn';

// The fields of WebAuthn's JSON forms that are used here.

const unreadable = "Send the passkey's answer as the device gave it.";
const encoded = z
  .string(unreadable)
  .max(16_000, unreadable)
  .regex(/^[\w-]+$/, unreadable);
const credentialType = z.literal('public-key', unreadable);
const credential = z.object(
  { id: encoded.max(1400, unreadable), rawId: encoded, type: credentialType },
  unreadable,
);

export const creationOptions = z.object({
  challenge: z.string(),
  rp: z.object({ id: z.string().optional(), name: z.string() }),
  user: z.object({ id: z.string(), name: z.string(), displayName: z.string() }),
  pubKeyCredParams: z.array(z.object({ alg: z.int(), type: credentialType })),
  timeout: z.int().optional(),
  excludeCredentials: z.array(z.object({ id: z.string(), type: credentialType })).optional(),
  authenticatorSelection: z.object({
    residentKey: z.literal('required'),
    requireResidentKey: z.literal(true),
    userVerification: z.literal('required'),
  }),
  attestation: z.literal('none'),
});
export type CreationOptions = z.infer<typeof creationOptions>;

export const requestOptions = z.object({
  challenge: z.string(),
  rpId: z.string(),
  timeout: z.int().optional(),
  userVerification: z.literal('required'),
});
export type RequestOptions = z.infer<typeof requestOptions>;

export const newCredential = credential.extend({
  response: z.object({ clientDataJSON: encoded, attestationObject: encoded }, unreadable),
});
export type NewCredential = z.infer<typeof newCredential>;

export const assertion = credential.extend({
  response: z.object(
    { clientDataJSON: encoded, authenticatorData: encoded, signature: encoded },
    unreadable,
  ),
});
export type Assertion = z.infer<typeof assertion>;

export const passkey = z.object({
  id,
  name: z.string(),
  createdAt: instant,
  lastUsedAt: instant.nullable(),
});
export type Passkey = z.infer<typeof passkey>;

/** A passkey works only at this origin, and only in the phone apps that the server vouches for. */
const passkeySite = z.object({ origin: z.string(), phoneApps: z.array(z.string()) });
export type PasskeySite = z.infer<typeof passkeySite>;

export const passkeyRoutes = {
  readSite: route({
    method: 'GET',
    path: '/auth/passkey/site',
    summary: 'Says at which origin, and in which phone apps, passkeys work',
    access: 'public',
    response: passkeySite,
  }),
  startSignIn: route({
    method: 'POST',
    path: '/auth/passkey/options',
    summary: 'Gives a challenge for a passkey to sign',
    access: 'public',
    response: requestOptions,
  }),
  signIn: route({
    method: 'POST',
    path: '/auth/passkey',
    summary: 'Trades a signed challenge for a session',
    access: 'public',
    body: z.object({ credential: assertion }),
    response: signedIn,
  }),
  renew: route({
    method: 'POST',
    path: '/auth/passkey/renew',
    summary: 'Makes this session count as a fresh sign-in, with one of its passkeys',
    access: 'signedIn',
    body: z.object({ credential: assertion }),
    response: done,
  }),
  list: route({
    method: 'GET',
    path: '/me/passkeys',
    summary: "The account's passkeys",
    access: 'signedIn',
    response: pageOf(passkey),
  }),
  startAdding: route({
    method: 'POST',
    path: '/me/passkeys/options',
    summary: 'Gives what a device needs to make a passkey. Needs a fresh sign-in',
    access: 'signedIn',
    response: creationOptions,
  }),
  add: route({
    method: 'POST',
    path: '/me/passkeys',
    summary: 'Registers the passkey that the device made',
    access: 'signedIn',
    body: z.object({
      credential: newCredential,
      name: line(60, 'Name the passkey.').default('Passkey'),
    }),
    response: passkey,
  }),
  remove: route({
    method: 'DELETE',
    path: '/me/passkeys/:id',
    summary: 'Removes a passkey',
    access: 'signedIn',
    params: byId,
    response: done,
  }),
};
