import Sqlite, { type Statement } from 'better-sqlite3';
import type { CompiledQuery, QueryResult } from 'kysely';
import { LRUCache } from 'lru-cache';

// In characters of SQL, which is what a statement's memory follows.
const STATEMENT_CACHE_SIZE = 200_000;
// Small, because the system caches the same file.
const PAGE_CACHE_KIB = 2_000;

/** One connection to the database file, which keeps its prepared statements. */
export class SqliteHandle {
  readonly database: Sqlite.Database;
  readonly #statements = new LRUCache<string, Statement>({
    maxSize: STATEMENT_CACHE_SIZE,
    sizeCalculation: (_statement, sql) => sql.length,
    memoMethod: (sql) => this.database.prepare(sql),
  });

  constructor(file: string, options: Sqlite.Options = {}) {
    this.database = new Sqlite(file, options);
    this.database.pragma(`cache_size = -${PAGE_CACHE_KIB}`);
  }

  onlyReads(sql: string): boolean {
    return this.#statements.memo(sql).readonly;
  }

  run<Row>({ sql, parameters = [] }: Pick<CompiledQuery, 'sql'> & Partial<CompiledQuery>): QueryResult<Row> {
    const statement = this.#statements.memo(sql);
    if (statement.reader) return { rows: statement.all(parameters) as Row[] };
    const { changes, lastInsertRowid } = statement.run(parameters);
    return { rows: [], numAffectedRows: BigInt(changes), insertId: BigInt(lastInsertRowid) };
  }
}
