import { expect, test } from 'vitest';
import { mayBeUnfinished, overlapsPending, readTypedValue } from '../src';

const concrete = { mode: 'units', quantity: 20, amount: 10_000, approvedValue: 15 } as const;
const plaster = { mode: 'percent', quantity: 1, amount: 1_000, approvedValue: 40 } as const;

test.each([
  ['1,5', 1.5],
  ['1.5', 1.5],
  ['1,', 1],
  [' 5 ', 5],
])('"%s" reads as %d', (text, value) => {
  expect(readTypedValue(concrete, text)).toMatchObject({ kind: 'change', value });
});

test.each([
  [concrete, '6', 'above_limit', 5],
  [concrete, '1,000.5', 'not_a_number', 5],
  [concrete, '-1', 'not_a_number', 5],
  [concrete, '0.0000001', 'too_many_decimals', 5],
  [plaster, '30', 'below_approved', 40],
  [plaster, '60,5', 'not_whole', 100],
])('a refused value names its reason and limit (%#)', (item, text, reason, limit) => {
  expect(readTypedValue(item, text)).toEqual({ kind: 'refused', refusal: { reason, limit } });
});

test('an empty field, no units and the approved percentage change nothing', () => {
  const readings = [
    readTypedValue(plaster, ''),
    readTypedValue(concrete, '0'),
    readTypedValue(plaster, '40'),
  ];
  expect(readings.map(({ kind }) => kind)).toEqual(['unchanged', 'unchanged', 'unchanged']);
});

test.each([
  ['6', 'below_approved', true],
  ['10', 'below_approved', true],
  ['30', 'below_approved', false],
  [',', 'not_a_number', true],
  ['101', 'above_limit', false],
] as const)('"%s", %s, may be unfinished: %s', (text, reason, expected) => {
  expect(mayBeUnfinished(text, { reason, limit: 40 })).toBe(expected);
});

test.each([
  [concrete, 3, 2, false],
  [concrete, 3, 2.000001, true],
  [plaster, 60, 61, false],
  [plaster, 60, 60, true],
])(
  'a value overlaps pending work only where it would count twice (%#)',
  (item, pendingValue, value, expected) => {
    expect(overlapsPending({ ...item, pendingValue }, value)).toBe(expected);
  },
);
