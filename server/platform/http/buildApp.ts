import cookie from '@fastify/cookie';
import rateLimit from '@fastify/rate-limit';
import Fastify, { LogController, type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import type { ZodType } from 'zod';
import { apiPrefix } from '@/types/contract';
import type { Capability } from '../capability';
import type { Context } from '../context';
import { Problem } from '../problems';
import { compiled } from './compiled';
import { replyWithProblem } from './errors';
import { describeApi } from './openApi';
import { registerRoute, type Gate } from './registerRoute';
import { observeRequests, requestIdOf } from './requestLog';
import { addSecurityHeaders } from './securityHeaders';
import { serveMetrics } from './serveMetrics';
import { serveWebApp } from './webApp';

const maxBodyBytes = 256 * 1024;
const requestsPerMinute = 6000;

/** Many clients send a JSON content type with every POST, also with no body. */
function acceptEmptyJson(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) =>
      body === '' ? done(null, undefined) : void parseJson(request, body, done),
  );
}

export async function buildApp(
  ctx: Context,
  capabilities: Capability[],
  gate: Gate,
): Promise<FastifyInstance> {
  const { proxyHops, publicUrl, demo } = ctx.settings;
  const app = Fastify({
    loggerInstance: ctx.log as FastifyBaseLogger,
    logController: new LogController({ disableRequestLogging: true }),
    genReqId: requestIdOf,
    bodyLimit: maxBodyBytes,
    requestTimeout: 300_000,
    trustProxy: (_address, hop) => hop < proxyHops,
    frameworkErrors: replyWithProblem,
  });
  app.decorateRequest('actor', null);
  app.setErrorHandler(replyWithProblem);
  app.setValidatorCompiler(validatorCompiler);
  // Parsing drops every field that the contract does not name.
  app.setSerializerCompiler<ZodType>(
    ({ schema }) =>
      (reply) =>
        JSON.stringify(compiled(schema).parse(reply)),
  );
  acceptEmptyJson(app);
  observeRequests(app, ctx.metrics);

  // A client that has already hung up has no address, which every rate limit needs.
  app.addHook('onRequest', (request, _reply, done) =>
    done(request.ip ? undefined : new Problem(400, 'The connection was closed.')),
  );
  await app.register(cookie);
  addSecurityHeaders(app, publicUrl.startsWith('https:'));
  // A flood guard in each process. Limits that must hold across processes use `spend`.
  await app.register(rateLimit, {
    max: requestsPerMinute * (demo?.rateLimitFactor ?? 1),
    timeWindow: 60_000,
    errorResponseBuilder: (_request, { after }) =>
      new Problem(429, `Too many requests. Try again in ${after}.`),
  });
  const routes = capabilities.flatMap((capability) => capability.routes ?? []);
  let openApi: object | undefined;
  app.get(`${apiPrefix}/openapi.json`, () => (openApi ??= describeApi(routes)));
  serveMetrics(
    app,
    ctx,
    capabilities.flatMap((capability) => capability.readings ?? []),
  );

  for (const capability of capabilities) {
    await capability.mount?.(app, ctx);
    for (const route of capability.routes ?? [])
      registerRoute(app, ctx, gate, { ...route, changes: capability.changes });
  }
  await serveWebApp(app);
  return app;
}
