import rateLimit from '@fastify/rate-limit';
import { ApiError } from '@progress/api';
import type { FastifyInstance, FastifyRequest } from 'fastify';

/** Room for a whole site office behind one address, each phone sending as fast as it can. */
export const DEFAULT_REQUESTS_PER_MINUTE = 30_000;

/** A script on the server itself, as opposed to a request that a proxy there passes on. */
const isLocalScript = ({ socket, headers }: FastifyRequest) =>
  ['127.0.0.1', '::1', '::ffff:127.0.0.1'].includes(socket.remoteAddress ?? '') &&
  !headers['x-forwarded-for'];

/** Counts by address, ahead of every other check, so a refusal costs no query. */
export async function limitRate(app: FastifyInstance, requestsPerMinute: number): Promise<void> {
  await app.register(rateLimit, { global: false });
  const count = app.createRateLimit({ max: requestsPerMinute, timeWindow: 60_000 });
  app.addHook('onRequest', async (request, reply) => {
    if (isLocalScript(request)) return;
    const standing = await count(request);
    if (standing.isAllowed || !standing.isExceeded) return;
    reply.header('Retry-After', standing.ttlInSeconds);
    throw new ApiError('too_many_requests');
  });
}
