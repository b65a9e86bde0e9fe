import { ERRORS, routes, type RouteAccess, type RouteSpec } from '@progress/api';
import { z } from 'zod';
import manifest from '../../../../package.json';
import { COOKIE_NAME } from '../accounts/presentedToken';
import { paramsSchema } from './routeInput';

type Side = 'input' | 'output';

const errorBody = z.object({
  code: z.enum(Object.keys(ERRORS)),
  message: z.string(),
  details: z.looseObject({}).optional(),
});

function jsonSchema(schema: z.ZodType, io: Side) {
  const { $schema, ...described } = z.toJSONSchema(schema, { io });
  return described;
}

const contentOf = (schema: z.ZodType | 'file', io: Side) =>
  schema === 'file'
    ? { 'application/octet-stream': {} }
    : { 'application/json': { schema: jsonSchema(schema, io) } };

function parametersOf(place: 'path' | 'query', fields: z.ZodType | undefined) {
  const { properties = {}, required = [] } = fields ? jsonSchema(fields, 'input') : {};
  return Object.entries(properties).map(([name, schema]) => ({
    name,
    in: place,
    required: required.includes(name),
    schema,
  }));
}

function describeAccess(access: RouteAccess): string {
  if (typeof access === 'string') {
    return { public: 'Open to anyone.', signedIn: 'For anyone signed in.', admin: 'For admins.' }[access];
  }
  return `Needs the right \`${'project' in access ? access.project : access.session}\` in the project.`;
}

function operationOf(operationId: string, spec: RouteSpec) {
  return {
    operationId,
    summary: spec.summary,
    description: describeAccess(spec.access),
    ...(spec.access === 'public' && { security: [] }),
    parameters: [...parametersOf('path', paramsSchema(spec)), ...parametersOf('query', spec.query)],
    ...(spec.body && { requestBody: { required: true, content: contentOf(spec.body, 'input') } }),
    responses: {
      ...(spec.reply === 'empty'
        ? { 204: { description: 'Done' } }
        : { 200: { description: 'Done', content: contentOf(spec.reply, 'output') } }),
      default: { $ref: '#/components/responses/Error' },
    },
  };
}

let document: ReturnType<typeof describeContract> | undefined;

function describeContract() {
  const paths: Record<string, Record<string, object>> = {};
  for (const [name, spec] of Object.entries<RouteSpec>(routes)) {
    const path = spec.path.replace(/:(\w+)/g, '{$1}');
    paths[path] = { ...paths[path], [spec.method.toLowerCase()]: operationOf(name, spec) };
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Construction Progress Tracker', version: manifest.version },
    servers: [{ url: '/api' }],
    security: [{ token: [] }, { cookie: [] }],
    paths,
    components: {
      responses: {
        Error: { description: 'A refusal or a failure', content: contentOf(errorBody, 'output') },
      },
      securitySchemes: {
        token: { type: 'http', scheme: 'bearer' },
        cookie: { type: 'apiKey', in: 'cookie', name: COOKIE_NAME },
      },
    },
  };
}

export const openApiDocument = () => (document ??= describeContract());
