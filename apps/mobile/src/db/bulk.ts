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
 * binding each value across the bridge to SQLite is what takes the time. They are built a statement
 * at a time, so the screen can redraw in between.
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

  for (let start = 0; start < sources.length; start += ROWS_A_STATEMENT) {
    const rows = sources.slice(start, start + ROWS_A_STATEMENT).map((source) => toCells(toRow(source)));
    await tx.run(
      sql`insert or replace into ${table} (${names}) select ${cells} from json_each(${JSON.stringify(rows)})`,
    );
    onStored?.(start + rows.length);
  }
}
