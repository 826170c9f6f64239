import type { FastifyReply, FastifyRequest } from 'fastify';
import { bankDetailsRoutes } from '@/types/bankDetails';
import { passkeyRoutes } from '@/types/passkeys';
import { signInRoutes, type SignedIn } from '@/types/signIn';
import { teamRoutes } from '@/types/team';
import { changeBankDetails } from '../accounts/changeBankDetails';
import {
  forgetExpiredInvitations,
  invite,
  mailInvitation,
  withdrawInvitation,
} from '../accounts/invitations';
import { forgetExpiredChallenges } from '../accounts/passkeyChallenges';
import { addPasskey, listPasskeys, removePasskey, startAddingPasskey } from '../accounts/passkeys';
import { renewWithPasskey, signInWithPasskey, startPasskeySignIn } from '../accounts/passkeySignIn';
import { resealPayees } from '../accounts/payoutAccounts';
import { passkeySite, serveAssociationFiles } from '../accounts/phoneApps';
import { clearSessionCookie, setSessionCookie } from '../accounts/sessionCookie';
import { endOtherSessions, endSession, forgetExpiredSessions } from '../accounts/sessions';
import {
  forgetExpiredCodes,
  mailCode,
  renewWithCode,
  requestCode,
  verifyCode,
  type CodeAttempt,
} from '../accounts/signInCodes';
import { readTeam, removeMember } from '../accounts/team';
import { handle, type Capability } from '../platform/capability';
import type { Context } from '../platform/context';
import { onEvent } from '../platform/events';
import { networkOf } from '../platform/http/clientNetwork';
import { secretKeyRotated } from '../platform/rotateKey';

function attemptOf(request: FastifyRequest, code: string): CodeAttempt {
  return {
    code,
    network: networkOf(request),
    idempotencyKey: request.headers['idempotency-key']?.toString(),
  };
}

function handOver(ctx: Context, reply: FastifyReply, session: SignedIn): SignedIn {
  setSessionCookie(ctx, reply, session.token);
  return session;
}

const signIn = [
  handle(signInRoutes.requestCode, async (ctx, { body, request }) => {
    await requestCode(ctx, body.email, networkOf(request));
    return {};
  }),
  handle(signInRoutes.verifyCode, async (ctx, { body, request, reply }) =>
    handOver(ctx, reply, await verifyCode(ctx, body.email, attemptOf(request, body.code))),
  ),
  handle(
    signInRoutes.renewWithCode,
    async (ctx, { actor, body, request }) => {
      await renewWithCode(ctx, actor, attemptOf(request, body.code));
      return {};
    },
    { unmanaged: true },
  ),
  handle(signInRoutes.signOutElsewhere, async (ctx, { actor }) => {
    await endOtherSessions(ctx, actor);
    return {};
  }),
  handle(signInRoutes.signOut, async (ctx, { actor, reply }) => {
    await endSession(ctx, actor);
    clearSessionCookie(reply);
    return {};
  }),
];

const passkeys = [
  handle(passkeyRoutes.readSite, async (ctx) => passkeySite(ctx.settings)),
  handle(passkeyRoutes.startSignIn, (ctx, { request }) =>
    startPasskeySignIn(ctx, networkOf(request)),
  ),
  handle(passkeyRoutes.signIn, async (ctx, { body, reply }) =>
    handOver(ctx, reply, await signInWithPasskey(ctx, body.credential)),
  ),
  handle(passkeyRoutes.renew, async (ctx, { actor, body }) => {
    await renewWithPasskey(ctx, actor, body.credential);
    return {};
  }),
  handle(passkeyRoutes.list, async (ctx, { actor }) => ({
    items: await listPasskeys(ctx, actor.userId),
    nextCursor: null,
  })),
  handle(
    passkeyRoutes.startAdding,
    (ctx, { actor, request }) => startAddingPasskey(ctx, actor, networkOf(request)),
    { unmanaged: true },
  ),
  handle(passkeyRoutes.add, (ctx, { actor, body }) => addPasskey(ctx, actor.userId, body)),
  handle(passkeyRoutes.remove, async (ctx, { actor, params }) => {
    await removePasskey(ctx, actor.userId, params.id);
    return {};
  }),
];

const team = [
  handle(teamRoutes.read, (ctx, { actor }) => readTeam(ctx, actor.facilityId)),
  handle(teamRoutes.invite, async (ctx, { actor, body }) => {
    await invite(ctx, actor, body.emails);
    return readTeam(ctx, actor.facilityId);
  }),
  handle(teamRoutes.withdrawInvitation, async (ctx, { actor, params }) => {
    await withdrawInvitation(ctx, actor.facilityId, params.id);
    return {};
  }),
  handle(teamRoutes.removeMember, async (ctx, { actor, params }) => {
    await removeMember(ctx, actor, params.id);
    return {};
  }),
];

export const accounts: Capability = {
  changes: ['account'],
  routes: [
    ...signIn,
    ...passkeys,
    ...team,
    handle(bankDetailsRoutes.save, (ctx, { actor, body }) => changeBankDetails(ctx, actor, body)),
  ],
  jobs: [mailCode, mailInvitation],
  sweeps: [
    forgetExpiredCodes,
    forgetExpiredSessions,
    forgetExpiredChallenges,
    forgetExpiredInvitations,
  ],
  reactions: [onEvent(secretKeyRotated, resealPayees)],
  mount: serveAssociationFiles,
};
