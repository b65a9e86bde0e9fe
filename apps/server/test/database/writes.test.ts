import { afterAll, beforeAll, expect, test } from 'vitest';
import { insertRows } from '../../src/database/bulk';
import { prepared } from '../../src/database/prepared';
import { startServer } from '../support/testServer';

let server;
beforeAll(async () => void (server = await startServer()));
afterAll(() => server.close());

const addStray = prepared((db, row: { file: string; strayedAt: number }) =>
  db.insertInto('strayFile').values(row).returningAll(),
);

test('a write that fails among others that arrive with it fails alone, and each gets its own answer', async () => {
  const rows = ['a', 'b', 'a', 'c'].map((file) => ({ file, strayedAt: file.charCodeAt(0) }));
  const outcomes = await Promise.allSettled(rows.map((row) => addStray(server.db, row)));
  const answers = outcomes.flatMap((outcome) => (outcome.status === 'fulfilled' ? outcome.value : []));
  const stored = await server.db.selectFrom('strayFile').selectAll().orderBy('file').execute();
  expect(stored).toEqual([rows[0], rows[1], rows[3]]);
  expect(answers.toSorted((a, b) => a.strayedAt - b.strayedAt)).toEqual(stored);
});

test('writes that arrive together are all stored', async () => {
  const rows = ['x', 'y', 'z'].map((file, strayedAt) => ({ file, strayedAt }));
  expect((await Promise.all(rows.map((row) => addStray(server.db, row)))).flat()).toEqual(rows);
  const stored = server.db.selectFrom('strayFile').selectAll().where('file', '>=', 'x').orderBy('file');
  expect(await stored.execute()).toEqual(rows);
});

test('a transaction that fails among others is undone alone, and none is seen before it ends', async () => {
  const { db } = server;
  const seen = (file) =>
    db.selectFrom('strayFile').select('file').where('file', 'like', file).orderBy('file').execute();
  const write = (name, fails) =>
    db.transaction().execute(async (trx) => {
      await addStray(trx, { file: `t-${name}1`, strayedAt: 0 });
      expect(await seen(`t-${name}%`)).toEqual([]);
      if (fails) throw new Error(`${name} was refused`);
      await addStray(trx, { file: `t-${name}2`, strayedAt: 0 });
    });
  const outcomes = await Promise.allSettled([
    write('a', true),
    write('b', false),
    write('c', true),
    write('d', false),
  ]);
  expect(outcomes.map((outcome) => outcome.reason?.message)).toEqual([
    'a was refused',
    undefined,
    'c was refused',
    undefined,
  ]);
  expect((await seen('t-%')).map(({ file }) => file)).toEqual(['t-b1', 't-b2', 't-d1', 't-d2']);
});

test("a row's key stays a column's name, since a backup file supplies them", async () => {
  const row = { 'file","strayedAt': 'd' };
  await expect(insertRows(server.db, 'strayFile', [row as never])).rejects.toThrow('file","strayedAt');
});
