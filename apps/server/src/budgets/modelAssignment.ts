import { ApiError } from '@progress/api';
import { inChunks } from '../database/bulk';
import type { PropertyRow } from '../database/tables';
import type { ProjectWrite } from '../projects/projectLock';
import { requireProperties } from '../projects/propertyRows';
import { NAMED_IN_ERROR } from '../projects/uniqueNames';
import { followModel } from './itemRows';
import { listModels, modelAmong } from './models';
import { newTotals, shifted, storeTotals } from './totals';

async function protectStartedLots({ trx, project }: ProjectWrite, lots: PropertyRow[]): Promise<void> {
  const rows = await inChunks(
    lots.filter((lot) => lot.modelId !== null).map((lot) => lot.id),
    (lotIds) =>
      trx
        .selectFrom('item')
        .select('propertyId')
        .distinct()
        .where('projectId', '=', project.id)
        .where('propertyId', 'in', lotIds)
        .whereRef('id', '!=', 'lineId')
        .where('approvedValue', '>', 0)
        .execute(),
  );
  const started = new Set(rows.map((row) => row.propertyId));
  const codes = lots.filter((lot) => started.has(lot.id)).map((lot) => lot.code);
  if (codes.length > 0) throw new ApiError('property_in_use', { codes: codes.slice(0, NAMED_IN_ERROR) });
}

/** Puts lots on a house model, or with null takes them off theirs. It answers with the lots that changed. */
export async function assignModel(
  write: ProjectWrite,
  modelId: string | null,
  propertyIds: readonly string[],
): Promise<PropertyRow[]> {
  const { trx, project } = write;
  const models = await listModels(trx, project.id);
  const budgetOf = (id: string | null) =>
    id === null ? { amount: 0, lineCount: 0 } : modelAmong(models, id);
  const next = budgetOf(modelId);
  const lots = (await requireProperties(trx, project.id, propertyIds)).filter(
    (lot) => lot.modelId !== modelId,
  );
  await protectStartedLots(write, lots);

  const assigned = lots.map((lot) => {
    const former = budgetOf(lot.modelId);
    const shift = { totalBudget: next.amount - former.amount, itemCount: next.lineCount - former.lineCount };
    return shifted({ ...lot, modelId }, shift);
  });
  await storeTotals(write, await newTotals(trx, project.id, lots, assigned));
  await followModel(
    write,
    lots.map((lot) => lot.id),
  );
  return assigned;
}
