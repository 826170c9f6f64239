import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { webAppFolder } from '../paths';
import { Problem } from '../problems';

/** Serves the built web app, with its one page at every screen's address. */
export async function serveWebApp(app: FastifyInstance): Promise<void> {
  await app.register(fastifyStatic, {
    root: webAppFolder,
    preCompressed: true,
    cacheControl: false,
    setHeaders(response, path) {
      const isNamedByContent = /[.-][0-9a-f]{32}\./.test(path);
      response.setHeader(
        'cache-control',
        isNamedByContent ? 'public, max-age=31536000, immutable' : 'no-cache',
      );
    },
  });

  app.get('/privacy', (_request, reply) => reply.sendFile('privacy.html'));

  app.setNotFoundHandler((request, reply) => {
    const wantsPage =
      request.method === 'GET' && !/^\/(api|_expo|assets|\.well-known)\//.test(request.url);
    if (wantsPage && request.headers.accept?.includes('text/html'))
      return reply.sendFile('index.html');
    throw new Problem(404, 'There is no such route. /api/v1/openapi.json lists them all.');
  });
}
