import { GENERAL_WORKS } from '@progress/api';
import type { Database } from '../database/tables';
import type { ProjectScope } from '../http/handler';
import { withinReach } from '../projects/propertyReach';

/**
 * The live items that a caller reaches, with their lines. SQLite reads a cross join in the order written:
 * from the items for a few properties, and otherwise from the lines, whose index is in budget order.
 */
export function itemsOf(
  db: Database,
  { projectId, access }: Pick<ProjectScope, 'projectId' | 'access'>,
  propertyId?: string,
) {
  const fewProperties = access.propertyIds !== null || (propertyId ?? GENERAL_WORKS) !== GENERAL_WORKS;
  const joined = fewProperties
    ? db.selectFrom('item').crossJoin('line').where('item.projectId', '=', projectId)
    : db.selectFrom('line').crossJoin('item').where('line.projectId', '=', projectId);
  return joined
    .whereRef('item.lineId', '=', 'line.id')
    .where('item.removed', '=', 0)
    .where(withinReach('item.propertyId', access, propertyId));
}
