import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import pLimit from 'p-limit';
import { migrate } from './migrate';
import { allOrNothing, type SqliteConnection } from './sqliteConnection';
import { takeTurns } from './turns';

/** What a read needs. The database and a transaction both offer it. */
export type Reader = Pick<SqliteRemoteDatabase, 'select' | 'selectDistinct' | 'values' | '$count'>;
export type Transaction = Reader & Pick<SqliteRemoteDatabase, 'insert' | 'update' | 'delete' | 'run'>;

/**
 * `projects`: downloaded projects, their properties, budgets and progress. `approvedPhotos`: those alone.
 * `sessions`: session rows. `entries`: entries and their photos.
 */
export type Topic = 'projects' | 'approvedPhotos' | 'sessions' | 'entries';

type Listener = (changed: readonly Topic[]) => void;

export interface Database extends Reader {
  /**
   * Runs `work` alone and all or nothing, then announces `topics`.
   * Inside it use only the transaction: a query on the database would wait for it for ever.
   */
  write<Result>(topics: readonly Topic[], work: (tx: Transaction) => Promise<Result>): Promise<Result>;
  /** A write of one statement, which is all or nothing by itself and takes one trip to SQLite. Unannounced. */
  writeOne(statement: (tx: Transaction) => PromiseLike<unknown>): Promise<void>;
  /** How many writes have been asked for. What was read stays true for as long as this stays the same. */
  writeCount(): number;
  /** Gives the function that stops listening. */
  onChange(topics: readonly Topic[], listener: Listener): () => void;
  close(): Promise<void>;
}

const PRAGMAS = `
  pragma journal_mode = wal; pragma synchronous = full; pragma foreign_keys = on;
  pragma temp_store = memory; pragma cache_size = -32000;`;

function drizzleOver(query: SqliteConnection['query']): SqliteRemoteDatabase {
  return drizzle(
    async (text, params: Parameters<typeof query>[1], method) => {
      const rows = await query(text, params);
      // Drizzle takes a missing first row as undefined, although its type does not say so.
      return { rows: method === 'get' ? (rows[0] as unknown[]) : rows };
    },
    undefined,
    { casing: 'snake_case' },
  );
}

/** Migrates a connection and puts a queue before it, since its transactions would absorb unrelated queries. */
export async function openDatabase(connection: SqliteConnection): Promise<Database> {
  try {
    await migrate(connection);
    await connection.exec(PRAGMAS);
  } catch (error) {
    await connection.close();
    throw error;
  }
  const turns = takeTurns();
  // Queries that one transaction starts together keep their order.
  const withinWrite = pLimit(1);
  const direct = drizzleOver((text, params) => withinWrite(() => connection.query(text, params)));
  const queued = drizzleOver((text, params) => turns.together(() => connection.query(text, params)));
  const listeners = new Set<{ topics: readonly Topic[]; listener: Listener }>();

  return Object.assign(queued, {
    async write<Result>(topics: readonly Topic[], work: (tx: Transaction) => Promise<Result>) {
      const drained = () => withinWrite(() => undefined);
      const result = await turns.alone(() => allOrNothing(connection, () => work(direct).finally(drained)));
      for (const watcher of [...listeners]) {
        if (watcher.topics.some((topic) => topics.includes(topic))) watcher.listener(topics);
      }
      return result;
    },
    writeOne: (statement: Parameters<Database['writeOne']>[0]) =>
      turns.alone(async () => void (await statement(direct))),
    writeCount: turns.aloneCount,
    onChange(topics: readonly Topic[], listener: Listener) {
      const watcher = { topics, listener };
      listeners.add(watcher);
      return () => void listeners.delete(watcher);
    },
    close: () => turns.alone(() => connection.close()),
  });
}
