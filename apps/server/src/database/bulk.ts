import { sql, type Insertable, type InsertObject } from 'kysely';
import { setImmediate as letOthersRun } from 'node:timers/promises';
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

export async function insertRows<Table extends keyof Tables>(
  db: Database,
  table: Table,
  rows: readonly Row<Table>[],
) {
  await inChunks(rows as InsertObject<Tables, Table>[], (chunk) =>
    db.insertInto(table).values(chunk).execute(),
  );
}

/** Writes back some columns of whole rows that were read and changed: many rows to a statement. */
export async function updateRows<Table extends keyof Tables>(
  db: Database,
  table: Table,
  rows: readonly Row<Table>[],
  columns: readonly (keyof Tables[Table] & string)[],
) {
  const assignments = sql.join(columns.map((column) => sql`${sql.id(column)} = excluded.${sql.id(column)}`));
  await inChunks(rows as InsertObject<Tables, Table>[], (chunk) =>
    db
      .insertInto(table)
      .values(chunk)
      .modifyEnd(sql`on conflict (id) do update set ${assignments}`)
      .execute(),
  );
}
