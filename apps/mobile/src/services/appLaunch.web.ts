import type { LaunchObstacle } from '@/types/launch';

const LOCK_NAME = 'construction-progress-storage';
// After a reload, the page before may hold the lock for a moment.
const PATIENCE_MS = 1000;

/** Only one tab can open the database. Another waits its turn, and starts when the first one closes. */
export function claimStorage(onObstacle: (obstacle: LaunchObstacle) => void): Promise<void> {
  return new Promise((resolve, reject) => {
    if (!window.isSecureContext) return onObstacle('insecurePage');
    const waiting = setTimeout(() => onObstacle('otherTab'), PATIENCE_MS);
    navigator.locks
      .request(LOCK_NAME, () => {
        clearTimeout(waiting);
        keepForOffline();
        resolve();
        return new Promise<never>(() => {});
      })
      .catch(reject);
  });
}

function keepForOffline() {
  if (__DEV__) return;
  // The app still works online in a browser that refuses either.
  void Promise.allSettled([
    navigator.storage.persist(),
    navigator.serviceWorker?.register(`${process.env.EXPO_BASE_URL}/service-worker.js`),
  ]);
}
