import { ApiError, id, MEGABYTE, routes, uuid, type RouteName, type RouteSpec } from '@progress/api';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { Services } from '../services';
import { guard, type Grant } from './guard';
import type { Handlers } from './handler';
import { limitedStream } from './limitedStream';

const DEFAULT_BODY_LIMIT = MEGABYTE;
const LISTED_FAULTS = 20;

function paramsSchema({ path }: RouteSpec) {
  const names = [...path.matchAll(/:(\w+)/g)].map(([, name = '']) => name);
  return z.object(
    Object.fromEntries(names.map((name) => [name, /^(session|photo)Id$/.test(name) ? uuid : id])),
  );
}

function parse(schema: z.ZodType | undefined, input: unknown): unknown {
  const result = schema?.safeParse(input);
  if (!result || result.success) return result?.data;
  const fields = result.error.issues
    .slice(0, LISTED_FAULTS)
    .map(({ path, message }) => ({ path: path.join('.'), message }));
  throw new ApiError('invalid_request', { fields });
}

function serveRoute(app: FastifyInstance, services: Services, name: RouteName, handler: Handlers[RouteName]) {
  const spec: RouteSpec = routes[name];
  const { access, bodyLimit = DEFAULT_BODY_LIMIT } = spec;
  const params = paramsSchema(spec);
  const grants = new WeakMap<FastifyRequest, Grant>();
  const namesProject = typeof access === 'object' && 'project' in access;

  if (spec.body === 'file') {
    app.removeAllContentTypeParsers();
    app.addContentTypeParser('*', (_request, _payload, done) => done(null));
  }
  app.route({
    method: spec.method,
    url: spec.path,
    bodyLimit,
    onRequest: async (request) => {
      if (access !== 'public') grants.set(request, await guard(services, request, access));
    },
    handler: async (request, reply) => {
      const input = {
        params: parse(params, request.params),
        query: parse(spec.query, request.query),
        body: spec.body === 'file' ? limitedStream(request, bodyLimit) : parse(spec.body, request.body),
      };
      let grant = grants.get(request);
      if (namesProject && !grant?.scope) grant = await guard(services, request, access);
      // The route's own entry in the contract has shaped this call, which is what its handler's type states.
      const answer = await handler({ ...grant, ...input, request, reply } as never, services);
      return spec.reply === 'empty' ? reply.code(204).send() : answer;
    },
  });
}

/** Serves the contract: each route gets its access rule and its schemas, then its handler. */
export function serveRoutes(app: FastifyInstance, services: Services, handlers: Partial<Handlers>): void {
  for (const [name, handler] of Object.entries(handlers)) {
    // A plugin each, because content-type parsers belong to a plugin.
    void app.register((scope, _options, done) => {
      serveRoute(scope, services, name as RouteName, handler);
      done();
    });
  }
}
