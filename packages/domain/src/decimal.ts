import Big from 'big.js';
import { LIMITS } from './limits';

// A constructor of its own, so that a division rounds once, half up, straight to an integer.
const Whole = Big();
Whole.DP = 0;
Whole.RM = Big.roundHalfUp;

const MICROS = 10 ** LIMITS.decimalPlaces;

/** round(a × b ÷ divisor), half up, with no floating-point step. */
export function roundedProduct(a: number, b: number, divisor = 1): number {
  const product = a * b;
  // Whole numbers multiply exactly, and most lines of a 60,000-line budget have them.
  if (divisor === 1 && Number.isInteger(a) && Number.isInteger(b) && Number.isSafeInteger(product))
    return product;
  const exact = new Whole(a).times(b);
  return (divisor === 1 ? exact.round() : exact.div(divisor)).toNumber();
}

export const addExact = (a: number, b: number): number => new Big(a).plus(b).toNumber();
export const subtractExact = (a: number, b: number): number => new Big(a).minus(b).toNumber();

export function hasAllowedDecimals(value: number): boolean {
  if (Number.isInteger(value)) return true;
  return Number.isFinite(value) && new Big(value).round(LIMITS.decimalPlaces).eq(value);
}

/** Quantities as integers, which a database can sum exactly. */
export const toMicros = (value: number): number => roundedProduct(value, MICROS);
export const fromMicros = (micros: number): number => micros / MICROS;

/** Reads a keypad's text. The decimal key is a comma or a point, and keypads have no grouping. */
export function parseTypedDecimal(text: string): number | null {
  const typed = text.trim().replace(',', '.');
  return /^(\d+\.?\d*|\.\d+)$/.test(typed) ? Number(typed) : null;
}
