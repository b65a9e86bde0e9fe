import { CompiledQuery, type Insertable } from 'kysely';
import { setImmediate as letOthersRun } from 'node:timers/promises';
import { isPostgres } from './engine';
import { copyInto } from './postgresCopy';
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
type AnyRow = Record<string, unknown>;

const quoted = (name: string) => `"${name.replaceAll('"', '""')}"`;
const listed = (columns: string[]) => columns.map(quoted).join();

/** Rows as a query's source. The SQL is put together here because the query builder takes longer than the database. */
function sourceOf(db: Database, table: string, columns: string[], rows: AnyRow[]) {
  // PostgreSQL and its driver both take far longer over thousands of parameters than over one.
  if (isPostgres(db)) {
    // A cast would not give the table's row type, since `line` is also a built-in type.
    const rowType = `(select stored from ${quoted(table)} stored where false)`;
    const sql = `select ${listed(columns)} from json_populate_recordset(${rowType}, $1)`;
    return { sql, values: [JSON.stringify(rows, columns)] };
  }
  const values: unknown[] = [];
  for (const row of rows) for (const column of columns) values.push(row[column] ?? null);
  const tuple = `(${columns.map(() => '?').join()})`;
  return { sql: `values ${rows.map(() => tuple).join()}`, values };
}

/** Counts the rows written. */
async function writeRows(
  db: Database,
  table: string,
  columns: string[],
  rows: readonly object[],
  statementFor: (source: string) => string,
): Promise<number> {
  const counts = await inChunks(rows as AnyRow[], async (chunk) => {
    const { sql, values } = sourceOf(db, table, columns, chunk);
    return [Number((await db.executeQuery(CompiledQuery.raw(statementFor(sql), values))).numAffectedRows)];
  });
  return counts.reduce((sum, count) => sum + count, 0);
}

function targetOf(table: string, rows: readonly object[]) {
  const columns = new Set<string>();
  for (const row of rows) for (const column in row) columns.add(column);
  return { columns: [...columns], target: `${quoted(table)} (${listed([...columns])})` };
}

export async function insertRows<Table extends keyof Tables>(
  db: Database,
  table: Table,
  rows: readonly Row<Table>[],
): Promise<void> {
  const { columns, target } = targetOf(table, rows);
  if (isPostgres(db) && rows.length > CHUNK_ROWS) await copyInto(db, target, columns, rows);
  else await writeRows(db, table, columns, rows, (source) => `insert into ${target} ${source}`);
}

/** Leaves out the rows whose id is taken, and says whether all went in. */
export async function insertUnlessTaken<Table extends keyof Tables>(
  db: Database,
  table: Table,
  rows: readonly Row<Table>[],
): Promise<boolean> {
  const { columns, target } = targetOf(table, rows);
  const statementFor = (source: string) => `insert into ${target} ${source} on conflict (id) do nothing`;
  return (await writeRows(db, table, columns, rows, statementFor)) === rows.length;
}

/** Writes back some columns of rows that were read and changed: many rows to a statement. */
export async function updateRows<Table extends keyof Tables>(
  db: Database,
  table: Table,
  rows: readonly Row<Table>[],
  columns: readonly (keyof Tables[Table] & string)[],
): Promise<void> {
  const sent = ['id', ...columns];
  const assignments = columns.map(quoted).map((column) => `${column} = changed.${column}`);
  const update = `update ${quoted(table)} set ${assignments.join()} from changed where ${quoted(table)}.id = changed.id`;
  await writeRows(
    db,
    table,
    sent,
    rows,
    (source) => `with changed (${listed(sent)}) as (${source}) ${update}`,
  );
}
