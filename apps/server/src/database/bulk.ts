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
  let writing = Promise.resolve(0);
  await inChunks(rows as AnyRow[], async (chunk) => {
    // Each chunk is put together while PostgreSQL writes the one before it.
    const { sql, values } = sourceOf(db, table, columns, chunk);
    const written = await writing;
    const query = CompiledQuery.raw(statementFor(sql), values);
    writing = db.executeQuery(query).then(({ numAffectedRows }) => written + Number(numAffectedRows));
    // A failure is met at the next wait for it, and until then must not count as unhandled.
    writing.catch(() => undefined);
    return [];
  });
  return writing;
}

function insert(db: Database, table: string, rows: readonly object[], onConflict = ''): Promise<number> {
  const named = new Set<string>();
  for (const row of rows) for (const column in row) named.add(column);
  const columns = [...named];
  const target = `${quoted(table)} (${listed(columns)})`;
  return writeRows(db, table, columns, rows, (source) => `insert into ${target} ${source} ${onConflict}`);
}

export async function insertRows<Table extends keyof Tables>(
  db: Database,
  table: Table,
  rows: readonly Row<Table>[],
): Promise<void> {
  await insert(db, table, rows);
}

/** Leaves out the rows whose id is taken, and says whether all went in. */
export async function insertUnlessTaken<Table extends keyof Tables>(
  db: Database,
  table: Table,
  rows: readonly Row<Table>[],
): Promise<boolean> {
  return (await insert(db, table, rows, 'on conflict (id) do nothing')) === rows.length;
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
