import Sqlite from 'better-sqlite3';
import { setImmediate as afterOtherRequests, setTimeout as sleep } from 'node:timers/promises';
import pLimit from 'p-limit';
import { SqliteHandle } from './SqliteHandle';

// A little longer than a job process may hold the write lock.
const LOCK_PATIENCE_MS = 65_000;
const LOCK_RETRY_MS = 5;
// Four times the default, so that a page which every write changes is copied out of the log less often.
const CHECKPOINT_PAGES = 4_000;
// A large import or a restore would otherwise leave the log at its size for good.
const KEPT_LOG_BYTES = 32 * 2 ** 20;

interface WaitingWrite {
  /** Gives the function that announces its result. */
  run: () => Promise<() => void>;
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

/** The one writing connection. Writes that arrive together share a commit, and so one wait for the disk. */
export class SqliteWriter {
  readonly #turn = pLimit(1);
  readonly #waiting: WaitingWrite[] = [];

  private constructor(readonly handle: SqliteHandle) {}

  static async open(path: string): Promise<SqliteWriter> {
    const handle = new SqliteHandle(path);
    await whenUnlocked(() => handle.database.pragma('journal_mode = WAL'));
    handle.database.exec(`pragma synchronous = FULL; pragma foreign_keys = ON; pragma busy_timeout = 0;
      pragma wal_autocheckpoint = ${CHECKPOINT_PAGES}; pragma journal_size_limit = ${KEPT_LOG_BYTES}`);
    return new SqliteWriter(handle);
  }

  get isWriting(): boolean {
    return this.handle.database.inTransaction;
  }

  /** All or nothing, with the connection to itself. It resolves once the work is on disk. */
  write<Result>(work: (handle: SqliteHandle) => Result | Promise<Result>): Promise<Result> {
    return new Promise((resolve, refuse) => {
      const run = async () => resolve.bind(null, await work(this.handle));
      if (this.#waiting.push({ run, refuse }) === 1) void this.#turn(() => this.#commitWaiting());
    });
  }

  async #commitWaiting(): Promise<void> {
    await afterOtherRequests();
    const writes = this.#waiting.splice(0);
    try {
      await whenUnlocked(() => this.#run('begin immediate'));
      const announcers = [];
      for (const write of writes)
        announcers.push(await (writes.length > 1 ? this.#apart(write) : write.run()));
      this.#run('commit');
      for (const announce of announcers) announce();
    } catch (error) {
      for (const { refuse } of writes) refuse(error);
      if (this.isWriting) this.#run('rollback');
    }
  }

  /** A write that fails is undone alone. */
  async #apart({ run, refuse }: WaitingWrite): Promise<() => void> {
    this.#run('savepoint write');
    const announce = await run().catch((error: unknown) => {
      // After some failures, such as a full disk, SQLite has already undone them all.
      if (!this.isWriting) throw error;
      this.#run('rollback to write');
      return () => refuse(error);
    });
    this.#run('release write');
    return announce;
  }

  #run(sql: string): void {
    this.handle.run({ sql });
  }

  close(): Promise<void> {
    return this.#turn(() => void this.handle.database.close());
  }
}
