import { follows, isUnder } from './codes';
import { isClose } from './figures';
import { labelsOf, worthOf } from './rowFacts';
import { isLabelled, type Role, type RoledRow } from './rowRoles';
import { MARKUP_LABEL } from './vocabulary';

const ROWS_SUMMED = 2_000;
const LONGEST_TITLE = 150;
const UNPRICED: RoledRow['role'][] = ['no_price', 'no_quantity', 'unreadable_number', 'ambiguous_number'];
const isLine = (row?: RoledRow) => row !== undefined && (row.role === 'item' || UNPRICED.includes(row.role));

/** Whether a row's amount is the sum of a run of at least `fewest` lines next to it. */
function sumsRun(
  rows: RoledRow[],
  at: number,
  step: 1 | -1,
  fewest: number,
  counts: (row: RoledRow) => boolean,
) {
  const amount = rows[at]?.amount;
  if (!amount) return false;
  let [sum, count] = [0, 0];
  for (let distance = 1; distance <= ROWS_SUMMED && sum < amount; distance++) {
    const row = rows[at + distance * step];
    if (!row) break;
    if (!counts(row)) continue;
    sum += worthOf(row);
    if (++count >= fewest && isClose(sum, amount)) return true;
  }
  return false;
}

/** Numbered like the lines around it, so one of them and not a heading. */
function isInSequence(row: RoledRow, previous?: RoledRow, next?: RoledRow): boolean {
  const isFollowed = isLine(next) && follows(next?.code ?? '', row.code);
  if (!previous || !isLine(previous)) return isFollowed && previous?.role === 'chapter';
  return follows(row.code, previous.code) && (isFollowed || !isLine(next));
}

function readsAsProse(row: RoledRow, previous: RoledRow | undefined, chaptersHaveCodes: boolean): boolean {
  const text = labelsOf(row).join(' ');
  if (/^(notas?|notes?|observaciones|incluye|includes?)\b/i.test(text)) return true;
  if (row.code && row.description) return false;
  // A long description may run on into the rows below its item.
  const isLowerCase = (words = '') => /^\p{Ll}/u.test(words);
  const runsOn =
    chaptersHaveCodes ||
    (isLowerCase(text) && (previous?.role === 'note' || !isLowerCase(previous?.description)));
  if (!row.code && runsOn && (previous?.role === 'item' || previous?.role === 'note')) return true;
  const isSentence = text.length > 60 && text !== text.toUpperCase() && /[.,;]$/.test(text);
  return text.length > LONGEST_TITLE || (isSentence && previous?.role !== 'subtotal');
}

/** Decides whether each bare label is a chapter, a lump sum, a sum or a remark. */
export function settleOpenRows(rows: RoledRow[], { declaresKinds }: { declaresKinds: boolean }): void {
  const hasMeasuredItems = rows.some((row) => row.role === 'item');
  const counts = (row: RoledRow) =>
    row.role === 'item' || (!hasMeasuredItems && row.role === 'open' && Boolean(row.amount));
  const heads = (row: RoledRow, at: number) =>
    isUnder(rows[at + 1]?.code ?? '', row.code) ||
    (sumsRun(rows, at, 1, hasMeasuredItems ? 1 : 2, counts) &&
      (hasMeasuredItems || isShouted(row, rows[at + 1])));
  const withAmounts = rows.flatMap((row, at) =>
    row.role === 'open' && row.amount && labelsOf(row).length > 0 ? heads(row, at) : [],
  );
  const chaptersCarrySums = hasMeasuredItems && withAmounts.filter(Boolean).length * 2 > withAmounts.length;
  const chaptersHaveCodes = rows.some(
    (row, at) => row.role !== 'item' && row.description && isUnder(rows[at + 1]?.code ?? '', row.code),
  );
  const titles = new Set<string>();

  function settled(row: RoledRow, at: number): Role {
    const [previous, next] = [rows[at - 1], rows[at + 1]];
    if (labelsOf(row).length === 0) return row.amount === undefined ? 'note' : 'subtotal';
    if (declaresKinds) return row.amount ? 'subtotal' : 'note';
    if (isUnder(next?.code ?? '', row.code)) return 'chapter';
    if (titles.has(row.description) && sumsRun(rows, at, -1, 1, counts)) return 'subtotal';
    if (isInSequence(row, previous, next) && !heads(row, at)) return row.amount ? 'item' : 'no_price';
    if (!row.amount) return readsAsProse(row, previous, chaptersHaveCodes) ? 'note' : 'chapter';
    if (heads(row, at)) return 'chapter';
    const saysTotal = isLabelled(row, /\btotal\b/);
    if (saysTotal && hasMeasuredItems && !row.code) return 'subtotal';
    if ((saysTotal || hasMeasuredItems) && sumsRun(rows, at, -1, saysTotal ? 1 : 2, counts))
      return 'subtotal';
    const afterSum = previous?.role === 'subtotal' || previous?.role === 'markup';
    if (afterSum && isLabelled(row, MARKUP_LABEL)) return 'markup';
    if (chaptersCarrySums && isLine(next)) return 'chapter';
    return row.description || row.code ? 'item' : 'no_description';
  }
  rows.forEach((row, at) => {
    if (row.role === 'open') row.role = settled(row, at);
    if (row.role === 'chapter' && row.description) titles.add(row.description);
  });
}

/** In capitals above a line that is not. Among lump sums alone, a sum that matches may be chance. */
function isShouted(row: RoledRow, next: RoledRow | undefined): boolean {
  const inCapitals = (text = '') => text === text.toUpperCase();
  return inCapitals(row.description) && !inCapitals(next?.description);
}
