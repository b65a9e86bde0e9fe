import { lineIdOf, type ProgressMode } from '@progress/domain';
import { sql } from 'kysely';
import { itemsOf } from '../budgets/itemSource';
import { inChunks } from '../database/bulk';
import type { Database, LineRow } from '../database/tables';
import { ALL_TIME, type Period } from './period';
import { wholeLedger, type Selection } from './selection';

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

const placeOf = ({ itemId, propertyId }: Pick<Identity, 'itemId' | 'propertyId'>) =>
  `${itemId} ${propertyId}`;
const keyOf = (item: Identity) => `${placeOf(item)} ${item.mode} ${item.mode === 'units' ? item.unit : ''}`;

/** The dates are in the sums and not in the filter, which leaves the index of sums as the one to read. */
function postedSums(db: Database, selection: Selection) {
  const sum = (column: 'amount' | 'valueMicros', { start, end }: Period) =>
    sql<number>`sum(case when ledger.at >= ${start} and ledger.at < ${end} then ledger.${sql.id(column)} else 0 end)`;
  const [before, during] = [{ ...ALL_TIME, end: selection.period.start }, selection.period];
  return wholeLedger(db, selection)
    .select([sum('amount', before).as('previous'), sum('valueMicros', before).as('previousMicros')])
    .select([sum('amount', during).as('period'), sum('valueMicros', during).as('periodMicros')])
    .select(['ledger.propertyId', 'ledger.itemId'])
    .groupBy(['ledger.propertyId', 'ledger.itemId']);
}

/** Only a reversed entry can be of another measure or property than its item is now. */
function reversedSums(db: Database, selection: Selection): Promise<(Identity & Posted)[]> {
  const reversals = db
    .selectFrom('ledger as reversal')
    .where('reversal.projectId', '=', selection.projectId)
    // Spelt out, so that both engines see that the index of reversals applies.
    .where('reversal.kind', '=', sql.lit('reversal'));
  const measure = ['entry.mode', 'entry.unit'] as const;
  return postedSums(db, selection)
    .innerJoin('entry', 'entry.id', 'ledger.entryId')
    .select(measure)
    .where('ledger.itemId', 'in', reversals.select('reversal.itemId'))
    .where('ledger.entryId', 'in', reversals.select('reversal.entryId'))
    .groupBy(measure)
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
  const sums = await postedSums(db, selection).execute();
  const postedByPlace = new Map<string, Posted>(sums.map((sum) => [placeOf(sum), sum]));
  const items = await itemsOf(db, selection, selection.propertyId)
    .select(['item.id as itemId', 'item.propertyId', 'line.mode', 'line.unit', ...LINE_COLUMNS])
    .execute();
  const rows = items.map((item): ReportRow => ({
    item,
    posted: postedByPlace.get(placeOf(item)) ?? NOTHING_POSTED,
  }));

  const reversed = await reversedSums(db, selection);
  const reversedIds = new Set(reversed.map(({ itemId }) => itemId));
  const current = new Set(items.filter(({ itemId }) => reversedIds.has(itemId)).map(keyOf));
  const former = reversed.filter((sum) => !current.has(keyOf(sum)));
  for (const sum of former) {
    const posted = postedByPlace.get(placeOf(sum));
    if (posted) for (const figure of POSTED) posted[figure] -= sum[figure];
  }
  return rows.concat(await formerRows(db, former));
}
