import steps from './migrations/steps.json';
import { allOrNothing, type SqliteConnection } from './sqliteConnection';

/** A later release wrote this database. Using it could lose unsent work, so it is left as it is. */
export class NewerDatabaseError extends Error {}

/** Applies the generated migrations that `user_version` has not reached, each all or nothing. */
export async function migrate(connection: SqliteConnection): Promise<void> {
  const applied = Number((await connection.query('pragma user_version', []))[0]?.[0]);
  if (applied > steps.length) throw new NewerDatabaseError();
  // A migration may rebuild a table, and dropping the old one must not cascade.
  await connection.exec('pragma foreign_keys = off');
  for (const [index, step] of steps.entries()) {
    if (index < applied) continue;
    await allOrNothing(connection, () => connection.exec(`${step}; pragma user_version = ${index + 1}`));
  }
}
