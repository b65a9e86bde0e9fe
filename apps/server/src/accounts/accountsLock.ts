import { sql } from 'kysely';
import { isPostgres } from '../database/engine';
import type { Database } from '../database/tables';

const ACCOUNTS_LOCK = 7_301_001;

/**
 * Changes to accounts and tokens run one at a time across processes, so a revocation misses no token
 * and two admins cannot remove each other. On SQLite every write transaction is already alone.
 */
export function writeAccounts<Result>(
  db: Database,
  work: (trx: Database) => Promise<Result>,
): Promise<Result> {
  return db.transaction().execute(async (trx) => {
    if (isPostgres(db)) await sql`select pg_advisory_xact_lock(${ACCOUNTS_LOCK})`.execute(trx);
    return work(trx);
  });
}
