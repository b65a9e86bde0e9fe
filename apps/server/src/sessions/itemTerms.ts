import { inChunks } from '../database/bulk';
import type { Database } from '../database/tables';

function selectItems(db: Database, itemIds: string[]) {
  return db
    .selectFrom('item')
    .innerJoin('line', 'line.id', 'item.lineId')
    .selectAll('item')
    .select(['line.code', 'line.chapter', 'line.description', 'line.mode', 'line.unit'])
    .select(['line.quantity', 'line.peakQuantity', 'line.amount'])
    .where('item.id', 'in', itemIds)
    .execute();
}

export type PricedItem = Awaited<ReturnType<typeof selectItems>>[number];

/** Items with their lines' terms, by id. Removed ones are there too, since old sessions name them. */
export async function loadItems(db: Database, itemIds: string[]): Promise<Map<string, PricedItem>> {
  const items = await inChunks([...new Set(itemIds)], (chunk) => selectItems(db, chunk));
  return new Map(items.map((item) => [item.id, item]));
}

export const unlessRemoved = (item: PricedItem | undefined) => (item?.removed ? undefined : item);

export function itemRowOf({ id, projectId, lineId, propertyId, removed, version }: PricedItem) {
  return { id, projectId, lineId, propertyId, removed, version };
}
