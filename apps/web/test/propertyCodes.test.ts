import { expect, test } from 'vitest';
import { expandCodeRange, readCodeList } from '../src/pages/properties/propertyCodes';

test.each([
  ['A-009', 'A-011', ['A-009', 'A-010', 'A-011']],
  ['M2 L9', 'M2 L10', ['M2 L9', 'M2 L10']],
  ['1B', '3B', ['1B', '2B', '3B']],
  ['Clubhouse', 'Clubhouse', ['Clubhouse']],
])('%s to %s is counted through', (first, last, codes) => {
  expect(expandCodeRange(first, last)).toEqual({ codes });
});

test.each([
  ['A-1', 'B-9', 'unlike'],
  ['A-1', 'B-1', 'unlike'],
  ['A-1', 'A-009', 'unlike'],
  ['A-9', 'A-1', 'backwards'],
  ['1', '99999999999999999999', 'tooMany'],
])('%s to %s is refused as %s', (first, last, problem) => {
  expect(expandCodeRange(first, last)).toEqual({ problem });
});

test('a pasted list keeps its second column and skips empty lines', () => {
  expect(readCodeList('km 0+000 to 2+000\r\n\r\n A-2 \tCorner\n')).toEqual([
    { code: 'km 0+000 to 2+000', description: '' },
    { code: 'A-2', description: 'Corner' },
  ]);
});
