/** Milliseconds since it was started. */
export type Stopwatch = () => number;

/**
 * The monotonic clock stands still while a phone sleeps, and the wall clock can be set back.
 * Taking the longer of the two means that neither makes an old fix look recent.
 */
export function startStopwatch(alreadyMs = 0): Stopwatch {
  const [monotonic, wall] = [performance.now(), Date.now()];
  return () => alreadyMs + Math.max(performance.now() - monotonic, Date.now() - wall);
}
