import type { DecimalMark } from '@progress/api';
import { currencyDecimals } from '@progress/domain';
import { isAmbiguous, multipliesOut, type Readings } from './figures';

export type RowFigures = [quantity: Readings, unitPrice: Readings, amount: Readings];

/** The mark that nearly all the evidence favours, if there is one. */
function favoured(count: (mark: DecimalMark, other: DecimalMark) => number): DecimalMark | null {
  const [point, comma] = [count('point', 'comma'), count('comma', 'point')];
  if (point > comma * 9) return 'point';
  return comma > point * 9 ? 'comma' : null;
}

/** The file's decimal mark, which decides what 1.234 is worth. Null when only the user can say. */
export function findDecimalMark(rows: RowFigures[], currency: string): DecimalMark | null {
  const figures = rows.flat();
  if (!figures.some(isAmbiguous)) return 'point';

  const byArithmetic = favoured(
    (mark, other) => rows.filter((row) => multipliesOut(row, mark) && !multipliesOut(row, other)).length,
  );
  const bySpelling = favoured(
    (mark, other) => figures.filter((cell) => cell[mark] !== undefined && cell[other] === undefined).length,
  );
  if (bySpelling ?? byArithmetic) return bySpelling ?? byArithmetic;

  // A currency with no cents does not price in thousandths.
  if (currencyDecimals(currency) > 0) return null;
  const money = rows.flatMap(([, ...prices]) => prices).filter(isAmbiguous);
  return favoured((mark, other) => money.filter((cell) => (cell[mark] ?? 0) > (cell[other] ?? 0)).length);
}
