import { connect, type StorageSettings } from '../database/connect';
import type { Database } from '../database/tables';

/** Makes a job of work that needs the database, which it opens for itself. */
export const withOwnConnection =
  <Request, Result>(work: (db: Database, request: Request) => Promise<Result>) =>
  async ({ storage, request }: { storage: StorageSettings; request: Request }): Promise<Result> => {
    const db = await connect(storage);
    return work(db, request).finally(() => db.destroy());
  };
