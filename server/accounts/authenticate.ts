import { and, eq, gt, sql, type SQL } from 'drizzle-orm';
import type { Actor } from '../platform/actor';
import type { Context } from '../platform/context';
import { sha256 } from '../platform/hash';
import type { Authenticate } from '../platform/http/registerRoute';
import { prepared } from '../platform/prepared';
import { notSignedIn } from '../platform/problems';
import { readSessionCookie } from './sessionCookie';
import { sessions, users } from './tables';

const findActor = prepared((db, alongside: SQL | undefined) =>
  db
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
    ),
);

/** Asks the database on every request, so that signing out or losing access holds at once. */
export function createAuthenticator(ctx: Context): Authenticate {
  return async (request, alongside) => {
    const token =
      /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ??
      readSessionCookie(ctx, request);
    const [actor] = token
      ? await findActor(ctx, alongside).execute({
          tokenHash: sha256(token),
          now: ctx.clock.realNow(),
        })
      : [];
    if (!actor) throw notSignedIn();
    // A check constraint pairs the role with the facility.
    return actor as Actor;
  };
}
