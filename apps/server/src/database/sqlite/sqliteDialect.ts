import {
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
  type CompiledQuery,
  type DatabaseConnection,
  type Dialect,
  type Driver,
  type QueryResult,
  type TransactionSettings,
} from 'kysely';
import { SqliteFile, type Lease } from './SqliteFile';

/** Holds a real connection only for a statement, or from the start of a transaction to its end. */
class Connection implements DatabaseConnection {
  #transaction: Lease | undefined;

  constructor(private readonly file: SqliteFile) {}

  async executeQuery<Row>(query: CompiledQuery): Promise<QueryResult<Row>> {
    if (this.#transaction) return this.#transaction.handle.run(query);
    const { handle, release } = this.file.leaseReader();
    try {
      if (handle.onlyReads(query.sql)) return handle.run(query);
    } finally {
      release();
    }
    return this.file.write((writer) => writer.run(query));
  }

  streamQuery(): never {
    throw new Error('Read long results in pages');
  }

  /** Only a read-only snapshot asks for an isolation level, so it takes no write lock. */
  async begin({ isolationLevel }: TransactionSettings): Promise<void> {
    this.#transaction = isolationLevel ? this.file.leaseReader() : await this.file.beginWrite();
    if (isolationLevel) this.#transaction.handle.run({ sql: 'begin' });
  }

  end(sql: 'commit' | 'rollback'): Promise<void> {
    const handle = this.#transaction?.handle;
    // After some failures, such as a full disk, SQLite has already rolled back.
    if (sql === 'commit' || handle?.database.inTransaction) handle?.run({ sql });
    return this.release();
  }

  release(): Promise<void> {
    this.#transaction?.release();
    this.#transaction = undefined;
    return Promise.resolve();
  }
}

/** A migration then applies whole or not at all, and two processes take turns at it. */
class TransactionalAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

export async function sqliteDialect(path: string): Promise<Dialect> {
  const file = await SqliteFile.open(path);
  const driver: Driver = {
    init: () => Promise.resolve(),
    acquireConnection: () => Promise.resolve(new Connection(file)),
    beginTransaction: (connection: Connection, settings) => connection.begin(settings),
    commitTransaction: (connection: Connection) => connection.end('commit'),
    rollbackTransaction: (connection: Connection) => connection.end('rollback'),
    releaseConnection: (connection: Connection) => connection.release(),
    destroy: () => file.close(),
  };
  return {
    createDriver: () => driver,
    createAdapter: () => new TransactionalAdapter(),
    createQueryCompiler: () => new SqliteQueryCompiler(),
    createIntrospector: (db) => new SqliteIntrospector(db),
  };
}
