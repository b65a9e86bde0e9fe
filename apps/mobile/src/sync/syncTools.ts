import type { ProgressClient } from '@progress/api';
import type { Database } from '@/db/database';
import type { PhotoFiles } from '@/types/photoFiles';

/** Everything that sync touches. It is all handed in, so the same code runs on a phone and under Node. */
export interface SyncTools {
  client: ProgressClient;
  db: Database;
  files: PhotoFiles;
  /** The phone's clock, which is evidence and orders nothing. */
  now(): Date;
  newId(): string;
  isOffline(): Promise<boolean>;
}
