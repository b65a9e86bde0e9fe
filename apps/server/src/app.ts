import Fastify, { type FastifyInstance } from 'fastify';
import { handlers } from './handlers';
import { replyToErrors } from './http/errorReplies';
import { serveRoutes } from './http/serveRoutes';
import type { Services } from './services';

export async function createApp(services: Services): Promise<FastifyInstance> {
  const app = Fastify({ logger: { level: 'error' } });
  await app.register(
    (api, _options, done) => {
      replyToErrors(api);
      serveRoutes(api, services, handlers);
      done();
    },
    { prefix: '/api' },
  );
  return app;
}
