import { sql, type Kysely } from 'kysely';

// A report adds up the ledger item by item, and reads nothing but the first of these indexes to do it.
const CHANGES = `
alter table session add column attempt integer not null default 0;
alter table session add column "duplicatedFrom" text;

create index ledger_sums on ledger ("projectId", "itemId", at, "propertyId", "capturerId", amount, "valueMicros");
create index ledger_reversals on ledger ("projectId", "itemId", "entryId") where kind = 'reversal';
create index ledger_by_capturer on ledger ("projectId", "capturerId", at, id);
drop index ledger_by_item`;

export async function up(db: Kysely<unknown>): Promise<void> {
  for (const statement of CHANGES.split(';')) await sql.raw(statement).execute(db);
}
