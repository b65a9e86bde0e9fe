import { DEFAULT_MIGRATION_TABLE, Migrator, sql, type Migration } from 'kysely';
import { OperatorError } from '../operatorError';
import * as firstRelease from './migrations/001-first-release';
import * as resendsAndReportIndexes from './migrations/002-resends-and-report-indexes';
import type { Database } from './tables';

/** Oldest first. A released migration is never edited. */
export const MIGRATIONS: Record<string, Migration> = {
  '001-first-release': firstRelease,
  '002-resends-and-report-indexes': resendsAndReportIndexes,
};

export const isFromNewerRelease = (migrations: string[]): boolean =>
  migrations.some((name) => !Object.hasOwn(MIGRATIONS, name));

export async function appliedMigrations(db: Database): Promise<string[]> {
  const tables = await db.introspection.getTables({ withInternalKyselyTables: true });
  if (!tables.some(({ name }) => name === DEFAULT_MIGRATION_TABLE)) return [];
  const query = sql<{ name: string }>`select name from ${sql.id(DEFAULT_MIGRATION_TABLE)} order by name`;
  return (await query.execute(db)).rows.map(({ name }) => name);
}

/** Upgrades the database to this release. Several processes may do so at once. */
export async function migrate(db: Database): Promise<void> {
  if (isFromNewerRelease(await appliedMigrations(db))) {
    throw new OperatorError(
      'The database is from a newer release, and was left as it is. Install that release.',
    );
  }
  const migrator = new Migrator({ db, provider: { getMigrations: () => Promise.resolve(MIGRATIONS) } });
  const { error } = await migrator.migrateToLatest();
  if (error) throw error as Error;
}
