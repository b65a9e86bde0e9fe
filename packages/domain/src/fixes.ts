import { distanceToSiteM, isWithinFence, type Fence, type LatLng } from './fence';

export const MAX_ACCURACY_M = 50;
export const MAX_FIX_AGE_MS = 30_000;
export const FIX_WAIT_MS = 30_000;
/** How long values stay editable after the last passing fix. */
export const EDIT_WINDOW_MS = 10 * 60_000;
/** How long a picture waits for a precise fix. */
export const PHOTO_HOLD_MS = 5 * 60_000;

export interface Reading extends LatLng {
  accuracyM: number | null;
  mocked?: boolean;
}

type PositionVerdict = 'pass' | 'mocked' | 'imprecise' | 'outside';
export interface PositionJudgement {
  verdict: PositionVerdict;
  distanceM: number;
  /** Also true of a rough fix 5 km away, which locks capture although it is imprecise. */
  showsOutside: boolean;
}

export const isPrecise = (accuracyM: number | null): boolean =>
  accuracyM !== null && accuracyM > 0 && accuracyM <= MAX_ACCURACY_M;

/** The check that the phone and the server both make. */
export function judgePosition(fence: Fence, reading: Reading): PositionJudgement {
  const distanceM = distanceToSiteM(fence, reading);
  if (isPrecise(reading.accuracyM) && !reading.mocked) {
    const inside = isWithinFence(fence, distanceM);
    return { verdict: inside ? 'pass' : 'outside', distanceM, showsOutside: !inside };
  }
  const errorM = reading.accuracyM ?? 0;
  // Accuracy is one standard deviation, so twice it must clear the fence.
  const showsOutside = errorM > 0 && !isWithinFence(fence, distanceM - 2 * errorM);
  return { verdict: reading.mocked ? 'mocked' : 'imprecise', distanceM, showsOutside };
}

/**
 * Whether a fix that has just arrived is fresh. The phone's clock may be wrong,
 * so a timestamp later than the previous fix's also shows that the provider is live.
 */
export function arrivedFresh(
  timestampMs: number,
  clockMs: number,
  previousTimestampMs: number | null,
): boolean {
  if (Math.abs(clockMs - timestampMs) <= MAX_FIX_AGE_MS) return true;
  return previousTimestampMs !== null && timestampMs > previousTimestampMs;
}
