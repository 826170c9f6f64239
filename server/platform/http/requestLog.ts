import { randomUUID } from 'node:crypto';
import type { IncomingMessage } from 'node:http';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { apiPrefix } from '@/types/contract';
import type { Actor } from '../actor';
import type { Metrics } from '../metrics';
import { metricsPath } from './serveMetrics';

const idHeader = 'x-request-id';
const probes = [`${apiPrefix}/health`, `${apiPrefix}/ready`, metricsPath];

/** Keeps the id that a proxy gave, so that its log and ours can be read together. */
export function requestIdOf({ headers }: IncomingMessage): string {
  const given = headers[idHeader];
  return typeof given === 'string' && /^[\w-]{8,64}$/.test(given) ? given : randomUUID();
}

/** The route's pattern, never the address, which can hold a token or a search. */
function describeRequest({ method, routeOptions }: FastifyRequest): {
  method: string;
  route: string;
} {
  return { method, route: routeOptions.url ?? 'other' };
}

/** Logs and times each request. */
export function observeRequests(app: FastifyInstance, metrics: Metrics): void {
  app.addHook('onRequest', (request, reply, done) => {
    reply.header(idHeader, request.id);
    done();
  });
  app.addHook('onResponse', (request, { statusCode: status, elapsedTime }, done) => {
    const facts = { ...describeRequest(request), status };
    metrics.requestSeconds.observe(facts, elapsedTime / 1000);
    const userId = request.getDecorator<Actor | null>('actor')?.userId;
    const level = status === 200 && probes.includes(facts.route) ? 'debug' : 'info';
    request.log[level]({ ...facts, milliseconds: Math.round(elapsedTime), userId }, 'Answered');
    done();
  });
  app.addHook('onRequestAbort', (request, done) => {
    request.log.info(describeRequest(request), 'The client hung up');
    done();
  });
}
