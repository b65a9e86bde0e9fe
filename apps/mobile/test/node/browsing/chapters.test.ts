import { chapterTree } from '@progress/domain';
import { expect, test } from 'vitest';
import { chapterTotals } from '@/db/schema';
import { readProjectChapters } from '@/repositories/chapterRepository';
import { openTestDatabase } from '../support/nodeSqlite';

test("a project's chapters nest in budget order, with every sum exact", async () => {
  const paths = ['Obra › Muros', '', 'Acabados "finos"', 'Obra', 'Obra › Cimentación › Zapatas', 'Obra gris'];
  const rows = paths.map((chapter, position) => ({
    ...{ projectId: 'p', chapter, position, itemCount: 1 },
    ...{ totalBudget: 999_999_999_999_999 - position, executedAmount: position },
  }));
  const db = await openTestDatabase();
  await db.write([], (tx) => tx.insert(chapterTotals).values([...rows, { ...rows[0], projectId: 'other' }]));

  const chapters = await readProjectChapters(db, 'p');
  expect(chapters.map(({ name }) => name)).toEqual(['Obra', '', 'Acabados "finos"', 'Obra gris']);
  expect(chapters).toEqual(chapterTree(rows));
});
