import { sql, type Kysely } from 'kysely';

// The ledger's indexes hold the amounts, so that a sum reads no row. Of two that fit a query equally,
// SQLite takes the later one, so the narrowest comes last.
const CHANGES = `
alter table session add column attempt integer not null default 0;
alter table session add column "duplicatedFrom" text;

drop index ledger_by_time;
drop index ledger_by_property;
drop index ledger_by_item;
create index ledger_by_time on ledger ("projectId", at, id, amount);
create index ledger_by_capturer on ledger ("projectId", "capturerId", at, id, amount);
create index ledger_by_property on ledger ("projectId", "propertyId", at, id, amount);
create index ledger_sums on ledger ("projectId", "propertyId", "itemId", at, "capturerId", amount, "valueMicros");
create index ledger_by_item on ledger ("projectId", "itemId");
create index ledger_reversals on ledger ("projectId", "itemId", "entryId") where kind = 'reversal'`;

export async function up(db: Kysely<unknown>): Promise<void> {
  for (const statement of CHANGES.split(';')) await sql.raw(statement).execute(db);
}
