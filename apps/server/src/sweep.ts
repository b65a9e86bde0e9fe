import { sweepPhotos } from './photos/sweep';
import type { Services } from './services';

/** Removes what has expired. Several processes may run it at once. */
export async function sweep(services: Services): Promise<void> {
  for (const table of ['token', 'link', 'signInFailure'] as const) {
    await services.db.deleteFrom(table).where('expiresAt', '<=', services.now()).execute();
  }
  await sweepPhotos(services);
}
