import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import type { SqliteConnection } from './sqliteConnection';

const fileName = (accountKey: string) => `${accountKey}.db`;

export async function connectToSqlite(accountKey: string): Promise<SqliteConnection> {
  const sqlite = await openDatabaseAsync(fileName(accountKey));
  return {
    exec: (statements) => sqlite.execAsync(statements),
    async query(text, params) {
      const statement = await sqlite.prepareAsync(text);
      try {
        const result = await statement.executeForRawResultAsync<Record<string, unknown>>(params);
        return await result.getAllAsync();
      } finally {
        // Finalizing repeats the statement's own error, which is already on its way.
        await statement.finalizeAsync().catch(() => undefined);
      }
    },
    close: () => sqlite.closeAsync(),
  };
}

export const deleteSqlite = (accountKey: string): Promise<void> => deleteDatabaseAsync(fileName(accountKey));
