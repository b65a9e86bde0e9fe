import type { LaunchObstacle } from '@/types/launch';

/** Resolves once this copy of the app may use the stored data. A phone runs only one copy. */
export function claimStorage(_onObstacle: (obstacle: LaunchObstacle) => void): Promise<void> {
  return Promise.resolve();
}
