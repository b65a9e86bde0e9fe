import { join } from 'node:path';
import { Kysely } from 'kysely';
import type { Database } from './tables';

export interface StorageSettings {
  dataDir: string;
  databaseUrl?: string | undefined;
}

export const sqlitePath = (dataDir: string): string => join(dataDir, 'progress.sqlite');

/** Loads only the engine in use. */
export async function connect({ dataDir, databaseUrl }: StorageSettings): Promise<Database> {
  const dialect = databaseUrl
    ? (await import('./postgresDialect')).postgresDialect(databaseUrl)
    : await (await import('./sqlite/sqliteDialect')).sqliteDialect(sqlitePath(dataDir));
  return new Kysely({ dialect });
}
