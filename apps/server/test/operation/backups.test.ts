import { readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { writeArchive } from '../../src/backups/archive';
import { backUp } from '../../src/backups/backUp';
import { restore } from '../../src/backups/restore';
import { TABLE_KEYS } from '../../src/backups/tableKeys';
import { photoPath } from '../../src/photos/photoFolder';
import { runCommand } from '../support/commandLine';
import { approve, makeSession, seedProject, send, uploadPhotos } from '../support/scenario';
import { inconsistencies, storedRows } from '../support/storedData';
import { clientFor, startServer } from '../support/testServer';

const FILL = {
  description: 'Fill',
  mode: 'units',
  unit: 'm3',
  quantity: 100_000.123456,
  unitPrice: 333.333333,
};

async function installation(options = {}) {
  const server = await startServer(options);
  onTestFinished(() => server.close());
  return server;
}

/** An installation with one approved session, and a way to make more. */
async function busySite(options = {}) {
  const server = await installation(options);
  const project = await seedProject(server.admin, { items: [FILL] });
  const capturer = await project.join(await server.newUser(), 'capturer');
  const work = [[project.items[0], 0.1, { photos: 2 }]];
  const progress = async (at = server) =>
    approve(
      clientFor(at.baseUrl, server.admin.token),
      await send(clientFor(at.baseUrl, capturer.token), project, work),
    );
  await progress();
  return { ...server, project, capturer, work, progress, file: join(server.storage.dataDir, 'backup.tar') };
}

const withoutEpochs = (rows) => ({ ...rows, project: rows.project.map(({ epoch, ...project }) => project) });

test('a backup taken during sends and approvals restores to a ledger and photos that match', async () => {
  const site = await busySite();
  let backingUp = true;
  const phones = Array.from({ length: 3 }, async () => {
    while (backingUp) await site.progress();
  });
  const backup = await runCommand(['backup', site.file], site.storage).finally(() => (backingUp = false));
  await Promise.all(phones);
  expect(backup.status, backup.output).toBe(0);

  const copy = await installation();
  expect((await runCommand(['restore', '--replace', site.file], copy.storage)).status).toBe(0);
  expect(await inconsistencies(copy)).toEqual([]);
  const [restored, live] = [await storedRows(copy.db), await storedRows(site.db)];
  expect(restored.ledger.length).toBeGreaterThan(1);
  expect(restored.ledger).toEqual(live.ledger.slice(0, restored.ledger.length));
});

// With TEST_DATABASE_URL set, this moves an installation from SQLite to PostgreSQL.
test('a backup of SQLite restores whole, work goes on from it, and phones download again', async () => {
  const site = await busySite({ postgres: false });
  const { params } = site.project;
  await seedProject(site.admin, { items: Array(5_001).fill(FILL) });
  const { cursor } = await site.capturer.call('getBundle', { params });
  await backUp(site, site.file);

  const copy = await installation();
  await restore(copy, site.file, { replace: true });
  expect(withoutEpochs(await storedRows(copy.db))).toEqual(withoutEpochs(await storedRows(site.db)));
  await site.progress(copy);
  expect(await inconsistencies(copy)).toEqual([]);
  const phone = clientFor(copy.baseUrl, site.capturer.token);
  expect(await phone.call('getBundle', { params, query: { since: cursor } })).toMatchObject({
    full: true,
    project: { executedAmount: 67 },
  });
});

test('restore changes nothing unasked, nor from a file that is cut short, damaged or not ours', async () => {
  const site = await busySite();
  await backUp(site, site.file);
  await site.progress();
  const before = await storedRows(site.db);
  await expect(restore(site, site.file)).rejects.toThrow('already has data');

  const whole = await readFile(site.file);
  const damaged = Buffer.from(whole);
  damaged[whole.lastIndexOf(Buffer.from([0xff, 0xd9])) - 50] ^= 1;
  for (const bytes of [whole.subarray(0, 4_096), whole.subarray(0, 5_000), damaged, 'a shopping list', '']) {
    await writeFile(site.file, bytes);
    await expect(restore(site, site.file, { replace: true })).rejects.toThrow('not a whole backup');
  }
  const manifest = (migrations) => ({
    name: 'manifest.json',
    bytes: Buffer.from(JSON.stringify({ createdAt: '', migrations })),
  });
  for (const entries of [
    [manifest(['999-from-the-future'])],
    [manifest([]), { name: 'photos/../x.jpg', bytes: whole }],
  ]) {
    await writeArchive(site.file, entries);
    await expect(restore(site, site.file, { replace: true })).rejects.toThrow(
      'newer release, or from another program',
    );
  }
  expect(await storedRows(site.db)).toEqual(before);
});

test('an upload that vanished is asked for again after a restore, and a sent photo that is missing is reported', async () => {
  const site = await busySite();
  const halfSent = await makeSession(site.project, site.work);
  await uploadPhotos(site.capturer, halfSent);
  const { photo } = await storedRows(site.db);
  const [upload, sent] = [photo.find(({ entryId }) => !entryId), photo.find(({ entryId }) => entryId)];
  for (const { file } of [upload, sent]) await rm(photoPath(site.storage.dataDir, file));

  expect(await backUp(site, site.file)).toEqual({ photoCount: 2, missing: [sent.file] });
  await restore(site, site.file, { replace: true });
  await expect(
    site.capturer.call('sendSession', { params: halfSent.params, body: halfSent.record }),
  ).rejects.toMatchObject({ details: { photoIds: [upload.id] } });
});

test('a backup that cannot be written fails, and one of a folder with no database is refused', async () => {
  const site = await busySite();
  await expect(backUp(site, join(site.file, 'no-such-folder', 'backup.tar'))).rejects.toMatchObject({
    code: 'ENOENT',
  });
  const { output } = await runCommand(['backup', site.file], {
    dataDir: join(site.storage.dataDir, 'mistyped'),
  });
  expect(output).toContain('There is no database in');
});

test('backups know of every table', async () => {
  const tables = await (await installation()).db.introspection.getTables();
  expect(tables.map(({ name }) => name).sort()).toEqual(Object.keys(TABLE_KEYS).sort());
});
