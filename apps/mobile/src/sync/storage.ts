import { releasePhotoFiles } from '@/repositories/photoFileRepository';
import { clearDownload } from '@/repositories/projectRepository';
import { readWholeSession } from '@/repositories/sessionRepository';
import { attachPhotoFile, detachSentPhotos } from '@/repositories/storageRepository';
import { EVERY_TOPIC } from './refreshProject';
import type { SyncTools } from './syncTools';

/** Drafts and ready sessions stay, and can still be sent. */
export async function removeDownload({ db, files }: SyncTools, projectId: string): Promise<void> {
  await releasePhotoFiles(
    db,
    files,
    await db.write(EVERY_TOPIC, (tx) => clearDownload(tx, projectId, 'removed')),
  );
}

/** Deletes the phone's copies of photos that the server has. */
export async function freeSentPhotos({ db, files }: SyncTools): Promise<void> {
  await releasePhotoFiles(db, files, await db.write(['entries'], detachSentPhotos));
}

/** Brings back the photos of a sent session that only the server has, so that a duplicate can send them again. */
export async function fetchSessionPhotos({ client, db, files }: SyncTools, sessionId: string): Promise<void> {
  const session = await readWholeSession(db, sessionId);
  for (const photo of session?.entries.flatMap((entry) => entry.photos) ?? []) {
    if (photo.localPath !== null && (await files.size(photo.localPath))) continue;
    const bytes = await client.getPhoto({ sessionId, photoId: photo.id }, 'original');
    const path = `${photo.id}.jpg`;
    await files.write(path, bytes);
    await db.write(['entries'], (tx) => attachPhotoFile(tx, photo.id, path, bytes.length));
  }
}
