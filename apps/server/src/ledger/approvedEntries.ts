import { inChunks } from '../database/bulk';
import type { Database, EntryRow, LedgerRow } from '../database/tables';

export interface ApprovedEntry {
  id: string;
  approvedValue: number;
  /** What a ledger row says of where it came from. */
  source: Pick<LedgerRow, 'itemId' | 'sessionId' | 'entryId' | 'capturerId'>;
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
    const source = { itemId: row.itemId, sessionId: row.sessionId, entryId: row.id, capturerId };
    byItem.get(row.itemId)?.push({ id: row.id, approvedValue: row.approvedValue ?? 0, source, row });
  }
  return byItem;
}
