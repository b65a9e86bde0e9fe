import { uploadWithAxios } from '@progress/api';
import type { PhotoFiles } from '@/types/photoFiles';
import { toHex } from './toHex';

function nullIfMissing(error: unknown): null {
  if (error instanceof DOMException && error.name === 'NotFoundError') return null;
  throw error;
}

/** The browser's private file system stands in for the documents folder. */
export function openPhotoFiles(accountKey: string): PhotoFiles {
  const name = `photos-${accountKey}`;
  const folder = async () =>
    (await navigator.storage.getDirectory()).getDirectoryHandle(name, { create: true });
  const read = async (path: string) => (await (await folder()).getFileHandle(path)).getFile();
  const remove = async (path: string) => void (await (await folder()).removeEntry(path).catch(nullIfMissing));

  async function write(path: string, content: Blob | Uint8Array<ArrayBuffer>): Promise<void> {
    try {
      const stream = await (await (await folder()).getFileHandle(path, { create: true })).createWritable();
      await new Blob([content]).stream().pipeTo(stream);
    } catch (error) {
      await remove(path);
      throw error;
    }
  }

  return {
    async keep(temporaryUri, path) {
      const blob = await (await fetch(temporaryUri)).blob();
      await write(path, blob);
      URL.revokeObjectURL(temporaryUri);
      return blob.size;
    },
    write,
    size: (path) => read(path).then((file) => file.size, nullIfMissing),
    sha256: async (path) =>
      toHex(await crypto.subtle.digest('SHA-256', await (await read(path)).arrayBuffer())),
    async address(path) {
      const uri = URL.createObjectURL(await read(path));
      return { uri, release: () => URL.revokeObjectURL(uri) };
    },
    async list() {
      const paths: string[] = [];
      for await (const path of (await folder()).keys()) paths.push(path);
      return paths;
    },
    remove,
    async removeAll() {
      await (
        await navigator.storage.getDirectory()
      )
        .removeEntry(name, { recursive: true })
        .catch(nullIfMissing);
    },
    upload: uploadWithAxios(read),
  };
}
