import type { Moment } from '@/types/position';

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

/** The network corrects a phone's clock by a little now and then. */
const CLOCK_DRIFT_MS = 5_000;

/** The same measure across a restart of the app. Null when the phone was rebooted or its clock set back. */
export function msBetween(from: Moment, to: Moment): number | null {
  const [awake, wall] = [to.uptimeMs - from.uptimeMs, to.clockMs - from.clockMs];
  return awake < 0 || wall < awake - CLOCK_DRIFT_MS ? null : Math.max(awake, wall);
}
