import { expect, test } from 'vitest';
import { matchLines } from '../../src/budgetFiles/revision/matchLines';

const line = (code, description, fields = {}) => ({
  ownerKey: '',
  chapter: '',
  mode: 'units',
  unit: 'm',
  quantity: 1,
  unitPrice: 1,
  code,
  description,
  ...fields,
});

/** For each incoming line, the index of the stored line that it revises. */
function matches(stored, incoming) {
  const pairs = matchLines(stored, incoming);
  return incoming.map((revised) => stored.indexOf(pairs.get(revised)));
}

test('renumbered lines follow their descriptions, not their numbers', () => {
  expect(
    matches(
      [line('1', 'Walls'), line('2', 'Roof')],
      [line('1', 'Footings'), line('2', 'Walls'), line('3', 'Roof')],
    ),
  ).toEqual([-1, 0, 1]);
});

test('a code carries a line through rewording, but not into different work', () => {
  const stored = [line('A1', 'Concrete slab, 10 cm'), line('A2', 'Steel door')];
  expect(matches(stored, [line('A1', 'Reinforced concrete slab'), line('A2', 'Garden lights')])).toEqual([
    0, -1,
  ]);
});

test('of repeated lines, the one that is gone is the one whose figures are gone', () => {
  const stored = [10, 20, 30].map((quantity) => line('', 'Patching', { quantity }));
  expect(
    matches(stored, [line('', 'Patching', { quantity: 20 }), line('', 'Patching', { quantity: 30 })]),
  ).toEqual([1, 2]);
});

test('a line never takes the progress of its like on another floor or lot', () => {
  const tiling = (chapter) => line('P1', 'Tiling', { chapter });
  expect(matches([tiling('First'), tiling('Second')], [tiling('Second')])).toEqual([1]);
  expect(matches([tiling('First'), tiling('Second')], [tiling('Third')])).toEqual([-1]);
  expect(matches([tiling('First')], [{ ...tiling('First'), ownerKey: 'another lot' }])).toEqual([-1]);
});
