import Sqlite from 'better-sqlite3';
import { rmSync } from 'node:fs';
import { basename, join } from 'node:path';
import { device } from './device';

const fileFor = (path) => join(device.folder, basename(path));

class NativeDatabase {
  constructor(path) {
    this.sqlite = new Sqlite(fileFor(path));
  }
  async initAsync() {}
  async execAsync(source) {
    this.sqlite.exec(source);
  }
  async prepareAsync(native, source) {
    native.statement = this.sqlite.prepare(source);
  }
  async closeAsync() {
    this.sqlite.close();
  }
}

class NativeStatement {
  async runAsync(_database, params) {
    const values = Object.values(params);
    if (!this.statement.reader) return { ...this.statement.run(values), firstRowValues: null };
    const [first = null, ...rest] = this.statement.raw().all(values);
    this.rest = rest;
    return { changes: 0, firstRowValues: first };
  }
  async getAllAsync() {
    return this.rest;
  }
  async getColumnNamesAsync() {
    return this.statement.columns().map(({ name }) => name);
  }
  async finalizeAsync() {}
}

/** A real SQLite in place of expo-sqlite's native module, so that the library's own JavaScript still runs. */
export const nativeSqlite = {
  NativeDatabase,
  NativeStatement,
  defaultDatabaseDirectory: '/databases',
  ensureDatabasePathExistsAsync: async () => {},
  deleteDatabaseAsync: async (path) => rmSync(fileFor(path)),
};
