import fc from 'fast-check';
import { expect, test } from 'vitest';
import { CHAPTER_SEPARATOR, chapterTree } from '../src';

const row = (chapter, totalBudget, executedAmount) => ({ chapter, totalBudget, executedAmount });

test('a chapter holds its own items and those of the chapters inside it, in budget order', () => {
  const tree = chapterTree([
    row('Structure › Slabs', 300, 150),
    row('Finishes', 50, 0),
    row('Structure', 100, 100),
    row('Structure › Columns', 200, 0),
    row('', 7, 7),
  ]);

  expect(tree.map(({ name, totalBudget, executedAmount }) => [name, totalBudget, executedAmount])).toEqual([
    ['Structure', 600, 250],
    ['Finishes', 50, 0],
    ['', 7, 7],
  ]);
  expect(tree[0].children.map(({ chapter }) => chapter)).toEqual([
    'Structure › Slabs',
    'Structure › Columns',
  ]);
});

test('the outermost chapters add up to the whole budget', () => {
  const path = fc
    .array(fc.constantFrom('A', 'B', 'C'), { maxLength: 4 })
    .map((names) => names.join(CHAPTER_SEPARATOR));
  const rows = fc.array(fc.record({ chapter: path, totalBudget: fc.nat(), executedAmount: fc.nat() }));
  const sum = (list, figure) => list.reduce((total, each) => total + each[figure], 0);
  fc.assert(
    fc.property(rows, fc.constantFrom('totalBudget', 'executedAmount'), (list, figure) => {
      expect(sum(chapterTree(list), figure)).toBe(sum(list, figure));
    }),
    { seed: 1 },
  );
});
