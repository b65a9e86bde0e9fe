import { afterAll, beforeAll, expect, test } from 'vitest';
import { insertRows, insertUnlessTaken, updateRows } from '../../src/database/bulk';
import { connect } from '../../src/database/connect';
import { startServer } from '../support/testServer';

let server, db;
beforeAll(async () => {
  server = await startServer();
  db = await connect(server.storage);
});
afterAll(async () => {
  await db.destroy();
  await server.close();
});

const items = (projectId, count) =>
  Array.from({ length: count }, (_, at) => ({
    ...{
      id: `${projectId}${String(at).padStart(4, '0')}`,
      projectId,
      lineId: 'a "quoted" \\ línea\r\n\\.\n\t\\N🧱',
    },
    ...{ propertyId: null, approvedValue: 999_999_999.123_456, executedAmount: 8_999_999_999_999_999 },
    ...{ removed: 0, version: at },
  }));
const stored = (projectId) =>
  db.selectFrom('item').selectAll().where('projectId', '=', projectId).orderBy('id').execute();

test('long lists go in exactly, and an update touches only the named columns', async () => {
  const rows = items('exact', 1_201);
  await insertRows(db, 'item', rows.slice(0, 600));
  expect(await insertUnlessTaken(db, 'item', rows.slice(600))).toBe(true);
  expect(await insertUnlessTaken(db, 'item', items('exact', 1_202))).toBe(false);

  const changed = rows.map((row) => ({ ...row, propertyId: 'lot', approvedValue: 0.1, removed: 1 }));
  await updateRows(db, 'item', changed, ['propertyId', 'approvedValue']);
  expect(await stored('exact')).toEqual([
    ...changed.map((row) => ({ ...row, removed: 0 })),
    items('exact', 1_202).at(-1),
  ]);
});

test.each([1, 700, 9_999])('a failure at row %i of a long list fails its transaction', async (at) => {
  const rows = items('undone', 10_000);
  rows[at].id = rows[0].id;
  await expect(db.transaction().execute((trx) => insertRows(trx, 'item', rows))).rejects.toThrow(/unique/i);
  expect(await stored('undone')).toEqual([]);
});
