import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteStatement } from 'expo-sqlite';
import type { SqliteConnection } from './sqliteConnection';

const KEPT_STATEMENTS = 200;
const fileName = (accountKey: string) => `${accountKey}.db`;

export async function connectToSqlite(accountKey: string): Promise<SqliteConnection> {
  const sqlite = await openDatabaseAsync(fileName(accountKey));
  // Preparing and finalizing each cost a trip to SQLite's thread, as much as a small query itself.
  const prepared = new Map<string, SQLiteStatement>();

  async function finalizeAll() {
    // Finalizing repeats a statement's last error, which has already been thrown.
    for (const statement of prepared.values()) await statement.finalizeAsync().catch(() => undefined);
    prepared.clear();
  }

  return {
    exec: (statements) => sqlite.execAsync(statements),
    async query(text, params) {
      if (prepared.size >= KEPT_STATEMENTS) await finalizeAll();
      const statement = prepared.get(text) ?? (await sqlite.prepareAsync(text));
      prepared.set(text, statement);
      try {
        const result = await statement.executeForRawResultAsync<Record<string, unknown>>(params);
        return await result.getAllAsync();
      } catch (error) {
        await finalizeAll();
        throw error;
      }
    },
    async close() {
      await finalizeAll();
      await sqlite.closeAsync();
    },
  };
}

export const deleteSqlite = (accountKey: string): Promise<void> => deleteDatabaseAsync(fileName(accountKey));
