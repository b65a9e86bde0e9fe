import type { ApprovedPhoto } from '@progress/api';
import { listPreviews, setPreview } from '@/repositories/approvedPhotoRepository';
import { releasePhotoFiles } from '@/repositories/photoFileRepository';
import { isRefusal } from './problems';
import type { DownloadOptions } from './refreshProject';
import type { SyncTools } from './syncTools';

/** What one project's approved photos may take on the phone. */
export const PREVIEW_CAP_BYTES = 100_000_000;
/** A download fails without these, and they are few so that it still ends on a poor link. */
const PREVIEWS_IN_A_DOWNLOAD = 24;
const AT_A_TIME = 4;

type Preview = Awaited<ReturnType<typeof listPreviews>>[number];

const previewPath = (photoId: string) => `${photoId}.preview.jpg`;

/** The newest previews, for a download to store with its project. Nothing is written yet. */
export async function fetchLatestPreviews(
  { client }: SyncTools,
  newestFirst: readonly ApprovedPhoto[],
  { signal, onProgress }: DownloadOptions,
) {
  const latest = newestFirst.slice(0, PREVIEWS_IN_A_DOWNLOAD);
  const fetched: { id: string; localPath: string; bytes: Uint8Array<ArrayBuffer> }[] = [];
  for (let start = 0; start < latest.length; start += AT_A_TIME) {
    onProgress?.({ step: 'latestPhotos', fraction: start / latest.length });
    await Promise.all(
      latest.slice(start, start + AT_A_TIME).map(async (photo) => {
        const bytes = await previewBytes(client, photo, signal);
        if (bytes) fetched.push({ id: photo.id, localPath: previewPath(photo.id), bytes });
      }),
    );
  }
  return fetched;
}

/** Keeps the newest approved photos on the phone, up to the cap. It carries on from where it was stopped. */
export async function fetchPreviews(
  tools: SyncTools,
  projectId: string,
  { signal, onProgress, capBytes = PREVIEW_CAP_BYTES }: DownloadOptions & { capBytes?: number } = {},
): Promise<void> {
  const previews = await listPreviews(tools.db, projectId);
  let [seen, keptBytes] = [0, 0];
  while (seen < previews.length && keptBytes < capBytes) {
    const group = previews.slice(seen, seen + AT_A_TIME);
    if (group.some(({ localPath }) => localPath === null)) {
      onProgress?.({ step: 'photos', fraction: Math.max(seen / previews.length, keptBytes / capBytes) });
    }
    for (const bytes of await Promise.all(group.map((preview) => keep(tools, preview, signal))))
      keptBytes += bytes;
    seen += group.length;
  }

  const tooOld = previews.slice(seen).filter(({ localPath }) => localPath !== null);
  if (tooOld.length === 0) return;
  await tools.db.write(['approvedPhotos'], async (tx) => {
    for (const { id } of tooOld) await setPreview(tx, id, { localPath: null, byteSize: 0 });
  });
  await releasePhotoFiles(
    tools.db,
    tools.files,
    tooOld.map(({ localPath }) => localPath),
  );
}

async function keep(
  { client, db, files }: SyncTools,
  preview: Preview,
  signal?: AbortSignal,
): Promise<number> {
  if (preview.localPath !== null) return preview.byteSize;
  const bytes = await previewBytes(client, preview, signal);
  if (!bytes) return 0;
  const localPath = previewPath(preview.id);
  await files.write(localPath, bytes);
  await db.write(['approvedPhotos'], (tx) =>
    setPreview(tx, preview.id, { localPath, byteSize: bytes.length }),
  );
  return bytes.length;
}

async function previewBytes(
  client: SyncTools['client'],
  { id, sessionId }: Pick<Preview, 'id' | 'sessionId'>,
  signal?: AbortSignal,
) {
  try {
    return await client.getPhoto({ sessionId, photoId: id }, 'preview', { signal });
  } catch (error) {
    // One photo that the server cannot give must not keep the older ones away.
    if (isRefusal(error, 'not_found', 'invalid_photo', 'internal')) return null;
    throw error;
  }
}
