import { sql, type QueryExecutorProvider } from 'kysely';
import { readFile } from 'node:fs/promises';
import { gzipSync } from 'node:zlib';
import { appliedMigrations, MIGRATIONS } from '../database/migrate';
import type { Database, PhotoRow } from '../database/tables';
import { OperatorError } from '../operatorError';
import { photoPath } from '../photos/photoFolder';
import type { Services } from '../services';
import { writeArchive, type ArchiveEntry } from './archive';
import { MANIFEST, type Manifest } from './layout';
import { TABLE_KEYS } from './tableKeys';

const PAGE_ROWS = 5_000;

type Row = Record<string, unknown>;
type PhotoFile = Pick<PhotoRow, 'file' | 'entryId'>;

async function* pagesOf(db: QueryExecutorProvider, table: string, key: string[]): AsyncGenerator<Row[]> {
  const columns = sql.join(key.map((column) => sql.id(column)));
  for (let after = sql``; ;) {
    const page = sql<Row>`select * from ${sql.id(table)} ${after} order by ${columns} limit ${PAGE_ROWS}`;
    const { rows } = await page.execute(db);
    const last = rows.at(-1);
    if (!last) return;
    yield rows;
    after = sql`where (${columns}) > (${sql.join(key.map((column) => last[column]))})`;
  }
}

/** Every row as of one moment. The photos that those rows name are added to `photos`. */
async function* rowEntries(db: Database, photos: PhotoFile[]): AsyncGenerator<ArchiveEntry> {
  const snapshot = await db.startTransaction().setIsolationLevel('repeatable read').execute();
  try {
    for (const [table, key] of Object.entries(TABLE_KEYS)) {
      if (!key) continue;
      let page = 0;
      for await (const rows of pagesOf(snapshot, table, key)) {
        if (table === 'photo')
          photos.push(...(rows as PhotoFile[]).map(({ file, entryId }) => ({ file, entryId })));
        yield { name: `rows/${table}/${++page}.json.gz`, bytes: gzipSync(JSON.stringify(rows)) };
      }
    }
  } finally {
    await snapshot.rollback().execute();
  }
}

/**
 * Safe while the server runs: a photo's file is on disk before its row, is never rewritten, and outlives it.
 * `missing` lists the files of sent photos that were not in the photo folder.
 */
export async function backUp({ db, storage, now }: Services, file: string) {
  const migrations = await appliedMigrations(db);
  if (migrations.length === 0)
    throw new OperatorError('The database is empty. Check DATA_DIR and DATABASE_URL.');
  if (String(migrations) !== String(Object.keys(MIGRATIONS))) {
    throw new OperatorError('The database is from another release. Back it up with that release.');
  }
  const manifest: Manifest = { createdAt: new Date(now()).toISOString(), migrations };
  const outcome = { photoCount: 0, missing: [] as string[] };

  async function* entries(): AsyncGenerator<ArchiveEntry> {
    const photos: PhotoFile[] = [];
    yield { name: MANIFEST, bytes: Buffer.from(JSON.stringify(manifest)) };
    yield* rowEntries(db, photos);
    for (const photo of photos) {
      const bytes = await readFile(photoPath(storage.dataDir, photo.file)).catch(
        (error: NodeJS.ErrnoException) => {
          if (error.code !== 'ENOENT') throw error;
        },
      );
      if (bytes) {
        outcome.photoCount += 1;
        yield { name: `photos/${photo.file}`, bytes };
      } else if (photo.entryId !== null) {
        // An upload that no session claimed may simply have been swept.
        outcome.missing.push(photo.file);
      }
    }
  }
  await writeArchive(file, entries());
  return outcome;
}
