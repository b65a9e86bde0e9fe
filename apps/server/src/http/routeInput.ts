import { ApiError, id, MEGABYTE, uuid, type RouteSpec } from '@progress/api';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { limitedStream } from './limitedStream';

const LISTED_FAULTS = 20;
// A long list of bad rows would otherwise fill the memory with one complaint for each field of each.
const STOP_AT_FIRST_FAULT = { abortEarly: true } as z.core.ParseContext<z.core.$ZodIssue>;
const FORM_BYTES = 16_384;

export const bodyLimitOf = (spec: RouteSpec): number => spec.bodyLimit ?? MEGABYTE;

export function paramsSchema({ path }: RouteSpec) {
  const names = [...path.matchAll(/:(\w+)/g)].map(([, name = '']) => name);
  return z.object(
    Object.fromEntries(names.map((name) => [name, /^(session|photo)Id$/.test(name) ? uuid : id])),
  );
}

function parse(schema: z.ZodType | undefined, input: unknown, { isSmall = true } = {}): unknown {
  const result = schema?.safeParse(input, isSmall ? undefined : STOP_AT_FIRST_FAULT);
  if (!result || result.success) return result?.data;
  const fields = result.error.issues
    .slice(0, LISTED_FAULTS)
    .map(({ path, message }) => ({ path: path.join('.'), message }));
  throw new ApiError('invalid_request', { fields });
}

/** Reads a request by its route's schemas. A refusal names the fields at fault. */
export function inputReader(spec: RouteSpec) {
  const params = paramsSchema(spec);
  return (request: FastifyRequest) => ({
    params: parse(params, request.params),
    query: parse(spec.query, request.query),
    body:
      spec.body === 'file'
        ? limitedStream(request, bodyLimitOf(spec))
        : parse(spec.body, request.body, { isSmall: Number(request.headers['content-length']) < FORM_BYTES }),
  });
}
