import { connect, type StorageSettings } from '../database/connect';
import type { Database } from '../database/tables';
import { reportFile } from './reportFile';
import { trailFile } from './trailFile';

const withOwnConnection =
  <Request>(makeFile: (db: Database, request: Request) => Promise<Buffer>) =>
  async ({ storage, request }: { storage: StorageSettings; request: Request }): Promise<Buffer> => {
    const db = await connect(storage);
    return makeFile(db, request).finally(() => db.destroy());
  };

export const reportJob = withOwnConnection(reportFile);
export const trailJob = withOwnConnection(trailFile);
