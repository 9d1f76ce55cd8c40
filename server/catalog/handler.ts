import { negotiate } from '@fastify/accept-negotiator';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { gzipSync } from 'node:zlib';
import { digest } from './catalog';

/** Answers `GET /catalog`. The body is compressed once, here, and never per request. */
export function catalogHandler(body: Buffer) {
  const gzipped = gzipSync(body);
  const tag = `"${digest(body)}"`;

  return (request: FastifyRequest, reply: FastifyReply) => {
    reply.headers({
      // Weak, because both encodings share it.
      etag: `W/${tag}`,
      vary: 'accept-encoding',
      'cache-control': 'no-cache',
      'x-catalog-bytes': body.length,
    });
    if (request.headers['if-none-match']?.includes(tag)) return reply.code(304).send();

    reply.type('application/json; charset=utf-8');
    return negotiate(request.headers['accept-encoding'] ?? '', ['gzip'])
      ? reply.header('content-encoding', 'gzip').send(gzipped)
      : reply.send(body);
  };
}
