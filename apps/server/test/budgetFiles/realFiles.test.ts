import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, test } from 'vitest';
import { readLotList } from '../../src/budgetFiles/lots/readLotList';
import { read } from './sampleFiles';

// Other people's budgets cannot be published here. The folder's budgets.json gives each one's right answer.
const folder = process.env.REAL_FILES_DIR;
const load = (name) => readFileSync(join(folder, name));

describe.runIf(folder)('real files', () => {
  test.each(folder ? JSON.parse(load('budgets.json').toString()) : [])(
    '$file gives its items and total with no choices made',
    ({ file, currency, items, total, tolerance, statedTotal }) => {
      const preview = read(load(file), { name: file, currency });
      expect(preview).toMatchObject({ statedTotal, questions: [] });
      expect(preview.items).toHaveLength(items);
      expect(Math.abs(preview.total - total)).toBeLessThanOrEqual(tolerance);
      expect(JSON.stringify(preview.items)).not.toMatch(/[\ufffd\x80-\x9fÃ¢]/);
    },
  );

  test('the lot list loads with its codes as text', () => {
    const { lots } = readLotList({ bytes: load('lots-cpag.csv'), query: { name: '' } });
    expect(lots).toHaveLength(98);
    expect(lots[0].code).toBe('02-08-02');
  });
});
