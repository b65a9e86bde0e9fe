import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { TABLE_KEYS } from '../../src/backups/tableKeys';
import { photoPath } from '../../src/photos/photoFolder';

/** Every row that a backup would hold, in an order that both engines agree on. */
export async function storedRows(db) {
  const tables = {};
  for (const [table, key] of Object.entries(TABLE_KEYS)) {
    if (!key) continue;
    const keyOf = (row) => key.map((column) => String(row[column]).padStart(12)).join();
    const rows = await db.selectFrom(table).selectAll().execute();
    tables[table] = rows.sort((one, other) => (keyOf(one) < keyOf(other) ? -1 : 1));
  }
  return tables;
}

const total = (rows, column) => rows.reduce((sum, row) => sum + row[column], 0);

/** Each way in which the stored money, sessions and photo files disagree with one another. */
export async function inconsistencies({ db, storage }) {
  const { project, item, session, entry, photo, ledger } = await storedRows(db);
  const faults = [];
  const executed = total(ledger, 'amount');
  for (const [name, rows] of Object.entries({ project, item, session })) {
    if (total(rows, 'executedAmount') !== executed) faults.push(`The ${name} totals differ from the ledger`);
  }
  for (const { id, entryCount, photoCount } of session) {
    const own = (rows) => rows.filter((row) => row.sessionId === id && row.entryId !== null).length;
    if (own(entry) !== entryCount || own(photo) !== photoCount) faults.push(`Session ${id} is not whole`);
  }
  for (const { file, sha256 } of photo) {
    const bytes = await readFile(photoPath(storage.dataDir, file)).catch(() => '');
    if (createHash('sha256').update(bytes).digest('hex') !== sha256)
      faults.push(`${file} is wrong or missing`);
  }
  return faults;
}
