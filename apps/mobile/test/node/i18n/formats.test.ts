import { describe, expect, test } from 'vitest';
import { createFormats } from '@/i18n/formats';

const region = (regionCode, digitGroupingSeparator, decimalSeparator) => ({
  regionCode,
  digitGroupingSeparator,
  decimalSeparator,
});
const us = createFormats('en', region('US', ',', '.'));
const mexico = createFormats('es', region('MX', ',', '.'));
const spain = createFormats('es', region('ES', '.', ','));
const chile = createFormats('es', region('CL', '.', ','));
const spaced = (text) => text.replaceAll('\u00a0', ' ');

describe('money', () => {
  test.each([
    [us, 123_456, 'USD', '$1,234.56'],
    [us, -5, 'USD', '-$0.05'],
    [us, 123_400, 'MXN', 'MX$1,234.00'],
    [mexico, 123_456, 'MXN', '$1,234.56'],
    [spain, 123_456_789, 'EUR', '1.234.567,89 €'],
    [chile, 75_518_869, 'CLP', '$75.518.869'],
    [us, 1_234, 'KWD', 'KWD 1.234'],
    [us, 8_999_999_999_999_999, 'USD', '$89,999,999,999,999.99'],
  ])("follows the region and keeps the currency's every decimal (%#)", (formats, minor, currency, shown) => {
    expect(spaced(formats.money(minor, currency))).toBe(shown);
  });

  test('is shown although the phone names a region that is none', () => {
    expect(createFormats('en', region('EEA', ',', '.')).money(150, 'USD')).toBe('$1.50');
  });

  test('keeps the fractions of a cent in a unit price', () => {
    expect(us.unitPrice(12.3456, 'USD')).toBe('$0.123456');
    expect(us.unitPrice(1200, 'USD')).toBe('$12.00');
  });
});

test('a quantity keeps up to six decimals and no trailing zeros', () => {
  expect(spaced(spain.quantity(12_500.5, 'm³'))).toBe('12.500,5 m³');
  expect(us.quantity(0.000001)).toBe('0.000001');
  expect(us.quantity(100)).toBe('100');
});

test('only finished work reads 100%, and only untouched work 0%', () => {
  expect([0, 0.0001, 0.425, 0.9999, 1].map((progress) => spain.percent(progress, 1))).toEqual([
    '0%',
    '0,1%',
    '42,5%',
    '99,9%',
    '100%',
  ]);
});

test("a value reads in its item's own terms", () => {
  expect(mexico.itemValue({ mode: 'binary', unit: null }, 1)).toBe('Terminada');
  expect(us.itemValue({ mode: 'percent', unit: 'lot' }, 40)).toBe('40%');
  expect(spaced(us.itemValue({ mode: 'units', unit: 'm²' }, 1.5))).toBe('1.5 m²');
});

test('a date follows the language and the region', () => {
  const noon = new Date(2026, 2, 4, 12).toISOString();
  expect([us, createFormats('en', region('GB', ',', '.')), mexico].map(({ date }) => date(noon))).toEqual([
    'Mar 4, 2026',
    '4 Mar 2026',
    '4 mar 2026',
  ]);
});
