import * as z from 'zod';
import { user, withoutSeparators } from './accounts';
import { done, route } from './contract';
import { email } from './fields';

export const codeLength = 6;
export const codeRefusal = 'Code not accepted';

/** How lately one must have signed in to change bank details or add a passkey. */
export const freshSignInMinutes = 10;
/** The field that a refusal names when a fresh sign-in would lift it. */
export const freshSignInField = 'freshSignIn';

const code = z
  .string('Enter the code from the e-mail.')
  .max(40, `The code has ${codeLength} digits.`)
  .overwrite(withoutSeparators);

export const codeRequest = z.object({ email });
export const signedIn = z.object({ token: z.string(), user });
export type SignedIn = z.infer<typeof signedIn>;

export const signInRoutes = {
  requestCode: route({
    method: 'POST',
    path: '/auth/code',
    summary: 'Mails a one-time code, and answers alike for known and unknown addresses',
    access: 'public',
    body: codeRequest,
    response: done,
  }),
  verifyCode: route({
    method: 'POST',
    path: '/auth/verify',
    summary: 'Trades a code for a session, creating the account on first use',
    access: 'public',
    body: codeRequest.extend({ code }),
    response: signedIn,
  }),
  renewWithCode: route({
    method: 'POST',
    path: '/auth/renew',
    summary: 'Makes this session count as a fresh sign-in, with a code for its address',
    access: 'signedIn',
    body: z.object({ code }),
    response: done,
  }),
  signOutElsewhere: route({
    method: 'POST',
    path: '/auth/sign-out-elsewhere',
    summary: "Ends the account's other sessions",
    access: 'signedIn',
    response: done,
  }),
  signOut: route({
    method: 'POST',
    path: '/auth/sign-out',
    summary: 'Ends this session',
    access: 'signedIn',
    response: done,
  }),
};
