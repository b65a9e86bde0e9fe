import { ApiError, routePath, routes, type PhotoReceipt } from '@progress/api';
import { LIMITS } from '@progress/domain';
import { prepared } from '../database/prepared';
import type { PhotoRow } from '../database/tables';
import type { Call } from '../http/handler';
import { writeProject } from '../projects/projectLock';
import type { Services } from '../services';
import { claimSession } from '../sessions/claims';
import { removePhotoFile, storePhotoFile } from './photoFolder';

type Upload = Pick<PhotoRow, 'id' | 'sessionId' | 'projectId' | 'userId' | 'file' | 'sha256' | 'uploadedAt'>;

export const remotePathOf = (photo: Pick<PhotoRow, 'id' | 'sessionId'>): string =>
  routePath(routes.getPhoto, { sessionId: photo.sessionId, photoId: photo.id });

/** Everything that decides an upload, in one query, because every photo pays for it. */
const standingOf = prepared(
  (db, { id, sessionId, projectId, userId }: Omit<Upload, 'file' | 'sha256' | 'uploadedAt'>) =>
    db.selectNoFrom((eb) => [
      eb
        .selectFrom('sessionClaim')
        .select('id')
        .where((claim) => claim.and({ id: sessionId, projectId, userId }))
        .as('ownClaim'),
      eb.selectFrom('session').select('status').where('id', '=', sessionId).as('status'),
      eb.selectFrom('photo').select('sessionId').where('id', '=', id).as('storedIn'),
      eb
        .selectFrom('photo')
        .select((photos) => photos.fn.countAll<number>().as('count'))
        .where('userId', '=', userId)
        .where('entryId', 'is', null)
        .as('unclaimed'),
    ]),
);

/** Other bytes under a known id. If a stored session shows the photo, a reviewer must look again. */
function replacePhoto(services: Services, upload: Upload): Promise<void> {
  return writeProject(services, upload.projectId, async ({ trx, project, at }) => {
    const old = await trx
      .selectFrom('photo')
      .selectAll()
      .where('id', '=', upload.id)
      .executeTakeFirstOrThrow();
    if (old.entryId !== null) {
      const revised = await trx
        .updateTable('session')
        .set((eb) => ({ revision: eb('revision', '+', 1), sentAt: at, version: project.version }))
        .where('id', '=', upload.sessionId)
        .where('status', '=', 'sent')
        .executeTakeFirst();
      if (revised.numUpdatedRows === 0n) throw new ApiError('session_reviewed');
    }
    await trx.insertInto('strayFile').values({ file: old.file, strayedAt: at }).execute();
    await trx.updateTable('photo').set(upload).where('id', '=', upload.id).execute();
  });
}

const insertOrTouch = prepared((db, upload: Upload) =>
  db
    .insertInto('photo')
    .values(upload)
    .onConflict((conflict) =>
      conflict
        .column('id')
        .doUpdateSet({ uploadedAt: upload.uploadedAt })
        .where('photo.sessionId', '=', upload.sessionId),
    )
    .returning(['file', 'sha256']),
);

/** Returns whether the new file is now the photo's. A repeat of the same bytes is a success that needs none. */
async function record(services: Services, upload: Upload): Promise<boolean> {
  const [stored] = await insertOrTouch(services.db, upload);
  if (!stored) throw new ApiError('id_in_use');
  if (stored.sha256 === upload.sha256) return stored.file === upload.file;
  await replacePhoto(services, upload);
  return true;
}

export async function uploadPhoto(call: Call<'uploadPhoto'>, services: Services): Promise<PhotoReceipt> {
  const { db, storage, now } = services;
  const owner = { projectId: call.scope.projectId, userId: call.user.id };
  const photo = { id: call.params.photoId, sessionId: call.params.sessionId, ...owner };

  const [standing] = await standingOf(db, photo);
  const { ownClaim = null, status = null, storedIn = null, unclaimed } = standing ?? {};
  if (call.scope.archived && storedIn === null) throw new ApiError('project_archived');
  if (storedIn === null && (unclaimed ?? 0) >= LIMITS.unclaimedPhotosPerUser) {
    throw new ApiError('too_many_uploads', { limit: LIMITS.unclaimedPhotosPerUser });
  }
  if (ownClaim !== null && storedIn === null && status !== null && status !== 'sent') {
    throw new ApiError('session_reviewed');
  }

  const stored = await storePhotoFile(storage.dataDir, call.body);
  try {
    if (ownClaim === null) await claimSession(db, { id: photo.sessionId, ...owner });
    if (!(await record(services, { ...photo, ...stored, uploadedAt: now() }))) {
      await removePhotoFile(storage.dataDir, stored.file);
    }
  } catch (error) {
    // After any other failure the row may have been committed, so the file stays.
    if (error instanceof ApiError) await removePhotoFile(storage.dataDir, stored.file);
    throw error;
  }
  return { remotePath: remotePathOf(photo), sha256: stored.sha256 };
}
