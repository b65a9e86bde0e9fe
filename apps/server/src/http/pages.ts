import fastifyStatic from '@fastify/static';
import { ApiError } from '@progress/api';
import type { FastifyInstance } from 'fastify';
import { extname, join } from 'node:path';

// Vite and Expo put a hash of the content in these names.
const HASHED_FILE = /[\\/](assets|_expo)[\\/]/;

/** Serves a single-page app that the build put beside this code. Any page address gets its index.html. */
async function serveBuild(app: FastifyInstance, folder: string, prefix: string): Promise<void> {
  const root = join(import.meta.dirname, folder);
  await app.register(
    async (scope) => {
      await scope.register(fastifyStatic, {
        root,
        cacheControl: false,
        preCompressed: true,
        setHeaders: (response, path) => {
          const isHashed = HASHED_FILE.test(path.slice(root.length));
          response.setHeader('Cache-Control', isHashed ? 'public, max-age=31536000, immutable' : 'no-cache');
          response.setHeader('Vary', 'Accept-Encoding');
        },
      });
      scope.setNotFoundHandler((request, reply) => {
        const [path = ''] = request.url.split('?');
        if (!['GET', 'HEAD'].includes(request.method) || extname(path)) throw new ApiError('not_found');
        return reply.sendFile('index.html');
      });
    },
    { prefix },
  );
}

export const servePlatform = (app: FastifyInstance) => serveBuild(app, 'web', '');

export function servePhoneApp(app: FastifyInstance): Promise<void> {
  app.get('/phone', (_request, reply) => reply.redirect('/phone/'));
  return serveBuild(app, 'phone', '/phone');
}
