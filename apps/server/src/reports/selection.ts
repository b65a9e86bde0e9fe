import type { Access } from '@progress/domain';
import type { SelectQueryBuilder } from 'kysely';
import type { Database } from '../database/tables';
import { withinReach } from '../projects/propertyReach';
import { ALL_TIME, type Period } from './period';

/** The part of a project that a report is about, as plain data that a job can take. */
export interface Selection {
  projectId: string;
  access: Access;
  period: Period;
  propertyId?: string;
  /** The capturer. */
  userId?: string;
}

export function selectedLedger(db: Database, { projectId, access, period, propertyId, userId }: Selection) {
  let rows = db
    .selectFrom('ledger')
    .where('ledger.projectId', '=', projectId)
    .where(withinReach('ledger.propertyId', access, propertyId));
  // An open side is left unsaid, or SQLite would prefer the index by time to a better one.
  if (period.start > ALL_TIME.start) rows = rows.where('ledger.at', '>=', period.start);
  if (period.end < ALL_TIME.end) rows = rows.where('ledger.at', '<', period.end);
  return userId === undefined ? rows : rows.where('ledger.capturerId', '=', userId);
}

/** A report needs all that came before its period too. */
export const ledgerToDate = (db: Database, selection: Selection) =>
  selectedLedger(db, { ...selection, period: { ...ALL_TIME, end: selection.period.end } });

export const wholeLedger = (db: Database, selection: Selection) =>
  selectedLedger(db, { ...selection, period: ALL_TIME });

/** The figures with their items' names, and the mode and unit that each item had when it was captured. */
export const withNames = (db: Database, figures: ReturnType<typeof selectedLedger>) =>
  db
    .selectFrom(figures.selectAll().as('ledger'))
    .innerJoin('entry', 'entry.id', 'ledger.entryId')
    .innerJoin('item', 'item.id', 'ledger.itemId')
    .innerJoin('line', 'line.id', 'item.lineId')
    .innerJoin('user as capturer', 'capturer.id', 'ledger.capturerId')
    .innerJoin('user as actor', 'actor.id', 'ledger.actorId')
    .leftJoin('property', 'property.id', 'ledger.propertyId')
    .select(['ledger.id', 'ledger.at', 'ledger.kind', 'ledger.itemId', 'ledger.sessionId', 'ledger.note'])
    .select(['property.code as propertyCode', 'line.code', 'line.chapter', 'line.description'])
    .select(['entry.mode', 'entry.unit', 'ledger.valueMicros', 'ledger.amount'])
    .select(['capturer.displayName as capturerName', 'actor.displayName as actorName']);

/** Counts no further than `most`, so asking costs little however many rows there are. */
export async function countUpTo<Schema, Table extends keyof Schema>(
  db: Database,
  rows: SelectQueryBuilder<Schema, Table, object>,
  most: number,
): Promise<number> {
  const some = rows.select((eb) => eb.lit(1).as('one')).limit(most);
  const { count } = await db
    .selectFrom(some.as('rows'))
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .executeTakeFirstOrThrow();
  return count;
}
