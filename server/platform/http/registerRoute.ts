import type { SQL } from 'drizzle-orm';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import * as z from 'zod';
import { apiPrefix, expectedUserHeader, problem, type RouteContract } from '@/types/contract';
import { withNewFields } from '@/types/stored';
import type { Role } from '@/types/vocabulary';
import type { Actor } from '../actor';
import { audit } from '../audit';
import type { Route } from '../capability';
import type { Context } from '../context';
import { once } from '../idempotency';
import { refreshScreens } from '../notify';
import { invalid, refused } from '../problems';
import { spend } from '../rateLimit';
import { wholeBodyOf } from '../shown';
import { compiled } from './compiled';

/** Gives the caller, or refuses with 401. */
export type Authenticate = (request: FastifyRequest, alongside?: SQL) => Promise<Actor>;

export interface Gate {
  authenticate: Authenticate;
  /** Refuses with 401 if the session has ended since, and keeps it until the transaction ends. */
  holdSession(ctx: Context, actor: Actor): Promise<void>;
}

const audiences: Record<Role, string> = {
  facility: 'facilities',
  radiologist: 'radiologists',
  operator: 'operators',
};

function requireAccess(access: RouteContract['access'], actor: Actor): void {
  if (typeof access === 'string') return;
  if (actor.role === null) throw refused('Finish setting up your account first.');
  if (!access.includes(actor.role)) {
    throw refused(`This is only for ${access.map((role) => audiences[role]).join(' and ')}.`);
  }
}

const withId = z.object({ id: z.string() });

function writeManaged(
  ctx: Context,
  request: FastifyRequest,
  actor: Actor,
  run: () => Promise<unknown>,
): Promise<unknown> {
  const { method, url, body, params, routeOptions } = request;
  const write = async (): Promise<unknown> => {
    const result = await run();
    const resultId = withId.safeParse(result).data?.id ?? null;
    const subjectId = withId.safeParse(params).data?.id ?? resultId;
    await audit(ctx, {
      actorId: actor.userId,
      action: `${method} ${routeOptions.url?.slice(apiPrefix.length)}`,
      subjectId,
      details: resultId === subjectId ? undefined : { resultId },
    });
    return result;
  };
  const key = request.headers['idempotency-key'];
  if (key === undefined) return write();
  if (typeof key !== 'string' || key.length === 0 || key.length > 200) {
    throw invalid([{ field: 'Idempotency-Key', message: 'Use 1 to 200 characters.' }]);
  }
  return once(ctx, { userId: actor.userId, key, request: [method, url, body] }, write);
}

export function registerRoute(app: FastifyInstance, ctx: Context, gate: Gate, route: Route): void {
  const { method, path, summary, access, params, query, body, response } = route.contract;
  const { limit } = route;
  const wholeBody = wholeBodyOf(route.contract);

  app.route({
    method,
    url: apiPrefix + path,
    bodyLimit: route.contract.maxBodyBytes,
    schema: {
      summary,
      ...(access === 'public' && { security: [] }),
      ...(typeof access !== 'string' && { description: `For: ${access.join(', ')}.` }),
      ...(params && { params }),
      ...(query && { querystring: query }),
      ...(wholeBody && { body: wholeBody }),
      response: { 200: response, '4xx': problem },
    },
    // Before the body is read, so that strangers cost nothing.
    async onRequest(request, reply) {
      reply.header('cache-control', 'no-store');
      if (access === 'public') return;
      const actor = await gate.authenticate(request, route.alongside);
      if ((request.headers[expectedUserHeader] ?? actor.userId) !== actor.userId)
        throw refused('Another account has signed in on this device, so this was not saved.');
      requireAccess(access, actor);
      request.setDecorator('actor', actor);
    },
    ...(limit && {
      async preHandler(request) {
        const { facilityId, userId } = request.getDecorator<Actor>('actor');
        await spend(ctx, limit, facilityId ?? userId);
      },
    }),
    preValidation(request, _reply, next) {
      if (body) request.body ??= {};
      next();
    },
    async handler(request, reply) {
      const actor = request.getDecorator<Actor | null>('actor');
      const call = {
        actor,
        request,
        reply,
        params: request.params,
        query: request.query,
        body: request.body,
      };
      if (method === 'GET' || !actor) return route.run(ctx, call);
      if (route.unmanaged) return gate.holdSession(ctx, actor).then(() => route.run(ctx, call));
      const written = await ctx.transaction(async () => {
        await gate.holdSession(ctx, actor);
        // Parsed before the commit, so that a stored reply holds only what the contract names.
        return writeManaged(ctx, request, actor, async () => {
          const result = compiled(response).parse(await route.run(ctx, call));
          const { facilityId, userId } = actor;
          await refreshScreens(ctx, route.changes ?? [], [
            facilityId ? { facilityId } : { userId },
          ]);
          return result;
        });
      });
      // Sent as text, which is not checked again: an earlier release may have stored this reply.
      reply.type('application/json; charset=utf-8');
      return JSON.stringify(withNewFields(response, written));
    },
  });
}
