import { lineIdOf, type ProgressMode } from '@progress/domain';
import { sql } from 'kysely';
import { itemsOf } from '../budgets/itemSource';
import { inChunks } from '../database/bulk';
import type { Database, LineRow } from '../database/tables';
import { ALL_TIME } from './period';
import { selectedLedger, type Selection } from './selection';

/** An item on one property, in one measure. All three may change once its approvals have been reversed. */
interface Identity {
  itemId: string;
  propertyId: string | null;
  mode: ProgressMode;
  unit: string | null;
}

const POSTED = ['previous', 'period', 'previousMicros', 'periodMicros'] as const;
type Posted = Record<(typeof POSTED)[number], number>;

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
  selectedLedger(db, { ...selection, period: { ...ALL_TIME, end: selection.period.end } });

function postedSums(db: Database, selection: Selection): Promise<(Identity & Posted)[]> {
  const sum = (column: 'amount' | 'valueMicros', side: '<' | '>=') =>
    sql<number>`sum(case when ledger.at ${sql.raw(side)} ${selection.period.start}
      then ledger.${sql.id(column)} else 0 end)`;
  // An item's standing entries share one measure, so one of them is read for all. A reversed one may differ.
  const reversed = selectedLedger(db, { ...selection, period: ALL_TIME })
    .select('ledger.entryId')
    .distinct()
    .where('ledger.kind', '=', 'reversal');
  const parts = ledgerToDate(db, selection)
    .leftJoin(reversed.as('reversed'), 'reversed.entryId', 'ledger.entryId')
    .select(({ fn }) => ['ledger.itemId', 'ledger.propertyId', fn.min('ledger.entryId').as('entryId')])
    .select([sum('amount', '<').as('previous'), sum('valueMicros', '<').as('previousMicros')])
    .select([sum('amount', '>=').as('period'), sum('valueMicros', '>=').as('periodMicros')])
    .groupBy(['ledger.itemId', 'ledger.propertyId', 'reversed.entryId']);

  const identity = ['part.itemId', 'part.propertyId', 'entry.mode', 'entry.unit'] as const;
  return db
    .selectFrom(parts.as('part'))
    .innerJoin('entry', 'entry.id', 'part.entryId')
    .select(identity)
    .select(({ fn }) => POSTED.map((figure) => fn.sum<number>(`part.${figure}`).as(figure)))
    .groupBy(identity)
    .execute();
}

/** Figures of items that have since been removed, moved or measured otherwise. They have no contract now. */
async function formerRows(db: Database, sums: (Identity & Posted)[]): Promise<ReportRow[]> {
  const shown = sums.filter((sum) => POSTED.some((figure) => sum[figure] !== 0));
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
