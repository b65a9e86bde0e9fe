import { sql, type SelectQueryBuilder } from 'kysely';
import { isPostgres } from './engine';
import type { Database } from './tables';

/** A long result as one list for each column. Either driver takes twice as long to make an object of each row. */
export async function readColumns<Schema, Table extends keyof Schema, Row, Name extends keyof Row & string>(
  db: Database,
  rows: SelectQueryBuilder<Schema, Table, Row>,
  names: readonly Name[],
): Promise<{ [Column in Name]: Row[Column][] }> {
  const lists = names.map((name) => {
    const column = sql.id(name);
    return isPostgres(db)
      ? sql`cast(coalesce(json_agg(${column}), '[]') as text) as ${column}`
      : sql`json_group_array(${column}) as ${column}`;
  });
  const result = await sql<Record<Name, string>>`select ${sql.join(lists)} from ${rows.as('rows')}`.execute(
    db,
  );
  const columns = result.rows.flatMap((row) => names.map((name) => [name, JSON.parse(row[name]) as unknown]));
  return Object.fromEntries(columns) as { [Column in Name]: Row[Column][] };
}
