import { ApiError } from '@progress/api';
import type { FastifyError, FastifyInstance } from 'fastify';

function asApiError(error: FastifyError): ApiError {
  if (error instanceof ApiError) return error;
  if (error.statusCode === 413) return new ApiError('too_large');
  if (error.statusCode === 415) return new ApiError('unsupported_type');
  if (error.statusCode && error.statusCode < 500) return new ApiError('invalid_request');
  return new ApiError('internal');
}

export function replyToErrors(app: FastifyInstance): void {
  app.setErrorHandler((error: FastifyError, request, reply) => {
    const failure = asApiError(error);
    if (failure.status >= 500) request.log.error(error);
    return reply.code(failure.status).type('application/json').send(failure.body);
  });
  app.setNotFoundHandler(() => {
    throw new ApiError('not_found');
  });
}
