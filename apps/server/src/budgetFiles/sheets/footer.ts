import { labelsOf, worthOf } from './rowFacts';
import { isLabelled, type RoledRow } from './rowRoles';
import { MARKUP_LABEL } from './vocabulary';

const isSurcharge = (row: RoledRow) => row.hasRate || (!row.unit && isLabelled(row, MARKUP_LABEL));
const isBare = (row?: RoledRow): row is RoledRow => row?.role === 'open' && !isSurcharge(row);

/** A last chapter of lump sums has a heading of its own, and is no part of the footer. */
const startsChapter = (row: RoledRow, next?: RoledRow) =>
  isBare(row) && !row.amount && isBare(next) && Boolean(next.amount);

/** Everything under the sum that follows the last measured item is a sum, a surcharge or a remark. */
export function markFooter(rows: RoledRow[]): void {
  const lastItem = rows.findLastIndex((row) => row.role === 'item' && !isSurcharge(row));
  const start = rows.findIndex((row, at) => at > lastItem && row.role === 'subtotal');
  if (lastItem < 0 || start < 0) return;
  let inChapter = false;
  rows.slice(start).forEach((row, at, footer) => {
    inChapter = row.role !== 'subtotal' && (inChapter || startsChapter(row, footer[at + 1]));
    if (inChapter || row.role === 'subtotal' || row.role === 'ambiguous_number') return;
    if (row.role === 'open' && labelsOf(row).length === 0) row.role = 'subtotal';
    else if (row.hasRate) row.role = 'markup';
    else if (!row.unit) row.role = worthOf(row) ? 'markup' : 'note';
  });
}
