import type { Bundle } from '@progress/api';
import { and, desc, eq, or } from 'drizzle-orm';
import { isAmong, putRows } from '@/db/bulk';
import type { Reader, Transaction } from '@/db/database';
import { approvedPhotos } from '@/db/schema';

const { id, sessionId, propertyId, localPath, byteSize } = approvedPhotos;

/** Applies a bundle's photos, keeping the previews already on the phone. Gives the files that may now be unused. */
export async function storeApprovedPhotos(tx: Transaction, bundle: Bundle): Promise<(string | null)[]> {
  const projectId = bundle.project.id;
  const listed = bundle.photos.map((photo) => photo.id);
  const touched = or(
    isAmong(id, listed),
    isAmong(sessionId, bundle.removed.photosOfSessionIds),
    isAmong(propertyId, bundle.removed.propertyIds),
  );
  const earlier = await tx
    .delete(approvedPhotos)
    .where(and(eq(approvedPhotos.projectId, projectId), bundle.full ? undefined : touched))
    .returning({ id, localPath, byteSize });
  const previews = new Map(earlier.map((photo) => [photo.id, photo]));
  await putRows(tx, approvedPhotos, bundle.photos, (photo) => ({
    ...photo,
    projectId,
    localPath: null,
    byteSize: 0,
    ...previews.get(photo.id),
  }));
  return earlier.map((photo) => photo.localPath);
}

/** Newest first. */
export function listPreviews(db: Reader, projectId: string) {
  return db
    .select({ id, sessionId, localPath, byteSize })
    .from(approvedPhotos)
    .where(eq(approvedPhotos.projectId, projectId))
    .orderBy(desc(approvedPhotos.approvedAt), id);
}

export async function setPreview(
  tx: Transaction,
  photoId: string,
  preview: { localPath: string | null; byteSize: number },
): Promise<void> {
  await tx.update(approvedPhotos).set(preview).where(eq(id, photoId));
}
