import { ApiError } from '@progress/api';
import type { FastifyRequest } from 'fastify';
import { Readable } from 'node:stream';

/** The raw body, which fails once it passes the limit. A declared length past it is refused unread. */
export function limitedStream(request: FastifyRequest, limit: number): Readable {
  if (Number(request.headers['content-length']) > limit) throw new ApiError('too_large', { limit });
  if (request.headers['content-length'] !== undefined) return request.raw;
  return Readable.from(
    (async function* () {
      let received = 0;
      for await (const chunk of request.raw.iterator({ destroyOnReturn: false }) as AsyncIterable<Buffer>) {
        received += chunk.length;
        if (received > limit) throw new ApiError('too_large', { limit });
        yield chunk;
      }
    })(),
  );
}
