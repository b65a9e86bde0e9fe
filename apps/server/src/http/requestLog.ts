import type { FastifyInstance } from 'fastify';

/** One line a request: writes and refusals at `info`, successful reads at `debug`. No header, query or body. */
export function logRequests(app: FastifyInstance): void {
  app.addHook('onResponse', (request, reply, done) => {
    const { method, ip } = request;
    const { statusCode: status } = reply;
    const level = method === 'GET' && status < 400 ? 'debug' : 'info';
    const [path] = request.url.split(/[?#]/);
    request.log[level]({ method, path, status, ms: Math.round(reply.elapsedTime), ip }, 'request');
    done();
  });
}
