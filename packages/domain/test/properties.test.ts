import { describe, expect, it } from 'vitest';
import { blockOfCode, foldText, isStalled, naturalSortKey, searchMatcher } from '../src';

describe('properties', () => {
  it('sort 2 before 10', () => {
    const sorted = ['B-1', 'a-10', 'A-2'].sort((a, b) => (naturalSortKey(a) < naturalSortKey(b) ? -1 : 1));
    expect(sorted).toEqual(['A-2', 'a-10', 'B-1']);
  });

  it('take their block from their code', () => {
    expect(['A-012', '02-08-02', 'M3 L14b', '17', 'Club'].map(blockOfCode)).toEqual([
      'A',
      '02-08',
      'M3 L',
      '',
      '',
    ]);
  });

  it('are found without accents or case, by words in any order', () => {
    expect(searchMatcher('LOSA cimentacion')(foldText('Cimentación: losa'))).toBe(true);
    expect(searchMatcher('losa muro')(foldText('Cimentación: losa'))).toBe(false);
  });

  it('are stalled after two weeks, unless untouched or complete', () => {
    const lot = { totalBudget: 100, executedAmount: 40, lastProgressAt: '2027-01-01T00:00:00Z' };
    const [early, late] = [Date.parse('2027-01-14T23:59:59Z'), Date.parse('2027-01-15T00:00:00Z')];
    expect([
      isStalled(lot, early),
      isStalled(lot, late),
      isStalled({ ...lot, executedAmount: 100 }, late),
    ]).toEqual([false, true, false]);
  });
});
