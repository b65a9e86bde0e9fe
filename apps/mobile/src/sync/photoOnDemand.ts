import pLimit from 'p-limit';
import type { SyncTools } from './syncTools';

const fewAtATime = pLimit(3);

/** Fetches the preview of a photo that only the server has. No row names its file, so the next launch clears it. */
export function fetchPreviewOnce(
  { client, files }: Pick<SyncTools, 'client' | 'files'>,
  photo: { sessionId: string; photoId: string },
  signal?: AbortSignal,
): Promise<string> {
  const path = `${photo.photoId}.seen.jpg`;
  return fewAtATime(async () => {
    if (!(await files.size(path)))
      await files.write(path, await client.getPhoto(photo, 'preview', { signal }));
    return path;
  });
}
