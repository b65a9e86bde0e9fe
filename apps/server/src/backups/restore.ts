import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import { mkdir, rename, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { hasUsers } from '../accounts/users';
import { inChunks, insertRows } from '../database/bulk';
import { isPostgres } from '../database/engine';
import { isFromNewerRelease, MIGRATIONS } from '../database/migrate';
import type { Database, Tables } from '../database/tables';
import { OperatorError } from '../operatorError';
import { photoPath } from '../photos/photoFolder';
import type { Services } from '../services';
import { readArchive } from './archive';
import { MANIFEST, manifestSchema, PHOTO_ENTRY, ROWS_ENTRY, type Manifest } from './layout';
import { TABLE_KEYS } from './tableKeys';

/** Reads the whole file once, so that a bad one is refused before anything changes. */
async function inspect(file: string): Promise<Manifest> {
  let manifest: Buffer | undefined;
  let hasStrangeEntry = false;
  for await (const { name, bytes } of readArchive(file)) {
    if (name === MANIFEST) manifest = bytes;
    else if (!ROWS_ENTRY.test(name) && !PHOTO_ENTRY.test(name)) hasStrangeEntry = true;
  }
  const found = manifest && manifestSchema.parse(JSON.parse(manifest.toString()));
  if (!found || hasStrangeEntry || isFromNewerRelease(found.migrations)) {
    throw new OperatorError(
      'The backup is from a newer release, or from another program. Nothing was changed.',
    );
  }
  return found;
}

async function placePhoto(path: string, bytes: Buffer): Promise<void> {
  await mkdir(dirname(path), { recursive: true });
  await writeFile(`${path}.partial`, bytes, { flush: true });
  await rename(`${path}.partial`, path);
}

/** Rows go into the tables as the backup's release had them, which are then upgraded. Returns the photo files. */
async function load(trx: Database, file: string, manifest: Manifest, dataDir: string): Promise<Set<string>> {
  const files = new Set<string>();
  const migrations = Object.values(MIGRATIONS);
  for (const table of Object.keys(TABLE_KEYS).reverse()) await trx.schema.dropTable(table).execute();
  for (const migration of migrations.slice(0, manifest.migrations.length)) await migration.up(trx);
  for await (const { name, bytes } of readArchive(file)) {
    const [table, photo] = [ROWS_ENTRY.exec(name)?.[1], PHOTO_ENTRY.exec(name)?.[1]];
    if (table)
      await insertRows(trx, table as keyof Tables, JSON.parse(gunzipSync(bytes).toString()) as never[]);
    if (!photo) continue;
    await placePhoto(photoPath(dataDir, photo), bytes);
    files.add(photo);
  }
  if (isPostgres(trx))
    await sql`select setval(pg_get_serial_sequence('ledger', 'id'), max(id)) from ledger`.execute(trx);
  for (const migration of migrations.slice(manifest.migrations.length)) await migration.up(trx);
  return files;
}

/** An upload whose file the backup lacks is forgotten, so that its phone is asked for it again. */
async function forgetLostUploads(trx: Database, files: Set<string>): Promise<void> {
  const uploads = await trx.selectFrom('photo').select(['id', 'file']).where('entryId', 'is', null).execute();
  const lostIds = uploads.filter(({ file }) => !files.has(file)).map(({ id }) => id);
  await inChunks(lostIds, (ids) => trx.deleteFrom('photo').where('id', 'in', ids).execute());
}

/** All or nothing. Files that only the replaced data named are left for the sweep. */
export async function restore({ db, storage, now }: Services, file: string, { replace = false } = {}) {
  if (!replace && (await hasUsers(db))) {
    throw new OperatorError('The database already has data. Add --replace to overwrite it with the backup.');
  }
  const manifest = await inspect(file);
  return db.transaction().execute(async (trx) => {
    const earlierFiles = await trx
      .selectFrom('photo')
      .select('file')
      .union(trx.selectFrom('strayFile').select('file'))
      .execute();
    const files = await load(trx, file, manifest, storage.dataDir);
    await forgetLostUploads(trx, files);
    const strays = earlierFiles.filter((earlier) => !files.has(earlier.file));
    await insertRows(
      trx,
      'strayFile',
      strays.map((stray) => ({ ...stray, strayedAt: now() })),
    );
    // Versions will now repeat, so phones must not ask for changes since the ones they hold.
    for (const { id } of await trx.selectFrom('project').select('id').execute()) {
      await trx.updateTable('project').set({ epoch: randomUUID() }).where('id', '=', id).execute();
    }
    return { createdAt: manifest.createdAt, photoCount: files.size };
  });
}
