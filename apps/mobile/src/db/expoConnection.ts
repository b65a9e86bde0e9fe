import {
  deleteDatabaseAsync,
  openDatabaseAsync,
  type SQLiteBindParams,
  type SQLiteStatement,
} from 'expo-sqlite';
import type { SqliteConnection } from './sqliteConnection';

const KEPT_STATEMENTS = 200;
const fileName = (accountKey: string) => `${accountKey}.db`;

/** Finalizing repeats a statement's last error, which has already been thrown. */
const finalize = (statement: SQLiteStatement) => statement.finalizeAsync().catch(() => undefined);

async function readRows(statement: SQLiteStatement, params: SQLiteBindParams) {
  const result = await statement.executeForRawResultAsync<Record<string, unknown>>(params);
  return result.getAllAsync();
}

export async function connectToSqlite(accountKey: string): Promise<SqliteConnection> {
  const sqlite = await openDatabaseAsync(fileName(accountKey));
  // Preparing and finalizing each cost a trip to SQLite's thread, as much as a small query itself.
  const idle = new Map<string, SQLiteStatement>();

  return {
    exec: (statements) => sqlite.execAsync(statements),
    async query(text, params) {
      // A statement has one cursor, so it leaves the shelf while it runs.
      const kept = idle.get(text);
      idle.delete(text);
      const statement = kept ?? (await sqlite.prepareAsync(text));
      const rows = await readRows(statement, params).catch(async (error: unknown) => {
        await finalize(statement);
        throw error;
      });
      const [longestIdle = ''] = idle.keys();
      const spareText = idle.has(text) || idle.size < KEPT_STATEMENTS ? text : longestIdle;
      const spare = idle.get(spareText);
      idle.delete(spareText);
      idle.set(text, statement);
      if (spare) await finalize(spare);
      return rows;
    },
    async close() {
      await Promise.all([...idle.values()].map(finalize));
      idle.clear();
      await sqlite.closeAsync();
    },
  };
}

export const deleteSqlite = (accountKey: string): Promise<void> => deleteDatabaseAsync(fileName(accountKey));
