import { ApiError } from '@progress/api';
import { sessionSight } from '@progress/domain';
import { readFile } from 'node:fs/promises';
import type { Database } from '../database/tables';
import type { Call, Handlers } from '../http/handler';
import { cleanCopyPath } from './photoCopies';
import { photoPath } from './photoFolder';
import { uploadPhoto } from './upload';

async function visiblePhoto(db: Database, { params, scope, user }: Call<'getPhoto'>) {
  const photo = await db
    .selectFrom('photo')
    .leftJoin('session', 'session.id', 'photo.sessionId')
    .selectAll('photo')
    .select(['session.status', 'session.propertyId'])
    .where('photo.id', '=', params.photoId)
    .where('photo.sessionId', '=', params.sessionId)
    .executeTakeFirst();
  if (!photo) throw new ApiError('not_found');
  if (photo.entryId === null && photo.userId === user.id) return { photo, seesAll: true };

  const { status } = photo;
  const sight =
    photo.entryId !== null && status ? sessionSight(scope.access, user.id, { ...photo, status }) : 'none';
  if (sight === 'none' || (sight === 'approvedOnly' && photo.approvedVersion === null))
    throw new ApiError('not_found');
  return { photo, seesAll: sight === 'full' };
}

export const photoHandlers = {
  uploadPhoto,

  async getPhoto(call, { db, storage }) {
    const { query, request, reply } = call;
    const { photo, seesAll } = await visiblePhoto(db, call);

    const untouched = seesAll && query.size === 'original';
    const etag = `"${photo.sha256}-${untouched ? 'sent' : query.size}"`;
    // The browser asks again each time, since a reversal or a change of role takes a photo away.
    void reply.headers({ etag, 'cache-control': 'private, no-cache' });
    if (request.headers['if-none-match'] === etag) {
      void reply.code(304);
      return Buffer.alloc(0);
    }
    const path = untouched
      ? photoPath(storage.dataDir, photo.file)
      : await cleanCopyPath(storage.dataDir, photo, query.size);
    void reply.type('image/jpeg');
    return readFile(path);
  },
} satisfies Partial<Handlers>;
