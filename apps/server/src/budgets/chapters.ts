import type { ChapterTotal } from '@progress/api';
import { sql } from 'kysely';
import type { Database } from '../database/tables';
import type { ProjectScope } from '../http/handler';
import { isNarrow } from '../projects/propertyReach';
import { liveProperties } from '../projects/propertyRows';
import { itemsOf } from './itemSource';
import { liveLines } from './lineRows';

/** A model's line counts once for each of its lots, so of all their items only those with progress are read. */
function wholeProject(db: Database, projectId: string): Promise<ChapterTotal[]> {
  const lots = liveProperties(db, projectId)
    .select(({ fn }) => ['modelId', fn.countAll<number>().as('count')])
    .groupBy('modelId');
  const progress = db
    .selectFrom('item')
    .select(({ fn }) => ['lineId', fn.sum<number>('executedAmount').as('amount')])
    .where('projectId', '=', projectId)
    .where((eb) => eb('version', '>', eb.lit(0)))
    .where('removed', '=', 0)
    .groupBy('lineId');
  return liveLines(db, projectId)
    .leftJoin(lots.as('lots'), 'lots.modelId', 'line.modelId')
    .leftJoin(progress.as('progress'), 'progress.lineId', 'line.id')
    .where((eb) => eb.or([eb('line.modelId', 'is', null), eb('lots.count', 'is not', null)]))
    .select([
      'line.chapter',
      sql<number>`sum(coalesce(lots.count, 1))`.as('itemCount'),
      sql<number>`sum(line.amount * coalesce(lots.count, 1))`.as('totalBudget'),
      sql<number>`coalesce(sum(progress.amount), 0)`.as('executedAmount'),
    ])
    .groupBy('line.chapter')
    .orderBy(({ fn }) => fn.min('line.position'))
    .execute();
}

export function listChapters(
  db: Database,
  scope: ProjectScope,
  propertyId?: string,
): Promise<ChapterTotal[]> {
  if (propertyId === undefined && !isNarrow(scope.access)) return wholeProject(db, scope.projectId);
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
