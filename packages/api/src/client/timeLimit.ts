import { NetworkError } from '../routeCaller';

export const REQUEST_LIMIT_MS = 20_000;

interface Watchdog {
  signal: AbortSignal;
  /** Starts the wait again, and makes it last at least `atLeastMs`. */
  progressed(atLeastMs?: number): void;
}

/**
 * Gives up on `work` after `limitMs` with no progress reported, or when the caller cancels.
 * It does not wait for the transport to notice, since some never do.
 */
export function withTimeLimit<Result>(
  limitMs: number,
  cancel: AbortSignal | undefined,
  work: (watchdog: Watchdog) => Promise<Result>,
): Promise<Result> {
  if (cancel?.aborted) return Promise.reject(new NetworkError('cancelled'));
  const controller = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let settled = false;
  let onCancel = () => {};

  return new Promise<Result>((resolve, reject) => {
    const giveUp = (kind: 'timeout' | 'cancelled') => {
      reject(new NetworkError(kind));
      controller.abort();
    };
    const progressed = (atLeastMs = 0) => {
      clearTimeout(timer);
      if (!settled) timer = setTimeout(() => giveUp('timeout'), Math.max(limitMs, atLeastMs));
    };
    onCancel = () => giveUp('cancelled');
    cancel?.addEventListener('abort', onCancel);
    progressed();
    work({ signal: controller.signal, progressed }).then(resolve, reject);
  }).finally(() => {
    settled = true;
    clearTimeout(timer);
    cancel?.removeEventListener('abort', onCancel);
  });
}
