import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { SqliteWriter } from '../../src/database/sqlite/SqliteWriter';

async function openWriter() {
  const folder = mkdtempSync(join(tmpdir(), 'writer-'));
  const writer = await SqliteWriter.open(join(folder, 'test.sqlite'));
  onTestFinished(() => writer.close().then(() => rmSync(folder, { recursive: true })));
  const { database } = writer.handle;
  database.exec(`create table lot (code text primary key);
    create table note (text text, lot text references lot deferrable initially deferred)`);
  const write = (sql) =>
    writer
      .write((handle) => handle.run({ sql }))
      .then(
        () => 'stored',
        ({ code }) => code,
      );
  return { database, write, notes: () => database.prepare('select text from note').pluck().all() };
}

test('when a full disk undoes a shared commit, no write in it is acknowledged, and later ones go on', async () => {
  const { database, write, notes } = await openWriter();
  database.pragma('max_page_count = 10');
  const writes = ["'before'", 'zeroblob(1000000)', "'after'"].map(
    (text) => `insert into note values (${text}, null)`,
  );
  expect(await Promise.all(writes.map(write))).toEqual(['SQLITE_FULL', 'SQLITE_FULL', 'SQLITE_FULL']);
  expect(await write(writes[2])).toBe('stored');
  expect(notes()).toEqual(['after']);
});

test('when the commit itself fails, no write in it is acknowledged', async () => {
  const { write, notes } = await openWriter();
  const writes = ["insert into note values ('sound', null)", "insert into note values ('stray', 'A-1')"];
  expect(await Promise.all(writes.map(write))).toEqual(Array(2).fill('SQLITE_CONSTRAINT_FOREIGNKEY'));
  expect(notes()).toEqual([]);
});
