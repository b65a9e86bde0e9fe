import type { FileUploader } from '@progress/api';

/**
 * One account's photo folder. A path is a file name inside it, such as "<uuid>.jpg",
 * because the folder itself moves when iOS updates the app.
 */
export interface PhotoFiles {
  /** Moves a temporary file in and gives its size. It leaves no partial file when it fails. */
  keep(temporaryUri: string, path: string): Promise<number>;
  write(path: string, bytes: Uint8Array<ArrayBuffer>): Promise<void>;
  /** Null when the file is missing. */
  size(path: string): Promise<number | null>;
  sha256(path: string): Promise<string>;
  /** Where an image component finds it, until `release` is called. */
  address(path: string): Promise<{ uri: string; release(): void }>;
  list(): Promise<string[]>;
  remove(path: string): Promise<void>;
  removeAll(): Promise<void>;
  upload: FileUploader;
}
