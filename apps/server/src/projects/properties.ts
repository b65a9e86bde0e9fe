import { ApiError } from '@progress/api';
import { blockOfCode, naturalSortKey } from '@progress/domain';
import { applyLineEdits } from '../budgets/lineEdits';
import { assignModel } from '../budgets/modelAssignment';
import { insertRows } from '../database/bulk';
import type { PropertyRow } from '../database/tables';
import type { Call } from '../http/handler';
import { idSeries } from './ids';
import { dropFromLimits } from './members';
import { groupBy } from './ordering';
import type { ProjectWrite } from './projectLock';
import { liveProperties, requireProperty } from './propertyRows';
import { refuseDuplicates } from './uniqueNames';

async function countProperties({ trx, project }: ProjectWrite, change: number): Promise<void> {
  await trx
    .updateTable('project')
    .set((eb) => ({ propertyCount: eb('propertyCount', '+', change) }))
    .where('id', '=', project.id)
    .execute();
}

async function requireFreeCodes(
  { trx, project }: ProjectWrite,
  codes: string[],
  exceptId = '',
): Promise<void> {
  const inUse = await liveProperties(trx, project.id).select('code').where('id', '!=', exceptId).execute();
  refuseDuplicates(
    inUse.map((row) => row.code),
    codes,
  );
}

/** Answers in the order given. */
export async function addProperties(
  write: ProjectWrite,
  added: Call<'addProperties'>['body'],
): Promise<PropertyRow[]> {
  const { trx, project } = write;
  await requireFreeCodes(
    write,
    added.map(({ code }) => code),
  );
  const nextId = idSeries();
  const rows = added.map(
    ({ code, description = '', block = blockOfCode(code), modelId = null }): PropertyRow => ({
      id: nextId(),
      projectId: project.id,
      modelId,
      code,
      sortKey: naturalSortKey(code),
      block,
      description,
      totalBudget: 0,
      executedAmount: 0,
      itemCount: 0,
      lastProgressAt: null,
      removed: 0,
      version: project.version,
    }),
  );
  await insertRows(
    trx,
    'property',
    rows.map((row) => ({ ...row, modelId: null })),
  );
  await countProperties(write, rows.length);

  const withModel = new Map<string, PropertyRow>();
  for (const [modelId, lots] of groupBy(rows, (row) => row.modelId)) {
    if (modelId === null) continue;
    for (const lot of await assignModel(
      write,
      modelId,
      lots.map(({ id }) => id),
    ))
      withModel.set(lot.id, lot);
  }
  return rows.map((row) => withModel.get(row.id) ?? row);
}

export async function changeProperty(
  write: ProjectWrite,
  propertyId: string,
  change: Call<'changeProperty'>['body'],
): Promise<PropertyRow> {
  const { trx, project } = write;
  const current = await requireProperty(trx, project.id, propertyId);
  const { code = current.code } = change;
  if (code !== current.code) await requireFreeCodes(write, [code], propertyId);
  // A block that was taken from the code follows the code; one that someone chose stays.
  const block = current.block === blockOfCode(current.code) ? blockOfCode(code) : current.block;
  return trx
    .updateTable('property')
    .set({ block, ...change, sortKey: naturalSortKey(code), version: project.version })
    .where('id', '=', propertyId)
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function removeProperty(
  write: ProjectWrite,
  actorId: string,
  propertyId: string,
): Promise<void> {
  const { trx, project } = write;
  const { code } = await requireProperty(trx, project.id, propertyId);
  const session = await trx
    .selectFrom('session')
    .select('id')
    .where('projectId', '=', project.id)
    .where('propertyId', '=', propertyId)
    .limit(1)
    .executeTakeFirst();
  if (session) throw new ApiError('property_in_use', { codes: [code] });

  await assignModel(write, null, [propertyId]);
  const ownItems = await trx
    .selectFrom('item')
    .select('lineId')
    .where('projectId', '=', project.id)
    .where('propertyId', '=', propertyId)
    .where('removed', '=', 0)
    .execute();
  await applyLineEdits(write, actorId, { remove: ownItems.map((item) => item.lineId) });
  await trx
    .updateTable('property')
    .set({ removed: 1, version: project.version })
    .where('id', '=', propertyId)
    .execute();
  await countProperties(write, -1);
  await dropFromLimits(write, propertyId);
}
