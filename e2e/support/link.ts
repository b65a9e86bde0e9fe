import fastifyStatic from '@fastify/static';
import Fastify from 'fastify';
import { createServer, request as forward } from 'node:http';

/**
 * What lies between a phone and the server. It serves the app's browser build and passes the rest on.
 * Set `fault` to a function of `{ method, url }` that returns (or resolves to) one of:
 * nothing, 'drop-request', 'drop-reply', 'hold-reply', 'cut-reply', 'hang', or a `{ status, headers, body }` to answer with.
 */
export async function startLink(phoneDir, serverUrl: () => string) {
  const link: any = { down: false, fault: undefined, requests: [] };
  const files = Fastify();
  await files.register(fastifyStatic, { root: phoneDir, prefix: '/phone/', suppressWarning: true });
  await files.ready();

  const server = createServer(async (request, response) => {
    if (link.down) return request.socket.destroy();
    if (request.url.startsWith('/phone')) return files.routing(request, response);
    const seen: any = { method: request.method, url: request.url };
    link.requests.push(seen);
    const fault = await link.fault?.(seen);
    if (fault === 'drop-request') return request.socket.destroy();
    if (fault === 'hang') return request.resume();
    if (typeof fault === 'object') {
      return request
        .resume()
        .on('end', () => response.writeHead(fault.status, fault.headers).end(fault.body));
    }
    const options = { method: request.method, headers: request.headers, agent: false };
    const onward = forward(new URL(request.url, serverUrl()), options, (reply) => {
      Object.assign(seen, { status: reply.statusCode, bytes: Number(reply.headers['content-length'] ?? 0) });
      if (fault === 'hold-reply') return reply.resume();
      if (fault === 'drop-reply') return reply.resume().on('end', () => request.socket.destroy());
      // A browser silently repeats a request that dies on a reused connection, which would hide a fault.
      response.writeHead(reply.statusCode, { ...reply.headers, connection: 'close' });
      if (fault !== 'cut-reply') return reply.pipe(response);
      reply.once('data', (chunk) =>
        response.write(chunk.subarray(0, chunk.length / 2), () => request.socket.destroy()),
      );
    });
    onward.on('error', () => request.socket.destroy());
    request.on('error', () => onward.destroy()).pipe(onward);
  });
  await new Promise<void>((resolve) => server.listen(0, '127.0.0.1', resolve));

  return Object.assign(link, {
    url: `http://127.0.0.1:${(server.address() as any).port}`,
    close() {
      server.closeAllConnections();
      server.close();
    },
  });
}
