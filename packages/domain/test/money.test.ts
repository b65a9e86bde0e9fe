import Big from 'big.js';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  budgetProgress,
  currencyDecimals,
  displayPercent,
  fromMicros,
  hasAllowedDecimals,
  lineAmount,
  parseTypedDecimal,
  toMajorUnits,
  toMicros,
  toMinorUnits,
} from '../src';

describe('money', () => {
  it('rounds a line half up where floating point would round down', () => {
    expect(1.005 * 100).toBeLessThan(100.5);
    expect(lineAmount(1.005, 100)).toBe(101);
    expect(lineAmount(2.5, 1)).toBe(3);
    expect(lineAmount(0.000001, 499_999)).toBe(0);
  });

  it('agrees with integer arithmetic for any quantity and price of six decimals', () => {
    const millionths = fc.bigInt({ min: 0n, max: 10n ** 13n });
    fc.assert(
      fc.property(millionths, millionths, (quantity, price) => {
        const exact = (quantity * price + 5n * 10n ** 11n) / 10n ** 12n;
        expect(lineAmount(Number(quantity) / 1e6, Number(price) / 1e6)).toBe(Number(exact));
      }),
      { seed: 1, numRuns: 2_000 },
    );
  });

  it('rounds every exact half up, at any size', () => {
    fc.assert(
      fc.property(fc.integer({ min: 0, max: 10 ** 11 }), (whole) => {
        expect(lineAmount((whole * 10 + 5) / 1_000, 100)).toBe(whole + 1);
      }),
      { seed: 8, numRuns: 2_000 },
    );
  });

  it('carries any allowed quantity through millionths unchanged', () => {
    fc.assert(
      fc.property(fc.bigInt({ min: 0n, max: 999_999_999n * 10n ** 6n }), (micros) => {
        const quantity = fromMicros(Number(micros));
        expect(hasAllowedDecimals(quantity)).toBe(true);
        expect(toMicros(quantity)).toBe(Number(micros));
      }),
      { seed: 2, numRuns: 2_000 },
    );
    expect([0.1 + 0.2, 1e-7, NaN].map(hasAllowedDecimals)).toEqual([false, false, false]);
  });

  it("follows ISO 4217's decimals", () => {
    expect(['USD', 'CLP', 'COP', 'KWD'].map(currencyDecimals)).toEqual([2, 0, 2, 3]);
    expect([toMinorUnits(19.99, 'USD'), toMinorUnits('0.0725', 'USD'), toMinorUnits(1500, 'CLP')]).toEqual([
      1999, 7.25, 1500,
    ]);
    expect(toMajorUnits(1999, 'USD')).toBe(19.99);
  });

  it('shows 0% for an empty budget, and 100% only when all is done', () => {
    expect(budgetProgress(0, 0)).toBe(0);
    expect([0, 0.0001, 0.456, 0.9999, 1].map((progress) => displayPercent(progress))).toEqual([
      0, 1, 46, 99, 100,
    ]);
  });

  it("reads a keypad's comma or point, and never takes either for grouping", () => {
    expect(['1,5', '1.5', '1,', ',5', ' 12 '].map(parseTypedDecimal)).toEqual([1.5, 1.5, 1, 0.5, 12]);
    expect(['', ',', '1,234.5', '-1', '1e3'].map(parseTypedDecimal)).toEqual([null, null, null, null, null]);
  });
});

it('converts between major and minor units exactly as decimal arithmetic does', () => {
  const decimal = fc
    .tuple(fc.maxSafeInteger(), fc.nat(16), fc.nat(9))
    .map(([digits, cut, places]) => Number(`${Math.trunc(digits / 10 ** cut)}e-${places}`));
  fc.assert(
    fc.property(decimal, (value) => {
      expect(toMinorUnits(value, 'USD')).toBe(toMinorUnits(String(value), 'USD'));
      expect(toMajorUnits(value, 'USD')).toBe(new Big(value).div(100).toNumber());
      expect(hasAllowedDecimals(value)).toBe(new Big(value).round(6).eq(value));
    }),
    { seed: 1, numRuns: 5_000 },
  );
});
