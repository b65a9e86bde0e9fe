import { isClose, readingsOf } from './figures';
import { worthOf } from './rowFacts';
import { isLabelled, type RoledRow } from './rowRoles';
import { DIRECT_TOTAL } from './vocabulary';

const sumOf = (rows: RoledRow[]) =>
  rows.reduce((sum, row) => sum + (row.role === 'item' ? worthOf(row) : 0), 0);

/** A sum's figure, which sometimes stands a column away from the amounts. */
function figureOf(row: RoledRow): number | undefined {
  const lone = row.cells.map(readingsOf).filter(({ point, comma }) => point !== undefined && point === comma);
  return row.fault === 'ambiguous_number'
    ? undefined
    : (row.amount ?? row.unitPrice ?? (lone.length === 1 ? lone[0]?.point : undefined));
}

/** What the file says that its items add up to, before overhead, profit and tax, in major units. */
export function findStatedTotal(rows: RoledRow[]): number | undefined {
  const isItem = (row: RoledRow) => row.role === 'item';
  const footer = rows.slice(rows.findLastIndex(isItem) + 1);
  const firstMarkup = footer.findIndex((row) => row.role === 'markup' && worthOf(row) !== 0);
  const isSum = (row: RoledRow) => row.role === 'subtotal' && Boolean(figureOf(row));
  const below = (firstMarkup < 0 ? footer : footer.slice(0, firstMarkup)).filter(isSum);
  const above = rows.slice(0, Math.max(rows.findIndex(isItem), 0)).filter(isSum);

  const direct = below.findLast((row) => isLabelled(row, DIRECT_TOTAL));
  if (direct) return figureOf(direct);

  const figuresOf = (sums: RoledRow[]) => sums.flatMap((row) => figureOf(row) ?? []);
  const total = sumOf(rows);
  const agreeing = figuresOf([...footer.filter(isSum), ...above]).find((figure) => isClose(figure, total));
  const body = rows.slice(0, rows.length - footer.length);
  const lastChapter = sumOf(body.slice(body.findLastIndex((row) => row.role === 'chapter') + 1));
  const others = figuresOf([...below, ...above]).filter((figure) => !isClose(figure, lastChapter));
  return agreeing ?? others.toSorted((a, b) => b - a)[0];
}
