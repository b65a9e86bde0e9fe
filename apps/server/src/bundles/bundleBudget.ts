import { positionSteps, type Bundle } from '@progress/api';
import { readColumns } from '../database/readColumns';
import type { Database } from '../database/tables';
import type { ProjectScope } from '../http/handler';

/** What part of a project a bundle covers. `since` is 0 for all of it. */
export interface Span {
  projectId: string;
  propertyIds: string[] | null;
  since: number;
}

export function spanOf({ projectId, access }: ProjectScope, since: number): Span {
  // SQL has no empty list, and no id is empty.
  return { projectId, propertyIds: access.propertyIds && ['', ...access.propertyIds], since };
}

export function changedProperties(db: Database, { projectId, propertyIds, since }: Span) {
  let query = db.selectFrom('property').selectAll().where('projectId', '=', projectId);
  query = since > 0 ? query.where('version', '>', since) : query.where('removed', '=', 0);
  return (propertyIds ? query.where('id', 'in', propertyIds) : query).orderBy('sortKey').execute();
}

const LINE_COLUMNS = [
  'id',
  'modelId',
  'propertyId',
  'position',
  'code',
  'chapter',
  'description',
  'mode',
  'unit',
  'quantity',
  'unitPrice',
] as const;

function changedLines(
  db: Database,
  { projectId, propertyIds, since }: Span,
  { removed }: { removed: 0 | 1 },
) {
  let query = db.selectFrom('line').where('projectId', '=', projectId).where('removed', '=', removed);
  query = since > 0 ? query.where('version', '>', since) : query.orderBy('position');
  if (!propertyIds) return query;
  const theirModels = db
    .selectFrom('property')
    .select('modelId')
    .where('id', 'in', propertyIds)
    .where('removed', '=', 0);
  return query.where((eb) => eb.or([eb('propertyId', 'in', propertyIds), eb('modelId', 'in', theirModels)]));
}

export async function changedLineColumns(db: Database, span: Span): Promise<Bundle['lines']> {
  const lines = changedLines(db, span, { removed: 0 }).select(LINE_COLUMNS);
  const { position, ...columns } = await readColumns(db, lines, LINE_COLUMNS);
  return { ...columns, positionStep: positionSteps(position) };
}

export async function changedLineIds(db: Database, span: Span, which: { removed: 0 | 1 }): Promise<string[]> {
  return (await readColumns(db, changedLines(db, span, which).select('id'), ['id'])).id;
}

export async function changedProgress(db: Database, { projectId, propertyIds, since }: Span) {
  let query = db
    .selectFrom('item')
    .select(['propertyId', 'lineId', 'approvedValue'])
    .where('projectId', '=', projectId)
    // Spelt out, so that both engines see that the index of progressed items applies.
    .where((eb) => eb('version', '>', eb.lit(0)));
  query = since > 0 ? query.where('version', '>', since) : query.where('approvedValue', '>', 0);
  if (propertyIds) query = query.where('propertyId', 'in', propertyIds);

  const byProperty = new Map<string | null, Bundle['progress'][number]>();
  for (const { propertyId, lineId, approvedValue } of await query.execute()) {
    const progress = byProperty.get(propertyId) ?? { propertyId, lineIds: [], values: [] };
    progress.lineIds.push(lineId);
    progress.values.push(approvedValue);
    byProperty.set(propertyId, progress);
  }
  return [...byProperty.values()];
}
