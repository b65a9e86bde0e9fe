import { ApiError } from '@progress/api';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { isDatabaseUnavailable, isDiskFull } from '../database/failures';

function asApiError(error: FastifyError, request: FastifyRequest): ApiError {
  if (error instanceof ApiError) return error;
  if (isDiskFull(error)) return new ApiError('disk_full');
  if (isDatabaseUnavailable(error)) return new ApiError('database_unavailable');
  if (error.statusCode === 413) return new ApiError('too_large', { limit: request.routeOptions.bodyLimit });
  if (error.statusCode === 415) return new ApiError('unsupported_type');
  if (error.statusCode && error.statusCode < 500) return new ApiError('invalid_request');
  // A phone that loses its signal mid-upload is no fault of the server's.
  if (error === request.raw.errored) return new ApiError('invalid_request');
  return new ApiError('internal');
}

export function replyWithError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const failure = asApiError(error, request);
  // The stack alone: a database error's other fields can quote a row.
  if (failure.status >= 500) request.log.error({ code: failure.code, stack: error.stack }, error.message);
  // A phone reads no answer until it has sent its whole upload, so the rest must be taken and dropped.
  request.raw.resume();
  // A handler may have described the file that it was about to send.
  for (const header of ['Content-Encoding', 'Content-Disposition', 'ETag']) reply.removeHeader(header);
  void reply
    .code(failure.status)
    .header('Cache-Control', 'no-store')
    .type('application/json')
    .send(failure.body);
}
