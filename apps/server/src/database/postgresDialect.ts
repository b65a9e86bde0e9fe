import { PostgresDialect, type Dialect, type PostgresPoolClient } from 'kysely';
import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import pg from 'pg';
import { from as copyFrom } from 'pg-copy-streams';
import { OperatorError } from '../operatorError';
import { DatabaseUnreachable } from './failures';
import { statementName } from './prepared';

const CONNECT_TIMEOUT_MS = 15_000;

// Amounts and their sums stay below 2^53, so they are read as numbers rather than strings.
pg.types.setTypeParser(pg.types.builtins.INT8, Number);
pg.types.setTypeParser(pg.types.builtins.NUMERIC, Number);

function namingStatements(client: pg.PoolClient): PostgresPoolClient {
  const query = (text: string, values: unknown[]) =>
    values[0] instanceof Readable
      ? pipeline(values[0], client.query(copyFrom(text))).then(() => ({ command: 'COPY', rows: [] }))
      : client.query({ name: statementName(text), text, values });
  // The other form of `query` takes a cursor, and nothing here reads a stream.
  return { query: query as unknown as PostgresPoolClient['query'], release: () => client.release() };
}

export function postgresDialect(connectionString: string): Dialect {
  if (!/^postgres(ql)?:\/\//.test(connectionString)) {
    throw new OperatorError('DATABASE_URL must look like postgres://user:password@host/database.');
  }
  const pool = new pg.Pool({
    connectionString,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    keepAlive: true,
  });
  // A lost connection fails its own query and leaves the pool. Unheard, its event would end the process.
  const ignore = () => undefined;
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));

  const connect = () =>
    pool.connect().then(namingStatements, (cause: NodeJS.ErrnoException) => {
      throw new DatabaseUnreachable(cause.message || cause.code, { cause });
    });
  return new PostgresDialect({ pool: { connect, end: () => pool.end() } });
}
