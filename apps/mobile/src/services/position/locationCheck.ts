import { FIX_WAIT_MS } from '@progress/domain';
import type { JudgedFix, Obstacle, PassedFix } from '@/types/position';
import type { SiteTracker } from './siteTracker';

export type CheckRefusal = Obstacle | 'outside' | 'mocked' | 'imprecise' | 'noFix';

export type CheckState =
  | { phase: 'waiting'; fix: JudgedFix | null; secondsLeft: number }
  | { phase: 'refused'; fix: JudgedFix | null; refusal: CheckRefusal }
  | { phase: 'passed'; fix: JudgedFix | null; pass: PassedFix };

const WAIT_SECONDS = FIX_WAIT_MS / 1_000;
export const CHECK_BEGINS: CheckState = { phase: 'waiting', fix: null, secondsLeft: WAIT_SECONDS };

function checkState(tracker: SiteTracker, waitedMs: number): CheckState {
  const { currentFix: fix, currentPass: pass, status } = tracker;
  if (status.obstacle) return { phase: 'refused', fix: null, refusal: status.obstacle };
  if (pass) return { phase: 'passed', fix, pass };
  if (fix?.verdict === 'mocked' || fix?.verdict === 'outside') {
    return { phase: 'refused', fix, refusal: fix.verdict };
  }
  if (waitedMs >= FIX_WAIT_MS) return { phase: 'refused', fix, refusal: fix ? 'imprecise' : 'noFix' };
  return { phase: 'waiting', fix, secondsLeft: Math.ceil((FIX_WAIT_MS - waitedMs) / 1_000) };
}

/**
 * Reports the check until a fix passes. It goes on after a refusal, so that walking in or out to open sky
 * is enough. Returns the function that ends it.
 */
export function runLocationCheck(tracker: SiteTracker, report: (state: CheckState) => void): () => void {
  let waitingSince: number | null = null;
  let tick: ReturnType<typeof setTimeout> | undefined;

  const end = () => {
    clearTimeout(tick);
    unsubscribe();
  };
  const update = () => {
    clearTimeout(tick);
    const { started, obstacle } = tracker.status;
    // Time spent on the permission question or in the system's settings is no part of the wait.
    waitingSince = started && !obstacle ? (waitingSince ?? performance.now()) : null;
    const waitedMs = waitingSince === null ? 0 : performance.now() - waitingSince;
    const state = checkState(tracker, waitedMs);
    if (state.phase === 'passed') end();
    else tick = setTimeout(update, 1_000 - (waitedMs % 1_000));
    report(state);
  };
  const unsubscribe = tracker.subscribe(update);
  update();
  return end;
}
