import { ApiError, type HouseModel } from '@progress/api';
import { naturalSortKey } from '@progress/domain';
import type { Database } from '../database/tables';
import { newId } from '../projects/ids';
import { sortedBy } from '../projects/ordering';
import type { ProjectWrite } from '../projects/projectLock';
import { liveProperties } from '../projects/propertyRows';
import { refuseDuplicates } from '../projects/uniqueNames';
import { liveLines } from './lineRows';

export async function listModels(db: Database, projectId: string): Promise<HouseModel[]> {
  const models = await db
    .selectFrom('model')
    .select(['id', 'name'])
    .where('projectId', '=', projectId)
    .execute();
  if (models.length === 0) return [];
  const budgets = await liveLines(db, projectId)
    .select(({ fn }) => ['modelId', fn.countAll<number>().as('count'), fn.sum<number>('amount').as('amount')])
    .where('modelId', 'is not', null)
    .groupBy('modelId')
    .execute();
  const lots = await liveProperties(db, projectId)
    .select(({ fn }) => ['modelId', fn.countAll<number>().as('count')])
    .groupBy('modelId')
    .execute();
  return sortedBy(models, ({ name }) => naturalSortKey(name)).map((model) => {
    const budget = budgets.find(({ modelId }) => modelId === model.id);
    const lotCount = lots.find(({ modelId }) => modelId === model.id)?.count ?? 0;
    return { ...model, lineCount: budget?.count ?? 0, amount: budget?.amount ?? 0, lotCount };
  });
}

export function modelAmong(models: HouseModel[], modelId: string): HouseModel {
  const model = models.find(({ id }) => id === modelId);
  if (!model) throw new ApiError('not_found');
  return model;
}

export const requireModel = async (db: Database, projectId: string, modelId: string): Promise<HouseModel> =>
  modelAmong(await listModels(db, projectId), modelId);

async function requireFreeName({ trx, project }: ProjectWrite, name: string, exceptId = ''): Promise<void> {
  const others = await trx
    .selectFrom('model')
    .select('name')
    .where('projectId', '=', project.id)
    .where('id', '!=', exceptId)
    .execute();
  refuseDuplicates(
    others.map((model) => model.name),
    [name],
  );
}

export async function addModel(write: ProjectWrite, name: string): Promise<HouseModel> {
  await requireFreeName(write, name);
  const id = newId();
  await write.trx.insertInto('model').values({ id, projectId: write.project.id, name }).execute();
  return { id, name, lineCount: 0, amount: 0, lotCount: 0 };
}

export async function renameModel(write: ProjectWrite, modelId: string, name: string): Promise<HouseModel> {
  const model = await requireModel(write.trx, write.project.id, modelId);
  await requireFreeName(write, name, modelId);
  await write.trx.updateTable('model').set({ name }).where('id', '=', modelId).execute();
  return { ...model, name };
}

/** With no lot on the model, its lines have no live items and count in no total. */
export async function removeModel({ trx, project }: ProjectWrite, modelId: string): Promise<void> {
  const { lotCount } = await requireModel(trx, project.id, modelId);
  if (lotCount > 0) throw new ApiError('model_in_use');
  await trx
    .updateTable('line')
    .set({ removed: 1, version: project.version })
    .where('projectId', '=', project.id)
    .where('modelId', '=', modelId)
    .where('removed', '=', 0)
    .execute();
  await trx.deleteFrom('model').where('id', '=', modelId).execute();
}
