import { addExact, corrections, progressAt, settle } from '@progress/domain';
import { updateRows } from '../database/bulk';
import type { EntryRow, ItemRow, SessionRow } from '../database/tables';
import { approvedEntriesOf } from '../ledger/approvedEntries';
import { post, type Author, type Posting } from '../ledger/ledger';
import type { ProjectWrite } from '../projects/projectLock';
import { itemRowOf, loadItems } from '../sessions/itemTerms';
import { hidePhotos } from './approvedPhotos';

/** The other sessions' own figures follow, and their phones hear of it at the next refresh. */
async function restateSessions({ trx, project }: ProjectWrite, sessionIds: Set<string>): Promise<void> {
  for (const id of sessionIds) {
    const executedAmount = trx
      .selectFrom('entry')
      .select((eb) => eb.fn.sum<number>('executedAmount').as('total'))
      .where('sessionId', '=', id);
    await trx
      .updateTable('session')
      .set({ executedAmount, version: project.version })
      .where('id', '=', id)
      .execute();
  }
}

/**
 * Leaves each item as if the session had never been approved. An entry that it had overtaken
 * takes its place, so the money goes to whoever did the work that still stands.
 */
export async function undoApproval(write: ProjectWrite, author: Author, session: SessionRow): Promise<void> {
  const { trx } = write;
  const own = await trx
    .selectFrom('entry')
    .select('itemId')
    .where('sessionId', '=', session.id)
    .where('approvedValue', '>', 0)
    .execute();
  const itemIds = own.map((entry) => entry.itemId);
  const [items, entriesByItem] = [await loadItems(trx, itemIds), await approvedEntriesOf(trx, itemIds)];

  const postings: Posting[] = [];
  const settledItems: ItemRow[] = [];
  const restated: EntryRow[] = [];
  for (const item of items.values()) {
    const entries = entriesByItem.get(item.id) ?? [];
    const standing = entries.filter((entry) => entry.row.sessionId !== session.id);
    const after = settle(item, standing);
    const changes = corrections(entries, settle(item, entries), after);
    for (const { entry, value, amount } of changes) {
      const kind = entry.row.sessionId === session.id ? 'reversal' : 'reallocation';
      postings.push({ kind, ...entry.source, propertyId: item.propertyId, value, amount });
    }
    for (const entry of standing) {
      const share = after.shares.get(entry.id);
      if (!share || share.valueBefore === entry.row.valueBefore) continue;
      restated.push({
        ...entry.row,
        valueBefore: share.valueBefore,
        progressAfter: progressAt(item, addExact(share.valueBefore, share.value)),
        executedAmount:
          entry.row.executedAmount + (changes.find((change) => change.entry === entry)?.amount ?? 0),
      });
    }
    settledItems.push({
      ...itemRowOf(item),
      approvedValue: after.approvedValue,
      executedAmount: after.executedAmount,
    });
  }

  await post(write, author, postings, settledItems);
  await updateRows(trx, 'entry', restated, ['valueBefore', 'progressAfter', 'executedAmount']);
  await restateSessions(write, new Set(restated.map((entry) => entry.sessionId)));
  await hidePhotos(write, session);
}
