import type { Compilable, CompiledQuery } from 'kysely';
import { isPostgres } from './engine';
import type { Database } from './tables';

// No stored text holds this character, so no real value is taken for a slot.
const SLOT = '\0';
const statementNames = new Map<string, string>();

/** Lets PostgreSQL keep a prepared query's plan. Other queries have no name, since their texts are countless. */
export const statementName = (sql: string): string | undefined => statementNames.get(sql);

/**
 * A query of a busy path, which is built and compiled once instead of at each request. `build` is given
 * stand-ins, so it may only pass them on as values, and every call must give the same keys.
 */
export function prepared<Input extends object, Row>(
  build: (db: Database, input: Input) => Compilable<Row>,
): (db: Database, input: Input) => Promise<Row[]> {
  const byEngine = new Map<boolean, CompiledQuery<Row>>();

  function compile(db: Database, input: Input): CompiledQuery<Row> {
    const slots = Object.fromEntries(Object.keys(input).map((key) => [key, SLOT + key]));
    const query = build(db, slots as Input).compile();
    byEngine.set(isPostgres(db), query);
    if (!statementNames.has(query.sql)) statementNames.set(query.sql, `prepared${statementNames.size}`);
    return query;
  }

  return async (db, input) => {
    const query = byEngine.get(isPostgres(db)) ?? compile(db, input);
    const parameters = query.parameters.map((value) =>
      typeof value === 'string' && value.startsWith(SLOT) ? input[value.slice(1) as keyof Input] : value,
    );
    return (await db.executeQuery<Row>({ ...query, parameters })).rows;
  };
}
