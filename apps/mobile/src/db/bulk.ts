import { getTableColumns, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { Transaction } from './database';

const ROWS_A_STATEMENT = 2_500;

/** `column in (…)` for a list of any length, as one variable. */
export const isAmong = (column: SQLWrapper, values: readonly string[]): SQL =>
  sql`${column} in (select value from json_each(${JSON.stringify(values)}))`;

/**
 * Inserts or replaces one whole row for each source. Rows travel as one JSON text a statement, since
 * binding each value across the bridge to SQLite is what takes the time. The next text is built while
 * SQLite, on its own thread, stores this one.
 */
export async function putRows<Table extends SQLiteTable, Source>(
  tx: Transaction,
  table: Table,
  sources: readonly Source[],
  toRow: (source: Source) => Table['$inferSelect'],
  onStored?: (count: number) => void,
): Promise<void> {
  const columns = Object.entries(getTableColumns<SQLiteTable>(table));
  const names = sql.raw(columns.map(([key]) => `"${toSnakeCase(key)}"`).join(', '));
  const cells = sql.raw(columns.map((_, index) => `value ->> ${index}`).join(', '));
  const toCells = (row: Record<string, unknown>) =>
    columns.map(([key, column]) => (row[key] === null ? null : column.mapToDriverValue(row[key])));

  const encodeFrom = (start: number) =>
    JSON.stringify(sources.slice(start, start + ROWS_A_STATEMENT).map((source) => toCells(toRow(source))));

  let json = encodeFrom(0);
  for (let start = 0; start < sources.length; start += ROWS_A_STATEMENT) {
    const next = Math.min(start + ROWS_A_STATEMENT, sources.length);
    [json] = await Promise.all([
      next < sources.length ? afterYielding(() => encodeFrom(next)) : '',
      // Unless the rows are materialized, SQLite writes each one out as text again for every cell.
      tx.run(sql`
        with sent as materialized (select value from json_each(${json}))
        insert or replace into ${table} (${names}) select ${cells} from sent`),
    ]);
    onStored?.(next);
  }
}

const afterYielding = (work: () => string) => new Promise((resume) => setTimeout(resume, 0)).then(work);
