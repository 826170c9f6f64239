import type { FastifyInstance } from 'fastify';
import helmet from 'helmet';
import { apiPrefix } from '@/types/contract';

/** Uses helmet directly, since Fastify's plugin builds it anew for each request. */
export function addSecurityHeaders(app: FastifyInstance, isHttps: boolean): void {
  const protectPage = helmet({
    strictTransportSecurity: isHttps,
    contentSecurityPolicy: {
      directives: {
        // pdf.js decodes scanned pages with WebAssembly.
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        connectSrc: ["'self'", 'data:', 'blob:'],
        imgSrc: ["'self'", 'data:', 'blob:'],
        upgradeInsecureRequests: isHttps ? [] : null,
      },
    },
  });
  app.addHook('onRequest', (request, reply, done) => {
    if (!request.url.startsWith(`${apiPrefix}/`))
      return protectPage(request.raw, reply.raw, () => done());
    // The API serves no pages, so it needs only what keeps its replies from being used as one.
    reply
      .header('x-content-type-options', 'nosniff')
      .header('cross-origin-resource-policy', 'same-origin');
    done();
  });
}
