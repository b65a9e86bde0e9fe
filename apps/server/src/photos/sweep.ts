import { LIMITS } from '@progress/domain';
import { existsSync } from 'node:fs';
import { readdir, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import type { Services } from '../services';
import { incomingFolder, removePhotoFile } from './photoFolder';

const DAY_MS = 86_400_000;

/** Uploads that a killed server left half written. Another process may be writing the recent ones. */
async function sweepIncoming(folder: string, before: number): Promise<void> {
  for (const name of existsSync(folder) ? await readdir(folder) : []) {
    const file = await stat(join(folder, name)).catch(() => undefined);
    if (file && file.mtimeMs < before) await rm(join(folder, name), { force: true });
  }
}

/** Removes photos that no session claimed in time, and files that were replaced. */
export async function sweepPhotos({ db, storage, now }: Services): Promise<void> {
  const cutoff = now() - LIMITS.unclaimedPhotoDays * DAY_MS;
  const unclaimed = await db
    .deleteFrom('photo')
    .where('entryId', 'is', null)
    .where('uploadedAt', '<', cutoff)
    .returning('file')
    .execute();
  const strays = await db.deleteFrom('strayFile').where('strayedAt', '<', cutoff).returning('file').execute();
  for (const { file } of [...unclaimed, ...strays]) await removePhotoFile(storage.dataDir, file);
  await sweepIncoming(incomingFolder(storage.dataDir), now() - DAY_MS);
}
