import { ApiError } from '@progress/api';
import { sessionSight } from '@progress/domain';
import { readFile } from 'node:fs/promises';
import type { Handlers } from '../http/handler';
import { cleanCopyPath } from './photoCopies';
import { photoPath } from './photoFolder';
import { uploadPhoto } from './upload';

export const photoHandlers = {
  uploadPhoto,

  async getPhoto({ params, query, scope, session, user, request, reply }, { db, storage }) {
    const seesAll = sessionSight(scope.access, user.id, session) === 'full';
    const photo = await db
      .selectFrom('photo')
      .selectAll()
      .where('id', '=', params.photoId)
      .where('sessionId', '=', session.id)
      .where(seesAll ? 'entryId' : 'approvedVersion', 'is not', null)
      .executeTakeFirst();
    if (!photo) throw new ApiError('not_found');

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
