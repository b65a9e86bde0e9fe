import { CryptoDigestAlgorithm, digest } from 'expo-crypto';
import { Directory, File, Paths, UploadType } from 'expo-file-system';
import type { PhotoFiles } from '@/types/photoFiles';
import { toHex } from './toHex';

export function openPhotoFiles(accountKey: string): PhotoFiles {
  const folder = () => new Directory(Paths.document, 'photos', accountKey);
  const fileAt = (path: string) => new File(folder(), path);
  const removeIfPresent = (target: File | Directory) => {
    if (target.exists) target.delete();
  };

  async function create(path: string, fill: (file: File) => void | Promise<void>): Promise<number> {
    folder().create({ intermediates: true, idempotent: true });
    try {
      await fill(fileAt(path));
      const { size } = fileAt(path);
      if (!size) throw new Error('The photo was stored empty');
      return size;
    } catch (error) {
      removeIfPresent(fileAt(path));
      throw error;
    }
  }

  // The library works synchronously, and a failure must still reach the caller as a rejection.
  const settle = <Result>(work: () => Result) => Promise.resolve().then(work);

  return {
    keep: (temporaryUri, path) => create(path, (file) => new File(temporaryUri).move(file)),
    write: async (path, bytes) => void (await create(path, (file) => file.write(bytes))),
    size: (path) => settle(() => (fileAt(path).exists ? fileAt(path).size : null)),
    sha256: async (path) => toHex(await digest(CryptoDigestAlgorithm.SHA256, await fileAt(path).bytes())),
    address: (path) => settle(() => ({ uri: fileAt(path).uri, release: () => undefined })),
    list: () => settle(() => (folder().exists ? folder().list() : []).map((file) => file.name)),
    remove: (path) => settle(() => removeIfPresent(fileAt(path))),
    removeAll: () => settle(() => removeIfPresent(folder())),
    async upload({ path, url, headers, signal, onProgress }) {
      const file = fileAt(path);
      // On iOS, uploading a missing file can crash the app.
      if (!file.exists) throw new Error('The photo is missing');
      return file.upload(url, {
        httpMethod: 'PUT',
        uploadType: UploadType.BINARY_CONTENT,
        sessionType: 'foreground',
        headers,
        signal,
        onProgress: ({ bytesSent }) => onProgress(Number(bytesSent)),
      });
    },
  };
}
