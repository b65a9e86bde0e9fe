import { ApiError } from '@progress/api';
import { inChunks } from '../database/bulk';
import type { Database, PropertyRow } from '../database/tables';

export const liveProperties = (db: Database, projectId: string) =>
  db.selectFrom('property').where('projectId', '=', projectId).where('removed', '=', 0);

/** The named properties. One that is removed, or is another project's, is not found. */
export async function requireProperties(
  db: Database,
  projectId: string,
  propertyIds: Iterable<string>,
): Promise<PropertyRow[]> {
  const ids = [...new Set(propertyIds)];
  const rows = await inChunks(ids, (chunk) =>
    db.selectFrom('property').selectAll().where('id', 'in', chunk).execute(),
  );
  const own = rows.filter((row) => row.projectId === projectId && row.removed === 0);
  if (own.length < ids.length) throw new ApiError('not_found');
  return own;
}

export const requireProperty = (db: Database, projectId: string, propertyId: string): Promise<PropertyRow> =>
  liveProperties(db, projectId)
    .selectAll()
    .where('id', '=', propertyId)
    .executeTakeFirstOrThrow(() => new ApiError('not_found'));
