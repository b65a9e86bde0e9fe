import Sqlite from 'better-sqlite3';
import { openDatabase } from '@/db/database';
import type { SqliteConnection } from '@/db/sqliteConnection';

/** A real SQLite behind the app's connection. */
export function connectTo(sqlite: Sqlite.Database): SqliteConnection {
  const prepared = new Map<string, Sqlite.Statement>();
  return {
    exec: async (statements) => void sqlite.exec(statements),
    async query(text, params) {
      const statement = prepared.get(text) ?? sqlite.prepare(text);
      prepared.set(text, statement);
      if (statement.reader) return statement.raw().all(params) as unknown[][];
      statement.run(params);
      return [];
    },
    close: async () => void sqlite.close(),
  };
}

export const connectInNode = (file = ':memory:') => connectTo(new Sqlite(file));
export const openTestDatabase = (file?: string) => openDatabase(connectInNode(file));
