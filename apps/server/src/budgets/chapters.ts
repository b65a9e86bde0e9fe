import type { ChapterTotal } from '@progress/api';
import type { Database } from '../database/tables';
import type { ProjectScope } from '../http/handler';
import { itemsOf } from './itemSource';

export function listChapters(
  db: Database,
  scope: ProjectScope,
  propertyId?: string,
): Promise<ChapterTotal[]> {
  return itemsOf(db, scope, propertyId)
    .select(({ fn }) => [
      'line.chapter',
      fn.countAll<number>().as('itemCount'),
      fn.sum<number>('line.amount').as('totalBudget'),
      fn.sum<number>('item.executedAmount').as('executedAmount'),
    ])
    .groupBy('line.chapter')
    .orderBy(({ fn }) => fn.min('line.position'))
    .execute();
}
