import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { dirname, join } from 'node:path';

/** Serves a built folder, from the gzipped copies that the build leaves beside its files. */
export function addStaticFiles(app: FastifyInstance, root: string) {
  const hashedAssets = join(root, 'assets');
  app.register(fastifyStatic, {
    root,
    preCompressed: true,
    cacheControl: false,
    // The page and the service worker keep their names, so a browser must check them every time.
    setHeaders(reply, path) {
      const hashed = dirname(path) === hashedAssets;
      reply.header('cache-control', hashed ? 'public, max-age=31536000, immutable' : 'no-cache');
    },
  });
}
