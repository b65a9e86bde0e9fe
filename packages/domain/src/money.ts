import Big from 'big.js';
import iso4217 from 'currency-codes';
import { roundedProduct, wholeTimes } from './decimal';
import { LIMITS } from './limits';

const DECIMALS = new Map(iso4217.data.map(({ code, digits }) => [code, digits]));

export const CURRENCY_CODES = [...DECIMALS.keys()];
export const isCurrency = (code: string): boolean => DECIMALS.has(code);

/** ISO 4217's decimals, which differ from the ones that `Intl` shows for some currencies. */
export const currencyDecimals = (currency: string): number => DECIMALS.get(currency) ?? 2;

/** A price as people write it, in minor units, keeping fractions of a cent. */
export function toMinorUnits(major: number | string, currency: string): number {
  const scale = 10 ** currencyDecimals(currency);
  const whole = typeof major === 'number' ? wholeTimes(major, scale) : undefined;
  return whole ?? new Big(major).times(scale).round(LIMITS.decimalPlaces, Big.roundHalfUp).toNumber();
}

export function toMajorUnits(minor: number, currency: string): number {
  const scale = 10 ** currencyDecimals(currency);
  return Number.isSafeInteger(minor) ? minor / scale : new Big(minor).div(scale).toNumber();
}

export const lineAmount = (quantity: number, unitPrice: number): number =>
  roundedProduct(quantity, unitPrice);

/** Overall progress from 0 to 1. An empty budget is at 0. */
export const budgetProgress = (executed: number, total: number): number => (total > 0 ? executed / total : 0);

/** A percentage to show. Only finished work reads 100, and only untouched work reads 0. */
export function displayPercent(progress: number, decimals = 0): number {
  if (progress <= 0) return 0;
  if (progress >= 1) return 100;
  const scale = 10 ** decimals;
  return Math.min(Math.max(Math.round(progress * 100 * scale), 1), 100 * scale - 1) / scale;
}
