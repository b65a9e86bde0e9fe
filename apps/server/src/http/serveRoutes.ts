import { routes, type RouteName, type RouteSpec } from '@progress/api';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { Services } from '../services';
import { guard, type Grant } from './guard';
import type { Handlers } from './handler';
import { bodyLimitOf, inputReader } from './routeInput';

function serveRoute(app: FastifyInstance, services: Services, spec: RouteSpec, handler: Handlers[RouteName]) {
  const { access } = spec;
  const readInput = inputReader(spec);
  const grants = new WeakMap<FastifyRequest, Grant>();
  const namesProject = typeof access === 'object' && 'project' in access;

  // A file is read by its handler, and a route with no body ignores whatever type a client names.
  if (typeof spec.body !== 'object') {
    app.removeAllContentTypeParsers();
    app.addContentTypeParser('*', (_request, _payload, done) => done(null));
  }
  app.route({
    method: spec.method,
    url: spec.path,
    bodyLimit: bodyLimitOf(spec),
    onRequest: async (request, reply) => {
      reply.header('Cache-Control', 'no-store');
      if (access !== 'public') grants.set(request, await guard(services, request, access));
    },
    handler: async (request, reply) => {
      const input = readInput(request);
      let grant = grants.get(request);
      if (namesProject && !grant?.scope) grant = await guard(services, request, access);
      // The route's own entry in the contract has shaped this call, which is what its handler's type states.
      const answer = await handler({ ...grant, ...input, request, reply } as never, services);
      return spec.reply === 'empty' ? reply.code(204).send() : answer;
    },
  });
}

/** Serves the contract: each route gets its access rule and its schemas, then its handler. */
export function serveRoutes(app: FastifyInstance, services: Services, handlers: Handlers): void {
  for (const [name, handler] of Object.entries(handlers)) {
    // A plugin each, because content-type parsers belong to a plugin.
    void app.register((scope, _options, done) => {
      serveRoute(scope, services, routes[name as RouteName], handler);
      done();
    });
  }
}
