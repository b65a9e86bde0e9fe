import type { Transfer } from '@progress/api';
import type { LocalPhoto } from '@/db/schema';
import { setUploadState } from '@/repositories/sendRepository';
import type { WholeSession } from '@/repositories/sessionRepository';
import { ProblemError } from './problems';
import type { SyncTools } from './syncTools';

export interface SendProgress {
  /** Of the photos that were still to be uploaded. */
  sentBytes: number;
  /** Null once the photos are up and the record is on its way. */
  photo: { number: number; count: number; description: string } | null;
}

export interface SendOptions {
  signal?: AbortSignal;
  onProgress?: (progress: SendProgress) => void;
}

/** Uploads the photos that the server does not have yet, in order. The first failure stops it. */
export async function uploadPhotos(
  tools: SyncTools,
  session: WholeSession,
  { signal, onProgress }: SendOptions,
) {
  const photos = session.entries.flatMap(({ photos, description }) =>
    photos.map((photo) => ({ photo, description })),
  );
  let doneBytes = 0;
  for (const [index, { photo, description }] of photos.entries()) {
    if (photo.uploadState === 'uploaded') continue;
    const report = (bytes: number) =>
      onProgress?.({
        sentBytes: doneBytes + Math.min(bytes, photo.byteSize),
        photo: { number: index + 1, count: photos.length, description },
      });
    report(0);
    try {
      const remotePath = await uploadChecked(tools, session, photo, { signal, onProgress: report });
      await setUploadState(tools.db, [photo.id], { uploadState: 'uploaded', remotePath });
    } catch (error) {
      if (!signal?.aborted)
        await setUploadState(tools.db, [photo.id], { uploadState: 'failed', remotePath: null });
      throw error;
    }
    doneBytes += photo.byteSize;
  }
  onProgress?.({ sentBytes: doneBytes, photo: null });
}

async function uploadChecked(
  { client, files }: SyncTools,
  { id: sessionId, projectId }: WholeSession,
  { id: photoId, localPath: path }: LocalPhoto,
  transfer: Transfer,
): Promise<string> {
  const details = { photoIds: [photoId] };
  if (path === null || !(await files.size(path))) throw new ProblemError({ code: 'photo_lost', details });
  const sha256 = await files.sha256(path);
  const receipt = await client.uploadPhoto({ projectId, sessionId, photoId, path }, transfer);
  if (receipt.sha256 !== sha256) throw new ProblemError({ code: 'photo_damaged', details });
  return receipt.remotePath;
}
