import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import fc from 'fast-check';
import { expect, onTestFinished, test, vi } from 'vitest';
import { putRows } from '@/db/bulk';
import { openDatabase } from '@/db/database';
import { NewerDatabaseError } from '@/db/migrate';
import { houseModels, pendingValues, sessions } from '@/db/schema';
import { listChapterTotals, listItems, listProperties } from '@/repositories/budgetRepository';
import { listLocalProjects } from '@/repositories/projectRepository';
import { listSessions, readWholeSession } from '@/repositories/sessionRepository';
import { connectInNode, openTestDatabase } from '../support/nodeSqlite';

const model = (id) => ({ projectId: 'p', id, name: id });

async function openFirstRelease() {
  const connection = connectInNode();
  await connection.exec(readFileSync(join(import.meta.dirname, 'version-1.sql'), 'utf8'));
  const db = await openDatabase(connection);
  const [project] = await listLocalProjects(db);
  return { db, project };
}

test('a database of the first release opens whole', async () => {
  const { db, project } = await openFirstRelease();
  const [lot] = await listProperties(db, project.id);
  const listed = await listSessions(db, project.id);

  expect(project).toMatchObject({ name: 'Casa Roble', totalBudget: 700_000, executedAmount: 25_000 });
  expect(await listChapterTotals(db, project.id)).toMatchObject([
    { executedAmount: 25_000 },
    { itemCount: 4 },
  ]);
  expect(await listItems(db, project.id, lot.id)).toMatchObject([
    { approvedValue: 5 },
    { pendingValue: 40 },
    { pendingValue: 1 },
  ]);
  expect(await Promise.all(listed.map(({ id }) => readWholeSession(db, id)))).toMatchObject([
    {
      status: 'draft',
      propertyCode: 'A-2',
      entries: [{ typedText: '1,', photos: [{ uploadState: 'pending' }] }],
    },
    {
      status: 'ready',
      mayBeOnServer: true,
      problem: { code: 'unreachable' },
      entries: [{ value: 40, note: 'Baño y cocina', photos: [{ uploadState: 'uploaded' }] }, { value: 1 }],
    },
    { status: 'approved', executedAmount: 25_000, photoCount: 1 },
  ]);
});

test('a database of a newer release is refused, and not a byte of it changes', async () => {
  const folder = mkdtempSync(join(tmpdir(), 'progress-db-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const file = join(folder, 'phone.db');
  const connection = connectInNode(file);
  await connection.exec('create table later (id); pragma user_version = 999');
  await connection.close();
  const before = readFileSync(file);

  await expect(openTestDatabase(file)).rejects.toThrow(NewerDatabaseError);
  expect(readFileSync(file).equals(before)).toBe(true);
});

test.each(['lot', null])('there is one draft for property %s', async (propertyId) => {
  const { db, project } = await openFirstRelease();
  const start = { projectId: project.id, propertyId, startedAt: '', startLat: 0, startLng: 0, distanceM: 0 };
  const add = (id, status) => db.write([], (tx) => tx.insert(sessions).values({ ...start, id, status }));
  await Promise.all([add('a', 'draft'), add('b', 'ready'), add('c', 'ready')]);
  await expect(add('d', 'draft')).rejects.toMatchObject({ cause: { code: 'SQLITE_CONSTRAINT_UNIQUE' } });
});

test('a failed write is undone and unannounced, and takes no other work with it', async () => {
  const db = await openTestDatabase();
  const listener = vi.fn();
  db.onChange(['projects'], listener);
  let seenMeanwhile;

  const failing = db.write(['projects'], async (tx) => {
    await tx.insert(houseModels).values(model('undone'));
    seenMeanwhile = db.select().from(houseModels).all();
    throw new Error('Halfway');
  });
  const other = db.write(['projects'], (tx) => tx.insert(houseModels).values(model('kept')));

  await expect(failing).rejects.toThrow('Halfway');
  await other;
  expect(await seenMeanwhile).toEqual([model('kept')]);
  expect(listener).toHaveBeenCalledOnce();
});

test('a read sees the writes asked for before it, and none asked for after it', async () => {
  const db = await openTestDatabase();
  const add = (id) => db.writeOne((tx) => tx.insert(houseModels).values(model(id)));
  const count = async () => (await db.select().from(houseModels).all()).length;
  const steps = [count(), add('a'), count(), count(), add('a').catch(() => 'refused'), add('b'), count()];
  expect(await Promise.all(steps)).toEqual([0, undefined, 1, 1, 'refused', undefined, 2]);
});

test('any text and any quantity of six decimals come back exactly from a bulk insert', async () => {
  const db = await openTestDatabase();
  const samples = fc.sample(fc.tuple(fc.string({ unit: 'grapheme' }), fc.bigInt(0n, 999_999_999_999_999n)), {
    numRuns: 6_000,
    seed: 7,
  });
  const rows = samples.map(([propertyKey, micros], index) => {
    return {
      sessionId: 's',
      itemId: String(index).padStart(5, '0'),
      projectId: 'p',
      propertyKey,
      value: Number(`${micros}e-6`),
    };
  });
  await db.write([], (tx) => putRows(tx, pendingValues, rows, (row) => row));
  expect(await db.select().from(pendingValues).orderBy(pendingValues.itemId)).toEqual(rows);
});
