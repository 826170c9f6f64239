import { and, eq, gt, inArray } from 'drizzle-orm';
import { closeCodes } from '@/types/socket';
import { sessions, users } from '../../accounts/tables';
import type { Context } from '../../platform/context';
import type { Connection } from './Connection';
import type { Connections } from './Connections';

/** Each socket has its turn once in this many seconds, so that they are never all pinged at once. */
const secondsPerRound = 25;

/** Cuts sockets that ignored the last ping, and closes those whose sign-in no longer holds. */
async function checkConnections(ctx: Context, due: Connection[]): Promise<void> {
  if (due.length === 0) return;
  for (const connection of due) {
    if (connection.isAlive) connection.socket.ping();
    else connection.socket.terminate();
    connection.isAlive = false;
  }
  const sessionIds = due.map(({ actor }) => actor.sessionId);
  const current = await ctx.db
    .select({ id: sessions.id, role: users.role, facilityId: users.facilityId })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(and(inArray(sessions.id, sessionIds), gt(sessions.expiresAt, ctx.clock.realNow())));
  const byId = new Map(current.map((session) => [session.id, session]));
  for (const connection of due) {
    const { sessionId, role, facilityId } = connection.actor;
    const session = byId.get(sessionId);
    if (session?.role !== role || session.facilityId !== facilityId)
      void connection.close(closeCodes.accessEnded, 'Sign in to continue.');
  }
}

/** Gives the function that stops it. */
export function startHeartbeat(ctx: Context, connections: Connections): () => void {
  let second = 0;
  let round: Connection[] = [];
  const timer = setInterval(() => {
    const turn = second++ % secondsPerRound;
    if (turn === 0) round = [...connections.all];
    const due = round.filter((_connection, index) => index % secondsPerRound === turn);
    checkConnections(ctx, due).catch((error: unknown) =>
      ctx.log.warn({ err: error }, 'The sign-ins of open sockets could not be checked'),
    );
  }, 1000);
  return () => clearInterval(timer);
}
