import { and, eq, gt, type SQL } from 'drizzle-orm';
import type { Instant } from '@/types/fields';
import type { Actor } from '../platform/actor';
import type { Context } from '../platform/context';
import { sha256 } from '../platform/hash';
import type { Authenticate } from '../platform/http/registerRoute';
import { Problem } from '../platform/problems';
import { statement, type Given } from '../platform/statement';
import { readSessionCookie } from './sessionCookie';
import { sessions, users } from './tables';

type Lookup = (ctx: Context, input: { tokenHash: string; now: Instant }) => Promise<unknown[]>;

function lookupWith(alongside?: SQL): Lookup {
  return statement((db, { tokenHash, now }: Given<Parameters<Lookup>[1]>) =>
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
      .where(and(eq(sessions.tokenHash, tokenHash), gt(sessions.expiresAt, now))),
  );
}

/** Asks the database on every request, so that signing out or losing access holds at once. */
export function createAuthenticator(ctx: Context): Authenticate {
  const lookups = new Map<SQL | undefined, Lookup>();
  return async (request, alongside) => {
    const findActor = lookups.get(alongside) ?? lookupWith(alongside);
    lookups.set(alongside, findActor);
    const token =
      /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ??
      readSessionCookie(ctx, request);
    const [actor] = token
      ? await findActor(ctx, { tokenHash: sha256(token), now: ctx.clock.realNow() })
      : [];
    if (!actor) throw new Problem(401, 'Sign in to continue.');
    // A check constraint pairs the role with the facility.
    return actor as Actor;
  };
}
