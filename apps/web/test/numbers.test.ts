import fc from 'fast-check';
import { expect, test } from 'vitest';
import { editableNumber, readTypedNumber } from '../src/forms/typedNumber';
import { typedPrice } from '../src/forms/typedPrice';
import { createFormats } from '../src/i18n/formats';
import { createTranslator } from '../src/i18n/translate';
import { totalsByCurrency } from '../src/pages/projects/totalsByCurrency';

const REGIONS = ['en-US', 'es-CL', 'es-MX', 'es-ES', 'fr-FR', 'de-CH', 'en-IN'];
const decimals = fc
  .tuple(fc.integer({ min: 0, max: 999_999_999 }), fc.integer({ min: 0, max: 6 }))
  .map(([digits, places]) => Number(`${digits}e-${places}`));

test.each([
  ['1,5', 1.5],
  ['1.5', 1.5],
  ['1.234,56', 1234.56],
  ['1,234.56', 1234.56],
  ['1 234,56', 1234.56],
  ['1.234.567', 1_234_567],
  ['0,125', 0.125],
  ['1.2340', 1.234],
])('%s reads as %d', (text, value) => {
  expect(readTypedNumber(text)).toEqual({ value });
});

test.each(['1.234', '12,500'])('%s is asked about, not guessed', (text) => {
  expect(readTypedNumber(text)).toEqual({ problem: 'ambiguous' });
});

test.each(['1,2,3', '1.234.56', '1,23.4', '12 m', '1e3', '$5', '.'])('%s is not a number', (text) => {
  expect(readTypedNumber(text)).toEqual({ problem: 'notANumber' });
});

test("a number in any region's writing is read right or refused, and a field's own text always reads back", () => {
  fc.assert(
    fc.property(decimals, fc.constantFrom(...REGIONS), (value, region) => {
      const read = readTypedNumber(value.toLocaleString(region, { maximumFractionDigits: 6 }));
      if ('value' in read) expect(read.value).toBe(value);
      expect(readTypedNumber(editableNumber(value, region))).toEqual({ value });
    }),
    { seed: 1, numRuns: 500 },
  );
});

test("a price becomes minor units by its currency's decimals, and is never rounded", () => {
  expect(typedPrice('USD').parse('19.99')).toBe(1999);
  expect(typedPrice('USD').parse('0,0125')).toBe(1.25);
  expect(typedPrice('CLP').parse('15000')).toBe(15_000);
  expect(typedPrice('CLP').safeParse('0.1234567').success).toBe(false);
  expect(typedPrice('USD').safeParse('-5').success).toBe(false);
});

test('money follows ISO 4217 and the region, and a calendar date no time zone', () => {
  const formats = (language, region) => createFormats(language, region, createTranslator(language, region));
  expect(formats('es', 'es-CL').money(75_518_869, 'CLP')).toBe('$75.518.869');
  expect(formats('en', 'en-US').money(123_450, 'COP')).toMatch(/1,234\.50$/);
  expect(formats('en', 'en-US').unitPrice(1.25, 'USD')).toBe('$0.0125');
  expect(formats('en', 'en-US').date('2027-01-31', 'America/Santiago')).toBe('Jan 31, 2027');
});

test('currencies are totalled apart', () => {
  const project = (currency, totalBudget) => ({ currency, totalBudget, executedAmount: 1 });
  expect(totalsByCurrency([project('USD', 5), project('CLP', 7), project('USD', 6)])).toEqual([
    { currency: 'CLP', count: 1, totalBudget: 7, executedAmount: 1 },
    { currency: 'USD', count: 2, totalBudget: 11, executedAmount: 2 },
  ]);
});
