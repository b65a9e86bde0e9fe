import { wordsOf } from '../files/cells';
import { isFigure } from './figures';
import type { RoledRow } from './rowRoles';
import { MEASURED_TOTAL } from './vocabulary';

const MOST_MEASUREMENTS = 2_000;

const isPriced = (row: RoledRow) => Boolean(row.unitPrice || row.amount);
const holdsFigure = (row: RoledRow) => row.cells.some(isFigure);

/** A quantity and its price with no name of their own. */
function closesMeasurements(row: RoledRow): boolean {
  if (row.code || !row.quantity || !isPriced(row) || row.hasRate || row.fault) return false;
  return !row.description || MEASURED_TOTAL.test(wordsOf(row.description));
}

/** The rows from the item that a closing row belongs to, down to that row. */
function rowsClosedBy(rows: RoledRow[], closing: number): RoledRow[] {
  const startsItem = (row: RoledRow) => isPriced(row) || row.code || (row.unit && !holdsFigure(row));
  const above: RoledRow[] = [];
  for (let distance = 1; distance <= MOST_MEASUREMENTS; distance++) {
    const row = rows[closing - distance];
    if (!row || row.role === 'measurement' || row.role === 'subtotal') break;
    above.push(row);
    if (startsItem(row)) return above.reverse();
  }
  // With no code or unit to mark it, the item is the last text above the figures.
  const firstFigure = above.reverse().findIndex(holdsFigure);
  return firstFigure > 0 ? above.slice(firstFigure - 1) : [];
}

/** Gives an item the quantity and price that stand under its measurements, so that they count once. */
export function joinMeasurements(rows: RoledRow[]): void {
  rows.forEach((closing, at) => {
    if (!closesMeasurements(closing)) return;
    const [item, ...between] = rowsClosedBy(rows, at);
    if (!item?.description || item.role === 'chapter' || item.fault) return;
    const isMeasured = between.some(holdsFigure);
    // A chapter's sum may also be written as one times its amount.
    if (closing.quantity === 1 && closing.description && !isMeasured) return;

    const repeatsItem = item.role === 'item' && item.quantity === closing.quantity;
    if (repeatsItem ? item.unitPrice !== closing.unitPrice : item.quantity || item.amount) return;
    item.role = 'item';
    item.quantity = closing.quantity;
    item.unitPrice = closing.unitPrice ?? item.unitPrice;
    item.amount ||= closing.amount;
    item.unit ||= closing.unit;
    for (const row of [...between, closing]) row.role = 'measurement';
  });
}
