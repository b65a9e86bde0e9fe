import { and, eq, isNotNull, not, notInArray, sql } from 'drizzle-orm';
import type { Reader, Transaction } from '@/db/database';
import { photos } from '@/db/schema';
import { isStored, photosOfSessions } from './storedSessionRepository';

interface ProjectStorage {
  /** The budget, estimated from its rows, with every photo. */
  bytes: number;
  /** Photos of sent sessions, which the server has too. */
  freeableBytes: number;
}

/** What a row takes beside its texts, with its indexes. */
const ROW_BYTES = 120;

export async function measureStorage(db: Reader, projectId: string): Promise<ProjectStorage> {
  const [[downloaded = 0, own = 0, freeableBytes = 0] = []] = await db.values<number[]>(sql`
    with files as (
      select max(photos.byte_size) as bytes, min(${isStored}) as freeable
      from sessions join entries on entries.session_id = sessions.id join photos on photos.entry_id = entries.id
      where sessions.project_id = ${projectId} and photos.local_path is not null
      group by photos.local_path
    )
    select
      (select total(${ROW_BYTES} + 2 * length(search_text)) from budget_lines where project_id = ${projectId})
        + (select total(${ROW_BYTES} + 2 * length(search_text)) from properties where project_id = ${projectId})
        + (select ${ROW_BYTES} * count(*) from approved_values where project_id = ${projectId})
        + (select total(byte_size) from approved_photos where project_id = ${projectId}),
      (select total(bytes) from files),
      (select total(bytes) from files where freeable)`);
  return { bytes: downloaded + own, freeableBytes };
}

/** Forgets the files of photos that the server has, and gives them. A file that unsent work shares stays. */
export async function detachSentPhotos(tx: Transaction): Promise<(string | null)[]> {
  const { localPath } = photos;
  const ofUnsentWork = tx
    .select({ localPath })
    .from(photos)
    .where(and(isNotNull(localPath), photosOfSessions(tx, not(isStored))));
  const freeable = and(isNotNull(localPath), notInArray(localPath, ofUnsentWork));
  const detached = await tx.select({ localPath }).from(photos).where(freeable);
  await tx.update(photos).set({ localPath: null, byteSize: 0 }).where(freeable);
  return detached.map((photo) => photo.localPath);
}

export async function attachPhotoFile(tx: Transaction, photoId: string, localPath: string, byteSize: number) {
  await tx.update(photos).set({ localPath, byteSize }).where(eq(photos.id, photoId));
}
