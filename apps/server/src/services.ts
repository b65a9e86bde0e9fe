import type { StorageSettings } from './database/connect';
import type { Database } from './database/tables';

/** What every handler may use. The clock is passed in so that tests and sample data can set it. */
export interface Services {
  db: Database;
  storage: StorageSettings;
  now: () => number;
  /** The origin that people open, where the operator has stated it. */
  publicUrl?: string | undefined;
}
