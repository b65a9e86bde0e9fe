import type { BudgetColumn, ColumnChoice } from '@progress/api';
import { wordsOf, type Row } from '../files/cells';
import { modeNamed } from '../modes';
import { columnsNamed, columnsOf, columnTexts, type Header } from '../tables/header';
import { isFigure, multipliesOut, readingsOf } from './figures';
import { BUDGET_HEADINGS, CHAPTER_KIND, ITEM_KIND, LOOSE_HEADING } from './vocabulary';

export type Columns = ColumnChoice<BudgetColumn>;
type Candidates = Record<'quantity' | 'unitPrice' | 'amount', number[]>;

const MOST_CANDIDATES = 6;
const looksLikeCode = (text: string) =>
  text.length <= 3 || (/\d/.test(text) && /^\S{1,20}( \S{1,4})?$/.test(text));
const mostly = <T>(values: T[], test: (value: T) => boolean) =>
  values.filter(test).length * 2 > values.length;

const holdsFigures = (sample: Row[], column: number) =>
  mostly(sample.map((row) => row[column]).filter(Boolean), isFigure);

/** The first quantity, price and amount that multiply out: with several bidders, the first one's. */
function multiplyingColumns(sample: Row[], candidates: Candidates): Columns | undefined {
  const few = (columns: number[]) => columns.slice(0, MOST_CANDIDATES);
  for (const unitPrice of few(candidates.unitPrice)) {
    for (const quantity of few(candidates.quantity)) {
      for (const amount of few(candidates.amount)) {
        if (new Set([quantity, unitPrice, amount]).size < 3) continue;
        const rows = sample
          .map((row) => [quantity, unitPrice, amount].map((column) => readingsOf(row[column])))
          .filter((row) => row.every(({ point, comma }) => point ?? comma));
        if (mostly(rows, (row) => multipliesOut(row, 'point') || multipliesOut(row, 'comma'))) {
          return { quantity, unitPrice, amount };
        }
      }
    }
  }
  return undefined;
}

export function columnsByHeading(header: Header, sample: Row[]): Columns {
  const columns: Columns = {};
  const named = (part: BudgetColumn) => columnsNamed(header.headings, BUDGET_HEADINGS[part]);
  const texts = (column: number) => columnTexts(sample, column);
  const take = (part: BudgetColumn, candidates: number[]) => {
    const free = candidates.find((column) => !Object.values(columns).includes(column));
    if (free !== undefined) columns[part] ??= free;
  };
  const figuresFirst = (part: BudgetColumn) => {
    const filled = named(part).filter((column) => holdsFigures(sample, column));
    return filled.length > 0 ? filled : named(part).filter((column) => !named('unit').includes(column));
  };

  const figures = {
    quantity: figuresFirst('quantity'),
    unitPrice: figuresFirst('unitPrice'),
    amount: figuresFirst('amount'),
  };
  Object.assign(columns, multiplyingColumns(sample, figures));
  for (const part of ['quantity', 'unitPrice', 'amount'] as const) take(part, figures[part]);

  // With nothing to multiply it by, a price is the row's amount.
  if ((columns.quantity ?? columns.amount) === undefined)
    [columns.amount, columns.unitPrice] = [columns.unitPrice, undefined];

  const loose = columnsNamed(header.headings, [LOOSE_HEADING]);
  const coded = (column: number) => mostly(texts(column), looksLikeCode);
  take('description', [
    ...named('description').filter((at) => texts(at).length > 0 && !coded(at)),
    ...named('description'),
  ]);
  take('code', [...named('code'), ...loose.filter(coded)]);
  const groups = (column: number) => !coded(column) && new Set(texts(column)).size * 2 <= sample.length;
  take('chapter', [...named('chapter'), ...loose.filter(groups)]);
  for (const part of ['unit', 'subchapter', 'property', 'model'] as const) take(part, named(part));

  const isKind = (text: string) => CHAPTER_KIND.test(wordsOf(text)) || ITEM_KIND.test(wordsOf(text));
  take(
    'kind',
    named('kind').filter((column) => texts(column).some(isKind)),
  );
  take(
    'mode',
    named('mode').filter((column) => texts(column).some(modeNamed)),
  );
  return columns;
}

/** For cells pasted without their headings: the wordiest column describes, and the figures follow it. */
export function columnsByContent(sample: Row[]): Columns {
  const all = columnsOf(sample).filter((column) => columnTexts(sample, column).length > 0);
  const letters = (column: number) => columnTexts(sample, column).join('').replace(/\P{L}/gu, '').length;
  const worded = all.filter((column) => !holdsFigures(sample, column));
  const [description] = worded.toSorted((a, b) => letters(b) - letters(a));
  if (description === undefined) return {};

  const numeric = all.filter((column) => !worded.includes(column));
  const after = numeric.filter((column) => column > description);
  const inOrder = after.length > 1 ? { quantity: after[0], unitPrice: after[1] } : { amount: after[0] };
  const figures = multiplyingColumns(sample, { quantity: numeric, unitPrice: after.slice(1), amount: after });
  const columns: Columns = { description, ...(figures ?? inOrder) };

  const free = all.filter((column) => !Object.values(columns).includes(column));
  const isUnit = (text: string) => /^\p{L}[\p{L}.²³ ]{0,7}[23]?$/u.test(text);
  const unit = free.findLast((column) => column > 0 && mostly(columnTexts(sample, column), isUnit));
  const code = free.find(
    (at) => at < description && at !== unit && mostly(columnTexts(sample, at), looksLikeCode),
  );
  return { ...columns, unit, code };
}
