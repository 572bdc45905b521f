import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { notFound } from '../errors';

/** Expo names built files by a hash of their content. */
const HASHED_NAME = /[.-][0-9a-f]{32}\./;

/** Serves the app's web build, and its page for any address that the app's own router should handle. */
export async function serveWebApp(app: FastifyInstance, root: string): Promise<void> {
  await app.register(fastifyStatic, {
    root,
    preCompressed: true,
    cacheControl: false,
    setHeaders(reply, path) {
      reply.header(
        'cache-control',
        HASHED_NAME.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache',
      );
    },
  });
  app.setNotFoundHandler((request, reply) => {
    const isFile = /\.\w+$/.test(request.url.split('?')[0] ?? '');
    if (isFile || !['GET', 'HEAD'].includes(request.method)) throw notFound('address');
    return reply.sendFile('index.html');
  });
}
