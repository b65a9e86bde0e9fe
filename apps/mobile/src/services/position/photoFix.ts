import { PHOTO_HOLD_MS } from '@progress/domain';
import type { PassedFix } from '@/types/position';
import type { SiteTracker } from './siteTracker';
import { startStopwatch } from './stopwatch';

export type PhotoFix = { fix: PassedFix } | { refusal: 'outside' | 'mocked' | 'holdExpired' | 'cancelled' };

/** The answer for a picture taken now, or null while the position is only imprecise or unknown. */
export function photoFixNow(tracker: SiteTracker): PhotoFix | null {
  const { currentPass, currentFix, contradiction } = tracker;
  if (currentPass) return { fix: currentPass };
  // Losing the signal after leaving must not let a picture be carried back onto the site.
  if (!currentFix) return contradiction && { refusal: contradiction };
  if (currentFix.verdict === 'mocked') return { refusal: 'mocked' };
  return currentFix.showsOutside ? { refusal: 'outside' } : null;
}

/** Holds a picture's place while the user steps to a window. */
export function awaitPhotoFix(tracker: SiteTracker, signal: AbortSignal, alreadyMs = 0): Promise<PhotoFix> {
  if (signal.aborted) return Promise.resolve({ refusal: 'cancelled' });
  const heldMs = startStopwatch(alreadyMs);
  return new Promise((resolve) => {
    const conclude = (outcome: PhotoFix | null) => {
      if (!outcome) return;
      clearTimeout(timer);
      unsubscribe();
      resolve(outcome);
    };
    const expired = { refusal: 'holdExpired' } as const;
    const timer = setTimeout(() => conclude(expired), PHOTO_HOLD_MS - alreadyMs);
    // Timers stand still while the phone sleeps, so the time is checked again with each fix.
    const unsubscribe = tracker.subscribe(() =>
      conclude(heldMs() > PHOTO_HOLD_MS ? expired : photoFixNow(tracker)),
    );
    signal.addEventListener('abort', () => conclude({ refusal: 'cancelled' }));
    tracker.requestFix();
  });
}
