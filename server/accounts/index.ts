import { signInRoutes } from '@/types/signIn';
import { handle, type Capability } from '../platform/capability';
import { clearSessionCookie, setSessionCookie } from './sessionCookie';
import { endSession, forgetExpiredSessions } from './sessions';
import { forgetExpiredCodes, mailCode, requestCode, verifyCode } from './signInCodes';

export const accounts: Capability = {
  routes: [
    handle(signInRoutes.requestCode, async (ctx, { body, request }) => {
      await requestCode(ctx, body.email, request.ip);
      return {};
    }),
    handle(signInRoutes.verifyCode, async (ctx, { body, request, reply }) => {
      const session = await verifyCode(ctx, body, request.ip);
      setSessionCookie(ctx, reply, session.token);
      return session;
    }),
    handle(signInRoutes.signOut, async (ctx, { actor, reply }) => {
      await endSession(ctx, actor.sessionId);
      clearSessionCookie(reply);
      return {};
    }),
  ],
  jobs: [mailCode],
  sweeps: [forgetExpiredCodes, forgetExpiredSessions],
};
