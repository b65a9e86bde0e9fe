import { ApiError, NetworkError } from '@progress/api';
import type { Problem } from '@/types/problem';

/** A failure that the phone found by itself. */
export class ProblemError extends Error {
  constructor(readonly problem: Problem) {
    super(problem.code);
  }
}

/** What a proxy before the server means by its own error pages. */
const PROXY_REPLIES: Record<number, Problem['code']> = {
  413: 'too_large',
  500: 'internal',
  502: 'unreachable',
  503: 'unreachable',
  504: 'timeout',
};

export function problemOf(error: unknown): Problem {
  if (error instanceof ProblemError) return error.problem;
  if (error instanceof ApiError)
    return { code: error.code, ...(error.details && { details: error.details }) };
  if (error instanceof NetworkError) return { code: PROXY_REPLIES[error.status ?? 0] ?? error.kind };
  // The client throws nothing else, which leaves the database and the files.
  return { code: 'phone_storage' };
}

export const isRefusal = (error: unknown, ...codes: ApiError['code'][]): error is ApiError =>
  error instanceof ApiError && codes.includes(error.code);

const SHARED_TROUBLES: readonly Problem['code'][] = [
  'offline',
  'unreachable',
  'timeout',
  'cancelled',
  'unexpected_reply',
  'refresh_refused',
  'too_many_requests',
  'database_unavailable',
];

/** Whether the next session or project would only meet the same trouble. */
export const stopsTheRest = (problem: Problem): boolean => SHARED_TROUBLES.includes(problem.code);

const CONTENT_FAULTS: readonly Problem['code'][] = [
  'entries_outdated',
  'nothing_to_send',
  'invalid_value',
  'position_refused',
  'photo_lost',
  'invalid_photo',
  'later_send_stored',
];

/** Whether sending the same session again would only fail again. */
export const needsEditing = (problem: Problem): boolean => CONTENT_FAULTS.includes(problem.code);

export function throwIfCancelled(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw new NetworkError('cancelled');
}
