import * as z from 'zod';
import { user } from './accounts';
import { done, route } from './contract';
import { email } from './fields';

export const codeLength = 6;
export const codeRefusal = 'Code not accepted';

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
    body: codeRequest.extend({
      code: z
        .string('Enter the code from the e-mail.')
        .max(40, `The code has ${codeLength} digits.`)
        .overwrite((code) => code.replace(/[\s-]/g, '')),
    }),
    response: signedIn,
  }),
  signOut: route({
    method: 'POST',
    path: '/auth/sign-out',
    summary: 'Ends this session',
    access: 'signedIn',
    response: done,
  }),
};
