import { sql } from 'kysely';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { expect, onTestFinished, test } from 'vitest';
import { writeArchive } from '../../src/backups/archive';
import { restore } from '../../src/backups/restore';
import { connect } from '../../src/database/connect';
import { appliedMigrations } from '../../src/database/migrate';
import { PASSWORD } from '../accounts/people';
import { serveCommand } from '../support/commandLine';
import { approve } from '../support/scenario';
import { storedRows } from '../support/storedData';
import { clientFor, emptyStorage, startServer } from '../support/testServer';

const FIXTURES = new URL('fixtures/', import.meta.url);

async function load(db, fixture, { databaseUrl }) {
  const dump = readFileSync(new URL(fixture, FIXTURES), 'utf8');
  // The ledger's counter is all that differs between the engines.
  const onPostgres = `${dump.replace('id integer primary key', 'id bigserial primary key')}select setval('ledger_id_seq', max(id)) from ledger;\n`;
  for (const statement of (databaseUrl ? onPostgres : dump).split(';\n').filter(Boolean))
    await sql.raw(statement).execute(db);
  return (table) => dump.split(`INSERT INTO "${table}" `).length - 1;
}

const columnsOf = async (db) =>
  (await db.introspection.getTables())
    .flatMap(({ name, columns }) => columns.map((column) => `${name}.${column.name}`))
    .sort();

test.each(readdirSync(FIXTURES))(
  'a database of the format %s opens whole, and work goes on in it',
  async (fixture) => {
    const { storage, discard } = await emptyStorage();
    const [db, fresh] = [await connect(storage), await startServer()];
    onTestFinished(() => Promise.all([db.destroy().then(discard), fresh.close()]));
    const rowsInFixture = await load(db, fixture, storage);
    const server = await serveCommand(storage);

    expect(await columnsOf(db)).toEqual(await columnsOf(fresh.db));
    const { token, link, ...lasting } = await storedRows(db);
    for (const [table, rows] of Object.entries(lasting))
      expect(rows.length, table).toBe(rowsInFixture(table));

    const ana = await server.signIn({ email: 'ana@example.test', password: PASSWORD });
    const [project] = await ana.call('listProjects', {});
    expect(project).toMatchObject({ name: 'Los Álamos', totalBudget: 750_000, executedAmount: 117_500 });
    const params = { projectId: project.id };
    expect((await ana.call('getReport', { params })).totals.toDate).toBe(117_500);
    const { sessions, photos } = await ana.call('getBundle', { params });
    expect(sessions.map(({ status }) => status).sort()).toEqual(['approved', 'rejected', 'rejected', 'sent']);
    expect(photos).toMatchObject([{ note: "Ana's pour" }]);

    await db.updateTable('project').set({ allowSelfReview: 1 }).execute();
    const { id, revision } = sessions.find(({ status }) => status === 'sent');
    await approve(ana, { params: { sessionId: id }, revision });
    expect((await ana.call('getProject', { params })).executedAmount).toBe(130_000);
  },
);

test.each(readdirSync(FIXTURES))('a backup of the format %s restores whole', async (fixture) => {
  const { storage, discard } = await emptyStorage();
  const [db, server] = [await connect(storage), await startServer()];
  onTestFinished(() => Promise.all([db.destroy().then(discard), server.close()]));
  await load(db, fixture, storage);
  const [rows, migrations] = [await storedRows(db), await appliedMigrations(db)];
  async function* entries() {
    yield {
      name: 'manifest.json',
      bytes: Buffer.from(JSON.stringify({ createdAt: '2027-01-01', migrations })),
    };
    for (const table in rows)
      yield { name: `rows/${table}/1.json.gz`, bytes: gzipSync(JSON.stringify(rows[table])) };
  }
  const file = join(storage.dataDir, 'backup.tar');
  await writeArchive(file, entries());

  await restore(server, file, { replace: true });
  const { session, entry, item, ledger } = rows;
  expect(await storedRows(server.db)).toMatchObject({ session, entry, item, ledger });
  const params = { projectId: rows.project[0].id };
  const { token } = await clientFor(server.baseUrl).call('signIn', {
    body: { email: 'ana@example.test', password: PASSWORD },
  });
  expect((await clientFor(server.baseUrl, token).call('getReport', { params })).totals.toDate).toBe(117_500);
});
