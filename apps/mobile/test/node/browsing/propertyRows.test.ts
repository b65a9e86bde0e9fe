import fc from 'fast-check';
import { expect, test } from 'vitest';
import { gridRows, sortIntoStates } from '@/components/properties/propertyRows';

const NOW = Date.parse('2027-01-15T12:00:00Z');
const lot = (code, executedAmount = 0, lastProgressAt = null) => ({
  id: code,
  code,
  block: code.split('-')[0],
  searchText: code.toLowerCase(),
  totalBudget: 100,
  executedAmount,
  lastProgressAt,
});
const codes = (lots) => lots.map(({ code }) => code);

test('each state counts only the lots that match the search and the block', () => {
  const lots = [
    lot('A-1'),
    lot('A-2', 50, '2027-01-01T12:00:00Z'),
    lot('A-3', 50, '2027-01-01T12:00:01Z'),
    lot('A-4', 100, '2026-01-01T12:00:00Z'),
    lot('B-2', 50, '2026-01-01T12:00:00Z'),
  ];
  const inBlock = sortIntoStates(lots, { query: '', block: 'A' }, NOW);
  expect(
    Object.fromEntries(Object.entries(inBlock).map(([state, members]) => [state, codes(members)])),
  ).toEqual({
    all: ['A-1', 'A-2', 'A-3', 'A-4'],
    notStarted: ['A-1'],
    inProgress: ['A-2', 'A-3'],
    stalled: ['A-2'],
    complete: ['A-4'],
  });
  expect(codes(sortIntoStates(lots, { query: '-2', block: null }, NOW).all)).toEqual(['A-2', 'B-2']);
});

test('the grid holds every lot once, in rows that fit and have their own keys', () => {
  const code = fc.tuple(fc.constantFrom('A', 'B', 'A 0', ''), fc.nat(99)).map((parts) => parts.join('-'));
  fc.assert(
    fc.property(fc.uniqueArray(code, { maxLength: 60 }), fc.integer({ min: 2, max: 8 }), (all, columns) => {
      const rows = gridRows(
        all.map((each) => lot(each)),
        columns,
      );
      const cells = rows.filter(({ type }) => type === 'cells').map(({ properties }) => codes(properties));
      expect(cells.flat().sort()).toEqual([...all].sort());
      expect(cells.every((row) => row.length <= columns)).toBe(true);
      expect(new Set(rows.map(({ key }) => key)).size).toBe(rows.length);
    }),
    { seed: 1 },
  );
});
