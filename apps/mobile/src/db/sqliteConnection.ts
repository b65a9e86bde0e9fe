/** The little that the app needs of SQLite, so that expo-sqlite and a Node driver can both serve. */
export interface SqliteConnection {
  exec(statements: string): Promise<void>;
  /** Rows as arrays; none for a statement that returns nothing. */
  query(statement: string, params: (string | number | null)[]): Promise<unknown[][]>;
  close(): Promise<void>;
}

export async function allOrNothing<Result>(
  connection: SqliteConnection,
  work: () => Promise<Result>,
): Promise<Result> {
  await connection.exec('begin immediate');
  try {
    const result = await work();
    await connection.exec('commit');
    return result;
  } catch (error) {
    // On a full disk SQLite has rolled back by itself, and the first error is the one to report.
    await connection.exec('rollback').catch(() => undefined);
    throw error;
  }
}
