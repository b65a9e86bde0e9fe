import compress from '@fastify/compress';
import { ApiError } from '@progress/api';
import Fastify, { LogController, type FastifyInstance } from 'fastify';
import { handlers } from './handlers';
import { replyWithError } from './http/errorReplies';
import { acceptOnlyJson } from './http/jsonBodies';
import { DEFAULT_REQUESTS_PER_MINUTE, limitRate } from './http/rateLimit';
import { logRequests } from './http/requestLog';
import { addSecurityHeaders } from './http/securityHeaders';
import { serveRoutes } from './http/serveRoutes';
import type { Services } from './services';

// Longer than a job may take. A slow upload is never idle, so only a dead connection is cut.
const IDLE_CONNECTION_MS = 180_000;

export interface AppSettings {
  logLevel?: string;
  trustProxy?: string[];
  /** Requests a minute from one address. */
  rateLimit?: number;
}

export async function createApp(services: Services, settings: AppSettings = {}): Promise<FastifyInstance> {
  const { logLevel = 'error', trustProxy = false, rateLimit = DEFAULT_REQUESTS_PER_MINUTE } = settings;
  const app = Fastify({
    logger: { level: logLevel },
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy,
    connectionTimeout: IDLE_CONNECTION_MS,
    // Requests on open connections are answered as usual while the server stops.
    return503OnClosing: false,
    frameworkErrors: replyWithError,
  });
  app.setErrorHandler(replyWithError);
  logRequests(app);
  addSecurityHeaders(app);
  await limitRate(app, rateLimit);
  await app.register(compress, { encodings: ['gzip'], globalDecompression: false });
  await app.register(
    (api, _options, done) => {
      acceptOnlyJson(api);
      serveRoutes(api, services, handlers);
      api.all('/*', () => Promise.reject(new ApiError('not_found')));
      done();
    },
    { prefix: '/api' },
  );
  return app;
}
