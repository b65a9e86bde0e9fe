import Sqlite from 'better-sqlite3';
import { setImmediate as afterOtherRequests, setTimeout as sleep } from 'node:timers/promises';
import pLimit from 'p-limit';
import { SqliteHandle } from './SqliteHandle';

// A little longer than a job process may hold the write lock.
const LOCK_PATIENCE_MS = 65_000;
const LOCK_RETRY_MS = 5;
const IDLE_READERS = 2;

/** A connection on loan. */
export interface Lease {
  handle: SqliteHandle;
  release: () => void;
}

interface WaitingWrite {
  /** Gives the function that announces its result. */
  run: () => () => void;
  refuse: (error: unknown) => void;
}

/** SQLite's own wait for a lock would stop the thread, and every other request with it. */
async function whenUnlocked<Result>(attempt: () => Result): Promise<Result> {
  const deadline = performance.now() + LOCK_PATIENCE_MS;
  for (;;) {
    try {
      return attempt();
    } catch (error) {
      const isLocked = error instanceof Sqlite.SqliteError && error.code.startsWith('SQLITE_BUSY');
      if (!isLocked || performance.now() > deadline) throw error;
      await sleep(LOCK_RETRY_MS);
    }
  }
}

/** One writing connection, taken in turns, and reading connections that never wait for it. */
export class SqliteFile {
  readonly #writeTurn = pLimit(1);
  readonly #readers: SqliteHandle[] = [];
  readonly #waiting: WaitingWrite[] = [];

  private constructor(
    private readonly path: string,
    private readonly writer: SqliteHandle,
  ) {}

  static async open(path: string): Promise<SqliteFile> {
    const writer = new SqliteHandle(path);
    await whenUnlocked(() => writer.database.pragma('journal_mode = WAL'));
    writer.database.exec('pragma synchronous = FULL; pragma foreign_keys = ON; pragma busy_timeout = 0');
    return new SqliteFile(path, writer);
  }

  leaseReader(): Lease {
    const handle = this.#readers.pop() ?? new SqliteHandle(this.path, { readonly: true });
    const release = () => {
      if (this.#readers.length < IDLE_READERS) this.#readers.push(handle);
      else handle.database.close();
    };
    return { handle, release };
  }

  /** One statement, all or nothing. Those that arrive together share a commit, and so one wait for the disk. */
  write<Result>(statement: (handle: SqliteHandle) => Result): Promise<Result> {
    return new Promise((resolve, refuse) => {
      const run = () => resolve.bind(null, statement(this.writer));
      if (this.#waiting.push({ run, refuse }) === 1) void this.#writeTurn(() => this.#commitWaiting());
    });
  }

  async #commitWaiting(): Promise<void> {
    await afterOtherRequests();
    const writes = this.#waiting.splice(0);
    const together = this.writer.database.transaction(() => writes.map(({ run }) => run()));
    const announcers =
      writes.length > 1 && (await whenUnlocked(() => together.immediate()).catch(() => false as const));
    if (announcers) return announcers.forEach((announce) => announce());
    // One that failed has undone them all. Taken singly, it fails alone.
    for (const { run, refuse } of writes) await whenUnlocked(run).then((announce) => announce(), refuse);
  }

  /** Resolves once a write transaction is open. Other writes wait until the lease is released. */
  beginWrite(): Promise<Lease> {
    return new Promise((grant, refuse) => {
      this.#writeTurn(async () => {
        await whenUnlocked(() => this.writer.run({ sql: 'begin immediate' }));
        await new Promise<void>((release) => grant({ handle: this.writer, release }));
      }).catch(refuse);
    });
  }

  /** The writer closes last, which folds the log back into the database file. */
  close(): Promise<void> {
    return this.#writeTurn(() => {
      for (const handle of [...this.#readers.splice(0), this.writer]) handle.database.close();
    });
  }
}
