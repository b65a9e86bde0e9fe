import type { CompiledQuery, QueryResult } from 'kysely';
import { SqliteHandle } from './SqliteHandle';
import { SqliteWriter } from './SqliteWriter';

const IDLE_READERS = 2;

export interface OpenTransaction {
  handle: SqliteHandle;
  commit: () => Promise<void> | void;
  rollBack: () => Promise<void> | void;
}

/** One writing connection, taken in turns, and reading connections that never wait for it. */
export class SqliteFile {
  readonly #readers: SqliteHandle[] = [];

  private constructor(
    private readonly path: string,
    private readonly writer: SqliteWriter,
  ) {}

  static async open(path: string): Promise<SqliteFile> {
    return new SqliteFile(path, await SqliteWriter.open(path));
  }

  /** One statement outside a transaction. */
  async run<Row>(query: CompiledQuery): Promise<QueryResult<Row>> {
    const { writer } = this;
    if (!writer.handle.onlyReads(query.sql)) return writer.write((handle) => handle.run(query));
    // Each commit empties the other connections' page caches, but not the writer's.
    if (!writer.isWriting) return writer.handle.run(query);
    const reader = this.#takeReader();
    try {
      return reader.run(query);
    } finally {
      this.#returnReader(reader);
    }
  }

  beginSnapshot(): OpenTransaction {
    const handle = this.#takeReader();
    handle.run({ sql: 'begin' });
    const end = () => {
      if (handle.database.inTransaction) handle.run({ sql: 'rollback' });
      this.#returnReader(handle);
    };
    return { handle, commit: end, rollBack: end };
  }

  /** Resolves at this write's turn. Other writes wait until it ends. */
  beginWrite(): Promise<OpenTransaction> {
    return new Promise((grant, refuse) => {
      const written = this.writer.write(
        (handle) =>
          new Promise<void>((keep, undo) =>
            grant({
              handle,
              commit: () => (keep(), written),
              rollBack: () => (undo(new Error('A write that shared this commit failed')), ended),
            }),
          ),
      );
      const ended: Promise<void> = written.catch(refuse);
    });
  }

  #takeReader(): SqliteHandle {
    return this.#readers.pop() ?? new SqliteHandle(this.path, { readonly: true });
  }

  #returnReader(handle: SqliteHandle): void {
    if (this.#readers.length < IDLE_READERS) this.#readers.push(handle);
    else handle.database.close();
  }

  /** The writer closes last, which folds the log back into the database file. */
  close(): Promise<void> {
    for (const handle of this.#readers.splice(0)) handle.database.close();
    return this.writer.close();
  }
}
