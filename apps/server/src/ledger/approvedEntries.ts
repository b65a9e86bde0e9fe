import { inChunks } from '../database/bulk';
import type { Database, EntryRow } from '../database/tables';

export interface ApprovedEntry {
  id: string;
  approvedValue: number;
  capturerId: string;
  row: EntryRow;
}

/** Each item's approved entries, in the order of their approval. */
export async function approvedEntriesOf(
  db: Database,
  itemIds: string[],
): Promise<Map<string, ApprovedEntry[]>> {
  const rows = await inChunks(itemIds, (chunk) =>
    db
      .selectFrom('entry')
      .innerJoin('session', 'session.id', 'entry.sessionId')
      .selectAll('entry')
      .select('session.userId as capturerId')
      .where('entry.itemId', 'in', chunk)
      .where('entry.status', '=', 'approved')
      .orderBy('entry.approvedVersion')
      .execute(),
  );
  const byItem = new Map(itemIds.map((itemId): [string, ApprovedEntry[]] => [itemId, []]));
  for (const { capturerId, ...row } of rows) {
    byItem.get(row.itemId)?.push({ id: row.id, approvedValue: row.approvedValue ?? 0, capturerId, row });
  }
  return byItem;
}
