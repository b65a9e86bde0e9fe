import { join } from 'node:path';
import { Kysely, PostgresDialect, SqliteDialect, type Dialect } from 'kysely';
import type { Database } from './tables';

export interface StorageSettings {
  dataDir: string;
  databaseUrl?: string | undefined;
}

async function sqliteDialect(dataDir: string): Promise<Dialect> {
  const { default: Sqlite } = await import('better-sqlite3');
  const database = new Sqlite(join(dataDir, 'progress.sqlite'), { timeout: 15_000 });
  database.pragma('journal_mode = WAL');
  database.pragma('synchronous = FULL');
  database.pragma('foreign_keys = ON');
  return new SqliteDialect({ database });
}

async function postgresDialect(connectionString: string): Promise<Dialect> {
  const { default: pg } = await import('pg');
  // Amounts and their sums stay below 2^53, so they are read as numbers rather than strings.
  pg.types.setTypeParser(pg.types.builtins.INT8, Number);
  pg.types.setTypeParser(pg.types.builtins.NUMERIC, Number);
  return new PostgresDialect({ pool: new pg.Pool({ connectionString }) });
}

export async function connect({ dataDir, databaseUrl }: StorageSettings): Promise<Database> {
  return new Kysely({ dialect: await (databaseUrl ? postgresDialect(databaseUrl) : sqliteDialect(dataDir)) });
}
