import { LIMITS } from '@progress/domain';
import { eq, getTableColumns } from 'drizzle-orm';
import type { Reader } from '@/db/database';
import { entries, heldPhotos, photos, sessions, type HeldPhoto } from '@/db/schema';
import { upsertEntry, type DraftTools, type EntryTarget } from './draftRepository';

/** A picture whose file is in the photo folder. */
export type KeptPhoto = Pick<HeldPhoto, 'id' | 'localPath' | 'byteSize' | 'source' | 'takenAt'>;

/** Moves a reduced picture in. The file is stored before any row is written, so no row ever lacks a file. */
export async function keepPhoto(
  { files }: DraftTools,
  { uri, ...photo }: Pick<KeptPhoto, 'id' | 'source' | 'takenAt'> & { uri: string },
): Promise<KeptPhoto> {
  const localPath = `${photo.id}.jpg`;
  return { ...photo, localPath, byteSize: await files.keep(uri, localPath) };
}

/** Records a picture that waits for its fix, so that it outlives the app. */
export function holdPhoto({ db }: DraftTools, photo: HeldPhoto): Promise<unknown> {
  return db.write([], (tx) => tx.insert(heldPhotos).values(photo));
}

export const listHeldPhotos = (db: Reader) =>
  db
    .select({ ...getTableColumns(heldPhotos), projectId: sessions.projectId })
    .from(heldPhotos)
    .innerJoin(sessions, eq(sessions.id, heldPhotos.sessionId))
    .orderBy(heldPhotos.takenAt);

/** Ends the picture's hold, if it had one, in the same transaction. */
export function attachPhoto(tools: DraftTools, target: EntryTarget, photo: KeptPhoto) {
  const { id, localPath, byteSize, source, takenAt } = photo;
  const { lat, lng, accuracyM } = target.fix;
  return tools.db.write(['entries'], async (tx) => {
    const [entry] = await upsertEntry(tx, tools, target, {}).returning({ id: entries.id });
    if (!entry) return 'placeGone';
    const entryId = entry.id;
    if ((await tx.$count(photos, eq(photos.entryId, entryId))) >= LIMITS.photosPerEntry) return 'tooMany';
    await tx.delete(heldPhotos).where(eq(heldPhotos.id, id));
    await tx
      .insert(photos)
      .values({ id, entryId, localPath, byteSize, source, takenAt, lat, lng, accuracyM });
    return 'attached';
  });
}

/** For a picture that was not attached. */
export async function abandonPhoto({ db, files }: DraftTools, { id, localPath }: KeptPhoto): Promise<void> {
  await db.write([], (tx) => tx.delete(heldPhotos).where(eq(heldPhotos.id, id)));
  await files.remove(localPath);
}
