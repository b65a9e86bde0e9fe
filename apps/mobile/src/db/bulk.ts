import { getTableColumns, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { Transaction } from './database';

const ROWS_A_STATEMENT = 2_500;

/** `column in (…)` for a list of any length, as one variable. */
export const isAmong = (column: SQLWrapper, values: readonly string[]): SQL =>
  sql`${column} in (select value from json_each(${JSON.stringify(values)}))`;

/**
 * Inserts or replaces whole rows. They travel as one JSON text a statement,
 * since binding each value across the bridge to SQLite is what takes the time.
 */
export async function putRows<Table extends SQLiteTable>(
  tx: Transaction,
  table: Table,
  rows: readonly Table['$inferSelect'][],
  onStored?: (count: number) => void,
): Promise<void> {
  const columns = Object.entries(getTableColumns<SQLiteTable>(table));
  const cells = sql.raw(columns.map((_, index) => `value ->> ${index}`).join(', '));
  const toCells = (row: Record<string, unknown>) =>
    columns.map(([key, column]) => (row[key] === null ? null : column.mapToDriverValue(row[key])));

  for (let start = 0; start < rows.length; start += ROWS_A_STATEMENT) {
    const chunk = rows.slice(start, start + ROWS_A_STATEMENT);
    const json = JSON.stringify(chunk.map(toCells));
    await tx.run(
      sql`insert or replace into ${table} (${namesOf(columns)}) select ${cells} from json_each(${json})`,
    );
    onStored?.(start + chunk.length);
  }
}

function namesOf(columns: [string, unknown][]): SQL {
  return sql.join(
    columns.map(([key]) => sql.identifier(toSnakeCase(key))),
    sql`, `,
  );
}
