import Sqlite from 'better-sqlite3';
import { openDatabase } from '@/db/database';
import type { SqliteConnection } from '@/db/sqliteConnection';

/** A real SQLite behind the app's connection. */
export function connectInNode(file = ':memory:'): SqliteConnection {
  const sqlite = new Sqlite(file);
  return {
    exec: async (statements) => void sqlite.exec(statements),
    async query(text, params) {
      const statement = sqlite.prepare(text);
      if (statement.reader) return statement.raw().all(params) as unknown[][];
      statement.run(params);
      return [];
    },
    close: async () => void sqlite.close(),
  };
}

export const openTestDatabase = (file?: string) => openDatabase(connectInNode(file));
