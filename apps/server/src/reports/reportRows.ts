import { lineIdOf, type ProgressMode } from '@progress/domain';
import { sql } from 'kysely';
import { itemsOf } from '../budgets/itemSource';
import { inChunks } from '../database/bulk';
import type { Database, LineRow } from '../database/tables';
import { selectedLedger, type Selection } from './selection';

/** An item on one property, in one measure. All three may change once its approvals have been reversed. */
interface Identity {
  itemId: string;
  propertyId: string | null;
  mode: ProgressMode;
  unit: string | null;
}

export interface Posted {
  previous: number;
  period: number;
  previousMicros: number;
  periodMicros: number;
}

export interface ReportRow {
  item: Identity & Pick<LineRow, (typeof LINE_COLUMNS)[number]>;
  posted: Posted;
}

const LINE_COLUMNS = [
  'position',
  'code',
  'chapter',
  'description',
  'quantity',
  'unitPrice',
  'amount',
] as const;
const NOTHING_POSTED: Posted = { previous: 0, period: 0, previousMicros: 0, periodMicros: 0 };

const keyOf = ({ itemId, propertyId, mode, unit }: Identity): string =>
  `${itemId} ${propertyId} ${mode} ${mode === 'units' ? unit : ''}`;

/** A report needs all that came before its period too. */
export const ledgerToDate = (db: Database, selection: Selection) =>
  selectedLedger(db, { ...selection, period: { start: 0, end: selection.period.end } });

function postedSums(db: Database, selection: Selection): Promise<(Identity & Posted)[]> {
  const sum = (column: 'amount' | 'valueMicros', side: '<' | '>=') =>
    sql<number>`sum(case when ledger.at ${sql.raw(side)} ${selection.period.start}
      then ledger.${sql.id(column)} else 0 end)`;
  const identity = ['ledger.itemId', 'ledger.propertyId', 'entry.mode', 'entry.unit'] as const;
  return ledgerToDate(db, selection)
    .innerJoin('entry', 'entry.id', 'ledger.entryId')
    .select(identity)
    .select([sum('amount', '<').as('previous'), sum('valueMicros', '<').as('previousMicros')])
    .select([sum('amount', '>=').as('period'), sum('valueMicros', '>=').as('periodMicros')])
    .groupBy(identity)
    .execute();
}

/** Figures of items that have since been removed, moved or measured otherwise. They have no contract now. */
async function formerRows(db: Database, sums: (Identity & Posted)[]): Promise<ReportRow[]> {
  const shown = sums.filter((sum) => sum.previous || sum.period || sum.previousMicros || sum.periodMicros);
  const lines = await inChunks([...new Set(shown.map(({ itemId }) => lineIdOf(itemId)))], (ids) =>
    db.selectFrom('line').select('id').select(LINE_COLUMNS).where('id', 'in', ids).execute(),
  );
  const linesById = new Map(lines.map((line) => [line.id, line]));
  return shown.flatMap((posted) => {
    const line = linesById.get(lineIdOf(posted.itemId));
    return line ? [{ item: { ...line, ...posted, quantity: 0, amount: 0 }, posted }] : [];
  });
}

/** Every selected item with what the ledger holds of it, in no order. */
export async function reportRows(db: Database, selection: Selection): Promise<ReportRow[]> {
  const unclaimed = new Map((await postedSums(db, selection)).map((sum) => [keyOf(sum), sum]));
  const items = await itemsOf(db, selection, selection.propertyId)
    .select(['item.id as itemId', 'item.propertyId', 'line.mode', 'line.unit', ...LINE_COLUMNS])
    .execute();
  const rows = items.map((item): ReportRow => {
    const key = keyOf(item);
    const posted = unclaimed.get(key) ?? NOTHING_POSTED;
    unclaimed.delete(key);
    return { item, posted };
  });
  return rows.concat(await formerRows(db, [...unclaimed.values()]));
}
