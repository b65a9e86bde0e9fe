import type { DecimalMark } from '@progress/api';
import type { Cell } from '../files/cells';

/** What a cell is worth under each decimal mark; undefined where it cannot be read that way. */
export type Readings = Partial<Record<DecimalMark, number>>;

const CURRENCY = String.raw`(?:[A-Z]{0,3}\p{Sc}|[A-Z]{3}|S/\.?|B/\.|[BRG]s\.?|[QL]\.?|euros?|pesos)`;
const BEFORE = new RegExp(String.raw`^([-+(]?)\s*${CURRENCY}\s*(?=[-+(.,\d])`, 'u');
const AFTER = new RegExp(String.raw`(?<=[-\d)])\s*${CURRENCY}(?:\s*/\s*\S{1,6})?(\)?)$`, 'u');
const GAP = /(?<=\d)[\s'’´](?=\d{3}(?!\d))/g;
const WITH_POINT = /^(?:\d*|[1-9]\d{0,2}(?:,\d{3})+|[1-9]\d?(?:,\d\d)+,\d{3})(?:\.\d*)?(?:e[-+]?\d{1,2})?$/i;
const WITH_COMMA = /^(?:\d*|[1-9]\d{0,2}(?:\.\d{3})+)(?:,\d*)?(?:e[-+]?\d{1,2})?$/i;
const LONGEST = 40;

function readText(text: string): Readings {
  if (text.length > LONGEST) return {};
  if (/^\d+\.\d\d?$/.test(text)) return { point: Number(text), comma: undefined };
  const bare = text
    .replace(/[\uff01-\uff5e]/g, (wide) => wide.normalize('NFKC'))
    .replace(/[−–—]/g, '-')
    .replace(/^'/, '')
    .replace(BEFORE, '$1')
    .replace(AFTER, '$1')
    .replace(/(?<=\d)[.,]-$/, '');
  // Accounting formats show zero as a dash.
  if (/^-+$/.test(bare)) return { point: 0, comma: 0 };
  const sign = /^-|-$|^\(.*\)$/.test(bare) ? -1 : 1;
  const digits = bare.replace(/^\((.*)\)$|^[-+]\s*(.*)$|^(.*)-$/, '$1$2$3');
  const joined = digits.replace(GAP, '');
  if (!/^[.,]?\d/.test(joined)) return {};
  const value = (plain: string) => sign * Number(plain) || 0;
  return {
    point: WITH_POINT.test(joined) ? value(joined.replaceAll(',', '')) : undefined,
    comma: WITH_COMMA.test(joined) ? value(joined.replaceAll('.', '').replace(',', '.')) : undefined,
  };
}

export function readingsOf(cell: Cell): Readings {
  if (cell === undefined) return {};
  if (typeof cell === 'object') return { point: cell.value, comma: cell.value };
  return /^\d{1,18}$/.test(cell) ? { point: Number(cell), comma: Number(cell) } : readText(cell);
}

export const isAmbiguous = ({ point, comma }: Readings): boolean =>
  point !== undefined && comma !== undefined && point !== comma;

/** A number that reads only one way is read that way, whatever the file's mark. */
export const valueWith = (readings: Readings, mark: DecimalMark): number | undefined =>
  readings[mark] ?? readings.point ?? readings.comma;

export const isFigure = (cell: Cell): boolean => valueWith(readingsOf(cell), 'point') !== undefined;

export const isDash = (cell: Cell): boolean => typeof cell === 'string' && !/\d/.test(cell) && isFigure(cell);

export const isRate = (cell: Cell): boolean =>
  typeof cell === 'object' ? cell.isRate : /^[\d.,]+\s*%$/.test(cell ?? '');

/** Equal but for the rounding that people and spreadsheets do. */
export const isClose = (a: number, b: number): boolean =>
  Math.abs(a - b) <= Math.max(0.51, Math.abs(b) * 1e-4);

/** Whether quantity × price is the amount, when all three are read with one mark. */
export function multipliesOut(figures: Readings[], mark: DecimalMark): boolean {
  const [quantity, price, amount] = figures.map((readings) => valueWith(readings, mark));
  return Boolean(
    quantity && price && amount && Math.abs(quantity * price - amount) <= Math.abs(amount) * 0.01,
  );
}
