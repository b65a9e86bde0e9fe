import Big from 'big.js';
import { LIMITS } from './limits';

// A constructor of its own, so that a division rounds once, half up, straight to an integer.
const Whole = Big();
Whole.DP = 0;
Whole.RM = Big.roundHalfUp;

const MICROS = 10 ** LIMITS.decimalPlaces;

// Below this, floating point is off by under 0.0001, which can only change the rounding of a near half.
const TRUSTED_BELOW = 1e11;
const NEAR_HALF = 0.001;

/** round(a × b ÷ divisor), half up, exactly as the decimals are written. */
export function roundedProduct(a: number, b: number, divisor = 1): number {
  const near = (a * b) / divisor;
  if (near >= 0 && near < TRUSTED_BELOW && Math.abs((near % 1) - 0.5) > NEAR_HALF) return Math.round(near);
  return new Whole(a).times(b).div(divisor).toNumber();
}

export const addExact = (a: number, b: number): number => new Big(a).plus(b).toNumber();
export const subtractExact = (a: number, b: number): number => new Big(a).minus(b).toNumber();

/** value × scale where that is plainly an integer, which floating point can tell for up to 15 digits. */
export function wholeTimes(value: number, scale: number): number | undefined {
  const whole = Math.round(value * scale);
  return Math.abs(whole) < 1e15 && whole / scale === value ? whole : undefined;
}

export function hasAllowedDecimals(value: number): boolean {
  if (Number.isInteger(value) || wholeTimes(value, MICROS) !== undefined) return true;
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
