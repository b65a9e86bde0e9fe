import { ApiError, type ErrorDetails } from '@progress/api';
import { checkItemEdit, executedAt, type EditRefusal } from '@progress/domain';
import { inChunks } from '../database/bulk';
import type { Database, ItemRow } from '../database/tables';
import { sumOf } from '../ledger/ledger';
import { groupBy } from '../projects/ordering';
import { NAMED_IN_ERROR } from '../projects/uniqueNames';
import type { Revision } from './lineRevisions';

type StartedItem = Pick<ItemRow, 'id' | 'lineId' | 'approvedValue' | 'executedAmount'>;

// Past this, reading all of a project's started items is quicker than looking up each line.
const MANY_LINES = 2_000;

/** By line, the items with approved progress of at least these lines, the furthest advanced first. */
export async function startedItems(
  db: Database,
  projectId: string,
  lineIds: string[],
): Promise<Map<string, StartedItem[]>> {
  const started = db
    .selectFrom('item')
    .select(['id', 'lineId', 'approvedValue', 'executedAmount'])
    .where('approvedValue', '>', 0)
    .orderBy('approvedValue', 'desc');
  const items =
    lineIds.length > MANY_LINES
      ? await started.where('projectId', '=', projectId).where('version', '>', 0).execute()
      : await inChunks(lineIds, (chunk) => started.where('lineId', 'in', chunk).execute());
  return groupBy(items, (item) => item.lineId);
}

/** Refuses, naming the items, revisions that would rewrite approved progress. */
export function protectApprovedWork(revisions: Revision[], started: Map<string, StartedItem[]>): void {
  const refused: { code: EditRefusal; item: NonNullable<ErrorDetails['items']>[number] }[] = [];
  for (const { before, after } of revisions) {
    const furthest = started.get(after.id)?.[0];
    if (!before || !furthest) continue;
    const code = checkItemEdit(before, after.removed === 1 ? null : after, furthest.approvedValue);
    if (!code) continue;
    const limit = before.mode === 'units' ? furthest.approvedValue : 1;
    const item = { itemId: furthest.id, description: before.description };
    refused.push({ code, item: code === 'quantity_below_approved' ? { ...item, limit } : item });
  }
  const [first] = refused;
  if (!first) return;
  const items = refused.filter(({ code }) => code === first.code).map(({ item }) => item);
  throw new ApiError(first.code, { items: items.slice(0, NAMED_IN_ERROR) });
}

export const executedChange = (revisions: Revision[], started: Map<string, StartedItem[]>): number =>
  sumOf(revisions, ({ after }) =>
    sumOf(started.get(after.id) ?? [], (item) => executedAt(after, item.approvedValue) - item.executedAmount),
  );
