import { and, eq, gt, sql, type SQL } from 'drizzle-orm';
import type { Actor } from '../platform/actor';
import type { Context } from '../platform/context';
import { sha256 } from '../platform/hash';
import type { Authenticate } from '../platform/http/registerRoute';
import { Problem } from '../platform/problems';
import { readSessionCookie } from './sessionCookie';
import { sessions, users } from './tables';

interface Statement {
  execute(values: Record<string, unknown>): Promise<unknown[]>;
}

/** Asks the database on every request, so that signing out or losing access holds at once. */
export function createAuthenticator(ctx: Context): Authenticate {
  const statements = new Map<SQL | undefined, Statement>();
  const prepare = (alongside?: SQL): Statement =>
    ctx.database.driver.root
      .select({
        userId: users.id,
        role: users.role,
        facilityId: users.facilityId,
        sessionId: sessions.id,
        signedInAt: sessions.signedInAt,
        ...(alongside && { alongside }),
      })
      .from(sessions)
      .innerJoin(users, eq(users.id, sessions.userId))
      .where(
        and(
          eq(sessions.tokenHash, sql.placeholder('tokenHash')),
          gt(sessions.expiresAt, sql.placeholder('now')),
        ),
      )
      .prepare(`find_actor_${statements.size}`);

  return async (request, alongside) => {
    const findActor = statements.get(alongside) ?? prepare(alongside);
    statements.set(alongside, findActor);
    const token =
      /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ??
      readSessionCookie(ctx, request);
    const [actor] = token
      ? await findActor.execute({ tokenHash: sha256(token), now: ctx.clock.realNow() })
      : [];
    if (!actor) throw new Problem(401, 'Sign in to continue.');
    // A check constraint pairs the role with the facility.
    return actor as Actor;
  };
}
