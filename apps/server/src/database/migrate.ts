import { Migrator } from 'kysely';
import * as firstRelease from './migrations/001-first-release';
import type { Database } from './tables';

const MIGRATIONS = { '001-first-release': firstRelease };

export async function migrate(db: Database): Promise<void> {
  const migrator = new Migrator({ db, provider: { getMigrations: () => Promise.resolve(MIGRATIONS) } });
  const { error } = await migrator.migrateToLatest();
  if (error) throw new Error('The database could not be migrated', { cause: error });
}
