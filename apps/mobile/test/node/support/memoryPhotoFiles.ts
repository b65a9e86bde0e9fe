import { createHash } from 'node:crypto';
import { uploadWithAxios } from '@progress/api';
import type { PhotoFiles } from '@/types/photoFiles';

/** A photo folder in memory. Hand the same `disk` to a later one to reopen it. */
export function memoryPhotoFiles(disk = new Map<string, Uint8Array>()): PhotoFiles & { disk: typeof disk } {
  async function read(path: string) {
    const bytes = disk.get(path);
    if (!bytes) throw new Error(`No file ${path}`);
    return Buffer.from(bytes);
  }
  return {
    disk,
    async keep(temporaryUri, path) {
      const bytes = await read(temporaryUri);
      disk.set(path, bytes).delete(temporaryUri);
      return bytes.length;
    },
    write: async (path, bytes) => void disk.set(path, bytes),
    size: async (path) => disk.get(path)?.length ?? null,
    sha256: async (path) =>
      createHash('sha256')
        .update(await read(path))
        .digest('hex'),
    address: async (path) => ({ uri: `memory://${path}`, release() {} }),
    list: async () => [...disk.keys()],
    remove: async (path) => void disk.delete(path),
    removeAll: async () => disk.clear(),
    upload: uploadWithAxios(read),
  };
}
