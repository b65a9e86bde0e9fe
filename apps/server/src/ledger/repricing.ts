import { corrections, settle, type ItemTerms } from '@progress/domain';
import { inChunks } from '../database/bulk';
import type { ItemRow } from '../database/tables';
import type { ProjectWrite } from '../projects/projectLock';
import { approvedEntriesOf } from './approvedEntries';
import { post, type Posting } from './ledger';

export interface Repricing {
  lineId: string;
  before: ItemTerms;
  after: ItemTerms;
}

/** Appends the adjustments that new quantities or prices make to work that is already approved. */
export async function postRepricing(
  write: ProjectWrite,
  actorId: string,
  repricings: Repricing[],
): Promise<void> {
  const byLine = new Map(repricings.map((repricing) => [repricing.lineId, repricing]));
  const items = await inChunks([...byLine.keys()], (lineIds) =>
    write.trx
      .selectFrom('item')
      .selectAll()
      .where('lineId', 'in', lineIds)
      .where('approvedValue', '>', 0)
      .execute(),
  );
  const entriesByItem = await approvedEntriesOf(
    write.trx,
    items.map((item) => item.id),
  );

  const postings: Posting[] = [];
  const repriced: ItemRow[] = [];
  for (const item of items) {
    const terms = byLine.get(item.lineId);
    const entries = entriesByItem.get(item.id);
    if (!terms || !entries) continue;
    const after = settle(terms.after, entries);
    for (const { entry, value, amount } of corrections(entries, settle(terms.before, entries), after)) {
      postings.push({ kind: 'adjustment', ...entry.source, propertyId: item.propertyId, value, amount });
    }
    repriced.push({ ...item, executedAmount: after.executedAmount });
  }
  await post(write, { actorId, note: null }, postings, repriced);
}
