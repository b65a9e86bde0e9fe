import { ApiError } from '@progress/api';
import { LIMITS } from '@progress/domain';
import { LRUCache } from 'lru-cache';
import { createHash, randomUUID } from 'node:crypto';
import { mkdir, open, rename, rm, type FileHandle } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { Readable } from 'node:stream';
import { JpegInspector } from './jpegInspector';

// Fewer, larger writes; a slow upload still holds no more than this in memory.
const WRITE_BATCH_BYTES = 256 * 1024;

export const photoPath = (dataDir: string, file: string): string => join(dataDir, 'photos', file);
/** Uploads under way. It is inside the photo folder, so that a rename never crosses file systems. */
export const incomingFolder = (dataDir: string): string => photoPath(dataDir, 'incoming');

const madeFolders = new Set<string>();
// Kept open, since opening and closing one costs more than syncing it. A data folder has 256 of them.
const openFolders = new LRUCache<string, FileHandle>({
  max: 300,
  fetchMethod: (path) => open(path, 'r'),
  dispose: (folder) => void folder.close().catch(() => undefined),
});

async function syncFolder(path: string): Promise<void> {
  // Windows cannot open a folder, and journals its renames anyway.
  if (process.platform !== 'win32') await (await openFolders.forceFetch(path)).sync();
}

async function ensureFolder(path: string): Promise<void> {
  if (madeFolders.has(path)) return;
  if (await mkdir(path, { recursive: true })) await syncFolder(dirname(path));
  madeFolders.add(path);
}

async function append(file: FileHandle, batch: Buffer[], bytes: number): Promise<void> {
  const { bytesWritten } = await file.writev(batch);
  // This goes on after a short write, so a full disk is an error and never half a photo.
  if (bytesWritten < bytes) await file.appendFile(Buffer.concat(batch).subarray(bytesWritten));
}

async function writeChecked(file: FileHandle, body: Readable): Promise<string> {
  const [hash, jpeg] = [createHash('sha256'), new JpegInspector()];
  let [batch, batchBytes] = [[] as Buffer[], 0];
  const flush = async () => {
    const written = append(file, batch, batchBytes);
    // The disk's thread writes while this one hashes.
    for (const chunk of batch) hash.update(chunk);
    await written;
    [batch, batchBytes] = [[], 0];
  };
  // A refused body is left unread rather than destroyed, so that the refusal can still be sent.
  for await (const chunk of body.iterator({ destroyOnReturn: false }) as AsyncIterable<Buffer>) {
    jpeg.push(chunk);
    if (jpeg.isBroken) break;
    if (jpeg.pixels > LIMITS.photoPixels) throw new ApiError('too_large', { limit: LIMITS.photoPixels });
    batch.push(chunk);
    batchBytes += chunk.length;
    if (batchBytes >= WRITE_BATCH_BYTES) await flush();
  }
  if (!jpeg.isWhole) throw new ApiError('invalid_photo');
  await flush();
  return hash.digest('hex');
}

/** Stores a whole JPEG durably under a new name, or leaves nothing behind. */
export async function storePhotoFile(
  dataDir: string,
  body: Readable,
): Promise<{ file: string; sha256: string }> {
  const name = `${randomUUID()}.jpg`;
  const file = `${name.slice(0, 2)}/${name}`;
  const [temporary, final] = [join(incomingFolder(dataDir), name), photoPath(dataDir, file)];
  await Promise.all([ensureFolder(dirname(temporary)), ensureFolder(dirname(final))]);
  const handle = await open(temporary, 'wx');
  try {
    const sha256 = await writeChecked(handle, body);
    // No row names the file until its bytes and its name are both on disk, so they need no order.
    await Promise.all([
      handle.sync().then(() => handle.close()),
      rename(temporary, final).then(() => syncFolder(dirname(final))),
    ]);
    return { file, sha256 };
  } catch (error) {
    await handle.close();
    await Promise.all([temporary, final].map((path) => rm(path, { force: true })));
    throw error;
  }
}

export const removePhotoFile = (dataDir: string, file: string): Promise<void> =>
  rm(photoPath(dataDir, file), { force: true });
