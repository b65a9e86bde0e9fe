import { CompiledQuery, type Insertable } from 'kysely';
import { setImmediate as letOthersRun } from 'node:timers/promises';
import { isPostgres } from './engine';
import type { Database, Tables } from './tables';

// Far below both engines' limits on the values in one statement.
const CHUNK_ROWS = 500;

/** Runs a query for each slice of a long list, in order, and joins the results. */
export async function inChunks<Input, Output>(
  inputs: readonly Input[],
  run: (chunk: Input[]) => Promise<Output[]>,
): Promise<Output[]> {
  const results: Output[][] = [];
  for (let start = 0; start < inputs.length; start += CHUNK_ROWS) {
    // SQLite answers at once, so a long list would otherwise hold up every other request.
    if (start > 0) await letOthersRun();
    results.push(await run(inputs.slice(start, start + CHUNK_ROWS)));
  }
  return results.flat();
}

type Row<Table extends keyof Tables> = Insertable<Tables[Table]>;

const quoted = (name: string) => `"${name.replaceAll('"', '""')}"`;

/** Counts the rows written. The SQL is put together here because the query builder takes longer than the database. */
async function writeRows(db: Database, table: keyof Tables, rows: readonly object[], onConflict: string) {
  const numbered = isPostgres(db);
  const counts = await inChunks(rows as Record<string, unknown>[], async (chunk) => {
    const columns = Object.keys(Object.assign({}, ...chunk) as object);
    const values: unknown[] = [];
    const placeFor = (value: unknown) => {
      values.push(value ?? null);
      return numbered ? `$${values.length}` : '?';
    };
    const tuples = chunk.map((row) => `(${columns.map((column) => placeFor(row[column])).join()})`);
    const sql = `insert into ${quoted(table)} (${columns.map(quoted).join()}) values ${tuples.join()} ${onConflict}`;
    return [Number((await db.executeQuery(CompiledQuery.raw(sql, values))).numAffectedRows)];
  });
  return counts.reduce((sum, count) => sum + count, 0);
}

export async function insertRows<Table extends keyof Tables>(
  db: Database,
  table: Table,
  rows: readonly Row<Table>[],
): Promise<void> {
  await writeRows(db, table, rows, '');
}

/** Leaves out the rows whose id is taken, and says whether all went in. */
export async function insertUnlessTaken<Table extends keyof Tables>(
  db: Database,
  table: Table,
  rows: readonly Row<Table>[],
): Promise<boolean> {
  return (await writeRows(db, table, rows, 'on conflict (id) do nothing')) === rows.length;
}

/** Writes back some columns of whole rows that were read and changed: many rows to a statement. */
export async function updateRows<Table extends keyof Tables>(
  db: Database,
  table: Table,
  rows: readonly Row<Table>[],
  columns: readonly (keyof Tables[Table] & string)[],
): Promise<void> {
  const assignments = columns.map(quoted).map((column) => `${column} = excluded.${column}`);
  await writeRows(db, table, rows, `on conflict (id) do update set ${assignments.join()}`);
}
