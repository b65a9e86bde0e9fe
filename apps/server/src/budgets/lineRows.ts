import { ApiError, type BudgetLine } from '@progress/api';
import { inChunks } from '../database/bulk';
import type { Database, LineRow } from '../database/tables';

export const liveLines = (db: Database, projectId: string) =>
  db.selectFrom('line').where('line.projectId', '=', projectId).where('line.removed', '=', 0);

/** The named lines. One that is removed, or is another project's, is not found. */
export async function requireLines(
  db: Database,
  projectId: string,
  lineIds: Iterable<string>,
): Promise<LineRow[]> {
  const ids = [...new Set(lineIds)];
  const rows = await inChunks(ids, (chunk) =>
    db.selectFrom('line').selectAll().where('id', 'in', chunk).execute(),
  );
  const own = rows.filter((row) => row.projectId === projectId && row.removed === 0);
  if (own.length < ids.length) throw new ApiError('not_found');
  return own;
}

export const toLine = (row: BudgetLine): BudgetLine => ({
  id: row.id,
  modelId: row.modelId,
  propertyId: row.propertyId,
  position: row.position,
  code: row.code,
  chapter: row.chapter,
  description: row.description,
  mode: row.mode,
  unit: row.unit,
  quantity: row.quantity,
  unitPrice: row.unitPrice,
  amount: row.amount,
});

export const requireModelLine = (
  db: Database,
  { projectId, modelId, lineId }: { projectId: string; modelId: string; lineId: string },
): Promise<LineRow> =>
  liveLines(db, projectId)
    .selectAll()
    .where('id', '=', lineId)
    .where('modelId', '=', modelId)
    .executeTakeFirstOrThrow(() => new ApiError('not_found'));

export async function lastPosition(db: Database, projectId: string): Promise<number> {
  const { last } = await db
    .selectFrom('line')
    .select(({ fn }) => fn.max<number | null>('position').as('last'))
    .where('projectId', '=', projectId)
    .executeTakeFirstOrThrow();
  return last ?? 0;
}
