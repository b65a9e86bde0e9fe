import { ApiError, type SessionRecord } from '@progress/api';
import { updateRows } from '../database/bulk';
import { prepared } from '../database/prepared';
import type { PhotoRow } from '../database/tables';
import type { ProjectWrite } from '../projects/projectLock';

const UNCLAIMED = {
  entryId: null,
  position: null,
  takenAt: null,
  source: null,
  lat: null,
  lng: null,
  accuracyM: null,
  earlierFence: null,
};
const CLAIM_COLUMNS = ['uploadedAt', ...(Object.keys(UNCLAIMED) as (keyof typeof UNCLAIMED)[])] as const;

const uploadsOf = prepared((db, { sessionId }: { sessionId: string }) =>
  db.selectFrom('photo').selectAll().where('sessionId', '=', sessionId),
);

/** Ties the uploads to their entries, and lets go of any that an earlier revision had and this one lacks. */
export async function claimPhotos(
  { trx, at }: ProjectWrite,
  sessionId: string,
  record: SessionRecord,
  underEarlierFence: Set<string>,
): Promise<number> {
  const uploads = await uploadsOf(trx, { sessionId });
  const unlisted = new Map(uploads.map((upload) => [upload.id, upload]));
  const claimed: PhotoRow[] = [];
  const photoIds: string[] = [];

  for (const entry of record.entries) {
    for (const [position, { id, takenAt, source, lat, lng, accuracyM }] of entry.photos.entries()) {
      const upload = unlisted.get(id);
      unlisted.delete(id);
      const evidence = { takenAt: Date.parse(takenAt), source, lat, lng, accuracyM };
      const earlierFence = Number(underEarlierFence.has(id));
      if (upload) claimed.push({ ...upload, entryId: entry.id, position, ...evidence, earlierFence });
      else photoIds.push(id);
    }
  }
  if (photoIds.length > 0) throw new ApiError('photos_missing', { photoIds });

  const released = [...unlisted.values()]
    .filter((upload) => upload.entryId !== null)
    .map((upload) => ({ ...upload, ...UNCLAIMED, uploadedAt: at }));
  await updateRows(trx, 'photo', [...claimed, ...released], CLAIM_COLUMNS);
  return claimed.length;
}
