import { isNotNull } from 'drizzle-orm';
import { isAmong } from '@/db/bulk';
import type { Reader } from '@/db/database';
import { approvedPhotos, heldPhotos, photos } from '@/db/schema';
import type { PhotoFiles } from '@/types/photoFiles';

/** Deletes those of the files that no row names any more. Call it after the rows are gone, never before. */
export async function releasePhotoFiles(
  db: Reader,
  files: Pick<PhotoFiles, 'remove'>,
  paths: readonly (string | null)[],
): Promise<void> {
  const candidates = paths.filter((path) => path !== null);
  if (candidates.length === 0) return;
  const named = await db
    .select({ path: photos.localPath })
    .from(photos)
    .where(isAmong(photos.localPath, candidates))
    .union(db.select({ path: heldPhotos.localPath }).from(heldPhotos))
    .union(
      db
        .select({ path: approvedPhotos.localPath })
        .from(approvedPhotos)
        .where(isNotNull(approvedPhotos.localPath)),
    );
  const inUse = new Set(named.map(({ path }) => path));
  for (const path of new Set(candidates)) if (!inUse.has(path)) await files.remove(path);
}
