import { File, Paths } from 'expo-file-system';

/** Frees a picture that the camera, the picker or the resizer left in the cache. */
export function releaseTemporaryPicture(uri: string): void {
  if (!uri.startsWith(Paths.cache.uri)) return;
  try {
    new File(uri).delete();
  } catch {
    // It was already moved into storage, or the system will clear it with the cache.
  }
}
