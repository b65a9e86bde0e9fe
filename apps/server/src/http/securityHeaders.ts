import type { FastifyInstance } from 'fastify';
import helmet from 'helmet';

const SELF = "'self'";

// Fastify's own plugin for Helmet reads these settings again at every request.
export function addSecurityHeaders(app: FastifyInstance): void {
  const setHeaders = helmet({
    contentSecurityPolicy: {
      // Helmet's own list would upgrade requests to HTTPS, which breaks a server on plain HTTP.
      useDefaults: false,
      directives: {
        defaultSrc: [SELF],
        baseUri: [SELF],
        formAction: [SELF],
        frameAncestors: [SELF],
        objectSrc: ["'none'"],
        // The phone app's browser build runs SQLite as WebAssembly and reads its photos back as blobs.
        scriptSrc: [SELF, "'wasm-unsafe-eval'"],
        connectSrc: [SELF, 'blob:', 'data:'],
        imgSrc: [SELF, 'blob:', 'data:'],
        mediaSrc: [SELF, 'blob:'],
        fontSrc: [SELF, 'data:'],
        styleSrc: [SELF, "'unsafe-inline'"],
      },
    },
    // Browsers heed this only over HTTPS. Other names under the operator's domain are not ours to bind.
    strictTransportSecurity: { includeSubDomains: false },
  });
  app.addHook('onRequest', (request, reply, done) => setHeaders(request.raw, reply.raw, () => done()));
}
