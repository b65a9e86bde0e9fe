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
import { SqliteFile, type OpenTransaction } from './SqliteFile';

/** Holds a real connection only for a statement, or from the start of a transaction to its end. */
class Connection implements DatabaseConnection {
  #transaction: OpenTransaction | undefined;

  constructor(private readonly file: SqliteFile) {}

  async executeQuery<Row>(query: CompiledQuery): Promise<QueryResult<Row>> {
    return (this.#transaction?.handle ?? this.file).run(query);
  }

  streamQuery(): never {
    throw new Error('Read long results in pages');
  }

  /** Only a read-only snapshot asks for an isolation level, so it takes no write lock. */
  async begin({ isolationLevel }: TransactionSettings): Promise<void> {
    this.#transaction = isolationLevel ? this.file.beginSnapshot() : await this.file.beginWrite();
  }

  async end(how: 'commit' | 'rollBack'): Promise<void> {
    const transaction = this.#transaction;
    this.#transaction = undefined;
    await transaction?.[how]();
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
    rollbackTransaction: (connection: Connection) => connection.end('rollBack'),
    releaseConnection: (connection: Connection) => connection.end('rollBack'),
    destroy: () => file.close(),
  };
  return {
    createDriver: () => driver,
    createAdapter: () => new TransactionalAdapter(),
    createQueryCompiler: () => new SqliteQueryCompiler(),
    createIntrospector: (db) => new SqliteIntrospector(db),
  };
}
