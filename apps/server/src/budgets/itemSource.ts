import { GENERAL_WORKS } from '@progress/api';
import type { Access } from '@progress/domain';
import type { Database } from '../database/tables';
import { isNarrow, withinReach } from '../projects/propertyReach';

/**
 * The live items that a caller reaches, with their lines. SQLite reads a cross join in the order written:
 * from the items for a few properties, and otherwise from the lines, whose index is in budget order.
 */
export function itemsOf(
  db: Database,
  { projectId, access }: { projectId: string; access: Access },
  propertyId?: string,
) {
  const joined = isNarrow(access, propertyId)
    ? db.selectFrom('item').crossJoin('line').where('item.projectId', '=', projectId)
    : db.selectFrom('line').crossJoin('item').where('line.projectId', '=', projectId);
  return joined
    .whereRef('item.lineId', '=', 'line.id')
    .where('item.removed', '=', 0)
    .$if(propertyId === GENERAL_WORKS, (items) => items.where('line.modelId', 'is', null))
    .where(withinReach('item.propertyId', access, propertyId));
}
