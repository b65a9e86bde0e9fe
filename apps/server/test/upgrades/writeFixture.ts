// After adding a migration: npx tsx apps/server/test/upgrades/writeFixture.ts
// It stores the same small story as that format holds it. A fixture is never edited afterwards.
import { sql } from 'kysely';
import { writeFile } from 'node:fs/promises';
import { MIGRATIONS } from '../../src/database/migrate';
import { newAccount } from '../accounts/people';
import { approve, reject, reverse, seedProject, send, THREE_ITEMS } from '../support/scenario';
import { startServer } from '../support/testServer';

const server = await startServer({ postgres: false });
const { admin, db } = server;
const account = await newAccount(server, { email: 'ana@example.test', displayName: 'Ana Peña' });
await newAccount(server, { password: undefined });
const project = await seedProject(admin, {
  name: 'Los Álamos',
  lots: ['A-1', 'A-2'],
  generalItems: [THREE_ITEMS[2]],
});
const { params } = project;
await project.join(account, 'capturer', { canReview: true });
const capturer = await account.signIn();
const [slab, painting, door] = await project.itemsOf(project.properties[0]);

await approve(
  admin,
  await send(capturer, project, [
    [slab, 7.5, { photos: 1, note: "Ana's pour" }],
    [painting, 40],
  ]),
);
const mistaken = await send(capturer, project, [[door, 1]]);
await approve(admin, mistaken);
await reverse(admin, mistaken);
await reject(admin, await send(capturer, project, [[painting, 90]]), 'Only one coat');
await send(capturer, project, [[slab, 2.5]]);
await admin.call('changeProject', { params, body: { geofenceRadiusM: 200 } });

const literal = (value) => (typeof value === 'string' ? `'${value.replaceAll("'", "''")}'` : String(value));
const statements = [];
const { rows: schema } = await sql`select type, name, sql from sqlite_master where sql is not null`.execute(
  db,
);
for (const { type, name, sql: definition } of schema) {
  statements.push(definition);
  for (const row of type === 'table' ? await db.selectFrom(name).selectAll().execute() : []) {
    statements.push(`INSERT INTO "${name}" VALUES (${Object.values(row).map(literal).join(', ')})`);
  }
}
await writeFile(
  new URL(`fixtures/${Object.keys(MIGRATIONS).at(-1)}.sql`, import.meta.url),
  `${statements.join(';\n')};\n`,
);
await server.close();
