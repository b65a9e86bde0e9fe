import { GENERAL_WORKS } from '@progress/api';
import { reachesProperty, type Access } from '@progress/domain';
import { sql, type Expression, type SqlBool } from 'kysely';

/** Keeps the rows of the properties that the caller reaches, or of the one that they chose among those. */
export function withinReach(
  column: `${'item' | 'ledger' | 'session'}.propertyId` | 'property.id',
  access: Pick<Access, 'propertyIds'>,
  chosenId?: string,
): Expression<SqlBool> {
  const property = sql.ref(column);
  if (chosenId === GENERAL_WORKS)
    return reachesProperty(access, null) ? sql`${property} is null` : sql`1 = 0`;
  if (chosenId !== undefined)
    return reachesProperty(access, chosenId) ? sql`${property} = ${chosenId}` : sql`1 = 0`;
  if (access.propertyIds === null) return sql`1 = 1`;
  return access.propertyIds.length > 0 ? sql`${property} in (${sql.join(access.propertyIds)})` : sql`1 = 0`;
}

/** Whether a request is about named properties, which are a small part of their project as a rule. */
export const isNarrow = (access: Pick<Access, 'propertyIds'>, chosenId = GENERAL_WORKS): boolean =>
  access.propertyIds !== null || chosenId !== GENERAL_WORKS;
