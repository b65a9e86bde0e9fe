import { mkdir } from 'node:fs/promises';
import { connect, type StorageSettings } from './database/connect';
import { migrate } from './database/migrate';
import type { Services } from './services';

/** Opens the data folder and the database, creating and upgrading them as needed. */
export async function openServices(
  settings: StorageSettings & Pick<Services, 'publicUrl'>,
): Promise<Services> {
  const { dataDir, databaseUrl, publicUrl } = settings;
  const storage = { dataDir, databaseUrl };
  await mkdir(dataDir, { recursive: true, mode: 0o700 });
  const db = await connect(storage);
  await migrate(db);
  return { db, storage, now: () => Date.now(), publicUrl };
}
