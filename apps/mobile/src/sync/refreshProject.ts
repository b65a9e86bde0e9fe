import type { Topic, Transaction } from '@/db/database';
import type { LocalProject } from '@/db/schema';
import { setPreview, storeApprovedPhotos } from '@/repositories/approvedPhotoRepository';
import { readProject } from '@/repositories/budgetRepository';
import { storeBudget } from '@/repositories/bundleRepository';
import { releasePhotoFiles } from '@/repositories/photoFileRepository';
import { clearDownload, noteRefreshed, storeProject } from '@/repositories/projectRepository';
import { listStoredSessions } from '@/repositories/storedSessionRepository';
import { fetchLatestPreviews } from './fetchPreviews';
import { mergeOwnSessions, restoreServerCopies, sessionsToFetch, settleUnlisted } from './ownSessions';
import { isRefusal, throwIfCancelled } from './problems';
import type { SyncTools } from './syncTools';

export type DownloadProgress =
  | { step: 'receiving'; bytes: number; total: number | null }
  | { step: 'latestPhotos' | 'storing' | 'photos'; fraction: number };

export interface DownloadOptions {
  signal?: AbortSignal;
  onProgress?: (progress: DownloadProgress) => void;
}

export const EVERY_TOPIC: Topic[] = ['projects', 'approvedPhotos', 'sessions', 'entries'];

/** Stores a project all or nothing, with the user's own sessions and its latest photos. It throws the client's errors. */
export async function downloadProject(tools: SyncTools, projectId: string, options: DownloadOptions = {}) {
  while (!(await pull(tools, projectId, await readProject(tools.db, projectId), options)));
}

/** Brings a project on the phone up to date, or clears it if the user's access has ended. Unsent work stays. */
export async function refreshProject(tools: SyncTools, projectId: string, options: DownloadOptions = {}) {
  for (;;) {
    const before = await readProject(tools.db, projectId);
    if (!before || before.availability === 'removed') return;
    try {
      if (await pull(tools, projectId, before, options)) return;
    } catch (error) {
      if (!isRefusal(error, 'not_found')) throw error;
      if (
        await commit(tools, projectId, before, EVERY_TOPIC, (tx) =>
          clearDownload(tx, projectId, 'accessEnded'),
        )
      )
        return;
    }
  }
}

/** False when the local copy changed meanwhile, so that what was fetched no longer applies to it. */
async function pull(
  tools: SyncTools,
  projectId: string,
  before: LocalProject | null,
  options: DownloadOptions,
) {
  const { client, db, files } = tools;
  const { signal, onProgress } = options;
  const sentBefore = await listStoredSessions(db, projectId);
  const reply = await client.getBundle(
    projectId,
    before?.cursor ? { cursor: before.cursor, etag: before.etag } : null,
    {
      signal,
      onProgress: (bytes, total) => onProgress?.({ step: 'receiving', bytes, total }),
    },
  );
  const at = tools.now().toISOString();
  if (!reply) {
    return commit(tools, projectId, before, ['projects', 'sessions'], async (tx) => {
      await noteRefreshed(tx, projectId, at);
      return restoreServerCopies(tx);
    });
  }

  const { bundle, etag } = reply;
  const own = await client.getOwnSessions(projectId, sessionsToFetch(bundle, sentBefore), { signal });
  const previews = before?.cursor ? [] : await fetchLatestPreviews(tools, bundle.photos, options);
  const store = async (tx: Transaction) => {
    await storeProject(tx, bundle, etag, at);
    await storeBudget(tx, bundle, (fraction) => {
      throwIfCancelled(signal);
      onProgress?.({ step: 'storing', fraction });
    });
    const unused = [
      await storeApprovedPhotos(tx, bundle),
      await mergeOwnSessions(tx, own, sentBefore),
      await settleUnlisted(tx, bundle, sentBefore),
      await restoreServerCopies(tx),
    ];
    for (const { id, localPath, bytes } of previews) {
      await files.write(localPath, bytes);
      await setPreview(tx, id, { localPath, byteSize: bytes.length });
    }
    throwIfCancelled(signal);
    return unused.flat();
  };
  return commit(tools, projectId, before, EVERY_TOPIC, store).catch(async (error: unknown) => {
    await releasePhotoFiles(
      db,
      files,
      previews.map(({ localPath }) => localPath),
    );
    throw error;
  });
}

async function commit(
  { db, files }: SyncTools,
  projectId: string,
  before: LocalProject | null,
  topics: Topic[],
  apply: (tx: Transaction) => Promise<(string | null)[]>,
): Promise<boolean> {
  const unusedFiles = await db.write(topics, async (tx) => {
    const current = await readProject(tx, projectId);
    const unchanged = current?.cursor === before?.cursor && current?.availability === before?.availability;
    return unchanged ? apply(tx) : null;
  });
  await releasePhotoFiles(db, files, unusedFiles ?? []);
  return unusedFiles !== null;
}
