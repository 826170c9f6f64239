import websocket from '@fastify/websocket';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { apiPrefix } from '@/types/contract';
import { closeCodes, socketPath } from '@/types/socket';
import { createAuthenticator } from '../../accounts/authenticate';
import type { Actor } from '../../platform/actor';
import type { Context } from '../../platform/context';
import { Problem, refused } from '../../platform/problems';
import { NoticeTimer } from '../notices';
import type { ReadJobs } from './Bulletin';
import { Connection } from './Connection';
import { Connections } from './Connections';
import { startFanOut } from './fanOut';
import { startHeartbeat } from './heartbeat';

/** Holds the longest message with every character escaped. A larger frame closes the socket. */
const maxFrameBytes = 64 * 1024;
const socketsPerUser = 20;

interface Handshake {
  Querystring: {
    frames?: string;
    /** Whom the client takes itself for. A browser's tabs share a cookie, which may since have changed hands. */
    userId?: string;
  };
}

/** A client's protocol error is no fault of ours, and `ws` has already closed its socket. */
function ignoreError(): void {}

export async function mountSocket(
  app: FastifyInstance,
  ctx: Context,
  readJobs: ReadJobs,
): Promise<void> {
  const authenticate = createAuthenticator(ctx);
  const connections = new Connections();
  const notices = new NoticeTimer(ctx);
  await startFanOut(ctx, connections, readJobs);
  const stopHeartbeat = startHeartbeat(ctx, connections);

  await app.register(websocket, {
    options: { maxPayload: maxFrameBytes, clientTracking: false },
    async preClose() {
      stopHeartbeat();
      await connections.closeAll(closeCodes.goingAway, 'The server is restarting.');
      for (const { socket } of connections.all) socket.terminate();
      await notices.stop();
    },
  });

  // Before the upgrade, so that the handler can listen from the first frame on.
  async function admit(request: FastifyRequest<Handshake>, reply: FastifyReply): Promise<void> {
    const actor = await authenticate(request);
    if ((request.query.userId ?? actor.userId) !== actor.userId)
      throw new Problem(401, 'Someone else has signed in here. Sign in to continue.');
    if (actor.role === null) throw refused('Finish setting up your account first.');
    const maxSockets = socketsPerUser * (ctx.settings.demo?.rateLimitFactor ?? 1);
    if (connections.countOf(actor.userId) >= maxSockets)
      throw new Problem(429, 'Too many open connections. Close a tab and try again.');
    request.setDecorator('actor', actor);
    // The response is never used, and would keep the request in memory for the socket's life.
    if (request.ws) reply.raw.detachSocket(request.raw.socket);
  }

  app.get<Handshake>(
    apiPrefix + socketPath,
    { websocket: true, preValidation: admit },
    (socket, request) => {
      // The plugin's own listener would keep the request in memory as well.
      socket.removeAllListeners('error').on('error', ignoreError);
      const actor = request.getDecorator<Actor>('actor');
      connections.add(new Connection(ctx, notices, socket, actor, request.query.frames === 'all'));
    },
  );
}
